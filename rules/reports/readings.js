import { DAY, MINUTE, toIso } from '../time/units.js';

const TRUSTED_AHEAD = 5 * MINUTE;
const TRUSTED_BEHIND = DAY;

/** How far a machine's own clock is ahead: 0 when it is trusted, null when no report tells. */
function clockErrorOf(statedTimes, arrivedAt) {
  if (statedTimes.every((at) => at === null)) return null;
  const error = Math.max(...statedTimes.map((at) => at ?? arrivedAt)) - arrivedAt;
  return error > TRUSTED_AHEAD || error < -TRUSTED_BEHIND ? error : 0;
}

// Most machines already send this form, and formatting a date is the dearest step of a report.
const isCanonical = (iso) => iso.length === 24 && iso[19] === '.' && iso[23] === 'Z';

function toPercent(value, describe) {
  if (value === undefined || value === null) return value;
  if (value < 0 || value > 100) describe(value);
  return Math.round(Math.min(100, Math.max(0, value)));
}

function toSlotReading({ slot, flavorName, quantityPct, expiresAt, parLevelPct }, notice) {
  const clamped = (value) => notice(`slot ${slot}: ${value}% is outside 0-100 and was clamped`);
  return {
    slot,
    flavorName: flavorName === undefined ? undefined : flavorName?.trim() || null,
    quantityPct: toPercent(quantityPct, clamped),
    expiresAt: expiresAt && !isCanonical(expiresAt) ? toIso(Date.parse(expiresAt)) : expiresAt,
    parLevelPct: toPercent(parLevelPct, clamped),
  };
}

function toCleanings({ machineId, cleanings }, shift, arrivedAt, notice) {
  return (cleanings ?? []).flatMap(({ at, durationMin: minutes = null, result }) => {
    const statedAt = Date.parse(at);
    if (statedAt - shift > arrivedAt + TRUSTED_AHEAD) {
      notice(`a cleaning dated ${at} is in the future and was left out`);
      return [];
    }
    const durationMin = minutes === null ? null : Math.round(minutes);
    const timing = shift === 0 ? 'stated' : 'corrected';
    const times = { statedAt, at: statedAt - shift, timing, receivedAt: arrivedAt };
    return { machineId, id: String(statedAt), ...times, durationMin, result };
  });
}

/**
 * Turns the valid reports of one request into readings on the server's clock.
 * `onNotice(machineId, text)` hears of each value that was clamped or left out.
 */
export function toReadings(reports, { arrivedAt, fromRelay, onNotice = () => {} }) {
  const statedTimes = reports.map(({ at }) => (at ? Date.parse(at) : null));
  const clockErrorMs = fromRelay ? null : clockErrorOf(statedTimes, arrivedAt);
  const shift = clockErrorMs ?? 0;
  return reports.map((report, index) => {
    const notice = (text) => onNotice(report.machineId, text);
    const stated = statedTimes[index];
    const at = stated === null ? arrivedAt : Math.min(stated - shift, arrivedAt);
    return {
      machineId: report.machineId,
      at,
      heartbeat: fromRelay ? at : arrivedAt,
      clockErrorMs,
      cleanings: toCleanings(report, shift, arrivedAt, notice),
      slots: (report.slots ?? []).map((slot) => toSlotReading(slot, notice)),
    };
  });
}

/** What makes a cleaning the same one when it is sent again. */
export const cleaningKey = ({ machineId, id }) => `${id} ${machineId}`;
