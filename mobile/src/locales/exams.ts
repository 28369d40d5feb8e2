import { defineStrings } from './defineStrings';

export const exams = defineStrings({ en: {}, ru: {}, uz: {} });
