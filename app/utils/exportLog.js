import { logRows } from '../../rules/compliance/cleaningLog';
import { BYTE_ORDER_MARK } from '../../rules/compliance/csv';
import { deliverPdf, startCsv } from '../platform/logFiles';
import { formatCount } from './format';
import logHtml from './logHtml';

// A `job` is `{scope, from, to, subject, producedBy}`, where `scope` may have an `accountId`, a
// `storeNumber`, a `machineId` and a `search`. `run` is `{api, signal, onProgress(done, total)}`.

/** About 500 pages, which a phone can still lay out. */
const MOST_PDF_LINES = 12_000;
const TOO_LONG_FOR_PDF = `A PDF holds up to ${formatCount(MOST_PDF_LINES)} lines. Choose fewer machines or days, or use CSV.`;

async function fetchPages(path, { scope, from, to }, { api, signal, onProgress }, onPage) {
  let cursor;
  do {
    const { data } = await api.get(path, { params: { ...scope, from, to, cursor }, signal });
    onPage(data);
    onProgress(data.done, data.total);
    cursor = data.nextCursor;
  } while (cursor !== null);
}

function fileName({ subject, from, to }) {
  const words = subject.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return [
    'cleaning-log',
    ...words.slice(0, 6).map((word) => word.slice(0, 20)),
    from,
    'to',
    to,
  ].join('-');
}

async function exportCsv(job, run) {
  const file = startCsv(`${fileName(job)}.csv`);
  await fetchPages('/cleaning-log/csv-parts', job, run, ({ csv }) => file.append(csv));
  await file.deliver();
}

async function exportPdf(job, run) {
  const logs = [];
  let lines = 0;
  let producedAt;
  await fetchPages('/cleaning-log', job, run, ({ serverTime, machines }) => {
    producedAt = serverTime;
    logs.push(...machines);
    for (const log of machines) lines += logRows(log).length;
    if (lines > MOST_PDF_LINES) throw new Error(TOO_LONG_FOR_PDF);
  });
  const title = fileName(job);
  await deliverPdf(`${title}.pdf`, logHtml(logs, { ...job, title, producedAt }));
}

export const EXPORTS = { pdf: exportPdf, csv: exportCsv };

/** Saves every row of the repeat offenders that `params` ask for. */
export async function exportOffenders(params, { api, signal }) {
  const config = { params, signal, responseType: 'text' };
  const { data } = await api.get('/compliance/offenders.csv', config);
  const file = startCsv(`repeat-offenders-by-${params.by}-${params.days}-days.csv`);
  // Only some platforms strip the reply's byte-order mark.
  file.append(BYTE_ORDER_MARK + data.replace(BYTE_ORDER_MARK, ''));
  await file.deliver();
}
