import { useState } from 'react';
import { PERIODS } from '../../rules/compliance/summaries';
import { addDays } from '../../rules/time/days';

/**
 * The day or week on view, which ends on `date`. At `home` it follows the calendar. A step that
 * `max` cuts short still counts as a whole one, so that stepping back returns to the same week.
 */
export default function usePeriod(period, { home, min, max, initial = null }) {
  const [chosen, setChosen] = useState(initial);
  const wanted = chosen === null || chosen < min ? home : chosen;
  const date = wanted > max ? max : wanted;
  const goTo = (next) => setChosen(next === home ? null : next);
  const step = (sign) => () => goTo(addDays(wanted, sign * PERIODS[period].length));
  return {
    period,
    date,
    isHome: wanted === home,
    goTo,
    previous: date <= min ? undefined : step(-1),
    next: date >= max ? undefined : step(1),
  };
}
