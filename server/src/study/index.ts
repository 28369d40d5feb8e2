import { subjectsMerging } from '../academics';
import type { Feature } from '../platform/http/types';
import { shareFiles } from '../uploads';
import { isInOpenTopic } from './access';
import { joinPaths } from './editTopics';
import { attemptRoutes, topicRoutes } from './officeRoutes';
import { studentRoutes } from './studentRoutes';
import { ownTopicTests } from './topicTests';

export const studyFeature: Feature = ({ student, office }, portal) => {
  studentRoutes(student, portal);
  topicRoutes(office, portal);
  attemptRoutes(office, portal);
  ownTopicTests(portal);
  portal.events.on(subjectsMerging, joinPaths);
  shareFiles(portal, (studentId, url) => isInOpenTopic(portal, studentId, url));
};
