export const auth = {
  tagline: 'Four to a court, fair to the fils.',
  email: 'E-mail',
  emailHint: "We'll send you a 6-digit code. There's no password.",
  sendCode: 'Send code',
  code: 'Sign-in code',
  codeSent: 'Enter the code we sent to %{email}.',
  signIn: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  changeEmail: 'Use another address',
};
