import type { grid as source } from '@/i18n/en/grid';
import type { Translation } from '@/i18n/types';

export const grid: Translation<typeof source> = {
  kinds: { booking: 'محجوز', hold: 'محجوز مؤقتًا', request: 'مطلوب', block: 'مغلق' },
  unplaced: {
    one: 'طلب واحد لا يتسع له هذا اليوم',
    two: 'طلبان لا يتسع لهما هذا اليوم',
    few: '%{count} طلبات لا يتسع لها هذا اليوم',
    many: '%{count} طلبًا لا يتسع لها هذا اليوم',
    other: '%{count} طلب لا يتسع لها هذا اليوم',
  },
};
