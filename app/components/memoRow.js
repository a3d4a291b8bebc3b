import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { SECOND } from '../../rules/time/units';

// As often as a quiet fleet syncs.
const AGES_MOVE_EVERY = 10 * SECOND;

const withRoughTime = (props) => ({ ...props, now: Math.floor(props.now / AGES_MOVE_EVERY) });

/** `memo` for a row that takes `now`. Each sync moves that on, but the row's ages are in minutes. */
export default function memoRow(Row) {
  return memo(Row, (before, next) => shallow(withRoughTime(before), withRoughTime(next)));
}
