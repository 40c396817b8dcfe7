import { BOOTH_STORE, BoothController } from './boothController';
import { COMMAND_STORE, CommandJournal } from './commands/commandJournal';
import { CONFIG_STORE, ConfigCache } from './config/configCache';
import { COUNTER_STORE, GuestCounter } from './counter/guestCounter';
import type { AgentDependencies } from './dependencies';
import { ImageCache } from './images/imageCache';
import { LOCATION_STORE, LocationTracker } from './location/locationTracker';
import { LOCK_STORE, LockController } from './lock/lockController';
import { MessageQueue } from './messages/messageQueue';
import { MESSAGE_STORE } from './messages/messageRecord';
import { PIN_STORE, PinVerifier } from './pin/pinVerifier';
import { ScreenTracker } from './screenTracker';
import { openStore, type Store, type StoreDefinition } from './storage/store';
import { TEMPLATE_STORE, TemplateController } from './templates/templateController';
import { CLOCK_STORE, restoreServerClock } from './time/restoreServerClock';
import type { ServerClock } from './time/serverClock';

/** The parts of the agent that outlast a session and work without a network. */
export interface BoothServices {
  serverClock: ServerClock;
  config: ConfigCache;
  images: ImageCache;
  lock: LockController;
  pins: PinVerifier;
  messages: MessageQueue;
  templates: TemplateController;
  counter: GuestCounter;
  screen: ScreenTracker;
  booth: BoothController;
  location: LocationTracker;
  journal: CommandJournal;
  /** Drops the config, messages, images, timed unlock and PIN attempts, in memory at once. */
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

  function removeUnusedImages(): void {
    images
      .removeUnusedImages(messages.getImageKeys().concat(config.getLockImageKeys()))
      .catch((error: unknown) => logger.error('Removing unused images failed', error));
  }
  for (const source of [config, messages]) source.onChange(removeUnusedImages);
  removeUnusedImages();

  return {
    serverClock,
    config,
    images,
    lock,
    pins,
    messages,
    templates,
    counter: new GuestCounter(await open(COUNTER_STORE), context),
    screen: new ScreenTracker(),
    booth: new BoothController(await open(BOOTH_STORE), { ...dependencies, lock }),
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
      await writes.catch((error: unknown) => logger.error('Clearing the config failed', error));
    },
    async flushStores() {
      await Promise.all(stores.map((store) => store.flush()));
    },
  };
}
