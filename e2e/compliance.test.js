import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { machineFixture } from '../app/standIn/fixtures.js';
import { dayAt, startOfDay } from '../rules/time/days.js';
import { HOUR, MINUTE, toIso } from '../rules/time/units.js';
import {
  browserTest,
  button,
  PHONE,
  seriousFaults,
  TABLET,
  waitForScreen,
} from './support/harness.js';

// A zone in which it is now about noon, so that no day ends while the test runs.
const hoursWest = new Date().getUTCHours() - 12;
const ZONE = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
const ACCOUNT = '<b>Bold</b> & "Co"';
const SITE = '=HYPERLINK("x");<img src=x>';

const STORE = { accountId: 'bold', accountName: ACCOUNT, siteName: SITE };
const machines = [
  { id: '010261', ...STORE },
  { id: 'EVERY-4', ...STORE, cleaningIntervalHours: 4 },
  { id: 'SILENT', ...STORE },
  { id: 'OTHER-CHAIN' },
].map((fields) => machineFixture({ ...fields, timezone: ZONE }));

// The hours of each day's runs, from 7 days ago to yesterday. A negative one was aborted.
const ALL_DAY = [1, 5, 9, 13, 17, 21];
const RUNS = {
  '010261': [[8], [8, 15], [], [9], [-9], [-8, 9], [9]],
  'EVERY-4': [ALL_DAY, ALL_DAY, ALL_DAY, [1, 5], ALL_DAY, ALL_DAY, ALL_DAY],
  SILENT: [[8], [8], [8], [8], [8], null, null],
  'OTHER-CHAIN': Array(7).fill([8]),
};

function history(machineId) {
  const today = dayAt(Date.now(), ZONE);
  return [[8], ...RUNS[machineId]].flatMap((hours, index) => {
    if (hours === null) return [];
    const start = startOfDay(today - 8 + index, ZONE);
    const cleanings = hours.map((hour) => ({
      at: toIso(start + Math.abs(hour) * HOUR),
      durationMin: 12,
      result: hour < 0 ? 'aborted' : 'complete',
    }));
    const at = (step) => toIso(start + step * 10 * MINUTE);
    const beats = Array.from({ length: 144 }, (_, step) => ({ machineId, at: at(step) }));
    return [...beats, { machineId, at: at(143), cleanings }];
  });
}

/** Clicks Print, and returns the PDF that the browser makes of what it was given to print. */
async function printedPdf(page) {
  // A headless browser has no print dialog.
  await page.evaluate(() => {
    const intercept = ({ target: frame }) => {
      if (frame.tagName !== 'IFRAME') return;
      frame.contentWindow.print = () =>
        (window.printed = frame.contentDocument.documentElement.outerHTML);
    };
    document.addEventListener('load', intercept, true);
  });
  await button(page, 'Print or save as PDF').click();
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const sheet = await page.context().newPage();
  await sheet.setContent(`<!doctype html>${html}`);
  return sheet.pdf({ preferCSSPageSize: true, path: process.env.VMM_TEST_PDF });
}

async function downloadedCsv(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Download CSV').click();
  return readFile(await (await download).path(), 'utf8');
}

/** `machine date time result` for each line of the tables. */
function entriesOfPdf(text) {
  let machine;
  return text.split('\n').flatMap((line) => {
    machine = /^\s*Machine (\S+)/.exec(line)?.[1] ?? machine;
    const [, date, time = '', result] =
      /\w{3}, (\w+ \d+, \d{4})\s+(\d\d:\d\d)?.*?(Complete|Aborted|Missed|No data)/.exec(line) ?? [];
    return date ? [[machine, toIso(Date.parse(`${date} UTC`)).slice(0, 10), time, result]] : [];
  });
}

const OPTIONS = { machines, firstReport: history };

