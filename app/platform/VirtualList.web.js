import PropTypes from 'prop-types';
import { FlatList } from 'react-native';

/** In a browser FlashList mounts hundreds of rows while its screen is hidden. FlatList does not. */
export default function VirtualList({ getItemType, maintainVisibleContentPosition, ...rest }) {
  return <FlatList initialNumToRender={8} maxToRenderPerBatch={6} windowSize={3} {...rest} />;
}

VirtualList.propTypes = {
  getItemType: PropTypes.func,
  maintainVisibleContentPosition: PropTypes.object,
};
