import { radii } from '@core/tokens';

import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  text: string;
  icon?: IconName;
  isHighlighted?: boolean;
}

export function Chip({ text, icon, isHighlighted, ...props }: Props) {
  const styles = useStyles();
  const color = isHighlighted ? 'primary' : 'textSecondary';
  return (
    <Touchable {...props} hitSlop={4} style={[styles.chip, isHighlighted && styles.highlighted]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={layout.shrink}>
        {text}
      </Text>
    </Touchable>
  );
}

export function ToggleChip({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress(): void;
}) {
  return (
    <Chip
      role="checkbox"
      aria-checked={isSelected}
      label={label}
      text={label}
      icon={isSelected ? 'checkmark' : undefined}
      isHighlighted={isSelected}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
}));
