import type { QuizSummary } from '@core/api/generated';
import { formatCount } from '@core/formatting';
import { useState } from 'react';

import { Confirmation } from '@/components/common/ConfirmDialog';
import { FieldError } from '@/components/common/FieldError';
import { ListGroup, ListRow } from '@/components/common/List';
import { Notice } from '@/components/common/Notice';
import { Overlay } from '@/components/common/Overlay';
import { showErrorToast, showSuccessToast } from '@/components/common/Toast';
import { useDevice } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocument';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuizMutations } from '@/hooks/useQuizzes';
import { useStackNavigation } from '@/navigation/routes';
import { DRAFT_COPY_EXPLANATION } from '@/utils/quizForm';
import { findLatestVersion } from '@/utils/quizVersions';

import { CloseConfirmation, DeleteConfirmation } from './QuizConfirmations';

const CONFIRMATION_TITLES = { edit: 'Edit a copy?', close: 'Close this quiz?', delete: 'Delete this quiz?' };

export function QuizMenu({ quiz, onClose }: { quiz: QuizSummary; onClose(): void }) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { changeStatus, duplicateQuiz } = useQuizMutations();
  const quizzes = useDocument('quizzes');
  const [copyId] = useState(useDevice().generateId);
  const [confirmation, setConfirmation] = useState<keyof typeof CONFIRMATION_TITLES | null>(null);

  function openScreen(name: 'QuizBuilder' | 'QuizPreview' | 'Share' | 'Results', quizId: string): void {
    onClose();
    navigation.navigate(name, { quizId });
  }

  function editQuiz(): void {
    const latestVersion = findLatestVersion(quiz, quizzes ?? []);
    if (latestVersion === quiz && quiz.attemptCount > 0) return setConfirmation('edit');
    openScreen('QuizBuilder', latestVersion.id);
    if (latestVersion !== quiz) showSuccessToast('This is the newest version of the quiz.');
  }

  const duplication = useAction(async () => {
    const copy = await duplicateQuiz(quiz.id, copyId);
    const missingCount = quiz.questionCount - copy.questionCount;
    openScreen('QuizBuilder', copy.id);
    if (missingCount > 0)
      showErrorToast(`The copy leaves out ${formatCount(missingCount, 'question')} that you deleted.`);
  }, 'dialog');
  const reopening = useAction(async () => {
    await changeStatus(quiz.id, 'reopen');
    onClose();
    showSuccessToast('Quiz reopened.');
  }, 'dialog');
  const isDisabled = !isOnline || duplication.isPending || reopening.isPending;

  if (confirmation) {
    return (
      <Overlay variant="dialog" title={CONFIRMATION_TITLES[confirmation]} onClose={onClose}>
        {confirmation === 'edit' && (
          <Confirmation
            message={DRAFT_COPY_EXPLANATION}
            confirmLabel="Edit a copy"
            onConfirm={() => openScreen('QuizBuilder', quiz.id)}
            onClose={onClose}
          />
        )}
        {confirmation === 'close' && <CloseConfirmation quiz={quiz} onClose={onClose} />}
        {confirmation === 'delete' && <DeleteConfirmation quiz={quiz} onClose={onClose} />}
      </Overlay>
    );
  }
  return (
    <Overlay variant="sheet" title={quiz.title} onClose={onClose}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="You are offline. Connect to change or preview this quiz."
        />
      )}
      <FieldError message={duplication.errorMessage ?? reopening.errorMessage} />
      <ListGroup>
        <ListRow icon="create-outline" label="Edit" isDisabled={isDisabled} onPress={editQuiz} />
        {quiz.questionCount > 0 && (
          <ListRow
            icon="eye-outline"
            label="Preview"
            isDisabled={isDisabled}
            onPress={() => openScreen('QuizPreview', quiz.id)}
          />
        )}
        {quiz.status === 'published' && (
          <ListRow icon="qr-code-outline" label="Share" onPress={() => openScreen('Share', quiz.id)} />
        )}
        {quiz.status !== 'draft' && (
          <ListRow
            icon="stats-chart-outline"
            label="Results"
            onPress={() => openScreen('Results', quiz.id)}
          />
        )}
        <ListRow icon="copy-outline" label="Duplicate" isDisabled={isDisabled} onPress={duplication.run} />
        {quiz.status === 'published' && (
          <ListRow
            icon="lock-closed-outline"
            label="Close"
            isDisabled={isDisabled}
            onPress={() => setConfirmation('close')}
          />
        )}
        {quiz.status === 'closed' && (
          <ListRow icon="lock-open-outline" label="Reopen" isDisabled={isDisabled} onPress={reopening.run} />
        )}
        <ListRow
          icon="trash-outline"
          label="Delete"
          color="error"
          isDisabled={isDisabled}
          onPress={() => setConfirmation('delete')}
        />
      </ListGroup>
    </Overlay>
  );
}
