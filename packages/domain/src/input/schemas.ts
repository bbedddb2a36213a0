import { createTextSchema } from '../api/issues';
import { parseAmount } from './parseAmount';
import { parseEmail } from './parseEmail';
import { parseInviteCode } from './parseInviteCode';
import { parseSignInCode } from './parseSignInCode';

/** Dirhams as typed in a form; the output is fils. */
export const amountTextSchema = createTextSchema(parseAmount);
export const emailSchema = createTextSchema(parseEmail);
export const signInCodeSchema = createTextSchema(parseSignInCode);
export const inviteCodeSchema = createTextSchema(parseInviteCode);
