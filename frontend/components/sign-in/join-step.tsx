import { COMMUNITY_RULES } from '@ferngate/domain/community-rules';
import {
  accountUpdateSchema,
  newPasswordSchema,
  type RedeemRequest,
} from '@ferngate/domain/schemas/account';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { NAME_FIELD_PROPS } from '@/components/account/name-field-props';
import { PasswordField } from '@/components/account/password-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Icon } from '@/components/ui/icon';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useDependencies } from '@/hooks/use-dependencies';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { SignInFlow } from '@/hooks/use-sign-in-flow';
import { openLink } from '@/services/open-link';
import { StepLayout } from './step-layout';

const joinFormSchema = accountUpdateSchema.extend({
  password: newPasswordSchema.or(z.literal('')),
});

export function JoinStep({ flow, proof }: { flow: SignInFlow; proof: RedeemRequest }): ReactNode {
  const { api } = useDependencies();
  const form = useSchemaForm({
    schema: joinFormSchema,
    defaultValues: { displayName: '', password: '' },
    onSubmit: (member) => flow.createAccount(proof, member),
  });

  return (
    <StepLayout
      heading="Nearly there"
      description="Choose a name and read the rules to finish your account."
      footer={
        <>
          <SubmitButton form={form} label="Accept the rules and join" />
          {form.submitError && (
            <Button variant="link" label="Get a new link" onPress={flow.restart} />
          )}
        </>
      }>
      <FormTextField {...NAME_FIELD_PROPS} control={form.control} name="displayName" />
      <View className="gap-2">
        <Text variant="heading">Community rules</Text>
        <Card role="list" className="gap-2">
          {COMMUNITY_RULES.map((rule) => (
            <View key={rule} role="listitem" className="flex-row gap-2">
              <Icon name="check" size={18} colour="primary" />
              <Text className="flex-1 text-sm">{rule}</Text>
            </View>
          ))}
        </Card>
      </View>
      <PasswordField isNew control={form.control} name="password" label="Password (optional)" />
      <Button
        variant="link"
        role="link"
        label="How we look after your data"
        className="self-start"
        onPress={() => openLink(`${api.baseUrl}/privacy`)}
      />
    </StepLayout>
  );
}
