import { HOUR, SECOND } from '../../rules/time/units.js';

// A connection that has died says nothing, so only asking finds out. This is one small request.
const PULSE_AFTER = 10 * SECOND;
const RETRY_AFTER = 3 * SECOND;
const POLL_WITHOUT_STREAM = 15 * SECOND;
// With the stream open, a whole sync only makes up for an event that was lost.
const POLL_WITH_STREAM = 60 * SECOND;

/** Syncs now, on each event, at the time that the server asked for, and by polling, until stopped. */
export default function keepLive({ state, session, openEvents }) {
  const sync = (reason) => session.sync({ reason });
  let poll;
  let pulse;
  let nextCheck;
  let isStreaming = false;

  function pollEvery(interval) {
    clearInterval(poll);
    poll = setInterval(sync, interval);
  }

  const unsubscribe = state.subscribe((now, before) => {
    if (now.isSyncing !== before.isSyncing) {
      clearTimeout(pulse);
      const wait = now.error && now.hasNetwork ? RETRY_AFTER : PULSE_AFTER;
      if (!now.isSyncing) pulse = setTimeout(() => sync('pulse'), wait);
    }
    if (now.nextCheck !== before.nextCheck) {
      clearTimeout(nextCheck);
      const inMs = now.nextCheck?.inMs;
      if (inMs < HOUR) nextCheck = setTimeout(sync, Math.max(inMs, SECOND / 4));
    }
  });

  // After a sleep, what is on screen is only a cache again.
  if (session.serverNow() - state.getState().now > 2 * PULSE_AFTER) {
    state.setState({ isConfirmed: false });
  }
  pollEvery(POLL_WITHOUT_STREAM);
  session.syncAfresh();
  const closeStream = openEvents({
    ...session.credentials,
    onEvent: sync,
    onOpen() {
      isStreaming = true;
      pollEvery(POLL_WITH_STREAM);
      // The line works now, whatever became of the requests before.
      if (state.getState().isFailing) session.syncAfresh();
      else sync();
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
    clearTimeout(pulse);
    clearTimeout(nextCheck);
  };
}
