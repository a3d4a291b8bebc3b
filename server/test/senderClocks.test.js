import assert from 'node:assert/strict';
import { test } from 'node:test';
import { badClockStory, INTERVAL_HOURS } from '../../rules/test/support/badClockStory.js';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { MonitoredMachine } from '../../memory/monitoredMachine.js';
import { startWorld } from './support/world.js';

const machineId = 'BL-42';
const detail = (world) => world.phone.get('/machines/BL-42');
const typesOf = async (world) => (await world.phone.alerts()).map(({ type }) => type);
const cleaningsOf = async (world) => (await detail(world)).cleanings.reverse();
const timesOf = async (world) => (await cleaningsOf(world)).map(({ at }) => at);
const complete = (at) => [{ at, durationMin: 12, result: 'complete' }];
const level = (quantityPct) => [{ slot: 1, flavorName: 'Mocha', quantityPct }];

const sendOwn = (world, body) =>
  world.machine(machineId).call(
    'POST',
    '/reports',
    [body].flat().map((each) => ({ machineId, ...each })),
  );
const sendByRelay = (world, body) =>
  world.report([body].flat().map((each) => ({ machineId, ...each })));
const SENDERS = [
  ['a machine', sendOwn],
  ['a relay', sendByRelay],
];

/** Calls `send` after each `step`, for `length` in all. */
async function every(world, step, length, send) {
  for (let passed = step; passed <= length; passed += step) {
    world.clock.advance(step);
    await send(passed);
  }
}

