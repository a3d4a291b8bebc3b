// The scheme that the phone app registers, in app/app.json.
export const APP_ROOT = 'vmm:/';

/** The path of the screen that a notification opens, in the phone app and the web app alike. */
export const pathOf = ({ summaryId, machineId }) =>
  summaryId
    ? `/alerts?summary=${encodeURIComponent(summaryId)}`
    : `/machines/${encodeURIComponent(machineId)}`;
