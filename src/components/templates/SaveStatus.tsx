import type { ReactElement } from 'react';

import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { formatError } from '../../locales/format';
import type { TemplateItem } from '../../services/templates/templateItems';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';

/** Says why the server does not have this design yet. */
export function SaveStatus({ item }: { item: TemplateItem }): ReactElement | null {
  const isOffline = useIsAppOffline();
  const text = strings.templates;
  if (item.status === 'saved') return null;
  if (item.status === 'draft')
    return (
      <Notice tone="neutral" icon="create" title={text.draftTitle} message={text.draftMessage} />
    );
  if (item.saveError) {
    const title = formatError(item.saveError);
    return <Notice tone="danger" icon="cloud-upload" title={title} message={text.failedMessage} />;
  }
  if (!isOffline) return <StatusLine text={text.saving} isDone={false} />;
  return (
    <Notice
      tone="primary"
      icon="phone-portrait"
      title={text.waitingTitle}
      message={text.waitingMessage}
    />
  );
}
