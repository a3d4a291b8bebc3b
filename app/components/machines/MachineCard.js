import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';
import useClaim from '../../hooks/useClaim';
import useConnection from '../../hooks/useConnection';
import Box from '../../platform/Box';
import { radius, space, themedStyles, useTheme } from '../../theme';
import {
  cleanedText,
  connectionLook,
  FLAVOR_LABELS,
  machineTone,
  pauseReasonText,
  slotTone,
  storeName,
  summaryOf,
} from '../../utils/machineStatus';
import Card from '../Card';
import memoRow from '../memoRow';
import Pill from '../Pill';
import Text from '../Text';
import Touchable from '../Touchable';
import ClaimButton from './ClaimButton';
import Reasons from './Reasons';
import SlotStrip from './SlotStrip';

const tagsOf = ({ watched, muted }, claimText) =>
  [
    claimText && { label: claimText, icon: 'user-check', tone: 'info' },
    !watched && { label: 'Not watched', icon: 'eye-off' },
    muted && { label: 'Muted', icon: 'bell-off' },
  ].filter(Boolean);

function MachineCard({ assessment, now, isSelected, isUnderStore, onOpen }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { isLive } = useConnection();
  const { machine, reported, paused, score, worstSlot, slotSeverities } = assessment;
  const { text: claimText } = useClaim(machine.id);

  const connection = reported && connectionLook(assessment);
  const reasons = summaryOf(assessment, now, isLive);
  const pauseReason = paused && pauseReasonText(machine.pause);
  const cleaned = reported && cleanedText(assessment, now);
  const tags = tagsOf(machine, claimText);
  const flavorTone = slotTone(worstSlot);
  const isFlavorIssue = !paused && (flavorTone === 'critical' || flavorTone === 'warning');
  const isClaimable = score > 0 || claimText !== null || !(reported || paused);
  // The ID tells a store's machines apart. Voice control needs the rest in the order it is seen.
  const spoken = [
    machine.id,
    ...(isUnderStore
      ? [connection.label]
      : [storeName(machine), connection.label, machine.siteName, machine.id]),
    cleaned,
    ...reasons.map(({ text }) => text),
    pauseReason,
    FLAVOR_LABELS[worstSlot],
    ...tags.map(({ label }) => label),
  ];
  const open = () => onOpen(machine.id);

  return (
    <Card
      testID={`card-${machine.id}`}
      tone={machineTone(assessment, isLive)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-current={isSelected || undefined}
        testID="machine-card"
        onPress={open}
        style={styles.body}
      >
        <Box style={styles.top}>
          <Text variant="heading" numberOfLines={2} style={styles.title}>
            {isUnderStore ? machine.id : storeName(machine)}
          </Text>
          {connection && (
            <Box style={styles.connection}>
              <Box style={[styles.dot, { backgroundColor: tones[connection.tone].fill }]} />
              <Text variant="caption" color="muted">
                {connection.label}
              </Text>
            </Box>
          )}
        </Box>
        {!isUnderStore && Boolean(machine.siteName) && (
          <Text variant="detail" numberOfLines={2}>
            {machine.siteName}
          </Text>
        )}
        <Text variant="detail" color="muted">
          {!isUnderStore && <Text variant="label">{machine.id}</Text>}
          {cleaned && `${isUnderStore ? '' : ' · '}${cleaned}`}
        </Text>
        <Reasons reasons={reasons} />
        {paused && (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {pauseReason}
          </Text>
        )}
      </Touchable>
      {/* A button may not hold another. For a finger, the foot is still part of the card. */}
      <Pressable accessible={false} tabIndex={-1} onPress={open} style={[styles.line, styles.foot]}>
        {reported && (
          <Box style={styles.line}>
            <SlotStrip slots={machine.slots} severities={slotSeverities} />
            <Pill
              label={FLAVOR_LABELS[worstSlot]}
              tone={flavorTone}
              variant={isFlavorIssue ? 'filled' : 'soft'}
            />
          </Box>
        )}
        {isClaimable && <ClaimButton machine={machine} style={styles.claim} />}
        {tags.length > 0 && (
          <Box style={[styles.line, styles.tags]}>
            {tags.map((tag) => (
              <Pill key={tag.icon} variant="soft" {...tag} />
            ))}
          </Box>
        )}
      </Pressable>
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

export default memoRow(MachineCard);

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    card: { padding: 0 },
    selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
    body: { paddingHorizontal: 14, paddingTop: space.md, borderRadius: radius.card },
    top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    title: { flex: 1 },
    connection: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: space.xs },
    dot: { width: 10, height: 10, borderRadius: 5 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.xs,
    },
    tags: { width: '100%', marginTop: 2 },
    foot: { paddingHorizontal: 14, paddingTop: 6, paddingBottom: 10 },
    claim: { marginLeft: 'auto' },
  }),
);
