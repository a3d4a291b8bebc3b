import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { dayOf, formatDay, formatTime, plural } from '../../utils/format';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Fact from './Fact';

const OUTCOMES = {
  cleaned: { label: 'Cleaned', icon: 'check', tone: 'ok' },
  late: { label: 'Cleaned late', icon: 'clock', tone: 'warning' },
  aborted: { label: 'Aborted only', icon: 'slash', tone: 'critical' },
  missed: { label: 'Missed', icon: 'x', tone: 'critical' },
  no_data: { label: 'No data', icon: 'wifi-off', tone: 'neutral' },
  pending: { label: 'Not cleaned yet', icon: 'more-horizontal', tone: 'neutral' },
  not_due: { label: 'Not due', icon: 'minus', tone: 'neutral' },
};

function dayText({ date, outcome, done, aborted, expected }) {
  const parts = [
    OUTCOMES[outcome].label,
    expected > 1 && `${done} of ${expected}`,
    aborted > 0 && plural(aborted, 'aborted run'),
  ];
  return `${formatDay(date, 'weekday')}, ${formatDay(date)}: ${parts.filter(Boolean).join(', ')}`;
}

function runText({ result, durationMin }) {
  const word = result === 'complete' ? 'Complete' : 'Aborted';
  return durationMin === null ? word : `${word} · ${durationMin} min`;
}

/** Seven local days. A tap on one lists its runs. */
export default function CleaningWeek({ days, cleanings, zone }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const [chosen, setChosen] = useState(null);
  const day = days.find(({ date }) => date === chosen) ?? days.at(-1);
  if (!day) return null;
  const runs = cleanings.filter(({ at }) => dayOf(at, zone) === day.date);
  return (
    <>
      <View role="tablist" aria-label="Last 7 days" style={styles.week}>
        {days.map((each) => {
          const { icon, tone } = OUTCOMES[each.outcome];
          const { fill, onFill, soft, text } = tones[tone];
          const [backgroundColor, color] = tone === 'neutral' ? [soft, text] : [fill, onFill];
          return (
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
              <View style={[styles.mark, { backgroundColor }]}>
                <Icon name={icon} size={16} style={{ color }} />
                {each.aborted > 0 && each.outcome !== 'aborted' && (
                  <View style={styles.aborted}>
                    <Icon name="slash" size={12} color="critical" />
                  </View>
                )}
              </View>
            </Touchable>
          );
        })}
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
    mark: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    aborted: {
      position: 'absolute',
      top: -5,
      right: -5,
      padding: 1.5,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
  }),
);
