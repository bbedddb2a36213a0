import type { ReactNode } from 'react';

/** Keeps the ordinary spaces of `text`, so that searching and copying the page are unaffected. */
export function UnbreakableText({ text }: { text: string }): ReactNode {
  return <span style={{ whiteSpace: 'nowrap' }}>{text}</span>;
}
