import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import useClientState from '../hooks/useClientState';
import useSession from '../hooks/useSession';
import useSettled from '../hooks/useSettled';
import { useTheme } from '../theme';
import MainDrawer from './MainDrawer';
import { LINKING, STACKED } from './routes';
import { withScreenState } from './ScreenState';
import SignedInEffects from './SignedInEffects';
import useReturnAfterExpiry from './useReturnAfterExpiry';

const Stack = createStackNavigator();
const getSignIn = () => require('../screens/SignInScreen').default;

// In a browser, a card without a fixed height grows with its content and its list cannot scroll.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    const own = { background: colors.page, card: colors.card, border: colors.hairline };
    return { ...base, colors: { ...base.colors, ...own } };
  }, [dark, colors]);
}

/** With no saved fleet to show, the request for it goes out before the screens are drawn. */
function useIsStarting(status) {
  const hasFleet = useClientState(({ now }) => now !== null);
  const wasLoading = useSettled(status, 0) === 'loading';
  return status === 'loading' || (wasLoading && status === 'signedIn' && !hasFleet);
}

export default function RootNavigator() {
  const { status, user } = useSession();
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const notePlace = useReturnAfterExpiry(navigation);
  if (useIsStarting(status)) return null;

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={LINKING}
      onReady={() => {
        setIsReady(true);
        notePlace();
      }}
      onStateChange={notePlace}
    >
      {/* A link that was opened while signed out is followed after the sign-in. */}
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={withScreenState}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {user ? (
          <>
            <Stack.Screen name="Main" component={MainDrawer} />
            {STACKED.map(({ name, title, getComponent }) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={getComponent}
                options={{ title }}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="SignIn" getComponent={getSignIn} options={{ title: 'Sign in' }} />
        )}
      </Stack.Navigator>
      {user && isReady && <SignedInEffects key={user.id} navigation={navigation} />}
    </NavigationContainer>
  );
}
