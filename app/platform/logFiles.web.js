export const EXPORT_ACTIONS = {
  pdf: { label: 'Print or save as PDF', icon: 'printer' },
  csv: { label: 'Download CSV', icon: 'download' },
};

// The browser reads the address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

/** Each part becomes a Blob, which the browser may keep on disk. */
export function startCsv(name) {
  const parts = [];
  return {
    append: (text) => parts.push(new Blob([text])),
    deliver() {
      const href = URL.createObjectURL(new Blob(parts, { type: 'text/csv;charset=utf-8' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
    },
  };
}

/** Opens the browser's print dialog, from a frame in which no script can run. */
export async function deliverPdf(name, html) {
  const frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}
