import { defineStrings } from './defineStrings';

export const retakes = defineStrings({ en: {}, ru: {}, uz: {} });
