export interface SocketOptions {
  url: string;
  protocols: string[];
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: () => void;
}

export interface SocketService {
  /** Opens a WebSocket, and returns a function that closes it. A failure calls `onClose`. */
  connect(options: SocketOptions): () => void;
}

export const socket: SocketService = {
  connect({ url, protocols, onOpen, onMessage, onClose }) {
    const webSocket = new WebSocket(url, protocols);
    webSocket.onopen = onOpen;
    webSocket.onmessage = ({ data }) => onMessage(String(data));
    webSocket.onclose = onClose;
    return () => webSocket.close();
  },
};
