import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, themedStyles, useTheme } from '../../theme';
import {
  cleanedText,
  connectionLabel,
  FLAVOR_LABELS,
  machineTone,
  slotTone,
  spokenSummary,
  storeName,
} from '../../utils/machineStatus';
import Card from '../Card';
import Pill from '../Pill';
import Text from '../Text';
import Reasons from './Reasons';
import SlotStrip from './SlotStrip';

function MachineCard({ assessment, now, isSelected, isUnderStore, onOpen }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { machine, reported, offline, worstSlot, slotSeverities } = assessment;
  const flavorTone = slotTone(worstSlot);
  return (
    <Card
      tone={machineTone(assessment)}
      aria-label={spokenSummary(assessment, now, !isUnderStore)}
      aria-current={isSelected || undefined}
      testID="machine-card"
      onPress={() => onOpen(machine.id)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.line}>
        <Text variant="heading" style={styles.id}>
          {machine.id}
        </Text>
        {reported && (
          <View style={styles.connection}>
            <View
              style={[styles.dot, { backgroundColor: tones[offline ? 'critical' : 'ok'].fill }]}
            />
            <Text variant="caption" color="muted">
              {connectionLabel(offline)}
            </Text>
          </View>
        )}
      </View>
      {!isUnderStore && (
        <Text variant="detail" color="muted" numberOfLines={2}>
          {storeName(machine)}
        </Text>
      )}
      <Reasons assessment={assessment} now={now} />
      {reported && (
        <View style={[styles.line, styles.foot]}>
          <SlotStrip slots={machine.slots} severities={slotSeverities} />
          <View style={styles.grow}>
            <Pill
              label={FLAVOR_LABELS[worstSlot]}
              tone={flavorTone}
              variant={flavorTone === 'ok' || flavorTone === 'neutral' ? 'soft' : 'filled'}
            />
          </View>
          <Text variant="caption" color="muted">
            {cleanedText(assessment, now)}
          </Text>
        </View>
      )}
      {(machine.muted || !machine.watched) && (
        <View style={[styles.line, styles.foot]}>
          {!machine.watched && <Pill variant="outlined" icon="eye-off" label="Not watched" />}
          {machine.muted && <Pill variant="outlined" icon="bell-off" label="Muted" />}
        </View>
      )}
    </Card>
  );
}

MachineCard.propTypes = {
  assessment: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
  isSelected: PropTypes.bool,
  isUnderStore: PropTypes.bool,
  onOpen: PropTypes.func.isRequired,
};

export default memo(MachineCard);

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: 2, paddingVertical: space.md, paddingHorizontal: 14 },
    selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
    line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
    foot: { flexWrap: 'wrap', marginTop: 6 },
    id: { flex: 1 },
    grow: { flexGrow: 1 },
    connection: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 10, height: 10, borderRadius: 5 },
  }),
);
