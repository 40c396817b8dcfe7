import type { Booth } from '@boothline/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useSaveBooth } from '../../hooks/useBooth';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useImageUpload, useImageUrl } from '../../hooks/useImages';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { palettes } from '../../theme/palette';
import { ScreenPreview } from '../booths/ScreenPreview';
import { ImageUploadStatus } from '../layout/ImageUploadStatus';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** The lock screen's preview, with the owner's buttons to choose and remove its image. */
export function LockImage({ booth }: { booth: WithId<Booth> }): ReactElement {
  const { lockImageKey, screen } = booth;
  const isOwner = useIsOwner();
  const isOffline = useIsAppOffline();
  const saveBooth = useSaveBooth(booth.id);
  const upload = useImageUpload('lock', (key) => saveBooth({ lockImageKey: key }));
  const removeImage = useAction(() => saveBooth({ lockImageKey: null }));
  const storedUrl = useImageUrl(lockImageKey);

  const localSource =
    upload.previewUri !== null && !upload.hasUploadFailed ? { uri: upload.previewUri } : null;
  const storedSource =
    storedUrl && lockImageKey ? { uri: storedUrl, cacheKey: lockImageKey } : null;
  const source = localSource ?? storedSource;

  return (
    <>
      <ScreenPreview
        screen={screen}
        label={strings.lock.preview}
        backgroundColor={palettes.dark.surface}
      >
        <View className="flex-1 items-center justify-center gap-2 p-3">
          <Icon name={lockImageKey ? 'image' : 'lock-closed'} color="brand" size={28} />
          <Text variant="captionStrong" color="onAction" className="text-center">
            {lockImageKey ? strings.lock.customImage : strings.lock.defaultImage}
          </Text>
        </View>
        {source && (
          <Image
            source={source}
            contentFit="cover"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </ScreenPreview>
      <Text variant="caption" color="secondary" className="text-center">
        {screen ? strings.lock.screenSize(screen.width, screen.height) : strings.lock.unknownScreen}
      </Text>
      {isOwner && (
        <View className="flex-row flex-wrap gap-3">
          <View className="grow">
            <Button
              variant="secondary"
              icon="image-outline"
              label={lockImageKey ? strings.images.change : strings.images.choose}
              isDisabled={isOffline}
              isLoading={upload.isBusy}
              onPress={upload.pickImage}
            />
          </View>
          {lockImageKey !== null && (
            <Button
              variant="secondary"
              label={strings.images.remove}
              isDisabled={isOffline || upload.isBusy}
              isLoading={removeImage.isRunning}
              onPress={() => removeImage.run(undefined, upload.clearImage)}
            />
          )}
        </View>
      )}
      <ImageUploadStatus upload={upload} />
      <ErrorNotice error={removeImage.error} />
    </>
  );
}
