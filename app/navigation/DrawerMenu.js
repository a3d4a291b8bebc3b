import { useDrawerStatus } from '@react-navigation/drawer';
import PropTypes from 'prop-types';
import { useDeferredValue, useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../components/Logo';
import Text from '../components/Text';
import useLayout from '../hooks/useLayout';
import useSession from '../hooks/useSession';
import useUnreadCount from '../hooks/useUnreadCount';
import { space, themedStyles } from '../theme';
import DrawerItem from './DrawerItem';
import { SECTIONS } from './routes';

const IS_WEB = Platform.OS === 'web';

/** In a browser, the keyboard's focus follows the drawer in, and returns to where it was. */
function useFocusWhile(isOpen) {
  const target = useRef(null);
  useEffect(() => {
    if (!IS_WEB || !isOpen) return undefined;
    const opener = document.activeElement;
    target.current?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [isOpen]);
  return target;
}

export default function DrawerMenu({ state, navigation }) {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const { user } = useSession();
  const unread = useUnreadCount();
  const { hasPermanentDrawer } = useLayout();
  const isOpen = useDrawerStatus() === 'open';
  const currentItem = useFocusWhile(isOpen && !hasPermanentDrawer);
  const isShown = isOpen || hasPermanentDrawer;

  // A closed drawer is drawn after the first screen.
  if (!useDeferredValue(true, false) && !isShown) return null;

  const open = ({ name, params }) => {
    navigation.navigate(name, params);
    navigation.closeDrawer();
  };

  return (
    <ScrollView
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <View
        role="navigation"
        aria-label="Sections"
        aria-hidden={!isShown}
        onKeyDown={({ key }) => key === 'Escape' && navigation.closeDrawer()}
        style={styles.menu}
      >
        <View style={styles.brand}>
          <Logo size={48} />
          <View>
            <Text variant="heading">Vending Machine Monitoring</Text>
            <Text variant="detail" color="muted" numberOfLines={2}>
              {user?.email}
            </Text>
          </View>
        </View>
        {SECTIONS.map(({ name, title, icon }, index) => (
          <DrawerItem
            key={name}
            ref={index === state.index ? currentItem : undefined}
            title={title}
            icon={icon}
            unread={name === 'Alerts' ? unread : 0}
            isCurrent={index === state.index}
            tabIndex={isShown ? 0 : -1}
            onPress={() => open(state.routes[index])}
          />
        ))}
      </View>
    </ScrollView>
  );
}

DrawerMenu.propTypes = {
  state: PropTypes.object.isRequired,
  navigation: PropTypes.object.isRequired,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    menu: { gap: space.xs, padding: space.md },
    brand: {
      gap: space.md,
      padding: space.md,
      paddingBottom: space.lg,
      marginBottom: space.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
  }),
);
