import { useQuery } from '@tanstack/react-query';
import { SECOND } from '../../rules/time/units';
import createApi from '../api/createApi';
import { toServerAddress } from '../utils/formRules';
import useClient from './useClient';
import useSettled from './useSettled';

/** Whether the server at this address can e-mail a code. Undefined until it has said. */
export default function useCanEmailCodes(address, isWanted) {
  const { adapter } = useClient().services;
  // Half an address is someone else's server.
  const server = useSettled(address, SECOND);
  const { data, isError } = useQuery({
    queryKey: ['signInMethods', server],
    queryFn: () => createApi({ server: toServerAddress(server), adapter }).get('/sign-in-methods'),
    select: (reply) => reply.data.emailAvailable,
    enabled: isWanted && server === address && server.trim() !== '',
    refetchInterval: ({ state }) => state.data === undefined && 5 * SECOND,
    gcTime: 0,
  });
  // Where it cannot be asked, trying is how the user learns what is wrong.
  return data ?? (isError || undefined);
}
