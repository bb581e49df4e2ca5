import { setImmediate } from 'node:timers';
import NodeWebSocket from 'ws';
import { emit, eventSource, isAlive } from '../nativeEvents';
import { canReach, phone } from '../phone';

const sockets = new Map();

export default {
  ...eventSource,
  connect: (url, protocols, { headers }, id) => {
    if (!isAlive() || !canReach(url)) {
      setImmediate(() => emit('websocketFailed', { id, message: `Failed to connect to ${url}` }));
      return;
    }
    const socket = new NodeWebSocket(url, protocols ?? [], { headers });
    const { connections } = phone;
    const cut = () => socket.terminate();
    sockets.set(id, socket);
    connections.add(cut);
    socket
      .on('open', () => emit('websocketOpen', { id, protocol: socket.protocol }))
      .on('message', (data) => emit('websocketMessage', { id, type: 'text', data: `${data}` }))
      .on('error', ({ message }) => emit('websocketFailed', { id, message }))
      .on('close', (code, reason) => {
        connections.delete(cut);
        emit('websocketClosed', { id, code, reason: `${reason}` });
      });
  },
  send: (text, id) => sockets.get(id)?.send(text),
  close: (code, reason, id) => sockets.get(id)?.close(code, reason),
};
