#!/usr/bin/env node
import { Command } from 'commander';
import { addBackupCommands } from './backup';
import { addImportCommand } from './import';
import { addPhotosCommand } from './photos';
import { addReissueCommand } from './reissue';
import { addServeCommand } from './serve';

const program = new Command('portal').description("The university's student portal");
addServeCommand(program);
addImportCommand(program);
addReissueCommand(program);
addPhotosCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message || String(error.cause ?? error) : error);
  process.exit(1);
}
