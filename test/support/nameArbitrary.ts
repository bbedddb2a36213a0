import { nameSchema } from '@arba/domain';
import fc from 'fast-check';

/** Few and alike, so that random names often fit: prefixes, articles, particles and letter forms. */
const WORDS = [
  'O Om Omar ÖMAR Omar-Ali Omarali',
  "A Al El Ali Alamiri Amiri I O'Neil Neil",
  'Abd Allah Abdallah عبد الله عبدالله ال الكعبي كعبي ك أَحْمَد احمد',
  '٢ 2 🎾 . 𠮷 𠮷田',
].flatMap((line) => line.split(' '));

export const nameArbitrary = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 })
  .map((words) => nameSchema.parse(words.join(' ')));
