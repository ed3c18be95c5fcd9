import { renderPage } from '../renderPage';
import { JoinPage } from '../views/JoinPage';

renderPage(<JoinPage />);
