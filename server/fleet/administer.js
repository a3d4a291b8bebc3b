import { codeScope } from '../../rules/access/grants.js';
import { endEveryonesGrants } from '../access/grants.js';
import { reconcile, stampMachines } from '../access/reconcile.js';
import { hashAccessCode, hashToken, newAccessCode, newToken } from '../users/secrets.js';
import { planImport } from './importPlan.js';
import { beginImport, toSteps } from './importSteps.js';
import { readFleet, requireMachine } from './machineTable.js';
import { takeOutOfService } from './placing.js';

/** Gives a new machine both secrets, and one that goes to another account a new code. */
function makeSecrets({ machine, isAdded, changesHands }) {
  if (!isAdded && !changesHands) return [];
  const secrets = { id: machine.id, accessCode: newAccessCode(), reportToken: null };
  machine.accessCodeHash = hashAccessCode(machine.id, secrets.accessCode);
  if (isAdded) machine.reportTokenHash = hashToken((secrets.reportToken = newToken('machine')));
  return [secrets];
}

/**
 * Adds, updates and moves machines, all or nothing. Returns the plan (see `planImport`) with
 * `added`: the secrets that it made, known only here. If `handOver(added)` fails, nothing changes.
 */
export async function importMachines(database, rows, { corrects, handOver, onProgress } = {}) {
  const run = await beginImport(database);
  const plan = planImport(rows, await readFleet(database), { corrects });
  const added = plan.changes.flatMap(makeSecrets);
  const machines = plan.changes.map(({ machine }) => machine);
  const steps = [
    ...toSteps('renamings', plan.renamings),
    ...toSteps(corrects ? 'corrections' : 'machines', machines),
  ];
  await run(steps, { beforeAccepting: () => handOver?.(added), onProgress });
  return { ...plan, added };
}

async function updateMachine(tx, id, update) {
  await requireMachine(tx, id);
  await tx.db.updateTable('machines').set(update).where('id', '=', id).execute();
  await stampMachines(tx, [id], tx);
}

/** Returns the new code. Those who had the machine only by the old one lose it. */
export const rotateAccessCode = (database, id) =>
  database.write(async (tx) => {
    const code = newAccessCode();
    await updateMachine(tx, id, { accessCodeHash: hashAccessCode(id, code) });
    await endEveryonesGrants(tx, [codeScope(id)]);
    await reconcile(tx, [id]);
    return code;
  });

export const rotateReportToken = (database, id) =>
  database.write(async (tx) => {
    const token = newToken('machine');
    await updateMachine(tx, id, { reportTokenHash: hashToken(token) });
    return token;
  });

/** Takes a machine out of service. Its cleaning log stays. */
export const removeMachine = (database, id) =>
  database.write(async (tx) => {
    await requireMachine(tx, id);
    await takeOutOfService(tx, id);
  });
