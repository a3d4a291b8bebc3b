import PropTypes from 'prop-types';
import { useDeferredValue, useState } from 'react';
import { FlatList, InteractionManager } from 'react-native';

// In a browser, FlatList adds rows only when the page is idle. On a slow computer a turning spinner
// keeps it from ever being so, and the list stops short. With a deadline, it uses timers.
InteractionManager.setDeadline(50);

const BATCHES = { initialNumToRender: 8, maxToRenderPerBatch: 6, windowSize: 3 };
// A phone shows this many cards under a search, and keeps about this many drawn.
const ROWS_IN_VIEW = 4;
const ROWS_KEPT = 24;

function Row({ isInView, children }) {
  const later = useDeferredValue(children);
  return isInView ? children : later;
}

Row.propTypes = { isInView: PropTypes.bool.isRequired, children: PropTypes.node };

/**
 * For a list that is searched. Each new result takes over the first rows of the one before, which
 * costs far less than making new ones, and those out of view follow after the keystroke is drawn.
 * Within one result a row keeps its key, so that the focus moves with it.
 */
function ResultList({ resultKey, keyExtractor, renderItem, ...rest }) {
  const firstPlaces = () => ({
    resultKey,
    byKey: new Map(rest.data.slice(0, ROWS_KEPT).map((row, place) => [keyExtractor(row), place])),
  });
  const [places, setPlaces] = useState(firstPlaces);
  if (places.resultKey !== resultKey) setPlaces(firstPlaces());
  const keyOf = (row) => {
    const key = keyExtractor(row);
    return places.byKey.has(key) ? `place ${places.byKey.get(key)}` : `row ${key}`;
  };
  return (
    <FlatList
      {...BATCHES}
      initialNumToRender={ROWS_IN_VIEW}
      maxToRenderPerBatch={ROWS_IN_VIEW}
      keyExtractor={keyOf}
      renderItem={(info) => <Row isInView={info.index < ROWS_IN_VIEW}>{renderItem(info)}</Row>}
      {...rest}
    />
  );
}

ResultList.propTypes = {
  resultKey: PropTypes.string.isRequired,
  keyExtractor: PropTypes.func.isRequired,
  renderItem: PropTypes.func.isRequired,
};

/** In a browser FlashList mounts hundreds of rows while its screen is hidden. FlatList does not. */
export default function VirtualList({ getItemType, maintainVisibleContentPosition, ...rest }) {
  return 'resultKey' in rest ? <ResultList {...rest} /> : <FlatList {...BATCHES} {...rest} />;
}

VirtualList.propTypes = {
  getItemType: PropTypes.func,
  maintainVisibleContentPosition: PropTypes.object,
};
