import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

/**
 * A View that only has a style, for the inside of a list's rows. It takes no touches, is not
 * measured and is no layer of its own, so a browser draws it in a fraction of the time.
 */
export default function Box({ style, ...rest }) {
  // As a function, react-native-web's StyleSheet gives the classes and the inline style of a View.
  const [className, inline] = StyleSheet([styles.box, style]);
  return <div className={className} style={inline} {...rest} />;
}

Box.propTypes = { style: PropTypes.any };

const styles = StyleSheet.create({
  box: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
  },
});
