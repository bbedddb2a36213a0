import type { ReactNode } from 'react';

/** A part of a `Text` that stays on one line. */
export function UnbreakableText({ text }: { text: string }): ReactNode {
  return text.replaceAll(' ', '\u00a0');
}
