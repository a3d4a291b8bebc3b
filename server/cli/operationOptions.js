import { isIP } from 'node:net';
import { InvalidArgumentError, Option } from 'commander';
import { wholeNumber } from './options.js';

function isRange(text) {
  const [, address = '', bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return bits >= 1 && bits <= { 4: 32, 6: 128 }[isIP(address)];
}

function toProxies(text) {
  const proxies = text.match(/[^,\s]+/g);
  if (!proxies) return false;
  if (proxies.every((proxy) => proxy === 'loopback' || isRange(proxy))) return proxies;
  throw new InvalidArgumentError(
    'It must be "loopback", or addresses such as 10.0.0.5,10.1.0.0/16.',
  );
}

export const trustProxyOption = () =>
  new Option(
    '--trust-proxy [addresses]',
    'believe X-Forwarded-For from these addresses or CIDR ranges, separated by commas',
  )
    .argParser(toProxies)
    .preset('loopback')
    .env('VMM_TRUST_PROXY');

export const metricsPortOption = () =>
  new Option('--metrics-port <number>', 'serve Prometheus metrics on this port')
    .argParser(wholeNumber(0, 65535))
    .env('VMM_METRICS_PORT');

export const metricsHostOption = () =>
  new Option('--metrics-host <address>', 'the address for metrics, which need no token')
    .env('VMM_METRICS_HOST')
    .default('127.0.0.1');
