import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles, TONES, useTheme } from '../theme';
import Touchable from './Touchable';

/** `tone` draws the status edge. `raised` is the summary card that sits in a header. */
export default function Card({ tone, raised, onPress, style, ...rest }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const edge = tone && [styles.edge, { borderLeftColor: tones[tone].fill }];
  const look = [styles.card, raised && styles.raised, edge, style];
  if (onPress) return <Touchable onPress={onPress} style={look} {...rest} />;
  return <View style={look} {...rest} />;
}

Card.propTypes = {
  tone: PropTypes.oneOf(TONES),
  raised: PropTypes.bool,
  onPress: PropTypes.func,
  style: PropTypes.any,
};

const useStyles = themedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: radius.card,
      padding: space.lg,
      boxShadow: shadows.card,
    },
    raised: { borderRadius: radius.summary, boxShadow: shadows.raised },
    edge: { borderLeftWidth: 6 },
  }),
);
