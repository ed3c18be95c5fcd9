import {
  describeProgress,
  getNameHint,
  getStartHint,
  listIntroFigures,
  UNSENT_WARNING,
} from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { IntroView } from '@core/attempt/view';

import { Brand } from '../components/Brand';
import { ErrorText } from '../components/ErrorText';
import { FigureCard } from '../components/FigureCard';
import { Gradient } from '../components/Gradient';
import { Heading } from '../components/Heading';
import { LiteralInput } from '../components/LiteralInput';

interface Props {
  flow: QuizFlow;
  view: IntroView;
}

export function IntroPage({ flow, view }: Props) {
  const { intro, currentAttempt } = view;
  return (
    <main>
      <Gradient className="column intro-header">
        <Brand isOnGradient />
        {intro.organization && <p dir="auto">{intro.organization}</p>}
        <Heading text={intro.title} />
        {intro.description && (
          <p className="description" dir="auto">
            {intro.description}
          </p>
        )}
      </Gradient>
      <div className="column content">
        <FigureCard figures={listIntroFigures(intro)} />
        {view.hasUnsentAttempt && <p className="notice tone-warning">{UNSENT_WARNING}</p>}
        {currentAttempt ? (
          <>
            <p className="notice tone-info">{describeProgress(currentAttempt, intro)}</p>
            <button className="button primary" onClick={() => flow.continueAttempt(currentAttempt)}>
              Continue as {currentAttempt.participantName}
            </button>
            <button className="button" onClick={() => flow.leaveAttempt()}>
              I&apos;m someone else
            </button>
          </>
        ) : (
          <NameForm flow={flow} view={view} />
        )}
      </div>
    </main>
  );
}

function NameForm({ flow, view }: Props) {
  function handleSubmit(event: Event): void {
    event.preventDefault();
    void flow.startAttempt();
  }

  return (
    <form className="stack" onSubmit={handleSubmit}>
      <div className="field">
        <label htmlFor="name">Your name</label>
        <LiteralInput
          id="name"
          autocapitalize="words"
          enterkeyhint="go"
          aria-invalid={view.nameError !== null}
          aria-describedby="name-error name-hint"
          value={view.participantName}
          onInput={(event) => flow.setParticipantName(event.currentTarget.value)}
        />
        <ErrorText id="name-error" message={view.nameError} />
        <p id="name-hint" className="caption">
          {getNameHint(view.intro)}
        </p>
      </div>
      <ErrorText message={view.requestError} />
      <button className="button primary" aria-busy={view.isRequestPending}>
        {view.requestError ? 'Retry' : 'Start'}
      </button>
      <p className="caption centered">{getStartHint(view.intro)}</p>
      {view.otherAttempts.map((attempt) => (
        <button
          key={attempt.id}
          type="button"
          className="button"
          onClick={() => flow.continueAttempt(attempt)}
        >
          Continue as {attempt.participantName}
        </button>
      ))}
    </form>
  );
}
