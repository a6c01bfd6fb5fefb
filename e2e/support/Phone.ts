import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import dayjs from 'dayjs';
import { LINK_PARAMETER } from '../../dev/preview/constants';
import type {} from '../../dev/preview/device/deviceControls';
import type { DeviceSettings } from '../../dev/preview/device/deviceSettings';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

/** One device: its screen is page, and its methods do what a user does outside the app. */
export class Phone {
  readonly shareSheet: Locator;
  readonly notifications: Locator;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {
    this.shareSheet = page.getByRole('dialog', { name: 'System share sheet' });
    this.notifications = page.getByTestId('system-notification');
  }

  /** Ends the app and starts it again, from link if given. Storage and device settings stay. */
  async restartApp(link?: string) {
    const query = link ? `?${LINK_PARAMETER}=${encodeURIComponent(link)}` : '';
    await this.page.goto(`${this.previewUrl}/${query}`);
    await this.page.locator('.status-bar').waitFor();
    await this.page.getByTestId('splash-screen').waitFor({ state: 'detached' });
  }

  /** Opens a link in the running app. */
  openLink(url: string) {
    return this.page.evaluate(
      link => window.deviceControls.openLink(link),
      url,
    );
  }

  updateSettings(settings: Partial<DeviceSettings>) {
    return this.page.evaluate(
      changes => window.deviceControls.updateDeviceSettings(changes),
      settings,
    );
  }

  goOffline() {
    return this.updateSettings({ isAirplaneMode: true });
  }

  goOnline() {
    return this.updateSettings({ isAirplaneMode: false });
  }

  runBackgroundTask() {
    return this.page.evaluate(() => window.deviceControls.runBackgroundTask());
  }

  /** Resolves what the app has opened outside itself. The system's settings are "app-settings:". */
  getOpenedUrls() {
    return this.page.evaluate(() => window.deviceControls.getOpenedUrls());
  }

  getHapticTapCount() {
    return this.page.evaluate(() => window.deviceControls.getTapCount());
  }

  /** Presses control, which opens the camera, the photo library or the document picker, and answers with file. */
  async chooseFile(control: Locator, file: ChosenFile) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      control.click(),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Answers the open date picker with date, which is YYYY-MM-DD. */
  async pickDate(date: string) {
    const picker = this.page.getByRole('dialog', {
      name: 'System date picker',
    });
    const [year, month, day] = dayjs(date).format('YYYY MMMM D').split(' ');
    await picker.getByLabel('Year').selectOption(year);
    await picker.getByLabel('Month').selectOption({ label: month });
    await picker.getByRole('button', { name: day, exact: true }).click();
    await picker.getByRole('button', { name: 'Confirm' }).click();
  }

  async readSharedSms() {
    return this.shareSheet.getByTestId('sms-message').innerText();
  }

  async readSharedFile() {
    const link = this.shareSheet.getByRole('link');
    await expect(link).toBeVisible();
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      link.click(),
    ]);
    const chunks = await (await download.createReadStream()).toArray();
    return {
      name: download.suggestedFilename(),
      content: Buffer.concat(chunks),
    };
  }

  getSharedImageSize() {
    return this.shareSheet
      .getByRole('img')
      .evaluate(async (image: HTMLImageElement) => {
        await image.decode();
        return { width: image.naturalWidth, height: image.naturalHeight };
      });
  }

  closeShareSheet() {
    return this.shareSheet.getByRole('button', { name: 'Done' }).click();
  }
}
