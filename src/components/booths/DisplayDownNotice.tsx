import type { Booth } from '@boothline/domain';
import type { ReactElement } from 'react';

import { strings } from '../../locales/en';
import { GuideLink } from '../help/GuideLink';
import { Notice } from '../ui/Notice';

/** Warns that the booth cannot show its lock, messages or PIN pad. */
export function DisplayDownNotice({ booth }: { booth: Booth }): ReactElement | null {
  if (!booth.online || !booth.isDisplayDown) return null;
  return (
    <>
      <Notice tone="danger" icon="desktop" {...strings.booth.displayDown} />
      <GuideLink topic="displayDown" isInline />
    </>
  );
}
