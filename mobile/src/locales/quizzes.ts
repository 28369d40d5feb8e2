import { defineStrings } from './defineStrings';

export const quizzes = defineStrings({ en: {}, ru: {}, uz: {} });
