import type { SubmissionResult } from '@core/api/generated';
import { fixedColors } from '@core/tokens';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { Text } from '@/components/common/Text';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';

const SIZE = 152;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 70, strokeWidth: 11, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({ result: { score, maxScore, percent } }: { result: SubmissionResult }) {
  const fraction = useAnimatedFraction(percent / 100);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));
  return (
    <View accessible style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={fixedColors.headerTile} />
          <AnimatedCircle
            {...RING}
            stroke={fixedColors.headerAccent}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="display" color="onHeader" allowFontScaling={false} style={styles.percent}>
        {percent}%
      </Text>
      <Text variant="subheading" color="onHeader" maxFontSizeMultiplier={1.3}>
        {score}/{maxScore}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  percent: { fontSize: 34, lineHeight: 40 },
});
