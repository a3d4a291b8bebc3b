import PropTypes from 'prop-types';
import { Fragment } from 'react';
import { summaryOf } from '../../utils/machineStatus';
import Text from '../Text';

const NO_BREAK = '\u00a0';

/** "Offline 42 min · 2 flavors empty", each part in its own colour and never split. */
export default function Reasons({ assessment, now }) {
  return (
    <Text variant="label" color="muted">
      {summaryOf(assessment, now).map(({ text, tone }, index) => (
        <Fragment key={text}>
          {index > 0 && `${NO_BREAK}· `}
          <Text variant="label" color={tone}>
            {text.replace(/ /g, NO_BREAK)}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

Reasons.propTypes = { assessment: PropTypes.object.isRequired, now: PropTypes.number.isRequired };
