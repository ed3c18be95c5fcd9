import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

/** The root of every screen. It shrinks above the keyboard, which neither platform does by itself. */
export function Screen({ hasFooter = true, children }: { hasFooter?: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the home indicator, so the footer's padding that clears it is taken back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasFooter ? -insets.bottom : 0}
      style={layout.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The bar of buttons at the bottom of a screen. They wrap when large text makes them too wide. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
      <View style={[layout.column, layout.wrappingRow]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
