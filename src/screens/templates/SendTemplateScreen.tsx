import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { SendForm } from '../../components/templates/SendForm';
import { TemplateLoader } from '../../components/templates/TemplateLoader';
import type { RootScreenProps } from '../../navigation/routes';

export function SendTemplateScreen({
  navigation,
  route,
}: RootScreenProps<'SendTemplate'>): ReactElement {
  const { templateId, boothIds = [] } = route.params;

  /** Returns to the screen that lists this send. The fleet and an event have no such list. */
  function showDeliveries(): void {
    const previousName = navigation.getState().routes.at(-2)?.name;
    if (previousName === 'TemplateDetail' || previousName === 'TemplatesSent') navigation.goBack();
    else navigation.replace('TemplateDetail', { templateId });
  }

  return (
    <Screen>
      <TemplateLoader templateId={templateId}>
        {(item) => (
          <SendForm
            templateId={templateId}
            template={item.saved ?? item}
            initialBoothIds={boothIds}
            onSent={showDeliveries}
          />
        )}
      </TemplateLoader>
    </Screen>
  );
}
