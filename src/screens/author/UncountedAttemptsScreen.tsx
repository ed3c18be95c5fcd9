import type { UncountedAttempt } from '@core/api/generated';

import { AttemptList, type AttemptRowContent } from '@/components/author/results/AttemptList';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useQuizSummary } from '@/hooks/useQuizzes';
import { useUncountedAttempts } from '@/hooks/useResults';
import type { ScreenProps } from '@/navigation/routes';
import { formatDayAndTime } from '@/utils/dates';
import { formatLateness } from '@/utils/resultText';

const TEXTS = {
  unsubmitted: {
    title: 'Not submitted yet',
    notice: 'These people started, and their answers have not arrived.',
    empty: 'Everyone who started has sent their answers.',
  },
  late: {
    title: 'Arrived late',
    notice: 'These answers count toward nothing. Open one to read it and choose whether to count it.',
    empty: 'No late answers are waiting for you.',
  },
};

function describeAttempt({ startedAt, lateBySec }: UncountedAttempt): AttemptRowContent {
  const trailingLabel = lateBySec === null ? 'Not submitted' : formatLateness(lateBySec);
  return {
    caption: `Started ${formatDayAndTime(startedAt)}`,
    trailingLabel,
    trailing: lateBySec !== null && <Badge label={trailingLabel} tone="warning" />,
  };
}

export function UncountedAttemptsScreen({ navigation, route }: ScreenProps<'UncountedAttempts'>) {
  const { quizId, status } = route.params;
  const quiz = useQuizSummary(quizId);
  const query = useUncountedAttempts(quizId, status);
  const { title, notice, empty } = TEXTS[status];
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={quiz?.title} leaveButton="back" />
      <AttemptList
        quizId={quizId}
        query={query}
        describeAttempt={describeAttempt}
        header={query.data?.length !== 0 && <Notice tone="info" message={notice} />}
        emptyState={
          <EmptyState icon="checkmark" title="All done" message={empty}>
            <Button label="Back to results" variant="outlined" onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
