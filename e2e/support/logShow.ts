import type { Browser, Page, Route } from '@playwright/test';
import { openTab, pressButton } from './controls';
import type { Phone } from './Phone';

export const SEARCH_ROUTE = '**/setlists/search';

export function getSearchField(page: Page) {
  return page.getByRole('textbox', { name: 'Artist and venue' });
}

export function openLogTab(page: Page) {
  return openTab(page, 'Log');
}

export async function searchShows(page: Page, line: string) {
  await getSearchField(page).fill(line);
  await getSearchField(page).press('Enter');
}

/** The result rows whose date is longDate, such as "14 September 2022". */
export function getCandidate(page: Page, longDate: string) {
  return page.getByRole('button', {
    name: new RegExp(`, ${longDate}(, (logged|\\w+ show))*$`),
  });
}

/** Answers as the server does when setlist.fm refuses. A real refusal would pause every other test's searches. */
export function refuseSearch(route: Route) {
  return route.fulfill({
    status: 503,
    json: { error: { code: 'setlists_unavailable', message: 'status 429' } },
  });
}

/** Draws a paper ticket. A line that starts with "^" is in large type. */
export async function drawTicket(browser: Browser, lines: string[]) {
  const page = await browser.newPage({ viewport: { width: 760, height: 400 } });
  const rows = lines.map(
    line =>
      `<div style="font-size: ${line.startsWith('^') ? 38 : 21}px">${line.replace('^', '')}</div>`,
  );
  await page.setContent(
    `<body style="margin: 0; height: 400px; display: flex; flex-direction: column; justify-content: space-evenly; text-align: center; font-family: sans-serif; font-weight: bold; color: #1c1c28; background: #f3ead2">${rows.join('')}</body>`,
  );
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'ticket.png', mimeType: 'image/png', buffer };
}

export const RED_ROCKS_TICKET = [
  'SEC GA ROW 14 SEAT 22 $59.50',
  'HIGH PLAINS CONCERTS PRESENTS',
  '^PHOEBE BRIDGERS',
  'REUNION TOUR',
  '^RED ROCKS AMPHITHEATRE',
  'WED SEP 14 2022 7:30 PM',
  'Ordered by Jordan Example',
];

export async function scanImage(
  phone: Phone,
  image: Awaited<ReturnType<typeof drawTicket>>,
) {
  await pressButton(phone.page, 'Scan');
  await phone.chooseFile(
    phone.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Choose from library' }),
    image,
  );
}

export async function scanWithCamera(page: Page) {
  await pressButton(page, 'Scan');
  await page.getByRole('button', { name: 'Take a photo' }).click();
}

export async function cancelScan(page: Page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    scanWithCamera(page),
  ]);
  await fileChooser.element().dispatchEvent('cancel');
}
