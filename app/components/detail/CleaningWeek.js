import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lastWeek, toDate } from '../../../rules/time/days';
import useEditedLog from '../../hooks/useEditedLog';
import useMachineDetail from '../../hooks/useMachineDetail';
import useServerNow from '../../hooks/useServerNow';
import { radius, space, themedStyles } from '../../theme';
import { dayText, toLogRow } from '../../utils/cleaningDays';
import { formatDay } from '../../utils/format';
import DayDetail from '../compliance/DayDetail';
import DayMark from '../compliance/DayMark';
import Text from '../Text';
import Touchable from '../Touchable';

// Without the server, the days are still there to hold a remark or a cleaning recorded by hand.
function unknownWeek(now, zone) {
  const { from } = lastWeek(now, zone);
  return Array.from({ length: 7 }, (_, n) => ({
    date: toDate(from + n),
    status: 'unknown',
    remarks: [],
  }));
}

/** A machine's last seven local days. A tap on one lists its runs and remarks. */
export default function CleaningWeek({ machine }) {
  const styles = useStyles();
  const { id, accountId, storeNumber, timezone } = machine;
  const serverNow = useServerNow();
  const detail = useMachineDetail(id);
  const [chosen, setChosen] = useState(null);
  const log = useEditedLog(
    {
      ...{ id, accountId, storeNumber, timezone },
      days: detail.data?.cleaningDays ?? unknownWeek(serverNow(), timezone),
      rows: detail.data?.cleanings.map((cleaning) => toLogRow(cleaning, timezone)).reverse() ?? [],
    },
    detail,
  );
  const { days } = log;
  const day = days.find(({ date }) => date === chosen) ?? days.at(-1);
  if (!day) return null;
  return (
    <>
      <View role="tablist" aria-label="Last 7 days" style={styles.week}>
        {days.map((each) => (
          <Touchable
            key={each.date}
            role="tab"
            aria-label={dayText(each)}
            aria-selected={each === day}
            onPress={() => setChosen(each.date)}
            style={[styles.day, each === day && styles.chosen]}
          >
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {formatDay(each.date, 'weekday')}
            </Text>
            <DayMark day={each} />
          </Touchable>
        ))}
      </View>
      {!detail.isLoading && <DayDetail log={log} day={day} />}
    </>
  );
}

CleaningWeek.propTypes = { machine: PropTypes.object.isRequired };

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    week: { flexDirection: 'row', marginHorizontal: -space.sm },
    day: {
      flex: 1,
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: 6,
      borderRadius: radius.card,
      borderWidth: 1.5,
      borderColor: 'transparent',
    },
    chosen: { borderColor: colors.primary },
  }),
);
