import type { NoticeMap } from '../notices/definitions';

const path = '/sessions/:sessionId';

export const sessionNotices = {
  signupOpened: {
    path,
    text: {
      en: {
        title: 'Sign-up is open',
        body: '%{startAt} at %{clubName}. Take a place while there is one.',
      },
      ar: {
        title: 'التسجيل مفتوح',
        body: '%{startAt} في %{clubName}. احجز مكانك قبل اكتمال العدد.',
      },
    },
  },
  invitedToGame: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: '%{actorName} invited you to play',
        body: '%{startAt} at %{clubName}. Join to take a place.',
      },
      ar: {
        title: 'دعاك %{actorName} إلى اللعب',
        body: '%{startAt} في %{clubName}. انضم لتحجز مكانك.',
      },
    },
  },
  promoted: {
    path,
    emailCategory: 'promotion',
    text: {
      en: {
        title: "You're in",
        body: 'A place opened up for %{startAt} at %{clubName}, and it is yours.',
      },
      ar: { title: 'تأكّد مكانك', body: 'توفّر مكان في جلسة %{startAt} في %{clubName}، وأصبح لك.' },
    },
  },
  demoted: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: "You're on standby now",
        body: 'An admin changed the courts or the list for %{startAt} at %{clubName}. Open it to see your turn.',
      },
      ar: {
        title: 'أصبحت في قائمة الانتظار',
        body: 'عدّل مشرف الملاعب أو القائمة في جلسة %{startAt} في %{clubName}. افتحها لتعرف دورك.',
      },
    },
  },
  added: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: 'You were added to a session',
        body: "%{startAt} at %{clubName}. If you can't make it, drop out free until the start.",
      },
      ar: {
        title: 'تمت إضافتك إلى جلسة',
        body: '%{startAt} في %{clubName}. إن لم تستطع الحضور فانسحب مجانًا حتى موعد البدء.',
      },
    },
  },
  removed: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: 'You were taken off a session',
        body: '%{startAt} at %{clubName}. You owe nothing for it.',
      },
      ar: {
        title: 'تمت إزالتك من جلسة',
        body: '%{startAt} في %{clubName}. ليس عليك أي مبلغ عنها.',
      },
    },
  },
  offered: {
    path,
    emailCategory: 'offer',
    text: {
      en: {
        title: 'A place is on offer',
        body: '%{startAt} at %{clubName}. The first to accept takes it.',
      },
      ar: { title: 'مكان معروض', body: '%{startAt} في %{clubName}. المكان لأول من يقبله.' },
    },
  },
  placeFreed: {
    path,
    emailCategory: 'offer',
    text: {
      en: {
        title: 'A place is free',
        body: '%{startAt} at %{clubName}. The cut-off has passed, so it goes to whoever takes it first.',
      },
      ar: {
        title: 'مكان شاغر',
        body: '%{startAt} في %{clubName}. انتهت مهلة الانسحاب، فالمكان لأول من يأخذه.',
      },
    },
  },
  offerTaken: {
    path,
    emailCategory: 'offer',
    text: {
      en: {
        title: 'Your place was taken',
        body: '%{actorName} plays instead of you on %{startAt} at %{clubName}.',
      },
      ar: {
        title: 'أُخذ مكانك',
        body: 'سيلعب %{actorName} بدلًا منك في جلسة %{startAt} في %{clubName}.',
      },
    },
  },
  offerExpired: {
    path,
    text: {
      en: {
        title: 'Nobody took your place',
        body: '%{startAt} at %{clubName} counts as a no-show.',
      },
      ar: { title: 'لم يأخذ أحد مكانك', body: 'تُحتسب جلسة %{startAt} في %{clubName} غيابًا.' },
    },
  },
  feeReleased: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: 'Your drop is free now',
        body: 'The plan for %{startAt} at %{clubName} changed, so you owe nothing for dropping out.',
      },
      ar: {
        title: 'أصبح انسحابك مجانيًا',
        body: 'عُدّلت جلسة %{startAt} في %{clubName}، فليس عليك شيء عن انسحابك.',
      },
    },
  },
  dropReceivedLate: {
    path,
    emailCategory: 'offer',
    text: {
      en: {
        title: 'Your drop became an offer',
        body: 'It arrived after the cut-off for %{startAt} at %{clubName}. Admins can see that you tapped in time.',
      },
      ar: {
        title: 'تحوّل انسحابك إلى عرض',
        body: 'وصل انسحابك بعد انتهاء مهلة جلسة %{startAt} في %{clubName}. يرى المشرفون أنك ضغطت قبل انتهائها.',
      },
    },
  },
  moved: {
    path,
    emailCategory: 'change',
    text: {
      en: {
        title: 'Your session has moved',
        body: 'It is now %{startAt} at %{clubName}. You can drop out free until it starts.',
      },
      ar: {
        title: 'تم نقل جلستك',
        body: 'أصبحت %{startAt} في %{clubName}. يمكنك الانسحاب مجانًا حتى موعد البدء.',
      },
    },
  },
  cancelled: {
    path,
    emailCategory: 'cancellation',
    text: {
      en: {
        title: 'Session cancelled',
        body: '%{startAt} at %{clubName} is off. Nobody is charged.',
      },
      ar: { title: 'أُلغيت الجلسة', body: 'أُلغيت جلسة %{startAt} في %{clubName}. لا رسوم على أحد.' },
    },
  },
  runningLate: {
    path,
    text: {
      en: { title: '%{actorName} is running late', body: '%{startAt} at %{clubName}.' },
      ar: { title: 'سيتأخر %{actorName}', body: '%{startAt} في %{clubName}.' },
    },
  },
  shortAtCutoff: {
    path,
    emailCategory: 'organising',
    text: {
      en: {
        title: 'Short of players at the cut-off',
        body: '%{startAt} at %{clubName} has %{playerCount} of %{capacity}, about %{shareFils} each.',
      },
      ar: {
        title: 'العدد ناقص عند انتهاء المهلة',
        body: 'في جلسة %{startAt} في %{clubName} %{playerCount} من %{capacity}، أي نحو %{shareFils} للفرد.',
      },
    },
  },
  rollCallDue: {
    path: '/sessions/:sessionId/roll-call',
    emailCategory: 'organising',
    text: {
      en: {
        title: 'Who came?',
        body: 'Call the roll for %{startAt} at %{clubName}, so that the cost can be split.',
      },
      ar: { title: 'من حضر؟', body: 'سجّل حضور جلسة %{startAt} في %{clubName} لتُقسَّم التكلفة.' },
    },
  },
  checkInClaimed: {
    path: '/sessions/:sessionId/roll-call',
    emailCategory: 'organising',
    text: {
      en: {
        title: 'A check-in arrived after the finish',
        body: 'Accept or refuse the check-in of %{actorName} for %{startAt} at %{clubName}.',
      },
      ar: {
        title: 'وصل تسجيل حضور بعد الإنهاء',
        body: 'اقبل أو ارفض تسجيل حضور %{actorName} في جلسة %{startAt} في %{clubName}.',
      },
    },
  },
  checkInRefused: {
    path,
    text: {
      en: {
        title: "Your check-in wasn't accepted",
        body: '%{startAt} at %{clubName} stays a no-show.',
      },
      ar: {
        title: 'لم يُقبل تسجيل حضورك',
        body: 'تبقى جلسة %{startAt} في %{clubName} محتسبة غيابًا.',
      },
    },
  },
} satisfies NoticeMap;
