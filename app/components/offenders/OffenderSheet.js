import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import useFigures from '../../hooks/useFigures';
import useFleet from '../../hooks/useFleet';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { storeParams } from '../../utils/machineList';
import { storeName } from '../../utils/machineStatus';
import { EVENT_LOOKS, eventText } from '../../utils/offenders';
import Button from '../Button';
import FiguresMissing from '../compliance/FiguresMissing';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Text from '../Text';

/** What lies behind a row of the table: each outage, flavor and lapse, newest first. */
export default function OffenderSheet({ row, days, onClose }) {
  const navigation = useNavigation();
  const { byId, now } = useFleet();
  const { machineId, accountId, storeNumber } = row;
  const whose = machineId ? { machineId } : { accountId, storeNumber };
  const figures = useFigures('/compliance/offenders/events', { days, ...whose });
  const { events, total } = figures.data ?? {};

  const link = (label, ...route) => (
    <Button
      variant="secondary"
      label={label}
      style={styles.link}
      onPress={() => {
        onClose();
        navigation.navigate(...route);
      }}
    />
  );
  const renderEvent = (event, index) => {
    const { icon, title } = EVENT_LOOKS[event.type];
    const isOpen = event.type !== 'lapse' && !event.endedAt;
    return (
      <View key={index} accessible style={styles.event}>
        <Icon name={icon} size={18} color={isOpen ? 'critical' : 'muted'} />
        <View style={styles.words}>
          <Text variant="label">
            {machineId ? title(event) : `${event.machineId} · ${title(event)}`}
          </Text>
          <Text variant="detail" color={isOpen ? 'critical' : 'muted'}>
            {eventText(event, now)}
          </Text>
        </View>
      </View>
    );
  };

  return (
    <Sheet title={machineId ? `Machine ${machineId}` : storeName(row)} onClose={onClose}>
      <View style={styles.links}>
        {byId.has(machineId) && link('Open machine', 'MachineDetail', { machineId })}
        {link('Cleaning days', 'StoreGrid', storeParams(row))}
      </View>
      <Text variant="detail" color="muted">
        {`The last ${days} days`}
        {total > events?.length && `: the newest ${events.length} of ${formatCount(total)}`}
      </Text>
      {events ? events.map(renderEvent) : <FiguresMissing figures={figures} />}
    </Sheet>
  );
}

OffenderSheet.propTypes = {
  row: PropTypes.object.isRequired,
  days: PropTypes.number.isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: { flexGrow: 1 },
  event: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
