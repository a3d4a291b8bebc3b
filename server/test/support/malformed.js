import fc from 'fast-check';

/** A valid value: with every field when `isFull`, and otherwise only the required ones. */
export function exampleOf(schema, known, isFull) {
  if (schema.oneOf) return exampleOf(schema.oneOf.at(isFull ? -1 : 0), known, isFull);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [exampleOf(schema.items, known, isFull)];
  if (schema.type !== 'object') {
    const number = schema.minimum ?? 1;
    return { boolean: isFull, integer: number, number, string: 'some words' }[schema.type];
  }
  const names = isFull ? Object.keys(schema.properties) : (schema.required ?? []);
  const valueOf = (name) => known[name] ?? exampleOf(schema.properties[name], known, isFull);
  return Object.fromEntries(names.map((name) => [name, valueOf(name)]));
}

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\r\n', '\ud800', '😀', '\u202e', 'İß', '%', '_', '\\', '..', '../..'],
  ...["' or 1=1 --", '"', '<script>', '=1+1', '__proto__', 'constructor', 'null', 'NaN', '1e999'],
  ...['-1', '9'.repeat(16), '9'.repeat(30), `${'9'.repeat(16)}_${'9'.repeat(16)}`, 'copy.1'],
  ...['24:00', 'EST', 'Etc/Unknown', '+05:00'],
];
const ODD_DATES = [
  '0000-01-01',
  '0099-12-31',
  '1969-12-31',
  '2027-02-30',
  '2028-02-29',
  '9999-12-31',
];
const ODD_CLOCKS = [
  'T00:00:00+23:59',
  'T23:59:59.999999999-23:59',
  't23:59z',
  ' 12:00+0100',
  'T12:00',
];
const ODD_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, 2 ** 63, 1e308, -1e308];
const ODD_SHAPES = [null, true, [], {}, [[]], [null], { length: 1e9 }, { toString: 0 }];

const oneOf = (values) => fc.constantFrom(...values);
const anything = fc.oneof(
  oneOf([...ODD_TEXT, ...ODD_NUMBERS, ...ODD_SHAPES]),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);
const atAndPast = (limit, make) => (limit === undefined ? [] : [limit, limit + 1].map(make));

/** Values of the right type that sit on, or just past, the edges that the schema states. */
function edgeOf(schema, valid) {
  if (schema.format === 'date') return oneOf(ODD_DATES);
  if (schema.format === 'date-time') {
    return fc.tuple(oneOf(ODD_DATES), oneOf(ODD_CLOCKS)).map((parts) => parts.join(''));
  }
  if (schema.type === 'string') {
    const long = ['x', '😀'].flatMap((unit) => atAndPast(schema.maxLength, (n) => unit.repeat(n)));
    return oneOf([...ODD_TEXT, ...long]);
  }
  if (schema.type === 'array') {
    const long = atAndPast(schema.maxItems, (length) => Array(length).fill(valid[0]));
    // A long list is slow, so it is rare.
    return fc.oneof(
      { arbitrary: oneOf([[], [...valid, ...valid]]), weight: 9 },
      oneOf([[], ...long]),
    );
  }
  return oneOf([...ODD_NUMBERS, ...atAndPast(schema.maximum, Number)]);
}

function withOneFieldSpoiled(schema, valid, known, spoil) {
  const withField = (name) => {
    const own = schema.properties[name];
    const value = valid[name] ?? known[name] ?? exampleOf(own, known, true);
    return spoil(own, value, known, name).map((spoiled) => ({ ...valid, [name]: spoiled }));
  };
  return Object.keys(schema.properties).map(withField);
}

/** `valid` with one thing wrong or odd, at any depth. */
function spoiled(schema, valid, known) {
  if (schema.oneOf) return spoiled(schema.oneOf.at(Array.isArray(valid) ? -1 : 0), valid, known);
  const deeper = [];
  if (schema.type === 'object') deeper.push(...withOneFieldSpoiled(schema, valid, known, spoiled));
  if (schema.type === 'array') {
    deeper.push(spoiled(schema.items, valid[0], known).map((item) => [...valid, item]));
  }
  const here = fc.oneof(
    { arbitrary: edgeOf(schema, valid), weight: 5 },
    { arbitrary: anything, weight: 3 },
    fc.constant(undefined),
  );
  return deeper.length > 0 ? fc.oneof(here, { arbitrary: fc.oneof(...deeper), weight: 6 }) : here;
}

/** Requests for a route, `{params, query, body}`, with one value spoiled, where it takes any. */
export function spoiledRequests({ schema }, known) {
  const variants = [false, true].flatMap((isFull) => {
    const valid = exampleOf(schema, known, isFull);
    return Object.entries(schema.properties).flatMap(([part, own]) => {
      const values =
        part === 'body'
          ? [spoiled(own, valid.body, known)]
          : withOneFieldSpoiled(own, valid[part], known, spoiled).map(withoutUndefined);
      return values.map((each) => each.map((value) => ({ ...valid, [part]: value })));
    });
  });
  const unasked = anything.map((value) => ({ params: {}, query: { extra: value }, body: value }));
  return variants.length > 0 ? fc.oneof(...variants) : unasked;
}

const withoutUndefined = (objects) => objects.map((each) => JSON.parse(JSON.stringify(each)));

const ODD_HEADERS = [
  ...['', ';', 'text/plain', 'multipart/form-data', 'application/json; charset=utf-16'].map(
    (type) => ({ 'content-type': type }),
  ),
  ...['Bearer', 'Basic YTpi', 'Bearer vmm_s_', 'Bearer vmm_r_ÿ'].map((authorization) => ({
    authorization,
  })),
  { 'content-encoding': 'gzip' },
  { 'accept-encoding': ';;q=x' },
  { accept: 'text/html;q=0' },
  { 'x-forwarded-for': '::ffff:999.1.1.1, [, fe80::1%' },
  { 'x-forwarded-for': 'fe80::1%eth0' },
];

/** Functions that damage a request `{url, payload, headers}` below the level of its schema. */
export const damage = fc.oneof(
  oneOf(ODD_HEADERS).map((headers) => () => ({ headers })),
  oneOf(['%', '%ff', '%00', '/', '//', '?%', '?a[]=1&a[b]=%e0', `/${'x'.repeat(2000)}`]).map(
    (tail) =>
      ({ url }) => ({ url: url + tail }),
  ),
  fc.nat(60).map((length) => ({ payload = '' }) => ({ payload: payload.slice(0, length) })),
  fc.uint8Array({ maxLength: 40 }).map((bytes) => () => ({ payload: Buffer.from(bytes) })),
  oneOf(['{"__proto__":{"watched":1}}', '\ufeff{}', '1e999', '['.repeat(5000)]).map(
    (payload) => () => ({ payload }),
  ),
);
