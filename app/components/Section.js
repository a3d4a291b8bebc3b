import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Text from './Text';

/** A heading over its content, with a pill or a plain button as its `accessory`. */
export default function Section({ title, accessory, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.head}>
        <Text variant="heading" level={2} style={styles.title}>
          {title}
        </Text>
        {accessory && <View>{accessory}</View>}
      </View>
      {children}
    </View>
  );
}

Section.propTypes = {
  title: PropTypes.string.isRequired,
  accessory: PropTypes.node,
  style: PropTypes.any,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
