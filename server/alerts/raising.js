import { toCondition } from '../../rules/alerts/alertRecord.js';
import { applyChanges, RAISING_MEMORY } from '../../rules/delivery/raising.js';
import { openProblemsAsChanges } from '../../rules/detection/problems.js';
import { loadPreferences } from '../users/preferences.js';
import { groupBy } from '../groupBy.js';
import { prepared, preparedForList } from '../storage/prepared.js';
import { saveAlerts, toAlerts } from './alertTable.js';
import { fileAlerts } from './inboxFiling.js';

const selectAccess = preparedForList((db, machineIds) =>
  db
    .selectFrom('machineAccess')
    .select(['userId', 'machineId', 'watched', 'muted', 'mutedUntil'])
    .where('machineId', 'in', machineIds),
);

const selectRecentAlerts = preparedForList((db, machineIds, param) =>
  db
    .selectFrom('alerts')
    .selectAll()
    .where('machineId', 'in', machineIds)
    .where((eb) => eb.or([eb('resolvedAt', 'is', null), eb('resolvedAt', '>', param('since'))]))
    .orderBy('id'),
);

const saveLastAlertId = prepared((db, param) =>
  db.updateTable('service').set({ lastAlertId: param('lastAlertId') }),
);

/** Each delivery is `{machine, access, changes, alerts}`: one user's share of one machine's news. */
async function raise(tx, deliveries, { isNewcomer = false } = {}) {
  if (deliveries.length === 0) return;
  const userIds = [...new Set(deliveries.map(({ access }) => access.userId))];
  const preferencesOf = await loadPreferences(tx, userIds);
  // IDs follow the clock, so none is used again after a restore: devices remember the old ones.
  tx.service.lastAlertId = Math.max(tx.service.lastAlertId, tx.now * 1000);
  const nextId = () => ++tx.service.lastAlertId;
  const touched = deliveries.flatMap(({ machine, access, changes, alerts }) => {
    const { userId } = access;
    const preferences = preferencesOf.get(userId);
    const recipient = { userId, machine, access, preferences, isNewcomer };
    return applyChanges(alerts, changes, recipient, nextId);
  });
  await saveLastAlertId(tx, tx.service);
  const filed = touched.map((alert) =>
    Object.assign({}, alert, { conditions: alert.members.map(toCondition) }),
  );
  await fileAlerts(tx, filed);
  await saveAlerts(tx, filed);
}

const pairKey = ({ userId, machineId }) => `${userId} ${machineId}`;

/** Turns the condition changes of each `{machine, outcome}` into alerts for all who may see it. */
export async function alertUsers(tx, monitored) {
  const news = new Map();
  let earliest = tx.now;
  for (const { machine, outcome } of monitored) {
    if (outcome.changes.length === 0) continue;
    news.set(machine.id, { machine, changes: outcome.changes });
    earliest = Math.min(earliest, outcome.changes[0].at);
  }
  if (news.size === 0) return;

  const machineIds = [...news.keys()];
  const recent = await selectRecentAlerts(tx, machineIds, { since: earliest - RAISING_MEMORY });
  const recentByPair = groupBy(await toAlerts(tx, recent), pairKey);
  const accessTo = groupBy(await selectAccess(tx, machineIds), ({ machineId }) => machineId);
  const deliveries = machineIds.flatMap((machineId) =>
    (accessTo.get(machineId) ?? []).map((access) => ({
      access,
      alerts: recentByPair.get(pairKey(access)) ?? [],
      ...news.get(machineId),
    })),
  );
  await raise(tx, deliveries);
}

/** Alerts a user, once, to what is already wrong with each newly gained `{machine, state}`. */
export function alertNewcomer(tx, userId, gained) {
  const access = { userId, watched: true, muted: false };
  const deliveries = gained.map(({ machine, state }) => ({
    machine,
    access,
    changes: openProblemsAsChanges(state, tx.now),
    alerts: [],
  }));
  return raise(tx, deliveries, { isNewcomer: true });
}
