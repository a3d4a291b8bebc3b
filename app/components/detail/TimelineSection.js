import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useConnection from '../../hooks/useConnection';
import { space } from '../../theme';
import { isKnownEntry } from '../../utils/timelineText';
import Button from '../Button';
import Card from '../Card';
import Section from '../Section';
import Text from '../Text';
import AddNote from './AddNote';
import TimelineEntry from './TimelineEntry';

const FIRST = 8;
const MORE = 25;

/** Problems, who took them, notes and fixes, newest first. `timeline` is from useTimeline. */
export default function TimelineSection({ machine, timeline, now }) {
  const { isOffline } = useConnection();
  const [limit, setLimit] = useState(FIRST);
  const entries = timeline.entries.filter(isKnownEntry);
  const shown = entries.slice(0, limit);
  const missing =
    isOffline || timeline.error ? 'Shown when the server can be reached.' : 'Loading…';
  const showMore = () => {
    setLimit(shown.length + MORE);
    if (timeline.hasMore && entries.length < shown.length + MORE) timeline.loadMore();
  };
  return (
    <Section title="Timeline" accessory={<AddNote machineId={machine.id} variant="plain" />}>
      <Card testID="timeline" style={styles.card}>
        {shown.length > 0 && (
          <View>
            {shown.map((entry, index) => (
              <TimelineEntry
                key={`${entry.kind} ${entry.userId} ${entry.id}`}
                entry={entry}
                zone={machine.timezone}
                now={now}
                hasNext={index < shown.length - 1}
              />
            ))}
          </View>
        )}
        {!(timeline.isLoaded && shown.length > 0) && (
          <Text variant="detail" color="muted">
            {timeline.isLoaded ? 'No problems or notes so far.' : missing}
          </Text>
        )}
        {(shown.length < entries.length || timeline.hasMore) && (
          <Button variant="plain" label="Show earlier" onPress={showMore} />
        )}
      </Card>
    </Section>
  );
}

TimelineSection.propTypes = {
  machine: PropTypes.object.isRequired,
  timeline: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({ card: { gap: space.md } });
