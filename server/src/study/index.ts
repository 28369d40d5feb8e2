import type { Feature } from '../platform/http/types';
import { shareFiles } from '../uploads';
import { isInOpenTopic } from './access';
import { attemptRoutes, topicRoutes } from './officeRoutes';
import { studentRoutes } from './studentRoutes';
import { ownTopicTests } from './topicTests';

export const studyFeature: Feature = ({ student, office }, portal) => {
  studentRoutes(student, portal);
  topicRoutes(office, portal);
  attemptRoutes(office, portal);
  ownTopicTests(portal);
  shareFiles(portal, (studentId, url) => isInOpenTopic(portal, studentId, url));
};
