import type { NoticeMap } from '../notices/definitions';

export const announcementNotices = {
  groupAnnouncement: {
    path: '/groups/:groupId/announcements',
    emailCategory: 'announcement',
    text: {
      en: { title: 'Announcement in %{groupName}', body: '%{excerpt}' },
      ar: { title: 'إعلان في %{groupName}', body: '%{excerpt}' },
    },
  },
  sessionAnnouncement: {
    path: '/sessions/:sessionId/announcements',
    emailCategory: 'announcement',
    text: {
      en: { title: 'About %{startAt} at %{clubName}', body: '%{excerpt}' },
      ar: { title: 'بخصوص جلسة %{startAt} في %{clubName}', body: '%{excerpt}' },
    },
  },
} satisfies NoticeMap;
