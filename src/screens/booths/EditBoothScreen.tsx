import { type ReactElement, useEffect, useState } from 'react';

import { BoothLoader } from '../../components/booths/BoothLoader';
import { BoothNameForm } from '../../components/booths/BoothNameForm';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/ui/List';
import { useBooth, useDeleteBooth } from '../../hooks/useBooth';
import { useIsOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';

export function EditBoothScreen({ navigation, route }: RootScreenProps<'EditBooth'>): ReactElement {
  const { boothId } = route.params;
  const isOffline = useIsOffline();
  const isDeleted = useBooth(boothId).data === null;
  const deleteBooth = useDeleteBooth(boothId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  useEffect(() => {
    if (isDeleted) navigation.popToTop();
  }, [navigation, isDeleted]);

  function closeConfirmation(): void {
    setIsConfirmingDelete(false);
    deleteBooth.reset();
  }

  return (
    <Screen>
      <BoothLoader boothId={boothId}>
        {(booth) => (
          <ScreenContent>
            <BoothNameForm booth={booth} onSaved={navigation.goBack} />
            <ListGroup title={strings.editBooth.manage}>
              <ListRow
                icon="link"
                tone="primary"
                title={strings.editBooth.pairAgain}
                detail={strings.editBooth.pairAgainDetail}
                isDisabled={isOffline}
                onPress={() => navigation.navigate('AddBooth', { boothId })}
              />
              <ListRow
                icon="trash"
                tone="danger"
                title={strings.editBooth.delete}
                detail={strings.editBooth.deleteDetail}
                isDisabled={isOffline}
                onPress={() => setIsConfirmingDelete(true)}
              />
            </ListGroup>
            <ConfirmSheet
              isOpen={isConfirmingDelete}
              icon="trash"
              title={strings.editBooth.deleteTitle(booth.name)}
              message={strings.editBooth.deleteMessage}
              confirmLabel={strings.editBooth.delete}
              isDestructive
              isLoading={deleteBooth.isRunning}
              error={deleteBooth.error}
              onConfirm={deleteBooth.run}
              onClose={closeConfirmation}
            />
          </ScreenContent>
        )}
      </BoothLoader>
    </Screen>
  );
}
