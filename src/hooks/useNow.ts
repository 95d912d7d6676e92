import { useEffect, useState } from 'react';
import { useServices } from '../context/SessionContext';

/** Returns the current time, updated every `intervalMs` and whenever the clock jumps. */
export function useNow(intervalMs = 60_000): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return now;
}
