import { academicsFeature } from './academics';
import { accountsFeature } from './accounts';
import { importsFeature } from './imports';
import { liveFeature } from './live';
import { notificationsFeature } from './notifications';
import type { Feature } from './platform/http/types';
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
];
