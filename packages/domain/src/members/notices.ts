import type { NoticeMap } from '../notices/definitions';

export const memberNotices = {
  madeAdmin: {
    path: '/groups/:groupId',
    text: {
      en: {
        title: "You're an admin of %{groupName}",
        body: 'You can now create sessions, invite players and settle fees.',
      },
      ar: {
        title: 'أصبحت مشرفًا في %{groupName}',
        body: 'يمكنك الآن إنشاء الجلسات ودعوة اللاعبين وتسوية الرسوم.',
      },
    },
  },
  madeOwner: {
    path: '/groups/:groupId',
    emailCategory: 'organising',
    text: {
      en: { title: 'You now own %{groupName}', body: 'The group was handed over to you.' },
      ar: { title: 'أصبحت مالك %{groupName}', body: 'نُقلت ملكية المجموعة إليك.' },
    },
  },
  removedFromGroup: {
    path: '/groups',
    text: {
      en: {
        title: 'You were removed from %{groupName}',
        body: 'Your places in its coming sessions were released free. Your history and balance stay.',
      },
      ar: {
        title: 'أُزلت من %{groupName}',
        body: 'أُخليت أماكنك في جلساتها القادمة بلا رسوم، ويبقى سجلّك ورصيدك.',
      },
    },
  },
} satisfies NoticeMap;
