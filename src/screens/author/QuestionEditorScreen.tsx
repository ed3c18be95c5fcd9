import type { QuestionInput } from '@core/api/generated';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { QuestionForm } from '@/components/author/editor/QuestionForm';
import { OfflineBanner } from '@/components/author/OfflineBanner';
import { Button } from '@/components/common/Button';
import { DiscardDialog, useLeaveGuard } from '@/components/common/LeaveGuard';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { showErrorToast, showSuccessToast } from '@/components/common/Toast';
import { layout } from '@/constants/layout';
import { useDevice } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAddToBuilder } from '@/hooks/useAddToBuilder';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useQuestionMutations, useQuestions } from '@/hooks/useQuestions';
import type { ScreenProps } from '@/navigation/routes';
import { BLANK_QUESTION_FORM } from '@/utils/questionForm';
import { validateForm } from '@/utils/validateForm';

export function QuestionEditorScreen({ navigation, route: { params } }: ScreenProps<'QuestionEditor'>) {
  const { generateId } = useDevice();
  const isOnline = useIsOnline();
  const addToBuilder = useAddToBuilder(params.builderRouteKey);
  const { saveQuestion, discardEdit, retrySync } = useQuestionMutations();
  const [questionId, setQuestionId] = useState(() => params.questionId ?? generateId());
  const question = useQuestions().data?.find(({ id }) => id === questionId);
  const refusalMessage = question?.edit?.refusalMessage;
  const form = useQuestionForm(question);
  const leaveGuard = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function leaveEditor(): void {
    leaveGuard.allowLeaving();
    navigation.goBack();
  }

  function startNextQuestion({ type, difficulty, tags }: QuestionInput): void {
    setQuestionId(generateId());
    form.reset({ ...BLANK_QUESTION_FORM, type, difficulty, tags });
  }

  const saving = useAction(async (onSaved: (input: QuestionInput) => void) => {
    const input = await validateForm(form);
    if (!input) return;
    const outcome = await saveQuestion(questionId, input);
    if (outcome === 'refused') return;
    if (outcome === 'waiting' && isOnline)
      showErrorToast('Saved on this device, but not sent yet.', retrySync);
    else showSuccessToast(outcome === 'saved' ? 'Question saved.' : 'Saved on this device.');
    addToBuilder([questionId]);
    onSaved(input);
  });

  return (
    <Screen>
      <ScreenHeader
        title={questionId === params.questionId ? 'Edit question' : 'New question'}
        leaveButton="close"
      />
      <OfflineBanner />
      {refusalMessage && (
        <Notice
          isBanner
          tone="error"
          icon="alert-circle"
          message={`Not saved. ${refusalMessage}`}
          action={{ label: 'Discard edit', onPress: () => setIsDiscarding(true) }}
        />
      )}
      <QuestionForm key={questionId} form={form} />
      <ScreenFooter>
        <Button
          label="Save and add another"
          variant="outlined"
          isDisabled={saving.isPending}
          onPress={() => saving.run(startNextQuestion)}
        />
        <Button
          label="Save"
          isBusy={saving.isPending}
          onPress={() => saving.run(leaveEditor)}
          style={layout.grow}
        />
      </ScreenFooter>
      {isDiscarding && (
        <DiscardDialog
          onConfirm={() => discardEdit(questionId).then(leaveEditor)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
      {leaveGuard.dialog}
    </Screen>
  );
}
