import {
  findUnsupportedText,
  generateLayout,
  type StandardSlotLayoutId,
  templateNameSchema,
  type TemplateStyleId,
} from '@boothline/domain';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DiscardGuard } from '../../components/layout/DiscardGuard';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { type Caption, CaptionStep } from '../../components/templates/generator/CaptionStep';
import { StepHeader } from '../../components/templates/generator/StepHeader';
import { StyleStep } from '../../components/templates/generator/StyleStep';
import { PrintPreview } from '../../components/templates/PrintPreview';
import { ScreenFooter } from '../../components/templates/ScreenFooter';
import { SlotLayoutPicker } from '../../components/templates/SlotLayoutPicker';
import { Button } from '../../components/ui/Button';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useDraftStore } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { formatWallDate } from '../../locales/formatEvent';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { toDay } from '../../services/events/eventDays';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { createDraftIdentity } from '../../services/templates/draft';

const STEPS = ['layout', 'style', 'caption'] as const;
/** The height that the headers, the controls and the footer leave to the preview, at most. */
const CHROME_HEIGHT = { layout: 480, caption: 570 };
const PREVIEW_MIN_HEIGHT = 180;

export function TemplateGeneratorScreen({
  navigation,
}: RootScreenProps<'TemplateGenerator'>): ReactElement {
  const { deviceClock } = useServices();
  const drafts = useDraftStore();
  const previewWidth = useColumnWidth(1);
  const windowHeight = useWindowDimensions().height;
  const [identity] = useState(() => createDraftIdentity());
  const [stepIndex, setStepIndex] = useState(0);
  const [slotLayoutId, setSlotLayoutId] = useState<StandardSlotLayoutId>('strip3');
  const [styleId, setStyleId] = useState<TemplateStyleId>('ivory');
  const [caption, setCaption] = useState<Caption>(() => ({
    title: '',
    date: toDay(deviceClock.now()),
    hasDate: true,
  }));
  const [status, setStatus] = useState<'editing' | 'refused' | 'created'>('editing');
  const text = strings.generator;
  const step = STEPS[stepIndex] ?? 'layout';

  const name = templateNameSchema.safeParse(caption.title).data;
  const subtitle = caption.hasDate ? formatWallDate(caption.date, 'd MMMM yyyy') : '';
  const choices = useMemo(
    () => ({ slotLayoutId, styleId, title: name ?? text.sampleTitle, subtitle }),
    [slotLayoutId, styleId, name, text, subtitle],
  );
  const layout = useMemo(() => generateLayout(choices), [choices]);
  const unsupported = findUnsupportedText(layout);
  const missingTitleError = status === 'refused' && !name ? text.titleInvalid : undefined;

  function createTemplate(): void {
    if (!name || unsupported) {
      playErrorHaptic();
      return setStatus('refused');
    }
    drafts.requestSave(identity, { name, layout });
    playSuccessHaptic();
    setStatus('created');
  }

  // Waits for the render that lifts the DiscardGuard.
  useEffect(() => {
    if (status === 'created')
      navigation.replace('TemplateDetail', { templateId: identity.templateId });
  }, [navigation, status, identity]);

  return (
    <Screen>
      <StepHeader stepIndex={stepIndex} />
      <View key={step} className="flex-1">
        <ScreenContent>
          {step !== 'style' && (
            <View
              accessible
              role="img"
              aria-label={strings.templates.preview(choices.title)}
              className="overflow-hidden rounded-2xl bg-surface"
            >
              <PrintPreview
                layout={layout}
                width={previewWidth}
                height={Math.max(PREVIEW_MIN_HEIGHT, windowHeight - CHROME_HEIGHT[step])}
              />
            </View>
          )}
          {step === 'layout' && (
            <SlotLayoutPicker
              format={layout.format}
              selectedId={slotLayoutId}
              onSelect={setSlotLayoutId}
            />
          )}
          {step === 'style' && <StyleStep choices={choices} onSelect={setStyleId} />}
          {step === 'caption' && (
            <CaptionStep
              caption={caption}
              errorText={
                unsupported
                  ? strings.editor.unsupportedInStyle(unsupported.characters)
                  : missingTitleError
              }
              onChange={setCaption}
            />
          )}
        </ScreenContent>
      </View>
      <ScreenFooter>
        <View className="flex-row gap-3">
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={text.back}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
          <View className="flex-1">
            {step === 'caption' ? (
              <Button icon="sparkles" label={text.finish} onPress={createTemplate} />
            ) : (
              <Button label={text.next} onPress={() => setStepIndex(stepIndex + 1)} />
            )}
          </View>
        </View>
      </ScreenFooter>
      <DiscardGuard hasChanges={caption.title !== '' && status !== 'created'} />
    </Screen>
  );
}
