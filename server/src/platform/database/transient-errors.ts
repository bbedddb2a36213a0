import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

/**
 * SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources), 55 (lock timeout) and
 * 57 (statement timeout, shutdown), and 25P03 (idle transaction timeout).
 */
const TRANSIENT_SQLSTATE = /^(08|40|53|55|57|25P03)/;
const SOCKET_ERROR_CODE = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
/** pg gives no code to a pool timeout or a connection that ends during a query. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout (exceeded|expired)|not queryable$/;

/** Whether `error` means that the database was busy or unreachable, so that a retry may succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    // TypeORM releases a transaction's query runner when its connection fails.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    TRANSIENT_SQLSTATE.test(code) ||
    SOCKET_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
