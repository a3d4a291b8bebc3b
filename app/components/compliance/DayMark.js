import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { radius, themedStyles, useTheme } from '../../theme';
import { DAY_LOOKS } from '../../utils/cleaningDays';
import Icon from '../Icon';

/** A day's status as a tile. A remark, or an aborted run on another kind of day, shows in a corner. */
export default function DayMark({ day: { status, aborted, remarks }, size = 30 }) {
  const styles = useStyles();
  const { icon, tone, isSoft, isDashed } = DAY_LOOKS[status];
  const { fill, onFill, soft, text } = useTheme().tones[tone];
  const isFilled = !isSoft && !isDashed;
  const backgroundColor = isFilled ? fill : isSoft ? soft : undefined;
  const corner = (name, color, place) => (
    <View style={[styles.corner, place]}>
      <Icon name={name} size={12} color={color} />
    </View>
  );
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, backgroundColor },
        isDashed && styles.dashed,
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          size={Math.ceil(size / 2) + 1}
          style={{ color: isFilled ? onFill : text }}
        />
      )}
      {aborted > 0 && status !== 'aborted' && corner('slash', 'critical', styles.top)}
      {remarks?.length > 0 && corner('message-square', 'primary', styles.bottom)}
    </View>
  );
}

DayMark.propTypes = { day: PropTypes.object.isRequired, size: PropTypes.number };

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
    dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
    corner: {
      position: 'absolute',
      right: -5,
      padding: 1.5,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    top: { top: -5 },
    bottom: { bottom: -5 },
  }),
);
