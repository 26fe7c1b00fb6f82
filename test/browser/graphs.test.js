import { readFile } from 'node:fs/promises';
import { createRandom } from '../../dev/random.js';
import { inventHistory } from '../../dev/sample/history.js';
import { downloadSharedFile, openNotebookRow } from './actions.js';
import { expect, test, toInstantToday } from './fixtures.js';

const AVERAGE_LABELS = ['Feeds', 'Nursing', 'Milk', 'Sleep', 'Longest sleep', 'Poop', 'Pee'];

/** Returns the second cell of each table row in `page` whose first cell is in AVERAGE_LABELS. */
const readAverages = (page) =>
  Promise.all(
    AVERAGE_LABELS.map((name) =>
      page
        .getByRole('row')
        .filter({ has: page.getByRole('cell', { name, exact: true }) })
        .getByRole('cell')
        .nth(1)
        .textContent(),
    ),
  );

test.beforeEach(async ({ family: { owner, baby } }) => {
  const until = Date.parse(toInstantToday('11:00'));
  await owner.addEntries(
    baby.id,
    inventHistory({ random: createRandom(7), baby, until, most: 400 }),
  );
});

test("the doctor's summary has the same averages as the graphs", async ({ phone, page }) => {
  await phone.openTab('Graphs');
  const graphAverages = await readAverages(phone.page);

  await openNotebookRow(phone, 'Summary for the doctor');
  await phone.selectOption('7 days');
  await downloadSharedFile(phone, 'Make the PDF');
  await page.setContent((await phone.readDeviceState('printed')).html);
  expect(await readAverages(page)).toEqual(graphAverages);
});

test("the doctor's summary is shared as a PDF", async ({ phone }) => {
  await openNotebookRow(phone, 'Summary for the doctor');
  const filePath = await downloadSharedFile(phone, 'Make the PDF');
  expect(await readFile(filePath, 'latin1')).toMatch(/^%PDF-/);
});

test('a tapped day shows the same totals as Today does for it', async ({ phone }) => {
  await phone.openTab('Graphs');
  await phone.getChart(/^Sleep chart/).click();
  await phone.getButton('Go to this day').waitFor();
  const dayTitle = await phone.sheet.getByRole('heading').textContent();
  const sheetTotals = await phone.sheet.getByTestId(/^total-/).allTextContents();

  await phone.pressButton('Go to this day');
  await expect(phone.getButton(/open the calendar$/)).toHaveText(dayTitle);
  await expect(phone.page.getByTestId(/^total-/)).toHaveText(sheetTotals);
});

test('the week selector moves by seven days', async ({ phone }) => {
  await phone.openTab('Graphs');
  await phone.pressButton('Previous week');
  await expect(phone.getText('28 May – 3 Jun 2025')).toBeVisible();
});
