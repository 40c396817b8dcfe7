import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { useServices } from '../../providers/ServicesProvider';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Explains a denied photo permission, and leads to the phone's settings. */
export function PhotoAccessNotice({ message }: { message: string }): ReactElement {
  const { photoLibrary } = useServices();
  return (
    <View className="gap-2">
      <Notice
        tone="warning"
        icon="images"
        title={strings.errors.byCode.photoAccessDenied}
        message={message}
      />
      <Button
        variant="secondary"
        label={strings.images.openSettings}
        onPress={() => void photoLibrary.openSettings()}
      />
    </View>
  );
}
