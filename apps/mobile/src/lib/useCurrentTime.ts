import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time, refreshed every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const refreshTime = (): void => setNow(new Date());
    const timer = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
