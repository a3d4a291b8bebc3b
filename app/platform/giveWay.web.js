/** A browser's storage answers at once, so a frame needs this pause. A hidden page may be closing. */
export default function giveWay() {
  return document.hidden || new Promise((resolve) => setTimeout(resolve));
}
