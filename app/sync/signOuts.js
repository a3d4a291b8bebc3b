import createApi from '../api/createApi.js';
import { isRefusal, statusOf } from '../api/errors.js';
import createOutbox, { isLaidOver } from './outbox.js';
import takeTurns from './takeTurns.js';
import { openOutboxStorage } from './userStorage.js';

/**
 * Sessions that the user has left. Each is kept until the server has ended it too, and its last
 * act is to send what the user had not yet sent.
 */
export default function createSignOuts(services, isSignedIn) {
  const { endedSessions, storage, adapter, clock, exclusive } = services;
  const inTurn = takeTurns();
  const underWay = new Set();
  const read = async () => (await endedSessions.read()) ?? [];
  const change = (update) =>
    inTurn(async () => {
      const list = update(await read());
      await (list.length > 0 ? endedSessions.write(list) : endedSessions.clear());
    });

  async function sendLastEdits(api, userId) {
    if (isSignedIn(userId)) return;
    const outbox = createOutbox({ storage: openOutboxStorage(storage, userId), api, now: clock });
    await exclusive(outbox.flush);
    await outbox.removeRows(outbox.edits().filter(isLaidOver));
  }

  async function send({ server, token, userId }) {
    if (underWay.has(token)) return;
    underWay.add(token);
    const api = createApi({ server, token, adapter });
    try {
      // What still cannot be sent waits for its author's next sign-in.
      await Promise.allSettled([sendLastEdits(api, userId)]);
      await api.delete('/sessions/current').catch((error) => {
        if (statusOf(error) !== 401 && !isRefusal(error)) throw error;
      });
      await change((list) => list.filter((other) => other.token !== token));
    } finally {
      underWay.delete(token);
    }
  }

  return {
    /** Never rejects, and tries the server even if the device cannot keep the token. */
    async add({ server, token, user }) {
      const ended = { server, token, userId: user.id };
      await Promise.allSettled([change((list) => [...list, ended])]);
      await Promise.allSettled([send(ended)]);
    },
    /** Never rejects: what fails is tried at the next call. */
    sendAll: () => Promise.allSettled([read().then((list) => Promise.all(list.map(send)))]),
  };
}
