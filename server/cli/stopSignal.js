const SIGNALS = ['SIGINT', 'SIGTERM'];
// Requests get 10 s. The rest is for a database that does not answer.
const LONGEST_STOP_MS = 20_000;

/** Resolves when the process is asked to stop, and ends it if stopping then takes too long. */
export async function stopSignal(log) {
  const signal = await new Promise((resolve) =>
    SIGNALS.forEach((each) => process.once(each, resolve)),
  );
  log.info({ signal }, 'stopping');
  const giveUp = () => {
    log.error('could not stop in time; everything that was acknowledged is stored');
    process.exit(1);
  };
  setTimeout(giveUp, LONGEST_STOP_MS).unref();
}
