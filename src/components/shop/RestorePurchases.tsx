import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/useConnection';
import { type RestoreResult, useRestorePurchases } from '../../hooks/useShop';
import { strings } from '../../locales/en';
import { ListRow } from '../ui/List';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';

function RestoreOutcome({ result }: { result: RestoreResult }): ReactElement {
  const { addedCount, ownedCount, refusals, hasStoreFailed } = result;
  const text = strings.shop;
  const warnings = [...new Set(refusals)].map((code) => strings.errors.byCode[code]);
  if (hasStoreFailed) warnings.push(text.restoreStoreFailed);
  return (
    <>
      {ownedCount > 0 && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={addedCount > 0 ? text.restored(addedCount) : text.upToDate}
        />
      )}
      {ownedCount === 0 && warnings.length === 0 && (
        <Notice tone="neutral" icon="information-circle" title={text.nothingToRestore} />
      )}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" icon="alert-circle" title={warning} />
      ))}
    </>
  );
}

/** A row of a `ListGroup`, with the outcome below it. For the owner only. */
export function RestorePurchases(): ReactElement {
  const restore = useRestorePurchases();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<RestoreResult | null>(null);

  function restorePurchases(): void {
    setResult(null);
    restore.run(undefined, setResult);
  }

  return (
    <View>
      <ListRow
        icon="bag-check"
        tone="primary"
        title={strings.shop.restore}
        accessory={restore.isRunning && <Spinner color="primary" />}
        isDisabled={isOffline || restore.isRunning}
        onPress={restorePurchases}
      />
      {(result !== null || restore.error !== null) && (
        <View className="gap-2 px-4 pb-3">
          <ErrorNotice error={restore.error} />
          {result && <RestoreOutcome result={result} />}
        </View>
      )}
    </View>
  );
}
