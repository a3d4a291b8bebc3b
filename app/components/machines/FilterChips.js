import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { CHIP_LABELS, countByFilter, FILTER_LABELS } from '../../utils/machineList';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const CHIPS = Object.keys(CHIP_LABELS);

/** A chip's count is the length that the list has, or would have, with that chip on. */
export default function FilterChips({ matches, filters, userId, onToggle, children }) {
  const counts = useMemo(() => countByFilter(matches, CHIPS, userId), [matches, userId]);
  const chip = (name, props) => (
    <Chip key={name} label={FILTER_LABELS[name]} onPress={() => onToggle(name)} {...props} />
  );
  const finer = filters.filter((name) => !CHIPS.includes(name));
  return (
    <ChipRow>
      {finer.map((name) => chip(name, { removable: true, count: matches.length }))}
      {CHIPS.map((name) => chip(name, { selected: filters.includes(name), count: counts[name] }))}
      {children}
    </ChipRow>
  );
}

FilterChips.propTypes = {
  matches: PropTypes.array.isRequired,
  filters: PropTypes.arrayOf(PropTypes.string).isRequired,
  userId: PropTypes.string,
  onToggle: PropTypes.func.isRequired,
  children: PropTypes.node,
};
