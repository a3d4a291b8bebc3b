import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

export default function SegmentedTabs({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? 'onSelected' : 'primary'} style={styles.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

SegmentedTabs.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({ value: PropTypes.any, label: PropTypes.string }))
    .isRequired,
  value: PropTypes.any,
  onChange: PropTypes.func.isRequired,
  style: PropTypes.any,
};

const useStyles = themedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    tabs: {
      flexDirection: 'row',
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: `0 0 0 1px ${colors.hairline}, ${shadows.card}`,
    },
    tab: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      padding: space.xs,
      borderRadius: radius.card,
    },
    selected: { backgroundColor: colors.selected },
    text: { textAlign: 'center' },
  }),
);
