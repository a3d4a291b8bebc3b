import PropTypes from 'prop-types';
import { View } from 'react-native';
import { COLUMNS } from '../../utils/compliance';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import useTableStyles from './tableStyles';

/** A tap on a column sorts by it, and a second tap turns the order round. */
export default function TableHead({ order, onOrder, hasStateColumn }) {
  const styles = useTableStyles();
  return (
    <View style={[styles.head, styles.besideButton]}>
      {Object.entries(COLUMNS).map(([column, { label }]) => {
        const isOn = column === order.column;
        const direction = order.isReversed ? 'descending' : 'ascending';
        return (
          <Touchable
            key={column}
            aria-label={`Sort by ${label}${isOn ? `, now ${direction}` : ''}`}
            onPress={() => onOrder({ column, isReversed: isOn && !order.isReversed })}
            style={[styles.heading, styles[column]]}
          >
            <Text variant="tag" color="primary" style={styles.shrinks}>
              {label}
            </Text>
            {isOn && (
              <Icon name={order.isReversed ? 'arrow-down' : 'arrow-up'} size={14} color="primary" />
            )}
          </Touchable>
        );
      })}
      {hasStateColumn && (
        <View style={[styles.heading, styles.state]}>
          <Text variant="tag" color="primary">
            State
          </Text>
        </View>
      )}
    </View>
  );
}

TableHead.propTypes = {
  order: PropTypes.shape({ column: PropTypes.string, isReversed: PropTypes.bool }).isRequired,
  onOrder: PropTypes.func.isRequired,
  hasStateColumn: PropTypes.bool.isRequired,
};
