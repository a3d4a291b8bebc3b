import PropTypes from 'prop-types';
import Notice from '../Notice';

export default function FormError({ text }) {
  if (!text) return null;
  return <Notice role="alert" tone="critical" icon="alert-circle" text={text} />;
}

FormError.propTypes = { text: PropTypes.string };
