/** For telling things apart, never as a secret. */
export default function randomId() {
  return Math.random().toString(36).slice(2, 12);
}
