import { Platform } from 'react-native';

/**
 * Puts an in-memory socket in the place of `WebSocket`. It echoes each send as the server would: a `message`
 * frame, stored once per `clientId`. `server.answer` can reply with another frame, or with `null` to lose it.
 */
export function installEchoSocket(senderId) {
  const server = { sockets: [], received: [], stored: [], accepting: true, answer: () => undefined };

  function echo({ type, ...sent }) {
    if (type === 'ping') return { type: 'pong' };
    let message = server.stored.find(({ clientId }) => clientId === sent.clientId);
    if (!message) {
      const seq = server.stored.length + 1;
      message = { ...sent, id: `message-${seq}`, seq, senderId, sentAt: new Date().toISOString() };
      server.stored.push(message);
    }
    return { type: 'message', clientId: sent.clientId, message };
  }

  globalThis.WebSocket = class {
    static OPEN = 1;
    readyState = 0;

    constructor(url, _protocols, { headers }) {
      Object.assign(this, { url, headers });
      server.sockets.push(this);
      setTimeout(() => {
        if (this.readyState !== 0) return;
        if (!server.accepting) return this.close(1006);
        this.readyState = WebSocket.OPEN;
        this.onopen?.();
      });
    }

    send(text) {
      const frame = JSON.parse(text);
      server.received.push(frame);
      const answer = server.answer(frame);
      if (answer !== null) this.deliver(answer ?? echo(frame));
    }

    deliver(frame) {
      setTimeout(() => this.onmessage?.({ data: JSON.stringify(frame) }));
    }

    close(code = 1000) {
      // As in React Native, whose Android socket cannot be closed before it has opened.
      if (Platform.OS === 'android' && this.readyState === 0 && code === 1000) return;
      this.readyState = 3;
      this.onclose?.({ code });
    }
  };
  return server;
}
