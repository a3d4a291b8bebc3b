import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, InteractionManager, useWindowDimensions } from 'react-native';
import useSettled from '../hooks/useSettled';

// In a browser, FlatList adds rows only when the page is idle. On a slow computer a turning spinner
// keeps it from ever being so, and the list stops short. With a deadline, it uses timers.
InteractionManager.setDeadline(50);

const BATCHES = { initialNumToRender: 8, maxToRenderPerBatch: 6, windowSize: 3 };
const FEWEST_ROWS = 2;
const MOST_ROWS_AHEAD = 40;

/**
 * For a list that is searched. Each new result takes over the rows in view, which costs far less
 * than making new ones, and gets the rest once the typing pauses. Within one result a row keeps its
 * key, so that the focus moves with it.
 */
function ResultList({ resultKey, rowSizes, data, keyExtractor, contentContainerStyle, ...rest }) {
  const { height } = useWindowDimensions();
  const inView = Math.max(FEWEST_ROWS, Math.round((height - rowSizes.top) / rowSizes.height));
  const firstRows = data.slice(0, inView);
  const newResult = () => ({
    resultKey,
    places: new Map(firstRows.map((row, place) => [keyExtractor(row), place])),
  });
  const [result, setResult] = useState(newResult);
  if (result.resultKey !== resultKey) setResult(newResult());
  const isSettled = useSettled(result) === result;
  const keyOf = (row) => {
    const key = keyExtractor(row);
    return result.places.has(key) ? `place ${result.places.get(key)}` : `row ${key}`;
  };
  // Room for rows that are still to come, or a swipe straight after the typing would go nowhere.
  const minHeight = (Math.min(data.length, MOST_ROWS_AHEAD) * rowSizes.height) / 2;
  return (
    <FlatList
      {...BATCHES}
      data={isSettled ? data : firstRows}
      initialNumToRender={inView}
      // A key that is pressed during a batch waits for it.
      maxToRenderPerBatch={2}
      keyExtractor={keyOf}
      contentContainerStyle={[contentContainerStyle, { minHeight }]}
      {...rest}
    />
  );
}

ResultList.propTypes = {
  resultKey: PropTypes.string.isRequired,
  /** Roughly how far down the window the rows begin, and how high each is. */
  rowSizes: PropTypes.shape({ top: PropTypes.number, height: PropTypes.number }).isRequired,
  data: PropTypes.array.isRequired,
  keyExtractor: PropTypes.func.isRequired,
  contentContainerStyle: PropTypes.any,
};

/** In a browser FlashList mounts hundreds of rows while its screen is hidden. FlatList does not. */
export default function VirtualList({ getItemType, maintainVisibleContentPosition, ...rest }) {
  return 'resultKey' in rest ? <ResultList {...rest} /> : <FlatList {...BATCHES} {...rest} />;
}

VirtualList.propTypes = {
  getItemType: PropTypes.func,
  maintainVisibleContentPosition: PropTypes.object,
};
