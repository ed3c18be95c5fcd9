import type { ScoredResponse } from '@core/api/generated';
import { describeGivenAnswer, formatRightAnswer } from '@core/attempt/participantText';

import { Icon } from './Icon';

export function ResponseList({ responses }: { responses: ScoredResponse[] }) {
  return (
    <ol className="stack">
      {responses.map((response, index) => (
        <li
          key={response.question.id}
          className={`card response ${response.correct ? 'tone-primary' : 'tone-error'}`}
        >
          <span className="tile" role="img" aria-label={response.correct ? 'Correct' : 'Wrong'}>
            <Icon name={response.correct ? 'checkmark' : 'close'} />
          </span>
          <div className="response-body">
            <h2 dir="auto">
              {index + 1}. {response.question.stem}
            </h2>
            <p className="given-answer">{describeGivenAnswer(response)}</p>
            {!response.correct && (
              <p className="secondary">
                Right answer: <strong>{formatRightAnswer(response)}</strong>
              </p>
            )}
            {response.question.explanation && (
              <p className="explanation" dir="auto">
                {response.question.explanation}
              </p>
            )}
          </div>
          <span className="caption fixed">
            {response.pointsAwarded}/{response.question.points}
          </span>
        </li>
      ))}
    </ol>
  );
}
