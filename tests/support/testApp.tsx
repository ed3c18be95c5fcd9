import timers from 'node:timers';

import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';

import { App } from '@/App';
import { setApiUrl } from '@/services/api/client';
import { SessionStore } from '@/services/SessionStore';

import { expectText } from './appActions';
import { DevServer } from './devServer';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import type { TestAuthor } from './testAuthor';

// axios rejects a request with an unknown scheme without opening a socket.
const UNREACHABLE_API_URL = 'offline://server/api';

configure({ asyncUtilTimeout: 20_000 });
// The query cache's garbage collection timers would keep Jest running for 5 minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: timers.setInterval,
  clearInterval: timers.clearInterval,
});

/** The whole app on a fake device, talking to the real server. */
class TestApp {
  readonly server = new DevServer();
  device!: FakeDevice;
  /** A new, empty account. */
  author!: TestAuthor;

  /** Starts the app, as if from a link if initialUrl is given. */
  launch(initialUrl: string | null = null) {
    jest.mocked(getLinkingURL).mockReturnValue(initialUrl);
    render(<App device={this.device} />);
  }

  restart(initialUrl?: string) {
    screen.unmount();
    this.launch(initialUrl);
  }

  async storeSession() {
    await new SessionStore(this.device).startSession(this.author.session);
  }

  async launchSignedIn() {
    await this.storeSession();
    this.launch();
    await expectText('Your quizzes');
  }

  /** Makes requests fail or succeed without telling the app, as a weak connection does. */
  setServerReachable(isReachable: boolean) {
    setApiUrl(isReachable ? this.server.apiUrl : UNREACHABLE_API_URL);
  }

  setOnline(isOnline: boolean) {
    this.setServerReachable(isOnline);
    act(() => this.device.setConnectivity(isOnline));
  }

  /** Delivers a link to the running app. */
  openLink(url: string) {
    const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    act(() => listener({ url }));
  }

  returnToForeground() {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener('active')));
  }
}

/** Registers the hooks of a test file: one server, and a new device and account for each test. */
export function setUpApp(getServerEnv: () => Promise<Record<string, string>> = async () => ({})): TestApp {
  const app = new TestApp();
  beforeAll(async () => app.server.start(await getServerEnv()));
  afterAll(() => app.server.stop());
  beforeEach(async () => {
    // Real responses arrive at any time, so the updates that they cause cannot be wrapped in act().
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    jest.clearAllMocks();
    app.device = await createFakeDevice();
    app.author = await app.server.createAuthor();
    app.setServerReachable(true);
  });
  return app;
}
