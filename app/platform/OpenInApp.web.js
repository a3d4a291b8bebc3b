import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import Text from '../components/Text';
import { space, themedStyles } from '../theme';

// Read before the navigator changes the address. A reload is no arrival by a link.
const { pathname, search } = window.location;
const cameByLink =
  /^\/(machines\/.|alerts\?summary=)/.test(pathname + search) &&
  performance.getEntriesByType('navigation')[0]?.type === 'navigate';
const isPhone = /Android|iPhone|iPad/.test(navigator.userAgent);

/** Mail apps open only web links, so the page that an e-mail leads to offers the phone app. */
export default function OpenInApp() {
  const styles = useStyles();
  const [isOffered, setIsOffered] = useState(cameByLink && isPhone);
  if (!isOffered) return null;
  return (
    <View role="complementary" aria-label="Phone app" style={styles.bar}>
      <Text variant="detail" style={styles.text}>
        Have the phone app?
      </Text>
      <Button label="Open in the app" role="link" href={`vmm:/${pathname}${search}`} />
      <IconButton icon="x" label="Stay in the browser" onPress={() => setIsOffered(false)} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      padding: space.sm,
      paddingLeft: space.lg,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
      backgroundColor: colors.card,
    },
    text: { flex: 1 },
  }),
);
