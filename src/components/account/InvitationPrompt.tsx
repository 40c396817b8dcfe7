import { type ReactElement, useState } from 'react';

import { useOwnerInvitations } from '../../hooks/useInvitations';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { InvitationCard } from './InvitationCard';

/** Asks an owner without booths about each invitation once. Account keeps showing them. */
export function InvitationPrompt(): ReactElement | null {
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const invitations = useOwnerInvitations().filter(({ id }) => !dismissedIds.includes(id));
  if (invitations.length === 0) return null;

  const dismissPrompt = (): void =>
    setDismissedIds([...dismissedIds, ...invitations.map(({ id }) => id)]);
  return (
    <Sheet isOpen onClose={dismissPrompt} title={strings.join.title}>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} replacesOrganization />
      ))}
      <Button variant="link" label={strings.join.later} onPress={dismissPrompt} />
    </Sheet>
  );
}
