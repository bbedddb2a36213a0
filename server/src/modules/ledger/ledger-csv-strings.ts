import type { Locale } from '@arba/domain';

const en = {
  columns: {
    date: 'Date',
    time: 'Time (GST)',
    club: 'Club',
    player: 'Player',
    billedTo: 'Billed to',
    kind: 'Charge',
    amount: 'Amount (AED)',
    paid: 'Paid (AED)',
    waived: 'Waived (AED)',
    outstanding: 'Outstanding (AED)',
    status: 'Status',
    owedTo: 'Owed to',
    reason: 'Reason',
  },
  kinds: { share: 'Court share', late: 'Late fee', noShow: 'No-show fee' },
  statuses: { open: 'Open', settled: 'Settled', waived: 'Waived' },
  desk: 'Club desk',
  unnamedPerson: 'Former player',
};

export type LedgerCsvStrings = typeof en;

const ar: LedgerCsvStrings = {
  columns: {
    date: 'التاريخ',
    time: 'الوقت (بتوقيت الخليج)',
    club: 'النادي',
    player: 'اللاعب',
    billedTo: 'على حساب',
    kind: 'البند',
    amount: 'المبلغ (درهم)',
    paid: 'المدفوع (درهم)',
    waived: 'المُعفى (درهم)',
    outstanding: 'المتبقي (درهم)',
    status: 'الحالة',
    owedTo: 'يُدفع إلى',
    reason: 'السبب',
  },
  kinds: { share: 'حصة الملعب', late: 'رسم التأخير', noShow: 'رسم الغياب' },
  statuses: { open: 'مستحق', settled: 'مسدَّد', waived: 'مُعفى' },
  desk: 'استقبال النادي',
  unnamedPerson: 'لاعب سابق',
};

export const LEDGER_CSV_STRINGS: Record<Locale, LedgerCsvStrings> = { en, ar };
