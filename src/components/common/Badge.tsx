import { radii, type Tone } from '@core/tokens';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone, icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const colors = useColors();
  const contentColor = tone ?? 'textSecondary';
  return (
    <View
      style={[styles.badge, { backgroundColor: tone ? colors[`${tone}Container`] : colors.surfaceMuted }]}
    >
      {icon && <Icon name={icon} size={12} color={contentColor} />}
      <Text variant="badge" color={contentColor}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
