/** Where the machine stands, such as "Corner Mart · 12 Main St · BL-42". */
export const alertPlace = ({ accountName, siteName, machineId }) =>
  [accountName, siteName, machineId].filter(Boolean).join(' · ');

/** The flavors that an alert is about, or an empty text. */
export const alertFlavors = ({ conditions }) =>
  [...new Set(conditions.map(({ flavorName }) => flavorName).filter(Boolean))].join(', ');

export const notificationBody = (alert) =>
  [alertFlavors(alert), alertPlace(alert)].filter(Boolean).join('\n');
