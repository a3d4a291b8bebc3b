import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { slotTone } from '../../utils/machineStatus';

/** The 8 slots as small tanks. An empty one is outlined, and one not in use is a dash. */
export default function SlotStrip({ slots, severities }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View aria-hidden style={styles.strip}>
      {slots.map(({ slot, quantityPct }, index) => {
        const severity = severities[index];
        if (severity === 'unused') return <View key={slot} style={styles.unused} />;
        if (severity === 'empty') return <View key={slot} style={[styles.tank, styles.empty]} />;
        // The level is the tank's bottom border, which halves the views in a long list.
        const level = {
          borderBottomWidth: Math.max(3, Math.round((quantityPct / 100) * HEIGHT)),
          borderBottomColor: tones[quantityPct === null ? 'neutral' : slotTone(severity)].fill,
        };
        return <View key={slot} style={[styles.tank, level]} />;
      })}
    </View>
  );
}

SlotStrip.propTypes = { slots: PropTypes.array.isRequired, severities: PropTypes.array.isRequired };

const HEIGHT = 22;

const useStyles = themedStyles(({ colors, tones }) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: HEIGHT },
    tank: { width: 8, height: HEIGHT, borderRadius: 2, backgroundColor: colors.hairline },
    empty: { borderWidth: 1.5, borderColor: tones.critical.fill, backgroundColor: colors.card },
    unused: { width: 8, height: 2, backgroundColor: tones.neutral.fill },
  }),
);
