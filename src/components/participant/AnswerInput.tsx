import type { ParticipantQuestion } from '@core/api/generated';
import { type Answer, createTextAnswer, MAX_SHORT_ANSWER_LENGTH, selectOption } from '@core/attempt/answers';
import { getOptionLetter } from '@core/attempt/participantText';
import { countCodePoints } from '@core/text';
import { getRotatingTone, radii } from '@core/tokens';
import { View } from 'react-native';

import { TouchableCard } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { Input, LITERAL_TEXT_PROPS } from '@/components/common/Input';
import { Text } from '@/components/common/Text';
import { createThemedStyles, fonts, useColors } from '@/constants/theme';

const MARKS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface Props {
  question: ParticipantQuestion;
  answer: Answer;
  onChange(answer: Answer): void;
  onNext(): void;
}

export function AnswerInput({ question, answer, onChange, onNext }: Props) {
  const styles = useStyles();
  const colors = useColors();

  if (question.type === 'short_answer') {
    return (
      <Field label="Your answer" hint={`${countCodePoints(answer.textAnswer)} / ${MAX_SHORT_ANSWER_LENGTH}`}>
        <Input
          {...LITERAL_TEXT_PROPS}
          label="Your answer"
          enterKeyHint="next"
          value={answer.textAnswer}
          onChangeText={(text) => onChange(createTextAnswer(text))}
          onSubmitEditing={onNext}
        />
      </Field>
    );
  }
  const role = question.type === 'multiple_choice' ? 'checkbox' : 'radio';
  return question.options.map((option, index) => {
    const isSelected = answer.selectedOptionIds.includes(option.id);
    const tone = getRotatingTone(index);
    return (
      <TouchableCard
        key={option.id}
        role={role}
        aria-checked={isSelected}
        label={option.text}
        onPress={() => onChange(selectOption(question, answer, option.id))}
        style={[styles.option, isSelected && styles.selected]}
      >
        <View style={[styles.letter, { backgroundColor: colors[`${tone}Container`] }]}>
          <Text variant="heading" color={tone} allowFontScaling={false}>
            {getOptionLetter(index)}
          </Text>
        </View>
        <Text variant="input" style={styles.text}>
          {option.text}
        </Text>
        <Icon
          name={MARKS[role][isSelected ? 'selected' : 'unselected']}
          size={22}
          color={isSelected ? 'text' : 'textMuted'}
        />
      </TouchableCard>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 68 },
  // Not green, because green means correct.
  selected: { padding: 11, borderWidth: 2, borderColor: colors.text },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.control,
  },
  text: { flex: 1, fontFamily: fonts.medium },
}));
