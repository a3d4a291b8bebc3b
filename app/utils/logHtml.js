import { logRows, logTotals, RESULT_LABELS } from '../../rules/compliance/cleaningLog';
import { cleaningRate } from '../../rules/compliance/rates';
import { compare } from '../../rules/machines/priority';
import { formatCount, formatDay, plural } from './format';
import { storeKeyOf } from './machineList';
import { storeName } from './machineStatus';

// The pages are laid out here, because iOS does not repeat a table's header when it breaks one.
// Every line has one height, and a page of them fits both A4 and Letter.
const LINES_A_PAGE = 27;
const SUMMARY_LINES = 5;
const CHARACTERS_A_LINE = { heading: 120, note: 68 };
// A longer note goes on in another row, which may be on the next page.
const NOTE_PIECE = /[^]{1,600}(?:\s|$)|[^]{1,600}/gu;

const COLUMNS = {
  Date: 13.5,
  'Local time': 14,
  Result: 10,
  Min: 4.5,
  Note: 41.5,
  Expected: 7.5,
  'On schedule': 9,
};

const STYLE = `
  @page { size: landscape; margin: 10mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 12px/20px Helvetica, Arial, sans-serif; color: #222; }
  section + section { break-before: page; page-break-before: always; }
  header, footer { display: flex; justify-content: space-between; gap: 24px; white-space: nowrap; }
  header { align-items: baseline; padding-bottom: 6px; border-bottom: 3px solid #185a9d; }
  h1 { font-size: 20px; line-height: 28px; color: #185a9d; }
  .fit { flex: 1; overflow: hidden; text-overflow: ellipsis; }
  .summary { padding: 8px 0; }
  .method, small { font-size: 10px; line-height: 1; color: #555; font-weight: normal; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0 6px; text-align: left; vertical-align: top; border-bottom: 1px solid #dde6eb; }
  thead th { padding: 4px 6px; color: #555; }
  thead th, td { white-space: nowrap; }
  td:nth-child(5) { white-space: normal; overflow-wrap: anywhere; font-size: 11px; }
  tr > :nth-child(4), tr > :nth-child(n + 6) { text-align: right; }
  .machine th { background: #e8f1fa; font-weight: normal; overflow-wrap: anywhere; }
  .missed, .overdue, .aborted { color: #b3262c; }
  .missed :nth-child(3), .overdue :nth-child(3), .aborted :nth-child(3) { font-weight: bold; }
  .no_data, .paused, .service_down, .on_schedule, .withdrawn { color: #555; }
  .withdrawn :nth-child(-n + 4) { text-decoration: line-through; }
  .remark { font-style: italic; }
  footer { padding-top: 8px; font-size: 10px; color: #555; }`;

const METHOD =
  'A cleaning is on schedule if it is done within 4 hours of falling due. The last two columns ' +
  'count each day once. A day that is not over counts what was done or overdue so far.';

const escape = (text) => String(text).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
const linesOf = (text, kind) => Math.max(1, Math.ceil(text.length / CHARACTERS_A_LINE[kind]));
const fullDate = (date) => `${formatDay(date)}, ${date.slice(0, 4)}`;

function scoreText(logs) {
  const { credited, judged } = logTotals(logs);
  if (judged === 0) return 'No cleanings expected';
  const counts = `${formatCount(credited)} of ${plural(judged, 'expected cleaning')}`;
  return `${counts} on schedule (${cleaningRate(credited, judged)}%)`;
}

const isPartial = ({ coveredMachines, storeMachines }) => coveredMachines < storeMachines;
const coverageText = ({ coveredMachines, storeMachines }) =>
  `only ${formatCount(coveredMachines)} of the store’s ${formatCount(storeMachines)} machines`;

/** A detail, and each change of it in the log's days: "every 24 h, every 8 h from Jan 5". */
function withChanges({ days }, describe) {
  const changes = days.filter((day, i) => i === 0 || describe(day) !== describe(days[i - 1]));
  return changes
    .map((day, i) => (i === 0 ? describe(day) : `${describe(day)} from ${formatDay(day.date)}`))
    .join(', ');
}

function machineHeading(log, isContinued) {
  const place = [storeName(log), log.siteName].filter(Boolean).join(' · ');
  const name = `Machine ${log.id}${isContinued ? ' (continued)' : ''}`;
  const facts = [
    withChanges(log, ({ timezone }) => timezone),
    withChanges(log, ({ intervalHours }) => `every ${intervalHours} h`),
    scoreText([log]),
    ...(isPartial(log) ? [`This log has ${coverageText(log)}`] : []),
  ].join(' · ');
  return {
    lines: linesOf(name + place, 'heading') + linesOf(facts, 'heading'),
    html: `<tr class="machine"><th colspan="7"><b>${escape(name)}</b> · ${escape(place)}<br>${escape(facts)}</th></tr>`,
  };
}

