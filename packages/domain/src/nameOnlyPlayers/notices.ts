import type { NoticeMap } from '../notices/definitions';

export const nameOnlyPlayerNotices = {
  recordMerged: {
    path: '/profile',
    text: {
      en: {
        title: 'Earlier sessions were added to your account',
        body: 'An admin had listed you as %{playerName}. Those places, that history and its balance are now yours.',
      },
      ar: {
        title: 'أُضيفت جلسات سابقة إلى حسابك',
        body: 'كان مشرف قد سجّلك باسم %{playerName}. انتقلت إليك تلك الأماكن وسجلّها ورصيدها.',
      },
    },
  },
} satisfies NoticeMap;