for (const [sender, send] of SENDERS) {
  test(`three days of backlog from ${sender}, in five requests, keep their dates`, async (t) => {
    const world = await startWorld(t, { start: '2027-01-06T05:00:00Z' });
    await send(world, { at: world.at(), cleanings: complete(world.at()), slots: level(80) });
    const cleanedAt = [0, 6 * HOUR, 28 * HOUR].map((after) => world.at(after));
    const backlog = Array.from({ length: 4320 }, (_, index) => {
      const at = world.at((index + 1) * MINUTE);
      const cleanings = cleanedAt.includes(at) ? complete(at) : [];
      return { at, cleanings, slots: level(index < 4000 ? 80 : 0) };
    });
    await world.pass(3 * DAY);
    for (let start = 0; start < backlog.length; start += 1000) {
      await send(world, backlog.slice(start, start + 1000));
      world.clock.advance(2000);
    }

    const machine = await detail(world);
    assert.deepEqual(await timesOf(world), cleanedAt);
    assert.ok(machine.cleanings.every(({ timeCorrected }) => !timeCorrected));
    assert.deepEqual(machine.problems.map(({ type }) => type).sort(), [
      'cleaning_overdue',
      'flavor_empty',
    ]);
    const overdue = machine.problems.find(({ type }) => type === 'cleaning_overdue');
    assert.equal(overdue.since, toIso(Date.parse(cleanedAt[2]) + 28 * HOUR));
    assert.deepEqual([machine.slots[0].quantityPct, machine.clockErrorMs], [0, 0]);
    assert.deepEqual(await typesOf(world), [
      'offline',
      'cleaning_due',
      'cleaning_overdue',
      'flavor_empty',
    ]);

    await world.pass(2 * HOUR, [machineId]);
    const { cleaningDays } = await detail(world);
    assert.equal(cleaningDays.find(({ date }) => date === '2027-01-08').outcome, 'missed');
  });

  test(`${sender} that boots in 1970 each morning has three cleanings in three days`, async (t) => {
    const world = await startWorld(t);
    const cleanedAt = [];
    for (let day = 0; day < 3; day++) {
      await send(world, { at: toIso(0) });
      await every(world, 10 * MINUTE, HOUR, (uptime) => {
        if (uptime === 10 * MINUTE) cleanedAt.push(world.at());
        return send(world, { at: toIso(uptime), cleanings: complete(toIso(10 * MINUTE)) });
      });
      world.clock.advance(23 * HOUR);
    }
    assert.deepEqual(await timesOf(world), cleanedAt);
    assert.ok(!(await typesOf(world)).includes('cleaning_overdue'));
  });

  for (const [ending, errorAfter] of [
    ['runs on from 1970', (bootedAt) => -bootedAt],
    ['is set again', () => 0],
  ]) {
    for (const [hasSentAt, partSize] of [
      [true, 1000],
      [true, 1],
      [false, 1000],
      [false, 6],
    ]) {
      const how = `${hasSentAt ? 'with' : 'without'} sentAt, in parts of ${partSize}`;
      test(`three boots of ${sender} in one outage keep their cleanings, ${how}, if its clock ${ending}`, async (t) => {
        const world = await startWorld(t);
        await send(world, { at: world.at() });
        const boots = [1, 2, 3].map((day) => world.clock.now() + day * DAY - HOUR);
        const backlog = boots.flatMap(() =>
          [0, 11, 25, 40, 55].map((minute) => ({
            at: toIso(minute * MINUTE),
            cleanings: minute === 11 ? complete(toIso(10 * MINUTE)) : [],
          })),
        );
        world.clock.advance(3 * DAY);
        const stated = () => world.at(errorAfter(boots[2]));
        const deliver = (reports) =>
          send(
            world,
            reports.map((report) => ({ ...report, sentAt: hasSentAt ? stated() : null })),
          );
        backlog.push({ at: stated() });
        while (backlog.length > 0) {
          const part = backlog.splice(0, partSize);
          await deliver(part);
          await deliver(part);
        }
        await every(world, MINUTE, 3 * MINUTE, () => deliver([{ at: stated() }]));

        const cleanings = await cleaningsOf(world);
        const isExact = ending === 'runs on from 1970';
        assert.deepEqual(
          cleanings.map(({ timeEstimated }) => timeEstimated),
          [true, true, !isExact],
        );
        const truth = boots.map((bootedAt) => bootedAt + 10 * MINUTE);
        const errors = cleanings.map(({ at }, index) => Math.abs(Date.parse(at) - truth[index]));
        assert.ok(Math.max(...errors) < (isExact ? HOUR : DAY), String(errors));
        if (isExact) assert.equal(errors[2], 0);
      });
    }
  }

  for (const jump of [-3 * HOUR, 3 * HOUR]) {
    test(`sentAt from ${sender} dates both sides of a jump of ${jump / HOUR} hours in an outage`, async (t) => {
      const world = await startWorld(t);
      await send(world, { at: world.at(), sentAt: world.at() });
      const cleanedAt = [world.at(4 * HOUR), world.at(6 * HOUR)];
      const backlog = Array.from({ length: 60 }, (_, index) => {
        const after = (index + 1) * 10 * MINUTE;
        const at = world.at(after + (after > 5 * HOUR ? jump : 0));
        return { at, cleanings: cleanedAt.includes(world.at(after)) ? complete(at) : [] };
      });
      world.clock.advance(10 * HOUR);
      while (backlog.length > 0) {
        const part = backlog.splice(0, 7).map((report) => ({ ...report, sentAt: world.at(jump) }));
        await send(world, part);
        world.clock.advance(20_000);
      }
      assert.deepEqual(await timesOf(world), cleanedAt);
      assert.ok((await cleaningsOf(world)).every(({ timeEstimated }) => !timeEstimated));
    });
  }

  test(`the same 1970 request from ${sender} is a retry within hours, and a new day later`, async (t) => {
    const world = await startWorld(t);
    const report = { at: toIso(11 * MINUTE), cleanings: complete(toIso(10 * MINUTE)) };
    const cleanedAt = [];
    for (let day = 0; day < 3; day++) {
      cleanedAt.push(world.at(-MINUTE));
      await send(world, report);
      await every(world, HOUR, HOUR, () => send(world, report));
      world.clock.advance(23 * HOUR);
    }
    assert.deepEqual(await timesOf(world), cleanedAt);
  });

  test(`Chicago time labelled Z by ${sender} raises no overdue, and is told of`, async (t) => {
    const world = await startWorld(t);
    const cleanedAt = [];
    const report = (passed) => {
      const at = world.at(-6 * HOUR);
      if (passed % DAY === 0) cleanedAt.push(world.at());
      return send(world, { at, cleanings: passed % DAY === 0 ? complete(at) : [] });
    };
    await report(0);
    await every(world, 10 * MINUTE, HOUR, report);
    const { clockErrorMs, outages, status } = await detail(world);
    await every(world, HOUR, 47 * HOUR, (passed) => report(HOUR + passed));
    assert.deepEqual([clockErrorMs, outages, status.firstReportAt], [-6 * HOUR, [], cleanedAt[0]]);
    assert.deepEqual(await timesOf(world), cleanedAt);
    assert.deepEqual(
      (await typesOf(world)).filter((type) => type !== 'offline'),
      [],
    );
  });

  test(`after the clock of ${sender} is set back 3 hours, a slot is empty within minutes`, async (t) => {
    const world = await startWorld(t);
    await send(world, { at: world.at(), slots: level(90) });
    await every(world, MINUTE, 3 * MINUTE, () =>
      send(world, { at: world.at(-3 * HOUR), slots: level(0) }),
    );
    assert.equal((await detail(world)).slots[0].quantityPct, 0);
    assert.deepEqual(await typesOf(world), ['flavor_empty']);
  });

  test(`sentAt from ${sender} dates a backlog at once`, async (t) => {
    const world = await startWorld(t);
    const stated = (ago) => world.at(-ago - 400 * DAY);
    await send(world, {
      at: stated(HOUR),
      sentAt: stated(0),
      cleanings: complete(stated(5 * HOUR)),
    });
    const [{ at, timeCorrected, timeEstimated }] = await cleaningsOf(world);
    assert.deepEqual([at, timeCorrected, timeEstimated], [world.at(-5 * HOUR), true, false]);
    assert.equal((await detail(world)).clockErrorMs, -400 * DAY);
  });

  test(`one stray time from ${sender} does not move its neighbours`, async (t) => {
    const world = await startWorld(t);
    const reply = await send(world, [
      { at: world.at(-3 * HOUR), cleanings: complete(world.at(-3 * HOUR)), slots: level(50) },
      { at: '2099-01-01T00:00:00Z', slots: level(40) },
      { at: world.at(-HOUR), slots: level(0) },
    ]);
    assert.deepEqual(
      reply.warnings.map(({ index }) => index),
      [1],
    );
    const { cleanings, slots, clockErrorMs } = await detail(world);
    assert.deepEqual(
      [cleanings[0].at, slots[0].quantityPct, clockErrorMs],
      [world.at(-3 * HOUR), 0, 0],
    );
  });

  test(`a cleaning from ${sender} that is dated ahead, or before a reset, is stored once`, async (t) => {
    const world = await startWorld(t);
    const cleanedAt = [world.at(), world.at(HOUR), world.at(2 * HOUR - MINUTE)];
    const ahead = { cleanings: complete(world.at(10 * MINUTE)) };
    await send(world, ahead);
    world.clock.advance(HOUR);
    await send(world, ahead);
    await send(world, { at: world.at(6 * MINUTE), cleanings: complete(world.at(6 * MINUTE)) });
    world.clock.advance(HOUR);
    await send(world, [
      { at: world.at(-MINUTE), cleanings: complete(world.at(-MINUTE)) },
      { at: toIso(0) },
    ]);
    assert.deepEqual(await timesOf(world), cleanedAt);
    const marks = (await cleaningsOf(world)).map(({ timeEstimated }) => timeEstimated);
    assert.deepEqual(marks, [true, true, false]);
  });
}