function tableRows({ date, time, utcOffset, durationMin, result, note, judged, credited }) {
  const day = escape(`${formatDay(date, 'weekday')}, ${fullDate(date)}`);
  const clock = time === null ? '' : `${escape(time)} <small>${escape(utcOffset)}</small>`;
  const [minutes, ...counts] = [durationMin, judged, credited].map((count) => escape(count ?? ''));
  return (note.match(NOTE_PIECE) ?? ['']).map((piece, index) => {
    const cells =
      index === 0
        ? [day, clock, RESULT_LABELS[result], minutes, escape(piece), ...counts]
        : ['', '', '', '', escape(piece), '', ''];
    const html = cells.map((cell) => `<td>${cell}</td>`).join('');
    return { lines: linesOf(piece, 'note'), html: `<tr class="${escape(result)}">${html}</tr>` };
  });
}

const NOTHING = {
  lines: 1,
  html: '<tr class="no_data"><td colspan="7">Nothing recorded in these days</td></tr>',
};

/** Lists of table rows. A machine's heading comes again on each of its pages, and never last. */
function paginate(logs) {
  const pages = [[]];
  let free = LINES_A_PAGE - SUMMARY_LINES;
  const put = ({ lines, html }) => {
    pages.at(-1).push(html);
    free -= lines;
  };
  for (const log of logs) {
    const rows = logRows(log).flatMap(tableRows);
    (rows.length > 0 ? rows : [NOTHING]).forEach((row, index) => {
      if (index > 0 && row.lines <= free) return put(row);
      const heading = machineHeading(log, index > 0);
      if (heading.lines + row.lines > free) {
        pages.push([]);
        free = LINES_A_PAGE;
      }
      put(heading);
      put(row);
    });
  }
  return pages;
}

function coverageOf(logs) {
  const partial = new Map(logs.filter(isPartial).map((log) => [storeKeyOf(log), log]));
  if (partial.size === 0) return 'This log has every machine of each store in it.';
  if (partial.size === 1) {
    const [log] = partial.values();
    return `<b>For Store #${escape(log.storeNumber)}, this log has ${coverageText(log)}.</b>`;
  }
  return `<b>For ${formatCount(partial.size)} stores, this log has only some of the machines.</b>`;
}

function summaryHtml(logs) {
  const rows = logs.flatMap(({ entries, annotations }) => [...entries, ...annotations]);
  const count = (result) => rows.filter((row) => row.result === result).length;
  const byHand = rows.filter((row) => row.result === 'complete' && row.recordedBy).length;
  const counts = [
    plural(new Set(logs.map(({ id }) => id)).size, 'machine'),
    `${formatCount(count('complete'))} complete${byHand > 0 ? ` (${formatCount(byHand)} recorded by hand)` : ''}`,
    `${formatCount(count('aborted'))} aborted`,
    `${plural(count('missed'), 'day')} with a miss`,
    ...(count('overdue') > 0 ? [`${plural(count('overdue'), 'other day')} overdue`] : []),
    `${plural(count('no_data'), 'day')} without data`,
  ];
  return `<p class="summary"><b>${scoreText(logs)}</b><br>${counts.join(' · ')}<br>
    ${coverageOf(logs)}<br><span class="method">${METHOD}</span></p>`;
}

const TABLE_HEAD = Object.entries(COLUMNS)
  .map(([label, width]) => `<th style="width: ${width}%">${label}</th>`)
  .join('');

/** The cleaning log as a document to print, by store. `producedAt` is the server's ISO time. */
export default function logHtml(logs, { title, subject, from, to, producedAt, producedBy }) {
  const produced = `${fullDate(producedAt.slice(0, 10))}, ${producedAt.slice(11, 16)} UTC`;
  const byStore = [...logs].sort((a, b) => compare(storeKeyOf(a), storeKeyOf(b)));
  const pages = paginate(byStore).map(
    (rows, index, all) => `<section>
      <header>
        <h1>Cleaning log</h1><span class="fit">${escape(subject)}</span>
        <b>${escape(fullDate(from))} – ${escape(fullDate(to))}</b>
      </header>
      ${index === 0 ? summaryHtml(logs) : ''}
      <table><thead><tr>${TABLE_HEAD}</tr></thead><tbody>${rows.join('')}</tbody></table>
      <footer>
        <span class="fit">Produced ${escape(produced)} by ${escape(producedBy)}. Runs are the machines’ own reports, unless marked as recorded by hand</span>
        <span>Page ${index + 1} of ${all.length}</span>
      </footer>
    </section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escape(title)}</title>
    <style>${STYLE}</style></head><body>${pages.join('')}</body></html>`;
}
