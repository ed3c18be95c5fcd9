import type { Figure } from '@core/attempt/participantText';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';

/** The bottom padding of the gradient header that a FigureCard overlaps. */
export const FIGURE_CARD_CLEARANCE = 64;

export function FigureCard({ figures }: { figures: Figure[] }) {
  return (
    <Card isRaised style={styles.card}>
      {figures.map(({ icon, value, label }) => (
        <View key={label} accessible style={styles.figure}>
          {icon && <IconTile icon={icon} />}
          <Text variant="heading" maxFontSizeMultiplier={1.2} style={icon && styles.valueUnderIcon}>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" style={layout.centeredText}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    marginTop: -54,
    marginBottom: 4,
    paddingHorizontal: 4,
    paddingVertical: 16,
  },
  figure: { flex: 1, alignItems: 'center' },
  valueUnderIcon: { marginTop: 6 },
});
