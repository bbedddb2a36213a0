import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../api/schemas';
import { personSchema } from '../users/schemas';

export const newAnnouncementSchema = z.object({ text: textSchema.min(1) });

export const announcementSchema = z.object({
  id: idSchema,
  author: personSchema,
  text: z.string(),
  createdAt: instantSchema,
});

export type Announcement = z.output<typeof announcementSchema>;
