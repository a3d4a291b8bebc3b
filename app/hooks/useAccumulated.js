import { useState } from 'react';

/** `merge(total, value)` over every `value` that this component has had. The first total is undefined. */
export default function useAccumulated(value, merge) {
  const [last, setLast] = useState(() => ({ value, total: merge(undefined, value) }));
  if (last.value === value) return last.total;
  const total = merge(last.total, value);
  setLast({ value, total });
  return total;
}
