import { type Booth, getBoothStatus, isOnlineStatus } from '@boothline/domain';
import { type ReactElement, useState } from 'react';

import { useBoothCommands } from '../../hooks/useBoothCommands';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow, useStatusTime } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatTime } from '../../locales/format';
import type { WithId } from '../../services/subscription';
import { CommandOutcome } from '../booths/CommandOutcome';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { UnlockSheet } from './UnlockSheet';

/** Shows the end of a timed unlock, and nothing without one. */
export function UnlockNotice({ booth, now }: { booth: Booth; now: number }): ReactElement | null {
  if (booth.unlockedUntil === null || now >= booth.unlockedUntil) return null;
  return (
    <Notice
      tone="locked"
      icon="lock-open"
      title={strings.lock.unlockedUntil(formatTime(booth.unlockedUntil, now))}
    />
  );
}

/** Offers a timed unlock, which lifts the lock and opens the booth's setup page, and shows how it went. */
export function TimedUnlock({ booth }: { booth: WithId<Booth> }): ReactElement {
  const now = useServerNow();
  const isOffline = useIsAppOffline();
  const status = getBoothStatus(booth, useStatusTime());
  const isOnline = isOnlineStatus(status);
  const { latestCommand, error, sendCommand } = useBoothCommands(booth.id);
  const [step, setStep] = useState<'idle' | 'choosing' | 'sent'>('idle');
  if (step === 'choosing' && (isOffline || !isOnline)) setStep('idle');

  function unlockBooth(unlockMinutes: number): void {
    setStep('sent');
    sendCommand('start', { unlockMinutes });
  }

  return (
    <>
      <UnlockNotice booth={booth} now={now} />
      {isOnline && (
        <Button
          variant={status === 'locked' ? 'primary' : 'secondary'}
          icon="lock-open"
          label={strings.lock.unlock}
          isDisabled={isOffline}
          onPress={() => setStep('choosing')}
        />
      )}
      <ErrorNotice error={error} />
      {step === 'sent' &&
        !error &&
        latestCommand &&
        (latestCommand.status !== 'done' || !booth.lockEnforced) && (
          <CommandOutcome command={latestCommand} now={now} />
        )}
      <UnlockSheet
        isOpen={step === 'choosing'}
        boothName={booth.name}
        onUnlock={unlockBooth}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
