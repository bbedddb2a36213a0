import type { NoticeMap } from '../notices/definitions';

export const nameOnlyPlayerNotices = {
  nameOnlyPromoted: {
    path: '/sessions/:sessionId',
    emailCategory: 'organising',
    text: {
      en: {
        title: 'Tell %{actorName} they have a place',
        body: "They moved up from standby for %{startAt} at %{clubName}, and aren't on Arba yet.",
      },
      ar: {
        title: 'أبلغ %{actorName} بتأكيد المكان',
        body: 'تأكّد المكان في جلسة %{startAt} في %{clubName}، ولن يصل إشعار بذلك لعدم وجود حساب.',
      },
    },
  },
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
