import { formatCount } from '@core/formatting';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { fonts, useColors } from '@/constants/theme';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';

const BIN_WIDTH = 33;
const BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 92;
const BASELINE = 112;
const CHART_WIDTH = BIN_WIDTH * 10;
const CHART_HEIGHT = 132;
const AnimatedRect = Animated.createAnimatedComponent(Rect);

function describeDistribution(binCounts: number[]): string {
  const bins = binCounts.flatMap((count, index) => {
    const range = index === 9 ? '90% or more' : `${index * 10}% to under ${index * 10 + 10}%`;
    return count > 0 ? `${range}: ${formatCount(count, 'submission')}` : [];
  });
  return `Score distribution. ${bins.join('. ')}.`;
}

export function DistributionChart({ binCounts }: { binCounts: number[] }) {
  const maxCount = Math.max(1, ...binCounts);
  return (
    <View accessible role="img" aria-label={describeDistribution(binCounts)} style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
        {binCounts.map((count, index) => (
          <Bar key={index} index={index} count={count} fraction={count / maxCount} />
        ))}
      </Svg>
    </View>
  );
}

function Bar({ index, count, fraction }: { index: number; count: number; fraction: number }) {
  const colors = useColors();
  const animatedFraction = useAnimatedFraction(fraction);
  const barProps = useAnimatedProps(() => {
    const height = MIN_BAR_HEIGHT + animatedFraction.get() * MAX_BAR_HEIGHT;
    return { y: BASELINE - height, height };
  });
  const center = (index + 0.5) * BIN_WIDTH;
  const labelProps = {
    x: center,
    fill: colors.textMuted,
    fontFamily: fonts.medium,
    fontSize: 11,
    textAnchor: 'middle',
  } as const;
  return (
    <G>
      <AnimatedRect
        x={center - BAR_WIDTH / 2}
        width={BAR_WIDTH}
        rx={count > 0 ? 5 : 1}
        fill={count > 0 ? colors.accent : colors.border}
        animatedProps={barProps}
      />
      {count > 0 && (
        <SvgText {...labelProps} y={BASELINE - fraction * MAX_BAR_HEIGHT - 8}>
          {count}
        </SvgText>
      )}
      <SvgText {...labelProps} y={BASELINE + 16}>
        {index === 9 ? '90+' : index * 10}
      </SvgText>
    </G>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', width: '100%', maxWidth: 440, aspectRatio: CHART_WIDTH / CHART_HEIGHT },
});
