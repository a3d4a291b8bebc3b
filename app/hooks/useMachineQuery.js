import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { parseFilters } from '../utils/machineList';

/** What the Machines list is asked to show. Filters live in its URL, and the rest with it. */
export default function useMachineQuery() {
  const navigation = useNavigation();
  const { filter, search: givenSearch, added: givenAdded } = useRoute().params ?? {};
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState({ sort: 'priority', byStore: false });
  const [arrival, setArrival] = useState({ count: 0, isHandingOver: false });
  const filters = useMemo(() => parseFilters(filter), [filter]);

  // A link, a tile or Add machine hands over its wish once. Browsers limit how often a URL may
  // change, so typing stays out of it.
  const isHandingOver = givenSearch !== undefined || givenAdded !== undefined;
  if (isHandingOver !== arrival.isHandingOver) {
    const next = isHandingOver ? { count: arrival.count + 1, addedId: givenAdded } : arrival;
    setArrival({ ...next, isHandingOver });
    if (isHandingOver) setSearch(String(givenSearch ?? ''));
  }
  useEffect(() => {
    if (isHandingOver) navigation.setParams({ search: undefined, added: undefined });
  }, [isHandingOver, navigation]);

  const isPlain = search === '' && filters.length === 0;
  if (arrival.addedId && !isPlain && !isHandingOver) setArrival({ ...arrival, addedId: undefined });

  return useMemo(() => {
    const setFilters = (names) => navigation.setParams({ filter: names.join(',') || undefined });
    return {
      /** Changes whenever the list is asked for anew, also by the same tile. */
      key: JSON.stringify([search, filters, order, arrival.count]),
      addedId: arrival.addedId,
      search,
      setSearch,
      filters,
      toggleFilter: (name) =>
        setFilters(filters.includes(name) ? filters.filter((n) => n !== name) : [...filters, name]),
      order,
      setOrder,
      clear() {
        setSearch('');
        setFilters([]);
      },
    };
  }, [search, filters, order, arrival, navigation]);
}
