import PropTypes from 'prop-types';
import { View } from 'react-native';
import useLayout from '../../hooks/useLayout';
import { plural } from '../../utils/format';
import { storeName } from '../../utils/machineStatus';
import { OFFENDER_COLUMNS } from '../../utils/offenders';
import useTableStyles from '../compliance/tableStyles';
import Text from '../Text';
import Touchable from '../Touchable';

export default function OffenderRow({ row, sort, isOutdated, onOpen }) {
  const styles = useTableStyles();
  const { isWide } = useLayout();
  const title = row.machineId ?? storeName(row);
  const about = [
    row.machineId ? storeName(row) : plural(row.machines, 'machine'),
    row.siteName,
    row.machineId && !row.isCurrent && 'no longer there',
  ].filter(Boolean);
  const name = (
    <View style={isWide ? styles.name : styles.nameAbove}>
      <Text variant="label">{title}</Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {about.join(' · ')}
      </Text>
    </View>
  );
  return (
    <Touchable
      testID="offender-row"
      aria-busy={isOutdated}
      onPress={() => onOpen(row)}
      style={[styles.offender, isOutdated && styles.outdated]}
    >
      {!isWide && name}
      <View style={styles.measures}>
        {isWide && name}
        {Object.entries(OFFENDER_COLUMNS).map(([measure, { label, text }]) => (
          <View
            key={measure}
            role="img"
            aria-label={`${label} ${row[measure] ? text(row[measure]) : 'none'}`}
            style={styles.measure}
          >
            <Text
              variant={measure === sort ? 'label' : 'detail'}
              color={measure === sort && row[measure] ? 'critical' : 'text'}
              style={styles.centred}
            >
              {text(row[measure])}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

OffenderRow.propTypes = {
  row: PropTypes.object.isRequired,
  sort: PropTypes.string.isRequired,
  isOutdated: PropTypes.bool,
  onOpen: PropTypes.func.isRequired,
};
