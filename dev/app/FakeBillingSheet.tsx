import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../../src/components/ui/Button';
import { ListGroup, ListRow } from '../../src/components/ui/List';
import { Sheet } from '../../src/components/ui/Sheet';
import { Text } from '../../src/components/ui/Text';
import type { FakeBilling } from './fakeBilling';

function FakeBillingSheet({ billing }: { billing: FakeBilling }): ReactElement | null {
  const request = useStore(billing.openRequest);
  if (!request) return null;
  return (
    <Sheet isOpen onClose={() => request.answer(false)} title="Test store">
      <ListGroup>
        <ListRow icon="bag-handle" tone="primary" title="Boothline" detail={request.productId} />
        <ListRow title="One-time charge" value={request.price} />
      </ListGroup>
      <Text variant="caption" color="secondary">
        This stands in for the App Store and Google Play. Nothing is charged.
      </Text>
      <Button label="Buy" onPress={() => request.answer(true)} />
      <Button variant="secondary" label="Cancel" onPress={() => request.answer(false)} />
    </Sheet>
  );
}

/** Draws the store's sheet outside `App`, as the operating system does. */
export function addBillingSheet(App: ComponentType, billing: FakeBilling): ComponentType {
  return function AppWithBillingSheet(): ReactElement {
    return (
      <SafeAreaProvider>
        <App />
        <FakeBillingSheet billing={billing} />
      </SafeAreaProvider>
    );
  };
}
