import { passwordUpdateSchema } from '@ferngate/domain/schemas/account';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import type { RootScreenProps } from '@/app/navigation-types';
import { PasswordField } from '@/components/account/password-field';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FormScreen } from '@/components/ui/form-screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useSavePassword } from '@/hooks/use-account';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { hasStatus } from '@/lib/errors';
import { runAsMember } from '@/services/require-member';
import { setLinkSession, useLinkSessionStore } from '@/store/link-session-store';
import { useSessionStore } from '@/store/session-store';

const changeFormSchema = passwordUpdateSchema.required();
const resetFormSchema = passwordUpdateSchema.extend({ currentPassword: z.string() });

export function AccountPasswordScreen({
  navigation,
}: RootScreenProps<'AccountPassword'>): ReactNode {
  const closeScreen = useCloseScreen();
  const savePassword = useSavePassword();
  const isLinkSession = useLinkSessionStore((state) => state.isLinkSession);
  const [hasPassword] = useState(() => useSessionStore.getState().user?.hasPassword ?? false);
  const title = hasPassword ? 'Change password' : 'Set a password';

  const form = useSchemaForm({
    schema: isLinkSession ? resetFormSchema : changeFormSchema,
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: (update) =>
      runAsMember(async () => {
        await savePassword(isLinkSession ? { password: update.password } : update);
        showToast({ message: 'Password saved' });
        closeScreen();
      }).catch((error: unknown) => {
        if (!hasStatus(error, 403) || error.body.code !== 'reauthentication_required') throw error;
        setLinkSession(false);
        showToast({ message: 'You signed in a while ago, so please confirm it’s you' });
      }),
  });

  function confirmByEmail(): void {
    navigation.navigate('SignIn');
  }

  if (!hasPassword && !isLinkSession) {
    return (
      <FormScreen
        title={title}
        footer={<Button label="Confirm by e-mail" icon="email-outline" onPress={confirmByEmail} />}>
        <EmptyState
          icon="lock-outline"
          title="First, confirm it’s you"
          message="With a password you can sign in without waiting for an e-mail."
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen title={title} footer={<SubmitButton form={form} label="Save password" />}>
      <Text className="text-muted-foreground">
        Saving a password signs you out on your other devices.
      </Text>
      {!isLinkSession && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {!isLinkSession && (
        <Button
          variant="link"
          label="Forgot password?"
          className="self-start"
          onPress={confirmByEmail}
        />
      )}
    </FormScreen>
  );
}
