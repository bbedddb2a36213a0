import { z } from 'zod';
import { reportAs } from '../api/issues';
import { idSchema, textSchema } from '../api/schemas';
import { clubSummarySchema } from '../clubs/schemas';
import { parseMapPoint } from '../travel/parseMapPoint';

/** Links that hold no point are refused; as plain text they would look like a working pin. */
const LINK_ERROR_CODES = ['map_link_short', 'map_link_without_point'];

const entrancePinSchema = textSchema.superRefine((text, context) => {
  const point = parseMapPoint(text);
  if (!point.ok && LINK_ERROR_CODES.includes(point.error)) {
    context.addIssue({ code: 'custom', ...reportAs(point.error) });
  }
});

export const clubGuideTextSchema = z.object({
  /** A map point that directions lead to, or other text such as a door code. */
  entrancePin: entrancePinSchema,
  notes: textSchema,
});

export const clubGuideSchema = z.object({
  groupId: idSchema,
  clubId: idSchema,
  club: clubSummarySchema,
  entrancePin: z.string(),
  notes: z.string(),
  /** Relative to the API's base address; reading it needs a member's bearer token. */
  courtMapUrl: z.string().nullable(),
});

export type ClubGuide = z.output<typeof clubGuideSchema>;
export type ClubGuideContent = Pick<ClubGuide, 'entrancePin' | 'notes' | 'courtMapUrl'>;
