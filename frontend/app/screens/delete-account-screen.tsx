import { FORMER_MEMBER_NAME } from '@ferngate/domain/schemas/comment';
import { useState, type ReactNode } from 'react';
import { ListSection } from '@/components/ui/list-section';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { askToConfirm } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/error-text';
import { FormScreen } from '@/components/ui/form-screen';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAccountDeletion } from '@/hooks/use-account';
import { getErrorMessage } from '@/lib/errors';

export function DeleteAccountScreen(): ReactNode {
  const deletion = useAccountDeletion();
  const [deleteComments, setDeleteComments] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const deletedData = deleteComments
      ? 'favourites, ratings and comments'
      : 'favourites and ratings';
    const isConfirmed = await askToConfirm({
      title: 'Delete your account?',
      message: `Your account, ${deletedData} will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate({ deleteComments });
  }

  return (
    <FormScreen
      title="Delete account"
      footer={
        <>
          {deletion.isError && <ErrorText message={getErrorMessage(deletion.error)} />}
          <Button
            variant="destructive"
            label="Delete my account"
            loading={deletion.isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }>
      <ListSection title="What goes">
        <ListRow icon="account-outline" title="Your name, e-mail address and password" />
        <ListRow icon="heart-outline" title="Your favourites and their notes" />
        <ListRow icon="star-outline" title="Your ratings" />
        {deleteComments && <ListRow icon="comment-outline" title="Your comments" />}
      </ListSection>
      <ListSection title="What stays">
        <ListRow
          icon="vector-polygon"
          title="Areas and entrances you added"
          subtitle="No longer linked to you"
        />
        {!deleteComments && (
          <ListRow
            icon="comment-outline"
            title="Your comments"
            subtitle={`Signed “${FORMER_MEMBER_NAME}”`}
          />
        )}
      </ListSection>
      <Card className="py-1.5">
        <SwitchRow
          label="Also delete my comments"
          value={deleteComments}
          onValueChange={setDeleteComments}
        />
      </Card>
    </FormScreen>
  );
}
