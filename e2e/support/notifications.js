/**
 * Records the browser's notifications and the sounds that the page starts, from its next load on.
 * Resolves to a function that gives `{notifications, sounds}`.
 */
export async function recordNotifications(page) {
  await page.addInitScript(() => {
    window.rung = { notifications: [], sounds: [] };
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args);
        window.rung.notifications.push(this);
      }
      close() {
        this.wasClosed = true;
        super.close();
      }
    };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      window.rung.sounds.push(/critical|routine/.exec(this.src)[0]);
    };
  });
  await page.reload();
  return () =>
    page.evaluate(() => ({
      notifications: window.rung.notifications.map(({ title, body }) => ({ title, body })),
      sounds: window.rung.sounds,
    }));
}
