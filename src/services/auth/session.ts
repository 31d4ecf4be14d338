import { millisecondsInDay } from 'date-fns/constants';
import { UserError } from '../../domain/UserError';
import type { AppleCredential } from '../../platform/device';
import type { ServicePlatform } from '../../platform/platform';
import { ApiClient, type ApiSchemas } from '../api/apiClient';
import { hasErrorCode, type ApiError } from '../api/ApiError';
import type { Database } from '../database/database';
import { readStoredValue, writeStoredValue } from '../database/storedValues';
import { reportUnexpectedError } from '../reportUnexpectedError';
import { SerialQueue } from '../SerialQueue';
import { createStateStore, type StateStore } from '../stateStore';
import { queueFullUpload } from '../sync/fullUpload';
import { clearAccountData, DATA_OWNER, IS_OWNER_MISSING, type Account } from './accountData';
import { readToken, removeToken, writeToken, type StoredToken } from './tokenStorage';

const RENEWAL_INTERVAL_MS = millisecondsInDay;
const LOGOUT_TIMEOUT_MS = 3000;
/** A 401 to a sign-in concerns the account that it names, not the current session. */
const WITHOUT_TOKEN = { token: null };

/**
 * An `expired` session keeps its data and pending edits, and syncs again after a sign-in. With
 * `isAccountMissing` the server has neither the account nor a record of its deletion, so the local
 * data may be the only copy, and the next sign-in uploads it to whichever account it names.
 */
export type SessionState =
  | { status: 'signedOut'; wasAccountDeleted: boolean }
  | ({ status: 'signedIn' } & Account)
  | ({ status: 'expired'; isAccountMissing: boolean } & Account);

export function isAccountMissing(state: SessionState): boolean {
  return state.status === 'expired' && state.isAccountMissing;
}

type SessionResponse = ApiSchemas['SessionResponse'];

/** Owns the token and decides whose data the database holds. Its methods throw `UserError`. */
export class Session {
  /** Sends this session's token. */
  readonly api: ApiClient;

  private readonly store = createStateStore<SessionState>({
    status: 'signedOut',
    wasAccountDeleted: false,
  });
  readonly state: StateStore<SessionState> = this.store;

  private storedToken: StoredToken | null = null;
  /** Runs session changes one at a time, so that a late 401 cannot undo a newer sign-in. */
  private readonly queue = new SerialQueue();

  constructor(
    private readonly platform: ServicePlatform,
    private readonly database: Database,
  ) {
    this.api = new ApiClient(platform.apiBaseUrl, platform.transport, {
      getToken: () => this.getToken(),
      handleUnauthorized: (token, error) => {
        this.queue.enqueue(() => this.handleRefusedToken(token, error)).catch(this.recordError);
      },
    });
  }

  /** Resumes the stored session without using the network. */
  async restore(): Promise<void> {
    const { secureStore } = this.platform;
    const owner = await readStoredValue(this.database.reader, DATA_OWNER);
    if (!owner) {
      // iOS keeps keychain items when the app is deleted.
      await removeToken(secureStore).catch(this.recordError);
      return;
    }
    const storedToken = await readToken(secureStore).catch(this.recordError);
    this.storedToken = storedToken?.userId === owner.userId ? storedToken : null;
    const isOwnerMissing = await readStoredValue(this.database.reader, IS_OWNER_MISSING);
    this.store.setState(
      this.storedToken && !isOwnerMissing
        ? { status: 'signedIn', ...owner }
        : { status: 'expired', isAccountMissing: isOwnerMissing, ...owner },
    );
  }

  /** Returns null unless the state is `signedIn`. */
  getToken(): string | null {
    return this.store.getState().status === 'signedIn' ? (this.storedToken?.token ?? null) : null;
  }

  signUp(body: ApiSchemas['SignUpRequest']): Promise<void> {
    return this.authenticate(() =>
      this.api.request(client => client.POST('/auth/signup', { body }), WITHOUT_TOKEN),
    );
  }

  logIn(body: ApiSchemas['LogInRequest']): Promise<void> {
    return this.authenticate(() =>
      this.api.request(client => client.POST('/auth/login', { body }), WITHOUT_TOKEN),
    );
  }

  logInWithApple(body: AppleCredential): Promise<void> {
    return this.authenticate(() =>
      this.api.request(client => client.POST('/auth/apple', { body }), WITHOUT_TOKEN),
    );
  }

  /** Replaces a missing account. It signs in instead when another device already did that. */
  async recreateAccount(body: ApiSchemas['SignUpRequest']): Promise<void> {
    try {
      await this.signUp(body);
    } catch (error) {
      if (!hasErrorCode(error, 'email_taken')) {
        throw error;
      }
      await this.logIn({ email: body.email, password: body.password });
    }
  }

