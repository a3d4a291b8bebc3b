import { invalidInput } from '../errors.js';

const FAULTS_SHOWN = 20;

/** Throws the first of these sentences, a line each, if there are any. */
export function refuseFaults(faults) {
  if (faults.length === 0) return;
  const more = faults.length - FAULTS_SHOWN;
  const lines = [
    ...faults.slice(0, FAULTS_SHOWN),
    ...(more > 0 ? [`…and ${more} more faults`] : []),
  ];
  throw invalidInput(lines.join('\n'));
}
