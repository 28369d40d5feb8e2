import { defineStrings } from './defineStrings';

export const lock = defineStrings({ en: {}, ru: {}, uz: {} });
