import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Card from '../Card';
import Divider from '../Divider';
import Section from '../Section';
import ToggleRow from '../ToggleRow';

export default function AccessSection({ machine, onChange }) {
  return (
    <Section title="Notifications">
      <Card style={styles.card}>
        <ToggleRow
          label="Watch this machine"
          description="It notifies you and counts in the badge."
          value={machine.watched}
          onChange={(watched) => onChange({ watched })}
        />
        <Divider />
        <ToggleRow
          label="Mute this machine"
          description="Its alerts are listed, but do not ring."
          value={machine.muted}
          onChange={(muted) => onChange({ muted })}
        />
      </Card>
    </Section>
  );
}

AccessSection.propTypes = {
  machine: PropTypes.shape({ watched: PropTypes.bool, muted: PropTypes.bool }).isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
