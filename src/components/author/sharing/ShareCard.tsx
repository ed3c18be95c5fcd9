import { formatShareCode, removeScheme } from '@core/shareCode';
import { radii } from '@core/tokens';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconCaption } from '@/components/common/IconCaption';
import { QrCode } from '@/components/common/QrCode';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';
import { describeQuizSize, type SharedQuiz } from '@/utils/sharedQuiz';

export function ShareCard({ quiz, onCopy }: { quiz: SharedQuiz; onCopy(): void }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [questionCount, timeLimit] = describeQuizSize(quiz);
  return (
    <Card isRaised style={styles.card}>
      <Text role="heading" variant="title" numberOfLines={3} style={layout.centeredText}>
        {quiz.title}
      </Text>
      <View style={[layout.wrappingRow, styles.facts]}>
        <IconCaption icon="help-circle-outline" text={questionCount} />
        <IconCaption icon="time-outline" text={timeLimit} />
        <Badge label="Published" tone="primary" />
      </View>
      <QrCode url={quiz.shareUrl} size={Math.min(360, Math.max(208, width * 0.58))} medium="screen" />
      <View accessible aria-label={`Quiz code ${[...quiz.shareCode].join(' ')}`}>
        <Text variant="caption" color="textMuted" style={layout.centeredText}>
          Quiz code
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.code}>
          {formatShareCode(quiz.shareCode)}
        </Text>
      </View>
      <View style={[layout.row, styles.link]}>
        <Text numberOfLines={1} ellipsizeMode="middle" color="textSecondary" style={layout.fill}>
          {removeScheme(quiz.shareUrl)}
        </Text>
        <Button label="Copy" icon="copy-outline" variant="tonal" isCompact onPress={onCopy} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', gap: 6, paddingTop: 16 },
  facts: { justifyContent: 'center' },
  code: { fontSize: 26, lineHeight: 34, letterSpacing: 3 },
  link: {
    alignSelf: 'stretch',
    padding: 3,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
