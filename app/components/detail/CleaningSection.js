import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { formatAgo, formatDateTime, formatDuration } from '../../utils/format';
import { CLEANING_LOOKS } from '../../utils/machineStatus';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import ExportSheet from '../log/ExportSheet';
import Pill from '../Pill';
import Section from '../Section';
import Text from '../Text';
import CleaningWeek from './CleaningWeek';
import Fact from './Fact';
import StaleNotice from './StaleNotice';

export default function CleaningSection({ assessment, history, missing, now }) {
  const { machine, cleaning, lastCleanedAt, dueAt } = assessment;
  const [isExporting, setIsExporting] = useState(false);
  const look = CLEANING_LOOKS[cleaning];
  const when = (time) => formatDateTime(time, machine.timezone, now);
  const last =
    lastCleanedAt === null
      ? { value: 'Never cleaned' }
      : { value: when(lastCleanedAt), note: formatAgo(lastCleanedAt, now) };
  const due = dueAt > now ? `in ${formatDuration(dueAt - now)}` : formatAgo(dueAt, now);
  return (
    <Section title="Cleaning" accessory={<Pill {...look} />}>
      <StaleNotice assessment={assessment} now={now} subject="Cleanings" />
      <Card style={styles.card}>
        <Fact label="Last cleaned" {...last} />
        <Fact
          label="Next due"
          value={when(dueAt)}
          note={`${due} · every ${machine.status.cleaningIntervalHours} h`}
          color={cleaning === 'ok' ? 'text' : look.tone}
        />
        <Divider />
        <Text variant="label">Last 7 days</Text>
        {history ? (
          <CleaningWeek
            days={history.cleaningDays}
            cleanings={history.cleanings}
            zone={machine.timezone}
          />
        ) : (
          <Text variant="detail" color="muted">
            {missing}
          </Text>
        )}
        <Button
          variant="secondary"
          icon="file-text"
          label="Cleaning log"
          onPress={() => setIsExporting(true)}
        />
      </Card>
      {isExporting && (
        <ExportSheet
          assessments={[assessment]}
          now={now}
          subject={`Machine ${machine.id}`}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Section>
  );
}

CleaningSection.propTypes = {
  assessment: PropTypes.object.isRequired,
  history: PropTypes.object,
  missing: PropTypes.string.isRequired,
  now: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({ card: { gap: space.sm } });
