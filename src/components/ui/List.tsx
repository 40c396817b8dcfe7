import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../../theme/tones';
import { CARD_CLASS_NAME } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Text } from './Text';

/** A card of rows with a line between them. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="label" color="secondary" className="pt-2">
          {title}
        </Text>
      ) : null}
      <View className={`${CARD_CLASS_NAME} overflow-hidden`}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

export interface ListRowProps {
  title: string;
  detail?: string;
  value?: string;
  /** Drawn after the text, such as a badge. */
  accessory?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  isDisabled?: boolean;
}

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  detail,
  value,
  accessory,
  icon,
  tone = 'neutral',
  onPress,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant={icon ? 'bodyStrong' : 'body'}>{title}</Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="secondary" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {accessory}
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-muted ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
    >
      {content}
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
