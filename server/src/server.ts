import { studentGuard } from './accounts';
import { FEATURES } from './features';
import type { Config } from './platform/config';
import { createApp } from './platform/http/app';
import type { Api } from './platform/http/types';
import { ensureOfficeKey } from './platform/officeKey';
import { openPortal, type Portal } from './platform/portal';

const SWEEP_MS = 50;

export interface Server {
  app: Api;
  portal: Portal;
  officeKey: string;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

/** A server that is ready to listen. */
export async function createServer(config: Config): Promise<Server> {
  const portal = await openPortal(config);
  try {
    const demo = config.demo ? await import('./demo') : undefined;
    const officeKey = ensureOfficeKey(config.env, config.dataDir);
    const { app } = await createApp(portal, {
      features: [...FEATURES, ...(demo?.DEMO_FEATURES ?? [])],
      requireStudent: studentGuard(portal),
      officeKey,
    });
    await demo?.seedOnce(portal, app, officeKey);
    // Seeding takes a few seconds, which must not count against `--now`.
    if (config.startAt !== undefined) portal.clock.set(config.startAt);
    const close = async () => {
      // A kept-alive connection would otherwise linger after its last reply.
      const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
      await app.close().finally(() => clearInterval(sweep));
      await portal.close();
    };
    return { app, portal, officeKey, close };
  } catch (error) {
    await portal.close();
    throw error;
  }
}
