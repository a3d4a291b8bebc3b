import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { SORTS } from '../../utils/machineList';
import Button from '../Button';
import SegmentedTabs from '../SegmentedTabs';
import Sheet from '../Sheet';
import ToggleRow from '../ToggleRow';

const SORT_OPTIONS = Object.entries(SORTS).map(([value, { label }]) => ({ value, label }));

export default function SortButton({ order, onOrder }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const label = `${SORTS[order.sort].label}${order.byStore ? ', grouped' : ''}`;
  return (
    <>
      <Button
        variant="plain"
        icon="sliders"
        label={label}
        aria-label={`Sort and group: ${label}`}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      />
      {isChoosing && (
        <Sheet title="Sort and group" onClose={() => setIsChoosing(false)}>
          <SegmentedTabs
            label="Sort by"
            options={SORT_OPTIONS}
            value={order.sort}
            onChange={(sort) => onOrder({ ...order, sort })}
          />
          <ToggleRow
            label="Group by store"
            description="One visit fixes all of a store's machines."
            value={order.byStore}
            onChange={(byStore) => onOrder({ ...order, byStore })}
          />
          <Button label="Done" onPress={() => setIsChoosing(false)} />
        </Sheet>
      )}
    </>
  );
}

SortButton.propTypes = {
  order: PropTypes.shape({ sort: PropTypes.string, byStore: PropTypes.bool }).isRequired,
  onOrder: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ button: { minHeight: TOUCH_TARGET, marginLeft: 'auto' } });
