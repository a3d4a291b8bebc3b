/** Records and lists are replaced, never changed, so what is derived from one can be kept with it. */
export default function remembered(derive) {
  const derived = new WeakMap();
  return (source) => derived.get(source) ?? derived.set(source, derive(source)).get(source);
}
