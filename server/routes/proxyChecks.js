import ipaddr from 'ipaddr.js'

import { ApiError } from '../errors.js'

const toRange = proxy => {
  if (proxy.includes('/')) return ipaddr.parseCIDR(proxy)
  const address = ipaddr.process(proxy)
  return [address, 8 * address.toByteArray().length]
}

// A hook for a server that speaks plain HTTP beyond loopback. Only the proxy, which has done the
// encryption, may call it. The health check carries nothing, so a monitor may still use it.
export function refuseAllButProxy(trustedProxies) {
  const ranges = { proxy: trustedProxies.map(toRange) }
  const isProxy = peer =>
    Boolean(peer) && ipaddr.subnetMatch(ipaddr.process(peer), ranges) === 'proxy'

  return ({ socket, url }, reply, done) =>
    isProxy(socket.remoteAddress) || url === '/health'
      ? done()
      : done(new ApiError('proxy_required'))
}

// A hook for a server that trusts no proxy.
export function warnOfUntrustedProxy(log) {
  let hasWarned = false
  return ({ headers }, reply, done) => {
    if (!hasWarned && (headers['x-forwarded-for'] || headers.forwarded)) {
      hasWarned = true
      log({
        warning:
          'Forwarding headers arrive but TRUSTED_PROXY is not set, ' +
          "so all users share the proxy's address and its ceilings."
      })
    }
    done()
  }
}
