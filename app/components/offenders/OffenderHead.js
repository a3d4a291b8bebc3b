import PropTypes from 'prop-types';
import { View } from 'react-native';
import useLayout from '../../hooks/useLayout';
import { OFFENDER_COLUMNS } from '../../utils/offenders';
import useTableStyles from '../compliance/tableStyles';
import Text from '../Text';
import Touchable from '../Touchable';

/** A tap on a measure ranks by it, worst first. */
export default function OffenderHead({ sort, onSort }) {
  const styles = useTableStyles();
  const { isWide } = useLayout();
  return (
    <View role="radiogroup" aria-label="Rank by" style={[styles.head, styles.measures]}>
      {isWide && <View style={styles.name} />}
      {Object.entries(OFFENDER_COLUMNS).map(([measure, { label }]) => {
        const isOn = measure === sort;
        return (
          <Touchable
            key={measure}
            role="radio"
            aria-checked={isOn}
            onPress={() => onSort(measure)}
            style={[styles.heading, styles.measure, isOn && styles.ranked]}
          >
            <Text
              variant="tag"
              color={isOn ? 'onSelected' : 'primary'}
              maxFontSizeMultiplier={1.2}
              style={styles.centred}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

OffenderHead.propTypes = { sort: PropTypes.string.isRequired, onSort: PropTypes.func.isRequired };
