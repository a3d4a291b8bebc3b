import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SLOT_SEVERITIES } from '../../../rules/machines/assessment';
import { space } from '../../theme';
import Section from '../Section';
import SlotCard from './SlotCard';
import StaleNotice from './StaleNotice';

const CARD_WIDTH = 150;

export default function FlavorsSection({ assessment, now }) {
  const { fontScale } = useWindowDimensions();
  const { machine, worstSlot } = assessment;
  // A machine that has never named a slot has not said that they are out of use.
  const severityAt = (index) =>
    worstSlot === 'unused' ? 'unknown' : assessment.slotSeverities[index];
  const slots = SLOT_SEVERITIES.flatMap((severity) =>
    machine.slots
      .filter((slot, index) => severityAt(index) === severity)
      .map((slot) => ({ slot, severity })),
  );
  return (
    <Section title="Flavors">
      <StaleNotice assessment={assessment} now={now} subject="Levels" />
      <View style={styles.grid}>
        {slots.map(({ slot, severity }) => (
          <SlotCard
            key={slot.slot}
            slot={slot}
            severity={severity}
            zone={machine.timezone}
            now={now}
            style={[styles.cell, { minWidth: Math.min(CARD_WIDTH * fontScale, 280) }]}
          />
        ))}
      </View>
    </Section>
  );
}

FlavorsSection.propTypes = {
  assessment: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
