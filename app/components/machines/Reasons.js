import PropTypes from 'prop-types';
import { Fragment } from 'react';
import { summaryOf } from '../../utils/machineStatus';
import Text from '../Text';

/** "Offline 42 min · 2 flavors empty", each part in its own colour. */
export default function Reasons({ assessment, now }) {
  return (
    <Text variant="label" color="muted">
      {summaryOf(assessment, now).map(({ text, tone }, index) => (
        <Fragment key={text}>
          {index > 0 && ' · '}
          <Text variant="label" color={tone}>
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

Reasons.propTypes = { assessment: PropTypes.object.isRequired, now: PropTypes.number.isRequired };
