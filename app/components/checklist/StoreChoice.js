import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { storeIdOf } from '../../utils/machineList';
import { dotted, machineTone, storeName, summaryOf } from '../../utils/machineStatus';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Reasons from '../machines/Reasons';
import Text from '../Text';

function holdersText(store, userId) {
  const claims = store.map(({ machine }) => machine.claim).filter(Boolean);
  const names = new Set(claims.map((claim) => (claim.userId === userId ? 'you' : claim.name)));
  return names.size > 0 && `Taken by ${[...names].join(', ')}`;
}

/** A store that can be put on the round. `store` is its assessments, worst first. */
function StoreChoice({ store, now, isLive, userId, isChosen, onChange }) {
  const worst = store.find(({ severity }) => severity === 'critical') ?? store[0];
  const { machine } = worst;
  const reasons = summaryOf(worst, now, isLive);
  const others = store.filter((each) => each !== worst && each.score > 0).length;
  const note = dotted(others > 0 && `${others} more with issues`, holdersText(store, userId));
  const spoken = [storeName(machine), machine.siteName, ...reasons.map(({ text }) => text), note];
  return (
    <Card tone={machineTone(worst, isLive)} style={styles.card}>
      <CheckRow
        label={spoken.filter(Boolean).join(', ')}
        testID="store-choice"
        checked={isChosen}
        onChange={(chosen) => onChange([storeIdOf(machine)], chosen)}
        style={styles.row}
      >
        <Text variant="strong">{storeName(machine)}</Text>
        {Boolean(machine.siteName) && <Text variant="detail">{machine.siteName}</Text>}
        <Reasons reasons={reasons} />
        {note !== '' && (
          <Text variant="detail" color="info">
            {note}
          </Text>
        )}
      </CheckRow>
    </Card>
  );
}

StoreChoice.propTypes = {
  store: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  isLive: PropTypes.bool.isRequired,
  userId: PropTypes.string,
  isChosen: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default memo(StoreChoice);

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { paddingHorizontal: space.md, paddingVertical: 10 },
});
