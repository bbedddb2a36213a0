import type { nameOnlyPlayers as source } from '@/i18n/en/nameOnlyPlayers';
import type { Translation } from '@/i18n/types';

export const nameOnlyPlayers: Translation<typeof source> = {
  addTitle: 'إضافة بالاسم',
  addMessage:
    'لمن لم يسجّل في «أربعة» بعد. يمكنه حجز مكان وتُحتسب عليه الرسوم الآن، ثم يستلم سجلّه لاحقًا.',
  add: 'إضافة اللاعب',
  added: 'تمت إضافة %{name}',
  name: 'الاسم',
  level: 'المستوى',
  levelHint: '1 للمبتدئ و7 للمدرّب. تُوازَن القرعة حسب المستوى.',
  edit: 'تعديل الاسم والمستوى',
  personalLink: 'إرسال رابط شخصي',
  personalLinkHint: 'ينشئ حسابه ويحتفظ بسجلّه ورصيده',
  merge: {
    action: 'دمج مع عضو',
    hint: 'إن كان قد انضم بحسابه الخاص',
    question: 'أيّ الأعضاء هو %{name}؟',
    title: 'دمج %{name} مع %{memberName}؟',
    message:
      'تنتقل أماكن %{name} وسجلّه ورصيده إلى %{memberName}. لا تتغير التقسيمات المنتهية، ولا يمكن التراجع عن الدمج.',
    confirm: 'دمج',
    done: 'تم الدمج مع %{memberName}',
  },
};
