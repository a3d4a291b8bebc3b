import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { dayText, needsExplaining, rowText } from '../../utils/cleaningDays';
import { formatDateTime, formatTime } from '../../utils/format';
import Button from '../Button';
import Text from '../Text';
import RemarkSheet from './RemarkSheet';
import WithdrawSheet from './WithdrawSheet';

const EXPLANATIONS = {
  no_data:
    'Nothing was heard from the machine. If it was cleaned, that shows here once it reports it.',
  not_in_service: 'The machine was not in service here, so the day counts in no rate.',
  paused: 'Time in a pause counts in no rate.',
  unknown: 'This day is shown when the server answers.',
};
const ROW_COLORS = {
  aborted: 'critical',
  missed: 'critical',
  overdue: 'critical',
  withdrawn: 'muted',
};
// The day's own heading and remarks say these already.
const LEFT_OUT = ['remark', 'no_data', 'on_schedule'];

const withPending = (text, { isPending }) =>
  [text, isPending && 'Not sent yet'].filter(Boolean).join(' · ');

/** What the log holds for one day, and what the user can add to it or take back. */
export default function DayDetail({ log, day }) {
  const styles = useStyles();
  const { user } = useSession();
  const [isRemarking, setIsRemarking] = useState(false);
  const [toWithdraw, setToWithdraw] = useState(null);
  const rows = log.rows.filter(
    ({ date, result }) => date === day.date && !LEFT_OUT.includes(result),
  );

  const renderRow = (row, index) => (
    <View key={index} style={styles.row}>
      <View accessible style={styles.words}>
        <Text
          variant="label"
          color={ROW_COLORS[row.result]}
          style={row.result === 'withdrawn' && styles.struck}
        >
          {row.at && `${formatTime(row.at, log.timezone)} · `}
          {rowText(row)}
        </Text>
        {Boolean(row.note) && (
          <Text variant="detail" color="muted">
            {withPending(row.note, row)}
          </Text>
        )}
      </View>
      {row.result === 'complete' && row.userId === user?.id && (
        <Button
          variant="plain"
          label="Withdraw"
          style={styles.button}
          onPress={() => setToWithdraw(row)}
        />
      )}
    </View>
  );
  const renderRemark = (remark) => (
    <View key={remark.id} accessible style={styles.remark}>
      <Text variant="detail">{remark.text}</Text>
      <Text variant="caption" color="muted">
        {withPending(`${remark.name} · ${formatDateTime(remark.at, log.timezone)}`, remark)}
      </Text>
    </View>
  );

  return (
    <View style={styles.detail}>
      <Text variant="label" aria-live="polite">
        {dayText(day)}
      </Text>
      {EXPLANATIONS[day.status] && (
        <Text variant="detail" color="muted">
          {EXPLANATIONS[day.status]}
        </Text>
      )}
      {rows.map(renderRow)}
      {day.remarks.map(renderRemark)}
      {needsExplaining(day) && (
        <Button
          variant="plain"
          icon="message-square"
          label="Add a remark"
          style={[styles.button, styles.add]}
          onPress={() => setIsRemarking(true)}
        />
      )}
      {isRemarking && <RemarkSheet log={log} day={day} onClose={() => setIsRemarking(false)} />}
      {toWithdraw && (
        <WithdrawSheet log={log} row={toWithdraw} onClose={() => setToWithdraw(null)} />
      )}
    </View>
  );
}

DayDetail.propTypes = { log: PropTypes.object.isRequired, day: PropTypes.object.isRequired };

const useStyles = themedStyles(({ tones }) =>
  StyleSheet.create({
    detail: { gap: space.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
    struck: { textDecorationLine: 'line-through' },
    remark: { padding: space.sm, borderRadius: radius.control, backgroundColor: tones.info.soft },
    button: { minHeight: TOUCH_TARGET },
    add: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.xs },
  }),
);
