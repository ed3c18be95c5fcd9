import { test } from '../support/fixtures';
import { createCapture, describeDevice } from './capture';

const DIRECTORY = 'author/ordinary';
const LIST_REQUESTS = /\/api\/(quizzes|questions)$/;

test('signing in to an empty account', async ({ page, appUser, server }) => {
  const captureState = createCapture(appUser, DIRECTORY);
  const email = server.generateEmail();
  await appUser.openPath('/');
  await captureState('sign-in', 'Continue with Google');
  await appUser.pressControl('Email me a code');
  await captureState('sign-in-error', /Enter an email address/);
  await appUser.fillField('Email', email);
  await page.route('**/auth/email/request', (route) => route.abort(), { times: 1 });
  await appUser.pressControl('Email me a code');
  await captureState('sign-in-toast', 'Retry');
  await appUser.pressControl('Email me a code');
  await appUser.fillField('6-digit code', '482');
  await captureState('sign-in-code', 'Check your email');
  const code = await server.readSignInCode(email);
  await appUser.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await captureState('sign-in-code-error', /That code is not right/);

  await page.route(LIST_REQUESTS, () => undefined);
  await appUser.fillField('6-digit code', code);
  await captureState('dashboard-loading', 'Your quizzes');
  await page.route(LIST_REQUESTS, (route) => route.abort());
  await page.reload();
  await captureState('dashboard-failed', 'This did not load');
  await page.unrouteAll();
  await appUser.pressControl('Retry');
  await captureState('dashboard-empty', 'No quizzes yet');
  await appUser.pressControl('Question bank', 'tab');
  await captureState('bank-empty', 'No questions yet');
  await appUser.pressControl('Add question');
  await captureState('editor-empty', 'New question');
  await appUser.pressControl('Save');
  await captureState('editor-errors', 'This cannot be blank.');
  await appUser.pressControl('Close');
  await appUser.pressControl('Quizzes', 'tab');
  await appUser.pressControl('Create');
  await appUser.pressControl('Publish');
  await captureState('builder-errors', 'Add at least one question to publish.');

  await page.route(LIST_REQUESTS, (route) =>
    route.continue({ headers: { Authorization: 'Bearer expired' } }),
  );
  await page.reload();
  await captureState('sign-in-expired', /Your session has ended/);
});

test('the demo account, online and offline', async ({ context, appUser, signIn }) => {
  const captureState = createCapture(appUser, DIRECTORY);
  await signIn('demo@example.com');
  await captureState('demo-dashboard', 'Photosynthesis check-in');
  await captureState('demo-dashboard', 'Photosynthesis check-in', describeDevice(820, 1180));
  await appUser.pressControl(/^Photosynthesis check-in, /);
  await captureState('demo-submissions', /^\d+m \d+s/);
  await appUser.pressControl('Performance', 'tab');
  await captureState('demo-performance', 'Score distribution');
  await captureState('demo-performance', 'Score distribution', describeDevice(820, 1180));
  await appUser.pressControl('Leaderboard', 'tab');
  await captureState('demo-leaderboard', 'Results');
  await appUser.pressControl('Go back');

  await context.setOffline(true);
  await captureState('offline-dashboard', /You are offline/);
  await appUser.pressControl('More actions for Photosynthesis check-in');
  await captureState('offline-menu', 'Duplicate');
  await appUser.pressControl('Share');
  await captureState('offline-share', 'Updates when you are connected');
  await appUser.pressControl('Go back');
  await appUser.pressControl('Question bank', 'tab');
  await appUser.pressControl('Add question');
  await appUser.pressControl('True / false', 'tab');
  await appUser.fillField('Question', 'Roots take in carbon dioxide.');
  await appUser.pressControl('False', 'radio');
  await appUser.pressControl('Save');
  await captureState('offline-bank', 'Waiting to sync');
  await appUser.pressControl('Settings', 'tab');
  await captureState('offline-settings', 'Profile');
  await appUser.pressControl('Sign out');
  await captureState('offline-sign-out', 'Sign out anyway');
});
