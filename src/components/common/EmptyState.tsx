import { buildIllustrationSvg } from '@core/artwork';
import type { Tone } from '@core/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { layout } from '@/constants/layout';
import { useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface MessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Leaves out the illustration, where it would push the message off the screen. */
  isCompact?: boolean;
}

function Illustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const colors = useColors();
  const drawing = buildIllustrationSvg({
    circle: colors[`${tone}Container`],
    fern: colors[tone],
    card: colors.surface,
    line: colors.inputBorder,
  });
  return (
    <View aria-hidden style={styles.illustration}>
      <SvgXml xml={drawing} width={220} height={164} />
      <View style={[styles.tile, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={24} color="surface" />
      </View>
    </View>
  );
}

export function IllustratedMessage({ icon, tone = 'primary', title, message, isCompact }: MessageProps) {
  return (
    <View style={styles.message}>
      {!isCompact && <Illustration icon={icon} tone={tone} />}
      <Text role="heading" variant="title" style={layout.centeredText}>
        {title}
      </Text>
      <Text color="textSecondary" style={layout.centeredText}>
        {message}
      </Text>
    </View>
  );
}

/** Fills scrolling content with an illustration, a message, and the actions that lead on. */
export function EmptyState({ children, ...message }: MessageProps & { children?: ReactNode }) {
  return (
    <View style={styles.state}>
      <IllustratedMessage {...message} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: 24 },
  message: { alignSelf: 'center', gap: 8, width: '100%', maxWidth: 320 },
  illustration: { alignSelf: 'center' },
  tile: {
    position: 'absolute',
    top: 102,
    left: 138,
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 46,
    borderRadius: 14,
  },
  actions: { alignSelf: 'center', gap: 10, minWidth: 180, maxWidth: '100%' },
});
