import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { addDays } from '../../rules/time/days';
import Card from '../components/Card';
import DailyChart from '../components/charts/DailyChart';
import DateStepper from '../components/compliance/DateStepper';
import FiguresMissing from '../components/compliance/FiguresMissing';
import FiguresOld from '../components/compliance/FiguresOld';
import Fact from '../components/detail/Fact';
import FleetGate from '../components/machines/FleetGate';
import Page from '../components/Page';
import Screen from '../components/Screen';
import useFigures from '../hooks/useFigures';
import useFleet from '../hooks/useFleet';
import usePeriod from '../hooks/usePeriod';
import useTodaysCleaning from '../hooks/useTodaysCleaning';
import TimeInput from '../platform/TimeInput';
import { space } from '../theme';
import { countsText, currentDates, progressText, rateText } from '../utils/compliance';
import { dayFigures } from '../utils/dailyCharts';
import { formatCount, formatDay } from '../utils/format';

const DAYS = 30;

const CHARTS = [
  { field: 'done', title: 'Cleanings completed' },
  { field: 'uptime', title: 'Online uptime', isPercent: true },
  { field: 'expiredSlots', title: 'Expired slots' },
];

function valueText(value, isPercent) {
  if (value === null) return 'No data';
  return isPercent ? `${value}%` : formatCount(value);
}

const DailyCharts = memo(function DailyCharts({ today, earliest, latest }) {
  const dates = Array.from({ length: DAYS }, (_, index) => addDays(latest, index + 1 - DAYS));
  const stepper = usePeriod('day', { home: today, min: dates[0], max: latest });
  const { date } = stepper;
  const figures = useFigures('/daily-summaries', { from: dates[0], to: latest, combined: true });
  const ownToday = useTodaysCleaning(true).today;
  if (!figures.data) {
    return (
      <Page>
        <FiguresMissing figures={figures} />
      </Page>
    );
  }

  const { summaries } = figures.data;
  const days = dates.map((each) =>
    dayFigures(summaries.filter((summary) => summary.date === each)),
  );
  const day = days[dates.indexOf(date)];
  // Stores can be on different dates. Today's rate is of each one's own, as on the Dashboard.
  const cleaning = date === today ? ownToday : day;
  const whose = earliest === latest ? '' : ', by each store’s own date';
  return (
    <Page>
      <FiguresOld figures={figures} />
      <Card style={styles.day}>
        <DateStepper {...stepper}>
          <TimeInput
            mode="date"
            label="Day"
            value={date}
            min={dates[0]}
            max={latest}
            onChange={stepper.goTo}
          />
        </DateStepper>
        <Fact
          label="Cleaning rate"
          value={rateText(cleaning?.rate ?? null)}
          note={
            cleaning && (date === today ? progressText(cleaning) + whose : countsText(cleaning))
          }
        />
        {CHARTS.map(({ field, title, isPercent }) => (
          <Fact
            key={field}
            label={title}
            value={valueText(day[field], isPercent)}
            note={day.isRunning ? `so far on ${formatDay(date)}` : undefined}
          />
        ))}
      </Card>
      {CHARTS.map(({ field, ...chart }) => (
        <DailyChart
          key={field}
          dates={dates}
          values={days.map((each) => each[field])}
          running={days.filter(({ isRunning }) => isRunning).length}
          chosenDate={date}
          {...chart}
        />
      ))}
    </Page>
  );
});

DailyCharts.propTypes = {
  today: PropTypes.string,
  earliest: PropTypes.string,
  latest: PropTypes.string,
};

export default function DailyChartsScreen() {
  const { assessments, now, refresh } = useFleet();
  return (
    <Screen title="Daily charts" subtitle={`The last ${DAYS} days`} onRefresh={refresh}>
      <FleetGate>
        <DailyCharts {...currentDates(assessments, now)} />
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { gap: space.sm, paddingTop: space.md } });
