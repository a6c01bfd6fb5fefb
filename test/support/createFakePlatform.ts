import type { PlatformAdapters } from '../../platform/adapters';
import type { Keychain } from '../../platform/keychain';
import type { NetworkStatus } from '../../platform/networkStatus';
import { FakeFiles } from './FakeFiles';
import { FakeStorage } from './FakeStorage';

export class FakeKeychain implements Keychain {
  token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}

export class FakeNetworkStatus implements NetworkStatus {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

export interface FakePlatform extends PlatformAdapters {
  files: FakeFiles;
  keychain: FakeKeychain;
  networkStatus: FakeNetworkStatus;
  storage: FakeStorage;
}

const doNothing = async (): Promise<void> => {};
const subscribeToNothing = (): (() => void) => () => {};

/** In-memory adapters that need no test runner. Use jest.spyOn to observe or change one. */
export function createFakePlatform(): FakePlatform {
  return {
    backgroundFetch: { registerTask: doNothing },
    DatePicker: () => null,
    documentPicker: { pickDocument: async () => null },
    files: new FakeFiles(),
    haptics: { playTap: () => {} },
    imagePicker: { pickImage: async () => ({ status: 'cancelled' }) },
    imageResizer: { resizeToJpeg: async uri => uri },
    keychain: new FakeKeychain(),
    links: {
      getInitialUrl: async () => null,
      subscribe: subscribeToNothing,
      openUrl: doNothing,
    },
    localNotifications: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      displayNotification: doNothing,
      cancelAll: doNothing,
      subscribeToPresses: subscribeToNothing,
    },
    networkStatus: new FakeNetworkStatus(),
    permissions: {
      requestCamera: async () => 'granted',
      openSettings: doNothing,
    },
    shareSheet: { shareFile: doNothing, composeSms: doNothing },
    splashScreen: { hide: doNothing },
    storage: new FakeStorage(),
    textRecognizer: { recognizeLines: async () => [] },
    viewCapture: { capturePng: async () => 'data:image/png;base64,' },
  };
}
