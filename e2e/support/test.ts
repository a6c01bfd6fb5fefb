import { randomBytes } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { setHandle, signIn, type Account } from '../../dev/client/accounts';
import { listShows } from '../../dev/client/shows';
import { getMailCode, waitForMail } from '../../dev/mail/inbox';
import { DEVICE_SETTINGS_KEY } from '../../dev/preview/constants';
import type { DeviceSettings } from '../../dev/preview/device/deviceSettings';
import { SAMPLE_EMAIL, seedSampleData } from '../../dev/seed/main';
import type { StackAddresses } from '../../dev/stack/startStack';
import { Phone } from './Phone';
import { signInPhone } from './signInPhone';

export interface PhoneFixtureOptions {
  fontScale: number;
  /** Makes the app follow the page's color scheme, which captureScreen switches. */
  hasSystemTheme: boolean;
}

interface TestFixtures extends PhoneFixtureOptions {
  /** Creates a confirmed account through the API. The run shares one database, so a handle must be unique in it. */
  createAccount(options?: { handle?: string }): Promise<Account>;
  /** Opens the app on a new device, signed in to account if given. */
  openPhone(
    account?: Account,
    settings?: Partial<DeviceSettings>,
  ): Promise<Phone>;
  /** Resolves the code in the newest mail to email, once there are more than previousMailCount. */
  readMailedCode(email: string, previousMailCount?: number): Promise<string>;
}

interface WorkerFixtures {
  stack: StackAddresses & { previewUrl: string };
  /** The account that `npm run dev` seeds. It is shared, so it is for screenshots only. */
  sampleAccount: Account;
}

export function createEmail() {
  return `fan-${randomBytes(6).toString('hex')}@example.com`;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  fontScale: [1, { option: true }],
  hasSystemTheme: [false, { option: true }],

  stack: [
    ({}, provide) => provide(JSON.parse(process.env.E2E_STACK ?? '')),
    { scope: 'worker' },
  ],

  sampleAccount: [
    async ({ stack }, provide) => {
      const account = await signIn(stack, SAMPLE_EMAIL);
      // A new worker replaces one whose test failed, and finds the account seeded.
      const isSeeded = (await listShows(account)).length > 0;
      await provide(isSeeded ? account : await seedSampleData(stack, account));
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  createAccount: ({ stack }, provide) =>
    provide(async ({ handle } = {}) => {
      const account = await signIn(stack, createEmail());
      return handle ? setHandle(account, handle) : account;
    }),

  readMailedCode: ({ stack }, provide) =>
    provide(async (email, previousMailCount) =>
      getMailCode(await waitForMail(stack.inboxUrl, email, previousMailCount)),
    ),

  openPhone: async ({ browser, stack, fontScale, hasSystemTheme }, provide) => {
    const phones: Phone[] = [];
    const pageErrors: string[] = [];

    await provide(async (account, settings) => {
      const value = JSON.stringify({ fontScale, ...settings });
      const localStorage = [{ name: DEVICE_SETTINGS_KEY, value }];
      const page = await browser.newPage({
        storageState: {
          cookies: [],
          origins: [{ origin: stack.previewUrl, localStorage }],
        },
      });
      page.on('pageerror', error =>
        pageErrors.push(error.stack ?? error.message),
      );
      // An error boundary hides a render error from "pageerror"; React logs it instead.
      page.on('console', message => {
        if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
          console.error(message.text());
        }
      });
      const phone = new Phone(page, stack.previewUrl);
      phones.push(phone);
      if (hasSystemTheme) {
        await phone.restartApp();
        await page.evaluate(() => window.deviceControls.selectSystemTheme());
      }
      await (account
        ? signInPhone(phone, stack, account.user.email)
        : phone.restartApp());
      return phone;
    });

    await Promise.all(phones.map(phone => phone.page.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
