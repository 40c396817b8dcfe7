import { type Booth, COUNTER_LABEL_MAX_LENGTH, counterLabelSchema } from '@boothline/domain';
import { type ReactElement, useState } from 'react';

import { BoothLoader } from '../../components/booths/BoothLoader';
import { SettingsDelivery } from '../../components/booths/SettingsDelivery';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SettingSwitch } from '../../components/layout/SettingSwitch';
import { TextSettingForm } from '../../components/layout/TextSettingForm';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/ui/List';
import { OwnerOnlyNotice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useBoothPrinter, useSaveBooth } from '../../hooks/useBooth';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { formatCount, formatCounter, formatCounterLabel } from '../../locales/format';
import type { RootScreenProps } from '../../navigation/routes';
import type { WithId } from '../../services/subscription';

function ResetCounterRow({
  booth,
  totalPrints,
}: {
  booth: WithId<Booth>;
  totalPrints: number;
}): ReactElement {
  const isOffline = useIsAppOffline();
  const reset = useAction(useSaveBooth(booth.id));
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation(): void {
    setIsConfirming(false);
    reset.reset();
  }

  return (
    <>
      <ListRow
        icon="refresh"
        tone="warning"
        title={strings.counter.reset}
        detail={strings.counter.resetDetail}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon="refresh"
        title={strings.counter.resetTitle(booth.name)}
        message={strings.counter.resetMessage}
        confirmLabel={strings.counter.resetConfirm}
        isDestructive
        isLoading={reset.isRunning}
        error={reset.error}
        onConfirm={() => reset.run({ counterBaseline: totalPrints }, closeConfirmation)}
        onClose={closeConfirmation}
      />
    </>
  );
}

function CounterSettings({ booth }: { booth: WithId<Booth> }): ReactElement {
  const isOwner = useIsOwner();
  const saveBooth = useSaveBooth(booth.id);
  const totalPrints = useBoothPrinter(booth.id)?.totalPrints ?? null;

  return (
    <ScreenContent>
      <SettingsDelivery booth={booth} />
      <Card accessible className="items-center gap-1 py-6">
        <Text variant="hero" isTabular>
          {formatCounter(booth, totalPrints)}
        </Text>
        <Text variant="heading" className="text-center">
          {formatCounterLabel(booth, totalPrints)}
        </Text>
        <Text variant="caption" color="secondary" className="text-center">
          {totalPrints === null
            ? strings.counter.noTotal
            : strings.counter.total(formatCount(totalPrints))}
        </Text>
      </Card>
      <ListGroup>
        <SettingSwitch
          icon="eye"
          tone="primary"
          title={strings.counter.show}
          detail={strings.counter.showDetail}
          isOn={booth.counterVisible}
          isReadOnly={!isOwner}
          onSave={(counterVisible) => saveBooth({ counterVisible })}
        />
        {isOwner && totalPrints !== null && (
          <ResetCounterRow booth={booth} totalPrints={totalPrints} />
        )}
      </ListGroup>
      {isOwner ? (
        <TextSettingForm
          label={strings.counter.label}
          initialText={booth.counterLabel}
          schema={counterLabelSchema}
          invalidMessage={strings.counter.labelInvalid(COUNTER_LABEL_MAX_LENGTH)}
          onSave={(counterLabel) => saveBooth({ counterLabel })}
        />
      ) : (
        <OwnerOnlyNotice />
      )}
    </ScreenContent>
  );
}

export function CounterScreen({ route }: RootScreenProps<'Counter'>): ReactElement {
  return (
    <Screen>
      <BoothLoader boothId={route.params.boothId}>
        {(booth) => <CounterSettings booth={booth} />}
      </BoothLoader>
    </Screen>
  );
}
