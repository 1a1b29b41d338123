import { isIPv6 } from 'node:net';

const IPV6_NETWORK_GROUP_COUNT = 4;
const IPV6_GROUP_COUNT = 8;

/** Returns an IPv4 address as it is, and the /64 network of an IPv6 address: one subscriber. */
export function getNetworkKey(address) {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head, tail = []] = address.split('::').map(part => part.split(':').filter(Boolean));
  const zeroGroups = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}

/** Counts a signed-in request against its user, and a public request against its IP address. */
export function limitRate(rateLimiter, limitName) {
  return async (request, response, next) => {
    const subject = response.locals.userId ?? getNetworkKey(request.ip ?? '');
    await rateLimiter.consume(limitName, subject);
    next();
  };
}
