import { createContext, use } from 'react';
import { TRANSLATORS, type Translator } from './translator';

export const TranslatorContext = createContext<Translator>(TRANSLATORS.en);

export function useTranslation(): Translator {
  return use(TranslatorContext);
}
