/** Rounded down, so that 100% means that nothing lapsed. Null when there was nothing to judge. */
export const cleaningRate = (credited, judged) =>
  judged > 0 ? Math.floor((100 * credited) / judged) : null;

/** To two decimals. Null when nothing was observed. */
export const uptimePct = (onlineMs, observedMs) =>
  observedMs > 0 ? Math.round((onlineMs / observedMs) * 10_000) / 100 : null;
