export interface PickerSheetProps<Value> {
  isOpen: boolean;
  value: Value | null;
  /** Called with the chosen value, before `onClose`. */
  onChange: (value: Value) => void;
  onClose: () => void;
}
