import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Box from '../platform/Box';
import { radius, themedStyles, TOUCH_TARGET } from '../theme';
import { formatCount } from '../utils/format';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A filter that is on or off. A `removable` one is always on, and a tap takes it away. */
export default function Chip({ label, count, selected = false, removable, onPress }) {
  const styles = useStyles();
  const isOn = selected || removable;
  const color = isOn ? 'onSelected' : 'text';
  const name = count === undefined ? label : `${label}, ${formatCount(count)}`;
  const meaning = removable
    ? { 'aria-label': `Remove filter ${name}` }
    : { role: 'checkbox', 'aria-checked': selected, 'aria-label': name };
  return (
    <Touchable onPress={onPress} style={styles.target} {...meaning}>
      <Box style={[styles.chip, isOn && styles.on]}>
        {selected && !removable && <Icon name="check" size={14} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="detail" color={isOn ? color : 'muted'}>
            {formatCount(count)}
          </Text>
        )}
        {removable && <Icon name="x" size={16} color={color} />}
      </Box>
    </Touchable>
  );
}

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  count: PropTypes.number,
  selected: PropTypes.bool,
  removable: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

const useStyles = themedStyles(({ colors, tones }) =>
  StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.card },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 36,
      paddingHorizontal: 10,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: tones.neutral.fill,
      backgroundColor: colors.card,
    },
    on: { backgroundColor: colors.selected, borderColor: colors.selected },
  }),
);
