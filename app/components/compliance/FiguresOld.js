import PropTypes from 'prop-types';
import useConnection from '../../hooks/useConnection';
import { formatTime } from '../../utils/format';
import Notice from '../Notice';

/** For figures that failed to refresh while the sync works, which the banner would not tell. */
export default function FiguresOld({ figures: { data, dataUpdatedAt, error } }) {
  const { isStale } = useConnection();
  if (!data || !error || isStale) return null;
  const text = `These figures are from ${formatTime(dataUpdatedAt)}, and could not be updated.`;
  return <Notice role="status" tone="warning" icon="clock" text={text} />;
}

FiguresOld.propTypes = { figures: PropTypes.object.isRequired };
