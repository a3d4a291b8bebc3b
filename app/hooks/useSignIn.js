import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import createApi from '../api/createApi';
import { codeOf, statusOf } from '../api/errors';
import serverAddress from '../platform/serverAddress';
import { toServerAddress } from '../utils/formRules';
import useClient from './useClient';

/** The steps of signing in. `server` is undefined until the remembered address has been read. */
export default function useSignIn() {
  const client = useClient();
  const { adapter } = client.services;
  const { data: server } = useQuery({
    queryKey: ['serverAddress'],
    queryFn: () => serverAddress.read().catch(() => ''),
    gcTime: 0,
  });
  // Held back while someone who forgot their password chooses a new one.
  const [pending, setPending] = useState(null);
  const [hasLapsed, setHasLapsed] = useState(false);

  return {
    server,
    canEditServer: serverAddress.isEditable,
    isChoosingPassword: pending !== null,
    /** The sign-in by code ran out before a new password was saved. */
    hasLapsed,

    requestCode: (values) =>
      createApi({ server: toServerAddress(values.server), adapter }).post('/one-time-codes', {
        email: values.email.trim(),
      }),

    async submit({ method, email, password, code, ...values }) {
      const proof = { email: email.trim(), ...(method === 'password' ? { password } : { code }) };
      const credentials = await client.authenticate(toServerAddress(values.server), proof);
      await serverAddress.write(credentials.server);
      setHasLapsed(false);
      if (method === 'forgot') setPending(credentials);
      else await client.signIn(credentials);
    },

    async savePassword(body) {
      try {
        await createApi({ ...pending, adapter }).put('/password', body);
      } catch (error) {
        if (statusOf(error) !== 401 && codeOf(error) !== 'wrong_password') throw error;
        setHasLapsed(true);
        return setPending(null);
      }
      await client.signIn(pending);
    },

    skipPassword: () => client.signIn(pending),
  };
}
