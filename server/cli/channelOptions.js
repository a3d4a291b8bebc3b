import { Option } from 'commander';

const OPTIONS = [
  ['--smtp-url <url>', 'VMM_SMTP_URL', 'your SMTP server, to e-mail codes and critical alerts'],
  ['--mail-from <address>', 'VMM_MAIL_FROM', 'the sender of e-mail'],
  ['--public-url <url>', 'VMM_PUBLIC_URL', 'where users reach this server, for links in e-mail'],
  [
    '--ntfy-url <url>',
    'VMM_NTFY_URL',
    'your ntfy server, to ring Android phones with the app closed',
  ],
  ['--ntfy-token <token>', 'VMM_NTFY_TOKEN', 'an access token for that ntfy server'],
];

/** The options that `readMailSettings` and `readNtfySettings` take. */
export function withChannelOptions(command) {
  for (const [flags, variable, help] of OPTIONS) {
    command.addOption(new Option(flags, help).env(variable));
  }
  return command;
}
