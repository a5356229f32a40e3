import { RecordingLogger } from '../../../dev/fakes/RecordingLogger';
import { createWebSocketContentUpdates } from './webSocketContentUpdates';

let sockets;
let listener;
let unsubscribe;

class FakeWebSocket {
  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  listener = jest.fn();
  unsubscribe = createWebSocketContentUpdates(
    'https://api.example.com',
    new RecordingLogger(),
  ).subscribe(listener);
});

it('connects over TLS to an https API', () => {
  expect(sockets).toMatchObject([
    { url: 'wss://api.example.com/content/updates' },
  ]);
});

it('reports each contentVersion', () => {
  sockets[0].onmessage({ data: '{"contentVersion":7}' });

  expect(listener).toHaveBeenCalledWith(7);
});

it.each(['<html>', 'null', '{}'])('ignores the message %s', data => {
  sockets[0].onmessage({ data });

  expect(listener).not.toHaveBeenCalled();
});

it('reconnects after a delay when the socket closes', () => {
  sockets[0].close();
  const socketCountBeforeDelay = sockets.length;
  jest.advanceTimersByTime(1000);

  expect([socketCountBeforeDelay, sockets.length]).toEqual([1, 2]);
});

it.each([
  ['backs off while connections keep failing', [], 0],
  ['resets the backoff after a message', ['{"contentVersion":1}'], 1],
])('%s', (_, messages, expectedReconnectCount) => {
  for (let failureCount = 0; failureCount < 3; failureCount += 1) {
    sockets.pop().close();
    jest.runOnlyPendingTimers();
  }

  messages.forEach(data => sockets[0].onmessage({ data }));
  sockets.pop().close();
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(expectedReconnectCount);
});

it('closes the socket without reconnecting on unsubscribe', () => {
  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toMatchObject([{ isClosed: true }]);
});

it('cancels a scheduled reconnection on unsubscribe', () => {
  sockets[0].close();

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
