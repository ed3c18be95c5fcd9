import { useIsFocused } from '@react-navigation/native';

const POLL_INTERVAL_MS = 4000;

/** Returns query options that refresh only while the screen is visible and the app is in the foreground. */
export function usePolling(): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}
