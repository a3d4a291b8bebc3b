import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { SLOT_LABELS, slotTone } from '../../utils/machineStatus';
import { itemAdvice, itemPlace, levelText } from '../../utils/restock';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Pill from '../Pill';
import Text from '../Text';

function RestockRow({ item, isDone, onChange }) {
  const tone = isDone ? 'neutral' : slotTone(item.problem);
  const isStale = !item.machine.status.online;
  const place = `${itemPlace(item)} · ${levelText(item)}${isStale ? ' when last online' : ''}`;
  const advice = itemAdvice(item);
  return (
    <Card tone={tone} style={styles.card}>
      <CheckRow
        label={[item.flavorName, SLOT_LABELS[item.problem], place, advice].join(', ')}
        testID="restock-item"
        checked={isDone}
        onChange={(done) => onChange(item, done)}
        style={styles.row}
      >
        <View style={styles.line}>
          <Text
            variant="strong"
            color={isDone ? 'muted' : 'text'}
            style={[styles.flavor, isDone && styles.struck]}
          >
            {item.flavorName}
          </Text>
          <Pill label={SLOT_LABELS[item.problem]} tone={tone} />
        </View>
        <Text variant="detail" color="muted">
          {place}
        </Text>
        <Text variant="label" color={tone}>
          {advice}
        </Text>
      </CheckRow>
    </Card>
  );
}

RestockRow.propTypes = {
  item: PropTypes.object.isRequired,
  isDone: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default memo(RestockRow);

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { paddingHorizontal: space.md, paddingVertical: 10 },
  line: { flexDirection: 'row', gap: space.sm },
  flavor: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
