import fc from 'fast-check';

/** Checks a property with a fixed seed, so that a failure repeats. VMM_SEED tries another. */
export const holds = (property, numRuns = 300) =>
  fc.assert(property, { seed: Number(process.env.VMM_SEED ?? 1), numRuns });
