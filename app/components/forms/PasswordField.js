import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import FormField from '../FormField';
import Text from '../Text';
import Touchable from '../Touchable';

/** A FormField whose text can be shown, since gloves and glare make for typing errors. */
export default function PasswordField(props) {
  const [isShown, setIsShown] = useState(false);
  const action = isShown ? 'Hide' : 'Show';
  return (
    <View>
      <FormField secureTextEntry={!isShown} enterKeyHint="go" {...props} />
      <Touchable
        aria-label={`${action} what is typed`}
        onPress={() => setIsShown(!isShown)}
        style={styles.toggle}
      >
        <Text variant="label" color="primary">
          {action}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the label's line, so that it never covers the text.
  toggle: {
    position: 'absolute',
    top: -space.lg,
    right: 0,
    minWidth: TOUCH_TARGET + space.md,
    minHeight: TOUCH_TARGET,
    paddingTop: space.lg,
    alignItems: 'flex-end',
  },
});
