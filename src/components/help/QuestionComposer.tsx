import { QUESTION_MAX_LENGTH, questionSchema } from '@boothline/domain';
import type { ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { FONT_FAMILIES } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { FieldError } from '../ui/TextField';

const text = strings.assistant;

interface QuestionComposerProps {
  draft: string;
  canSend: boolean;
  onDraftChange(draft: string): void;
  onSend(question: string): void;
}

export function QuestionComposer({
  draft,
  canSend,
  onDraftChange,
  onSend,
}: QuestionComposerProps): ReactElement {
  const palette = usePalette();
  const isOffline = useIsAppOffline();
  const question = questionSchema.safeParse(draft).data;
  const excess = draft.trim().length - QUESTION_MAX_LENGTH;
  const isSendable = canSend && question !== undefined;

  function sendQuestion(): void {
    if (!isSendable) return;
    onSend(question);
    onDraftChange('');
  }

  return (
    <View className="gap-1.5 border-t border-border px-5 py-2">
      <FieldError text={excess > 0 ? text.tooLong(excess, QUESTION_MAX_LENGTH) : undefined} />
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label={text.questionLabel}
          placeholder={isOffline ? text.offlinePlaceholder : text.placeholder}
          placeholderTextColor={palette.onMuted}
          value={draft}
          onChangeText={onDraftChange}
          onSubmitEditing={sendQuestion}
          multiline
          numberOfLines={draft === '' ? 1 : undefined}
          submitBehavior="submit"
          enterKeyHint="send"
          maxFontSizeMultiplier={2}
          className="max-h-28 min-h-11 min-w-0 flex-1 rounded-[22px] bg-muted px-4 py-3"
          style={{
            fontFamily: FONT_FAMILIES.regular,
            fontSize: 16,
            color: palette.content,
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
        />
        <Pressable
          role="button"
          aria-label={text.send}
          disabled={!isSendable}
          onPress={sendQuestion}
          className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${isSendable ? 'bg-action' : 'bg-muted'}`}
        >
          <Icon name="arrow-up" color={isSendable ? 'onAction' : 'secondary'} size={22} />
        </Pressable>
      </View>
    </View>
  );
}
