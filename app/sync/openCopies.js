import createCache from './cache.js';
import { copyOf, layOver } from './edits/kinds.js';
import createFleetCopy from './fleetCopy.js';
import createInboxCopy from './inboxCopy.js';
import { isLaidOver } from './outbox.js';

function createPreferencesCopy(api, saved = null) {
  let preferences = saved;
  return {
    async pull() {
      const { data } = await api.get('/preferences');
      if (JSON.stringify(data) !== JSON.stringify(preferences)) preferences = data;
    },
    snapshot: () => preferences,
  };
}

/** The device's copies of the server's data. They hold only its word: edits are laid over them. */
export default async function openCopies({ api, storage, clock, giveWay }) {
  const cache = createCache(storage, giveWay);
  // A cache that cannot be read is fetched again.
  const saved = await cache.load().catch(() => null);
  const fleet = createFleetCopy({ api, clock, saved: saved?.fleet });
  const inbox = createInboxCopy(api, saved?.inbox);
  const preferences = createPreferencesCopy(api, saved?.preferences);

  const views = {
    fleet: fleet.view,
    inbox: (edits) => layOver('inbox', inbox.view(), edits),
    preferences: (edits) => ({
      preferences: preferences.snapshot() && layOver('preferences', preferences.snapshot(), edits),
    }),
  };

  return {
    fleet,
    inbox,
    preferences,

    /** The part of the app's state that one copy owns. */
    view: (name, edits) =>
      views[name](edits.filter((edit) => isLaidOver(edit) && copyOf(edit) === name)),

    save: () =>
      cache.save({
        fleet: fleet.snapshot(),
        inbox: inbox.snapshot(),
        preferences: preferences.snapshot(),
      }),
  };
}
