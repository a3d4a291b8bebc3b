import { MOST_REMARK_LENGTH } from '../../rules/compliance/figureRequests.js';
import {
  newRemark,
  NO_SUCH_DAY,
  placeOn,
  remarkFault,
  toRemarkRecord,
} from '../../rules/compliance/remarks.js';
import { signatureOf } from '../../rules/teamwork/teamwork.js';
import { invalidInput, notFound } from '../errors.js';
import { input, line, machineId, replies, string } from '../http/schemas.js';
import { firstKnownAt, listPlaces } from './places.js';
import { date, name, remark } from './schemas.js';

async function addRemark(tx, { userId, machineId }, given) {
  const { db, now } = tx;
  const { accountId, storeNumber } = given;
  const scope = { userId, machineIds: [machineId], accountId, storeNumber };
  const places = await listPlaces(tx, scope, [firstKnownAt(0)]);
  const place = placeOn(given.date, places, now);
  if (!place) throw notFound(NO_SUCH_DAY);

  const ofMachine = db.selectFrom('remarks').selectAll().where('machineId', '=', machineId);
  const own = ofMachine.where('userId', '=', userId).where('id', '=', given.id);
  const sentBefore = await own.executeTakeFirst();
  if (sentBefore) return sentBefore;

  const users = db.selectFrom('users').select(['id', 'name', 'email']);
  const user = await users.where('id', '=', userId).executeTakeFirstOrThrow();
  const added = newRemark(given, place, signatureOf(user), now);
  const fault = remarkFault(added, await ofMachine.where('day', '=', added.day).execute());
  if (fault) throw invalidInput(fault);
  await db.insertInto('remarks').values(added).execute();
  return added;
}

export default function remarkRoutes(app, { database }) {
  const schema = {
    summary: "Explain a day in a machine's cleaning log. It changes no figure",
    params: input({ id: machineId }, ['id']),
    body: input(
      {
        id: { ...line(100), minLength: 1 },
        date,
        text: { ...string, maxLength: MOST_REMARK_LENGTH },
        accountId: name,
        storeNumber: name,
      },
      ['id', 'date', 'text'],
    ),
    response: replies({ 201: remark }),
  };
  app.post('/machines/:id/remarks', { schema }, async ({ session, params, body }, reply) => {
    const target = { userId: session.userId, machineId: params.id };
    const stored = await database.write((tx) => addRemark(tx, target, body));
    reply.code(201);
    return toRemarkRecord(stored);
  });
}
