import AddMachineScreen from '../screens/AddMachineScreen';
import AlertsScreen from '../screens/AlertsScreen';
import DashboardScreen from '../screens/DashboardScreen';
import MachineDetailScreen from '../screens/MachineDetailScreen';
import MachinesScreen from '../screens/MachinesScreen';
import RestockScreen from '../screens/RestockScreen';
import RoundScreen from '../screens/RoundScreen';
import SettingsScreen from '../screens/SettingsScreen';
import StoreGridScreen from '../screens/StoreGridScreen';

/** The drawer's sections, in its order. Those with charts load on first use, for a faster start. */
export const SECTIONS = [
  { name: 'Dashboard', title: 'Dashboard', path: '', icon: 'grid', component: DashboardScreen },
  {
    name: 'Machines',
    title: 'Machines',
    path: 'machines',
    icon: 'server',
    component: MachinesScreen,
  },
  {
    name: 'Compliance',
    title: 'Compliance',
    path: 'compliance',
    icon: 'check-square',
    getComponent: () => require('../screens/ComplianceScreen').default,
  },
  {
    name: 'DailyCharts',
    title: 'Daily charts',
    path: 'daily-charts',
    icon: 'trending-up',
    getComponent: () => require('../screens/DailyChartsScreen').default,
  },
  { name: 'Alerts', title: 'Alerts', path: 'alerts', icon: 'bell', component: AlertsScreen },
  {
    name: 'Settings',
    title: 'Settings',
    path: 'settings',
    icon: 'settings',
    component: SettingsScreen,
  },
];

/** The screens that open over the drawer. */
export const STACKED = [
  {
    name: 'MachineDetail',
    title: 'Machine',
    path: 'machines/:machineId',
    component: MachineDetailScreen,
  },
  { name: 'Restock', title: 'Restock list', path: 'restock', component: RestockScreen },
  { name: 'Round', title: 'Today’s round', path: 'round', component: RoundScreen },
  { name: 'StoreGrid', title: 'Store', path: 'compliance/store', component: StoreGridScreen },
  { name: 'AddMachine', title: 'Add machine', path: 'add-machine', component: AddMachineScreen },
];

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const LINKING = {
  prefixes: ['vmm://'],
  config: {
    // A link to a machine opens over the drawer, so that Back has somewhere to go.
    initialRouteName: 'Main',
    screens: { SignIn: 'sign-in', Main: { screens: pathsOf(SECTIONS) }, ...pathsOf(STACKED) },
  },
};
