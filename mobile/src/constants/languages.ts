import type { Translated } from '@portal/contract/common';

/** Each in its own language, so that a student can find theirs from any other. */
export const LANGUAGE_NAMES: Translated = { uz: 'Oʻzbekcha', ru: 'Русский', en: 'English' };
