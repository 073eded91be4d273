import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';

type PasswordFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
> & {
  /** A password that is being chosen: password managers then suggest one, and the rule is shown. */
  isNew?: boolean;
};

const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${TEXT_LIMITS.password.min}; maxlength: ${TEXT_LIMITS.password.max};`,
  hint: `At least ${TEXT_LIMITS.password.min} characters. Try a few unrelated words.`,
} as const;

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values, Output>): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          variant="plain"
          colour="muted-foreground"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...(isNew && NEW_PASSWORD_PROPS)}
      {...props}
    />
  );
}
