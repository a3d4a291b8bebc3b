import PropTypes from 'prop-types';
import { MACHINE_FILTERS } from '../../../rules/machines/assessment';
import Box from '../../platform/Box';
import { useTheme } from '../../theme';
import { dueText } from '../../utils/compliance';
import { formatAgo, formatDate, formatDateTime } from '../../utils/format';
import { CLEANING_LOOKS } from '../../utils/machineStatus';
import IconButton from '../IconButton';
import memoRow from '../memoRow';
import Pill from '../Pill';
import Text from '../Text';
import Touchable from '../Touchable';
import useTableStyles from './tableStyles';

const NO_DATA = { label: 'No data yet', tone: 'neutral' };
const BEFORE_THE_CLOCK = /, (?=[^,]*$)/;

/** The `[when, note]` of the Last cleaned and Due columns. */
function cellsOf(assessment, now) {
  const { machine, reported, paused, offline, lastCleanedAt, dueAt } = assessment;
  if (!reported) return { cleaned: ['–'], due: ['–'] };
  const when = (time) => formatDateTime(time, machine.timezone, now);
  const age = lastCleanedAt === null ? null : formatAgo(lastCleanedAt, now);
  // An offline machine may have been cleaned since.
  const note = [age, offline && 'offline'].filter(Boolean).join(' · ');
  return {
    cleaned: [lastCleanedAt === null ? 'Never cleaned' : when(lastCleanedAt), note],
    due: paused
      ? ['–', `paused until ${formatDate(machine.pause.until, machine.timezone, now)}`]
      : [when(dueAt), dueText(assessment, now)],
  };
}

function TableRow({ assessment, now, hasStateColumn, onOpen, onRecord }) {
  const styles = useTableStyles();
  const { tones } = useTheme();
  const { machine, cleaning } = assessment;
  const look = CLEANING_LOOKS[cleaning] ?? NO_DATA;
  const needsCleaning = MACHINE_FILTERS.cleaning(assessment);
  const { cleaned, due } = cellsOf(assessment, now);

  const cell = ([when, note], style, color) => (
    <Box style={style}>
      <Text variant="detail">{hasStateColumn ? when : when.replace(BEFORE_THE_CLOCK, '\n')}</Text>
      {Boolean(note) && (
        <Text variant={color ? 'tag' : 'caption'} color={color ?? 'muted'} style={styles.note}>
          {note}
        </Text>
      )}
    </Box>
  );
  const state = (
    <Box style={hasStateColumn ? styles.state : styles.pill}>
      <Pill {...look} variant={needsCleaning ? 'filled' : 'soft'} />
    </Box>
  );
  return (
    <Box style={[styles.rule, { borderLeftColor: tones[look.tone].fill }]}>
      <Touchable testID="compliance-row" onPress={() => onOpen(machine.id)} style={styles.row}>
        <Box style={styles.machine}>
          <Text variant="label">{machine.id}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            #{machine.storeNumber} · {machine.accountName}
          </Text>
          {!hasStateColumn && state}
        </Box>
        {cell(cleaned, styles.cleaned)}
        {cell(due, styles.due, needsCleaning ? look.tone : undefined)}
        {hasStateColumn && state}
      </Touchable>
      <IconButton
        icon="plus-circle"
        label={`Record a cleaning of ${machine.id}`}
        onPress={() => onRecord(machine)}
      />
    </Box>
  );
}

TableRow.propTypes = {
  assessment: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
  hasStateColumn: PropTypes.bool.isRequired,
  onOpen: PropTypes.func.isRequired,
  onRecord: PropTypes.func.isRequired,
};

export default memoRow(TableRow);
