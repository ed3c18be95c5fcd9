import { radii } from '@core/tokens';
import { useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/common/Brand';
import { GradientHeader } from '@/components/common/Gradient';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

export function SignInHeader() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <>
      <GradientHeader style={styles.header}>
        <View style={[styles.brand, { paddingVertical: height * 0.04 }]}>
          <Logo size={76} isOnGradient />
          <Text variant="display" color="onHeader" style={styles.name}>
            Quizfern
          </Text>
          <Text color="onHeader" style={layout.centeredText}>
            Make a quiz. Show the code. See the results.
          </Text>
        </View>
      </GradientHeader>
      <View style={styles.panelEdge} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingBottom: radii.sheet },
  brand: { alignItems: 'center', gap: 10 },
  name: { fontSize: 30, lineHeight: 36 },
  panelEdge: {
    height: radii.sheet * 2,
    marginTop: -radii.sheet,
    marginBottom: -radii.sheet * 1.5,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
