import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import List from '../List';

// Left on, the list would keep its first row in view and hide a new worst one above it.
const NO_ANCHOR = { disabled: true };

/** A List whose `controls` and `children` scroll away with it, to leave a small phone its rows. */
export default function ComplianceList({ controls, children, ...list }) {
  return (
    <List
      maintainVisibleContentPosition={NO_ANCHOR}
      ListHeaderComponent={
        <View style={styles.header}>
          {controls}
          {children}
        </View>
      }
      {...list}
    />
  );
}

ComplianceList.propTypes = { controls: PropTypes.node, children: PropTypes.node };

const styles = StyleSheet.create({ header: { gap: space.sm, paddingTop: space.xs } });
