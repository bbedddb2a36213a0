import type { profileForm as source } from '@/i18n/en/profileForm';
import type { Translation } from '@/i18n/types';

export const profileForm: Translation<typeof source> = {
  welcomeTitle: 'أهلًا بك في أربعة',
  welcomeSubtitle: 'هكذا ستراك مجموعتك.',
  name: 'اسمك',
  avatar: 'الصورة الرمزية',
  level: 'مستواك',
  levelTitle: 'المستوى %{level}',
  levels: {
    '1': 'جديد على البادل',
    '2': 'أتبادل الكرة بإيقاع بطيء',
    '3': 'تبادل ثابت، وأتعلم اللعب مع الجدران',
    '4': 'أجيد الجدران والكرات العالية والطائرة',
    '5': 'أبني النقاط وأتقن البانديخا',
    '6': 'منافس قوي في بطولات الأندية',
    '7': 'مدرب أو لاعب مصنّف',
  },
  role: 'أنا هنا من أجل',
  roles: { player: 'اللعب', club: 'إدارة نادٍ' },
  start: 'ابدأ',
};
