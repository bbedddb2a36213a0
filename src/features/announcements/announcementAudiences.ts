/** For each kind of audience: its endpoints, and the route segment that its screens are under. */
export const ANNOUNCEMENT_AUDIENCES = {
  group: { list: 'listGroupAnnouncements', create: 'createGroupAnnouncement', segment: 'groups' },
  session: {
    list: 'listSessionAnnouncements',
    create: 'createSessionAnnouncement',
    segment: 'sessions',
  },
} as const;

/** A group's members, or one session's players. */
export interface AnnouncementAudience {
  type: keyof typeof ANNOUNCEMENT_AUDIENCES;
  id: string;
}

export function getAudienceHref({ type, id }: AnnouncementAudience): string {
  return `/${ANNOUNCEMENT_AUDIENCES[type].segment}/${id}`;
}
