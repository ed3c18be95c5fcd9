import type { OptionInput } from '@core/api/generated';
import { sizes } from '@core/tokens';
import { Fragment, useRef, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Keyboard, type TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { TouchableCard } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { FieldError } from '@/components/common/FieldError';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';
import type { QuestionFormHandle } from '@/hooks/useQuestionForm';
import { removeAtIndex, replaceAtIndex } from '@/utils/arrays';
import { BLANK_OPTION, OPTION_COUNT_RANGE } from '@/utils/questionForm';

export function CorrectMark({ isCorrect }: { isCorrect: boolean }) {
  return (
    <Icon
      name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
      size={22}
      color={isCorrect ? 'primary' : 'textMuted'}
    />
  );
}

export function OptionsField({ form, hint }: { form: QuestionFormHandle; hint: string }) {
  const styles = useStyles();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [hasAddedOption, setHasAddedOption] = useState(false);
  const {
    field: { value: options, onChange },
    formState: { errors },
  } = useController({ control: form.control, name: 'options' });

  function changeOption(index: number, changes: Partial<OptionInput>): void {
    onChange(replaceAtIndex(options, index, { ...options[index], ...changes }));
  }

  function addOption(): void {
    setHasAddedOption(true);
    onChange([...options, BLANK_OPTION]);
  }

  function focusOption(index: number): void {
    if (index < options.length) inputsRef.current[index]?.focus();
    else Keyboard.dismiss();
  }

  return (
    <>
      <Field label="Options" hint={hint} errorMessage={errors.options?.root?.message}>
        {options.map(({ text, isCorrect }, index) => {
          const label = `Option ${index + 1}`;
          const error = errors.options?.[index]?.text;
          return (
            <Fragment key={index}>
              <Input
                ref={(input) => {
                  inputsRef.current[index] = input;
                }}
                label={label}
                placeholder={label}
                multiline
                autoFocus={hasAddedOption}
                enterKeyHint="next"
                submitBehavior="submit"
                value={text}
                onChangeText={(newText) => changeOption(index, { text: newText })}
                onSubmitEditing={() => focusOption(index + 1)}
                hasError={Boolean(error)}
                frameStyle={isCorrect && styles.correct}
                leading={
                  <Touchable
                    role="checkbox"
                    aria-checked={isCorrect}
                    label={`${label} is correct`}
                    onPress={() => changeOption(index, { isCorrect: !isCorrect })}
                    style={styles.mark}
                  >
                    <CorrectMark isCorrect={isCorrect} />
                  </Touchable>
                }
                trailing={
                  options.length > OPTION_COUNT_RANGE.min && (
                    <IconButton
                      icon="close"
                      label={`Remove option ${index + 1}`}
                      onPress={() => onChange(removeAtIndex(options, index))}
                    />
                  )
                }
              />
              <FieldError message={error?.message} />
            </Fragment>
          );
        })}
      </Field>
      {options.length < OPTION_COUNT_RANGE.max && (
        <Button label="Add option" icon="add" variant="tonal" isCompact onPress={addOption} />
      )}
    </>
  );
}

export function TrueFalseField({ form }: { form: QuestionFormHandle }) {
  const styles = useStyles();
  const { value: options, onChange } = useController({
    control: form.control,
    name: 'trueFalseOptions',
  }).field;
  const { errors } = useFormState({ control: form.control });

  function markCorrect(correctText: string): void {
    onChange(options.map(({ text }) => ({ text, isCorrect: text === correctText })));
    form.clearErrors('options');
  }

  return (
    <Field label="Right answer" errorMessage={errors.options?.root?.message}>
      {options.map(({ text, isCorrect }) => (
        <TouchableCard
          key={text}
          role="radio"
          aria-checked={isCorrect}
          label={text}
          onPress={() => markCorrect(text)}
          style={[layout.row, isCorrect && styles.correct]}
        >
          <CorrectMark isCorrect={isCorrect} />
          <Text variant="input">{text}</Text>
        </TouchableCard>
      ))}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  correct: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
  },
}));
