import type { Command } from 'commander';
import { connectAsOffice, withServerOptions, type ServerOptions } from './officeClient';
import { savePasswords } from './passwordFile';

export function addReissueCommand(program: Command): void {
  withServerOptions(program.command('reissue-passwords'))
    .description('replace the passwords that have never been used, and write them to a file')
    .option('--group <name>', 'only in this group')
    .action(async (options: ServerOptions & { group?: string }) => {
      const call = await connectAsOffice(options);
      const query = new URLSearchParams(options.group ? { group: options.group } : {});
      const path = `/office/passwords/reissue?${query}`;
      const { passwords } = await call<{ passwords: object[] }>('POST', path);
      if (passwords.length === 0) console.log('No password is unused.');
      savePasswords(passwords);
    });
}
