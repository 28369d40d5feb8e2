import { defineStrings } from './defineStrings';

export const chat = defineStrings({ en: {}, ru: {}, uz: {} });
