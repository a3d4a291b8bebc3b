import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme';
import Text from './Text';

export default function LoadingState({ label = 'Loading' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} accessibilityLabel={label} />
      <Text color="muted">{label}…</Text>
    </View>
  );
}

LoadingState.propTypes = { label: PropTypes.string };

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, padding: space.xxl },
});
