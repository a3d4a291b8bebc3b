async function shareText(title, text) {
  await navigator.share({ title, text }).catch((error) => {
    const wasDismissed = error.name === 'AbortError';
    if (!wasDismissed) throw error;
  });
}

/** The browser's share sheet, or null where it has none. */
export default navigator.share ? shareText : null;
