import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { logRows, logTotals } from '../../../rules/compliance/cleaningLog';
import useEditedLog from '../../hooks/useEditedLog';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { dayText } from '../../utils/cleaningDays';
import { countsText } from '../../utils/compliance';
import Card from '../Card';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import DayDetail from './DayDetail';
import DayMark from './DayMark';

/** One machine's days. A tap on a day lists its runs. */
export default function GridRow({ log: stored, figures, chosenDate, onChoose, onOpen, onExport }) {
  const styles = useStyles();
  const log = useEditedLog({ ...stored, rows: logRows(stored) }, figures);
  const chosen = log.days.find(({ date }) => date === chosenDate);
  const standing = log.isCurrent ? `every ${log.cleaningIntervalHours} h` : 'no longer here';
  const counts = `${countsText(logTotals([log]))} · ${standing}`;
  const Name = log.isCurrent ? Touchable : View;
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Name onPress={log.isCurrent ? onOpen : undefined} style={styles.machine}>
          <Text variant="strong">
            {log.id} {log.isCurrent && <Icon name="chevron-right" size={14} color="primary" />}
          </Text>
          <Text variant="detail" color="muted">
            {counts}
          </Text>
        </Name>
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
            <DayMark day={day} size={34} />
          </Touchable>
        ))}
      </View>
      {chosen && (
        <View style={styles.detail}>
          <DayDetail log={log} day={chosen} />
        </View>
      )}
    </Card>
  );
}

GridRow.propTypes = {
  log: PropTypes.object.isRequired,
  figures: PropTypes.object.isRequired,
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
    detail: { padding: 6, paddingTop: space.sm },
  }),
);
