import { getShopTemplateId } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import {
  type Checkout,
  type Shop,
  type ShopEntry,
  useCheckout,
  useUnlockItem,
} from '../../hooks/useShop';
import { useTemplate } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { formatError } from '../../locales/format';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { StoreNotice } from './StoreNotice';

interface PurchasePanelProps {
  entry: ShopEntry;
  shop: Shop;
}

function BuyControls({
  entry,
  shop,
  checkout,
}: PurchasePanelProps & { checkout: Checkout }): ReactElement {
  const isOffline = useIsAppOffline();
  const text = strings.shop;
  const buttonProps = {
    isLoading: checkout.isRunning,
    isDisabled: isOffline,
    onPress: checkout.run,
  };

  if (checkout.isUnverified) {
    return (
      <>
        {checkout.error && (
          <Notice
            tone="warning"
            icon="alert-circle"
            title={text.unverifiedTitle}
            message={`${formatError(checkout.error)} ${text.unverifiedMessage}`}
          />
        )}
        <Button label={checkout.isRunning ? text.unlocking : text.finish} {...buttonProps} />
      </>
    );
  }
  if (checkout.status === 'pending')
    return (
      <Notice tone="primary" icon="time" title={text.pendingTitle} message={text.pendingMessage} />
    );
  if (shop.storeStatus === 'loading')
    return <Button label={text.loadingPrice} {...buttonProps} isLoading />;
  if (shop.storeStatus !== 'ready') return <StoreNotice shop={shop} />;
  if (entry.price === null) return <Notice tone="neutral" icon="storefront" title={text.notSold} />;
  return (
    <>
      <ErrorNotice error={checkout.error} />
      <Button label={text.buy(entry.price)} {...buttonProps} />
    </>
  );
}

/** The next step for a design: buy it, add it to Mine again, or open it. */
export function PurchasePanel({ entry, shop }: PurchasePanelProps): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOffline = useIsAppOffline();
  const checkout = useCheckout(entry);
  const unlock = useUnlockItem();
  const templateId = getShopTemplateId(entry.id);
  const isInMine = Boolean(useTemplate(templateId).item);
  const text = strings.shop;

  if (isInMine) {
    return (
      <>
        {checkout.status === 'purchased' && (
          <Notice tone="success" icon="checkmark-circle" title={text.added} />
        )}
        <Button
          label={text.open}
          onPress={() => navigation.navigate('TemplateDetail', { templateId })}
        />
      </>
    );
  }
  if (!isOwner)
    return (
      <Notice
        tone="neutral"
        icon="lock-closed"
        title={entry.isOwned ? text.ownerOnlyUnlock : text.ownerOnly}
      />
    );
  // The Purchase arrives before the template, while the checkout still runs.
  if (!entry.isOwned || checkout.isRunning)
    return <BuyControls entry={entry} shop={shop} checkout={checkout} />;
  return (
    <>
      <ErrorNotice error={unlock.error} />
      <Button
        icon="add"
        label={text.addAgain}
        isLoading={unlock.isRunning}
        isDisabled={isOffline}
        onPress={() => unlock.run(entry.id)}
      />
    </>
  );
}
