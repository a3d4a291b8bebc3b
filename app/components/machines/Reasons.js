import PropTypes from 'prop-types';
import { Fragment } from 'react';
import Text from '../Text';

const NO_BREAK = '\u00a0';

/** "Offline 42 min · 2 flavors empty", each part in its own colour and never split. */
export default function Reasons({ reasons }) {
  return (
    <Text variant="label" color="muted">
      {reasons.map(({ text, tone }, index) => (
        <Fragment key={text}>
          {index > 0 && `${NO_BREAK}· `}
          <Text variant="label" color={tone}>
            {reasons.length > 1 ? text.replace(/ /g, NO_BREAK) : text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

Reasons.propTypes = { reasons: PropTypes.array.isRequired };
