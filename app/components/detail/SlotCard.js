import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { expiryOf, isExpired, isNearExpiry } from '../../../rules/machines/slots';
import { space } from '../../theme';
import { formatAge, formatAgo, formatDate } from '../../utils/format';
import { SLOT_LABELS, slotTone } from '../../utils/machineStatus';
import Card from '../Card';
import LevelBar from '../LevelBar';
import Pill from '../Pill';
import Text from '../Text';

function freshnessOf(slot, zone, now) {
  if (slot.expiresAt === null) return { text: 'Expiry unknown', color: 'muted' };
  const expiry = expiryOf(slot);
  const date = formatDate(expiry, zone, now);
  if (isExpired(expiry, now)) {
    return { text: `Expired ${date}, ${formatAgo(expiry, now)}`, color: 'critical' };
  }
  return {
    text: `Expires ${date}, in ${formatAge(expiry - now)}`,
    color: isNearExpiry(expiry, now) ? 'warning' : 'muted',
  };
}

export default function SlotCard({ slot, severity, zone, now, style }) {
  const tone = slotTone(severity);
  const { quantityPct, parLevelPct } = slot;
  const freshness = freshnessOf(slot, zone, now);
  const isProblem = tone === 'critical' || tone === 'warning';
  return (
    <Card accessible tone={tone} testID={`slot-${slot.slot}`} style={[styles.card, style]}>
      <View style={styles.line}>
        <Text variant="tag" color="muted">
          Slot {slot.slot}
        </Text>
        <Pill label={SLOT_LABELS[severity]} tone={tone} variant={isProblem ? 'filled' : 'soft'} />
      </View>
      {severity !== 'unused' && (
        <>
          <Text variant="strong" style={styles.flavor}>
            {slot.flavorName ?? 'Flavor unknown'}
          </Text>
          <View style={[styles.line, styles.level]}>
            <Text variant={quantityPct === null ? 'detail' : 'heading'}>
              {quantityPct === null ? 'Level unknown' : `${quantityPct}%`}
            </Text>
            <Text variant="caption" color="muted">
              Par {parLevelPct}%
            </Text>
          </View>
          <LevelBar percent={quantityPct ?? 0} tone={tone} markAt={parLevelPct} />
          <Text variant="caption" color={freshness.color}>
            {freshness.text}
          </Text>
        </>
      )}
    </Card>
  );
}

SlotCard.propTypes = {
  slot: PropTypes.object.isRequired,
  severity: PropTypes.oneOf(Object.keys(SLOT_LABELS)).isRequired,
  zone: PropTypes.string.isRequired,
  now: PropTypes.number.isRequired,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  flavor: { flexGrow: 1 },
  level: { alignItems: 'baseline' },
});
