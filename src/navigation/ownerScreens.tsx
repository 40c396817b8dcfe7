import type { ReactElement } from 'react';

import { strings } from '../locales/en';
import { CompanyNameScreen } from '../screens/account/CompanyNameScreen';
import { TeamScreen } from '../screens/account/TeamScreen';
import { AddBoothScreen } from '../screens/booths/AddBoothScreen';
import { EditBoothScreen } from '../screens/booths/EditBoothScreen';
import {
  AddEventScreen,
  DuplicateEventScreen,
  EditEventScreen,
} from '../screens/events/EventFormScreens';
import { RenameTemplateScreen } from '../screens/templates/RenameTemplateScreen';
import { TemplateEditorScreen } from '../screens/templates/TemplateEditorScreen';
import { TemplateGeneratorScreen } from '../screens/templates/TemplateGeneratorScreen';
import { Stack } from './routes';

/** The stack screens that only the owner can open. */
export function renderOwnerScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen
        name="AddBooth"
        component={AddBoothScreen}
        initialParams={{}}
        options={({ route }) => ({
          title: route.params.boothId ? strings.addBooth.pairAgainTitle : strings.addBooth.title,
        })}
      />
      <Stack.Screen
        name="EditBooth"
        component={EditBoothScreen}
        options={{ title: strings.editBooth.title }}
      />
      <Stack.Screen
        name="CompanyName"
        component={CompanyNameScreen}
        options={{ title: strings.account.companyName }}
      />
      <Stack.Screen name="Team" component={TeamScreen} options={{ title: strings.team.title }} />
      <Stack.Screen
        name="AddEvent"
        component={AddEventScreen}
        options={{ title: strings.eventForm.addTitle }}
      />
      <Stack.Screen
        name="EditEvent"
        component={EditEventScreen}
        options={{ title: strings.eventForm.editTitle }}
      />
      <Stack.Screen
        name="DuplicateEvent"
        component={DuplicateEventScreen}
        options={{ title: strings.eventForm.duplicateTitle }}
      />
      <Stack.Screen
        name="TemplateGenerator"
        component={TemplateGeneratorScreen}
        options={{ title: strings.generator.title }}
      />
      <Stack.Screen
        name="RenameTemplate"
        component={RenameTemplateScreen}
        options={{ title: strings.templates.rename }}
      />
      {/* A drag on the canvas must not start iOS's back swipe. */}
      <Stack.Screen
        name="TemplateEditor"
        component={TemplateEditorScreen}
        options={{ title: '', gestureEnabled: false }}
      />
    </Stack.Group>
  );
}
