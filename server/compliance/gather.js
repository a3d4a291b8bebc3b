/** One list of all that some steps yield. */
export async function gather(lists) {
  const all = [];
  for await (const list of lists) all.push(...list);
  return all;
}
