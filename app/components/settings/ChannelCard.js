import { useMutation } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { SECOND } from '../../../rules/time/units';
import { errorText } from '../../api/errors';
import useApi from '../../hooks/useApi';
import useToast from '../../hooks/useToast';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import ToggleRow from '../ToggleRow';

// The server waits up to 30 seconds for the other server.
const TEST_TIMEOUT = 35 * SECOND;

/** A channel's switch, its last failure and its test. `state` is from `GET /channels`, once known. */
export default function ChannelCard(props) {
  const { channel, name, label, description, state, isOn, onChange, onTested, children } = props;
  const api = useApi();
  const toast = useToast();
  const test = useMutation({
    mutationFn: () => api.post('/channels/test', { channel }, { timeout: TEST_TIMEOUT }),
    onSuccess: ({ data }) => toast.show(data.sent ? 'Test sent' : `Not sent. ${data.reason}`),
    onError: (error) => toast.show(`Not sent. ${errorText(error)}`),
    onSettled: () => void onTested(),
  });
  const isMissing = state?.available === false;
  const failure = state?.failure;

  return (
    <Card style={styles.card}>
      <ToggleRow
        label={label}
        description={
          isMissing ? `Your administrator has not set up ${name} on this server` : description
        }
        value={isOn}
        disabled={!state?.available && !isOn}
        onChange={onChange}
      />
      {isOn && state?.available && (
        <>
          {failure && (
            <Notice
              role="alert"
              icon="alert-triangle"
              tone="critical"
              text={`The last message failed on ${formatDateTime(failure.at)}. ${failure.message}`}
            />
          )}
          {children}
          <Button
            label={`Send a test by ${name}`}
            icon="send"
            variant="secondary"
            busy={test.isPending}
            onPress={() => test.mutate()}
          />
        </>
      )}
    </Card>
  );
}

ChannelCard.propTypes = {
  channel: PropTypes.oneOf(['email', 'ntfy']).isRequired,
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  description: PropTypes.string.isRequired,
  state: PropTypes.object,
  isOn: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
  onTested: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ card: { gap: space.md, paddingVertical: space.md } });
