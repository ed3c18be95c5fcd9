import type { SessionResponse } from '@core/api/generated';
import { Observable } from '@core/Observable';
import { jwtDecode } from 'jwt-decode';

import { setCredentials } from './api/client';
import type { SystemServices } from './device/types';
import { type AuthorData, openAuthorData } from './offline/authorData';

const ACCESS_TOKEN_KEY = 'quizfern.accessToken';

interface Claims {
  sub: string;
  exp: number;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  /** Signed out because the token expired or was refused. The author's data is still on the device. */
  | { status: 'expired' }
  | { status: 'signedIn'; accessToken: string; data: AuthorData };

/** Who is signed in, with their token and their data on the device. */
export class SessionStore extends Observable {
  private readonly device: SystemServices;
  private state: SessionState = { status: 'restoring' };

  constructor(device: SystemServices) {
    super();
    this.device = device;
  }

  readonly getState = (): SessionState => this.state;

  /** Restores the stored session without a request, so that it works offline. */
  async restoreSession(): Promise<void> {
    try {
      const accessToken = await this.device.secureStorage.getItem(ACCESS_TOKEN_KEY);
      if (!accessToken) return;
      const data = await this.openData(accessToken);
      // The iOS keychain outlives an uninstall, and the database does not.
      if (data.cache.getDocument('author')) this.setState({ status: 'signedIn', accessToken, data });
    } finally {
      if (this.state.status === 'restoring') this.setState({ status: 'signedOut' });
    }
  }

  async startSession({ accessToken, author }: SessionResponse): Promise<void> {
    const data = await this.openData(accessToken);
    await data.cache.setDocument('author', author);
    await this.device.secureStorage.setItem(ACCESS_TOKEN_KEY, accessToken);
    this.setState({ status: 'signedIn', accessToken, data });
  }

  /** Signs out, and deletes the author's cache, unsent edits and files from the device. */
  async signOut(): Promise<void> {
    const data = await this.endSession('signedOut');
    await data?.cache.deleteAllDocuments();
    await data?.editQueue.discardAllEdits();
    this.device.deleteCachedFiles();
  }

  /** Ends the session if its token has expired. Call it only when online, where signing in is possible. */
  async checkExpiry(): Promise<void> {
    const { state } = this;
    if (state.status === 'signedIn' && jwtDecode<Claims>(state.accessToken).exp * 1000 < Date.now()) {
      await this.endSession('expired');
    }
  }

  private async endSession(status: 'signedOut' | 'expired'): Promise<AuthorData | undefined> {
    if (this.state.status !== 'signedIn') return undefined;
    const { data } = this.state;
    data.cache.close();
    data.editQueue.close();
    this.setState({ status });
    await this.device.secureStorage.removeItem(ACCESS_TOKEN_KEY);
    return data;
  }

  private async openData(accessToken: string): Promise<AuthorData> {
    return openAuthorData(await this.device.openDatabase(), jwtDecode<Claims>(accessToken).sub);
  }

  private setState(state: SessionState): void {
    this.state = state;
    setCredentials(
      state.status === 'signedIn'
        ? {
            accessToken: state.accessToken,
            onRefused: () => this.endSession('expired'),
            onAccountDeleted: () => this.signOut(),
          }
        : null,
    );
    this.notifyListeners();
  }
}
