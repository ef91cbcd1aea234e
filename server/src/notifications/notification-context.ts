import type { ServerDependencies } from '../dependencies';
import type { Services } from '../services/create-services';
import type { JobQueue } from './job-queue';

export interface NotificationContext extends ServerDependencies {
  jobQueue: JobQueue;
  services: Services;
}
