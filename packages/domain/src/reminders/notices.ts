import type { NoticeMap } from '../notices/definitions';

export const reminderNotices = {
  reminder: {
    path: '/sessions/:sessionId/game-day',
    emailCategory: 'reminder',
    text: {
      en: { title: 'Padel is coming up', body: 'You play on %{startAt} at %{clubName}.' },
      ar: { title: 'اقترب موعد البادل', body: 'موعد جلستك %{startAt} في %{clubName}.' },
    },
  },
} satisfies NoticeMap;
