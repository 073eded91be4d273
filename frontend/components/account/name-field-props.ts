import type { TextFieldProps } from '@/components/ui/text-field';

export const NAME_FIELD_PROPS = {
  label: 'Display name',
  hint: 'Everyone sees it beside your comments.',
  autoComplete: 'nickname',
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'done',
} as const satisfies TextFieldProps;
