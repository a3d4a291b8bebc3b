import PropTypes from 'prop-types';
import { SECOND } from '../../../rules/time/units';
import useServerQuery from '../../hooks/useServerQuery';
import ChannelCard from './ChannelCard';
import NtfySubscription from './NtfySubscription';

const BEHIND_NTFY = 'While ntfy is on, sent only when neither it nor a device has taken one';

/** The ways in which the server reaches a user whose app is closed. */
export default function Channels({ preferences, onChange }) {
  const { data, refetch } = useServerQuery('/channels', undefined, {
    refetchInterval: 15 * SECOND,
  });
  const { ntfy, ntfyTopic, emailCritical } = preferences;
  const url = data?.ntfy.url;
  return (
    <>
      <ChannelCard
        channel="ntfy"
        name="ntfy"
        label="Ring through ntfy"
        description="Rings an Android phone within seconds, through the free ntfy app. It does not work on an iPhone."
        state={data?.ntfy}
        isOn={Boolean(ntfy)}
        onChange={(isOn) => onChange({ ntfy: isOn })}
        onTested={refetch}
      >
        {url && ntfyTopic && <NtfySubscription url={url} topic={ntfyTopic} />}
      </ChannelCard>
      <ChannelCard
        channel="email"
        name="e-mail"
        label="E-mail critical alerts"
        description={
          ntfy ? BEHIND_NTFY : 'Sent when no device of yours has shown one within 2 minutes'
        }
        state={data?.email}
        isOn={emailCritical}
        onChange={(isOn) => onChange({ emailCritical: isOn })}
        onTested={refetch}
      />
    </>
  );
}

Channels.propTypes = {
  preferences: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};
