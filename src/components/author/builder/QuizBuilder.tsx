import type { PublishOptions, QuizDetail } from '@core/api/generated';
import { useState } from 'react';

import { OfflineBanner } from '@/components/author/OfflineBanner';
import { PublishCopyDialog } from '@/components/author/PublishCopyDialog';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { useLeaveGuard } from '@/components/common/LeaveGuard';
import { ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { showSuccessToast } from '@/components/common/Toast';
import { QUIZ_STATUS_LABELS } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useHasEditedQuestions } from '@/hooks/useHasEditedQuestions';
import { useHasJustGainedFocus } from '@/hooks/useHasJustGainedFocus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuizForm } from '@/hooks/useQuizForm';
import { useQuizMutations } from '@/hooks/useQuizzes';
import { useStackNavigation } from '@/navigation/routes';
import type { BankQuestion } from '@/services/offline/bank';
import { UNPUBLISHED_EDITS_MESSAGE } from '@/utils/quizForm';
import { validateForm } from '@/utils/validateForm';

import { BuilderNotices } from './BuilderNotices';
import { QuizFields } from './QuizFields';

interface Props {
  /** Undefined for a new quiz. */
  quiz: QuizDetail | undefined;
  bankQuestions: BankQuestion[];
  addedQuestionIds: string[] | undefined;
}

export function QuizBuilder({ quiz, bankQuestions, addedQuestionIds }: Props) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { saveQuiz, changeStatus } = useQuizMutations();
  const quizForm = useQuizForm(quiz, addedQuestionIds);
  const hasEditedQuestions = useHasEditedQuestions(quiz, bankQuestions);
  const leaveGuard = useLeaveGuard(quizForm.hasChanges || hasEditedQuestions, {
    onDiscard: quizForm.deleteStoredForm,
    message: hasEditedQuestions ? UNPUBLISHED_EDITS_MESSAGE : undefined,
  });
  // Publish cannot be undone, and is where the Save button of the previous screen was.
  const hasJustGainedFocus = useHasJustGainedFocus();
  const [isAskingAboutOriginal, setIsAskingAboutOriginal] = useState(false);
  const { form, values } = quizForm;
  const isNewVersion = quiz !== undefined && (quiz.originalQuizId !== null || quiz.attemptCount > 0);
  const isEditedInPlace = quiz !== undefined && quiz.status !== 'draft' && !isNewVersion;

  function checkHasQuestions(purpose: 'publish' | 'preview'): boolean {
    const hasQuestions = values.questionIds.length > 0;
    if (!hasQuestions) form.setError('questionIds', { message: `Add at least one question to ${purpose}.` });
    return hasQuestions;
  }

  async function finishEditing(): Promise<void> {
    leaveGuard.allowLeaving();
    await quizForm.deleteStoredForm();
  }

  function openPreview(): void {
    if (checkHasQuestions('preview'))
      navigation.navigate('QuizPreview', {
        values: { ...values, title: values.title.trim() || 'Untitled quiz' },
      });
  }

  const saving = useAction(async () => {
    const validValues = await validateForm(form);
    if (!validValues) return;
    const savedQuiz = await saveQuiz(validValues, !quiz);
    await finishEditing();
    showSuccessToast(
      savedQuiz.id === values.id ? 'Quiz saved.' : 'Saved as a draft copy. The original is unchanged.',
    );
    navigation.goBack();
  }, 'form');

  const publishing = useAction(async (options?: PublishOptions) => {
    const validValues = await validateForm(form);
    if (!checkHasQuestions('publish') || !validValues) return;
    if (isNewVersion && !options) return setIsAskingAboutOriginal(true);
    const savedQuiz = await saveQuiz(validValues, !quiz);
    // A retry then writes to the same draft copy, even if this publish succeeds without a response.
    await quizForm.markSaved(savedQuiz.id);
    await changeStatus(savedQuiz.id, 'publish', options);
    await finishEditing();
    navigation.replace('Share', { quizId: savedQuiz.id });
  }, 'form');

  return (
    <>
      <ScreenHeader
        title={quiz ? 'Edit quiz' : 'New quiz'}
        subtitle={QUIZ_STATUS_LABELS[quiz?.status ?? 'draft']}
        leaveButton="back"
      >
        <Button
          label="Preview"
          icon="eye-outline"
          variant="outlined"
          isCompact
          isDisabled={!isOnline}
          onPress={openPreview}
        />
      </ScreenHeader>
      <OfflineBanner restriction="Connect to preview, save or publish. Your changes stay on this device." />
      <QuizFields quizForm={quizForm} bankQuestions={bankQuestions}>
        <FieldError message={saving.errorMessage ?? publishing.errorMessage} />
        <BuilderNotices quiz={quiz} quizForm={quizForm} hasEditedQuestions={hasEditedQuestions} />
      </QuizFields>
      <ScreenFooter>
        <Button
          label={isEditedInPlace ? 'Save changes' : 'Save draft'}
          variant={isEditedInPlace ? 'primary' : 'outlined'}
          isBusy={saving.isPending}
          isDisabled={!isOnline || publishing.isPending}
          onPress={saving.run}
          style={layout.fill}
        />
        {!isEditedInPlace && (
          <Button
            label="Publish"
            isBusy={publishing.isPending}
            isInert={hasJustGainedFocus}
            isDisabled={!isOnline || saving.isPending}
            onPress={publishing.run}
            style={layout.fill}
          />
        )}
      </ScreenFooter>
      {quiz && isAskingAboutOriginal && (
        <PublishCopyDialog
          originalQuizId={quiz.originalQuizId ?? quiz.id}
          onPublish={publishing.run}
          onClose={() => setIsAskingAboutOriginal(false)}
        />
      )}
      {leaveGuard.dialog}
    </>
  );
}
