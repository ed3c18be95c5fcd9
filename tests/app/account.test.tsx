import { screen } from '@testing-library/react-native';
import { expectText, fillField, pressControl, pressControls } from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';

const app = setUpApp();

async function requestCode(email: string) {
  await fillField('Email', email);
  await pressControl('Email me a code');
}

async function listStoredDocuments() {
  return (await app.device.openDatabase()).getAllAsync('SELECT key FROM documents', []);
}

test('1. Empty start', async () => {
  app.launch();

  await requestCode(' New.Teacher@Example.com ');
  await fillField('6-digit code', await app.server.readSignInCode('new.teacher@example.com'));

  await expectText('No quizzes yet');
  await pressControl('Question bank', 'tab');
  await expectText('No questions yet');
});

test('a wrong code is an inline error', async () => {
  const email = app.server.generateEmail();
  app.launch();
  await requestCode(email);
  const code = await app.server.readSignInCode(email);

  await fillField('6-digit code', code === '000000' ? '111111' : '000000');

  await expectText('That code is not right. Check the latest email.');
});

test('a failed code request can be retried from its toast', async () => {
  app.launch();
  app.setServerReachable(false);
  await requestCode(app.server.generateEmail());
  await expectText('Could not reach Quizfern. Check your connection.');

  app.setServerReachable(true);
  await pressControl('Retry');

  await expectText('Check your email');
});

test('a provider signs the author in', async () => {
  app.launch();

  await pressControl('Continue with Google');

  await expectText('Your quizzes');
});

test('a refused token leads to Sign in with an explanation', async () => {
  app.author.session.accessToken += 'altered';
  await app.storeSession();

  app.launch();

  await expectText(/^Your session has ended/);
});

test('an account deleted elsewhere is removed from this device', async () => {
  await app.storeSession();
  await app.author.sendRequest('DELETE', '/me');

  app.launch();

  await expectText('We will email you a 6-digit code.');
  expect(await listStoredDocuments()).toEqual([]);
});

test('the organization is saved', async () => {
  await app.launchSignedIn();
  await pressControl('Settings', 'tab');
  await pressControl('Organization, Add');

  await fillField('Organization', 'Northfield Academy');
  await pressControl('Save');

  await expectText('Northfield Academy');
  expect(await app.author.sendRequest('GET', '/me')).toMatchObject({ organization: 'Northfield Academy' });
});

test("signing out removes the author's data from the device", async () => {
  await app.launchSignedIn();
  await pressControl('Settings', 'tab');

  await pressControls('Sign out', 'Yes, sign out');

  await expectText('We will email you a 6-digit code.');
  expect(await listStoredDocuments()).toEqual([]);
});

test('the account cannot be deleted until DELETE is typed', async () => {
  await app.launchSignedIn();
  await pressControl('Settings', 'tab');

  await pressControl('Delete account');
  await fillField('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('deleting the account removes it from the server and the device', async () => {
  await app.launchSignedIn();
  await pressControl('Settings', 'tab');
  await pressControl('Delete account');

  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');

  await expectText('We will email you a 6-digit code.');
  await expect(app.author.listQuizzes()).rejects.toThrow('401');
  expect(await listStoredDocuments()).toEqual([]);
});
