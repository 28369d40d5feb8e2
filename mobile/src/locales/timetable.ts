import { defineStrings } from './defineStrings';

export const timetable = defineStrings({
  en: {
    types: {
      lecture: 'Lecture',
      practice: 'Practice',
      lab: 'Lab',
      seminar: 'Seminar',
      other: 'Lesson',
      exam: 'Exam',
    },
  },
  ru: {
    types: {
      lecture: 'Лекция',
      practice: 'Практика',
      lab: 'Лабораторная',
      seminar: 'Семинар',
      other: 'Занятие',
      exam: 'Экзамен',
    },
  },
  uz: {
    types: {
      lecture: 'Maʼruza',
      practice: 'Amaliy',
      lab: 'Laboratoriya',
      seminar: 'Seminar',
      other: 'Dars',
      exam: 'Imtihon',
    },
  },
});
