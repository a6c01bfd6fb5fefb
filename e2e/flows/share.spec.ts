import sharp from 'sharp';
import { createShow, uploadPhoto } from '../../dev/client/shows';
import { getTicket, openTab, pressButton } from '../support/controls';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/test';

async function shareImage(phone: Phone) {
  await pressButton(phone.page, 'Share image');
  return sharp((await phone.readSharedFile()).content);
}

async function shareShow(phone: Phone) {
  await getTicket(phone.page, 'Big Thief').click();
  await pressButton(phone.page, 'Share');
  return shareImage(phone);
}

function getPreview(phone: Phone) {
  return phone.page.getByRole('img', { name: /^Preview/ });
}

test('acceptance check 12: sharing a show opens a 1080×1920 image in the share sheet', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account);
  const phone = await openPhone(account);

  const image = await shareShow(phone);

  expect(await image.metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
});

test('the image of a show contains its photo', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const greenPhoto = await sharp({
    create: { width: 600, height: 800, channels: 3, background: '#00FF00' },
  })
    .jpeg()
    .toBuffer();
  await createShow(account, {
    photoKey: await uploadPhoto(account, greenPhoto),
  });
  const phone = await openPhone(account);

  const image = await shareShow(phone);

  const printCenter = { left: 850, top: 950, width: 1, height: 1 };
  const [red, green, blue] = await image.extract(printCenter).raw().toBuffer();
  expect(green - Math.max(red, blue)).toBeGreaterThan(200);
});

test('the archive image is made offline and leaves out private shows', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account);
  await createShow(account, { artistName: 'Mitski', visibility: 'private' });
  const phone = await openPhone(account);
  await expect(getTicket(phone.page, 'Mitski')).toBeVisible();
  await phone.goOffline();

  await openTab(phone.page, 'Profile');
  await pressButton(phone.page, 'Share archive');

  await expect(getPreview(phone)).toHaveAccessibleName(
    /1 show, 1 artist, 1 venue/,
  );
  expect(await (await shareImage(phone)).metadata()).toMatchObject({
    width: 1080,
    height: 1920,
  });
});

test('the year recap names the top show mate of that year', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const mate = await createAccount();
  await account.api.request('PUT', `/follows/${mate.user.id}`);
  await createShow(account);
  await createShow(mate);
  const phone = await openPhone(account);

  await openTab(phone.page, 'Profile');
  await pressButton(phone.page, 'Stats');
  await pressButton(phone.page, 'See your 2024 recap');

  await expect(getPreview(phone)).toHaveAccessibleName(
    new RegExp(`Top show mate: @${mate.user.handle}`),
  );
});
