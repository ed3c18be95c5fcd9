import { startAttemptManager } from '../browserEnvironment';
import { renderPage } from '../renderPage';
import { JoinPage } from '../views/JoinPage';

// Going back from a quiz leads here, and its answers may still have to be sent.
startAttemptManager();
renderPage(<JoinPage />);
