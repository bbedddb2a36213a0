import type { NoticeMap } from '../notices/definitions';

const path = '/sessions/:sessionId';

/** The notices that a member gets about their guest, who is the notice's actor. */
export const guestNotices = {
  guestPromoted: {
    path,
    emailCategory: 'promotion',
    text: {
      en: {
        title: 'Your guest is in',
        body: '%{actorName} has a place for %{startAt} at %{clubName}.',
      },
      ar: {
        title: 'تأكّد مكان ضيفك',
        body: 'تأكّد مكان %{actorName} في جلسة %{startAt} في %{clubName}.',
      },
    },
  },
  guestDemoted: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: 'Your guest is on standby now',
        body: 'An admin changed the courts or the list for %{startAt} at %{clubName}. %{actorName} waits for a place.',
      },
      ar: {
        title: 'أصبح ضيفك في قائمة الانتظار',
        body: 'عدّل مشرف الملاعب أو القائمة في جلسة %{startAt} في %{clubName}. %{actorName} في قائمة الانتظار.',
      },
    },
  },
  guestAdded: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: 'A guest was added for you',
        body: '%{actorName}, for %{startAt} at %{clubName}, billed to you. You can drop them free until the start.',
      },
      ar: {
        title: 'أُضيف ضيف باسمك',
        body: '%{actorName}، في جلسة %{startAt} في %{clubName}، على حسابك. يمكنك سحب الضيف مجانًا حتى موعد البدء.',
      },
    },
  },
  guestRemoved: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: 'Your guest was taken off a session',
        body: '%{actorName}, for %{startAt} at %{clubName}. You owe nothing for them.',
      },
      ar: {
        title: 'تمت إزالة ضيفك من جلسة',
        body: '%{actorName}، في جلسة %{startAt} في %{clubName}. ليس عليك أي مبلغ عن ضيفك.',
      },
    },
  },
  guestOfferTaken: {
    path,
    emailCategory: 'offer',
    text: {
      en: {
        title: "Your guest's place was taken",
        body: 'Someone plays instead of %{actorName} on %{startAt} at %{clubName}.',
      },
      ar: {
        title: 'أُخذ مكان ضيفك',
        body: 'سيلعب بديل مكان %{actorName} في جلسة %{startAt} في %{clubName}.',
      },
    },
  },
  guestOfferExpired: {
    path,
    text: {
      en: {
        title: "Nobody took your guest's place",
        body: '%{actorName} counts as a no-show for %{startAt} at %{clubName}.',
      },
      ar: {
        title: 'لم يأخذ أحد مكان ضيفك',
        body: 'سُجّل غياب %{actorName} عن جلسة %{startAt} في %{clubName}.',
      },
    },
  },
} satisfies NoticeMap;
