import { canSendLayout } from '@boothline/domain';
import type { ReactElement } from 'react';

import { useTemplates } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { ListSkeleton } from '../layout/ListSkeleton';
import { PickerModal } from '../layout/PickerModal';
import { QueryFallback } from '../layout/QueryFallback';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { TemplateRow } from './TemplateRow';

interface TemplatePickerProps {
  selectedId?: string | null;
  onSelect(templateId: string): void;
  onClose(): void;
}

/** Lists the saved templates that a booth can use. It is open while mounted. */
export function TemplatePicker({
  selectedId,
  onSelect,
  onClose,
}: TemplatePickerProps): ReactElement {
  const { items, isLoaded, error } = useTemplates();
  const text = strings.templates;
  const templates = items.flatMap(({ id, saved }) =>
    saved && canSendLayout(saved.layout) ? [{ ...saved, id }] : [],
  );
  return (
    <PickerModal
      title={text.title}
      items={templates}
      emptyState={
        isLoaded ? (
          <EmptyState
            icon="color-palette"
            title={text.emptyTitle}
            message={text.pickerEmptyMessage}
          />
        ) : (
          <QueryFallback error={error} skeleton={<ListSkeleton />} />
        )
      }
      renderRow={({ id, name, layout }) => (
        <TemplateRow
          name={name}
          layout={layout}
          accessory={
            id === selectedId && <Icon name="checkmark-circle" color="primary" size={24} />
          }
          onPress={() => {
            onClose();
            onSelect(id);
          }}
        />
      )}
      onClose={onClose}
    />
  );
}
