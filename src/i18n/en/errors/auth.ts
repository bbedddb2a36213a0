export const authErrors = {
  id_token_rejected: "That sign-in didn't go through. Try again, or use an e-mail code.",
  external_sign_in_disabled: 'That way of signing in is switched off. Use an e-mail code.',
  identity_provider_unavailable:
    "We couldn't reach the sign-in provider. Try again, or use an e-mail code.",
};
