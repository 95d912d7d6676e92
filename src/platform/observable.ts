export type Unsubscribe = () => void;

/** A value that changes outside React, in the form that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue: () => Value;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

/** Creates an observable that notifies its listeners when `setValue` changes the value. */
export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: value => {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener());
      }
    },
    subscribe: onChange => {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
