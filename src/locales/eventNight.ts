import type { CommandType, ControlCommandType, ReadinessCheck } from '@boothline/domain';

import type { BulkOutcome } from '../services/bulk/bulkResults';

const COMMAND_VERBS: Record<ControlCommandType, string> = {
  start: 'Start',
  stop: 'Stop',
  restart: 'Restart',
  shutdown: 'Shut down',
};

function formatBoothCount(count: number): string {
  return count === 1 ? '1 booth' : `${count} booths`;
}

const UPDATE_ADVICE =
  'The booth hasn’t reported this. If it stays so while the booth is online, update Boothline on its PC.';
const PRINTER_ADVICE = 'Switch the printer on, and choose it on the booth’s setup page.';

export const eventNightStrings = {
  readiness: {
    title: 'Readiness',
    ready: 'Ready',
    unknown: 'Unknown',
    toFix: (count: number): string => `${count} to fix`,
    fix: 'Fix',
    fixed: 'That’s sorted.',
    schedule: { passed: 'Schedule received', failed: 'Schedule not received' },
    template: {
      passed: 'Template delivered',
      failed: 'Template not delivered',
      none: 'No template to deliver',
      kept: (name: string): string => `No template chosen, so the booth keeps “${name}”`,
    },
    printerHealthy: 'Printer healthy',
    prints: (remaining: string, expected: string): string =>
      `${remaining} prints left, about ${expected} needed`,
    spareRoll: 'Pack a spare roll',
    disk: {
      passed: (gigabytes: string): string => `${gigabytes} GB free on disk`,
      failed: (gigabytes: string): string => `Only ${gigabytes} GB free on disk`,
    },
    noUploads: 'No uploads waiting',
    unknownLines: {
      schedule: 'Schedule not confirmed',
      template: 'Template not checked',
      printer: 'Printer not reported',
      prints: 'Prints left unknown',
      disk: 'Disk space not reported',
      uploads: 'Uploads not reported',
    } satisfies Record<ReadinessCheck, string>,
    advice: {
      schedule: 'Without it, the booth won’t unlock or upload for this event.',
      template: 'The booth keeps its old design until the template arrives.',
      printer: 'Check the printer.',
      prints: 'Load a fresh roll before you leave. Keep this one for a shorter event.',
      disk: 'Move photos of finished events off the booth PC once their albums are complete.',
      uploads: 'Leave the booth on and online until its files have uploaded.',
    } satisfies Record<ReadinessCheck, string>,
    unknownAdvice: {
      schedule: 'Send the schedule again, and the booth confirms it.',
      template: 'Your templates load when your phone is back online.',
      printer: PRINTER_ADVICE,
      prints: `${PRINTER_ADVICE} If it doesn’t count its prints, check the roll yourself.`,
      disk: UPDATE_ADVICE,
      uploads: UPDATE_ADVICE,
    } satisfies Record<ReadinessCheck, string>,
    offlineTitle: (boothName: string): string => `${boothName} is offline`,
    offlineMessage: 'Switch it on and connect it. It catches up by itself.',
    resend: 'Send again',
    unloadedRate: {
      line: 'Prints needed not checked',
      advice: 'Your usual print rate hasn’t loaded. Check your phone’s connection.',
    },
    usualRate: (rate: number): string => `Prints are planned at your usual ${rate} an hour.`,
    assumedRate: (rate: number): string =>
      `Prints are planned at ${rate} an hour until your own events give a rate.`,
  },

  overtime: {
    title: 'Overtime',
    add: (minutes: number): string => `+${minutes} min`,
    done: (time: string): string => `Extended until ${time}`,
    waiting: (time: string, boothNames: string): string =>
      `Extended until ${time}. Not yet received by ${boothNames}.`,
  },

  bulk: {
    select: 'Select booths',
    selectAll: (count: number): string => `Select all ${count}`,
    tooMany: (maxCount: number): string => `Select up to ${maxCount} booths at a time.`,
    command: 'Control',
    message: 'Message',
    template: 'Template',
    allBooths: 'All booths of this event',
    commandTitle: (count: number): string => `Control ${formatBoothCount(count)}`,
    messageTitle: (count: number): string => `Message ${formatBoothCount(count)}`,
    onlineCount: (onlineCount: number, count: number): string =>
      `${onlineCount} of ${formatBoothCount(count)} online`,
    confirm: (type: ControlCommandType, count: number): string =>
      `${COMMAND_VERBS[type]} ${formatBoothCount(count)}`,
    consequences: {
      start: 'Their booth software opens. A locked booth stays locked.',
      stop: 'Their booth software closes, even in the middle of a guest’s photos.',
      restart: 'The PCs reboot and open the booth software again. Guests wait a few minutes.',
      shutdown: 'The PCs turn off. Someone has to press each power button to turn them back on.',
    } satisfies Record<ControlCommandType, string>,
    outcomes: {
      done: 'done',
      waiting: 'waiting',
      skipped: 'skipped',
      failed: 'failed',
    } satisfies Record<BulkOutcome, string>,
    sending: 'Sending…',
    pending: 'Pending…',
    done: 'Done',
    unconfirmed: 'The result appears when your phone is back online',
    unloadedResults: 'Couldn’t load the results. Pull down to try again.',
    skippedOffline: 'Skipped: booth offline',
    messageQueued: 'Booth offline. It shows the message if it’s back within an hour.',
    retry: 'Retry failed booths',
  },

  activity: {
    title: 'Activity',
    showAll: 'All activity',
    empty: { title: 'Nothing yet', message: 'Commands and alerts for this booth are listed here.' },
    command: (name: string, author: string): string => `${name} by ${author}`,
    commandNames: {
      ...COMMAND_VERBS,
      sendTemplate: 'Template sent',
      lockRefresh: 'Settings sent',
      pinShutdown: 'Shut down with the PIN',
    } satisfies Record<CommandType, string>,
    atBooth: 'At the booth',
    templateWithdrawn: 'Replaced or deleted before the booth confirmed it',
    you: 'you',
    teamMember: 'a team member',
    formerMember: 'a former team member',
  },
};
