import { once } from 'node:events';

import { MINUTE_MS } from '@boothline/domain';
import express from 'express';

import { startLocalServer } from '../setup/localServer';
import { createDisplayApi, type DisplayApiDependencies } from './displayApi';
import { DisplayPresenter } from './displayPresenter';
import { getBarAspectRatio, getDisplayMode } from './displayView';
import type { DisplayWindow } from './displayWindow';

/** The next event comes within `NEXT_EVENT_NOTICE_MS` without a change of the model. */
const REFRESH_INTERVAL_MS = MINUTE_MS;

export interface DisplayDependencies extends DisplayApiDependencies {
  window: DisplayWindow;
  /** The output of `buildDisplayPage`. */
  pageDirectory: string;
}

export interface Display {
  url: string;
  /** Closes the window and the server. */
  stop(): Promise<void>;
}

/** Serves the display on a free loopback port, and keeps `window` in the mode that it needs. */
export async function startDisplay(dependencies: DisplayDependencies): Promise<Display> {
  const { model, window, pageDirectory } = dependencies;
  const presenter = new DisplayPresenter(model);
  const routes = express
    .Router()
    .use('/api', createDisplayApi(presenter, dependencies))
    .use(express.static(pageDirectory));
  const { url, server } = await startLocalServer(routes, 0);

  const unsubscribeWindow = presenter.onChange(() => {
    const view = presenter.getView();
    window.show(url, getDisplayMode(view), getBarAspectRatio(view));
  });
  const unsubscribeModel = model.onChange(() => presenter.refresh());
  const refreshTimer = setInterval(() => presenter.refresh(), REFRESH_INTERVAL_MS);
  presenter.refresh();

  return {
    url,
    async stop() {
      clearInterval(refreshTimer);
      unsubscribeModel();
      unsubscribeWindow();
      server.close().closeAllConnections();
      await Promise.all([once(server, 'close'), window.close()]);
    },
  };
}
