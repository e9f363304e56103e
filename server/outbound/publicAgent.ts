import { lookup } from 'node:dns/promises';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector } from 'undici';
import { FetchFailure } from './FetchFailure.ts';

export type Resolver = (hostname: string) => Promise<{ address: string; family: number }[]>;

export const systemResolver: Resolver = (hostname) => lookup(hostname, { all: true });

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

const notPublic = (host: string): FetchFailure =>
  new FetchFailure('not_public', `${host} is not a public address`);

const lookupWith =
  (resolve: Resolver): LookupFunction =>
  (hostname, _options, callback) => {
    resolve(hostname).then(
      (addresses) => callback(null, addresses),
      (error) => callback(error, []),
    );
  };

/**
 * Connects only to public addresses and to the `host:port` pairs in `allowed`. The check is made on the very
 * addresses that the socket uses, so a name cannot resolve one way for the check and another for the request.
 */
export function publicAgent(allowed: readonly string[], resolve: Resolver): Agent {
  const resolvePublic: Resolver = async (hostname) => {
    const addresses = await resolve(hostname);
    if (!addresses.every(({ address }) => isPublicAddress(address))) throw notPublic(hostname);
    return addresses;
  };
  // With autoSelectFamily, Node asks the lookup for a list of addresses.
  const connectAnywhere = buildConnector({ autoSelectFamily: true, lookup: lookupWith(resolve) });
  const connectPublic = buildConnector({ autoSelectFamily: true, lookup: lookupWith(resolvePublic) });

  return new Agent({
    connect(options, callback) {
      const { hostname, protocol, port } = options;
      const host = isIP(hostname) === 6 ? `[${hostname}]` : hostname;
      if (allowed.includes(`${host}:${port || (protocol === 'https:' ? 443 : 80)}`)) {
        connectAnywhere(options, callback);
      } else if (isIP(hostname) && !isPublicAddress(hostname)) {
        // Node skips the lookup for a literal address.
        callback(notPublic(hostname), null);
      } else {
        connectPublic(options, callback);
      }
    },
  });
}
