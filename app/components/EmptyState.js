import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space, TONES } from '../theme';
import Button from './Button';
import IconBadge from './IconBadge';
import Text from './Text';

/** Says why there is nothing and what to do next. `action` holds a Button's props. */
export default function EmptyState({ icon, tone = 'info', title, message, action }) {
  return (
    <View style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={72} />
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
  text: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: space.md },
});
