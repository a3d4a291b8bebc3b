/** A phone's storage answers later, so the screen has had its turn already. */
export default function giveWay() {}
