import type { ScoredResponse } from '@core/api/generated';
import { describeGivenAnswer, formatRightAnswer } from '@core/attempt/participantText';
import { radii } from '@core/tokens';
import { View } from 'react-native';

import { createThemedStyles, fonts } from '@/constants/theme';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function ResponseCard({ response, index }: { response: ScoredResponse; index: number }) {
  const styles = useStyles();
  const { question, correct, pointsAwarded } = response;
  const tone = correct ? 'primary' : 'error';
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={correct ? 'Correct' : 'Wrong'}>
        <IconTile icon={correct ? 'checkmark' : 'close'} tone={tone} size={28} />
      </View>
      <View style={styles.body}>
        <Text style={styles.strong}>
          {index + 1}. {question.stem}
        </Text>
        <Text color={tone}>{describeGivenAnswer(response)}</Text>
        {!correct && (
          <Text color="textSecondary">
            Right answer: <Text style={styles.strong}>{formatRightAnswer(response)}</Text>
          </Text>
        )}
        {question.explanation && (
          <Text color="textSecondary" style={styles.explanation}>
            {question.explanation}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {pointsAwarded}/{question.points}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  body: { flex: 1, gap: 4 },
  strong: { fontFamily: fonts.semiBold },
  explanation: { padding: 8, borderRadius: radii.chip, backgroundColor: colors.surfaceMuted, fontSize: 13 },
}));
