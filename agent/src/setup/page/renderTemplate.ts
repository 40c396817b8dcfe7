import type { SetupStatus } from '../setupProtocol';
import { renderBadge, setText } from './dom';

function describeTemplate({ name, slots }: NonNullable<SetupStatus['template']>): string {
  const photos = slots.map(
    ({ x, y, width, height }, index) => `Photo ${index + 1}: X ${x}, Y ${y}, ${width} × ${height}.`,
  );
  return [`${name}.`, ...photos].join(' ');
}

export function renderTemplate({ template, overlayPath }: SetupStatus): void {
  renderBadge('template-state', template ? ['Ready', 'success'] : ['None yet', 'neutral']);
  setText(
    'template-summary',
    template ? describeTemplate(template) : 'Send one from the Templates tab of the Boothline app.',
  );
  setText('overlay-path', overlayPath);
}
