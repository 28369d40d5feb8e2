#!/usr/bin/env node
import { Command } from 'commander';
import { addImportCommand } from './import';
import { addReissueCommand } from './reissue';
import { addServeCommand } from './serve';

const program = new Command('portal').description("The university's student portal");
addServeCommand(program);
addImportCommand(program);
addReissueCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message || String(error.cause ?? error) : error);
  process.exit(1);
}
