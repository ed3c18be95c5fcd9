import { isAnswered } from '@core/attempt/answers';
import { describeUnanswered } from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { SavedAttempt } from '@core/attempt/savedAttempt';
import { useLayoutEffect, useRef } from 'preact/hooks';

interface Props {
  flow: QuizFlow;
  attempt: SavedAttempt;
  onClose(): void;
}

export function SubmitDialog({ flow, attempt, onClose }: Props) {
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => ref.current?.showModal(), []);

  function returnToQuestion(index: number): void {
    ref.current?.close();
    flow.showQuestion(index);
  }

  return (
    <dialog ref={ref} className="sheet" aria-labelledby="submit-heading" onClose={onClose}>
      <h2 id="submit-heading">Submit your answers?</h2>
      <p className="secondary">{describeUnanswered(attempt)}</p>
      <div className="question-grid">
        {attempt.questions.map((question, index) => {
          const state = isAnswered(attempt.answers[question.id]) ? 'answered' : 'unanswered';
          return (
            <button
              key={question.id}
              className={state}
              aria-label={`Question ${index + 1}, ${state}`}
              onClick={() => returnToQuestion(index)}
            >
              {index + 1}
            </button>
          );
        })}
      </div>
      <button className="button primary" onClick={() => flow.submitAnswers()}>
        Submit
      </button>
      <button className="button" onClick={() => returnToQuestion(attempt.questionIndex)}>
        Keep working
      </button>
    </dialog>
  );
}
