import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/constants/theme';

import { Card } from './Card';

const CARD_OPACITIES = [1, 0.75, 0.5];
const LINE_WIDTHS = ['30%', '100%', '70%', '50%'] as const;

export function Skeleton() {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.cards, pulseStyle]}>
      {CARD_OPACITIES.map((cardOpacity) => (
        <Card key={cardOpacity} style={[styles.cards, { opacity: cardOpacity }]}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { gap: 12 },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.border },
}));
