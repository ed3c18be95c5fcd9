import { expectText, fillField, pressControl } from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';
import Constants, { ExecutionEnvironment } from 'expo-constants';

const app = setUpApp(async () => ({ PUBLIC_URL: 'http://localhost:8000' }));

const LINK_FORMS = [
  { name: "the app's scheme", environment: ExecutionEnvironment.Bare, getPrefix: () => 'quizfern:/' },
  {
    name: 'a Universal Link or App Link',
    environment: ExecutionEnvironment.Bare,
    getPrefix: () => new URL(app.server.apiUrl).origin,
  },
  {
    name: 'an Expo Go link',
    environment: ExecutionEnvironment.StoreClient,
    getPrefix: () => 'exp://laptop.lan:8081/--',
  },
];

describe.each(LINK_FORMS)('$name', ({ environment, getPrefix }) => {
  let url: string;

  beforeEach(async () => {
    Object.assign(Constants, {
      executionEnvironment: environment,
      linkingUri: 'exp://laptop.lan:8081',
      expoGoConfig: { developer: {} },
    });
    url = `${getPrefix()}/q/${(await app.author.publishQuiz()).shareCode}`;
  });

  test('opens the intro from a cold start, signed out', async () => {
    app.launch(url);

    await expectText('Your name');
  });

  test('opens the intro from a warm start, signed in', async () => {
    await app.launchSignedIn();

    app.openLink(url);

    await expectText('Your name');
  });
});

test('closing a quiz that started the app leads to the dashboard', async () => {
  await app.storeSession();
  app.launch(`quizfern://q/${(await app.author.publishQuiz()).shareCode}`);
  await expectText('Your name');

  await pressControl('Close');

  await expectText('Your quizzes');
});

test('an unknown code says so', async () => {
  app.launch('quizfern://q/K7M2XQ9D');

  await expectText('Quiz not found.');
});

test('Join takes a pasted link without signing in', async () => {
  const { shareUrl } = await app.author.publishQuiz();
  app.launch();
  await pressControl('Taking a quiz? Enter its code');

  await fillField('Quiz code', shareUrl);
  await pressControl('Join');

  await expectText('Your name');
});

test('Share warns that other devices cannot open a loopback link', async () => {
  await app.author.publishQuiz();
  await app.launchSignedIn();

  await pressControl('Share Plants');

  await expectText(/^Other devices cannot open this link/);
});
