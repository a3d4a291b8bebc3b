import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Box from '../../platform/Box';
import { space, themedStyles } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Tags from './Tags';

const SEVERITIES = {
  critical: { label: 'Critical', icon: 'alert-octagon' },
  warning: { label: 'Warning', icon: 'alert-triangle' },
};

export const toneOf = (severity, isOpen) => (isOpen ? severity : 'neutral');

/** What an alert and an event both show, as one button. `children` go at its right edge. */
export default function RowFace(props) {
  const { severity, isOpen, isUnread, title, time, details, tags, children, ...button } = props;
  const styles = useStyles();
  const { label, icon } = SEVERITIES[severity];
  const facts = [time, ...details].filter(Boolean);
  const shown = tags.filter(Boolean);
  const spoken = [isUnread && 'Unread', label, title, ...facts, ...shown.map((tag) => tag.label)];
  return (
    <Touchable aria-label={spoken.filter(Boolean).join('. ')} style={styles.face} {...button}>
      <Box style={styles.marks}>
        <Icon name={icon} size={18} color={toneOf(severity, isOpen)} />
        {isUnread && <Box style={styles.unread} />}
      </Box>
      <Box style={styles.words}>
        <Text variant={isUnread ? 'label' : 'detail'}>{title}</Text>
        <Text variant="caption" color="muted" numberOfLines={facts.length > 3 ? 2 : 1}>
          {facts.join(' · ')}
        </Text>
        <Tags tags={shown} />
      </Box>
      {children}
    </Touchable>
  );
}

RowFace.propTypes = {
  severity: PropTypes.oneOf(Object.keys(SEVERITIES)).isRequired,
  isOpen: PropTypes.bool.isRequired,
  isUnread: PropTypes.bool.isRequired,
  title: PropTypes.string.isRequired,
  time: PropTypes.string.isRequired,
  details: PropTypes.arrayOf(PropTypes.string).isRequired,
  tags: PropTypes.array.isRequired,
  children: PropTypes.node,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    face: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: space.sm, padding: space.sm },
    marks: { alignItems: 'center', gap: space.sm, paddingTop: 1 },
    unread: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.primary },
    words: { flex: 1, gap: 2 },
  }),
);
