import type { Phone } from './Phone';

export async function openImport({ page }: Phone) {
  await page.getByRole('button', { name: /^Import from/ }).click();
}

/** Presses "Choose a file" on the Import screen, and answers the picker with content. */
export function chooseImportFile(
  phone: Phone,
  content: string | Buffer,
  name = 'My concerts.csv',
) {
  return phone.chooseFile(
    phone.page.getByRole('button', { name: /Choose a file/ }),
    {
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    },
  );
}

export async function startSetlistFmImport({ page }: Phone, userName: string) {
  await page.getByRole('button', { name: /From setlist\.fm/ }).click();
  await page.getByRole('textbox', { name: 'User name' }).fill(userName);
  await page.getByRole('button', { name: 'Find my shows' }).click();
}

export async function openExport({ page }: Phone) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).first().click();
  await page.getByRole('button', { name: /^Export/ }).click();
}
