import { screen } from '@testing-library/react-native';

import {
  createPurchase,
  createShopItem,
  TRANSACTION,
} from '../../../dev/app/testing/fakeShopServices';
import { ServiceError } from '../../services/serviceError';
import { unavailableBilling } from '../../services/shop/billing';
import type { FakeServicesOptions } from '../../../dev/app/testing/fakeServices';
import {
  advanceTime,
  applyChange,
  chooseOption,
  createPendingPromise,
  getButton,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const BUY = 'Buy for €3,49';

async function openShop() {
  await openTab('Templates');
  await chooseOption('Shop');
}

async function openItem() {
  await openShop();
  await pressButton(/Eucalyptus/);
}

async function renderItem(options?: FakeServicesOptions) {
  const fake = await renderApp(options);
  await openItem();
  return fake;
}

function queryBuyButton() {
  return screen.queryByRole('button', { name: /^Buy/ });
}

describe('the catalog', () => {
  test('shows the store’s price or Owned, and filters by category', async () => {
    const { shopSources } = await renderApp();
    shopSources.purchases.emit([createPurchase('disco')]);
    await openShop();
    expect(getButton(/Eucalyptus/)).toHaveTextContent(/€3,49/);
    expect(getButton(/Disco Fever/)).toHaveTextContent(/Owned/);

    await chooseOption('Birthdays');

    expect(screen.queryByText('Eucalyptus')).toBeNull();
    expect(screen.getByText('Disco Fever')).toBeOnTheScreen();
  });

  test('hides an unlisted design, and says so when none is left', async () => {
    const { shopSources } = await renderApp();
    shopSources.items.emit([createShopItem({ isListed: false })]);
    await openShop();

    expect(screen.getByText('No designs yet')).toBeOnTheScreen();
    expect(getButton('New template')).toBeEnabled();
  });

  test('recovers from a failed load', async () => {
    const { shopSources } = await renderApp();
    shopSources.items.isDelivering = false;
    await openShop();
    await applyChange(() => shopSources.items.fail(new ServiceError('refused', 'denied')));
    shopSources.items.isDelivering = true;
    expect(screen.getByText(/^Your access may have just changed/)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText('Eucalyptus')).toBeOnTheScreen();
  });

  test('retries the prices', async () => {
    const { services } = await renderApp();
    services.billing.products.mockRejectedValueOnce(new Error('Network error'));
    await openShop();

    await pressButton('Retry');

    expect(getButton(/Eucalyptus/)).toHaveTextContent(/€3,49/);
  });

  test('without a store, shows the designs and says that purchases are unavailable', async () => {
    const { services } = await renderApp();
    Object.assign(services.billing, unavailableBilling);
    await openItem();

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Preview of Eucalyptus')).toBeOnTheScreen();
    expect(queryBuyButton()).toBeNull();
  });
});

describe('buying', () => {
  test('verifies the store’s transaction, however long its sheet stays open', async () => {
    const { services } = await renderItem();
    services.billing.buy.mockImplementationOnce(
      () =>
        new Promise((resolve) =>
          setTimeout(resolve, 70_000, { status: 'purchased', transaction: TRANSACTION }),
        ),
    );
    await pressButton(BUY);
    await pressButton(BUY);
    await advanceTime(70_000);
    await applyChange();

    expect(services.billing.buy.mock.calls).toEqual([['template.eucalyptus']]);
    expect(services.shop.verifyPurchase.mock.calls).toEqual([['eucalyptus', TRANSACTION]]);
    await pressButton('Open template');
    expect(screen.getByRole('heading', { name: 'Bought design' })).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', BUY],
    ['pending', 'Waiting for the payment'],
  ] as const)('a %s purchase is not verified', async (status, expectedText) => {
    const { services } = await renderItem();
    services.billing.buy.mockResolvedValueOnce({ status });

    await pressButton(BUY);

    expect(services.shop.verifyPurchase).not.toHaveBeenCalled();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a verification that times out is repeated without a second payment', async () => {
    const { services } = await renderItem();
    services.shop.verifyPurchase.mockImplementationOnce(createPendingPromise);
    await pressButton(BUY);
    await advanceTime(61_000);
    expect(screen.getByText('Paid, but not in Mine yet')).toBeOnTheScreen();

    await pressButton('Finish purchase');

    expect(services.billing.buy).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Added to Mine')).toBeOnTheScreen();
  });

  test('a refusal is explained', async () => {
    const { services } = await renderItem();
    services.shop.verifyPurchase.mockRejectedValueOnce(
      new ServiceError('purchaseAlreadyClaimed', ''),
    );

    await pressButton(BUY);

    expect(screen.getByText(/belongs to another company/)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const fake = await renderItem();
    await applyChange(() => fake.setNetworkConnected(false));
    await advanceTime(5000);

    expect(getButton(BUY)).toBeDisabled();
  });

  test('staff get no Buy button', async () => {
    await renderItem({ role: 'staff' });

    expect(screen.getByText('Only the owner can buy designs')).toBeOnTheScreen();
    expect(queryBuyButton()).toBeNull();
  });

  test('an owned design that was deleted is added again without the store', async () => {
    const { services, shopSources } = await renderItem();
    await applyChange(() => shopSources.purchases.emit([createPurchase()]));

    await pressButton('Add to Mine');

    expect(services.billing.buy).not.toHaveBeenCalled();
    expect(getButton('Open template')).toBeOnTheScreen();
  });
});

describe('Restore purchases on Account', () => {
  test('sends the store’s transactions, and reports additions and refusals', async () => {
    const { services } = await renderApp();
    services.shop.restorePurchases.mockResolvedValueOnce({
      addedCount: 2,
      ownedCount: 3,
      refusals: ['purchaseRevoked', 'purchaseRevoked'],
    });
    await pressButton('Account');

    await pressButton(/Restore purchases/);

    expect(services.shop.restorePurchases).toHaveBeenCalledWith([TRANSACTION]);
    expect(screen.getByText('2 designs added to Mine')).toBeOnTheScreen();
    expect(screen.getByText(/was refunded/)).toBeOnTheScreen();
  });

  test.each([
    ['a store failure', new Error('Network error'), /The store didn’t respond/],
    ['finding no store', new ServiceError('storeUnavailable', ''), 'No purchases to restore'],
  ])('still asks the server after %s', async (_cause, error, expectedText) => {
    const { services } = await renderApp();
    services.billing.restore.mockRejectedValueOnce(error);
    await pressButton('Account');

    await pressButton(/Restore purchases/);

    expect(services.shop.restorePurchases).toHaveBeenCalledWith([]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is hidden from staff', async () => {
    await renderApp({ role: 'staff' });
    await pressButton('Account');

    expect(screen.queryByText('Restore purchases')).toBeNull();
  });
});
