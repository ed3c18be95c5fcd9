import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that lets scrolling content clear the floating tab bar or the home indicator. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? insets.bottom) + 12;
}
