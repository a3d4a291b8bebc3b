import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import Pill from '../components/Pill';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { radius, space, themedStyles } from '../theme';

export default function DrawerItem({ title, icon, unread, isCurrent, ...rest }) {
  const styles = useStyles();
  const count = unread > 99 ? '99+' : String(unread);
  return (
    <Touchable
      aria-label={unread > 0 ? `${title}, ${count} unread` : title}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      style={[styles.item, isCurrent && styles.current]}
      {...rest}
    >
      <Icon name={icon} color={isCurrent ? 'onSelected' : 'primary'} />
      <Text variant="strong" color={isCurrent ? 'onSelected' : 'text'} style={styles.title}>
        {title}
      </Text>
      {unread > 0 && (
        <View>
          <Pill tone="critical" label={count} />
        </View>
      )}
    </Touchable>
  );
}

DrawerItem.propTypes = {
  title: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  unread: PropTypes.number.isRequired,
  isCurrent: PropTypes.bool.isRequired,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: 48,
      paddingHorizontal: space.md,
      borderRadius: radius.card,
    },
    current: { backgroundColor: colors.selected },
    title: { flex: 1 },
  }),
);
