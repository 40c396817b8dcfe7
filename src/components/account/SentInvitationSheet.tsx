import { isInvitationExpired, type SentInvitation } from '@boothline/domain';
import type { ReactElement } from 'react';

import { useCancelInvitation, useResendInvitation } from '../../hooks/useTeam';
import { strings } from '../../locales/en';
import { formatDate } from '../../locales/format';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface SentInvitationSheetProps {
  invitation: SentInvitation;
  now: number;
  /** `outcome` is the text that confirms a completed action. */
  onClose(outcome?: string): void;
}

export function SentInvitationSheet({
  invitation,
  now,
  onClose,
}: SentInvitationSheetProps): ReactElement {
  const { id, email, expiresAt } = invitation;
  const resend = useResendInvitation();
  const cancel = useCancelInvitation();
  return (
    <Sheet
      isOpen
      onClose={() => onClose()}
      title={email}
      icon={{ name: 'mail', tone: 'primary' }}
      message={
        isInvitationExpired(invitation, now)
          ? strings.team.invitationExpired
          : strings.team.invitationPending(formatDate(expiresAt))
      }
    >
      <ErrorNotice error={cancel.error ?? resend.error} />
      <Button
        label={strings.team.resend}
        isLoading={resend.isRunning}
        isDisabled={cancel.isRunning}
        onPress={() => resend.run(id, () => onClose(strings.team.sent(email)))}
      />
      <Button
        variant="secondary"
        label={strings.team.cancelInvitation}
        isLoading={cancel.isRunning}
        isDisabled={resend.isRunning}
        onPress={() => cancel.run(id, () => onClose(strings.team.cancelled(email)))}
      />
      <Button variant="link" label={strings.common.close} onPress={onClose} />
    </Sheet>
  );
}
