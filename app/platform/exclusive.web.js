/** Tabs share storage and one session. A page without HTTPS has no locks, and no notifications. */
export default function exclusive(task) {
  return navigator.locks ? navigator.locks.request('vmm', task) : task();
}
