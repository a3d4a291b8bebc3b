import { useContext } from 'react';
import ClientContext from '../sync/ClientContext';

export default function useClient() {
  return useContext(ClientContext);
}
