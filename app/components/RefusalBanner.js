import { memo, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useClientState from '../hooks/useClientState';
import useToast from '../hooks/useToast';
import KINDS from '../sync/edits/kinds';
import { space } from '../theme';
import { formatCount } from '../utils/format';
import Button from './Button';
import Notice from './Notice';
import Text from './Text';

/** The oldest edit that the server refused. It stays, with what was typed, until it is dismissed. */
function RefusalBanner() {
  const session = useClientState((state) => state.session);
  const refused = useClientState(({ edits }) => edits.filter(({ status }) => status === 'refused'));
  const [edit] = refused;
  const { dismiss } = useToast();
  // A toast may just have said that it was done.
  useEffect(() => {
    if (edit) dismiss();
  }, [edit, dismiss]);
  if (!edit) return null;
  const kind = KINDS[edit.kind];
  const typed = kind.typedText?.(edit);

  function tryAgain() {
    const { refusal, ...fields } = edit;
    session.edit(edit.kind, fields);
    session.discard(edit);
  }

  return (
    <Notice
      role="alert"
      tone="critical"
      icon="alert-circle"
      text={`${kind.name(edit)} was not saved. ${edit.refusal}`}
      style={styles.banner}
    >
      {Boolean(typed) && (
        <ScrollView style={styles.typed}>
          <Text variant="label" selectable>
            {typed}
          </Text>
        </ScrollView>
      )}
      <View style={styles.actions}>
        <Text variant="detail" color="muted" style={styles.more}>
          {refused.length > 1 && `${formatCount(refused.length - 1)} more`}
        </Text>
        {Boolean(typed) && <Button label="Try again" variant="plain" onPress={tryAgain} />}
        <Button
          label={typed ? 'Discard' : 'Dismiss'}
          variant="plain"
          onPress={() => session.discard(edit)}
        />
      </View>
    </Notice>
  );
}

export default memo(RefusalBanner);

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm, paddingBottom: 0 },
  typed: { maxHeight: 80 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: -space.sm },
  more: { flex: 1 },
});