test('cleanings at the same time in 1970 that differ in duration are each kept, once', async (t) => {
  const world = await startWorld(t);
  const reports = [12, 14, 11].map((durationMin) => ({
    at: toIso(30 * MINUTE),
    cleanings: [{ at: toIso(10 * MINUTE), durationMin, result: 'complete' }],
  }));
  await every(world, MINUTE, 3 * MINUTE, () => sendOwn(world, reports));
  const durations = (await cleaningsOf(world)).map(({ durationMin }) => durationMin);
  assert.deepEqual(durations.sort(), [11, 12, 14]);
});

test('a slow backlog rings for an empty slot only once no later part has refilled it', async (t) => {
  for (const [lastLevel, expected] of [
    [80, []],
    [0, ['flavor_empty']],
  ]) {
    const world = await startWorld(t);
    await sendOwn(world, { at: world.at(), slots: level(80) });
    await world.pass(5 * HOUR);
    await world.phone.ring();
    const rung = [];
    for (const [ago, quantityPct] of [
      [4 * HOUR, 0],
      [3 * HOUR, 0],
      [HOUR, 0],
      [0, lastLevel],
    ]) {
      assert.deepEqual(rung, []);
      await sendOwn(world, { at: world.at(-ago), slots: level(quantityPct) });
      await world.pass(ago === 0 ? 0 : 2 * MINUTE);
      rung.push(...(await world.phone.ring()).map(({ type }) => type));
    }
    assert.deepEqual(rung, expected);
  }
});

