import { radii, shadows, sizes } from '@core/tokens';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/constants/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ isRaised, style, ...props }: ViewProps & { isRaised?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isRaised && styles.raised, style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 8,
    padding: sizes.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  raised: { borderRadius: radii.raisedCard, boxShadow: shadows.raised },
}));
