import type { Tone } from '@core/tokens';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';

/** One figure. Two fit side by side in a wrapping row. */
export function StatCard({
  icon,
  tone,
  label,
  value,
}: {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}) {
  return (
    <Card accessible aria-label={`${label} ${value}`} style={[layout.row, styles.card]}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="title">{value}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minWidth: '48.5%' } });
