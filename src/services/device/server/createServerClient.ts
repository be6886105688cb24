import { ServerError, type ServerClient } from '@/services/server';
import { createAccountClient } from './accountClient';
import type { ServerConnection } from './connection';
import { createFeedClient } from './feedClient';
import { createPriceAlertClient } from './priceAlertClient';

/** With a `connection` of `null`, in a build with no Firebase configuration, every call fails. */
export function createServerClient(connection: ServerConnection | null): ServerClient {
  function getConnection(): ServerConnection {
    if (!connection) throw new ServerError('unreachable');
    return connection;
  }

  return {
    ...createFeedClient(getConnection),
    ...createAccountClient(getConnection),
    ...createPriceAlertClient(getConnection),
  };
}