browserTest('the screen, the PDF and the CSV agree', OPTIONS, async ({ t, open }) => {
  const page = await open('/compliance', { timezoneId: ZONE });
  await page.getByRole('tab', { name: 'Weekly' }).click();
  const card = page.getByTestId('store-card').filter({ hasText: ACCOUNT });
  assert.match(await card.innerText(), /85%\n48 of 56 on schedule\n/);
  await card.click();
  await page.getByText('85% · 48 of 56').waitFor();

  const cells = page.getByRole('button', { name: /^\S+, \w{3}, \w{3} \d+: / });
  const labels = await cells.evaluateAll((all) => all.map((cell) => cell.ariaLabel));
  const outcomes = labels.map((label) => /: ([^,]+)/.exec(label)[1]);
  const [ok, late, silent] = ['Cleaned', 'Cleaned late', 'No data'];
  assert.deepEqual(outcomes, [
    ...[ok, ok, 'Missed', late, 'Aborted only', late, ok],
    ...[late, ok, ok, late, late, ok, ok],
    ...[ok, ok, ok, ok, ok, silent, silent],
  ]);

  await button(page, 'Export this store’s log').click();
  const csv = await downloadedCsv(page);
  assert.ok(csv.startsWith('\uFEFFAccount,'));
  const rows = parse(csv, { bom: true, columns: true });
  assert.deepEqual(
    [rows[0].Account, rows[0].Site, rows[0].Machine],
    [ACCOUNT, `'${SITE}`, "'010261"],
  );
  const sumOf = (column) => rows.reduce((sum, row) => sum + Number(row[column]), 0);
  assert.deepEqual([sumOf('On schedule'), sumOf('Expected')], [48, 56]);
  const inCsv = rows.map((row) => [row.Machine.replace("'", ''), row.Date, row.Time, row.Result]);

  // Each cell of the grid has the runs and the shortfall that the CSV gives its machine and day.
  const dates = [...new Set(rows.map((row) => row.Date))].sort();
  labels.forEach((label, index) => {
    const own = rows.filter(
      (row) => row.Machine.endsWith(label.split(',')[0]) && row.Date === dates[index % 7],
    );
    const has = (result) => own.some((row) => row.Result === result);
    assert.equal(has('Complete'), label.includes('Cleaned'), label);
    assert.equal(has('Aborted'), label.includes('aborted run'), label);
    assert.equal(has('No data'), label.includes('No data'), label);
    assert.equal(has('Missed'), /Missed|Aborted only|[0-5] of 6/.test(label), label);
  });

  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await button(page, 'Export this store’s log').click();
  const input = await printedPdf(page);
  assert.deepEqual(page.problems, []);

  const skip = !process.env.CI && spawnSync('pdftotext', ['-v']).error && 'Install poppler-utils';
  await t.test('the PDF has the same lines, and a header on each page', { skip }, () => {
    const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input }).toString();
    assert.deepEqual(entriesOfPdf(text), inCsv);
    assert.ok(text.includes('48 of 56 expected cleanings on schedule (85%)'));
    const pages = text.split('\f').slice(0, -1);
    assert.ok(pages.length > 1);
    pages.forEach((sheet, index) => {
      assert.match(sheet, /Date +Local time +Result +Min +Note/);
      assert.match(
        sheet,
        new RegExp(`by technician@example.com.*Page ${index + 1} of ${pages.length}`),
      );
      assert.ok([ACCOUNT, SITE, ZONE].every((name) => sheet.includes(name)));
    });
    const [, width, height] = /([\d.]+) x ([\d.]+) pts/.exec(
      execFileSync('pdfinfo', ['-'], { input }),
    );
    assert.ok(Number(width) > Number(height));
  });
});

browserTest('the compliance screens fit their width and pass axe', OPTIONS, async ({ open }) => {
  for (const viewport of [{ ...PHONE, width: 360 }, TABLET]) {
    const page = await open('/compliance', { viewport, timezoneId: ZONE });
    async function check(shown) {
      await shown.first().waitFor();
      const { x, width } = await shown.first().boundingBox();
      assert.ok(x >= 0 && x + width <= viewport.width);
      assert.deepEqual(await seriousFaults(page), []);
    }
    await check(page.getByTestId('compliance-row'));
    await page.getByRole('tab', { name: 'Repeat offenders' }).click();
    await check(page.getByTestId('offender-row'));
    await page.getByTestId('offender-row').first().click();
    await check(page.getByRole('dialog').getByText(/still open after/));
    await button(page, 'Close').click();
    await page.getByRole('tab', { name: 'Daily' }).click();
    await check(page.getByTestId('store-card'));
    await page.getByTestId('store-card').first().click();
    await waitForScreen(page, 'Store #1234');
    await page.reload();
    await check(page.getByRole('button', { name: /: Cleaned/ }));
    await page.goto('/daily-charts');
    await check(page.getByRole('img', { name: /^Online uptime/ }));
    assert.deepEqual(page.problems, []);
  }
});

browserTest(
  'a cleaning and a remark made offline reach the log once, through double taps',
  OPTIONS,
  async ({ open }) => {
    const page = await open('/compliance', { timezoneId: ZONE });
    const row = page.getByTestId('compliance-row').first();
    assert.ok((await row.boundingBox()).y < 0.4 * PHONE.height, 'the controls leave room');
    const closed = () => page.getByRole('dialog').waitFor({ state: 'detached' });

    await page.context().setOffline(true);
    await button(page, 'Record a cleaning of SILENT').dblclick();
    await page.getByRole('dialog').getByLabel('Note (optional)').fill('=1+1 <i>rinsed</i>');
    assert.deepEqual(await seriousFaults(page), []);
    await button(page, 'Record cleaning').dblclick();
    await closed();
    await page.context().setOffline(false);

    await page.getByRole('tab', { name: 'Daily' }).click();
    await page.getByTestId('store-card').filter({ hasText: ACCOUNT }).click();
    await page.getByRole('button', { name: /^010261, .*: Missed/ }).click();
    await page.context().setOffline(true);
    await button(page, 'Add a remark').click();
    await page.getByRole('textbox', { name: 'Remark' }).fill('No water');
    await button(page, 'Save remark').dblclick();
    await closed();
    await page.getByText('Not sent yet').waitFor();
    await page.context().setOffline(false);
    await page.getByText('Not sent yet').waitFor({ state: 'detached' });

    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await button(page, 'Export this store’s log').click();
    await button(page, 'Download CSV').dblclick({ delay: 60 });
    await closed();
    assert.equal(downloads.length, 1);
    const csv = await readFile(await downloads[0].path(), 'utf8');
    assert.deepEqual(csv.match(/No water|<i>rinsed<\/i>/g), ['No water', '<i>rinsed</i>']);
  },
);
