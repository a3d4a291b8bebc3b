import { pino } from 'pino';

// Drivers hang connection settings and rows' values on their errors, so only these fields are kept.
const describeError = (error) => ({
  code: error?.code,
  message: error?.message ?? String(error),
  stack: error?.stack,
  ...(error?.cause && { cause: describeError(error.cause) }),
});

/** One JSON object a line. */
export function createLog(level, destination = process.stderr) {
  // A log that cannot be written, as on a full disk, must not end the service.
  destination.on('error', () => {});
  const options = {
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: describeError },
  };
  return pino(options, destination);
}
