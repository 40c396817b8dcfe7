import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDraftStore } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Tells of each save that became a copy, or with `templateId` of those that concern it. */
export function ConflictNotices({ templateId }: { templateId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useDraftStore();
  const conflicts = Object.values(useStore(drafts, (state) => state.conflicts)).filter(
    (conflict) => !templateId || [conflict.templateId, conflict.copyId].includes(templateId),
  );
  const text = strings.templates;
  if (conflicts.length === 0) return null;

  return (
    <View>
      {conflicts.map(({ kind, name, copyId }) => (
        <View key={copyId}>
          <Notice
            tone="warning"
            icon="git-branch"
            title={kind === 'changed' ? text.conflictTitle : text.conflictDeletedTitle}
            message={text.conflicts[kind](name)}
          />
          <View className="flex-row flex-wrap justify-end gap-x-2">
            {copyId !== templateId && (
              <Button
                variant="link"
                label={text.openCopy}
                onPress={() =>
                  navigation.dispatch(StackActions.push('TemplateDetail', { templateId: copyId }))
                }
              />
            )}
            <Button
              variant="link"
              label={text.dismiss}
              onPress={() => drafts.dismissConflict(copyId)}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
