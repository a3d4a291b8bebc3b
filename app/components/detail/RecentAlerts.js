import PropTypes from 'prop-types';
import { useState } from 'react';
import AlertRow from '../alerts/AlertRow';
import Button from '../Button';
import Card from '../Card';
import Section from '../Section';
import Text from '../Text';

const FIRST = 3;
const MOST = 20;

export default function RecentAlerts({ alerts, isLoading, now }) {
  const [limit, setLimit] = useState(FIRST);
  return (
    <Section title="Recent alerts">
      {alerts.slice(0, limit).map((alert) => (
        <AlertRow key={alert.id} alert={alert} now={now} ofMachine />
      ))}
      {alerts.length === 0 && (
        <Card>
          <Text variant="detail" color="muted">
            {isLoading ? 'Loading…' : 'No recent alerts for this machine.'}
          </Text>
        </Card>
      )}
      {limit < MOST && alerts.length > limit && (
        <Button variant="plain" label="Show earlier alerts" onPress={() => setLimit(MOST)} />
      )}
    </Section>
  );
}

RecentAlerts.propTypes = {
  alerts: PropTypes.array.isRequired,
  isLoading: PropTypes.bool.isRequired,
  now: PropTypes.number.isRequired,
};
