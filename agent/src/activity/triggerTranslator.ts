import type { ActivityEvent } from './boothActivity';
import { copiesSchema } from './copiesSchema';
import { printedFileSchema } from './printedFileSchema';

/** Turns the triggers of dslrBooth and LumaBooth into events. */
export class TriggerTranslator {
  private isSessionOpen = false;

  /** Returns null for a trigger that counts as nothing. */
  translateTrigger(parameters: Record<string, unknown>): ActivityEvent | null {
    switch (parameters.event_type) {
      case 'session_start':
        this.isSessionOpen = true;
        return { type: 'view' };
      case 'session_end':
        // The software repeats this trigger while guests browse its gallery.
        if (!this.isSessionOpen) return null;
        this.isSessionOpen = false;
        return { type: 'session' };
      case 'printing':
        // The software never retries, so a job with an unreadable number still counts.
        return {
          type: 'print',
          copies: copiesSchema.catch(1).parse(parameters.param2),
          file: printedFileSchema.catch(undefined).parse(parameters.param1),
        };
      default:
        return null;
    }
  }
}
