export * from './errors';
export * from './normalize';
export * from './parseAmount';
export * from './parseEmail';
export * from './parseInviteCode';
export * from './parseSignInCode';
export * from './parseTime';
export * from './schemas';
