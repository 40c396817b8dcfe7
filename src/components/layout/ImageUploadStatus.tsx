import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsAppOffline } from '../../hooks/useConnection';
import type { ImageUpload } from '../../hooks/useImages';
import { strings } from '../../locales/en';
import { hasErrorCode } from '../../services/serviceError';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { PhotoAccessNotice } from './PhotoAccessNotice';

/** Says why an image is missing, and offers the way forward. */
export function ImageUploadStatus({ upload }: { upload: ImageUpload }): ReactElement | null {
  const isOffline = useIsAppOffline();
  if (upload.isBusy) return null;

  if (hasErrorCode(upload.pickError, 'photoAccessDenied')) {
    return <PhotoAccessNotice message={strings.images.deniedMessage} />;
  }
  if (upload.pickError || !upload.hasUploadFailed) return <ErrorNotice error={upload.pickError} />;
  return (
    <View className="gap-2">
      <Notice
        tone="danger"
        icon="cloud-upload"
        title={strings.images.failed}
        message={strings.images.failedMessage}
      />
      <Button
        variant="secondary"
        icon="refresh"
        label={strings.common.retry}
        isDisabled={isOffline}
        onPress={upload.retryUpload}
      />
    </View>
  );
}
