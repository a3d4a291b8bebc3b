import PropTypes from 'prop-types';
import { Image } from 'react-native';

export default function Logo({ size }) {
  return (
    <Image
      source={require('../assets/logo.png')}
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}

Logo.propTypes = { size: PropTypes.number.isRequired };
