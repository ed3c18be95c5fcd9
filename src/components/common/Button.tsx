import { type Colors, radii, sizes } from '@core/tokens';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { layout } from '@/constants/layout';
import { useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  outlined: { fill: 'surface', border: 'inputBorder', content: 'text' },
  tonal: { fill: 'primaryContainer', border: 'primaryContainer', content: 'primary' },
  ai: { fill: 'ai', border: 'ai', content: 'surface' },
  aiTonal: { fill: 'aiContainer', border: 'aiContainer', content: 'ai' },
  danger: { fill: 'error', border: 'error', content: 'surface' },
  dangerTonal: { fill: 'errorContainer', border: 'errorContainer', content: 'error' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', keyof Colors>>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled. */
  isInert?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  isInert,
  style,
}: Props) {
  const colors = useColors();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy || isInert}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isCompact && styles.compact,
        isDisabled && layout.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={18} color={content} />
      )}
      <Text
        variant={isCompact ? 'label' : 'subheading'}
        color={content}
        maxFontSizeMultiplier={isCompact ? 1.3 : 2}
        style={[layout.shrink, layout.centeredText]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 12 },
});
