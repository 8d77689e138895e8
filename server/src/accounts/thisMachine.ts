import type { FastifyRequest } from 'fastify';

const LOOPBACK_PEER = /^((::ffff:)?127\.\d+\.\d+\.\d+|::1)$/;
const LOCAL_HOST = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])(:\d+)?$/i;
const FORWARDING_HEADER = /forwarded|^via$|(real|client|connecting)-ip$/;

/**
 * A tunnel or proxy also connects from loopback, and so does a web page whose domain was pointed
 * at it. The first shows in a forwarding header and the second in `Host`.
 */
export function comesFromThisMachine({ socket, headers }: FastifyRequest): boolean {
  return (
    LOOPBACK_PEER.test(socket.remoteAddress ?? '') &&
    LOCAL_HOST.test(headers.host ?? '') &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))
  );
}
