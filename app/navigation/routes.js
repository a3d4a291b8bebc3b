// Each screen's code is run when it is first opened, for a faster start.

/** The drawer's sections, in its order. */
export const SECTIONS = [
  {
    name: 'Dashboard',
    title: 'Dashboard',
    path: '',
    icon: 'grid',
    getComponent: () => require('../screens/DashboardScreen').default,
  },
  {
    name: 'Machines',
    title: 'Machines',
    path: 'machines',
    icon: 'server',
    getComponent: () => require('../screens/MachinesScreen').default,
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
  {
    name: 'Alerts',
    title: 'Alerts',
    path: 'alerts',
    icon: 'bell',
    getComponent: () => require('../screens/AlertsScreen').default,
  },
  {
    name: 'Settings',
    title: 'Settings',
    path: 'settings',
    icon: 'settings',
    getComponent: () => require('../screens/SettingsScreen').default,
  },
];

/** The screens that open over the drawer. */
export const STACKED = [
  {
    name: 'MachineDetail',
    title: 'Machine',
    path: 'machines/:machineId',
    getComponent: () => require('../screens/MachineDetailScreen').default,
  },
  {
    name: 'Restock',
    title: 'Restock list',
    path: 'restock',
    getComponent: () => require('../screens/RestockScreen').default,
  },
  {
    name: 'Round',
    title: 'Today’s round',
    path: 'round',
    getComponent: () => require('../screens/RoundScreen').default,
  },
  {
    name: 'StoreGrid',
    title: 'Store',
    path: 'compliance/store',
    getComponent: () => require('../screens/StoreGridScreen').default,
  },
  {
    name: 'AddMachine',
    title: 'Add machine',
    path: 'add-machine',
    getComponent: () => require('../screens/AddMachineScreen').default,
  },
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
