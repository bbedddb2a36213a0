import type { ledgerErrors as source } from '@/i18n/en/errors/ledger';
import type { Translation } from '@/i18n/types';

export const ledgerErrors: Translation<typeof source> = {
  charge_waived: 'هذا المبلغ مُعفى. تراجع عن الإعفاء لتسويته.',
  nothing_owed: 'لم يعد هناك مبلغ مستحق.',
  balance_changed: 'تغيّر المبلغ للتو. راجعه ثم حاول مرة أخرى.',
  receipt_settled: 'سوّى المنظّم هذه الدفعة. اطلب منه التراجع عن التسوية أولًا.',
  reminder_too_soon: 'أُرسل تذكير إلى هذا اللاعب خلال آخر 24 ساعة.',
};
