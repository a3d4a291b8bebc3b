import createStandIn from '../../app/standIn/createStandIn.js';
import { healthyReport, machineFixture, START, TECHNICIAN } from '../../app/standIn/fixtures.js';
import { toIso } from '../../rules/time/units.js';
import { issueCode } from '../../server/users/oneTimeCodes.js';
import { rotateAccessCode } from '../../server/fleet/administer.js';
import { PASSWORD, startWorld } from '../../server/test/support/world.js';

// Each starts with one user who has access to `machines`, all healthy, and gives the same controls.

async function standIn(t, machines) {
  const fake = createStandIn({ machines });
  return {
    ...fake,
    server: 'https://monitor.example.com',
    password: TECHNICIAN.password,
    newToken: () => fake.credentialsFor().token,
    addColleague(email, machineIds) {
      fake.addUser({ ...TECHNICIAN, email });
      for (const id of machineIds) fake.grant(id, email);
      return fake.credentialsFor(email).token;
    },
  };
}

async function realServer(t, machines) {
  const world = await startWorld(t, { machines, start: toIso(START) });
  const beating = new Set();
  function report(body) {
    beating.add(body.machineId);
    return world.machine(body.machineId).call('POST', '/reports', body);
  }
  for (const { id } of machines) await report(healthyReport(id, START));
  return {
    server: world.service.url,
    password: PASSWORD,
    newToken: async () => (await world.addDevice(world.phone.user)).token,
    addColleague: async (email, machineIds) => (await world.addUser(email, machineIds)).token,
    issueCode: () => issueCode(world.database, world.phone.user.id),
    now: world.clock.now,
    report,
    silence: (machineId) => beating.delete(machineId),
    advance: (ms) => world.pass(ms, [...beating]),
    rotateCode: (machineId) => rotateAccessCode(world.database, machineId),
    async addMachine(fields) {
      await world.addMachines([machineFixture(fields)]);
      return world.secrets[fields.id].accessCode;
    },
  };
}

export default { 'stand-in': standIn, 'real server': realServer };
