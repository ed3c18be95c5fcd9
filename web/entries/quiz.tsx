import { QuizFlow } from '@core/attempt/QuizFlow';

import { startAttemptManager } from '../browserEnvironment';
import { readPageData } from '../pageData';
import { renderPage } from '../renderPage';
import { NotFoundPage } from '../views/NotFoundPage';
import { QuizPage } from '../views/QuizPage';

const manager = startAttemptManager();
const pageData = readPageData();

if (pageData) {
  const flow = new QuizFlow(manager, pageData.intro.shareCode, pageData.intro);
  renderPage(<QuizPage flow={flow} />);
  flow.openQuiz();
} else {
  renderPage(<NotFoundPage />);
}
