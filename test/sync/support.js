import createDevice from '../../app/standIn/createDevice.js';
import createStandIn from '../../app/standIn/createStandIn.js';
import { numberedFleet } from '../../app/standIn/fixtures.js';
import { MINUTE } from '../../rules/time/units.js';
import { launch } from '../support/phone.js';

/** A signed-in phone that has synced once with a stand-in of `count` healthy machines. */
export async function phoneWith(count, services = {}) {
  const standIn = createStandIn({ machines: numberedFleet(count) });
  const device = createDevice({ credentials: standIn.credentialsFor() });
  const start = () => launch(device, { adapter: standIn.adapter, clock: standIn.now, ...services });
  const app = await start();
  await app.sync();
  return {
    standIn,
    device,
    gateway: device.gateway,
    app,
    /** Another run of the app on the same phone. */
    start,
    serverAlerts: () => [...standIn.world.fleet.users.get('user-1').alerts.values()],
    goOffline(...machineIds) {
      for (const id of machineIds) standIn.silence(id);
      standIn.advance(11 * MINUTE);
    },
  };
}

/** Makes the next call of `object[method]` the app's last: it never returns. Resolves then. */
export function dieIn(object, method, { afterItWorked = false } = {}) {
  const real = object[method];
  return new Promise((died) => {
    object[method] = async (...args) => {
      object[method] = real;
      if (afterItWorked) await real(...args);
      died();
      return new Promise(() => {});
    };
  });
}
