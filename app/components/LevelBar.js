import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { themedStyles, TONES, useTheme } from '../theme';

/** A percentage, with an optional mark across it. The figure beside it is what is read aloud. */
export default function LevelBar({ percent, tone = 'ok', markAt }) {
  const styles = useStyles();
  const { fill } = useTheme().tones[tone];
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        <View style={[styles.level, { width: `${percent}%`, backgroundColor: fill }]} />
      </View>
      {markAt !== undefined && <View style={[styles.mark, { left: `${markAt}%` }]} />}
    </View>
  );
}

LevelBar.propTypes = {
  percent: PropTypes.number.isRequired,
  tone: PropTypes.oneOf(TONES),
  markAt: PropTypes.number,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    bar: { height: 14, justifyContent: 'center' },
    track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.hairline },
    level: { height: 8, borderRadius: 4 },
    mark: {
      position: 'absolute',
      width: 2,
      height: 14,
      marginLeft: -1,
      borderRadius: 1,
      backgroundColor: colors.muted,
    },
  }),
);
