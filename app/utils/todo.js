import { isCriticalSlot, recommendationsFor } from '../../rules/machines/slots';
import { formatAgo, formatDateTime } from './format';
import { CLEANING_LOOKS, criticalFirst, silenceOf, SLOT_LABELS, slotTone } from './machineStatus';
import { adviceText, levelText } from './restock';

const RESTOCK_ICONS = { refill: 'droplet', replace: 'repeat', use: 'clock' };

function restockTodo(recommendation, machine) {
  const { kind, slot, flavorName, problem } = recommendation;
  const state = isCriticalSlot(problem) ? SLOT_LABELS[problem] : null;
  return {
    key: `${kind} ${slot}`,
    isRestock: true,
    icon: RESTOCK_ICONS[kind],
    tone: slotTone(problem),
    title: adviceText(recommendation, machine),
    note: [kind === 'use' && `Slot ${slot}`, flavorName, state ?? levelText(recommendation)]
      .filter(Boolean)
      .join(' · '),
  };
}

/** What to do at a machine, worst first: `{key, icon, tone, title, note, isRestock}`. */
export function todoFor(assessment, now) {
  const { machine, offline, cleaning, dueAt } = assessment;
  const todo = [];
  if (offline) {
    todo.push({
      key: 'reconnect',
      icon: 'wifi-off',
      tone: 'critical',
      title: 'Check power and network',
      note: `Offline ${silenceOf(assessment, now)}`,
    });
  }
  if (cleaning !== 'ok') {
    const { label, tone } = CLEANING_LOOKS[cleaning];
    todo.push({
      key: 'clean',
      icon: 'wind',
      tone,
      title: 'Clean the machine',
      note:
        cleaning === 'overdue'
          ? `${label} · was due ${formatAgo(dueAt, now)}`
          : `${label} since ${formatDateTime(dueAt, machine.timezone)}`,
    });
  }
  const restock = recommendationsFor(machine.slots, now).map((one) => restockTodo(one, machine));
  return criticalFirst([...todo, ...restock]);
}
