import type {
  Alert,
  Booth,
  BoothMessage,
  Command,
  Event,
  Member,
  OpenAlert,
  PinHash,
  PrinterStatus,
  Purchase,
  Template,
  TemplateDelivery,
} from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import type { AccountDocuments } from '../accounts/accountDocuments';
import type { ForecastState } from '../booths/paperForecast';
import type { MediaDocuments } from '../media/mediaDocuments';
import type { ShopDocuments } from '../shop/shopDocuments';
import type { StatDocuments } from '../stats/statDocuments';

export interface StoredBooth extends Booth<Timestamp>, ForecastState {
  /** The highest `sequence` that the paired agent has reported. */
  stateSequence: number | null;
  /**
   * Counts changes of the PrinterStatus. Firestore keeps the `updateTime` of a write that changes
   * no field, so two heartbeats with the same `lastSeenAt` would otherwise not conflict.
   */
  printerRevision?: number;
  /** Counts the saves of events with this booth, so that two concurrent ones conflict. */
  eventRevision?: number;
}

export interface StoredCommand extends Command<Timestamp> {
  /** True if the command failed for lack of a result, which a late result may still correct. */
  timedOut?: boolean;
}

export interface StoredMessage extends BoothMessage<Timestamp> {
  /** True once a poll has returned it, although that response may have been lost. */
  isPolled?: boolean;
}

/** An object in the `MediaStore` for which an upload was signed. */
export interface StoredImage {
  orgId: string;
  key: string;
  /** When the schedule next checks whether anything refers to `key`. */
  checkAt: Timestamp;
}

export interface BoothSecrets {
  tokenHash: string;
  shutdownPinHash?: PinHash | null;
  staffPinHash?: PinHash | null;
}

/** A Firestore TTL policy removes the document some time after `deleteAt`. */
interface TemporaryDocument {
  deleteAt: Timestamp;
}

export interface StoredAlert extends Alert<Timestamp>, OpenAlert {}

/** `users/{uid}/pushTokens/{hash of token}` */
export interface PushToken {
  userId: string;
  token: string;
  platform: 'ios' | 'android';
  registeredAt: Timestamp;
}

/** A push that the push service has accepted, and whose receipt has not been read. */
export interface PushTicket extends TemporaryDocument {
  userId: string;
  token: string;
  sentAt: Timestamp;
}

export interface SignInCode extends TemporaryDocument {
  codeHash: string;
  failureCount: number;
  expiresAt: Timestamp;
}

export interface PairingCode extends TemporaryDocument {
  orgId: string;
  /** The booth that the code creates or, with `isExistingBooth`, pairs again. */
  boothId: string;
  isExistingBooth: boolean;
  pairingId: string;
  /** The server's random contribution to the agent token. */
  tokenSalt: string;
  isUsed: boolean;
  expiresAt: Timestamp;
}

export interface RateLimitWindow extends TemporaryDocument {
  count: number;
}

/** The document type of each top-level collection that only the server uses. */
export interface ServerDocuments extends ShopDocuments, AccountDocuments {
  signInCodes: SignInCode;
  pairingCodes: PairingCode;
  rateLimits: RateLimitWindow;
  pushTickets: PushTicket;
}

/** The document type of each collection under `organizations/{orgId}`. */
export interface OrganizationDocuments extends MediaDocuments, StatDocuments {
  members: Member;
  booths: StoredBooth;
  boothSecrets: BoothSecrets;
  printerStatuses: PrinterStatus<Timestamp>;
  commands: StoredCommand;
  alerts: StoredAlert;
  events: Event<Timestamp>;
  messages: StoredMessage;
  templates: Template<Timestamp>;
  templateDeliveries: TemplateDelivery<Timestamp>;
  purchases: Purchase<Timestamp>;
  images: StoredImage;
}
