import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { notices } from '../registry/notices';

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

export type Notice = z.output<typeof noticeSchema>;
