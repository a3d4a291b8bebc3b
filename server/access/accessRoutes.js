import {
  boolean,
  input,
  line,
  listOf,
  machineId,
  noContent,
  orNull,
  record,
  replies,
  string,
  time,
} from '../http/schemas.js';
import { addMachineByCode, setWatched, updateAccess } from './machineAccess.js';

const MOST_IDS = 10_000;

const access = record({
  userId: string,
  machineId,
  watched: boolean,
  muted: boolean,
  mutedUntil: orNull(time),
  addedAt: time,
});

export default function accessRoutes(app, { database, engine, limits }) {
  const add = {
    summary: 'Add a machine by its ID and access code',
    body: input({ machineId: line(200), code: { ...string, maxLength: 200 } }, [
      'machineId',
      'code',
    ]),
    response: replies({ 200: access }),
  };
  app.post('/machine-access', { schema: add }, async (request) => {
    const { session, body } = request;
    await engine.catchUp();
    return limits.addMachine(request, () => addMachineByCode(database, session.userId, body));
  });

  const update = {
    summary: 'Watch a machine, or mute it with or without an end',
    params: input({ machineId }, ['machineId']),
    body: input({ watched: boolean, muted: boolean, mutedUntil: orNull(time) }),
    response: replies({ 200: access }),
  };
  app.patch('/machine-access/:machineId', { schema: update }, async ({ session, params, body }) => {
    // What fell due before this moment is judged by the settings that held then.
    await engine.catchUp();
    return updateAccess(database, session.userId, params.machineId, body);
  });

  const updateMany = {
    summary: 'Watch or unwatch many machines, by default all',
    body: input({ watched: boolean, machineIds: listOf(machineId, MOST_IDS) }, ['watched']),
    response: replies({ 204: noContent }),
  };
  app.patch('/machine-access', { schema: updateMany }, async ({ session, body }, reply) => {
    await engine.catchUp();
    await setWatched(database, session.userId, body);
    return reply.code(204).send();
  });
}
