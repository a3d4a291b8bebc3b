import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space, TONES } from '../../theme';
import { formatCount, plural } from '../../utils/format';
import Card from '../Card';
import IconBadge from '../IconBadge';
import Text from '../Text';

export default function IssueTile({ label, count, icon, tone, onPress, style }) {
  return (
    <Card
      aria-label={`${label}, ${plural(count, 'machine')}`}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <Text variant="label">{label}</Text>
      <View style={styles.top}>
        <Text variant="figure" color={count > 0 ? tone : 'muted'}>
          {formatCount(count)}
        </Text>
        <IconBadge icon={icon} tone={count > 0 ? tone : 'neutral'} />
      </View>
    </Card>
  );
}

IssueTile.propTypes = {
  label: PropTypes.string.isRequired,
  count: PropTypes.number.isRequired,
  icon: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(TONES).isRequired,
  onPress: PropTypes.func.isRequired,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  tile: { gap: 2, justifyContent: 'space-between', paddingVertical: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
