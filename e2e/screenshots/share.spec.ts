import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createShow, listShows, uploadPhoto } from '../../dev/client/shows';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { drawConcertPhoto } from '../../dev/seed/drawConcertPhoto';
import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getTicket,
  openTab,
  pressButton,
} from '../support/controls';
import { openFestival } from '../support/festivals';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/test';

const IMAGE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'screenshots',
  'share-images',
);

/** Captures the preview screen, and writes the shared file at its full size. */
async function captureShare(phone: Phone, name: string) {
  await expect(getButton(phone.page, 'Share image')).toBeEnabled({
    timeout: 30_000,
  });
  await captureScreen(phone.page, `share-${name}`);
  await pressButton(phone.page, 'Share image');
  const { content } = await phone.readSharedFile();
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  await writeFile(path.join(IMAGE_DIRECTORY, `${name}.png`), content);
  await phone.closeShareSheet();
  await pressButton(phone.page, 'Close');
}

async function openArchiveShare({ page }: Phone) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Share archive');
}

test('share a show', async ({ openPhone, sampleAccount }) => {
  const phone = await openPhone(sampleAccount);
  await pressButton(phone.page, 'Search your archive');
  await phone.page.getByRole('textbox').fill('phoebe red rocks');
  await getTicket(phone.page, 'Phoebe Bridgers').first().click();
  await pressButton(phone.page, 'Share');
  await captureShare(phone, 'show');
});

test('share the archive and a year', async ({ openPhone, sampleAccount }) => {
  const phone = await openPhone(sampleAccount);
  await expect(getButton(phone.page, 'Year')).toBeVisible();
  await openArchiveShare(phone);
  await captureShare(phone, 'archive');

  await pressButton(phone.page, 'Stats');
  await phone.page.getByRole('button', { name: /recap$/ }).click();
  await captureShare(phone, 'recap');
});

test('share a festival', async ({ openPhone, sampleAccount }) => {
  const phone = await openPhone(sampleAccount);
  await openFestival(phone.page, 'Harbor Lights');
  await pressButton(phone.page, 'See tickets');
  await pressButton(phone.page, 'Share');
  await captureShare(phone, 'festival');
});

for (const showCount of [1, 5]) {
  test(`share an archive of ${showCount}`, async ({
    createAccount,
    openPhone,
    sampleAccount,
  }) => {
    const account = await createAccount();
    const sampleShows = (await listShows(sampleAccount)).slice(0, showCount);
    for (const {
      artistName,
      venueName,
      city,
      date,
      stars,
      designSeed,
    } of sampleShows) {
      await createShow(account, {
        artistName,
        venueName,
        city,
        date,
        stars,
        designSeed,
      });
    }
    const phone = await openPhone(account);
    await expect(
      getTicket(phone.page, sampleShows[0].artistName).first(),
    ).toBeAttached();
    await openArchiveShare(phone);
    await captureShare(phone, `archive-${showCount}`);
  });
}

test('nothing to share', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await openArchiveShare(phone);
  await captureScreen(phone.page, 'share-empty');

  await createShow(account, { visibility: 'private' });
  await phone.restartApp();
  await expect(getTicket(phone.page, 'Big Thief')).toBeVisible();
  await openArchiveShare(phone);
  await captureScreen(phone.page, 'share-only-private');
});

test('share offline without the photo', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const photoKey = await uploadPhoto(account, await drawConcertPhoto(280, 1));
  await createShow(account, { photoKey, stars: 4, designSeed: 1266 });
  const phone = await openPhone(account);
  await expect(getTicket(phone.page, 'Big Thief')).toBeVisible();
  await phone.goOffline();
  await getTicket(phone.page, 'Big Thief').click();
  await pressButton(phone.page, 'Share');
  await captureShare(phone, 'show-offline');
});
