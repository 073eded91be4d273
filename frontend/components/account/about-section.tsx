import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useContactEmail } from '@/hooks/use-account';
import { useDependencies } from '@/hooks/use-dependencies';
import { openLink } from '@/services/open-link';
import { ListSection } from '@/components/ui/list-section';

export function AboutSection(): ReactNode {
  const { api } = useDependencies();
  const contactEmail = useContactEmail();
  const externalIcon = <Icon name="open-in-new" size={18} colour="muted-foreground" />;
  return (
    <ListSection title="About Ferngate">
      <ListRow
        icon="book-open-outline"
        title="Community rules"
        trailing={externalIcon}
        onPress={() => openLink(`${api.baseUrl}/terms`)}
      />
      <ListRow
        icon="shield-lock-outline"
        title="Privacy"
        trailing={externalIcon}
        onPress={() => openLink(`${api.baseUrl}/privacy`)}
      />
      {contactEmail !== null && (
        <ListRow
          icon="email-outline"
          title="Contact us"
          subtitle={contactEmail}
          trailing={externalIcon}
          onPress={() => openLink(`mailto:${contactEmail}`)}
        />
      )}
    </ListSection>
  );
}
