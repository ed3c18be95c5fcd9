import { radii, type Tone } from '@core/tokens';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Spans the screen, without rounded corners. */
  isBanner?: boolean;
}

export function Notice({ message, tone, icon = 'information-circle', action, isBanner }: Props) {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View style={[{ backgroundColor }, !isBanner && styles.rounded]}>
      <View style={[layout.row, styles.content, isBanner && layout.column]}>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="label" color={tone} style={layout.fill}>
          {message}
        </Text>
        {action && (
          <Touchable {...action} hitSlop={13}>
            <Text variant="label" color={tone} style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.control },
  content: { minHeight: 44, paddingHorizontal: 12, paddingVertical: 10 },
  action: { textDecorationLine: 'underline' },
});
