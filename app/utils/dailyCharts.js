import { uptimePct } from '../../rules/rates';

export const sumOf = (summaries, field) =>
  summaries.reduce((total, summary) => total + summary[field], 0);

/** One day over all accounts. What is not known is null, never 0. */
export function dayFigures(summaries, date) {
  const own = summaries.filter((summary) => summary.date === date);
  const [onlineMs, observedMs] = [sumOf(own, 'onlineMs'), sumOf(own, 'observedMs')];
  const done = sumOf(own, 'cleaningsDone');
  return {
    // While every machine is silent, nobody knows whether they were cleaned.
    done: done > 0 || onlineMs > 0 ? done : null,
    credited: sumOf(own, 'cleaningsCredited'),
    expected: sumOf(own, 'cleaningsExpected'),
    uptime: uptimePct(onlineMs, observedMs),
    expiredSlots: observedMs > 0 ? sumOf(own, 'expiredSlots') : null,
  };
}

const SECTIONS = 4;

function roundStep(range) {
  const least = Math.max(1, range / SECTIONS);
  const unit = 10 ** Math.floor(Math.log10(least));
  const steps = [1, 2, 2.5, 5, 10].map((factor) => factor * unit).filter(Number.isInteger);
  return steps.find((step) => step >= least);
}

/** Round numbers for a chart's axis. Counts start at 0, and percentages end at 100. */
export function axisFor(values, isPercent) {
  const known = values.filter((value) => value !== null);
  const step = roundStep(isPercent ? 100 - Math.min(100, ...known) : Math.max(0, ...known));
  return { lowest: isPercent ? 100 - step * SECTIONS : 0, step, sections: SECTIONS };
}
