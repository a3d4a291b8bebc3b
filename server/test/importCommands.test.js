import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { VMM } from './support/commandLine.js';
import { startOperator } from './support/operator.js';

const FLEET = `id,storeNumber,accountName,timezone,territory,Colour
A,0012,Corner Mart,UTC,North,red
B,31,Corner Mart,UTC,South,red
C,31,Fuel Stop,UTC,South,red
`;
const PEOPLE = `E-mail;Role;Name;Account;Store;Territory
owner@example.com;Owner;The owner;all;;
tech@example.com;technician;Night technician;;;north
TECH@example.com;;;Fuel Stop;;
manager@example.com;Store manager;;Corner Mart;12;North
clerk@example.com;owner;;;;
`;

const pairs = (access) =>
  access.map(({ email, machineId }) => `${email.split('@')[0]} ${machineId}`);

test('two files put a fleet and its people into service, and a second run changes nothing', async (t) => {
  const { succeed, vmm, file, list, serve } = await startOperator(t);
  const first = await succeed(`machines import ${await file('fleet.csv', FLEET)}`);
  assert.match(first.stderr, /Ignored 1 column: "Colour"[^]*Nobody watches 3 machines: A, B, C/);
  const people = await file('people.csv', PEOPLE);
  const { stdout, stderr } = await succeed(`users import ${people} --json`);
  assert.match(stderr, /no machines to 1 user: clerk@example.com[^]*4 added, 0 updated/);
  assert.deepEqual(pairs(await list('access')), [
    ...['manager A', 'owner A', 'owner B', 'owner C', 'tech A', 'tech C'],
  ]);
  const again = await succeed(`users import ${people} --json`);
  assert.equal(again.stdout, '[]');
  assert.match(again.stderr, /0 added, 0 updated, 4 unchanged/);

  const { email, password } = JSON.parse(stdout)[1];
  const { user } = await (await serve()).client().call('POST', '/sessions', { email, password });
  assert.deepEqual([user.name, user.role], ['Night technician', 'technician']);
  const seeing = JSON.parse(await vmm('access list --machine A --json'));
  assert.deepEqual(
    seeing.map(({ through }) => through),
    ['store 0012 of corner-mart', 'all machines', 'territory North'],
  );

  const moved = await file('moved.csv', 'email,role,territory\ntech@example.com,manager,South');
  assert.match(
    (await succeed(`users import ${moved} --dry-run`)).stderr,
    /stay.*\n.*territory North/,
  );
  await vmm(`users import ${moved} --replace`);
  assert.deepEqual(pairs(JSON.parse(await vmm('access list tech@example.com --json'))), [
    'tech B',
    'tech C',
  ]);
});

test('a people file with any fault imports nobody', async (t) => {
  const { vmm, file, refuses, list } = await startOperator(t);
  await vmm(`machines import ${await file('fleet.csv', FLEET)}`);
  const faults = [
    ['new@example.com;manager;;;31;', /Line 7: Store 31 could be Corner Mart #31 or Fuel Stop #31/],
    ['new@example.com;manager;;;;Nort', /Line 7: No store is in the territory Nort.*North, South/],
    ['new@example.com;manager;;Fuel Stop;;South', /Line 7: An account and a territory/],
    ['new@example.com;boss;;;;', /Line 7: role "boss" is not one of/],
    ['tech@example.com;owner;;;;', /Line 7: .* has the role owner, but technician above/],
  ];
  const files = faults.map(([line, cause]) => [PEOPLE + line, cause]);
  files.push([PEOPLE.replace('Store;', 'Shop;'), /column "Shop" is not read/]);
  for (const [content, cause] of files) {
    await refuses(`users import ${await file('people.csv', content)}`, cause);
  }
  assert.deepEqual(await list('users'), []);
});

test('an import says what it does, and a dry run only says it', async (t) => {
  const { folder, succeed, vmm, file, list } = await startOperator(t);
  const fleet = await file('fleet.csv', FLEET);
  assert.match((await succeed(`machines import ${fleet} --dry-run`)).stderr, /3 added/);
  assert.deepEqual(await readdir(folder), ['fleet.csv']);
  await vmm(`machines import ${fleet}`);
  await vmm(
    `users import ${await file('people.csv', 'email,role,territory\nt@example.com,technician,South')}`,
  );
  const before = await list('machines');

  const changed = FLEET.replace('B,31,Corner Mart', 'B,31,Fuel Stop').replace(
    'C,31,Fuel Stop,UTC,South',
    'C,7,Fuel Stop,UTC,East',
  );
  const path = await file('changed.csv', changed);
  const rehearsal = await succeed(`machines import ${path} --dry-run`);
  assert.deepEqual([rehearsal.stdout, await list('machines')], ['', before]);
  const real = await succeed(`machines import ${path}`);
  for (const { stderr } of [rehearsal, real]) {
    assert.match(stderr, /B: from Corner Mart #31 to Fuel Stop #31 .*code is replaced/);
    assert.match(
      stderr,
      /C: from Fuel Stop #31 to Fuel Stop #7\n[^]*0 added, 2 updated, 1 unchanged/,
    );
    assert.match(stderr, /Nobody watches 2 machines: C, A\./);
  }
  assert.match(real.stdout, /^id,accessCode,reportToken\nB,[\w-]{14},$/);
  assert.match(await vmm('machines list --unwatched'), /^id.*\nA,.*\nC,.*$/);
  const renamed = await file('renamed.csv', changed.replaceAll('Fuel Stop', 'Fuel & Go'));
  assert.match(
    (await succeed(`machines import ${renamed}`)).stderr,
    /Renamed 1 account:\n +Fuel Stop to Fuel & Go/,
  );
});

test('scope flags repeat, and a revocation says what is left', async (t) => {
  const { succeed, vmm, file, refuses, list } = await startOperator(t);
  await vmm(`machines import ${await file('fleet.csv', FLEET)}`);
  await vmm('users add m@example.com --role manager');
  const access = async (words) => (await succeed(`access ${words}`)).stderr;
  assert.match(await access('grant m@example.com --machine A --machine B'), /gained 2 machines/);
  const stores = '--account corner-mart --store 0012 --account fuel-stop --store 31';
  assert.match(await access(`grant m@example.com ${stores}`), /gained 1 machine/);
  assert.match(await access('revoke m@example.com --machine A'), /lost 0[^]*STILL see.*store 0012/);
  assert.match(await access('revoke m@example.com --machine A'), /lost 1[^]*except for machine A/);
  await refuses('access grant m@example.com --account corner-mart --territory North', /no --store/);
  assert.deepEqual(pairs(await list('access')), ['m B', 'm C']);
  assert.match(await vmm('access grants'), /machine A,true$/);
});

test('nothing is imported when its secrets cannot be printed', async (t) => {
  const { location, file, list } = await startOperator(t);
  const files = {
    machines: await file('fleet.csv', FLEET),
    users: await file('people.csv', 'email,role\nowner@example.com,owner'),
  };
  for (const [what, path] of Object.entries(files)) {
    const child = spawn(process.execPath, [VMM, '--database', location, what, 'import', path]);
    child.stdout.destroy();
    const [stderr, [code]] = await Promise.all([text(child.stderr), once(child, 'close')]);
    assert.match(stderr, /Nothing was imported.\nCannot write the output/);
    assert.deepEqual([code, await list(what)], [1, []]);
  }
});
