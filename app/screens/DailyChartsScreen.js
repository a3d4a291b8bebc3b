import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { addDays } from '../../rules/time/days';
import { cleaningRate } from '../../rules/compliance/rates';
import Card from '../components/Card';
import DailyChart from '../components/charts/DailyChart';
import DateStepper from '../components/compliance/DateStepper';
import FiguresMissing from '../components/compliance/FiguresMissing';
import Fact from '../components/detail/Fact';
import FleetGate from '../components/machines/FleetGate';
import Page from '../components/Page';
import Screen from '../components/Screen';
import useFigures from '../hooks/useFigures';
import useFleet from '../hooks/useFleet';
import TimeInput from '../platform/TimeInput';
import { space } from '../theme';
import { countsText, currentDates, rateText } from '../utils/compliance';
import { dayFigures } from '../utils/dailyCharts';
import { formatCount } from '../utils/format';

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

function DailyCharts() {
  const { assessments, now } = useFleet();
  const { earliest, today, latest } = currentDates(assessments, now);
  const dates = Array.from({ length: DAYS }, (_, index) => addDays(latest, index + 1 - DAYS));
  const [picked, setPicked] = useState(null);
  const date = dates.includes(picked) ? picked : today;
  const figures = useFigures('/daily-summaries', { from: dates[0], to: latest, combined: true });
  if (!figures.data) {
    return (
      <Page>
        <FiguresMissing figures={figures} />
      </Page>
    );
  }

  const days = dates.map((each) => dayFigures(figures.data.summaries, each));
  const day = days[dates.indexOf(date)];
  const limits = { min: dates[0], max: latest, onChange: setPicked };
  return (
    <Page>
      <Card style={styles.day}>
        <DateStepper period="day" date={date} {...limits}>
          <TimeInput mode="date" label="Day" value={date} {...limits} />
        </DateStepper>
        <Fact
          label="Cleaning rate"
          value={rateText(cleaningRate(day.credited, day.expected))}
          note={countsText(day, date >= earliest)}
        />
        {CHARTS.map(({ field, title, isPercent }) => (
          <Fact key={field} label={title} value={valueText(day[field], isPercent)} />
        ))}
      </Card>
      {CHARTS.map(({ field, ...chart }) => (
        <DailyChart
          key={field}
          dates={dates}
          values={days.map((each) => each[field])}
          chosenDate={date}
          {...chart}
        />
      ))}
    </Page>
  );
}

export default function DailyChartsScreen() {
  return (
    <Screen title="Daily charts" subtitle={`The last ${DAYS} days`} onRefresh={useFleet().refresh}>
      <FleetGate>
        <DailyCharts />
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { gap: space.sm, paddingTop: space.md } });
