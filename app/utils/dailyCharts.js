import { uptimePct } from '../../rules/compliance/rates';
import { cleaningCounts, sumOf } from './compliance';

/** A day's figures from its summaries. What is not known is null, never 0. */
export function dayFigures(summaries) {
  const [done, onlineMs, observedMs, expiredSlots] = [
    'cleaningsDone',
    'onlineMs',
    'observedMs',
    'expiredSlots',
  ].map((field) => sumOf(summaries, field));
  return {
    ...cleaningCounts(summaries),
    // While every machine is silent, nobody knows whether they were cleaned.
    done: done > 0 || onlineMs > 0 ? done : null,
    uptime: uptimePct(onlineMs, observedMs),
    expiredSlots: observedMs > 0 ? expiredSlots : null,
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
