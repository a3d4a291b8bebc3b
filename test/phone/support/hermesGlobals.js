/* global ZONE_OFFSETS */

// What a phone has and the bare VM lacks. It runs as it is, so it keeps to the VM's older syntax.
// Add only what the app's Hermes or React Native provides: a gap here is how a test finds a misuse.

Promise.allSettled = (promises) =>
  Promise.all(
    promises.map((promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );

[Array, String].forEach(({ prototype }) =>
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  }),
);

// The VM's timers all fire at once. Those of the app are time limits, which a test never reaches.
globalThis.setTimeout = (call, ms) => (ms ? undefined : setImmediate(call));
globalThis.clearTimeout = () => {};

globalThis.AbortController = function () {
  const listeners = new Set();
  this.signal = {
    aborted: false,
    addEventListener: (name, listener) => listeners.add(listener),
    removeEventListener: (name, listener) => listeners.delete(listener),
  };
  this.abort = () => {
    this.signal.aborted = true;
    listeners.forEach((listener) => listener());
  };
};

// Only the length of the result is used.
globalThis.TextEncoder = function () {
  this.encode = (text) => unescape(encodeURIComponent(text));
};

Number.prototype.toLocaleString = function () {
  return String(this).replace(/\B(?=(\d{3})+$)/g, ',');
};

// Only the zone's offset, which is all that the rules ask of it.
globalThis.Intl = {
  DateTimeFormat: function (locale, { timeZone }) {
    const pad = (number) => String(Math.floor(number)).padStart(2, '0');
    this.format = (date) => {
      const offset = ZONE_OFFSETS[timeZone].find(([from]) => from <= date)[1];
      return `GMT${offset < 0 ? '-' : '+'}${pad(Math.abs(offset) / 60)}:${pad(Math.abs(offset) % 60)}`;
    };
  },
};
