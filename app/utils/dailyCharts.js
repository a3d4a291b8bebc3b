const NO_FIGURES = { done: null, credited: 0, expected: 0, uptime: null, expiredSlots: null };

/** A day's figures from the combined summaries. What is not known is null, never 0. */
export function dayFigures(summaries, date) {
  const summary = summaries.find((each) => each.date === date);
  if (!summary) return NO_FIGURES;
  const { cleaningsDone, onlineMs, observedMs } = summary;
  return {
    // While every machine is silent, nobody knows whether they were cleaned.
    done: cleaningsDone > 0 || onlineMs > 0 ? cleaningsDone : null,
    credited: summary.cleaningsCredited,
    expected: summary.cleaningsExpected,
    uptime: summary.uptimePct,
    expiredSlots: observedMs > 0 ? summary.expiredSlots : null,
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
