// Each user who is told syncs at once. A thousand together would keep all other requests waiting.
const USERS_A_STEP = 10;
const STEP_MS = 20;

/** Passes events on to `send(userId, event)` a few users at a time, `alerts` first and each once. */
export class Pacer {
  #waiting = { alerts: new Set(), machines: new Set() };
  #room = USERS_A_STEP;
  #timer;

  constructor(send) {
    this.send = send;
  }

  add(userId, event) {
    this.#waiting[event].add(userId);
    this.#sendSome();
  }

  stop() {
    clearTimeout(this.#timer);
  }

  #sendSome() {
    for (const [event, userIds] of Object.entries(this.#waiting)) {
      for (const userId of userIds) {
        if (this.#room === 0) return;
        this.#room--;
        this.#timer ??= setTimeout(() => this.#nextStep(), STEP_MS);
        userIds.delete(userId);
        this.send(userId, event);
      }
    }
  }

  #nextStep() {
    this.#timer = undefined;
    this.#room = USERS_A_STEP;
    this.#sendSome();
  }
}
