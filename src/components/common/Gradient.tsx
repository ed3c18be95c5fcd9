import { buildFernSvg } from '@core/artwork';
import { fixedColors } from '@core/tokens';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';

import { layout } from '@/constants/layout';

const FERN_SVG = buildFernSvg(fixedColors.headerFern);

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The emerald gradient with its fern. It makes the status bar's content light. */
export function Gradient({ style, children }: Props) {
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[fixedColors.headerStart, fixedColors.headerMiddle, fixedColors.headerEnd]}
      locations={[0, 0.55, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, style]}
    >
      {isFocused && <StatusBar style="light" />}
      <View aria-hidden style={styles.fern}>
        <SvgXml xml={FERN_SVG} width={138} height={230} />
      </View>
      {children}
    </LinearGradient>
  );
}

export function GradientHeader({ style, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Gradient style={[{ paddingTop: insets.top + 8 }, style]}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </Gradient>
  );
}

/** Stays behind the status bar when a GradientHeader scrolls away, so that its light content is legible. */
export function StatusBarBackdrop() {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[fixedColors.headerStart, fixedColors.headerMiddle]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.backdrop, { height: insets.top }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden' },
  fern: { position: 'absolute', right: -20, bottom: -24, opacity: 0.2, transform: [{ scaleX: -1 }] },
  content: { gap: 12 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
