import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import useEdit from '../../hooks/useEdit';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import Section from '../Section';
import ToggleRow from '../ToggleRow';

export default function AccessSection({ machine, now }) {
  const navigation = useNavigation();
  const edit = useEdit();
  const { id, muted, mutedUntil, timezone } = machine;
  const until = muted && mutedUntil ? ` until ${formatDateTime(mutedUntil, timezone, now)}` : '';
  return (
    <Section title="Notifications">
      <Card style={styles.card}>
        <ToggleRow
          label="Watch this machine"
          description="It notifies you and counts in the badge."
          value={machine.watched}
          onChange={(watched) => edit('watch', { machineIds: [id], watched })}
        />
        <Divider />
        <ToggleRow
          label="Mute this machine"
          description={`Its alerts are listed, but do not ring${until}.`}
          value={muted}
          onChange={(isOn) => edit('mute', { machineId: id, muted: isOn })}
        />
        <Divider />
        <Button
          variant="plain"
          icon="bell"
          label="Show its alerts"
          onPress={() =>
            navigation.navigate(
              'Main',
              { screen: 'Alerts', params: { machine: id } },
              { pop: true },
            )
          }
        />
      </Card>
    </Section>
  );
}

AccessSection.propTypes = {
  machine: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
