import {
  LONGEST_CLEANING_MIN,
  LONGEST_NOTE,
  LONGEST_REASON,
} from '../../rules/teamwork/teamwork.js';
import { TIMELINE_CURSOR } from '../../rules/teamwork/timeline.js';
import { invalidInput } from '../errors.js';
import {
  boolean,
  input,
  line,
  listOf,
  machineId,
  orNull,
  prose,
  record,
  replies,
  string,
  time,
} from '../http/schemas.js';
import { claimMachine, releaseMachine } from './claims.js';
import { recordCleaning, withdrawCleaning } from './handCleanings.js';
import { addNote, listNotes } from './notes.js';
import { pauseMachine, resumeMachine } from './pauses.js';
import { claim, cleaning, notes, pause, timelineEntry } from './schemas.js';
import { readTimeline } from './timeline.js';

const clientId = { ...line(64), minLength: 1, description: 'Makes a retry harmless' };

// Each `run` gets the database, the `{userId, machineId}` that it acts for, and the request.
const ROUTES = {
  'PUT claim': {
    summary: "Put the user's name on a machine, taking it over if need be",
    querystring: input({ seen: line(64) }),
    reply: record({ claim }),
    run: (database, target, { query }) => claimMachine(database, target, query.seen),
  },
  'DELETE claim': {
    summary: "Release the user's own claim",
    reply: record({ claim }),
    run: releaseMachine,
  },
  'PUT pause': {
    summary: "Take a machine, or the user's machines at its store, out of service",
    body: input({ until: time, reason: prose(LONGEST_REASON), wholeStore: boolean }, [
      'until',
      'reason',
    ]),
    reply: record({ pause }),
    run: (database, target, { body }) =>
      pauseMachine(database, target, { ...body, until: Date.parse(body.until) }),
  },
  'DELETE pause': {
    summary: 'End a pause now',
    querystring: input({ wholeStore: boolean, seenAt: time }),
    reply: record({ pause }),
    run: (database, target, { query }) => resumeMachine(database, target, query),
  },
  'GET notes': {
    summary: "A machine's latest notes, newest first",
    reply: record({ notes }),
    run: listNotes,
  },
  'POST notes': {
    summary: 'Add a note',
    body: input({ id: clientId, text: prose(LONGEST_NOTE), at: time }, ['id', 'text']),
    reply: record({ notes }),
    run: (database, target, { body }) => addNote(database, target, body),
  },
  'POST cleanings': {
    summary: 'Record a cleaning that was done by hand',
    body: input(
      {
        id: clientId,
        at: time,
        durationMin: orNull({ type: 'number', minimum: 0, maximum: LONGEST_CLEANING_MIN }),
        note: orNull(prose(LONGEST_NOTE)),
      },
      ['id', 'at'],
    ),
    reply: cleaning,
    run: (database, target, { body }) =>
      recordCleaning(database, target, { ...body, at: Date.parse(body.at) }),
  },
  'DELETE cleanings/:cleaningId': {
    summary: 'Withdraw a cleaning that the user recorded. It stays in the log, struck out',
    params: input({ id: machineId, cleaningId: clientId }, ['id', 'cleaningId']),
    reply: cleaning,
    run: (database, target, { params }) => withdrawCleaning(database, target, params.cleaningId),
  },
  'GET timeline': {
    summary: "A machine's problems, claims, notes, pauses and hand cleanings, newest first",
    querystring: input({ cursor: line(64) }),
    reply: record({ entries: listOf(timelineEntry), nextCursor: orNull(string) }),
    run(database, target, { query: { cursor } }) {
      if (!cursor || TIMELINE_CURSOR.test(cursor)) return readTimeline(database, target, cursor);
      throw invalidInput('cursor must be the nextCursor of an earlier page');
    },
  },
};

export default function teamworkRoutes(app, { database, engine }) {
  const params = input({ id: machineId }, ['id']);
  for (const [name, { reply, run, ...described }] of Object.entries(ROUTES)) {
    const [method, path] = name.split(' ');
    app.route({
      method,
      url: `/machines/:id/${path}`,
      schema: { params, ...described, response: replies({ 200: reply }) },
      async handler(request) {
        await engine.catchUp();
        const target = { userId: request.session.userId, machineId: request.params.id };
        return run(database, target, request);
      },
    });
  }
}
