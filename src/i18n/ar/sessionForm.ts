import type { sessionForm as source } from '@/i18n/en/sessionForm';
import type { Translation } from '@/i18n/types';

export const sessionForm: Translation<typeof source> = {
  newSession: 'جلسة جديدة',
  newGame: 'مباراة أصدقاء جديدة',
  editSession: 'تعديل الجلسة',
  repeats: 'تكرار جلسة %{startAt}',
  createSession: 'إنشاء الجلسة',
  createGame: 'إنشاء المباراة',
  group: 'لمن هذه الجلسة؟',
  friendGame: 'مباراة أصدقاء',
  date: 'التاريخ',
  start: 'البدء (بتوقيت الخليج)',
  duration: 'المدة',
  club: 'النادي',
  courts: 'الملاعب',
  placeCount: { two: 'مكانان', few: '%{count} أماكن', other: '%{count} مكانًا' },
  cost: 'تكلفة الملاعب (درهم)',
  costHint: 'لكل الملاعب معًا',
  cutoffDay: 'يوم انتهاء مهلة الانسحاب',
  cutoffTime: 'وقت انتهاء المهلة',
  cutoffLead: 'الانسحاب مجاني حتى انتهاء المهلة. المدة بينها وبين البدء: %{duration}.',
  cutoffAtStart: 'الانسحاب مجاني حتى موعد البدء.',
  cutoffInPast: 'هذا الموعد مضى، فعلى من ينسحب أن يعرض مكانه لبديل.',
  rules: 'القواعد',
  moveWarning: 'سيُبلَّغ كل من في القائمة، ولهم الانسحاب مجانًا حتى موعد البدء الجديد.',
  rebookWarning: 'سيُلغى حجز ملاعبك، وعلى النادي تأكيد الحجز من جديد.',
};
