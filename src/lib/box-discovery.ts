import { ApiError } from '@core/api/client';

import { getServices } from '@/services';
import type { BoxAddress } from '@/services/device';

interface BoxCandidates {
  fingerprint: string;
  localAddresses: string[];
  relayAddress?: string | null;
}

/**
 * Probes all addresses together and returns one whose certificate has fingerprint: preferredAddress,
 * else the fastest local address, else the relay. Throws identity_changed if only other certificates
 * answer, else unreachable.
 */
export async function findBoxAddress(
  { fingerprint, localAddresses, relayAddress }: BoxCandidates,
  preferredAddress?: string,
): Promise<BoxAddress> {
  let hasMismatch = false;

  async function probeAddress(target: BoxAddress): Promise<BoxAddress> {
    if ((await getServices().pinnedConnection.readFingerprint(target)) === fingerprint)
      return target;
    hasMismatch = true;
    throw new Error(`The certificate at ${target.address} does not match.`);
  }

  // A failed probe is the normal result for every address but one.
  const findFirstMatch = (addresses: string[], isLocal: boolean) =>
    Promise.any(addresses.map((address) => probeAddress({ address, isLocal }))).catch(() => null);

  const isPreferred = (address: string) => address === preferredAddress;
  const rankedMatches = [
    findFirstMatch(localAddresses.filter(isPreferred), true),
    findFirstMatch(
      localAddresses.filter((address) => !isPreferred(address)),
      true,
    ),
    findFirstMatch(relayAddress ? [relayAddress] : [], false),
  ];
  for (const pendingMatch of rankedMatches) {
    const match = await pendingMatch;
    if (match) return match;
  }
  const code = hasMismatch ? 'identity_changed' : 'unreachable';
  throw new ApiError(code, `No address has the certificate fingerprint ${fingerprint}.`);
}

/** For a typed address, whose fingerprint the user must compare with the TV. */
export async function readBoxFingerprint(address: string): Promise<string> {
  try {
    return await getServices().pinnedConnection.readFingerprint({ address, isLocal: true });
  } catch (error) {
    throw new ApiError('unreachable', `The TLS handshake with ${address} failed: ${error}`);
  }
}
