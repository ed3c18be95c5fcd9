import { useFormState } from 'react-hook-form';

import { QuestionForm } from '@/components/author/editor/QuestionForm';
import { Button } from '@/components/common/Button';
import { useLeaveGuard } from '@/components/common/LeaveGuard';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { layout } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useGenerationJob, useGenerationMutations } from '@/hooks/useGeneration';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import type { ScreenProps } from '@/navigation/routes';
import { validateForm } from '@/utils/validateForm';

/** Edits one generated card. The change stays in the review, and reaches the bank when that is saved. */
export function CardEditorScreen({ navigation, route }: ScreenProps<'CardEditor'>) {
  const { cardId } = route.params;
  const job = useGenerationJob().data;
  const { updateJob } = useGenerationMutations();
  const form = useQuestionForm(job?.cards.find((card) => card.id === cardId));
  const leaveGuard = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  const saving = useAction(async () => {
    const input = await validateForm(form);
    if (!job || !input) return;
    await updateJob({
      ...job,
      cards: job.cards.map((card) => (card.id === cardId ? { ...input, id: cardId } : card)),
    });
    leaveGuard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Edit question" leaveButton="close" />
      <QuestionForm form={form} />
      <ScreenFooter>
        <Button label="Done" isBusy={saving.isPending} onPress={saving.run} style={layout.grow} />
      </ScreenFooter>
      {leaveGuard.dialog}
    </Screen>
  );
}
