import PropTypes from 'prop-types';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useRefreshControl from '../hooks/useRefreshControl';
import VirtualList from '../platform/VirtualList';
import { space } from '../theme';

// In a browser any scroll counts as a drag, so new results would take the focus from a search box.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

const Gap = () => <View style={styles.gap} />;

/**
 * FlashList's props, with the page's margins, gaps between rows and the Screen's refresh. A list
 * that is searched gives a `resultKey` that changes with each search, and its `rowSizes`: see
 * VirtualList.web.js.
 */
export default function List({ contentContainerStyle, ...rest }) {
  const { bottom } = useSafeAreaInsets();
  const margins = { ...styles.content, paddingBottom: bottom + space.xl };
  return (
    <VirtualList
      refreshControl={useRefreshControl()}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_KEYBOARD}
      contentContainerStyle={StyleSheet.flatten([margins, contentContainerStyle])}
      {...rest}
    />
  );
}

List.propTypes = { contentContainerStyle: PropTypes.any };

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm },
  gap: { height: space.md },
});
