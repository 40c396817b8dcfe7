import { type ReactElement, useState } from 'react';

import { useIsAppOffline } from '../../hooks/useConnection';
import { type RestoreResult, useRestorePurchases } from '../../hooks/useShop';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/List';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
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

/** A row of a `ListGroup`, which reports its outcome in a sheet. For the owner only. */
export function RestorePurchases(): ReactElement {
  const restore = useRestorePurchases();
  const isOffline = useIsAppOffline();
  const [result, setResult] = useState<RestoreResult | null>(null);

  function closeOutcome(): void {
    setResult(null);
    restore.reset();
  }

  return (
    <>
      <ListRow
        icon="bag-check"
        tone="primary"
        title={strings.shop.restore}
        accessory={restore.isRunning && <Spinner color="primary" />}
        isDisabled={isOffline || restore.isRunning}
        onPress={() => restore.run(undefined, setResult)}
      />
      <Sheet
        isOpen={result !== null || restore.error !== null}
        onClose={closeOutcome}
        title={strings.shop.restore}
      >
        <ErrorNotice error={restore.error} />
        {result && <RestoreOutcome result={result} />}
        <Button variant="secondary" label={strings.shop.done} onPress={closeOutcome} />
      </Sheet>
    </>
  );
}
