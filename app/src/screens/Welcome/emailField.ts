export const emailField = {
  name: 'email',
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;
