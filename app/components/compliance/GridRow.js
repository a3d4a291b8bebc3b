import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { logTotals } from '../../../rules/compliance/cleaningLog';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { dayText, runText } from '../../utils/cleaningDays';
import { countsText } from '../../utils/compliance';
import { formatTime } from '../../utils/format';
import Card from '../Card';
import Fact from '../detail/Fact';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import DayMark from './DayMark';

const SILENT =
  'Nothing was heard from the machine. If it was cleaned, that shows here once it reports it.';

function DayDetail({ log, day }) {
  const runs = log.entries.filter(({ date, at }) => date === day.date && at !== null);
  return (
    <View aria-live="polite" style={useStyles().detail}>
      <Text variant="label">{dayText(day)}</Text>
      {day.outcome === 'no_data' && (
        <Text variant="detail" color="muted">
          {SILENT}
        </Text>
      )}
      {runs.map((run, index) => (
        <Fact
          key={index}
          label={formatTime(run.at, log.timezone)}
          value={runText(run)}
          note={run.note || undefined}
          color={run.result === 'complete' ? 'text' : 'critical'}
        />
      ))}
    </View>
  );
}

DayDetail.propTypes = { log: PropTypes.object.isRequired, day: PropTypes.object.isRequired };

/** One machine's days. A tap on a day lists its runs. */
export default function GridRow({ log, chosenDate, onChoose, onOpen, onExport }) {
  const styles = useStyles();
  const chosen = log.days.find(({ date }) => date === chosenDate);
  const counts = `${countsText(logTotals([log]))} · every ${log.cleaningIntervalHours} h`;
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Touchable aria-label={`${log.id}, ${counts}`} onPress={onOpen} style={styles.machine}>
          <Text variant="strong">
            {log.id} <Icon name="chevron-right" size={14} color="primary" />
          </Text>
          <Text variant="detail" color="muted">
            {counts}
          </Text>
        </Touchable>
        <IconButton icon="file-text" label={`Cleaning log of ${log.id}`} onPress={onExport} />
      </View>
      <View style={styles.days}>
        {log.days.map((day) => (
          <Touchable
            key={day.date}
            aria-label={`${log.id}, ${dayText(day)}`}
            aria-expanded={day === chosen}
            onPress={() => onChoose(day === chosen ? null : day.date)}
            style={[styles.day, day === chosen && styles.chosen]}
          >
            <DayMark outcome={day.outcome} aborted={day.aborted} size={34} />
          </Touchable>
        ))}
      </View>
      {chosen && <DayDetail log={log} day={chosen} />}
    </Card>
  );
}

GridRow.propTypes = {
  log: PropTypes.object.isRequired,
  chosenDate: PropTypes.string,
  onChoose: PropTypes.func.isRequired,
  onOpen: PropTypes.func.isRequired,
  onExport: PropTypes.func.isRequired,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    card: { padding: space.sm, paddingTop: 0 },
    head: { flexDirection: 'row', alignItems: 'center' },
    machine: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'baseline',
      columnGap: space.sm,
      minHeight: TOUCH_TARGET,
      paddingVertical: 6,
      paddingLeft: 6,
    },
    days: { flexDirection: 'row' },
    day: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    chosen: { borderColor: colors.primary },
    detail: { gap: space.xs, padding: 6, paddingTop: space.sm },
  }),
);
