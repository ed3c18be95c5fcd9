import type { QuestionType } from '@core/api/generated';
import { type ReactNode, useMemo } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/common/Field';
import { FieldError } from '@/components/common/FieldError';
import { FormScrollView } from '@/components/common/FormScrollView';
import { type Segment, SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Stepper } from '@/components/common/Stepper';
import { TextField } from '@/components/common/TextField';
import { DIFFICULTY_LABELS, listChoices } from '@/constants/labels';
import { layout } from '@/constants/layout';
import type { QuestionFormHandle } from '@/hooks/useQuestionForm';
import { useQuestions } from '@/hooks/useQuestions';
import { listTags } from '@/utils/bankSearch';
import { MAX_EXPLANATION_LENGTH, MAX_STEM_LENGTH, POINTS_RANGE } from '@/utils/questionForm';

import { AcceptedAnswersField } from './AcceptedAnswersField';
import { OptionsField, TrueFalseField } from './OptionsField';
import { TagsField } from './TagsField';

const TYPE_SEGMENTS: Segment<QuestionType>[] = [
  { value: 'single_choice', label: 'Single' },
  { value: 'multiple_choice', label: 'Multiple' },
  { value: 'true_false', label: 'True / false' },
  { value: 'short_answer', label: 'Short' },
];

/** The fields of a question, for the editor and for AI cards. children appear above them. */
export function QuestionForm({ form, children }: { form: QuestionFormHandle; children?: ReactNode }) {
  const { control } = form;
  const questions = useQuestions().data;
  const knownTags = useMemo(() => listTags(questions ?? []), [questions]);
  const { submitCount, errors } = useFormState({ control });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: difficulty, onChange: setDifficulty } = useController({ control, name: 'difficulty' }).field;
  const { value: points, onChange: setPoints } = useController({ control, name: 'points' }).field;

  function changeType(newType: QuestionType): void {
    setType(newType);
    form.clearErrors(['options', 'acceptedAnswers']);
  }

  return (
    <FormScrollView errorKey={submitCount}>
      {children}
      <SegmentedTabs label="Question type" segments={TYPE_SEGMENTS} value={type} onChange={changeType} />
      <TextField
        control={control}
        name="stem"
        label="Question"
        placeholder={type === 'true_false' ? 'Write a statement' : 'What do you want to ask?'}
        lengthLimit={MAX_STEM_LENGTH}
        multiline
        style={styles.stem}
      />
      {type === 'single_choice' && <OptionsField form={form} hint="Tap the circle on the right answer" />}
      {type === 'multiple_choice' && <OptionsField form={form} hint="Tap the circle on every right answer" />}
      {type === 'true_false' && <TrueFalseField form={form} />}
      {type === 'short_answer' && <AcceptedAnswersField form={form} />}
      <View style={[layout.wrappingRow, styles.marking]}>
        <Field label="Difficulty" style={styles.difficulty}>
          <SegmentedTabs
            label="Difficulty"
            segments={listChoices(DIFFICULTY_LABELS)}
            value={difficulty}
            onChange={setDifficulty}
          />
        </Field>
        <Field label="Points">
          <Stepper
            label="Points"
            range={POINTS_RANGE}
            value={points}
            onChange={setPoints}
            hasError={Boolean(errors.points)}
          />
        </Field>
      </View>
      <FieldError message={errors.points?.message} />
      <TagsField form={form} knownTags={knownTags} />
      <TextField
        control={control}
        name="explanation"
        label="Explanation"
        placeholder="Shown with the answers"
        lengthLimit={MAX_EXPLANATION_LENGTH}
        isOptional
        multiline
      />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  stem: { minHeight: 84 },
  marking: { gap: 12 },
  difficulty: { flexGrow: 1, flexBasis: 190 },
});
