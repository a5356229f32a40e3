import type { ContentUpdates, Logger } from '../serviceDependencies';
import { computeRetryDelayMs } from '../sync/backoff';

/** OpenAPI does not describe WebSocket messages, so this type is not generated. */
interface ContentUpdate {
  contentVersion: number;
}

/** Each subscription holds one WebSocket, and reconnects with backoff when it closes. */
export function createWebSocketContentUpdates(
  apiUrl: string,
  logger: Logger,
): ContentUpdates {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/content/updates`;

  function parseContentVersion(message: string): number | undefined {
    try {
      return (JSON.parse(message) as ContentUpdate).contentVersion;
    } catch (error) {
      logger.warn('Ignored a malformed content update message', { error });
      return undefined;
    }
  }

  return {
    subscribe(listener) {
      let socket: WebSocket;
      let failureCount = 0;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      function openSocket(): void {
        socket = new WebSocket(socketUrl);
        socket.onmessage = event => {
          const contentVersion = parseContentVersion(event.data);
          if (contentVersion !== undefined) {
            failureCount = 0;
            listener(contentVersion);
          }
        };
        // A failed connection attempt also ends in a close event.
        socket.onclose = () => {
          failureCount += 1;
          reconnectTimer = setTimeout(
            openSocket,
            computeRetryDelayMs(failureCount),
          );
        };
      }

      openSocket();
      return () => {
        clearTimeout(reconnectTimer);
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
