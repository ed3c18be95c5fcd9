import type { QuizFlow } from '@core/attempt/QuizFlow';

import { useStoreValue } from '../hooks';
import { IntroPage } from './IntroPage';
import { QuestionPage } from './QuestionPage';
import { ResultPage } from './ResultPage';
import { StatusPage } from './StatusPage';

export function QuizPage({ flow }: { flow: QuizFlow }) {
  const view = useStoreValue(flow.subscribe, flow.getView);
  switch (view.type) {
    // The intro is embedded and localStorage is synchronous, so this state ends before the first paint.
    case 'loading':
      return null;
    case 'intro':
      return <IntroPage flow={flow} view={view} />;
    case 'question':
      return <QuestionPage flow={flow} attempt={view.attempt} />;
    case 'result':
      return <ResultPage flow={flow} view={view} />;
    case 'status':
      return <StatusPage flow={flow} view={view} />;
  }
}
