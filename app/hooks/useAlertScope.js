import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { eventName } from '../utils/eventText';
import useClientState from './useClientState';

const NO_SCOPE = { summary: undefined, event: undefined, machine: undefined };
const UNFILTERED = { chips: {}, search: '' };

function nameOf({ summary, event, machine }, record) {
  if (summary) return 'From a notification';
  if (!event) return machine;
  if (!record) return 'One event';
  return record.repeats ? 'Repeats' : eventName(record);
}

/**
 * What the Alerts screen is asked to show. The URL may name a `summary`, an `event` or a `machine`.
 * Chips and search belong to the scope in which they were set, so a link shows all of its alerts.
 */
export default function useAlertScope() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { summary, event, machine } = params ?? {};
  const record = useClientState(({ alertEvents }) => alertEvents?.get(event));
  const [chosen, setChosen] = useState({ ...UNFILTERED, params });
  const filters = chosen.params === params ? chosen : { ...UNFILTERED, params };
  const setScope = (scope) => navigation.setParams({ ...NO_SCOPE, ...scope });

  // Whoever comes back from another section expects the whole list, not an old link's part of it.
  const isScoped = Boolean(summary || event || machine);
  useEffect(() => {
    if (!isScoped) return undefined;
    return navigation.addListener('blur', () => {
      const { routes, index } = navigation.getState();
      if (routes[index].name !== 'Alerts') navigation.setParams(NO_SCOPE);
    });
  }, [navigation, isScoped]);

  return {
    scope: { summaryId: summary, eventId: event, machineId: machine },
    scopeName: nameOf({ summary, event, machine }, record),
    chips: filters.chips,
    search: filters.search,
    setScope,
    setChips: (chips) => setChosen({ ...filters, chips }),
    setSearch: (search) => setChosen({ ...filters, search }),
    showAll() {
      setChosen({ ...UNFILTERED, params });
      setScope({});
    },
  };
}
