import { Option } from 'commander';

/** The options that `readMailSettings` takes. */
export const withMailOptions = (command) =>
  command
    .addOption(
      new Option('--smtp-url <url>', 'your SMTP server, to e-mail codes and critical alerts').env(
        'VMM_SMTP_URL',
      ),
    )
    .addOption(new Option('--mail-from <address>', 'the sender of e-mail').env('VMM_MAIL_FROM'))
    .addOption(
      new Option('--public-url <url>', 'where users reach this server, for links in e-mail').env(
        'VMM_PUBLIC_URL',
      ),
    );
