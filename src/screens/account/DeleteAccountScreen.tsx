import type { ReactElement } from 'react';

import { DeletionForm } from '../../components/account/DeletionForm';
import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useOrganizationQuery } from '../../hooks/useOrganization';
import { useSession } from '../../hooks/useSession';

export function DeleteAccountScreen(): ReactElement {
  const { role } = useSession();
  const { data: organization, error } = useOrganizationQuery();
  const isOffline = useIsAppOffline();
  return (
    <Screen>
      {organization ? (
        <ScreenContent>
          <DeletionForm
            membership={{ role, organizationName: organization.name }}
            isOffline={isOffline}
          />
        </ScreenContent>
      ) : (
        <QueryFallback error={error} skeleton={<ListSkeleton />} />
      )}
    </Screen>
  );
}
