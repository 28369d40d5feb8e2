import { academicsFeature } from './academics';
import { accountsFeature } from './accounts';
import { announcementsFeature } from './announcements';
import { assignmentsFeature } from './assignments';
import { attendanceFeature } from './attendance';
import { chatFeature } from './chat';
import { examsFeature } from './exams';
import { facesFeature } from './faces';
import { gradesFeature } from './grades';
import { importsFeature } from './imports';
import { liveFeature } from './live';
import { notificationsFeature } from './notifications';
import { paymentsFeature } from './payments';
import type { Feature } from './platform/http/types';
import { quizzesFeature } from './quizzes';
import { retakesFeature } from './retakes';
import { studentIdFeature } from './studentId';
import { studyFeature } from './study';
import { timetableFeature } from './timetable';
import { uploadsFeature } from './uploads';

export const FEATURES: readonly Feature[] = [
  importsFeature,
  liveFeature,
  academicsFeature,
  accountsFeature,
  notificationsFeature,
  uploadsFeature,
  timetableFeature,
  attendanceFeature,
  studyFeature,
  quizzesFeature,
  gradesFeature,
  assignmentsFeature,
  chatFeature,
  announcementsFeature,
  paymentsFeature,
  retakesFeature,
  studentIdFeature,
  facesFeature,
  examsFeature,
];
