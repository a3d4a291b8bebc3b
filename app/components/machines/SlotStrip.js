import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Box from '../../platform/Box';
import { themedStyles, useTheme } from '../../theme';
import { slotTone } from '../../utils/machineStatus';

/** The 8 slots as small tanks. An empty one is outlined, an unknown level dotted, one not in use a dash. */
export default function SlotStrip({ slots, severities }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Box aria-hidden style={styles.strip}>
      {slots.map(({ slot, quantityPct }, index) => {
        const severity = severities[index];
        if (severity === 'unused') return <Box key={slot} style={styles.unused} />;
        if (severity === 'empty') return <Box key={slot} style={[styles.tank, styles.empty]} />;
        if (quantityPct === null) return <Box key={slot} style={[styles.tank, styles.unknown]} />;
        // The level is the tank's bottom border, which halves the views in a long list.
        const level = {
          borderBottomWidth: Math.max(3, Math.round((quantityPct / 100) * HEIGHT)),
          borderBottomColor: tones[slotTone(severity)].fill,
        };
        return <Box key={slot} style={[styles.tank, level]} />;
      })}
    </Box>
  );
}

SlotStrip.propTypes = { slots: PropTypes.array.isRequired, severities: PropTypes.array.isRequired };

const HEIGHT = 22;

const useStyles = themedStyles(({ colors, tones }) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: HEIGHT },
    tank: { width: 8, height: HEIGHT, borderRadius: 2, backgroundColor: colors.hairline },
    empty: { borderWidth: 1.5, borderColor: tones.critical.fill, backgroundColor: colors.card },
    unknown: { borderWidth: 1, borderStyle: 'dotted', borderColor: colors.outline },
    unused: { width: 8, height: 2, backgroundColor: tones.neutral.fill },
  }),
);
