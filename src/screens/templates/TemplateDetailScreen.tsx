import { canSendLayout } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen, ScreenContent } from '../../components/layout/Screen';
import { ConflictNotices } from '../../components/templates/ConflictNotices';
import { PrintPreview } from '../../components/templates/PrintPreview';
import { SaveStatus } from '../../components/templates/SaveStatus';
import { SlotTable } from '../../components/templates/SlotTable';
import { TemplateActions } from '../../components/templates/TemplateActions';
import { TemplateDeliveries } from '../../components/templates/TemplateDeliveries';
import { TemplateLoader } from '../../components/templates/TemplateLoader';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { useDeleteTemplate, useDraftStore } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { formatLayoutSummary } from '../../locales/formatTemplate';
import type { RootScreenProps } from '../../navigation/routes';
import type { TemplateItem } from '../../services/templates/templateItems';

const PREVIEW_SCREEN_SHARE = 0.42;

function TemplateSummary({ item: { name, layout } }: { item: TemplateItem }): ReactElement {
  const width = useColumnWidth(1);
  const maxHeight = useWindowDimensions().height * PREVIEW_SCREEN_SHARE;
  const height = layout.format === '4x6Landscape' ? Math.min(maxHeight, width * 0.72) : maxHeight;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={strings.templates.preview(name)}
        className="overflow-hidden rounded-2xl bg-surface"
      >
        <PrintPreview layout={layout} width={width} height={height} padding={20} />
      </View>
      <View>
        <Text role="heading" variant="figure">
          {name}
        </Text>
        <Text color="secondary">{formatLayoutSummary(layout)}</Text>
      </View>
    </>
  );
}

/** Send once the server has the design. Until then, Save or Retry. */
function MainButton({ item }: { item: TemplateItem }): ReactElement {
  const navigation = useNavigation();
  const drafts = useDraftStore();
  const isOffline = useIsAppOffline();
  const { draft, status } = item;

  if (draft && status !== 'pending') {
    return (
      <Button
        icon={status === 'failed' ? 'refresh' : 'checkmark'}
        label={status === 'failed' ? strings.common.retry : strings.templates.saveDraft}
        onPress={() => drafts.requestSave(draft, draft.content)}
      />
    );
  }
  return (
    <Button
      icon="send"
      label={strings.templateDelivery.send}
      isDisabled={isOffline || status !== 'saved' || !canSendLayout(item.layout)}
      onPress={() => navigation.navigate('SendTemplate', { templateId: item.id })}
    />
  );
}

export function TemplateDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TemplateDetail'>): ReactElement {
  const { templateId } = route.params;
  const isOwner = useIsOwner();
  const deleteTemplate = useDeleteTemplate();
  const text = strings.templateDelivery;

  return (
    <Screen>
      <TemplateLoader templateId={templateId}>
        {(item) => (
          <ScreenContent>
            <ConflictNotices templateId={templateId} />
            <TemplateSummary item={item} />
            <SaveStatus item={item} />
            {!canSendLayout(item.layout) && (
              <Notice
                tone="warning"
                icon="camera"
                title={text.noSlotTitle}
                message={text.noSlotMessage}
              />
            )}
            <View className="flex-row flex-wrap gap-3">
              <View className="grow">
                <MainButton item={item} />
              </View>
              {isOwner && (
                <Button
                  variant="secondary"
                  icon="create-outline"
                  label={strings.templates.edit}
                  onPress={() => navigation.navigate('TemplateEditor', { templateId })}
                />
              )}
            </View>
            {item.saved && <TemplateDeliveries templateId={templateId} />}
            {canSendLayout(item.layout) && (
              <ListGroup title={text.positions}>
                <View className="p-4">
                  <SlotTable layout={item.layout} />
                </View>
              </ListGroup>
            )}
            {isOwner && <TemplateActions item={item} deleteTemplate={deleteTemplate} />}
          </ScreenContent>
        )}
      </TemplateLoader>
    </Screen>
  );
}
