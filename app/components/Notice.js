import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { radius, space, TONES, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** A tinted line of news. `children` go under the text, for a button. */
export default function Notice({ text, tone = 'info', icon = 'info', style, children, ...rest }) {
  const { soft } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: soft }, style]} {...rest}>
      <Icon name={icon} size={18} color={tone} style={styles.icon} />
      <View style={styles.body}>
        <Text variant="detail">{text}</Text>
        {children}
      </View>
    </View>
  );
}

Notice.propTypes = {
  text: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(TONES),
  icon: PropTypes.string,
  style: PropTypes.any,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.card },
  icon: { marginTop: 1 },
  body: { flex: 1, gap: space.sm },
});
