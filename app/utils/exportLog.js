import { LOG_LIMITS } from '../../rules/compliance/cleaningLog';
import { BYTE_ORDER_MARK } from '../../rules/compliance/cleaningLogCsv';
import { daysIn } from '../../rules/compliance/figureRequests';
import { deliverPdf, startCsv } from '../platform/logFiles';
import { formatCount } from './format';
import logHtml from './logHtml';

// A `job` is `{machineIds, from, to, subject, producedBy}`, and `run` is `{api, signal, onProgress}`.

/** About 500 pages, which a phone can still lay out. */
export const MOST_PDF_LINES = 12_000;
export const TOO_LONG_FOR_PDF = `A PDF holds up to ${formatCount(MOST_PDF_LINES)} lines. Choose fewer machines or days, or use CSV.`;

// Small enough to answer quickly, and for the progress bar to move.
const MACHINE_DAYS_A_PART = 2000;

async function fetchInParts(path, { machineIds, from, to }, run, { onPart, ...config }) {
  const { api, signal, onProgress } = run;
  const size = Math.min(LOG_LIMITS.machines, Math.ceil(MACHINE_DAYS_A_PART / daysIn({ from, to })));
  for (let start = 0; start < machineIds.length; start += size) {
    const part = machineIds.slice(start, start + size);
    const { data } = await api.post(path, { from, to, machineIds: part }, { signal, ...config });
    onPart(data, start === 0);
    onProgress(start + part.length);
  }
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
  // Each part starts with the header line, and only some platforms strip its byte-order mark.
  const onPart = (text, isFirst) => {
    const body = isFirst ? text.replace(BYTE_ORDER_MARK, '') : text.slice(text.indexOf('\n') + 1);
    file.append(isFirst ? BYTE_ORDER_MARK + body : body);
  };
  await fetchInParts('/cleaning-log.csv', job, run, { onPart, responseType: 'text' });
  await file.deliver();
}

async function exportPdf(job, run) {
  const logs = [];
  let lines = 0;
  let producedAt;
  const onPart = ({ serverTime, machines }) => {
    producedAt = serverTime;
    logs.push(...machines);
    for (const { entries } of machines) lines += entries.length;
    if (lines > MOST_PDF_LINES) throw new Error(TOO_LONG_FOR_PDF);
  };
  await fetchInParts('/cleaning-log', job, run, { onPart });
  const title = fileName(job);
  await deliverPdf(`${title}.pdf`, logHtml(logs, { ...job, title, producedAt }));
}

export const EXPORTS = { pdf: exportPdf, csv: exportCsv };
