import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { SECOND } from '../../../rules/time/units';
import useClient from '../../hooks/useClient';
import Button from '../Button';
import Notice from '../Notice';

/** The system's settings that would hide or silence an alert on this phone. */
export default function Obstacles() {
  const { gateway } = useClient().services;
  // The system does not announce a change to them.
  const { data: obstacles = [] } = useQuery({
    queryKey: ['obstacles'],
    queryFn: () => gateway.obstacles(),
    refetchInterval: 5 * SECOND,
  });
  if (obstacles.length === 0) return null;
  return (
    <Notice icon="bell-off" tone="warning" text={obstacles.join('\n')}>
      <Button
        label="Open system settings"
        variant="secondary"
        onPress={() => gateway.openSettings()}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
