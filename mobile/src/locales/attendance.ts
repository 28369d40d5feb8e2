import { defineStrings } from './defineStrings';

export const attendance = defineStrings({ en: {}, ru: {}, uz: {} });
