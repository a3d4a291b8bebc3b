import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { toMs } from '../../../rules/time/units';
import { space } from '../../theme';
import { formatAge, formatAgo, formatDateTime } from '../../utils/format';
import { CLEANING_LOOKS, dotted } from '../../utils/machineStatus';
import Button from '../Button';
import Card from '../Card';
import RecordCleaning from '../compliance/RecordCleaning';
import Divider from '../Divider';
import ExportSheet from '../log/ExportSheet';
import Pill from '../Pill';
import Section from '../Section';
import Text from '../Text';
import CleaningWeek from './CleaningWeek';
import Fact from './Fact';
import StaleNotice from './StaleNotice';

export default function CleaningSection({ assessment, cleanings, now }) {
  const { machine, cleaning, lastCleanedAt, dueAt } = assessment;
  const [isExporting, setIsExporting] = useState(false);
  const look = CLEANING_LOOKS[cleaning];
  const latest = cleanings.find(
    ({ at, result, withdrawnAt }) =>
      toMs(at) === lastCleanedAt && result === 'complete' && !withdrawnAt,
  );
  // The due time is as uncertain as the cleaning that it counts from.
  const when = (time) =>
    `${latest?.timeEstimated ? 'About ' : ''}${formatDateTime(time, machine.timezone, now)}`;
  const last =
    lastCleanedAt === null
      ? { value: 'Never cleaned' }
      : {
          value: when(lastCleanedAt),
          note: dotted(
            formatAgo(lastCleanedAt, now),
            latest?.timeEstimated && 'time estimated',
            latest?.recordedBy && `recorded by ${latest.recordedBy.name}`,
          ),
        };
  const due = dueAt > now ? `in ${formatAge(dueAt - now)}` : formatAgo(dueAt, now);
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
        <CleaningWeek machine={machine} />
        <RecordCleaning machine={machine} />
        <Button
          variant="plain"
          icon="file-text"
          label="Cleaning log"
          onPress={() => setIsExporting(true)}
        />
      </Card>
      {isExporting && (
        <ExportSheet
          scope={{ machineId: machine.id }}
          subject={`Machine ${machine.id}`}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Section>
  );
}

CleaningSection.propTypes = {
  assessment: PropTypes.object.isRequired,
  cleanings: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({ card: { gap: space.sm } });
