import { TEMPLATE_NAME_MAX_LENGTH } from '@boothline/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Action } from '../../hooks/useAction';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useDraftStore } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { createDraftIdentity } from '../../services/templates/draft';
import type { TemplateItem } from '../../services/templates/templateItems';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup, ListRow } from '../ui/List';

interface TemplateActionsProps {
  item: TemplateItem;
  /** Belongs to the screen, which outlives the template and leaves once it is deleted. */
  deleteTemplate: Action<TemplateItem>;
}

/** The owner's Rename, Duplicate, Discard changes and Delete. */
export function TemplateActions({ item, deleteTemplate }: TemplateActionsProps): ReactElement {
  const navigation = useNavigation();
  const drafts = useDraftStore();
  const isOffline = useIsAppOffline();
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);
  const [copyIdentity] = useState(() => createDraftIdentity());
  const text = strings.templates;
  // A request in flight cannot be taken back.
  const isSaving = item.status === 'pending' && !isOffline;

  function duplicateTemplate(): void {
    const name = item.name.slice(0, TEMPLATE_NAME_MAX_LENGTH - text.copySuffix.length).trim();
    drafts.requestSave(copyIdentity, { name: name + text.copySuffix, layout: item.layout });
    navigation.dispatch(
      StackActions.replace('TemplateDetail', { templateId: copyIdentity.templateId }),
    );
  }

  function closeConfirmation(): void {
    setConfirmation(null);
    deleteTemplate.reset();
  }

  return (
    <>
      <ListGroup title={text.manage}>
        <ListRow
          icon="text"
          tone="primary"
          title={text.rename}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('RenameTemplate', { templateId: item.id })}
        />
        <ListRow icon="copy" tone="primary" title={text.duplicate} onPress={duplicateTemplate} />
        {item.draft && item.saved && (
          <ListRow
            icon="arrow-undo"
            tone="warning"
            title={text.discardDraft}
            isDisabled={isSaving}
            onPress={() => setConfirmation('discard')}
          />
        )}
        <ListRow
          icon="trash"
          tone="danger"
          title={text.delete}
          isDisabled={isSaving || (isOffline && item.saved !== null)}
          onPress={() => setConfirmation('delete')}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={confirmation === 'discard'}
        icon="arrow-undo"
        title={text.discardTitle(item.name)}
        message={text.discardMessage}
        confirmLabel={text.discardDraft}
        isDestructive
        onConfirm={() => {
          drafts.discardDraft(item.id);
          closeConfirmation();
        }}
        onClose={closeConfirmation}
      />
      <ConfirmSheet
        isOpen={confirmation === 'delete'}
        icon="trash"
        title={text.deleteTitle(item.name)}
        message={item.saved ? text.deleteMessage : text.deleteDraftMessage}
        confirmLabel={text.delete}
        isDestructive
        isLoading={deleteTemplate.isRunning}
        error={deleteTemplate.error}
        onConfirm={() => deleteTemplate.run(item, navigation.goBack)}
        onClose={closeConfirmation}
      />
    </>
  );
}
