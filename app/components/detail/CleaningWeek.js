import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { dayText, runText } from '../../utils/cleaningDays';
import { dayOf, formatDay, formatTime } from '../../utils/format';
import DayMark from '../compliance/DayMark';
import Text from '../Text';
import Touchable from '../Touchable';
import Fact from './Fact';

/** Seven local days. A tap on one lists its runs. */
export default function CleaningWeek({ days, cleanings, zone }) {
  const styles = useStyles();
  const [chosen, setChosen] = useState(null);
  const day = days.find(({ date }) => date === chosen) ?? days.at(-1);
  if (!day) return null;
  const runs = cleanings.filter(({ at }) => dayOf(at, zone) === day.date);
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
            <DayMark outcome={each.outcome} aborted={each.aborted} />
          </Touchable>
        ))}
      </View>
      <Text variant="detail">{dayText(day)}</Text>
      {runs.map((run) => (
        <Fact
          key={run.at}
          label={`${formatTime(run.at, zone)}${run.timeCorrected ? ' (corrected)' : ''}`}
          value={runText(run)}
          color={run.result === 'complete' ? 'text' : 'critical'}
        />
      ))}
    </>
  );
}

CleaningWeek.propTypes = {
  days: PropTypes.array.isRequired,
  cleanings: PropTypes.array.isRequired,
  zone: PropTypes.string.isRequired,
};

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
