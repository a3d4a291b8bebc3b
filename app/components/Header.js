import { LinearGradient } from 'expo-linear-gradient';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles, TOUCH_TARGET, useTheme } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

// The blue starts late, under the buttons, because the title would not read on it.
const GRADIENT = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 }, locations: [0, 0.64, 1] };

const LONG_TITLE = 18;

export default function Header({ title, subtitle, leading, actions, status, frame, children }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const { top } = useSafeAreaInsets();
  const button = (action) => (
    <IconButton key={action.label} color="onHeader" style={styles.button} {...action} />
  );
  return (
    <LinearGradient
      colors={gradients.header}
      style={[styles.header, { paddingTop: top }]}
      {...GRADIENT}
    >
      <View style={frame}>
        <View style={styles.content}>
          <View style={styles.bar}>
            {leading && button(leading)}
            <View style={styles.titles}>
              <View style={styles.titleLine}>
                <Text
                  variant={title.length > LONG_TITLE ? 'heading' : 'title'}
                  color="onHeader"
                  level={1}
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.4}
                  style={styles.title}
                >
                  {title}
                </Text>
                {status}
              </View>
              {subtitle && (
                <Text
                  variant="label"
                  color="onHeader"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.4}
                >
                  {subtitle}
                </Text>
              )}
            </View>
            <View style={styles.actions}>{actions.map(button)}</View>
          </View>
          {children}
        </View>
      </View>
    </LinearGradient>
  );
}

const action = PropTypes.shape({ icon: PropTypes.string, label: PropTypes.string });

Header.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  leading: action,
  actions: PropTypes.arrayOf(action).isRequired,
  status: PropTypes.node,
  frame: PropTypes.any,
  children: PropTypes.node,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    header: { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
    content: { gap: space.md, padding: space.lg, paddingTop: space.md },
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
    titles: { flex: 1 },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    title: { flexShrink: 1 },
    actions: { flexDirection: 'row', gap: space.sm, minWidth: TOUCH_TARGET },
    button: { backgroundColor: colors.headerButton },
  }),
);
