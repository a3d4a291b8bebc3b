import createApi from '../api/createApi.js';
import { isRefusal, statusOf } from '../api/errors.js';
import takeTurns from './takeTurns.js';

/** Sessions that the user has left, kept until the server has ended them too. */
export default function createSignOuts({ endedSessions, adapter }) {
  const inTurn = takeTurns();
  const read = async () => (await endedSessions.read()) ?? [];
  const change = (update) =>
    inTurn(async () => {
      const list = update(await read());
      await (list.length > 0 ? endedSessions.write(list) : endedSessions.clear());
    });

  async function send(credentials) {
    try {
      await createApi({ ...credentials, adapter }).delete('/sessions/current');
    } catch (error) {
      if (statusOf(error) !== 401 && !isRefusal(error)) throw error;
    }
    await change((list) => list.filter(({ token }) => token !== credentials.token));
  }

  return {
    /** Never rejects, and tries the server even if the device cannot keep the token. */
    async add({ server, token }) {
      await Promise.allSettled([change((list) => [...list, { server, token }])]);
      await Promise.allSettled([send({ server, token })]);
    },
    /** Never rejects: what fails is tried at the next call. */
    sendAll: () => Promise.allSettled([read().then((list) => Promise.all(list.map(send)))]),
  };
}
