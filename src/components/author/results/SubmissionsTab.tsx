import type { QuizResults, SubmissionSort, SubmissionSummary, UncountedStatus } from '@core/api/generated';
import { formatCount, formatDuration } from '@core/formatting';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { SortChip } from '@/components/common/ChoiceSheet';
import { ListGroup, ListRow } from '@/components/common/List';
import { Text } from '@/components/common/Text';
import { listChoices } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { useSubmissions } from '@/hooks/useResults';
import { useStackNavigation } from '@/navigation/routes';
import { formatDayAndTime } from '@/utils/dates';
import { getPercentTone } from '@/utils/resultText';

import { AttemptList, type AttemptRowContent } from './AttemptList';
import { NoSubmissions } from './NoSubmissions';

const SORT_CHOICES = listChoices<SubmissionSort>({ newest: 'Newest', score: 'Score', name: 'Name' });

function describeSubmission({
  score,
  maxScore,
  percent,
  attemptNo,
  isLate,
  durationSec,
  submittedAt,
}: SubmissionSummary): AttemptRowContent {
  const details = [
    isLate && 'Late',
    attemptNo > 1 && `Attempt ${attemptNo}`,
    formatDuration(durationSec),
    formatDayAndTime(submittedAt),
  ];
  return {
    caption: details.filter(Boolean).join(' · '),
    trailingLabel: `${score} of ${maxScore}, ${percent}%`,
    trailing: <SubmissionScore score={score} maxScore={maxScore} percent={percent} />,
  };
}

function SubmissionScore({
  score,
  maxScore,
  percent,
}: Pick<SubmissionSummary, 'score' | 'maxScore' | 'percent'>) {
  const isSmallScreen = useIsSmallScreen();
  return (
    <View style={isSmallScreen ? styles.stackedScore : layout.row}>
      <Text variant="label" color="textSecondary">
        {score}/{maxScore}
      </Text>
      <View style={styles.percent}>
        <Badge label={`${percent}%`} tone={getPercentTone(percent)} />
      </View>
    </View>
  );
}

export function SubmissionsTab({
  quizId,
  results: { submissionCount, unsubmittedCount, lateCount },
}: {
  quizId: string;
  results: QuizResults;
}) {
  const navigation = useStackNavigation();
  const [sort, setSort] = useState<SubmissionSort>('newest');
  const query = useSubmissions(quizId, sort);

  function openUncounted(status: UncountedStatus): void {
    navigation.navigate('UncountedAttempts', { quizId, status });
  }

  const header = (
    <>
      {submissionCount > 0 && (
        <View style={layout.spacedRow}>
          <Text role="heading" variant="subheading" style={layout.shrink}>
            {formatCount(submissionCount, 'submission')}
          </Text>
          <SortChip title="Sort by" choices={SORT_CHOICES} value={sort} onChange={setSort} />
        </View>
      )}
      {unsubmittedCount + lateCount > 0 && (
        <ListGroup>
          {unsubmittedCount > 0 && (
            <ListRow
              icon="hourglass-outline"
              label={`${unsubmittedCount} not submitted yet`}
              hasChevron
              onPress={() => openUncounted('unsubmitted')}
            />
          )}
          {lateCount > 0 && (
            <ListRow
              icon="alert-circle-outline"
              label={`${lateCount} arrived late, not counted`}
              color="warning"
              hasChevron
              onPress={() => openUncounted('late')}
            />
          )}
        </ListGroup>
      )}
    </>
  );
  return (
    <AttemptList
      quizId={quizId}
      query={query}
      header={header}
      emptyState={<NoSubmissions quizId={quizId} />}
      describeAttempt={describeSubmission}
    />
  );
}

const styles = StyleSheet.create({
  stackedScore: { alignItems: 'center', gap: 2 },
  percent: { minWidth: 50 },
});
