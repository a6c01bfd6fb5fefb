import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { ApiClient } from '../../dev/client/ApiClient';
import { getMailCode, listMails, waitForMail } from '../../dev/mail/inbox';
import type { StackAddresses } from '../../dev/stack/startStack';
import type { PlatformAdapters } from '../../platform/adapters';
import { createAppStore, type AppStore } from '../../store/createAppStore';
import { confirmCode, requestCode, selectSession } from '../../store/session';
import { selectShows } from '../../store/shows/selectors';
import { syncNow } from '../../store/sync/syncNow';
import { createFakePlatform } from '../../test/support/createFakePlatform';

export type NetworkFault = 'dropRequest' | 'loseResponse' | 'serverError';
export type Addresses = Pick<StackAddresses, 'apiUrl' | 'inboxUrl'>;

export class AppKilledError extends Error {}

const sendOverHttp = axios.getAdapter('http');

/** The app's real store on in-memory device storage, talking to the real server. */
export class SimulatedPhone {
  readonly platform = createFakePlatform();
  store!: AppStore;
  clockOffsetMs = 0;
  /** Decides what happens to each request of a signed-in user. */
  chooseFault: (request: InternalAxiosRequestConfig) => NetworkFault | null =
    () => null;
  /** Sees each request that the server accepted, also when its response is then lost. */
  onAccepted: (response: AxiosResponse, durationMs: number) => void = () => {};

  private process = { isKilled: false };
  private plannedKill: { writeCount: number; isWriteKept: boolean } | null =
    null;

  constructor(
    private readonly addresses: Addresses,
    readonly email: string,
    jpeg: Buffer,
  ) {
    const { files } = this.platform;
    // The file's name carries the URI that the user picked, so that a test can tell photos apart.
    files.createUploadBody = async ({ name }) => {
      const body = new FormData();
      body.append(
        'file',
        new File([new Uint8Array(jpeg)], files.storedFiles.get(name) ?? name, {
          type: 'image/jpeg',
        }),
      );
      return body;
    };
  }

  get shows() {
    return selectShows(this.store.getState());
  }

  get isKilled() {
    return this.process.isKilled;
  }

  get isSignedIn() {
    return selectSession(this.store.getState()).status === 'signedIn';
  }

  /** Kills the running app, if any, and starts it from storage. */
  async launch() {
    this.process.isKilled = true;
    this.plannedKill = null;
    const process = { isKilled: false };
    this.process = process;
    this.store = await createAppStore({
      platform: this.bindPlatform(process),
      config: { apiUrl: this.addresses.apiUrl },
      getCurrentTime: () => Date.now() + this.clockOffsetMs,
    });
    this.store.dispatch((_dispatch, _getState, { httpClient }) => {
      httpClient.defaults.adapter = request =>
        this.sendRequest(request, process);
    });
  }

  async signIn() {
    const { email, addresses } = this;
    const mails = await listMails(addresses.inboxUrl, email);
    await this.store.dispatch(requestCode(email));
    const code = getMailCode(
      await waitForMail(addresses.inboxUrl, email, mails.length),
    );
    await this.store.dispatch(confirmCode({ email, code }));
  }

  sync() {
    return this.store.dispatch(syncNow());
  }

  /** Ends the session on the server, so that the phone's next request gets a 401. */
  async revokeToken() {
    const token = this.platform.keychain.token ?? undefined;
    await new ApiClient(this.addresses.apiUrl, token).send(
      'POST',
      '/auth/logout',
    );
  }

  /** Kills the app in its writeCount-th write from now, just after or before the write lands. */
  planKill(writeCount: number, isWriteKept: boolean) {
    this.plannedKill = { writeCount, isWriteKept };
  }

  cancelKill() {
    this.plannedKill = null;
  }

  /** Returns adapters whose writes stop having an effect once process is killed. */
  private bindPlatform(process: { isKilled: boolean }): PlatformAdapters {
    const guardWrites = <Adapter extends object>(
      adapter: Adapter,
      methodNames: (keyof Adapter)[],
    ): Adapter => {
      const guardedAdapter = Object.create(adapter);
      for (const methodName of methodNames) {
        const method = adapter[methodName] as (
          ...values: unknown[]
        ) => Promise<void>;
        guardedAdapter[methodName] = (...values: unknown[]) =>
          this.runWrite(process, () => method.apply(adapter, values));
      }
      return guardedAdapter;
    };
    const { storage, files, keychain } = this.platform;
    return {
      ...this.platform,
      storage: guardWrites(storage, ['setMany', 'removeMany']),
      files: guardWrites(files, ['storeFile', 'deleteStoredFile']),
      keychain: guardWrites(keychain, ['writeToken', 'deleteToken']),
    };
  }

  private async runWrite(
    process: { isKilled: boolean },
    write: () => Promise<void>,
  ) {
    if (process.isKilled) {
      throw new AppKilledError();
    }
    const kill = this.plannedKill;
    if (kill === null || --kill.writeCount > 0) {
      return write();
    }
    process.isKilled = true;
    if (kill.isWriteKept) {
      await write();
    }
    throw new AppKilledError();
  }

  private async sendRequest(
    request: InternalAxiosRequestConfig,
    process: { isKilled: boolean },
  ) {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      request,
    );
    const fault = request.headers.has('Authorization')
      ? this.chooseFault(request)
      : null;
    if (process.isKilled || fault === 'dropRequest') {
      throw networkError;
    }
    if (fault === 'serverError') {
      const response = {
        status: 500,
        statusText: '',
        data: '',
        headers: {},
        config: request,
      };
      throw new AxiosError('status 500', undefined, request, null, response);
    }
    const startTime = Date.now();
    const response = await sendOverHttp(request);
    this.onAccepted(response, Date.now() - startTime);
    if (fault === 'loseResponse') {
      throw networkError;
    }
    return response;
  }
}
