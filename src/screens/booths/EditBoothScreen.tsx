import { BOOTH_NAME_MAX_LENGTH, boothNameSchema } from '@boothline/domain';
import { type ReactElement, useEffect, useState } from 'react';

import { BoothLoader } from '../../components/booths/BoothLoader';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { TextSettingForm } from '../../components/layout/TextSettingForm';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/ui/List';
import { useBooth, useDeleteBooth, useSaveBooth } from '../../hooks/useBooth';
import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';

export function EditBoothScreen({ navigation, route }: RootScreenProps<'EditBooth'>): ReactElement {
  const { boothId } = route.params;
  const isOffline = useIsAppOffline();
  const isDeleted = useBooth(boothId).data === null;
  const saveBooth = useSaveBooth(boothId);
  const deleteBooth = useDeleteBooth(boothId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isNameUnsaved, setIsNameUnsaved] = useState(false);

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
            <TextSettingForm
              label={strings.editBooth.nameLabel}
              initialText={booth.name}
              schema={boothNameSchema}
              invalidMessage={strings.editBooth.nameInvalid(BOOTH_NAME_MAX_LENGTH)}
              onSave={(name) => saveBooth({ name })}
              onSaved={navigation.goBack}
              onDirtyChange={setIsNameUnsaved}
            />
            <ListGroup title={strings.editBooth.manage}>
              <ListRow
                icon="link"
                tone="primary"
                title={strings.editBooth.pairAgain}
                detail={
                  isNameUnsaved
                    ? strings.editBooth.saveNameFirst
                    : strings.editBooth.pairAgainDetail
                }
                isDisabled={isOffline || isNameUnsaved}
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
