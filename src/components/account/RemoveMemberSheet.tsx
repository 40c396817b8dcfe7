import type { Member } from '@boothline/domain';
import { type ReactElement, useState } from 'react';

import { useRemoveMember } from '../../hooks/useTeam';
import { strings } from '../../locales/en';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/List';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

interface RemoveMemberSheetProps {
  member: Member;
  isRemoved: boolean;
  /** `outcome` is the text that confirms a completed removal. */
  onClose(outcome?: string): void;
}

export function RemoveMemberSheet({
  member,
  isRemoved,
  onClose,
}: RemoveMemberSheetProps): ReactElement {
  const remove = useRemoveMember(member.userId);
  const [renewsLinks, setRenewsLinks] = useState(false);
  const hasRenewalFailed = isRemoved && renewsLinks && remove.error !== null;
  const formatOutcome = renewsLinks ? strings.team.removedAndRenewed : strings.team.removed;

  return (
    <ConfirmSheet
      isOpen
      icon="person-remove"
      title={strings.team.removeTitle(member.email)}
      message={strings.team.removeMessage}
      confirmLabel={hasRenewalFailed ? strings.common.tryAgain : strings.team.remove}
      isDestructive
      isLoading={remove.isRunning}
      error={remove.error}
      onConfirm={() => remove.run({ renewsLinks }, () => onClose(formatOutcome(member.email)))}
      // Stays open while running, so that a failed renewal is never missed.
      onClose={() => !remove.isRunning && onClose()}
    >
      <ListGroup>
        <SwitchRow
          title={strings.team.renewLinks}
          detail={strings.team.renewLinksDetail}
          isOn={renewsLinks}
          isDisabled={remove.isRunning}
          onChange={setRenewsLinks}
        />
      </ListGroup>
      {hasRenewalFailed && <Notice tone="warning" icon="link" title={strings.team.renewFailed} />}
    </ConfirmSheet>
  );
}
