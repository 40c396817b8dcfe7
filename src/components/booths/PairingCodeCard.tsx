import { PAIRING_CODE_LENGTH } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsAppOffline } from '../../hooks/useConnection';
import type { Pairing } from '../../hooks/usePairing';
import { strings } from '../../locales/en';
import { formatCountdown } from '../../locales/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

function CodeTiles({ code, isValid }: { code: string; isValid: boolean }): ReactElement {
  const characters = Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => code[index]);
  return (
    <View
      accessible
      role="img"
      aria-label={`${strings.addBooth.codeLabel} ${characters.join(' ')}`.trim()}
      className="flex-row gap-1.5"
    >
      {characters.map((character, index) => (
        <View
          key={index}
          className={`h-16 flex-1 items-center justify-center rounded-xl ${isValid ? 'bg-primaryTint' : 'bg-muted'}`}
        >
          <Text
            variant="title"
            color={isValid ? 'primary' : 'onMuted'}
            maxFontSizeMultiplier={1.4}
            className={isValid ? '' : 'line-through'}
          >
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface PairingCodeCardProps {
  pairing: Pairing;
  /** Zero or less when there is no valid code. */
  remainingMs: number;
}

export function PairingCodeCard({ pairing, remainingMs }: PairingCodeCardProps): ReactElement {
  const { pairingCode, error, renewCode } = pairing;
  const isOffline = useIsAppOffline();

  function renderFooter(): ReactElement {
    if (remainingMs > 0) {
      return (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="time-outline" size={16} />
          <Text variant="caption" color="secondary" isTabular>
            {strings.addBooth.expiresIn(formatCountdown(remainingMs))}
          </Text>
        </View>
      );
    }
    if (isOffline)
      return <Notice tone="warning" icon="cloud-offline" title={strings.addBooth.offline} />;
    if (!pairingCode && !error) return <Spinner />;
    return (
      <>
        <ErrorNotice error={error} />
        {!error && <Notice tone="warning" icon="time" title={strings.addBooth.expired} />}
        <Button
          label={error ? strings.common.retry : strings.addBooth.renew}
          icon="refresh"
          onPress={renewCode}
        />
      </>
    );
  }

  return (
    <Card className="gap-4 py-6">
      <Text variant="label" color="secondary" className="text-center" aria-hidden>
        {strings.addBooth.codeLabel}
      </Text>
      <CodeTiles code={pairingCode?.code ?? ''} isValid={remainingMs > 0} />
      {renderFooter()}
    </Card>
  );
}
