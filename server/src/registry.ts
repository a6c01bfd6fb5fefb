import { accountJobs } from './features/account/jobs.ts';
import { accountRoutes } from './features/account/routes.ts';
import { sendCodeMailJob } from './features/auth/codes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { exportJobs } from './features/exports/jobs.ts';
import { exportRoutes } from './features/exports/routes.ts';
import { favoriteRoutes } from './features/favorites/routes.ts';
import { feedRoutes } from './features/feed/routes.ts';
import { festivalJobs } from './features/festivals/jobs.ts';
import { festivalRoutes } from './features/festivals/routes.ts';
import { followRoutes } from './features/follows/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { importJobs } from './features/imports/jobs.ts';
import { importRoutes } from './features/imports/routes.ts';
import { appLinkRoutes } from './features/invites/appLinkRoutes.ts';
import { inviteRoutes } from './features/invites/routes.ts';
import { mateRoutes } from './features/mates/routes.ts';
import { deleteOrphanPhotosJob } from './features/media/jobs.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { moderationRoutes } from './features/moderation/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { setlistJobs } from './features/setlists/jobs.ts';
import { setlistRoutes } from './features/setlists/routes.ts';
import { showRoutes } from './features/shows/routes.ts';
import { ownUserRoutes } from './features/users/accountRoutes.ts';
import { userRoutes } from './features/users/routes.ts';
import type { Route } from './http/route.ts';
import { deleteExpiredRowsJob } from './jobs/deleteExpiredRows.ts';
import type { Job } from './jobs/job.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...ownUserRoutes,
  ...accountRoutes,
  ...showRoutes,
  ...favoriteRoutes,
  ...mediaRoutes,
  ...userRoutes,
  ...followRoutes,
  ...feedRoutes,
  ...mateRoutes,
  ...inviteRoutes,
  ...appLinkRoutes,
  ...notificationRoutes,
  ...moderationRoutes,
  ...setlistRoutes,
  ...festivalRoutes,
  ...importRoutes,
  ...exportRoutes,
];

export const jobs: Job[] = [
  deleteExpiredRowsJob,
  sendCodeMailJob,
  deleteOrphanPhotosJob,
  ...accountJobs,
  ...setlistJobs,
  ...festivalJobs,
  ...importJobs,
  ...exportJobs,
];
