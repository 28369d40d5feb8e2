import type { Command } from 'commander';

export function addPhotosCommand(_program: Command): void {}
