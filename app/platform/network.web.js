export const streamingFetch = (url, options) => fetch(url, options);

export function watchNetwork(onChange) {
  const report = () => onChange(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
