import { recommendationsFor, recommendationText } from '../../rules/machines/slots';
import { formatDateTime } from './format';
import {
  ageOf,
  CLEANING_LOOKS,
  criticalFirst,
  dotted,
  SLOT_LABELS,
  slotTone,
} from './machineStatus';
import remembered from './remembered';

// What there is to do at a machine. Machine detail, the checklists and their shared text all say it
// in these words.

const RESTOCK_ICONS = { refill: 'droplet', replace: 'repeat', use: 'clock' };

/** One task for each slot that needs something, with all its `advice`. */
function restockTasks(assessment) {
  const bySlot = new Map();
  for (const advice of recommendationsFor(assessment)) {
    const { slot, problem } = advice;
    const task = bySlot.get(slot) ?? { ...advice, kind: 'restock', tone: slotTone(problem) };
    bySlot.set(slot, { ...task, advice: [advice, ...(task.advice ?? [])] });
  }
  return [...bySlot.values()];
}

const hasUnknownLevels = ({ reported, worstSlot, slotSeverities }) =>
  !reported || worstSlot === 'unused' || slotSeverities.includes('unknown');

/**
 * Worst first: `{key, kind, tone, assessment}`. `kind` is reconnect, clean, levels or restock, and
 * the last has its slot's fields too.
 */
export const tasksOf = remembered((assessment) => {
  const { machine, paused, reported, offline, cleaning } = assessment;
  if (paused) return [];
  const tasks = [
    (offline || !reported) && { kind: 'reconnect', tone: offline ? 'critical' : 'neutral' },
    reported && cleaning !== 'ok' && { kind: 'clean', tone: CLEANING_LOOKS[cleaning].tone },
    ...restockTasks(assessment),
    hasUnknownLevels(assessment) && { kind: 'levels', tone: 'neutral' },
  ];
  return criticalFirst(tasks.filter(Boolean)).map((task) => ({
    ...task,
    key: `${machine.id}:${task.slot ?? task.kind}`,
    assessment,
  }));
});

const WORDS = {
  reconnect({ assessment }, now) {
    const relay = assessment.machine.status?.silentRelay;
    return {
      icon: 'wifi-off',
      title: relay ? `Check relay ${relay} first` : 'Check power and network',
      note: assessment.reported
        ? dotted(`Offline ${ageOf(assessment, 'offline', now)}`, relay && 'the machine may be fine')
        : 'No data yet · it has never reported',
    };
  },

  clean({ assessment }, now) {
    const { machine, cleaning, dueAt } = assessment;
    const due = formatDateTime(dueAt, machine.timezone);
    const age = ageOf(assessment, 'cleaning_overdue', now);
    return {
      icon: 'wind',
      title: 'Clean the machine',
      note:
        cleaning === 'due'
          ? `Due since ${due}`
          : dotted(age ? `Overdue ${age}` : 'Overdue', `was due ${due}`),
    };
  },

  levels({ assessment: { machine, slotSeverities } }) {
    const slots = machine.slots.filter((slot, index) => slotSeverities[index] === 'unknown');
    const numbers = slots.map(({ slot }) => slot).join(', ');
    return {
      icon: 'help-circle',
      title: 'Check the flavor levels',
      note: numbers
        ? `Level or flavor unknown in ${slots.length === 1 ? 'slot' : 'slots'} ${numbers}`
        : 'Levels unknown · the machine has reported none',
    };
  },

  restock({ assessment: { machine }, advice, slot, flavorName, quantityPct, problem }) {
    const [title, ...more] = advice.map((each) =>
      recommendationText(each, (time) => formatDateTime(time, machine.timezone)),
    );
    const level = quantityPct === null ? 'level unknown' : `${quantityPct}% left`;
    const state = dotted(SLOT_LABELS[problem], problem !== 'empty' && level);
    return {
      icon: RESTOCK_ICONS[advice[0].kind],
      title,
      note: dotted(
        advice[0].kind === 'use' && `Slot ${slot}`,
        flavorName,
        machine.status.online ? state : `${state} when last online`,
        ...more,
      ),
    };
  },
};

/** `{icon, title, note}`. Dates are slow to write, so this waits until a task is shown. */
export const wordsOf = (task, now) => WORDS[task.kind](task, now);
