import {
  getResultGreeting,
  listResultFigures,
  listResultSections,
  SCORE_ONLY_MESSAGE,
} from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { ResultView } from '@core/attempt/view';
import { useState } from 'preact/hooks';

import { FigureCard } from '../components/FigureCard';
import { Gradient } from '../components/Gradient';
import { Heading } from '../components/Heading';
import { Icon } from '../components/Icon';
import { LeaderboardList } from '../components/LeaderboardList';
import { ResponseList } from '../components/ResponseList';

export function ResultPage({ flow, view: { attempt, result } }: { flow: QuizFlow; view: ResultView }) {
  const sections = listResultSections(result);
  const [selectedSection, setSelectedSection] = useState(sections[0]);
  return (
    <>
      <main>
        <Gradient className="column result-header">
          <p dir="auto">{attempt.intro.title}</p>
          <div className="score-ring">
            <svg viewBox="0 0 100 100" aria-hidden="true">
              <circle cx="50" cy="50" r="46" />
              <circle
                className="score-arc"
                cx="50"
                cy="50"
                r="46"
                pathLength={100}
                style={{ strokeDasharray: `${result.percent} 100` }}
              />
            </svg>
            <strong>{result.percent}%</strong>
            <span>
              {result.score}/{result.maxScore}
            </span>
          </div>
          <Heading text={getResultGreeting(result.percent, attempt.participantName)} />
        </Gradient>
        <div className="column content">
          <FigureCard figures={listResultFigures(result)} />
          {sections.length > 1 && (
            <div className="segments">
              {sections.map((section) => (
                <button
                  key={section}
                  aria-pressed={section === selectedSection}
                  onClick={() => setSelectedSection(section)}
                >
                  {section}
                </button>
              ))}
            </div>
          )}
          {selectedSection === 'Answers' && <ResponseList responses={result.scoredResponses ?? []} />}
          {selectedSection === 'Leaderboard' && (
            <LeaderboardList flow={flow} attemptId={attempt.id} result={result} />
          )}
          {sections.length === 0 && (
            <p className="notice tone-primary">
              <Icon name="checkmark-done" />
              {SCORE_ONLY_MESSAGE}
            </p>
          )}
        </div>
      </main>
      <footer className="bottom-bar">
        <div className="column row">
          {result.remainingAttemptCount !== 0 && (
            <button className="button wide" onClick={() => flow.leaveAttempt(attempt.participantName)}>
              Try again
            </button>
          )}
          <button className="button primary wide" onClick={() => flow.leaveAttempt()}>
            Done
          </button>
        </div>
      </footer>
    </>
  );
}
