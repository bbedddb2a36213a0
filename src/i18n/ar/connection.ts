import type { connection as source } from '@/i18n/en/connection';
import type { Translation } from '@/i18n/types';

export const connection: Translation<typeof source> = {
  delayed: 'ما زال التحديث جاريًا',
  updatedJustNow: 'آخر تحديث قبل لحظات',
  updatedAgo: 'مضى على آخر تحديث %{duration}',
  unsent: {
    title: 'تسجيل الخروج وفقدان ما لم يُرسل؟',
    message: {
      one: 'لديك إجراء واحد لم يصل إلى الخادم بعد. ابقَ في حسابك ليُرسل عند عودة الاتصال.',
      two: 'لديك إجراءان لم يصلا إلى الخادم بعد. ابقَ في حسابك ليُرسلا عند عودة الاتصال.',
      few: 'لديك %{count} إجراءات لم تصل إلى الخادم بعد. ابقَ في حسابك لتُرسل عند عودة الاتصال.',
      many: 'لديك %{count} إجراءً لم تصل إلى الخادم بعد. ابقَ في حسابك لتُرسل عند عودة الاتصال.',
      other: 'لديك %{count} إجراء لم تصل إلى الخادم بعد. ابقَ في حسابك لتُرسل عند عودة الاتصال.',
    },
    confirm: 'سجّل الخروج على أي حال',
    cancel: 'البقاء في الحساب',
  },
};
