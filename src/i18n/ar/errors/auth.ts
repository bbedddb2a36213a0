import type { authErrors as source } from '@/i18n/en/errors/auth';
import type { Translation } from '@/i18n/types';

export const authErrors: Translation<typeof source> = {
  id_token_rejected: 'لم يكتمل تسجيل الدخول. حاول مجددًا أو استخدم رمزًا عبر البريد.',
  external_sign_in_disabled: 'طريقة الدخول هذه غير مفعّلة. استخدم رمزًا عبر البريد.',
  identity_provider_unavailable:
    'تعذّر الوصول إلى مزوّد تسجيل الدخول. حاول مجددًا أو استخدم رمزًا عبر البريد.',
};
