import PropTypes from 'prop-types';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLayout from '../hooks/useLayout';
import { radius, space, themedStyles } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

/** A few choices over the screen: within the thumb's reach on a phone, centred on a tablet. */
export default function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, isWide && styles.centred, { paddingBottom: bottom + space.md }]}>
        <View style={styles.sheet}>
          <View style={styles.head}>
            <Text variant="heading" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </View>
    </Modal>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      padding: space.md,
      backgroundColor: colors.scrim,
    },
    centred: { justifyContent: 'center' },
    outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    sheet: {
      zIndex: 1,
      width: '100%',
      maxWidth: 440,
      maxHeight: '90%',
      borderRadius: radius.summary,
      backgroundColor: colors.card,
    },
    head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
    title: { flex: 1 },
    content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  }),
);
