import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useRefreshControl from '../hooks/useRefreshControl';
import { space } from '../theme';

/** A Screen's scrolling body, with the page's margins and gaps and the Screen's refresh. */
export default function Page({ contentContainerStyle, ...rest }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + space.xl },
        contentContainerStyle,
      ]}
      {...rest}
    />
  );
}

Page.propTypes = { contentContainerStyle: PropTypes.any };

const styles = StyleSheet.create({ content: { padding: space.lg, gap: space.lg } });
