import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { TONES, useTheme } from '../theme';
import Icon from './Icon';

/** An icon on a tinted disc. */
export default function IconBadge({ icon, tone, size = 36 }) {
  const { soft } = useTheme().tones[tone];
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: soft };
  return (
    <View style={[styles.badge, disc]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

IconBadge.propTypes = {
  icon: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(TONES).isRequired,
  size: PropTypes.number,
};

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
