/** Error codes that mean "not now", where the same request can succeed later. */
const PASSING_CODES = [
  /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN)/,
  /^E(NOSPC|DQUOT|FBIG|IO|MFILE|CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/,
  /^(VALKEY|S3)_UNAVAILABLE$/,
  /^UND_ERR_(SOCKET|\w+_TIMEOUT)$/,
  // PostgreSQL: connection, resources, shutdown, I/O, and a primary that became a replica.
  /^(08[0-9]{3}|53[0-9]{3}|57P0[1-3]|58030|25006)$/,
]

/** The pg driver gives these no code. */
const LOST_CONNECTION = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/

/** Whether the disk is full, or the database or another store is away. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  const code = 'code' in error ? String(error.code) : ''
  return PASSING_CODES.some((codes) => codes.test(code)) || LOST_CONNECTION.test(error.message) || isOutage(error.cause)
}
