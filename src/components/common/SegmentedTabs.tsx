import { radii, shadows } from '@core/tokens';
import { View } from 'react-native';

import type { Choice } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> extends Choice<Value> {
  icon?: IconName;
  count?: number;
}

interface Props<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedTabs<Value extends string>({ label, segments, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            label={segment.count === undefined ? segment.label : `${segment.label}, ${segment.count}`}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && <Icon name={segment.icon} size={16} color={color} />}
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={1.3}
              style={[layout.shrink, layout.centeredText]}
            >
              {segment.label}
            </Text>
            {segment.count !== undefined && (
              <Badge label={String(segment.count)} tone={isSelected ? 'primary' : undefined} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 38,
    paddingHorizontal: 4,
    borderRadius: radii.chip,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
