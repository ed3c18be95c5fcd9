/** Google refuses to redirect to a custom scheme, so it returns here and this page forwards to the app. */

import { GOOGLE_RETURN_URL } from '@core/shareCode';

import { MessageLayout } from '../components/MessageLayout';
import { renderPage } from '../renderPage';

// The token is in the fragment, so it never reaches the server. The destination is fixed.
const idToken = new URLSearchParams(location.hash.slice(1)).get('id_token') ?? '';
const appUrl = `${GOOGLE_RETURN_URL}?id_token=${encodeURIComponent(idToken)}`;

renderPage(
  <MessageLayout icon="checkmark" tone="primary" title="Almost there" message="Go back to the app to finish.">
    <a className="button primary" href={appUrl}>
      Open Quizfern
    </a>
  </MessageLayout>,
);
location.replace(appUrl);
