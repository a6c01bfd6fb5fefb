import { AxiosError, type AxiosAdapter } from 'axios';
import type { Account as User } from '../../api/generated';
import type { DiaryShow } from '../../model/show';
import { writeSession } from '../../services/deviceStorage';
import { writeDiaryUpdate } from '../../services/diaryStorage';
import { createAppStore, type AppStore } from '../../store/createAppStore';
import { TEST_USER_ID } from './buildShow';
import { createFakePlatform, type FakePlatform } from './createFakePlatform';

export interface TestRequest {
  method: string;
  url: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: Record<string, unknown>;
}

export interface TestResponse {
  status?: number;
  body?: unknown;
}

/** Returns null to fail like a network error. */
export type RequestHandler = (
  request: TestRequest,
) => TestResponse | null | Promise<TestResponse | null>;

export interface TestStoreOptions {
  /** Synced shows that are in storage at launch. */
  shows?: DiaryShow[];
  /** null starts signed out. */
  user?: User | null;
  /** Without a handler, every request fails like a network error. */
  handleRequest?: RequestHandler;
}

export interface TestStore {
  store: AppStore;
  platform: FakePlatform;
  /** Every request so far, across restarts. */
  requests: TestRequest[];
  /** Resolves a new store on the same device, as after a relaunch. */
  restart(): Promise<AppStore>;
}

export const TEST_CONFIG = { apiUrl: 'https://api.houselights.test' };
export const TEST_TOKEN = 'test-token';
export const TEST_USER: User = {
  id: TEST_USER_ID,
  handle: 'test_user',
  email: 'test@example.com',
  status: 'active',
  avatarUrl: null,
  avatarKey: null,
  hasChosenHandle: true,
  requiresFollowApproval: false,
  createdAt: '2024-01-01T12:00:00.000Z',
};

export function createErrorResponse(
  status: number,
  code: string,
  details?: object,
): TestResponse {
  return { status, body: { error: { code, message: code, details } } };
}

function createAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async config => {
    const result = await handleRequest({
      method: String(config.method).toUpperCase(),
      url: String(config.url),
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
    });
    if (result === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, body: data = '' } = result;
    const response = { status, statusText: '', data, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(
        `status ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

/** Returns a fake device whose storage holds a signed-in user and their synced shows. */
export async function createSignedInPlatform(
  shows: DiaryShow[],
  user: User = TEST_USER,
): Promise<FakePlatform> {
  const platform = createFakePlatform();
  await writeSession(platform.storage, { status: 'signedIn', user });
  await platform.keychain.writeToken(TEST_TOKEN);
  await writeDiaryUpdate(platform.storage, user.id, {
    records: Object.fromEntries(
      shows.map(base => [base.id, { base, mutations: [] }]),
    ),
    position: { cursor: '0', hasCompletedPull: true },
  });
  return platform;
}

/** Creates the real store on fake adapters. It opens no socket and starts no sync. */
export async function createTestStore({
  shows = [],
  user = TEST_USER,
  handleRequest = () => null,
}: TestStoreOptions = {}): Promise<TestStore> {
  const platform = user
    ? await createSignedInPlatform(shows, user)
    : createFakePlatform();
  const requests: TestRequest[] = [];
  const adapter = createAdapter(request => {
    requests.push(request);
    return handleRequest(request);
  });

  async function launch(): Promise<AppStore> {
    const store = await createAppStore({ platform, config: TEST_CONFIG });
    store.dispatch((_dispatch, _getState, { httpClient }) => {
      httpClient.defaults.adapter = adapter;
    });
    return store;
  }

  return { store: await launch(), platform, requests, restart: launch };
}
