import {
  type Booth,
  type BoothStatus,
  type ControlCommandType,
  isCommandFinished,
  isOnlineStatus,
  type StartPayload,
} from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useBoothCommands } from '../../hooks/useBoothCommands';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatError } from '../../locales/format';
import { playErrorHaptic, playTapHaptic } from '../../services/haptics';
import type { WithId } from '../../services/subscription';
import { UploadShutdownWarning } from '../albums/UploadNotices';
import { UnlockNotice } from '../lock/TimedUnlock';
import { UnlockSheet } from '../lock/UnlockSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { CommandOutcome } from './CommandOutcome';
import { COMMAND_STYLES, CommandTiles, type CommandTileState } from './CommandTile';

const POWER_COMMANDS = ['restart', 'shutdown'] as const;

function hasEffect(type: ControlCommandType, status: BoothStatus): boolean {
  if (type === 'start') return status !== 'running';
  if (type === 'stop') return status === 'running' || status === 'locked';
  return true;
}

interface CommandPanelProps {
  booth: WithId<Booth>;
  status: BoothStatus;
}

/** The four command tiles, their confirmations, and how the latest command went. */
export function CommandPanel({ booth, status }: CommandPanelProps): ReactElement {
  const now = useServerNow();
  const isAppOffline = useIsAppOffline();
  const { latestCommand, error, sendCommand } = useBoothCommands(booth.id);
  const [typeToConfirm, setTypeToConfirm] = useState<ControlCommandType | null>(null);
  const [wasRefused, setWasRefused] = useState(false);

  if (isAppOffline && typeToConfirm !== null) setTypeToConfirm(null);

  const isBoothOnline = isOnlineStatus(status);
  // A command that is still open after its 60 s must not lock the tiles of a reachable booth.
  const isInProgress =
    latestCommand !== null &&
    !isCommandFinished(latestCommand.status) &&
    (now < latestCommand.expiresAt || status === 'restarting');

  function getTileState(type: ControlCommandType): CommandTileState {
    if (isInProgress && latestCommand?.type === type) return 'inProgress';
    if (isAppOffline) return 'disabled';
    if (!isBoothOnline) return 'unreachable';
    return !isInProgress && hasEffect(type, status) ? 'enabled' : 'disabled';
  }

  function submitCommand(type: ControlCommandType, payload?: StartPayload): void {
    setTypeToConfirm(null);
    setWasRefused(!isBoothOnline);
    if (!isBoothOnline) return playErrorHaptic();
    playTapHaptic();
    sendCommand(type, payload);
  }

  function handleTilePress(type: ControlCommandType): void {
    const needsChoice = type === 'start' ? status === 'locked' : type !== 'stop';
    if (isBoothOnline && needsChoice) setTypeToConfirm(type);
    else submitCommand(type);
  }

  function renderOutcome(): ReactElement | null {
    const { boothOffline, boothOfflineMessage, notSent } = strings.commands;
    if (!isBoothOnline && (wasRefused || error)) {
      return (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={boothOffline}
          message={boothOfflineMessage}
        />
      );
    }
    if (error) {
      return (
        <Notice tone="danger" icon="alert-circle" title={notSent} message={formatError(error)} />
      );
    }
    return latestCommand && <CommandOutcome command={latestCommand} now={now} />;
  }

  return (
    <View className="gap-3">
      <CommandTiles getState={getTileState} onPress={handleTilePress} />
      {renderOutcome()}
      <UnlockNotice booth={booth} now={now} />
      <UnlockSheet
        isOpen={typeToConfirm === 'start'}
        boothName={booth.name}
        onUnlock={(unlockMinutes) => submitCommand('start', { unlockMinutes })}
        onClose={() => setTypeToConfirm(null)}
      />
      {POWER_COMMANDS.map((type) => (
        <ConfirmSheet
          key={type}
          isOpen={typeToConfirm === type}
          icon={COMMAND_STYLES[type].icon}
          title={strings.commands.confirmations[type].title(booth.name)}
          message={strings.commands.confirmations[type].message}
          confirmLabel={strings.commands.confirmations[type].confirm}
          isDestructive={type === 'shutdown'}
          onConfirm={() => submitCommand(type)}
          onClose={() => setTypeToConfirm(null)}
        >
          {type === 'shutdown' && <UploadShutdownWarning boothIds={[booth.id]} />}
        </ConfirmSheet>
      ))}
    </View>
  );
}
