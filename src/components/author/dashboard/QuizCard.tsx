import type { QuizSummary } from '@core/api/generated';
import { formatCount } from '@core/formatting';
import { radii, sizes } from '@core/tokens';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconCaption } from '@/components/common/IconCaption';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { QUIZ_STATUS_LABELS, QUIZ_STATUS_TONES } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { formatAge } from '@/utils/dates';

interface Props {
  quiz: QuizSummary;
  onOpen(): void;
  onShare(): void;
  onOpenMenu(): void;
}

export function QuizCard({ quiz, onOpen, onShare, onOpenMenu }: Props) {
  const questionCount = formatCount(quiz.questionCount, 'question');
  const submissionCount = formatCount(quiz.submissionCount, 'submission');
  const editTime = `Edited ${formatAge(quiz.updatedAt)}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${quiz.title}, ${questionCount}, ${submissionCount}, ${editTime}`}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        style={styles.summary}
      >
        <Text variant="subheading" numberOfLines={2}>
          {quiz.title}
        </Text>
        <View style={[layout.wrappingRow, styles.details]}>
          <IconCaption icon="help-circle-outline" text={questionCount} />
          <IconCaption icon="people-outline" text={submissionCount} />
        </View>
        <View style={[layout.wrappingRow, styles.details]}>
          <Badge label={QUIZ_STATUS_LABELS[quiz.status]} tone={QUIZ_STATUS_TONES[quiz.status]} />
          {quiz.originalQuizId && <Badge label="New version" tone="info" />}
          <Text variant="caption" color="textMuted">
            {editTime}
          </Text>
        </View>
      </Touchable>
      {quiz.status === 'published' && (
        <Touchable label={`Share ${quiz.title}`} onPress={onShare} style={styles.share}>
          <IconTile icon="qr-code-outline" size={sizes.touchTarget} />
        </Touchable>
      )}
      <IconButton icon="ellipsis-vertical" label={`More actions for ${quiz.title}`} onPress={onOpenMenu} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  summary: { flex: 1, gap: 6, padding: sizes.cardPadding, borderRadius: radii.card },
  details: { rowGap: 4 },
  share: { borderRadius: radii.card },
});
