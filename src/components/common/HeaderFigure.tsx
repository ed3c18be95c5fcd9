import { fixedColors, radii } from '@core/tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** A count on the gradient. It shows a dash until the count is known. */
export function HeaderFigure({ count, label }: { count: number | undefined; label: string }) {
  return (
    <View accessible style={styles.tile}>
      <Text variant="title" color="onHeader" maxFontSizeMultiplier={1.2}>
        {count?.toLocaleString('en') ?? '–'}
      </Text>
      <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.card,
    backgroundColor: fixedColors.headerTile,
  },
});
