import { defineStrings } from './defineStrings';

export const assignments = defineStrings({ en: {}, ru: {}, uz: {} });
