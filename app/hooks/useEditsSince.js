import useClientState from './useClientState';

/** The user's edits that pass `test`, and that a query's reply may be too old to hold. */
export default function useEditsSince({ dataUpdatedAt }, test) {
  const isMissing = ({ status, acceptedAt }) => status === 'waiting' || acceptedAt > dataUpdatedAt;
  return useClientState(({ edits }) => edits.filter((edit) => isMissing(edit) && test(edit)));
}
