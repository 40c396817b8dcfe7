import { MINUTE_MS, PIN_LOCKOUT_MS } from '@boothline/domain';
import express, { type ErrorRequestHandler, type RequestHandler, type Router } from 'express';

import { version as agentVersion } from '../../package.json';
import type { Agent } from '../createAgent';
import type { DisplayWindowStatus } from '../display/displayWindow';
import { guestbookSettingsSchema } from '../guestbook/guestbookSettings';
import type { Logger } from '../logger';
import type { PrinterMonitor } from '../printer/printerMonitor';
import type { Store } from '../storage/store';
import type { KeepAwake } from '../system/keepAwake';
import type { Platform } from '../system/platform';
import type { Settings } from './settingsStore';
import {
  getFormErrors,
  locationFormSchema,
  pairFormSchema,
  photosFormSchema,
  printerFormSchema,
  rollFormSchema,
  settingsFormSchema,
  unlockFormSchema,
} from './setupForms';
import type { AccessRefusal, FormRefusal, LocalApiStatus, SetupStatus } from './setupProtocol';

const UNEXPECTED_ERROR_TEXT =
  "That didn't work. Check that this PC's disk has space and try again.";
const RESTRICTED_TEXT = 'The booth has locked its settings. Unlock it and try again.';
const WRONG_PIN_TEXT = 'That is not the staff PIN.';
const LOCKED_OUT_TEXT = `Too many wrong PINs. Try again in ${PIN_LOCKOUT_MS / MINUTE_MS} minutes.`;

export interface SetupDependencies {
  agent: Agent;
  settings: Store<Settings>;
  software: { refresh(): Promise<void> };
  platform: Pick<Platform, 'autostart' | 'hasAutomaticLogon'>;
  keepAwake: KeepAwake;
  printerMonitor: PrinterMonitor;
  getLocalApiStatus(): LocalApiStatus;
  overlayPath: string;
  getDisplayStatus(): DisplayWindowStatus;
  /** Starts this agent with its current options. */
  autostartCommandLine: string[];
  defaultServerUrl: string;
  logger: Logger;
}

export function createSetupApi(dependencies: SetupDependencies): Router {
  const { agent, settings, software, platform, keepAwake, printerMonitor, logger } = dependencies;

  async function getStatus(): Promise<SetupStatus> {
    const [isAutostartEnabled, hasAutomaticLogon] = await Promise.all([
      platform.autostart.isEnabled(),
      platform.hasAutomaticLogon(),
    ]);
    return {
      ...agent.getStatus(),
      agentVersion,
      defaultServerUrl: dependencies.defaultServerUrl,
      softwarePath: settings.get().softwarePath,
      isAutostartEnabled,
      hasAutomaticLogon,
      isKeepingAwake: keepAwake.isActive(),
      printer: printerMonitor.getOverview(),
      location: agent.location.getStatus(),
      template: agent.templates.getReport().current,
      overlayPath: dependencies.overlayPath,
      uploads: agent.getUploadOverview(),
      guestbook: agent.guestbook.getStatus(),
      localApi: dependencies.getLocalApiStatus(),
      displayStatus: dependencies.getDisplayStatus(),
    };
  }

  async function saveSoftwarePath(softwarePath: string): Promise<void> {
    await settings.update({ softwarePath });
    await software.refresh();
  }

  const submitStaffPin: RequestHandler = async (request, response) => {
    const { pin } = unlockFormSchema.parse(request.body);
    const verdict = await agent.setupAccess.submitStaffPin(pin);
    if (verdict === 'staff') {
      response.json(await getStatus());
    } else {
      const text = verdict === 'lockedOut' ? LOCKED_OUT_TEXT : WRONG_PIN_TEXT;
      response.status(403).json({ errors: { pin: text } } satisfies FormRefusal);
    }
  };

  const refuseWhileRestricted: RequestHandler = (_request, response, next) => {
    const restriction = agent.setupAccess.getRestriction();
    if (!restriction) return next();
    const refusal: AccessRefusal = { restriction, errors: { form: RESTRICTED_TEXT } };
    response.status(403).json(refusal);
  };

  // Express recognizes an error handler by its four parameters.
  const sendRefusal: ErrorRequestHandler = (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const errors = getFormErrors(error);
    if (!errors) logger.error(`${request.method} ${request.originalUrl} failed`, error);
    const refusal: FormRefusal = { errors: errors ?? { form: UNEXPECTED_ERROR_TEXT } };
    response.status(errors ? 400 : 500).json(refusal);
  };

  return express
    .Router()
    .use(express.json())
    .post('/unlock', submitStaffPin)
    .use(refuseWhileRestricted)
    .get('/status', async (_request, response) => {
      response.json(await getStatus());
    })
    .post('/pair', async (request, response) => {
      const { softwarePath, ...pairingInput } = await pairFormSchema.parseAsync(request.body);
      await agent.pair(pairingInput);
      await saveSoftwarePath(softwarePath);
      response.json(await getStatus());
    })
    .post('/settings', async (request, response) => {
      const form = await settingsFormSchema.parseAsync(request.body);
      if (form.isAutostartEnabled)
        await platform.autostart.enable(dependencies.autostartCommandLine);
      else await platform.autostart.disable();
      await saveSoftwarePath(form.softwarePath);
      response.json(await getStatus());
    })
    .post('/printer', async (request, response) => {
      await printerMonitor.chooseSource(printerFormSchema.parse(request.body));
      response.json(await getStatus());
    })
    .post('/roll', async (request, response) => {
      const { capacity, remainingPrints } = rollFormSchema.parse(request.body);
      await printerMonitor.loadRoll(capacity, remainingPrints);
      response.json(await getStatus());
    })
    .post('/photos', async (request, response) => {
      const { outputDirectories } = await photosFormSchema.parseAsync(request.body);
      await agent.setOutputDirectories(outputDirectories);
      response.json(await getStatus());
    })
    .post('/guestbook', async (request, response) => {
      await agent.guestbook.saveSettings(guestbookSettingsSchema.parse(request.body));
      response.json(await getStatus());
    })
    .post('/location', async (request, response) => {
      await agent.location.setManualCoordinates(locationFormSchema.parse(request.body).coordinates);
      response.json(await getStatus());
    })
    .use(sendRefusal);
}
