export { BoothActivity, type ActivityEvent } from './activity/boothActivity';
export { ChangeEmitter, type ChangeSource } from './changeEmitter';
export { createAgent, type Agent, type AgentStatus } from './createAgent';
export type { AgentDependencies } from './dependencies';
export type { DisplayContent, DisplayModel } from './display/displayModel';
export { startDisplay, type Display } from './display/startDisplay';
export { OperatorError } from './errors';
export type { Coordinates } from './location/coordinates';
export type { Logger } from './logger';
export type { PowerAction, PowerControl } from './power/powerControl';
export type { PrinterSource } from './printer/printerSource';
export { createStatusFileSource } from './printer/statusFile/statusFileSource';
export type { UsbBus, UsbChannel, UsbDevice } from './printer/usb/usbBus';
export {
  createHttpServerClient,
  type ServerClient,
  type ServerClientFactory,
} from './server/serverClient';
export { ServerError, type ServerErrorCode } from './server/serverError';
export type { BoothSoftware, SoftwareExit } from './software/boothSoftware';
export { createFileStorage, type Storage } from './storage/storage';
export { TEMPLATE_DIRECTORY_NAME } from './templates/templateFiles';
export { sleep } from './time/sleep';
export { uptimeClock } from './time/uptimeClock';
