// A browser runs nothing once the tab is closed.
export const hasBackgroundSync = false;

export function defineBackgroundSync() {}

export async function scheduleBackgroundSync() {}
