/** The browser's share sheet, or the clipboard where it has none. Resolves to which it was. */
export default async function shareText(title, text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error) => {
    const wasDismissed = error.name === 'AbortError';
    if (!wasDismissed) throw error;
  });
  return 'shared';
}
