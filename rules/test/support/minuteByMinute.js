// The figures as docs/compliance.md words them, found by looking at every minute in turn. It shares
// no code with the rules. Every time must lie on a whole `step`, and intervals be 4 hours or more.

const HOUR = 3_600_000;
const GRACE = 4 * HOUR;
const QUARTER = HOUR / 4;

const clocks = new Map();
const dayLengths = new Map();

/** The local date and hour, by asking Intl once for each quarter of an hour. */
function wallClock(time, timeZone) {
  if (!clocks.has(timeZone)) {
    const style = { timeZone, dateStyle: 'short', timeStyle: 'short' };
    clocks.set(timeZone, { format: new Intl.DateTimeFormat('sv-SE', style), readings: new Map() });
  }
  const { format, readings } = clocks.get(timeZone);
  const quarter = Math.floor(time / QUARTER);
  if (!readings.has(quarter)) {
    const [date, clock] = format.format(time).split(' ');
    readings.set(quarter, { date, hour: Number(clock.slice(0, 2)) });
  }
  return readings.get(quarter);
}

export const dateAt = (time, zone) => wallClock(time, zone).date;

const holds = (time) => (each) => each.startedAt <= time && time < (each.endedAt ?? Infinity);

function isOpen({ openHours, timezone }, time) {
  if (!openHours) return true;
  const { hour } = wallClock(time, timezone);
  return Number(openHours.slice(0, 2)) <= hour && hour < Number(openHours.slice(6, 8));
}

function lengthOfDay(time, zone) {
  const reading = wallClock(time, zone);
  if (!dayLengths.has(reading)) {
    let length = 0;
    for (let t = time - 26 * HOUR; t < time + 26 * HOUR; t += QUARTER) {
      if (dateAt(t, zone) === reading.date) length += QUARTER;
    }
    dayLengths.set(reading, length);
  }
  return dayLengths.get(reading);
}

const newDay = ({ storeId, timezone }, date) => ({
  ...{ storeId, date, timezone, done: 0, lapses: 0, observedMs: 0, offlineMs: 0 },
  ...{ intervals: 0, most: 0, firstWasOnTime: undefined, expired: new Set() },
});

/** Returns `{days, wasEverOverdue}`: the figures of each store's days that are over. */
export function countByMinute(past, { from, now, step = 60_000 }) {
  const { firstHeartbeat, placements, pauses, problems = [], downtimes = [] } = past;
  const cleaningsAt = new Map();
  for (const { at, result, withdrawnAt } of past.cleanings) {
    if (result === 'complete' && !withdrawnAt) cleaningsAt.set(at, (cleaningsAt.get(at) ?? 0) + 1);
  }
  const placeAt = (time) => placements.find(holds(time));
  const servesAt = (time) =>
    time >= (firstHeartbeat ?? Infinity) && !pauses.some(holds(time)) ? placeAt(time) : undefined;
  const has = (time, type, slot) =>
    problems.some((each) => each.type === type && each.slot === slot && holds(time)(each));

  const days = new Map();
  let latest = {};
  function dayAt(time) {
    const place = placeAt(time);
    const date = dateAt(time, place.timezone);
    if (latest.place === place && latest.day.date === date) return latest.day;
    const key = `${place.storeId} ${date}`;
    if (!days.has(key)) days.set(key, newDay(place, date));
    latest = { place, day: Object.assign(days.get(key), { timezone: place.timezone }) };
    return latest.day;
  }

  let [cleanedAt, countedFrom, lapsedAt, account] = [firstHeartbeat, firstHeartbeat, null, null];
  let wasEverOverdue = false;
  let [dueFor, servedUntil, storeId] = [0, -Infinity, undefined];

  for (let time = from; time <= now; time += step) {
    const [place, serving] = [placeAt(time), servesAt(time)];
    if (place && account && place.accountId !== account) cleanedAt = Math.max(time, firstHeartbeat);
    account = place?.accountId ?? account;
    if (place?.storeId !== storeId) [storeId, servedUntil] = [place?.storeId, -Infinity];
    if (serving) {
      if (time - servedUntil > GRACE) [countedFrom, dueFor] = [cleanedAt, 0];
      servedUntil = time + step;
      const interval = serving.cleaningIntervalHours * HOUR;
      wasEverOverdue ||= time >= cleanedAt + interval + GRACE;
      if (dueFor >= GRACE && time >= countedFrom + interval + GRACE) {
        [countedFrom, dueFor] = [time - GRACE, 0];
        dayAt(countedFrom).lapses++;
        lapsedAt = serving.storeId;
      }
      dueFor = Math.max(0, Math.min(dueFor + step, time + step - countedFrom - interval));
      const day = dayAt(time);
      const aDay = 24 / serving.cleaningIntervalHours;
      day.intervals += (aDay * step) / lengthOfDay(time, serving.timezone);
      day.most = Math.max(day.most, 1, Math.floor(aDay));
      if (isOpen(serving, time) && !downtimes.some(holds(time))) {
        day.observedMs += step;
        if (has(time, 'offline', null)) day.offlineMs += step;
      }
      for (const slot of [1, 2]) {
        if (has(time, 'flavor_expired', slot) && !has(time, 'flavor_empty', slot)) {
          day.expired.add(slot);
        }
      }
    }
    for (let left = cleaningsAt.get(time) ?? 0; left > 0; left--) {
      if (place) dayAt(time).done++;
      if (place) dayAt(time).firstWasOnTime ??= lapsedAt !== place.storeId;
      [cleanedAt, countedFrom, lapsedAt, dueFor] = [time, time, null, 0];
    }
  }

  const isOver = ({ date, timezone }) => date < dateAt(now, timezone);
  const figures = [...days.values()].filter(isOver).map((day) => {
    const { storeId, date, done, lapses, observedMs, offlineMs } = day;
    const whole = Math.floor(day.intervals + 1e-6);
    const expected = Math.min(day.most, Math.max(whole, lapses + (day.firstWasOnTime ? 1 : 0)));
    const credited = Math.max(0, expected - lapses);
    const expiredSlots = day.expired.size;
    return { storeId, date, done, expected, credited, lapses, observedMs, offlineMs, expiredSlots };
  });
  return { days: figures, wasEverOverdue };
}

const keyOf = ({ storeId, date }) => `${storeId} ${date}`;
const FIGURES = 'done expected credited lapses observedMs offlineMs expiredSlots'.split(' ');

/** Days as sorted lines of text, without those on which every figure is 0. */
export const asLines = (days) =>
  days
    .filter((day) => FIGURES.some((figure) => day[figure] !== 0))
    .map((day) => [keyOf(day), ...FIGURES.map((figure) => `${figure} ${day[figure]}`)].join(', '))
    .sort();
