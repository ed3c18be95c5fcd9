import type { ParticipantQuestion } from '@core/api/generated';
import { type Answer, createTextAnswer, MAX_SHORT_ANSWER_LENGTH, selectOption } from '@core/attempt/answers';
import { getOptionLetter } from '@core/attempt/participantText';
import { countCodePoints } from '@core/text';
import { getRotatingTone } from '@core/tokens';

import { LiteralInput } from './LiteralInput';

interface Props {
  question: ParticipantQuestion;
  answer: Answer;
  onChange(answer: Answer): void;
}

export function AnswerInput({ question, answer, onChange }: Props) {
  if (question.type === 'short_answer') {
    return (
      <div className="field">
        <label htmlFor="answer">Your answer</label>
        <LiteralInput
          id="answer"
          autocapitalize="none"
          value={answer.textAnswer}
          onInput={(event) => onChange(createTextAnswer(event.currentTarget.value))}
        />
        <p className="caption">
          {countCodePoints(answer.textAnswer)} / {MAX_SHORT_ANSWER_LENGTH}
        </p>
      </div>
    );
  }
  const inputType =
    question.type === 'multiple_choice' ? { type: 'checkbox' as const } : { type: 'radio' as const };
  return (
    <fieldset className="stack" aria-labelledby="heading">
      {question.options.map((option, index) => {
        const isSelected = answer.selectedOptionIds.includes(option.id);
        return (
          <label key={option.id} className={isSelected ? 'option selected' : 'option'}>
            <span className={`tile tone-${getRotatingTone(index)}`} aria-hidden="true">
              {getOptionLetter(index)}
            </span>
            <span className="option-text" dir="auto">
              {option.text}
            </span>
            <input
              {...inputType}
              name="option"
              checked={isSelected}
              onChange={() => onChange(selectOption(question, answer, option.id))}
            />
          </label>
        );
      })}
    </fieldset>
  );
}
