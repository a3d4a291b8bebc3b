import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import Toast from './components/Toast';
import useToast from './hooks/useToast';
import RootNavigator from './navigation/RootNavigator';
import GestureRoot from './platform/GestureRoot';
import SyncProvider from './sync/SyncProvider';
import { fonts, themedStyles } from './theme';

const FONT_FILES = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.medium]: Figtree_600SemiBold,
  [fonts.bold]: Figtree_700Bold,
  ...Feather.font,
};

function CurrentToast() {
  const { message, dismiss } = useToast();
  return <Toast message={message} onDismiss={dismiss} />;
}

/** `services` replaces the network and the notification gateway, for tests. */
export default function App({ services }) {
  const styles = useStyles();
  // The system's font is better than no app, so a failure to load is let through.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <SyncProvider services={services}>
          <ErrorBoundary>{(hasFonts || fontError) && <RootNavigator />}</ErrorBoundary>
          <CurrentToast />
        </SyncProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

App.propTypes = { services: PropTypes.object };

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } }),
);
