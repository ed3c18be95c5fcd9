import { EMPTY_ANSWER } from '@core/attempt/answers';
import { ANSWER_INSTRUCTIONS, isLastMinute, LAST_MINUTE_WARNING } from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { SavedAttempt } from '@core/attempt/savedAttempt';
import { formatCount, formatCountdown } from '@core/formatting';
import { useState } from 'preact/hooks';

import { AnswerInput } from '../components/AnswerInput';
import { Heading } from '../components/Heading';
import { Icon } from '../components/Icon';
import { SubmitDialog } from '../components/SubmitDialog';
import { useStoreValue } from '../hooks';

export function QuestionPage({ flow, attempt }: { flow: QuizFlow; attempt: SavedAttempt }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const remainingSeconds = useStoreValue(flow.subscribeToCountdown, flow.getRemainingSeconds);
  const { questions, questionIndex } = attempt;
  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;

  function handleNext(event: Event): void {
    event.preventDefault();
    if (isLastQuestion) setIsConfirming(true);
    else flow.showQuestion(questionIndex + 1);
  }

  return (
    <>
      <header className="top-bar">
        <div className="column">
          <div className="row">
            <p className="question-position">
              <strong>
                Question {questionIndex + 1} of {questions.length}
              </strong>
              <span className="caption">{attempt.intro.title}</span>
            </p>
            {remainingSeconds !== null && (
              <p
                className={isLastMinute(remainingSeconds) ? 'timer urgent' : 'timer'}
                role="timer"
                aria-label="Time left"
              >
                <Icon name="time-outline" />
                {formatCountdown(remainingSeconds)}
              </p>
            )}
            {!isLastQuestion && (
              <button className="button tonal" onClick={() => setIsConfirming(true)}>
                Submit
              </button>
            )}
          </div>
          <div
            className="progress"
            role="progressbar"
            aria-label="Progress"
            aria-valuenow={questionIndex + 1}
            aria-valuemax={questions.length}
          >
            <div style={{ width: `${((questionIndex + 1) / questions.length) * 100}%` }} />
          </div>
          {isLastMinute(remainingSeconds) && (
            <p className="notice tone-warning" role="alert">
              {LAST_MINUTE_WARNING}
            </p>
          )}
        </div>
      </header>
      <main className="column content question">
        <form key={question.id} id="question-form" className="stack" onSubmit={handleNext}>
          <p className="row">
            <span className="badge tone-primary">{ANSWER_INSTRUCTIONS[question.type]}</span>
            <span className="badge">{formatCount(question.points, 'point')}</span>
          </p>
          <Heading className="stem" text={question.stem} />
          <AnswerInput
            question={question}
            answer={attempt.answers[question.id] ?? EMPTY_ANSWER}
            onChange={(answer) => flow.saveAnswer(question.id, answer)}
          />
        </form>
        <p className="caption centered">
          <Icon name="checkmark-done" />
          Answers stay on this device until you submit
        </p>
      </main>
      <footer className="bottom-bar">
        <div className="column row">
          <button
            className="button"
            disabled={questionIndex === 0}
            onClick={() => flow.showQuestion(questionIndex - 1)}
          >
            <Icon name="chevron-back" />
            Back
          </button>
          <button className="button primary wide" form="question-form">
            {isLastQuestion ? 'Submit' : 'Next'}
          </button>
        </div>
      </footer>
      {isConfirming && <SubmitDialog flow={flow} attempt={attempt} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
