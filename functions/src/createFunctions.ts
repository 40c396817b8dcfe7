import type { CallableName } from '@boothline/domain';
import { type HttpsFunction, type HttpsOptions, onRequest } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { type AccountFunctions, createAccountFunctions } from './accounts/createAccountFunctions';
import { requestSignInCode } from './accounts/requestSignInCode';
import { verifySignInCode } from './accounts/verifySignInCode';
import { createAgentApi } from './agentApi/createAgentApi';
import { clearRunOutAlerts } from './alerts/clearRunOutAlerts';
import { askAssistant, clearChat } from './assistant/chatCallables';
import { createPairingCode } from './booths/createPairingCode';
import { deleteBooth } from './booths/deleteBooth';
import { detectOfflineBooths } from './booths/detectOfflineBooths';
import { setBoothPin } from './booths/setBoothPin';
import { expireCommands } from './commands/expireCommands';
import { supersedeRefreshes } from './commands/lockRefresh';
import type { Dependencies } from './dependencies';
import { deleteEvent } from './events/deleteEvent';
import { saveEvent } from './events/saveEvent';
import { deleteUnusedImages } from './images/deleteUnusedImages';
import { createImageUpload, getImageUrl } from './images/imageCallables';
import { createMediaFunctions, type MediaFunctions } from './media/createMediaFunctions';
import { createAssociationRoutes } from './passkeys/associationRoutes';
import { createPublicPages, PUBLIC_PAGES_OPTIONS } from './publicPages/createPublicPages';
import { registerPushToken, unregisterPushToken } from './push/pushTokenCallables';
import { defineCallable } from './requests/defineCallable';
import { deleteOldDocuments } from './retention/deleteOldDocuments';
import { createShopFunctions } from './shop/createShopFunctions';
import { createPreviewRoutes } from './shop/previewRoutes';
import { createTemplateFunctions } from './templates/createTemplateFunctions';

/** Each booth holds one long poll open, so one instance serves many requests at once. */
const AGENT_API_OPTIONS: HttpsOptions = {
  cpu: 1,
  memory: '1GiB',
  concurrency: 500,
  timeoutSeconds: 60,
  invoker: 'public',
};

const EVERY_MINUTE = '* * * * *';
const EVERY_5_MINUTES = '*/5 * * * *';
const EVERY_15_MINUTES = '*/15 * * * *';
const EVERY_30_MINUTES = '*/30 * * * *';

type ScheduleName =
  | 'expireCommands'
  | 'supersedeRefreshes'
  | 'detectOfflineBooths'
  | 'clearRunOutAlerts'
  | 'checkPushReceipts'
  | 'deleteOldDocuments'
  | 'deleteUnusedImages';

export type Functions = Record<
  CallableName | 'handleAgentRequest' | 'servePublicPages',
  HttpsFunction
> &
  Record<ScheduleName, ScheduleFunction> &
  AccountFunctions &
  MediaFunctions;

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: Dependencies): Functions {
  return {
    requestSignInCode: defineCallable(dependencies, 'requestSignInCode', requestSignInCode),
    verifySignInCode: defineCallable(dependencies, 'verifySignInCode', verifySignInCode),
    ...createAccountFunctions(dependencies),
    getServerTime: defineCallable(dependencies, 'getServerTime', async ({ clock }) => ({
      serverTime: new Date(clock.now()).toISOString(),
    })),
    askAssistant: defineCallable(dependencies, 'askAssistant', askAssistant),
    clearChat: defineCallable(dependencies, 'clearChat', clearChat),
    createPairingCode: defineCallable(dependencies, 'createPairingCode', createPairingCode),
    deleteBooth: defineCallable(dependencies, 'deleteBooth', deleteBooth),
    registerPushToken: defineCallable(dependencies, 'registerPushToken', registerPushToken),
    unregisterPushToken: defineCallable(dependencies, 'unregisterPushToken', unregisterPushToken),
    saveEvent: defineCallable(dependencies, 'saveEvent', saveEvent),
    deleteEvent: defineCallable(dependencies, 'deleteEvent', deleteEvent),
    ...createTemplateFunctions(dependencies),
    ...createShopFunctions(dependencies),
    setBoothPin: defineCallable(dependencies, 'setBoothPin', setBoothPin),
    createImageUpload: defineCallable(dependencies, 'createImageUpload', createImageUpload),
    getImageUrl: defineCallable(dependencies, 'getImageUrl', getImageUrl),
    ...createMediaFunctions(dependencies),

    handleAgentRequest: onRequest(AGENT_API_OPTIONS, createAgentApi(dependencies)),
    servePublicPages: onRequest(
      PUBLIC_PAGES_OPTIONS,
      createPublicPages(dependencies, [
        createAssociationRoutes(dependencies),
        createPreviewRoutes(dependencies),
      ]),
    ),

    expireCommands: onSchedule(EVERY_MINUTE, () => expireCommands(dependencies)),
    supersedeRefreshes: onSchedule(EVERY_5_MINUTES, () => supersedeRefreshes(dependencies)),
    detectOfflineBooths: onSchedule(EVERY_MINUTE, () => detectOfflineBooths(dependencies)),
    clearRunOutAlerts: onSchedule(EVERY_5_MINUTES, () => clearRunOutAlerts(dependencies)),
    checkPushReceipts: onSchedule(EVERY_15_MINUTES, () => dependencies.push.checkReceipts()),
    deleteOldDocuments: onSchedule(EVERY_30_MINUTES, () => deleteOldDocuments(dependencies)),
    deleteUnusedImages: onSchedule(EVERY_15_MINUTES, () => deleteUnusedImages(dependencies)),
  };
}
