import { templateNameSchema } from '@boothline/domain';
import type { ReactElement } from 'react';

import { Screen, ScreenContent } from '../../components/layout/Screen';
import { TextSettingForm } from '../../components/layout/TextSettingForm';
import { TemplateLoader } from '../../components/templates/TemplateLoader';
import { useDraftStore } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';
import { getDraftIdentity, type TemplateItem } from '../../services/templates/templateItems';

export function RenameTemplateScreen({
  navigation,
  route,
}: RootScreenProps<'RenameTemplate'>): ReactElement {
  const drafts = useDraftStore();

  /** A new name does not publish unsaved changes: it waits with them. */
  async function renameTemplate(item: TemplateItem, name: string): Promise<void> {
    const applyName =
      item.status === 'draft' || item.status === 'failed' ? drafts.editDraft : drafts.requestSave;
    applyName(getDraftIdentity(item), { name, layout: item.layout });
  }

  return (
    <Screen>
      <TemplateLoader templateId={route.params.templateId}>
        {(item) => (
          <ScreenContent>
            <TextSettingForm
              label={strings.templates.name}
              initialText={item.name}
              inputProps={{ autoFocus: true }}
              schema={templateNameSchema}
              invalidMessage={strings.templates.nameInvalid}
              onSave={(name) => renameTemplate(item, name)}
              onSaved={navigation.goBack}
            />
          </ScreenContent>
        )}
      </TemplateLoader>
    </Screen>
  );
}
