import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import Toast from './components/Toast';
import useToast from './hooks/useToast';
import RootNavigator from './navigation/RootNavigator';
import GestureRoot from './platform/GestureRoot';
import OpenInApp from './platform/OpenInApp';
import SyncProvider from './sync/SyncProvider';
import { fonts, ThemeContext, THEMES } from './theme';

const FONT_FILES = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.medium]: Figtree_600SemiBold,
  [fonts.bold]: Figtree_700Bold,
  ...Feather.font,
};

function CurrentToast() {
  const { message, action, dismiss } = useToast();
  return <Toast message={message} action={action} onDismiss={dismiss} />;
}

/** `services` replaces the network and the notification gateway, for tests. */
export default function App({ services }) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  // The system's font is better than no app, so a failure to load is let through.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  return (
    <ThemeContext value={theme}>
      <GestureRoot style={[styles.root, { backgroundColor: theme.colors.page }]}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <SyncProvider services={services}>
            <ErrorBoundary>{(hasFonts || fontError) && <RootNavigator />}</ErrorBoundary>
            <OpenInApp />
            <CurrentToast />
          </SyncProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </ThemeContext>
  );
}

App.propTypes = { services: PropTypes.object };

const styles = StyleSheet.create({ root: { flex: 1 } });
