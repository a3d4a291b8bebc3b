import { useMemo } from 'react';
import createSorter from '../sync/createSorter';

/** The records in the order of `compare`, or without one as they are. */
export default function useSorted(records, compare) {
  const sort = useMemo(() => compare && createSorter(compare), [compare]);
  return useMemo(() => (sort ? sort(records) : records), [sort, records]);
}
