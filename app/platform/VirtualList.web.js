import PropTypes from 'prop-types';
import { FlatList, InteractionManager } from 'react-native';

// In a browser, FlatList adds rows only when the page is idle. On a slow computer a turning spinner
// keeps it from ever being so, and the list stops short. With a deadline, it uses timers.
InteractionManager.setDeadline(50);

/** In a browser FlashList mounts hundreds of rows while its screen is hidden. FlatList does not. */
export default function VirtualList({ getItemType, maintainVisibleContentPosition, ...rest }) {
  return <FlatList initialNumToRender={8} maxToRenderPerBatch={6} windowSize={3} {...rest} />;
}

VirtualList.propTypes = {
  getItemType: PropTypes.func,
  maintainVisibleContentPosition: PropTypes.object,
};
