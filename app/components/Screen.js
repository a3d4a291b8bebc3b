import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLayout from '../hooks/useLayout';
import { RefreshContext } from '../hooks/useRefreshControl';
import { READING_WIDTH, themedStyles } from '../theme';
import ErrorBoundary from './ErrorBoundary';
import Header from './Header';
import OfflineBanner from './OfflineBanner';
import RefusalBanner from './RefusalBanner';
import SyncSpinner from './SyncSpinner';

function useLeadingAction() {
  const navigation = useNavigation();
  const { hasPermanentDrawer } = useLayout();
  return useMemo(() => {
    if (!navigation.openDrawer) {
      const onPress = () =>
        navigation.canGoBack() ? navigation.goBack() : navigation.replace('Main');
      return { icon: 'arrow-left', label: 'Back', onPress };
    }
    if (hasPermanentDrawer) return undefined;
    return { icon: 'menu', label: 'Open menu', onPress: () => navigation.openDrawer() };
  }, [navigation, hasPermanentDrawer]);
}

function useRefreshState(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  return useMemo(() => {
    if (!onRefresh) return null;
    const refresh = async () => {
      setRefreshing(true);
      try {
        await onRefresh();
      } finally {
        setRefreshing(false);
      }
    };
    return { refreshing, refresh };
  }, [onRefresh, refreshing]);
}

/**
 * The frame of every signed-in screen: header, offline banner, and a body that holds a Page or a
 * List. `actions` are IconButton props. `onRefresh` is a pull on a phone and a button on the web.
 */
export default function Screen({
  title,
  subtitle,
  actions = [],
  headerContent,
  onRefresh,
  fullWidth,
  children,
}) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const refreshState = useRefreshState(onRefresh);
  const hasButton = refreshState !== null && Platform.OS === 'web';
  const refreshAction = { icon: 'refresh-cw', label: 'Refresh', onPress: refreshState?.refresh };
  const frame = [!fullWidth && styles.column, { paddingLeft: left, paddingRight: right }];
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <Header
        title={title}
        subtitle={subtitle}
        leading={useLeadingAction()}
        actions={hasButton ? [refreshAction, ...actions] : actions}
        status={<SyncSpinner requested={hasButton && refreshState.refreshing} />}
        frame={frame}
      >
        {headerContent}
      </Header>
      <View style={[styles.body, frame]}>
        <OfflineBanner />
        <RefusalBanner />
        <RefreshContext value={refreshState}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </RefreshContext>
      </View>
    </KeyboardAvoidingView>
  );
}

Screen.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  actions: PropTypes.array,
  headerContent: PropTypes.node,
  onRefresh: PropTypes.func,
  fullWidth: PropTypes.bool,
  children: PropTypes.node,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  }),
);
