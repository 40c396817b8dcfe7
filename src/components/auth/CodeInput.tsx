import { SIGN_IN_CODE_LENGTH } from '@boothline/domain';
import type { ReactElement } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { strings } from '../../locales/en';
import { Text } from '../ui/Text';

function findCode(text: string): string | undefined {
  const groups = text.replace(/(\d)[\s-](?=\d)/g, '$1').match(/\d+/g);
  return groups?.find((group) => group.length === SIGN_IN_CODE_LENGTH);
}

/** Returns the code in typed or pasted text, such as "123 456" or the email's whole subject. */
export function extractCode(text: string, previousCode: string): string {
  // A whole code that is pasted after earlier digits replaces them.
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  return (
    findCode(appendedText) ??
    findCode(text) ??
    text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

/** One box per digit, under a single transparent field that takes typing, paste and autofill. */
export function CodeInput({ code, hasError, onChange, onSubmit }: CodeInputProps): ReactElement {
  function getBorderClassName(index: number): string {
    if (hasError) return 'border-danger';
    return index === code.length ? 'border-primary' : 'border-muted';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-14 flex-1 items-center justify-center rounded-xl border-2 bg-muted ${getBorderClassName(index)}`}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={strings.signIn.codeLabel}
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        onSubmitEditing={() => onSubmit()}
        autoFocus
        // Android offers no Paste in a field whose caret is hidden.
        caretHidden={Platform.OS === 'ios'}
        inputMode="numeric"
        autoComplete="one-time-code"
        className="absolute inset-0 text-transparent"
        // iOS sends no touches, and so offers no Paste, to a view with an opacity of 0.01 or less.
        style={{ opacity: 0.02 }}
      />
    </View>
  );
}
