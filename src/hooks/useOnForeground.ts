import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` when the app returns from the background or from the system settings. */
export function useOnForeground(callback: () => void): void {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
