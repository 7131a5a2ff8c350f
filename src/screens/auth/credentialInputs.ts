import type { InputProps } from '../../components/form/Input';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, isLeftToRight: true } as const;

export const EMAIL_INPUT = {
  ...VERBATIM_INPUT,
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} satisfies Partial<InputProps>;

export const CURRENT_PASSWORD_INPUT = {
  ...VERBATIM_INPUT,
  isPassword: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
} satisfies Partial<InputProps>;

export const NEW_PASSWORD_INPUT = {
  ...CURRENT_PASSWORD_INPUT,
  autoComplete: 'new-password',
} satisfies Partial<InputProps>;
