import { defineStrings } from './defineStrings';

export const studentId = defineStrings({ en: {}, ru: {}, uz: {} });
