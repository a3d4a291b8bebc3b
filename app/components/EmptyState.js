import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space, TONES, useTheme } from '../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** Says why there is nothing and what to do next. `action` holds a Button's props. */
export default function EmptyState({ icon, tone = 'info', title, message, action }) {
  const { soft } = useTheme().tones[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: soft }]}>
        <Icon name={icon} size={32} color={tone} />
      </View>
      <Text variant="heading" level={2} style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(TONES),
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  action: PropTypes.object,
};

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: space.md },
});
