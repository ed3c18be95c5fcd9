import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function IconCaption({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} />
      <Text variant="caption" color="textMuted" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
