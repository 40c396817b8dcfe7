import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { SendForm } from '../../components/templates/SendForm';
import { TemplateLoader } from '../../components/templates/TemplateLoader';
import type { RootScreenProps } from '../../navigation/routes';

export function SendTemplateScreen({
  navigation,
  route,
}: RootScreenProps<'SendTemplate'>): ReactElement {
  const { templateId, boothId } = route.params;
  return (
    <Screen>
      <TemplateLoader templateId={templateId}>
        {(item) => (
          <SendForm
            templateId={templateId}
            template={item.saved ?? item}
            initialBoothIds={boothId ? [boothId] : []}
            onSent={navigation.goBack}
          />
        )}
      </TemplateLoader>
    </Screen>
  );
}
