import { useState } from 'react';

import { OfflineBanner } from '@/components/author/OfflineBanner';
import { AttemptResponses } from '@/components/author/results/AttemptResponses';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { layout } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAttemptDetail, useResultMutations } from '@/hooks/useResults';
import type { ScreenProps } from '@/navigation/routes';
import { formatDayAndTime } from '@/utils/dates';
import { formatParticipantName } from '@/utils/resultText';

export function AttemptDetailScreen({ navigation, route }: ScreenProps<'AttemptDetail'>) {
  const { quizId, attemptId } = route.params;
  const isOnline = useIsOnline();
  const query = useAttemptDetail(quizId, attemptId);
  const { acceptLateAttempt, removeAttempt } = useResultMutations(quizId);
  const acceptance = useAction(() => acceptLateAttempt(attemptId));
  const [isDeleting, setIsDeleting] = useState(false);
  const attempt = query.data;

  if (!attempt) {
    return (
      <Screen>
        <ScreenHeader title="Attempt" leaveButton="back" />
        <LoadingState query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={formatParticipantName(attempt)}
        subtitle={`Attempt ${attempt.attemptNo} · ${formatDayAndTime(attempt.result?.submittedAt ?? attempt.startedAt)}`}
        leaveButton="back"
      >
        <IconButton
          icon="trash-outline"
          label="Delete this attempt"
          variant="outlined"
          isDisabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
      </ScreenHeader>
      <OfflineBanner restriction="Connect to change this attempt." />
      <AttemptResponses attempt={attempt} />
      {attempt.result && !attempt.isCounted && (
        <ScreenFooter>
          <Button
            label="Count these answers"
            icon="checkmark"
            isDisabled={!isOnline}
            isBusy={acceptance.isPending}
            onPress={acceptance.run}
            style={layout.grow}
          />
        </ScreenFooter>
      )}
      {isDeleting && (
        <ConfirmDialog
          title="Delete this attempt?"
          message="Its name and answers are removed from every result, and the device gets the attempt back. You cannot undo this."
          confirmLabel="Delete attempt"
          isDestructive
          onConfirm={() => removeAttempt(attemptId).then(navigation.goBack)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
