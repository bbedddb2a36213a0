import type { NoticeMap } from '../notices/definitions';

const path = '/requests/:requestId';
const urgent = { path, emailCategory: 'booking' } as const;

export const bookingNotices = {
  courtsRequested: {
    ...urgent,
    text: {
      en: {
        title: 'New court request',
        body: '%{startAt} at %{clubName} is waiting for an answer.',
      },
      ar: { title: 'طلب ملاعب جديد', body: 'طلب %{startAt} في %{clubName} بانتظار الرد.' },
    },
  },
  requestChanged: {
    ...urgent,
    text: {
      en: {
        title: 'A court request changed',
        body: 'The organiser changed the session, now %{startAt} at %{clubName}. It needs a new answer.',
      },
      ar: {
        title: 'تغيّر طلب ملاعب',
        body: 'عدّل المنظّم الجلسة، وموعدها الآن %{startAt} في %{clubName}. الطلب يحتاج إلى رد جديد.',
      },
    },
  },
  requestWithdrawn: {
    ...urgent,
    text: {
      en: {
        title: 'Courts no longer needed',
        body: 'The organiser has given up %{startAt} at %{clubName}.',
      },
      ar: {
        title: 'لم تعد الملاعب مطلوبة',
        body: 'تخلّى المنظّم عن موعد %{startAt} في %{clubName}.',
      },
    },
  },
  suggestionAccepted: {
    ...urgent,
    text: {
      en: { title: 'Your suggestion was accepted', body: '%{startAt} at %{clubName} is booked.' },
      ar: { title: 'قُبل اقتراحك', body: 'تم حجز موعد %{startAt} في %{clubName}.' },
    },
  },
  suggestionRefused: {
    ...urgent,
    text: {
      en: {
        title: 'Your suggestion was refused',
        body: 'The request for %{startAt} at %{clubName} needs a new answer.',
      },
      ar: { title: 'رُفض اقتراحك', body: 'طلب %{startAt} في %{clubName} يحتاج إلى رد جديد.' },
    },
  },
  bookingConfirmed: {
    ...urgent,
    text: {
      en: { title: 'Your courts are booked', body: '%{clubName} confirmed %{startAt}.' },
      ar: { title: 'تم حجز ملاعبك', body: 'أكّد %{clubName} موعد %{startAt}.' },
    },
  },
  timeSuggested: {
    ...urgent,
    text: {
      en: {
        title: 'The club suggests another time',
        body: '%{clubName} is holding courts for %{startAt}. Answer by %{holdExpiresAt}.',
      },
      ar: {
        title: 'يقترح النادي موعدًا آخر',
        body: 'يحجز لك %{clubName} ملاعب مؤقتًا في %{startAt}. أجب قبل %{holdExpiresAt}.',
      },
    },
  },
  suggestionExpired: {
    path,
    text: {
      en: {
        title: 'The suggested time was released',
        body: 'Your request for %{startAt} is back with %{clubName}.',
      },
      ar: {
        title: 'انتهت مهلة الموعد المقترح',
        body: 'عاد طلبك لموعد %{startAt} إلى %{clubName}.',
      },
    },
  },
  requestDeclined: {
    ...urgent,
    text: {
      en: {
        title: 'The club declined your request',
        body: '%{clubName} has no courts for you on %{startAt}. Your list is kept, so you can ask another club.',
      },
      ar: {
        title: 'رفض النادي طلبك',
        body: 'لا ملاعب لك لدى %{clubName} في %{startAt}. قائمتك محفوظة، ويمكنك سؤال نادٍ آخر.',
      },
    },
  },
  bookingMoved: {
    ...urgent,
    text: {
      en: {
        title: 'The club moved your booking',
        body: 'Check the time and the courts for %{startAt} at %{clubName}.',
      },
      ar: {
        title: 'نقل النادي حجزك',
        body: 'راجع الوقت والملاعب لموعد %{startAt} في %{clubName}.',
      },
    },
  },
  bookingCancelled: {
    ...urgent,
    text: {
      en: {
        title: 'The club cancelled your booking',
        body: '%{startAt} at %{clubName} is off. The players have been told.',
      },
      ar: {
        title: 'ألغى النادي حجزك',
        body: 'أُلغي موعد %{startAt} في %{clubName}، وأُبلغ اللاعبون.',
      },
    },
  },
  clubMessage: {
    path,
    text: {
      en: { title: 'A message from the club', body: '%{clubName} wrote about %{startAt}.' },
      ar: { title: 'رسالة من النادي', body: 'كتب %{clubName} بخصوص موعد %{startAt}.' },
    },
  },
} satisfies NoticeMap;
