import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { parseFilters } from '../utils/machineList';

/** What the Machines list is asked to show. Filters live in its URL, and the rest with it. */
export default function useMachineQuery() {
  const navigation = useNavigation();
  const { filter, search: givenSearch } = useRoute().params ?? {};
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState({ sort: 'priority', byStore: false });
  const filters = useMemo(() => parseFilters(filter), [filter]);

  // A link or a tile hands over its search once. Browsers limit how often a URL may change, so
  // typing stays out of it.
  if (givenSearch !== undefined && String(givenSearch) !== search) setSearch(String(givenSearch));
  useEffect(() => {
    if (givenSearch !== undefined) navigation.setParams({ search: undefined });
  }, [givenSearch, navigation]);

  const setFilters = (names) => navigation.setParams({ filter: names.join(',') || undefined });
  return {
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
}
