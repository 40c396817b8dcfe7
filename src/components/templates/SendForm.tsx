import { canSendLayout, isOnlineStatus, SEND_TEMPLATE_MAX_BOOTH_COUNT } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useIsAppOffline } from '../../hooks/useConnection';
import {
  listBoothsWithOtherSlots,
  type TemplateBooth,
  useTemplateBooths,
} from '../../hooks/useTemplateBooths';
import { useSendTemplate } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { playSuccessHaptic } from '../../services/haptics';
import type { TemplateContent } from '../../services/templates/draft';
import { StatusBadge } from '../booths/BoothStatus';
import { CardList } from '../layout/CardList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { ScreenFooter } from './ScreenFooter';
import { SlotWarningSheet } from './SlotWarningSheet';
import { TemplateRow } from './TemplateRow';

const text = strings.templateDelivery;

function getBoothDetail({ status, current }: TemplateBooth): string {
  if (!isOnlineStatus(status)) return text.offlineBooth;
  return current ? text.currentTemplate(current.name) : text.noTemplate;
}

interface SendFormProps {
  templateId: string;
  template: TemplateContent;
  initialBoothIds: string[];
  onSent(): void;
}

export function SendForm({
  templateId,
  template,
  initialBoothIds,
  onSent,
}: SendFormProps): ReactElement {
  const isOffline = useIsAppOffline();
  const booths = useTemplateBooths();
  const send = useSendTemplate(templateId);
  const [chosenIds, setChosenIds] = useState(initialBoothIds);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const { name, layout } = template;

  if (!canSendLayout(layout))
    return (
      <EmptyState
        icon="camera"
        tone="warning"
        title={text.noSlotTitle}
        message={text.noSlotMessage}
      />
    );
  if (booths.length === 0)
    return <EmptyState icon="camera" title={strings.fleet.emptyTitle} message={text.noBooths} />;

  const chosenBooths = booths.filter(({ id }) => chosenIds.includes(id));
  const isAllChosen = chosenBooths.length === booths.length;
  const hasTooMany = chosenBooths.length > SEND_TEMPLATE_MAX_BOOTH_COUNT;
  const differingBooths = listBoothsWithOtherSlots(chosenBooths, layout);

  function sendTemplate(): void {
    setIsWarningOpen(false);
    send.run(
      chosenBooths.map(({ id }) => id),
      () => {
        playSuccessHaptic();
        onSent();
      },
    );
  }

  function renderRow(booth: TemplateBooth): ReactElement {
    const isChosen = chosenIds.includes(booth.id);
    return (
      <Pressable
        role="checkbox"
        aria-checked={isChosen}
        onPress={() =>
          setChosenIds(
            isChosen ? chosenIds.filter((id) => id !== booth.id) : [...chosenIds, booth.id],
          )
        }
        className="active:bg-muted"
      >
        <ListRow
          title={booth.name}
          detail={getBoothDetail(booth)}
          accessory={
            <>
              <StatusBadge status={booth.status} />
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                color={isChosen ? 'primary' : 'secondary'}
                size={24}
              />
            </>
          }
        />
      </Pressable>
    );
  }

  const header = (
    <View className="gap-1">
      <ListGroup>
        <TemplateRow name={name} layout={layout} />
      </ListGroup>
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="label" color="secondary">
          {text.booths}
        </Text>
        <Button
          variant="link"
          label={isAllChosen ? text.selectNone : text.selectAll}
          onPress={() => setChosenIds(isAllChosen ? [] : booths.map(({ id }) => id))}
        />
      </View>
    </View>
  );

  return (
    <>
      <CardList items={booths} renderRow={renderRow} ListHeaderComponent={header} />
      <ScreenFooter>
        <FieldError text={hasTooMany ? text.tooMany : undefined} />
        <ErrorNotice error={send.error} />
        <Button
          icon="send"
          label={text.sendTo(chosenBooths.length)}
          isDisabled={isOffline || hasTooMany || chosenBooths.length === 0}
          isLoading={send.isRunning}
          onPress={differingBooths.length > 0 ? () => setIsWarningOpen(true) : sendTemplate}
        />
      </ScreenFooter>
      <SlotWarningSheet
        isOpen={isWarningOpen}
        layout={layout}
        boothNames={differingBooths.map((booth) => booth.name)}
        onConfirm={sendTemplate}
        onClose={() => setIsWarningOpen(false)}
      />
    </>
  );
}
