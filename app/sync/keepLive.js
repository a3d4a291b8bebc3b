import { HOUR, SECOND } from '../../rules/time/units.js';

const POLL_WITHOUT_STREAM = 15 * SECOND;
// With the stream open, polling only moves the clock that the screens go by.
const POLL_WITH_STREAM = 60 * SECOND;

/** Syncs now, on each event, at the time that the server asked for, and by polling, until stopped. */
export default function keepLive({ store, session, openEvents }) {
  const sync = (reason) => session.sync({ reason });
  let poll;
  let nextCheck;
  let isStreaming = false;

  function pollEvery(interval) {
    clearInterval(poll);
    poll = setInterval(sync, interval);
  }

  const unsubscribe = store.subscribe((state, before) => {
    if (state.nextCheck === before.nextCheck) return;
    clearTimeout(nextCheck);
    if (state.nextCheck?.inMs < HOUR) {
      nextCheck = setTimeout(sync, Math.max(state.nextCheck.inMs, SECOND / 4));
    }
  });

  pollEvery(POLL_WITHOUT_STREAM);
  sync();
  const closeStream = openEvents({
    ...session.credentials,
    onEvent: sync,
    onOpen() {
      isStreaming = true;
      pollEvery(POLL_WITH_STREAM);
      sync();
    },
    onClose() {
      if (!isStreaming) return;
      isStreaming = false;
      pollEvery(POLL_WITHOUT_STREAM);
      sync();
    },
  });

  return () => {
    closeStream();
    unsubscribe();
    clearInterval(poll);
    clearTimeout(nextCheck);
  };
}
