import { BOOTH_STORE, BoothController } from './boothController';
import { COMMAND_STORE, CommandJournal } from './commands/commandJournal';
import { CONFIG_STORE, ConfigCache } from './config/configCache';
import { COUNTER_STORE, GuestCounter } from './counter/guestCounter';
import type { AgentDependencies } from './dependencies';
import { DiskMonitor } from './disk/diskMonitor';
import { Guestbook } from './guestbook/guestbook';
import { GUESTBOOK_STORE } from './guestbook/guestbookSettings';
import { ImageCache } from './images/imageCache';
import { LOCATION_STORE, LocationTracker } from './location/locationTracker';
import { LOCK_STORE, LockController } from './lock/lockController';
import { MessageQueue } from './messages/messageQueue';
import { MESSAGE_STORE } from './messages/messageRecord';
import { PIN_SHUTDOWN_STORE, PinShutdowns } from './pin/pinShutdowns';
import { PIN_STORE, PinVerifier } from './pin/pinVerifier';
import { ScreenTracker } from './screenTracker';
import { STATS_STORE, StatsRecorder } from './stats/statsRecorder';
import { openStore, type Store, type StoreDefinition } from './storage/store';
import { TEMPLATE_STORE, TemplateController } from './templates/templateController';
import { CaptureClock, CLOCK_SEGMENT_STORE } from './time/captureClock';
import { CLOCK_STORE, restoreServerClock } from './time/restoreServerClock';
import type { ServerClock } from './time/serverClock';
import { openUploadServices, type UploadServices } from './uploads/openUploadServices';

/** The parts of the agent that outlast a session and work without a network. */
export interface BoothServices extends UploadServices {
  serverClock: ServerClock;
  config: ConfigCache;
  images: ImageCache;
  lock: LockController;
  pins: PinVerifier;
  pinShutdowns: PinShutdowns;
  messages: MessageQueue;
  templates: TemplateController;
  counter: GuestCounter;
  guestbook: Guestbook;
  screen: ScreenTracker;
  disk: DiskMonitor;
  booth: BoothController;
  location: LocationTracker;
  journal: CommandJournal;
  stats: StatsRecorder;
  /** Drops the config, messages, images, timed unlock and PIN history, in memory at once. */
  clearOrganizationData(): Promise<void>;
  /** Resolves once no write is in progress. */
  flushStores(): Promise<void>;
}

/** Restores the services from `dependencies.storage`. They run until `signal` aborts. */
export async function openBoothServices(
  dependencies: AgentDependencies,
  signal: AbortSignal,
): Promise<BoothServices> {
  const { storage, logger } = dependencies;
  const stores: Pick<Store<object>, 'flush'>[] = [];
  async function open<Value extends object>(
    definition: StoreDefinition<Value>,
  ): Promise<Store<Value>> {
    const store = await openStore(definition, dependencies);
    stores.push(store);
    return store;
  }

  const serverClock = restoreServerClock(await open(CLOCK_STORE), { ...dependencies, signal });
  const config = new ConfigCache(await open(CONFIG_STORE));
  const context = { ...dependencies, serverClock, config, signal };
  const images = new ImageCache(storage, await storage.listFileNames());
  const lock = new LockController(await open(LOCK_STORE), context);
  const pins = new PinVerifier(await open(PIN_STORE), context);
  const messages = new MessageQueue(await open(MESSAGE_STORE), context);
  const templates = new TemplateController(await open(TEMPLATE_STORE), context);
  stores.push(templates);
  const captureClock = new CaptureClock(await open(CLOCK_SEGMENT_STORE), context);
  const stats = new StatsRecorder(await open(STATS_STORE), { ...context, captureClock });
  const pinShutdowns = new PinShutdowns(await open(PIN_SHUTDOWN_STORE), {
    ...context,
    captureClock,
  });
  const uploadServices = await openUploadServices({ ...context, captureClock }, open);
  stores.push(uploadServices.uploadQueue.journal);

  function removeUnusedImages(): void {
    images
      .removeUnusedImages(messages.getImageKeys().concat(config.getLockImageKeys()))
      .catch((error: unknown) => logger.error('Removing unused images failed', error));
  }
  for (const source of [config, messages]) source.onChange(removeUnusedImages);
  removeUnusedImages();

  return {
    ...uploadServices,
    stats,
    serverClock,
    config,
    images,
    lock,
    pins,
    pinShutdowns,
    messages,
    templates,
    counter: new GuestCounter(await open(COUNTER_STORE), context),
    guestbook: new Guestbook(await open(GUESTBOOK_STORE), {
      ...context,
      clips: uploadServices.clips,
    }),
    screen: new ScreenTracker(),
    disk: new DiskMonitor({ ...context, ...uploadServices }),
    booth: new BoothController(await open(BOOTH_STORE), { ...context, lock }),
    location: new LocationTracker(await open(LOCATION_STORE), context),
    journal: new CommandJournal(await open(COMMAND_STORE)),
    async clearOrganizationData() {
      const writes = Promise.all([
        config.clear(),
        messages.clear(),
        templates.clear(),
        pins.clearAttempts(),
      ]);
      lock.endTimedUnlock();
      pinShutdowns.clear();
      await writes.catch((error: unknown) => logger.error('Clearing the config failed', error));
    },
    async flushStores() {
      await Promise.all(stores.map((store) => store.flush()));
    },
  };
}
