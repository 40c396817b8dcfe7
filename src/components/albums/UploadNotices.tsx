import { REPORTED_REFUSAL_MAX_COUNT } from '@boothline/domain';
import type { ReactElement } from 'react';

import { useUploadStatus } from '../../hooks/useBooth';
import { strings } from '../../locales/en';
import { GuideLink } from '../help/GuideLink';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';

/** Says how many files the booths have yet to upload, and nothing if there are none. */
export function WaitingUploads({ boothIds }: { boothIds: string[] }): ReactElement | null {
  const { waitingCount } = useUploadStatus(boothIds);
  if (waitingCount === 0) return null;
  return <StatusLine text={strings.uploads.waiting(waitingCount)} isDone={false} />;
}

export function UploadShutdownWarning({ boothIds }: { boothIds: string[] }): ReactElement | null {
  const { waitingCount } = useUploadStatus(boothIds);
  if (waitingCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload"
      title={strings.uploads.waiting(waitingCount)}
      message={strings.uploads.shutdownWarning}
    />
  );
}

/** Names the latest files that the booths cannot upload, and why. */
export function RefusedUploads({ boothIds }: { boothIds: string[] }): ReactElement | null {
  const { refusedCount, refusedFiles } = useUploadStatus(boothIds);
  if (refusedCount === 0) return null;
  const lines = refusedFiles
    .slice(0, REPORTED_REFUSAL_MAX_COUNT)
    .map(({ fileName, reason }) => `${fileName}: ${strings.uploads.reasons[reason]}`);
  return (
    <>
      <Notice
        tone="warning"
        icon="cloud-upload"
        title={strings.uploads.refused(refusedCount)}
        message={lines.join('\n')}
      />
      <GuideLink topic="refusedUploads" isInline />
    </>
  );
}
