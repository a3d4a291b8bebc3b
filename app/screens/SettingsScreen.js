import { useState } from 'react';
import Screen from '../components/Screen';
import SegmentedTabs from '../components/SegmentedTabs';
import AccountSettings from '../components/settings/AccountSettings';
import NotificationSettings from '../components/settings/NotificationSettings';
import WatchedMachines from '../components/settings/WatchedMachines';

// Tabs, because nothing could be found below a list of thousands of machines.
const TABS = [
  { value: 'notifications', label: 'Notifications', Content: NotificationSettings },
  { value: 'watched', label: 'Watched', Content: WatchedMachines },
  { value: 'account', label: 'Account', Content: AccountSettings },
];

export default function SettingsScreen() {
  const [tab, setTab] = useState(TABS[0].value);
  const { Content } = TABS.find(({ value }) => value === tab);
  return (
    <Screen
      title="Settings"
      headerContent={
        <SegmentedTabs label="Settings sections" options={TABS} value={tab} onChange={setTab} />
      }
    >
      <Content />
    </Screen>
  );
}
