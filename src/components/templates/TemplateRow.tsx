import type { Layout } from '@boothline/domain';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatLayoutSummary } from '../../locales/formatTemplate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PrintPreview } from './PrintPreview';

const THUMBNAIL_SIZE = 64;

interface TemplateRowProps {
  name: string;
  layout: Layout;
  /** Replaces the size and photo count. */
  detail?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress?(): void;
}

/** A list row with a template's thumbnail. */
export function TemplateRow({
  name,
  layout,
  detail,
  accessory,
  onPress,
}: TemplateRowProps): ReactElement {
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      <View className="overflow-hidden rounded-xl">
        <PrintPreview layout={layout} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} padding={6} />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {detail ?? formatLayoutSummary(layout)}
        </Text>
      </View>
      {accessory ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </Pressable>
  );
}
