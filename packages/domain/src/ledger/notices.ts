import type { NoticeMap } from '../notices/definitions';

const splitPath = '/sessions/:sessionId/split';
const balancePath = '/profile/balance';

export const ledgerNotices = {
  amountOwed: {
    path: splitPath,
    emailCategory: 'money',
    text: {
      en: {
        title: 'You owe %{amountFils}',
        body: 'For %{startAt} at %{clubName}. See how it was worked out.',
      },
      ar: {
        title: 'عليك %{amountFils}',
        body: 'عن جلسة %{startAt} في %{clubName}. اطّلع على طريقة الحساب.',
      },
    },
  },
  refundDue: {
    path: splitPath,
    emailCategory: 'money',
    text: {
      en: {
        title: 'You get %{amountFils} back',
        body: 'You paid more than your part of %{startAt} at %{clubName}.',
      },
      ar: {
        title: 'يُعاد إليك %{amountFils}',
        body: 'دفعت أكثر من نصيبك في جلسة %{startAt} في %{clubName}.',
      },
    },
  },
  deskRefundDue: {
    path: '/sessions/:sessionId',
    emailCategory: 'money',
    text: {
      en: {
        title: 'Ask the desk for %{amountFils} back',
        body: 'You paid at %{clubName} for a session that will not be played there.',
      },
      ar: {
        title: 'اطلب من الاستقبال استرداد %{amountFils}',
        body: 'دفعت في %{clubName} عن جلسة لن تُقام هناك.',
      },
    },
  },
  amountCleared: {
    path: splitPath,
    text: {
      en: {
        title: 'Nothing left to pay',
        body: 'The split for %{startAt} at %{clubName} was corrected.',
      },
      ar: { title: 'لم يبقَ عليك شيء', body: 'صُحّح تقسيم جلسة %{startAt} في %{clubName}.' },
    },
  },
  paymentClaimed: {
    path: splitPath,
    text: {
      en: {
        title: 'Confirm a payment',
        body: '%{actorName} says they paid %{amountFils} for %{startAt}.',
      },
      ar: {
        title: 'دفعة بانتظار تأكيدك',
        body: 'إشعار من %{actorName} بدفع %{amountFils} عن جلسة %{startAt}.',
      },
    },
  },
  paymentDeclined: {
    path: balancePath,
    emailCategory: 'money',
    text: {
      en: {
        title: "Your payment wasn't confirmed",
        body: "%{actorName} couldn't find your payment of %{amountFils}, so it is still open.",
      },
      ar: {
        title: 'لم تُؤكَّد دفعتك',
        body: 'تعذّر على %{actorName} العثور على دفعتك البالغة %{amountFils}، فبقيت مستحقة.',
      },
    },
  },
  paymentReminder: {
    path: balancePath,
    emailCategory: 'money',
    text: {
      en: {
        title: '%{amountFils} is still open',
        body: 'A reminder from %{actorName}. Only you can see it.',
      },
      ar: { title: 'ما زال عليك %{amountFils}', body: 'تذكير من %{actorName}، لا يراه غيرك.' },
    },
  },
} satisfies NoticeMap;
