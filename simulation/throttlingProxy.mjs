import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 1400;

/** One direction of the link, which all connections share. `limitRate` is a pipeline step. */
function createChannel(bitsPerSecond) {
  let idleAtMs = 0;
  const channel = {
    byteCount: 0,
    async *limitRate(source) {
      for await (const chunk of source) {
        idleAtMs = Math.max(idleAtMs, performance.now());
        for (let offset = 0; offset < chunk.length; offset += PACKET_BYTES) {
          const packet = chunk.subarray(offset, offset + PACKET_BYTES);
          idleAtMs += (packet.length * 8 * 1000) / bitsPerSecond;
          await sleep(Math.max(0, idleAtMs - performance.now()));
          channel.byteCount += packet.length;
          yield packet;
        }
      }
    },
  };
  return channel;
}

/** Forwards a free loopback port to `targetPort` at `bitsPerSecond` in each direction. */
export async function startThrottlingProxy({ targetPort, bitsPerSecond }) {
  const [uplink, downlink] = [createChannel(bitsPerSecond), createChannel(bitsPerSecond)];
  const sockets = new Set();
  const server = net.createServer(socket => {
    const upstream = net.connect(targetPort, '127.0.0.1');
    const closeSockets = () => [socket, upstream].forEach(endpoint => endpoint.destroy());
    sockets.add(socket);
    pipeline(socket, uplink.limitRate, upstream, closeSockets);
    pipeline(upstream, downlink.limitRate, socket, closeSockets);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    getReceivedByteCount: () => downlink.byteCount,
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
