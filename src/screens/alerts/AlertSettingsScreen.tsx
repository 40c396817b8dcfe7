import { ALERT_TYPES, type AlertPrefs } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ALERT_STYLES } from '../../components/alerts/alertStyles';
import { PushPrompt } from '../../components/alerts/PushPrompt';
import { ThresholdCard } from '../../components/alerts/ThresholdCard';
import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SettingSwitch } from '../../components/layout/SettingSwitch';
import { ListGroup, ListRow } from '../../components/ui/List';
import { useAlertPrefs, useSaveAlertPrefs } from '../../hooks/useAlertPrefs';
import { useBoothNames } from '../../hooks/useFleet';
import { strings } from '../../locales/en';

function AlertSettings({ prefs }: { prefs: AlertPrefs }): ReactElement {
  const navigation = useNavigation();
  const savePrefs = useSaveAlertPrefs();
  const mutedIds = new Set(prefs.mutedBoothIds);
  const mutedCount = useBoothNames().filter((booth) => mutedIds.has(booth.id)).length;

  return (
    <ScreenContent>
      <PushPrompt />
      <ListGroup title={strings.alertSettings.types}>
        {ALERT_TYPES.map((type) => (
          <SettingSwitch
            key={type}
            {...ALERT_STYLES[type]}
            {...strings.alertSettings.byType[type]}
            isOn={prefs[type]}
            onSave={(isOn) => savePrefs({ [type]: isOn })}
          />
        ))}
      </ListGroup>
      <ThresholdCard thresholdPct={prefs.thresholdPct} />
      <ListGroup>
        <ListRow
          icon="notifications-off"
          title={strings.alertSettings.mutedBooths}
          value={mutedCount > 0 ? String(mutedCount) : strings.common.none}
          onPress={() => navigation.navigate('MutedBooths')}
        />
      </ListGroup>
    </ScreenContent>
  );
}

export function AlertSettingsScreen(): ReactElement {
  const { data: prefs, error } = useAlertPrefs();
  return (
    <Screen>
      {prefs && !error ? (
        <AlertSettings prefs={prefs} />
      ) : (
        <QueryFallback error={error} skeleton={<ListSkeleton />} />
      )}
    </Screen>
  );
}
