import type { PublishOptions, QuizSummary } from '@core/api/generated';
import { useState } from 'react';

import { OfflineBanner } from '@/components/author/OfflineBanner';
import { PublishCopyDialog } from '@/components/author/PublishCopyDialog';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FieldError } from '@/components/common/FieldError';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuizMutations } from '@/hooks/useQuizzes';

const OFFERS = {
  publish: {
    icon: 'create-outline',
    title: 'This quiz is a draft',
    message: 'Publish it to get its QR code and link.',
    label: 'Publish',
  },
  reopen: {
    icon: 'lock-closed-outline',
    title: 'This quiz is closed.',
    message: 'Reopen it, and the same QR code and link work again.',
    label: 'Reopen',
  },
} as const;

/** What a sharing screen shows in place of a quiz that is a draft, closed or deleted. */
export function UnsharedQuiz({ quiz }: { quiz: QuizSummary | undefined }) {
  return (
    <>
      <ScreenHeader title="Share" subtitle={quiz?.title} leaveButton="back" />
      <OfflineBanner restriction="Connect to publish or reopen." />
      <ScrollContent>
        {quiz ? (
          <StatusOffer quiz={quiz} />
        ) : (
          <EmptyState
            icon="search-outline"
            tone="info"
            title="Quiz not found."
            message="It may have been deleted on another device."
          />
        )}
      </ScrollContent>
    </>
  );
}

function StatusOffer({ quiz }: { quiz: QuizSummary }) {
  const isOnline = useIsOnline();
  const { changeStatus } = useQuizMutations();
  const [isAskingAboutOriginal, setIsAskingAboutOriginal] = useState(false);
  const change = quiz.status === 'draft' ? 'publish' : 'reopen';
  const statusChange = useAction(
    (options?: PublishOptions) => changeStatus(quiz.id, change, options),
    'form',
  );
  const { label, ...message } = OFFERS[change];
  return (
    <EmptyState {...message}>
      <FieldError message={statusChange.errorMessage} />
      <Button
        label={label}
        isDisabled={!isOnline}
        isBusy={statusChange.isPending}
        onPress={quiz.originalQuizId ? () => setIsAskingAboutOriginal(true) : statusChange.run}
      />
      {quiz.originalQuizId && isAskingAboutOriginal && (
        <PublishCopyDialog
          originalQuizId={quiz.originalQuizId}
          onPublish={statusChange.run}
          onClose={() => setIsAskingAboutOriginal(false)}
        />
      )}
    </EmptyState>
  );
}
