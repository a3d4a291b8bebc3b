import PropTypes from 'prop-types';
import { useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLayout from '../hooks/useLayout';
import { radius, space, themedStyles } from '../theme';
import Button from './Button';
import IconButton from './IconButton';
import Notice from './Notice';
import Text from './Text';

/**
 * A few choices over the screen: within the thumb's reach on a phone, centred on a tablet. With
 * `hasTypedText`, it asks before it closes.
 */
export default function Sheet({ title, hasTypedText, onClose, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [isAsking, setIsAsking] = useState(false);
  // Until it has faded in, a tap outside is the second half of the double tap that opened it.
  const [isShown, setIsShown] = useState(false);
  const close = () => (hasTypedText ? setIsAsking(true) : onClose());
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setIsShown(true)}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.room, isWide && styles.centred, { paddingBottom: bottom + space.md }]}>
          <View style={styles.sheet}>
            <View style={styles.head}>
              <Text variant="heading" level={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="x" label="Close" onPress={close} />
            </View>
            {isAsking && (
              <Notice role="alert" tone="warning" text="Discard what you typed?" style={styles.ask}>
                <View style={styles.answers}>
                  <Button label="Keep it" variant="secondary" onPress={() => setIsAsking(false)} />
                  <Button label="Discard" variant="danger" onPress={onClose} />
                </View>
              </Notice>
            )}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => isShown && close()}
            style={styles.outside}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  hasTypedText: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: space.md },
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
    ask: { marginHorizontal: space.lg, marginBottom: space.md },
    answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  }),
);
