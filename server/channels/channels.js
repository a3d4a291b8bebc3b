/** The ways to reach a user outside the app. */
export async function openChannels({ database, log }, { mail }) {
  const mailer = mail && new (await import('./mail/mailer.js')).Mailer(database, log, mail);
  return {
    mailer,
    listensAt(url) {
      if (mailer) mailer.publicUrl ??= url;
    },
    sendAlerts: () => mailer?.sendAlerts(),
    idle: async () => {},
    stop: () => mailer?.stop(),
  };
}
