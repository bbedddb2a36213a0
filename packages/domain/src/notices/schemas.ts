import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { notices } from '../registry/notices';
import { EMAIL_CATEGORIES } from './definitions';

export type NoticeKind = keyof typeof notices;

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(notices) as NoticeKind[]),
  sessionId: idSchema.nullable(),
  groupId: idSchema.nullable(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});

export const unreadNoticeSchema = noticeSchema.pick({ id: true, kind: true, sessionId: true });

export const emailCategorySchema = z.enum(EMAIL_CATEGORIES);

/** Whether each category of notice is also sent by e-mail. */
export const emailSettingsSchema = z.record(emailCategorySchema, z.boolean());

export type UnreadNotice = z.output<typeof unreadNoticeSchema>;
export type EmailSettings = z.output<typeof emailSettingsSchema>;
export type Notice = z.output<typeof noticeSchema>;
