import { Fragment, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FieldError } from '@/components/common/FieldError';
import { IconButton } from '@/components/common/IconButton';
import { Input, LITERAL_TEXT_PROPS } from '@/components/common/Input';
import type { QuestionFormHandle } from '@/hooks/useQuestionForm';
import { removeAtIndex, replaceAtIndex } from '@/utils/arrays';
import { ACCEPTED_ANSWER_COUNT_RANGE } from '@/utils/questionForm';

export function AcceptedAnswersField({ form }: { form: QuestionFormHandle }) {
  const [hasAddedAnswer, setHasAddedAnswer] = useState(false);
  const {
    field: { value: answers, onChange },
    formState: { errors },
  } = useController({ control: form.control, name: 'acceptedAnswers' });

  function addAnswer(): void {
    setHasAddedAnswer(true);
    onChange([...answers, '']);
  }

  return (
    <>
      <Field
        label="Accepted answers"
        hint="Capital letters do not matter"
        errorMessage={errors.acceptedAnswers?.root?.message}
      >
        {answers.map((answer, index) => (
          <Fragment key={index}>
            <Input
              {...LITERAL_TEXT_PROPS}
              label={`Accepted answer ${index + 1}`}
              placeholder={index === 0 ? 'The right answer' : 'Another way to write it'}
              autoFocus={hasAddedAnswer}
              value={answer}
              onChangeText={(text) => onChange(replaceAtIndex(answers, index, text))}
              hasError={Boolean(errors.acceptedAnswers?.[index])}
              trailing={
                answers.length > ACCEPTED_ANSWER_COUNT_RANGE.min && (
                  <IconButton
                    icon="close"
                    label={`Remove answer ${index + 1}`}
                    onPress={() => onChange(removeAtIndex(answers, index))}
                  />
                )
              }
            />
            <FieldError message={errors.acceptedAnswers?.[index]?.message} />
          </Fragment>
        ))}
      </Field>
      {answers.length < ACCEPTED_ANSWER_COUNT_RANGE.max && (
        <Button label="Add another answer" icon="add" variant="tonal" isCompact onPress={addAnswer} />
      )}
    </>
  );
}
