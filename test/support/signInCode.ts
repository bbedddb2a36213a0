import type { Mailbox } from '../../dev/mailbox/mailbox';

/** The newest code sent to `email`. A notice can arrive in `mailbox` after it. */
export function readSignInCode(mailbox: Mailbox, email: string) {
  return mailbox.messages
    .filter((mail) => mail.recipient === email)
    .flatMap((mail) => mail.subject.match(/\d{6}/) ?? [])
    .at(-1);
}
