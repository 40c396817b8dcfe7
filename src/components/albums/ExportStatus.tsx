import type { ReactElement } from 'react';

import type { MediaExport } from '../../hooks/useMediaExport';
import { strings } from '../../locales/en';
import { hasErrorCode } from '../../services/serviceError';
import { PhotoAccessNotice } from '../layout/PhotoAccessNotice';
import { ErrorNotice, Notice } from '../ui/Notice';

/** Says how saving or sharing is going, or how it ended. */
export function ExportStatus({ mediaExport }: { mediaExport: MediaExport }): ReactElement | null {
  const { error, savedCount, runningKind } = mediaExport;
  if (hasErrorCode(error, 'photoAccessDenied')) {
    return <PhotoAccessNotice message={strings.gallery.saveDenied} />;
  }
  if (error || savedCount === 0) return <ErrorNotice error={error} />;
  return runningKind ? (
    <Notice tone="primary" icon="download" title={strings.gallery.saving(savedCount)} />
  ) : (
    <Notice tone="success" icon="checkmark-circle" title={strings.gallery.saved(savedCount)} />
  );
}
