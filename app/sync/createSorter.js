/** The first place from `low` on at which `item` can go into a sorted list. */
function placeFor(item, sorted, low, compare) {
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    if (compare(sorted[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns a function that sorts records into a new list, and compares only those that its last call
 * did not have. A sync replaces few of a fleet's records, and Hermes's own sort is no quicker for a
 * list that is nearly in order. `compare` must leave no ties, and neither list may be changed later.
 */
export default function createSorter(compare) {
  let [given, last] = [[], []];
  return function sort(records) {
    const gone = new Set(given.filter((record, index) => record !== records[index]));
    // One that has only moved is neither gone nor added.
    const added = records.filter(
      (record, index) => record !== given[index] && !gone.delete(record),
    );
    const kept = last.filter((record) => !gone.has(record));
    const sorted = [];
    let next = 0;
    for (const record of added.sort(compare)) {
      const place = placeFor(record, kept, next, compare);
      while (next < place) sorted.push(kept[next++]);
      sorted.push(record);
    }
    [given, last] = [records, sorted.concat(kept.slice(next))];
    return last;
  };
}
