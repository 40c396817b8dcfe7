import type { AlertPushData } from '@boothline/domain';

import { type Group, groupBy } from '../groupBy';
import type { RaisedAlert } from './raiseAlert';

/** A user gets one summary instead of more offline pushes than this at once. */
export const MAX_SEPARATE_OFFLINE_PUSHES = 3;
const SUMMARY_NAME_COUNT = 3;

export interface AlertPush {
  userId: string;
  title: string;
  body: string;
  data: AlertPushData;
}

function composeSinglePush({ id, userId, boothId, title, message }: RaisedAlert): AlertPush {
  return { userId, title, body: message, data: { boothId, alertIds: [id] } };
}

function composeMediaPush(paper: RaisedAlert, ribbon: RaisedAlert): AlertPush {
  const isSameLevel = paper.message === ribbon.message;
  return {
    userId: paper.userId,
    title: `${paper.boothName}: paper and ribbon low`,
    body: isSameLevel ? paper.message : `Paper ${paper.message}\nRibbon ${ribbon.message}`,
    data: { boothId: paper.boothId, alertIds: [paper.id, ribbon.id] },
  };
}

/** A tap opens the first booth, and leaves the alerts of the others unread. */
function composeOfflineSummary(alerts: Group<RaisedAlert>): AlertPush {
  const names = alerts.slice(0, SUMMARY_NAME_COUNT).map(({ boothName }) => boothName);
  return {
    ...composeSinglePush(alerts[0]),
    title: `${alerts.length} booths are offline`,
    body: `${names.join(', ')} and ${alerts.length - names.length} more`,
  };
}

function composeUserPushes(alerts: Group<RaisedAlert>): AlertPush[] {
  const isSweep = alerts[0].type === 'offline';
  if (isSweep && alerts.length > MAX_SEPARATE_OFFLINE_PUSHES)
    return [composeOfflineSummary(alerts)];

  const paper = alerts.find(({ type }) => type === 'paperLow');
  const ribbon = alerts.find(({ type }) => type === 'ribbonLow');
  if (!paper || !ribbon) return alerts.map(composeSinglePush);
  const otherAlerts = alerts.filter((alert) => alert !== paper && alert !== ribbon);
  return [composeMediaPush(paper, ribbon), ...otherAlerts.map(composeSinglePush)];
}

/** Returns the pushes for the alerts of one heartbeat or of one offline sweep. */
export function composePushes(alerts: RaisedAlert[]): AlertPush[] {
  const unmutedAlerts = alerts.filter(({ isMuted }) => !isMuted);
  return groupBy(unmutedAlerts, ({ userId }) => userId).flatMap(composeUserPushes);
}
