import { csv } from './csv';
import type { Format } from './format';
import { xlsx } from './xlsx';

/** A file is read by the first format that matches it. */
export const FORMATS: readonly Format[] = [xlsx, csv];
