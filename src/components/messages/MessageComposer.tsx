import { MESSAGE_MAX_LENGTH, messageTextSchema, type ScreenSize } from '@boothline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import type { Action } from '../../hooks/useAction';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useImageUpload } from '../../hooks/useImages';
import { strings } from '../../locales/en';
import { playSuccessHaptic } from '../../services/haptics';
import type { MessageContent } from '../../services/messages/messageService';
import { type MessageColor, messageColors } from '../../theme/palette';
import { DiscardGuard } from '../layout/DiscardGuard';
import { ImageUploadStatus } from '../layout/ImageUploadStatus';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ColorPicker } from './ColorPicker';
import { MessagePreview } from './MessagePreview';

const resolver = zodResolver(z.object({ text: messageTextSchema }));

interface MessageComposerProps {
  /** The size to preview at. Null for 16:9. */
  screen: ScreenSize | null;
  isBoothOffline: boolean;
  send: Action<MessageContent>;
}

export function MessageComposer({
  screen,
  isBoothOffline,
  send,
}: MessageComposerProps): ReactElement {
  const isAppOffline = useIsAppOffline();
  const [color, setColor] = useState<MessageColor>('violet');
  const [imageKey, setImageKey] = useState<string | null>(null);
  const upload = useImageUpload('message', setImageKey);
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { text: '' } });
  const { field, fieldState } = useController({ control, name: 'text' });

  const length = field.value.trim().length;
  const isTooLong = length > MESSAGE_MAX_LENGTH;
  const hasImage = upload.previewUri !== null;

  function removeImage(): void {
    setImageKey(null);
    upload.clearImage();
  }

  function handleSent(): void {
    reset();
    removeImage();
    Keyboard.dismiss();
    playSuccessHaptic();
  }

  function getErrorText(): string | undefined {
    if (isTooLong) return strings.messages.tooLong(length - MESSAGE_MAX_LENGTH, MESSAGE_MAX_LENGTH);
    return fieldState.error && strings.messages.empty;
  }

  const submitForm = handleSubmit(({ text }) =>
    send.run({ text, bgColor: messageColors[color], imageKey }, handleSent),
  );

  return (
    <>
      <MessagePreview
        screen={screen}
        text={field.value}
        bgColor={messageColors[color]}
        imageUri={upload.previewUri}
      />
      <View>
        <TextField
          label={strings.messages.textLabel}
          placeholder={strings.messages.textPlaceholder}
          value={field.value}
          onChangeText={field.onChange}
          errorText={getErrorText()}
          readOnly={send.isRunning}
          multiline
        />
        <View className="flex-row flex-wrap items-center justify-between">
          <Button
            variant="link"
            icon={hasImage ? 'close-circle-outline' : 'image-outline'}
            label={hasImage ? strings.images.remove : strings.images.add}
            isDisabled={isAppOffline && !hasImage}
            isLoading={upload.isBusy}
            onPress={hasImage ? removeImage : upload.pickImage}
          />
          <Text variant="caption" color={isTooLong ? 'danger' : 'secondary'} isTabular>
            {`${length} / ${MESSAGE_MAX_LENGTH}`}
          </Text>
        </View>
      </View>
      <ImageUploadStatus upload={upload} />
      <ColorPicker color={color} onChange={setColor} />
      {isBoothOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={strings.commands.boothOffline}
          message={strings.messages.boothOffline}
        />
      )}
      <ErrorNotice error={send.error} />
      <Button
        icon="send"
        label={strings.messages.send}
        isDisabled={isAppOffline || upload.isBusy || upload.hasUploadFailed}
        isLoading={send.isRunning}
        onPress={submitForm}
      />
      <DiscardGuard hasChanges={length > 0 || hasImage} />
    </>
  );
}
