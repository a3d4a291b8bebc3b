import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { eventually } from './support/client.js';
import { startOperator } from './support/operator.js';

const FLEET = `id,storeNumber,accountName,timezone
010261,12,Corner Mart,America/Chicago
10261,12,=Fuel Stop,America/Denver
`;
const EMAIL = 'owner@example.com';

test('an operator sets up a fleet, and a running server follows each command', async (t) => {
  const { vmm, file, serve, list } = await startOperator(t);
  const server = await serve();
  const [machine] = parse(await vmm(`machines import ${await file('fleet.csv', FLEET)}`), {
    columns: true,
  });
  const password = await vmm(`users add ${EMAIL} --role owner`);
  const relayToken = await vmm('relays add hub --account corner-mart');
  const signIn = (typed) =>
    server.client().send('POST', '/sessions', { email: EMAIL, password: typed });
  const phone = server.client((await signIn(password)).body.token);
  const seen = async () => (await phone.get('/machines')).machines.map(({ id }) => id);
  const report = async (token) =>
    (await server.client(token).send('POST', '/reports', { machineId: '010261' })).status;

  const stream = await phone.listen();
  await vmm(`access grant ${EMAIL} --all`);
  await eventually(() => stream.events.includes('machines'), 'news of the access');
  assert.deepEqual(await seen(), ['010261', '10261']);
  await vmm(`access revoke ${EMAIL} --account fuel-stop`);
  assert.deepEqual(
    (await list('access')).map(({ machineId }) => machineId),
    ['010261'],
  );

  assert.deepEqual([await report(machine.reportToken), await report(relayToken)], [200, 200]);
  const replaced = [
    await vmm('machines rotate-token 010261'),
    await vmm('relays rotate-token hub'),
  ];
  const statuses = () => Promise.all([machine.reportToken, relayToken, ...replaced].map(report));
  assert.deepEqual(await statuses(), [401, 401, 200, 200]);
  assert.match(await vmm('machines rotate-code 010261'), /^\w{4}-\w{4}-\w{4}$/);

  await vmm('relays remove hub');
  await vmm('machines remove 010261');
  assert.deepEqual(await statuses(), [401, 401, 401, 401]);
  assert.deepEqual([await seen(), await list('relays')], [[], []]);

  await vmm(`users set-password ${EMAIL} --password-stdin`, { input: `${password} two\r\n` });
  assert.equal((await phone.send('GET', '/machines')).status, 401);
  assert.equal((await signIn(`${password} two`)).status, 200);
  await vmm(`users remove ${EMAIL}`);
  assert.deepEqual(await list('users'), []);
  assert.equal(await server.stop(), 0);
});

test('an import updates known machines, keeps absent columns, and is all or nothing', async (t) => {
  const { vmm, file, refuses, list } = await startOperator(t);
  const full =
    'id,storeNumber,accountName,timezone,cleaningIntervalHours\n010261,1,Corner Mart,UTC,4';
  await vmm(`machines import ${await file('first.csv', `\ufeff${full}`)}`);
  await refuses(
    `machines import ${await file('bad.csv', `${FLEET}7,1,A,Mars/Olympus`)}`,
    /Line 4: timezone/,
  );
  const resaved = await file('resaved.csv', full.replace('010261', '10261'));
  await refuses(`machines import ${resaved}`, /10261 looks like machine 010261/);
  assert.equal((await list('machines')).length, 1);

  const added = JSON.parse(await vmm(`machines import ${await file('fleet.csv', FLEET)} --json`));
  assert.deepEqual(
    added.map(({ id }) => id),
    ['10261'],
  );
  assert.deepEqual((await list('machines'))[0], {
    id: '010261',
    storeNumber: '12',
    accountId: 'corner-mart',
    accountName: 'Corner Mart',
    siteName: '',
    timezone: 'America/Chicago',
    cleaningIntervalHours: 4,
    territory: null,
    openHours: null,
  });
  assert.match(await vmm('machines list'), /,'=Fuel Stop,/, 'a name is never a formula');
});

test('mistakes get an error that names the cause', async (t) => {
  const { folder, vmm, file, serve, refuses } = await startOperator(t);
  await vmm(`users add ${EMAIL} --role owner`);
  const latin = await file('latin.csv', Buffer.from(FLEET.replace('Mart', 'Café'), 'latin1'));
  const { port } = new URL((await serve()).url);
  await Promise.all([
    refuses(`serve --port ${port}`, /port is in use/),
    refuses('serve --port http', /whole number from 0 to 65535/),
    refuses('serve --prot 1', /unknown option '--prot'/),
    refuses(`users add ${EMAIL} --role owner`, /already a user/),
    refuses('users add nobody --role owner', /not an e-mail address/),
    refuses('users add a@example.com --role boss', /technician, manager, owner, admin/),
    refuses('users add a@example.com --role owner --password-stdin', /10 to 200/, {
      input: 'short',
    }),
    refuses(`access grant ${EMAIL}`, /give one of --all/),
    refuses(`access grant ${EMAIL} --account nowhere`, /No machine has the account ID nowhere/),
    refuses('machines rotate-code X', /no machine X/),
    refuses(`machines import ${folder}/missing.csv`, /missing.csv: there is no such file/),
    refuses(`machines import ${latin}`, /Save As and then "CSV UTF-8"/),
    refuses(`machines list --database ${folder}/typo.db`, /no database at/),
    refuses(`machines list --database ${latin}`, /not a database/),
  ]);
});

test('replay prints what the phone would have done, and stores nothing', async (t) => {
  const { folder, vmm, file, refuses } = await startOperator(t);
  const fleet = await file('fleet.csv', FLEET);
  const at = (time) => `2027-01-06T${time}:00.000Z`;
  const slots = [{ slot: 1, flavorName: 'Chai', quantityPct: 0 }];
  const lines = [
    { machineId: '010261', at: at('10:00') },
    { machineId: '010261', at: at('10:10'), slots },
    { machineId: '010261', at: at('10:30') },
  ].map((report) => JSON.stringify(report));
  const recording = await file('day.jsonl', `\ufeff${lines.join('\r\n\r\n')}`);
  const replay = async (rest) =>
    (await vmm(`replay --fleet ${fleet} ${recording}${rest}`))
      .split('\n')
      .map((line) => JSON.parse(line))
      .map(({ type, createdAt, resolvedAt, delivered }) => [
        type,
        createdAt,
        resolvedAt,
        delivered,
      ]);

  const untilLastReport = [
    ['flavor_empty', at('10:10'), null, true],
    ['offline', at('10:20'), at('10:30'), true],
  ];
  assert.deepEqual(await replay(''), untilLastReport);
  assert.deepEqual(await replay(` --until ${at('11:00')}`), [
    ...untilLastReport,
    ['offline', at('10:40'), null, true],
  ]);
  assert.deepEqual((await readdir(folder)).sort(), ['day.jsonl', 'fleet.csv']);

  const fromInput = `replay --fleet ${fleet} -`;
  await refuses(fromInput, /line 2: .* time order/, { input: `${lines[1]}\n${lines[0]}` });
  await refuses(fromInput, /line 1: machine 9 is not in the fleet/, {
    input: lines[0].replace('010261', '9'),
  });
  await refuses(`${fromInput} --until tomorrow`, /--until must be an ISO 8601 time/);
});
