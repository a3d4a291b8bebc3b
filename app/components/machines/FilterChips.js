import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { CHIP_LABELS, countByFilter, FILTER_LABELS } from '../../utils/machineList';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const CHIPS = Object.keys(CHIP_LABELS);

/** A chip's count is the length that the list has, or would have, with that chip on. */
export default function FilterChips({ matches, filters, onToggle }) {
  const counts = useMemo(() => countByFilter(matches, CHIPS), [matches]);
  const chip = (name, props) => (
    <Chip key={name} label={FILTER_LABELS[name]} onPress={() => onToggle(name)} {...props} />
  );
  const finer = filters.filter((name) => !CHIPS.includes(name));
  return (
    // The key scrolls the row back to its start, where a filter from the Dashboard appears.
    <ChipRow key={finer.join()}>
      {finer.map((name) => chip(name, { removable: true, count: matches.length }))}
      {CHIPS.map((name) => chip(name, { selected: filters.includes(name), count: counts[name] }))}
    </ChipRow>
  );
}

FilterChips.propTypes = {
  matches: PropTypes.array.isRequired,
  filters: PropTypes.arrayOf(PropTypes.string).isRequired,
  onToggle: PropTypes.func.isRequired,
};
