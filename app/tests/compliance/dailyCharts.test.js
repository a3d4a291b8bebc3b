import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { axisFor } from '../../utils/dailyCharts';
import renderApp, { openSection, pressButton } from '../support/renderApp';
import { slippingFleet } from './fleet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function datePicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Day').props;
  await pressButton(/^Day, /);
  return DateTimePickerAndroid.open.mock.calls.at(-1)[0];
}

test('the charts cover 30 days, and a day without data is a gap', async () => {
  await renderApp({ standIn: slippingFleet() });
  await openSection('Daily charts');

  const [cleanings, uptime, expired] = screen
    .UNSAFE_getAllByType(LineChart)
    .map(({ props }) => props.data.map(({ value }) => value));
  const gap = Array(26).fill(undefined);
  expect(cleanings).toEqual([...gap, 4, 2, 2, undefined]);
  expect(expired).toEqual([...gap, 0, 0, 0, undefined]);
  expect(uptime.slice(0, 26)).toEqual(gap);
  expect(screen.getByLabelText('Online uptime over 30 days: 75% to 75.35%')).toBeOnTheScreen();
});

test("the picker and the arrows choose whose day's numbers are shown", async () => {
  await renderApp({ standIn: slippingFleet() });
  await openSection('Daily charts');
  expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  await pressButton('Previous day');
  expect(screen.getByText('2 of 4 on schedule')).toBeOnTheScreen();

  const { minimumDate, maximumDate, onValueChange } = await datePicker();
  expect([minimumDate.getDate(), maximumDate.getDate()]).toEqual([11, 9]);
  await act(async () => onValueChange({}, minimumDate));
  expect(screen.getAllByText('No data')).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

test('an axis holds every value, in round steps', () => {
  expect(axisFor([null], false)).toEqual({ lowest: 0, step: 1, sections: 4 });
  expect(axisFor([0, 9400], false)).toMatchObject({ lowest: 0, step: 2500 });
  expect(axisFor([97.2, null], true)).toMatchObject({ lowest: 96, step: 1 });
  expect(axisFor([0, 100], true)).toMatchObject({ lowest: 0, step: 25 });
});
