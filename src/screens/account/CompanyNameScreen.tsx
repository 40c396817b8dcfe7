import { organizationNameSchema } from '@boothline/domain';
import type { ReactElement } from 'react';

import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { TextSettingForm } from '../../components/layout/TextSettingForm';
import { Text } from '../../components/ui/Text';
import { useOrganizationQuery, useRenameOrganization } from '../../hooks/useOrganization';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';

export function CompanyNameScreen({ navigation }: RootScreenProps<'CompanyName'>): ReactElement {
  const { data: organization, error } = useOrganizationQuery();
  const renameOrganization = useRenameOrganization();
  return (
    <Screen>
      {organization ? (
        <ScreenContent>
          <Text color="secondary">{strings.account.companyNameHint}</Text>
          <TextSettingForm
            label={strings.account.companyName}
            initialText={organization.name}
            inputProps={{ autoComplete: 'organization' }}
            schema={organizationNameSchema}
            invalidMessage={strings.account.companyNameInvalid}
            onSave={renameOrganization}
            onSaved={navigation.goBack}
          />
        </ScreenContent>
      ) : (
        <QueryFallback error={error} skeleton={<ListSkeleton />} />
      )}
    </Screen>
  );
}
