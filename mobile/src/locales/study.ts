import { defineStrings } from './defineStrings';

export const study = defineStrings({ en: {}, ru: {}, uz: {} });