test('a complete run and an aborted one with the same time are both kept, once', async (t) => {
  const world = await startWorld(t);
  const run = (result) => ({ at: world.at(-HOUR), result });
  await sendOwn(world, { cleanings: [run('aborted'), run('aborted')] });
  await sendOwn(world, { cleanings: [run('complete'), run('aborted')] });
  const { cleanings, status } = await detail(world);
  assert.deepEqual(cleanings.map(({ result }) => result).sort(), ['aborted', 'complete']);
  assert.equal(status.lastCleanedAt, world.at(-HOUR));
});

for (const slowBy of [11 * MINUTE, 9.5 * MINUTE]) {
  test(`the machines of a relay that is ${slowBy / MINUTE} minutes slow stay online`, async (t) => {
    const world = await startWorld(t, { machines: [machineId, 'New'] });
    const send = (...ids) =>
      world.report(ids.map((id) => ({ machineId: id, at: world.at(-slowBy) })));
    await world.report({ machineId, at: world.at() });
    await every(world, MINUTE, HOUR, () => send(machineId, 'New'));
    const { machines } = await world.phone.get('/machines');
    assert.deepEqual(
      machines.map(({ status }) => status.online),
      [true, true],
    );
    // Its first report alone looks like that of a machine that has gone silent.
    const alerts = await world.phone.alerts();
    assert.deepEqual(
      alerts.map((alert) => [alert.machineId, alert.endedBy]),
      [['New', 'retracted']],
    );

    const frozen = { machineId, at: world.at(-slowBy) };
    await every(world, MINUTE, 11 * MINUTE, () => world.report(frozen));
    assert.equal((await detail(world)).status.online, false);
  });
}

test('a machine that joins a relay which is known to be slow raises no alert', async (t) => {
  const world = await startWorld(t, { machines: [machineId, 'New', 'Dead'] });
  const heard = (id, ago = 0) => ({ machineId: id, at: world.at(-11 * MINUTE - ago) });
  await world.report({ machineId, at: world.at() });
  await every(world, MINUTE, 3 * MINUTE, () => world.report(heard(machineId)));
  await every(world, MINUTE, 15 * MINUTE, (passed) =>
    world.report([heard('New'), heard('Dead', HOUR + passed), heard(machineId)]),
  );
  assert.deepEqual(
    (await world.phone.alerts()).map((alert) => alert.machineId),
    ['Dead'],
  );
});

test('with sentAt, a relay that is slow from its first report raises no alert', async (t) => {
  const world = await startWorld(t);
  const at = () => world.at(-11 * MINUTE);
  await every(world, MINUTE, 15 * MINUTE, () => sendByRelay(world, { at: at(), sentAt: at() }));
  assert.deepEqual([(await detail(world)).status.online, await typesOf(world)], [true, []]);
});

test('an old heartbeat among current ones is no sign of a slow relay', async (t) => {
  const world = await startWorld(t, { machines: [machineId, 'Other'] });
  await every(world, MINUTE, 10 * MINUTE, () =>
    world.report([
      { machineId, at: world.at(-11 * MINUTE) },
      { machineId: 'Other', at: world.at() },
    ]),
  );
  assert.equal((await detail(world)).status.online, false);
  assert.deepEqual(await typesOf(world), ['offline']);
});

