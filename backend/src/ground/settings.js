import path from 'node:path';
import { isPort, isTimeZone } from 'class-validator';
import { memoize } from 'es-toolkit/function';
import proxyAddress from 'proxy-addr';
import { OperatorError } from './faults/operator-error.js';

const hasProtocol = (pattern) => (value) =>
  URL.canParse(value) && pattern.test(new URL(value).protocol);

const isOrigin = (value) =>
  hasProtocol(/^https?:$/)(value) &&
  new URL(value).href === `${new URL(value).origin}/`;

export const isCurrency = (value) =>
  Intl.supportedValuesOf('currency').includes(value.toUpperCase());

export const unitCentsOf = memoize((currency) =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits === 0
    ? 100
    : 1,
);

function parseTrustProxy(value) {
  if (['off', 'false'].includes(value)) return false;
  if (value === 'true') return true;
  if (/^\d+$/.test(value)) return Number(value);
  return proxyAddress.compile(value.split(',').map((part) => part.trim()));
}

function isTrustProxy(value) {
  try {
    parseTrustProxy(value);
    return true;
  } catch {
    return false;
  }
}

const RULES = {
  PORT: [isPort, 'a port number, such as 3000'],
  DATABASE_URL: [hasProtocol(/^postgres(ql)?:$/), 'a postgres:// address'],
  PUBLIC_URL: [isOrigin, 'an address with no path, like https://club.example'],
  TRUST_PROXY: [isTrustProxy, 'off, loopback, a hop count or addresses'],
  CLUB_TIME_ZONE: [isTimeZone, 'a time zone, such as Europe/Paris'],
  CLUB_CURRENCY: [isCurrency, 'a currency code, such as USD'],
};

export class Settings {
  constructor(env) {
    const read = (name) => env[name]?.trim() || undefined;
    for (const [name, [isValid, expected]] of Object.entries(RULES)) {
      if (read(name) && !isValid(read(name))) {
        throw new OperatorError(`${name} must be ${expected}.`);
      }
    }
    this.port = Number(read('PORT') ?? 3000);
    this.host = read('HOST') ?? '127.0.0.1';
    this.dataDir = path.resolve(read('DATA_DIR') ?? 'data');
    this.mediaDir = path.join(this.dataDir, 'media');
    this.databaseUrl = read('DATABASE_URL');
    this.givenOrigin = read('PUBLIC_URL') && new URL(read('PUBLIC_URL')).origin;
    this.trustProxy = parseTrustProxy(read('TRUST_PROXY') ?? 'off');
    this.givenTimeZone = read('CLUB_TIME_ZONE');
    this.givenCurrency = read('CLUB_CURRENCY')?.toUpperCase();
    // Once the database is open, these follow what the club has stored.
    this.timeZone = this.givenTimeZone;
    this.currency = this.givenCurrency;
    this.storedOrigin = undefined;
  }

  /** The smallest amount there is, which is 100 where the currency has no minor unit. */
  get unitCents() {
    return unitCentsOf(this.currency);
  }

  get publicUrl() {
    const origin = this.givenOrigin ?? this.storedOrigin;
    if (origin) return origin;
    const listensEverywhere = ['0.0.0.0', '::'].includes(this.host);
    const host = listensEverywhere ? 'localhost' : this.host;
    return `http://${host.includes(':') ? `[${host}]` : host}:${this.port}`;
  }

  appLink(screenPath) {
    return `${this.publicUrl}/app/${screenPath}`;
  }
}
