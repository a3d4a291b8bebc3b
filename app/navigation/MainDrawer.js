import { createDrawerNavigator } from '@react-navigation/drawer';
import useLayout, { DRAWER_WIDTH } from '../hooks/useLayout';
import { useTheme } from '../theme';
import DrawerMenu from './DrawerMenu';
import { SECTIONS } from './routes';
import { withScreenState } from './ScreenState';

const Drawer = createDrawerNavigator();

const renderMenu = (props) => <DrawerMenu {...props} />;

export default function MainDrawer() {
  const { hasPermanentDrawer } = useLayout();
  const { colors } = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={renderMenu}
      backBehavior="history"
      screenLayout={withScreenState}
      screenOptions={{
        headerShown: false,
        drawerType: hasPermanentDrawer ? 'permanent' : 'front',
        drawerStyle: { width: DRAWER_WIDTH },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
      }}
    >
      {SECTIONS.map(({ name, title, getComponent }) => (
        <Drawer.Screen key={name} name={name} getComponent={getComponent} options={{ title }} />
      ))}
    </Drawer.Navigator>
  );
}
