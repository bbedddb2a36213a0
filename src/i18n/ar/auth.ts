import type { auth as source } from '@/i18n/en/auth';
import type { Translation } from '@/i18n/types';

export const auth: Translation<typeof source> = {
  tagline: 'أربعة في الملعب، وحساب عادل حتى الفلس.',
  email: 'البريد الإلكتروني',
  emailHint: 'سنرسل لك رمزًا من 6 أرقام. لا حاجة إلى كلمة مرور.',
  sendCode: 'أرسل الرمز',
  code: 'رمز الدخول',
  codeSent: 'أدخل الرمز الذي أرسلناه إلى %{email}',
  signIn: 'تسجيل الدخول',
  resendCode: 'أرسل رمزًا جديدًا',
  codeResent: 'رمز جديد في طريقه إليك.',
  changeEmail: 'استخدم عنوانًا آخر',
  or: 'أو',
  continueWith: 'المتابعة عبر %{provider}',
  signedInAs: 'سجّلت الدخول بالبريد %{email}',
  changeAccount: 'استخدم حسابًا آخر',
};
