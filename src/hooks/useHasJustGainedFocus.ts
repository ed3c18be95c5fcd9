import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns whether a tap could still be the second half of a double tap on the previous screen. */
export function useHasJustGainedFocus(): boolean {
  const [hasJustGainedFocus, setHasJustGainedFocus] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setHasJustGainedFocus(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setHasJustGainedFocus(true);
      };
    }, []),
  );
  return hasJustGainedFocus;
}
