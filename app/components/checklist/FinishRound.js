import PropTypes from 'prop-types';
import { useState } from 'react';
import { plural } from '../../utils/format';
import Button from '../Button';
import Sheet from '../Sheet';
import Text from '../Text';

/** Ends the round, and asks first while something is left on it. */
export default function FinishRound({ tasksLeft, claims, onFinish, style }) {
  const [isAsking, setIsAsking] = useState(false);
  const isClear = tasksLeft + claims === 0;
  return (
    <>
      <Button
        variant={tasksLeft === 0 ? 'primary' : 'secondary'}
        icon="flag"
        label="Finish round"
        onPress={isClear ? onFinish : () => setIsAsking(true)}
        style={style}
      />
      {isAsking && (
        <Sheet title="Finish this round?" onClose={() => setIsAsking(false)}>
          {tasksLeft > 0 && <Text>Not ticked yet: {plural(tasksLeft, 'task')}.</Text>}
          {claims > 0 && (
            <Text>Your name comes off {plural(claims, 'machine')}, so that others can go.</Text>
          )}
          <Button label="Finish" onPress={onFinish} />
          <Button variant="plain" label="Keep working" onPress={() => setIsAsking(false)} />
        </Sheet>
      )}
    </>
  );
}

FinishRound.propTypes = {
  tasksLeft: PropTypes.number.isRequired,
  claims: PropTypes.number.isRequired,
  onFinish: PropTypes.func.isRequired,
  style: PropTypes.any,
};
