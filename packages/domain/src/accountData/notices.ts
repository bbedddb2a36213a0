import type { NoticeMap } from '../notices/definitions';

export const accountDataNotices = {
  madeHost: {
    path: '/sessions/:sessionId',
    emailCategory: 'organising',
    text: {
      en: {
        title: "You're now the host",
        body: 'The host of the game on %{startAt} at %{clubName} has left Arba, so it passes to you.',
      },
      ar: {
        title: 'أصبحت المضيف',
        body: 'حذف مضيف مباراة %{startAt} في %{clubName} حسابه، فانتقلت إدارتها إليك.',
      },
    },
  },
} satisfies NoticeMap;
