export interface LinkEvents {
  onOpen(): void;
  onText(text: string): void;
  /** Also when it could not open. */
  onClose(): void;
}

export interface Link {
  send(text: string): void;
  close(): void;
}

/** Opens one connection to `/ws`. It must not call back before it returns. */
export type Connect = (events: LinkEvents) => Link;

/** Links made of WebSockets: the platform's, or those of the `ws` package. */
export function overWebSocket(open: () => WebSocket): Connect {
  return ({ onOpen, onText, onClose }) => {
    const socket = open();
    socket.onopen = onOpen;
    socket.onmessage = (event) => onText(String(event.data));
    socket.onclose = onClose;
    socket.onerror = onClose;
    return { send: (text) => socket.send(text), close: () => socket.close() };
  };
}