  /** Signs the other devices out and keeps this one signed in. */
  changePassword(body: ApiSchemas['PasswordChangeRequest']): Promise<void> {
    return this.authenticate(() =>
      this.api.request(client => client.POST('/auth/password', { body })),
    );
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.api.request(client => client.POST('/auth/password-reset', { body: { email } }));
  }

  /** Discards the local data, pending edits included. It also works offline. */
  signOut(): Promise<void> {
    return this.queue.enqueue(async () => {
      const token = this.storedToken?.token;
      await this.endSession(false);
      if (token) {
        await this.revokeToken(token);
      }
    });
  }

  /** `body` holds the password, or a fresh Apple credential for an account without one. */
  deleteAccount(body: ApiSchemas['AccountDeletionRequest']): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.api.request(client => client.DELETE('/account', { body }));
      await this.endSession(true);
    });
  }

  /** Replaces a token that is a day old, so that an active user stays signed in. */
  renewTokenIfDue(): Promise<void> {
    return this.queue.enqueue(async () => {
      const tokenAge = Math.abs(this.platform.getTime() - (this.storedToken?.receivedAt ?? 0));
      if (this.getToken() !== null && tokenAge >= RENEWAL_INTERVAL_MS) {
        await this.saveToken(await this.api.request(client => client.POST('/auth/refresh')));
      }
    });
  }

  private authenticate(requestSession: () => Promise<SessionResponse>): Promise<void> {
    return this.queue.enqueue(async () => {
      const response = await requestSession();
      const account = {
        userId: response.userId,
        email: response.email,
        hasPassword: response.hasPassword,
      };
      const isTransfer = await this.checkDataTransfer(response);
      await this.database.transaction(async tx => {
        if (isTransfer) {
          await queueFullUpload(tx);
        } else if ((await readStoredValue(tx, DATA_OWNER))?.userId !== account.userId) {
          await clearAccountData(tx);
        }
        await writeStoredValue(tx, DATA_OWNER, account);
        await writeStoredValue(tx, IS_OWNER_MISSING, false);
      });
      await this.saveToken(response);
      this.store.setState({ status: 'signedIn', ...account });
    });
  }

  /**
   * Returns true when the data of a missing account passes to the account of `response`. Any other
   * change of account throws: only a sign-out or a deletion may discard the local data.
   */
  private async checkDataTransfer(response: SessionResponse): Promise<boolean> {
    const state = this.store.getState();
    if (state.status === 'signedOut' || state.userId === response.userId) {
      return false;
    }
    if (isAccountMissing(state)) {
      return true;
    }
    await this.revokeToken(response.token);
    throw new UserError(
      'The cards on this phone belong to another account. ' +
        'Sign in to that account, or export them and sign out first.',
    );
  }

  private async saveToken({ token, userId }: SessionResponse): Promise<void> {
    this.storedToken = { token, userId, receivedAt: this.platform.getTime() };
    // Without the keychain the session lasts until the app restarts, and then counts as expired.
    await writeToken(this.platform.secureStore, this.storedToken).catch(this.recordError);
  }

  /** The token stays stored, so that the next start learns whether the account still exists. */
  private async handleRefusedToken(token: string, error: ApiError): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'signedOut' || token !== this.storedToken?.token) {
      return;
    }
    if (error.code === 'account_deleted') {
      await this.endSession(true);
    } else if (error.code === 'account_missing') {
      this.store.setState({ ...state, status: 'expired', isAccountMissing: true });
      await this.database.transaction(tx => writeStoredValue(tx, IS_OWNER_MISSING, true));
    } else if (error.code === 'session_expired') {
      this.store.setState({ ...state, status: 'expired', isAccountMissing: false });
    }
  }

  private async endSession(wasAccountDeleted: boolean): Promise<void> {
    const previousState = this.store.getState();
    // This stops the sync first, so that no response is stored after the tables are emptied.
    this.store.setState({ status: 'signedOut', wasAccountDeleted });
    try {
      await this.database.transaction(clearAccountData);
    } catch (error) {
      this.recordError(error);
      this.store.setState(previousState);
      throw new UserError("Couldn't remove your cards from this phone. Try again.");
    }
    this.storedToken = null;
    await removeToken(this.platform.secureStore).catch(this.recordError);
  }

  /** A token that cannot be revoked is no longer stored anywhere, and expires by itself. */
  private async revokeToken(token: string): Promise<void> {
    await this.api
      .request(client => client.POST('/auth/logout'), { token, timeoutMs: LOGOUT_TIMEOUT_MS })
      .catch(this.recordError);
  }

  private readonly recordError = (error: unknown): null => {
    reportUnexpectedError(this.platform.crashReporter, error);
    return null;
  };
}
