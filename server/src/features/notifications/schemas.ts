import { z } from 'zod';
import { notificationType } from '../../db/schema/notifications.ts';
import { createPageSchema } from '../../http/paging.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { showPreviewSchema } from '../shows/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(notificationType.enumValues).meta({ id: 'NotificationType' }),
    refId: idSchema.describe(
      "shared_show and invite_claimed: the caller's show. suggestion: the sender's show. new_follower: the follower.",
    ),
    read: z.boolean(),
    createdAt: instantSchema,
    actor: userSummarySchema.describe(
      'A new_follower whose incomingFollow is "requested" waits for approval.',
    ),
    show: showPreviewSchema.nullable(),
    group: z
      .object({ id: idSchema, showCount: z.int(), actorCount: z.int() })
      .nullable()
      .describe(
        'Set when this one stands for all of its type from one festival or import.',
      ),
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(
  'NotificationPage',
  notificationSchema,
);

export const unreadCountSchema = z
  .object({ unreadCount: z.int() })
  .meta({ id: 'UnreadCount' });

export const undeliveredNotificationsSchema = unreadCountSchema
  .extend({ items: z.array(notificationSchema) })
  .meta({ id: 'UndeliveredNotifications' });

const idsSchema = z.array(idSchema).max(1000);

export const readRequestSchema = z
  .object({ ids: idsSchema.optional().describe('Omit to mark all.') })
  .meta({ id: 'ReadRequest' });

export const deliveryReceiptSchema = z
  .object({ ids: idsSchema })
  .meta({ id: 'DeliveryReceipt' });

export const pushTokenParamsSchema = z.object({ token: createTextSchema(255) });

export const pushRegistrationSchema = z
  .object({ platform: createTextSchema(32).min(1) })
  .meta({ id: 'PushRegistration' });
