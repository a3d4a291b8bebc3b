import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import useConnection from '../../hooks/useConnection';
import { space, themedStyles } from '../../theme';
import { nothingLeftText } from '../../utils/checklist';
import Icon from '../Icon';
import AddressButtons from '../machines/AddressButtons';
import StoreHeading from '../machines/StoreHeading';
import Notice from '../Notice';
import Text from '../Text';

/** Heads a checklist's store. Its `number` turns into a tick once all its tasks have one. */
export default function StopHeading({ stop: { machine, visits, tasks }, number, isDone }) {
  const styles = useStyles();
  const { isLive } = useConnection();
  const isFinished = tasks.length > 0 ? tasks.every(isDone) : isLive && visits.length === 0;
  const disc = number && (
    <View aria-hidden style={[styles.disc, isFinished && styles.finished]}>
      {isFinished ? (
        <Icon name="check" size={18} color="onSelected" />
      ) : (
        <Text variant="label" color="onPrimary">
          {number}
        </Text>
      )}
    </View>
  );
  return (
    <View style={styles.stop}>
      <StoreHeading machine={machine} leading={disc}>
        <AddressButtons machine={machine} />
      </StoreHeading>
      {visits.length === 0 && (
        <Notice
          tone={isLive ? 'ok' : 'neutral'}
          icon={isLive ? 'check-circle' : 'clock'}
          text={nothingLeftText(isLive)}
        />
      )}
    </View>
  );
}

StopHeading.propTypes = {
  stop: PropTypes.object.isRequired,
  number: PropTypes.number,
  isDone: PropTypes.func.isRequired,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    stop: { gap: space.sm },
    disc: {
      minWidth: 32,
      minHeight: 32,
      alignItems: 'center',
      justifyContent: 'center',
      marginRight: space.md,
      paddingHorizontal: space.xs,
      borderRadius: 16,
      backgroundColor: colors.primary,
    },
    finished: { backgroundColor: colors.selected },
  }),
);
