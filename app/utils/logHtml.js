import { logTotals, RESULT_LABELS } from '../../rules/compliance/cleaningLog';
import { cleaningRate } from '../../rules/compliance/rates';
import { countsText, rateText } from './compliance';
import { formatCount, formatDay, plural } from './format';
import { storeName } from './machineStatus';

// The pages are laid out here, because iOS does not repeat a table's header when it breaks one.
// Every line has one height, and a page of them fits both A4 and Letter.
const LINES_A_PAGE = 26;
const SUMMARY_LINES = 3;
const CHARACTERS_A_LINE = 105;

const COLUMNS = { Date: 17, 'Local time': 10, Zone: 13, Duration: 11, Result: 12, Note: 37 };

const STYLE = `
  @page { size: landscape; margin: 10mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 12px/20px Helvetica, Arial, sans-serif; color: #222; }
  section + section { break-before: page; page-break-before: always; }
  header, footer { display: flex; justify-content: space-between; gap: 24px; white-space: nowrap; }
  header { align-items: baseline; padding-bottom: 6px; border-bottom: 3px solid #185a9d; }
  h1 { font-size: 20px; line-height: 28px; color: #185a9d; }
  .fit { flex: 1; overflow: hidden; text-overflow: ellipsis; }
  .summary { padding: 10px 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0 8px; text-align: left; border-bottom: 1px solid #dde6eb; }
  thead th { padding: 4px 8px; color: #555; }
  td { white-space: nowrap; overflow: hidden; }
  .machine th { background: #e8f1fa; font-weight: normal; overflow-wrap: anywhere; }
  .missed, .aborted { color: #c62f35; font-weight: bold; }
  .no_data { color: #555; font-style: italic; }
  footer { padding-top: 8px; font-size: 10px; color: #555; }`;

const escape = (text) => String(text).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const fullDate = (date) => `${formatDay(date)}, ${date.slice(0, 4)}`;

function scoreText(logs) {
  const { credited, expected } = logTotals(logs);
  if (expected === 0) return 'No cleanings expected';
  const rate = rateText(cleaningRate(credited, expected));
  return `${countsText({ credited, expected })} expected cleanings done (${rate})`;
}

function machineHeading(log, isContinued) {
  const place = [storeName(log), log.siteName].filter(Boolean).join(' · ');
  const name = `Machine ${log.id}${isContinued ? ' (continued)' : ''}`;
  const facts = `${log.timezone} · every ${log.cleaningIntervalHours} h · ${scoreText([log])}`;
  return {
    lines: Math.ceil((name.length + place.length) / CHARACTERS_A_LINE) + 1,
    html: `<tr class="machine"><th colspan="6"><b>${escape(name)}</b> · ${escape(place)}<br>${escape(facts)}</th></tr>`,
  };
}

function entryRow({ date, time, utcOffset, durationMin, result, note }) {
  const day = `${formatDay(date, 'weekday')}, ${fullDate(date)}`;
  const minutes = durationMin === null ? '' : `${durationMin} min`;
  const cells = [day, time ?? '', utcOffset ?? '', minutes, RESULT_LABELS[result], note];
  return `<tr class="${escape(result)}">${cells.map((cell) => `<td>${escape(cell)}</td>`).join('')}</tr>`;
}

const NO_ENTRIES = '<tr class="no_data"><td colspan="6">Nothing recorded in these days</td></tr>';

/** Lists of table rows. A machine's heading comes again on each of its pages, and never last. */
function paginate(logs) {
  const pages = [[]];
  let free = LINES_A_PAGE - SUMMARY_LINES;
  for (const log of logs) {
    const rows = log.entries.length > 0 ? log.entries.map(entryRow) : [NO_ENTRIES];
    for (let done = 0; done < rows.length;) {
      const heading = machineHeading(log, done > 0);
      if (free <= heading.lines) {
        pages.push([]);
        free = LINES_A_PAGE;
      }
      const taken = rows.slice(done, done + Math.max(1, free - heading.lines));
      pages.at(-1).push(heading.html, ...taken);
      free -= heading.lines + taken.length;
      done += taken.length;
    }
  }
  return pages;
}

function summaryHtml(logs) {
  const entries = logs.flatMap((log) => log.entries);
  const count = (result) => entries.filter((entry) => entry.result === result).length;
  const counts = [
    plural(logs.length, 'machine'),
    `${formatCount(count('complete'))} complete`,
    `${formatCount(count('aborted'))} aborted`,
    `${plural(count('missed'), 'day')} with a miss`,
    `${plural(count('no_data'), 'day')} without data`,
  ];
  return `<p class="summary"><b>${scoreText(logs)}</b><br>${counts.join(' · ')}</p>`;
}

const TABLE_HEAD = Object.entries(COLUMNS)
  .map(([label, width]) => `<th style="width: ${width}%">${label}</th>`)
  .join('');

/** The cleaning log as a document to print. `producedAt` is the server's ISO time. */
export default function logHtml(logs, { title, subject, from, to, producedAt, producedBy }) {
  const produced = `${fullDate(producedAt.slice(0, 10))}, ${producedAt.slice(11, 16)} UTC`;
  const pages = paginate(logs).map(
    (rows, index, all) => `<section>
      <header>
        <h1>Cleaning log</h1><span class="fit">${escape(subject)}</span>
        <b>${escape(fullDate(from))} – ${escape(fullDate(to))}</b>
      </header>
      ${index === 0 ? summaryHtml(logs) : ''}
      <table><thead><tr>${TABLE_HEAD}</tr></thead><tbody>${rows.join('')}</tbody></table>
      <footer>
        <span class="fit">Produced ${escape(produced)} by ${escape(producedBy)}, from the machines’ own reports</span>
        <span>Page ${index + 1} of ${all.length}</span>
      </footer>
    </section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escape(title)}</title>
    <style>${STYLE}</style></head><body>${pages.join('')}</body></html>`;
}
