import { defineStrings } from './defineStrings';

export const grades = defineStrings({ en: {}, ru: {}, uz: {} });
