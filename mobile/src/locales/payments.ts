import { defineStrings } from './defineStrings';

export const payments = defineStrings({ en: {}, ru: {}, uz: {} });
