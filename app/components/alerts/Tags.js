import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Box from '../../platform/Box';
import { space } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

/** A wrapping line of short facts. Pills would take twice the height. */
export default function Tags({ tags }) {
  return (
    <Box style={styles.tags}>
      {tags.map(({ icon, label, tone = 'neutral' }) => (
        <Box key={label} style={styles.tag}>
          {icon && <Icon name={icon} size={12} color={tone} />}
          <Text variant="tag" color={tone} style={styles.label}>
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

Tags.propTypes = { tags: PropTypes.arrayOf(PropTypes.object).isRequired };

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm + 2, rowGap: 1 },
  tag: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