test("a relay's first report, dated 1970, starts the machine's record now", async (t) => {
  const world = await startWorld(t);
  await sendByRelay(world, { at: toIso(0) });
  const { status, outages } = await detail(world);
  assert.deepEqual([status.online, status.firstReportAt, outages], [true, world.at(), []]);
});

for (const [how, requestsOf] of [
  ['in one request', (reports) => [reports]],
  ['one by one', (reports) => reports],
  ['newest first', (reports) => [[...reports].reverse()]],
]) {
  test(`last month's readings, sent ${how} after a current one, show the expired slot`, async (t) => {
    const world = await startWorld(t);
    const stock = (expiresAt) => [{ slot: 1, flavorName: 'Mocha', quantityPct: 80, expiresAt }];
    await sendByRelay(world, { cleanings: complete(world.at()), slots: stock(world.at(20 * DAY)) });
    const reports = [
      { at: '2026-12-08T18:00:00Z', slots: stock('2026-12-10T18:00:00Z') },
      { at: '2026-12-11T18:00:00Z' },
      { at: '2026-12-13T18:00:00Z', slots: stock('2027-01-20T18:00:00Z') },
    ];
    for (const request of requestsOf(reports)) await sendByRelay(world, request);
    const { summaries } = await world.phone.get('/daily-summaries?from=2026-12-09&to=2026-12-14');
    assert.deepEqual(
      summaries.map(({ expiredSlots }) => expiredSlots),
      [0, 1, 1, 1, 1, 0],
    );
    assert.deepEqual(await typesOf(world), []);
  });
}

test('the server stores what the rules in memory make of a bad clock', async (t) => {
  for (const seed of [2, 657]) {
    const machine = { id: machineId, timezone: 'UTC', cleaningIntervalHours: INTERVAL_HOURS };
    const world = await startWorld(t, { machines: [machine] });
    const { requests, fromRelay } = badClockStory(seed, world.clock.now());
    let lastId = 0;
    const entry = new MonitoredMachine(machine, () => ++lastId);
    for (const { arrivedAt, reports } of requests) {
      world.clock.advance(arrivedAt - world.clock.now());
      await (fromRelay ? sendByRelay : sendOwn)(world, reports);
      const own = reports.map((report) => ({ machineId, ...report }));
      entry.monitor(entry.read(own, arrivedAt, { fromRelay }), arrivedAt);
    }
    for (const [table, fields] of [
      ['cleanings', ['id', 'at', 'timing']],
      ['problems', ['type', 'startedAt', 'endedAt', 'endedBy', 'accountedUntil']],
    ]) {
      const spell = (rows) =>
        [...rows].map((row) => fields.map((field) => row[field]).join()).sort();
      const stored = await world.database.db.selectFrom(table).selectAll().execute();
      assert.deepEqual(spell(stored), spell(entry[table].values()), `the ${table} of seed ${seed}`);
    }
  }
});

test("a time without an offset from before a move is in the old store's zone", async (t) => {
  const world = await startWorld(t, { start: '2027-01-06T14:00:00Z' });
  const send = (...times) =>
    world.machine('BL-42').call('POST', '/reports', {
      machineId: 'BL-42',
      cleanings: times.map((at) => ({ at, result: 'complete' })),
    });
  await send('2027-01-06 02:00:00');
  await world.pass(24 * HOUR);
  await world.changeMachine('BL-42', { storeNumber: '2', timezone: 'America/Denver' });
  await world.pass(2 * HOUR);
  await send('2027-01-06 02:00:00', '2027-01-07 02:00:00', '2027-01-07 08:00:00');
  const { cleanings } = await world.phone.get('/machines/BL-42');
  assert.deepEqual(
    cleanings.map(({ at }) => at.slice(5, 16)),
    ['01-07T15:00', '01-07T08:00', '01-06T08:00'],
  );
});
