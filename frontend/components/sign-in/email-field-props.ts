import type { TextFieldProps } from '@/components/ui/text-field';

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail address',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with the field of this content type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextFieldProps;
