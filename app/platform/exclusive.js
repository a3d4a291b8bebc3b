/** On a phone, only one process uses the app's storage. */
export default function exclusive(task) {
  return task();
}
