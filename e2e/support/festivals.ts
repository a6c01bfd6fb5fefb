import type { Page } from '@playwright/test';
import { openTab } from './controls';
import type { Phone } from './Phone';

/** Opens a schedule from the Festivals tab, by searching for query. */
export async function openFestival(page: Page, name: string, query = name) {
  await openTab(page, 'Festivals');
  await page
    .getByRole('textbox', { name: 'Search festivals or artists' })
    .fill(query);
  await page
    .getByRole('button', { name: new RegExp(`^${name} \\d{4}, \\d`) })
    .click();
  await page.getByRole('button', { name: 'Festival options' }).waitFor();
}

export async function openNewFestivalForm(
  phone: Phone,
  {
    name,
    startDate,
    endDate,
  }: { name: string; startDate?: string; endDate?: string },
) {
  const { page } = phone;
  await openTab(page, 'Festivals');
  await page.getByRole('button', { name: 'New festival' }).click();
  await page.getByRole('textbox', { name: 'Festival', exact: true }).fill(name);
  await page.getByRole('textbox', { name: 'City' }).fill('Portland');
  for (const [label, date] of [
    ['First day', startDate],
    ['Last day', endDate],
  ]) {
    if (date) {
      await page.getByRole('button', { name: label }).click();
      await phone.pickDate(date);
    }
  }
}
