import { getAvatar } from '@core/avatar';
import type { Tone } from '@core/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function Tile({
  tone,
  size,
  borderRadius,
  children,
}: {
  tone: Tone;
  size: number;
  borderRadius: number;
  children: ReactNode;
}) {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 36,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <Tile tone={tone} size={size} borderRadius={size * 0.28}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </Tile>
  );
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const { initial, tone } = getAvatar(name);
  return (
    <Tile tone={tone} size={size} borderRadius={size / 2}>
      <Text
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
