import { useCSSVariable } from 'uniwind';
import type { ColorName } from '@/styles/tones';

/** A token's value in the current theme, for what cannot take a class. */
export const useColor = (name: ColorName) => useCSSVariable(`--color-${name}`) as string;
