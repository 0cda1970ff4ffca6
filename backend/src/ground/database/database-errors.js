const sqlState = (error) =>
  error?.meta?.driverAdapterError?.cause?.originalCode ??
  error?.cause?.originalCode ??
  error?.code;

export const isDuplicate = (error) => sqlState(error) === '23505';

export const isOverlap = (error) => sqlState(error) === '23P01';

export const isDeadlock = (error) => sqlState(error) === '40P01';

export const isOutOfSpace = (error) =>
  /^(53100|ENOSPC|EDQUOT)$/.test(sqlState(error));

/** PostgreSQL refused the values, or a constraint did. */
export const isBadData = (error) => /^2[23]...$/.test(sqlState(error));

const OUTAGE_CODE =
  /^(08...|57P0.|57014|55P03|25P03|53300|P10(01|02|08|17)|P202[48]|ECONN.*|EPIPE|ETIMEDOUT|EHOSTUNREACH)$/;
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when|reach database server|closed the connection|connect ENOENT/;

export const isDatabaseUnreachable = (error) =>
  OUTAGE_CODE.test(sqlState(error)) ||
  OUTAGE_CODE.test(error?.code) ||
  OUTAGE_MESSAGE.test(error?.message);
