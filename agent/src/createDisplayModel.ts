import { findCurrentOrNextEvent } from '@boothline/domain';

import type { DisplayContent, DisplayModel, PinOutcome } from './display/displayModel';
import type { Logger } from './logger';
import type { BoothServices } from './openBoothServices';
import { enterPin } from './pin/enterPin';
import type { PowerSequence } from './power/powerSequence';

interface DisplayModelDependencies extends BoothServices {
  power: PowerSequence;
  setupUrl: string;
  logger: Logger;
}

export function createDisplayModel(dependencies: DisplayModelDependencies): DisplayModel {
  const { serverClock, config, images, lock, pins, messages, counter, screen, booth, guestbook } =
    dependencies;
  const isShuttingDown = (): boolean => booth.getState() === 'offline';
  const getCachedKey = (imageKey: string | null): string | null =>
    imageKey !== null && images.hasImage(imageKey) ? imageKey : null;

  function getLock(): DisplayContent['lock'] {
    const cached = config.get();
    if (!cached || !lock.isLocked()) return null;
    const event = findCurrentOrNextEvent(cached.events, serverClock.now());
    return {
      imageKey: getCachedKey(cached.lockImageKey) ?? getCachedKey(cached.previousLockImageKey),
      nextEvent: event && { name: event.name, startsAt: event.startsAt, timeZone: event.timeZone },
    };
  }

  function getMessage(): DisplayContent['message'] {
    const message = messages.getCurrentMessage();
    if (!message) return null;
    const { id, text, bgColor, imageKey } = message;
    return { id, text, bgColor, imageKey: getCachedKey(imageKey) };
  }

  function getContent(): DisplayContent {
    const lockoutRemainingMs = pins.getLockoutRemainingMs();
    return {
      lock: getLock(),
      message: getMessage(),
      counter: counter.getCounter(),
      guestbook: guestbook.getActiveSettings(),
      isShutdownPinEnabled: Boolean(config.get()?.shutdownPinHash),
      isStaffPinEnabled: Boolean(config.get()?.staffPinHash),
      pinLockoutEndsAt: lockoutRemainingMs > 0 ? serverClock.now() + lockoutRemainingMs : null,
      isShuttingDown: isShuttingDown(),
      unlockedUntil: lock.getUnlockedUntil(),
    };
  }

  async function shutDown(): Promise<PinOutcome> {
    const { power, pinShutdowns, logger } = dependencies;
    try {
      logger.info('The shutdown PIN was entered');
      if (!isShuttingDown()) {
        await power.shutDown();
        pinShutdowns.recordShutdown();
      }
      return { type: 'shuttingDown' };
    } catch (error) {
      logger.error('Shutting down failed', error);
      return { type: 'shutdownFailed' };
    }
  }

  async function submitPin(pin: string): Promise<PinOutcome> {
    // The shutdown PIN comes first, so that it reaches no setting even if both PINs are equal.
    const verdict = await enterPin(dependencies, pin, ['shutdown', 'staff']);
    if (verdict === 'shutdown') return shutDown();
    if (verdict !== 'staff') return { type: verdict };
    return { type: 'staff', setupUrl: dependencies.setupUrl };
  }

  return {
    now: () => serverClock.now(),
    onChange(listener) {
      // `booth` also emits each change of the lock, and with it of the config and the clock.
      const sources = [booth, images, pins, messages, counter, guestbook];
      const unsubscribers = sources.map((source) => source.onChange(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    getContent,
    readImage: (imageKey) => images.readImage(imageKey),
    reportMessageShown: (id) => messages.markShown(id),
    dismissMessage: (id) => messages.dismissMessage(id),
    submitPin,
    reportScreenSize: (size) => screen.setSize(size),
    reportCaptureDevices: (devices) => guestbook.setDevices(devices),
    saveClip: (clip) => guestbook.saveClip(clip),
  };
}
