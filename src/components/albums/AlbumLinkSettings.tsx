import { type Album, DAY_MS } from '@boothline/domain';
import { type ReactElement, useState } from 'react';

import { useSetSharing } from '../../hooks/useAlbum';
import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { toDay } from '../../services/events/eventDays';
import { toInterval } from '../../services/stats/statsPeriod';
import { DayRow } from '../layout/DayRow';
import { DiscardGuard } from '../layout/DiscardGuard';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/List';
import { ErrorNotice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { FieldError } from '../ui/TextField';

const DEFAULT_LIFETIME_MS = 30 * DAY_MS;

/** The owner's off switch and expiry date of an album that is shared. */
export function AlbumLinkSettings({ album, now }: { album: Album; now: number }): ReactElement {
  const isOffline = useIsAppOffline();
  const setExpiry = useSetSharing(album.eventId);
  const turnOff = useSetSharing(album.eventId);
  const [isConfirming, setIsConfirming] = useState(false);
  const [draftDay, setDraftDay] = useState<string | null>(null);
  const text = strings.albumLink;

  // A link expires when its last day ends.
  const savedDay = album.expiresAt === null ? null : toDay(album.expiresAt - 1);
  const isChanged = savedDay !== null && draftDay !== null && draftDay !== savedDay;
  const isDraftPast = isChanged && draftDay < toDay(now);

  function saveExpiry(day: string | null): void {
    const expiresAt = day === null ? null : toInterval({ firstDay: day, lastDay: day }).endsAt;
    setExpiry.run({ shareEnabled: true, expiresAt }, () => setDraftDay(null));
  }

  return (
    <>
      <ListGroup title={text.settings}>
        <SwitchRow
          {...text.sharing}
          isOn
          isDisabled={isOffline}
          onChange={() => setIsConfirming(true)}
        />
        <SwitchRow
          {...text.expiry}
          isOn={savedDay !== null}
          isDisabled={isOffline || setExpiry.isRunning}
          onChange={(isOn) => saveExpiry(isOn ? toDay(now + DEFAULT_LIFETIME_MS) : null)}
        />
        {savedDay !== null && (
          <DayRow label={text.lastDay} day={draftDay ?? savedDay} onChange={setDraftDay} />
        )}
      </ListGroup>
      <FieldError text={isDraftPast ? strings.errors.byCode.expiryInPast : undefined} />
      <ErrorNotice error={setExpiry.error} />
      {isChanged && (
        <Button
          label={text.saveDate}
          isLoading={setExpiry.isRunning}
          isDisabled={isOffline || isDraftPast}
          onPress={() => saveExpiry(draftDay)}
        />
      )}
      <DiscardGuard hasChanges={isChanged} />
      <ConfirmSheet
        isOpen={isConfirming}
        icon="link"
        {...text.turnOff}
        isDestructive
        isLoading={turnOff.isRunning}
        error={turnOff.error}
        onConfirm={() => turnOff.run({ shareEnabled: false, expiresAt: null })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
