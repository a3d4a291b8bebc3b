import createClient from '../../app/sync/createClient.js';

/** Starts the app's real client on a device, as a launch or the background task does. */
export async function launch(device, services) {
  const client = createClient({ ...device, ...services });
  await client.restore();
  const state = () => client.state.getState();
  return { client, state, sync: () => state().session.sync(), save: () => state().session.save() };
}

export const rungIds = ({ gateway }) => gateway.delivered.map(({ alert }) => alert.id);
