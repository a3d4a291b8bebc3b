// This is the phone app already.
export default function OpenInApp() {
  return null;
}
