import { fixedColors, radii, sizes } from '@core/tokens';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';

import { layout } from '@/constants/layout';
import { createThemedStyles, fonts, useColors } from '@/constants/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { type ColorName, Text } from './Text';
import { Touchable } from './Touchable';

/** A card whose rows are separated by lines. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list that looks like a ListGroup. */
export function ListCell({ index, count, children }: { index: number; count: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, index === 0 && styles.firstCell, index === count - 1 && styles.lastCell]}>
      {children}
    </View>
  );
}

interface RowContentProps {
  label: string;
  icon?: IconName;
  description?: string;
  color?: ColorName;
}

function RowContent({ label, icon, description, color }: RowContentProps) {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="subheading" color={color} style={styles.label}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress(): void;
  value?: string;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({ onPress, value, hasChevron, isDisabled, ...content }: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={value ? `${content.label}, ${value}` : content.label}
      accessibilityHint={content.description}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && layout.disabled]}
    >
      <RowContent {...content} />
      {value && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {(hasChevron || value) && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

export function RadioRow({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} label={label} onPress={onPress} style={styles.row}>
      <RowContent label={label} color={isSelected ? 'primary' : undefined} />
      {isSelected && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContentProps & { value: boolean; onChange(value: boolean): void }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        accessibilityLabel={content.label}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
        thumbColor={fixedColors.paper}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.button,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 8,
  },
  texts: { flexShrink: 1, marginRight: 'auto' },
  label: { fontFamily: fonts.medium },
  value: { flex: 1, minWidth: 48, textAlign: 'right' },
}));
