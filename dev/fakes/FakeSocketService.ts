import type { SocketOptions, SocketService } from '../../src/services/socket';

export class FakeSocketService implements SocketService {
  /** The current connection. A test acts as the server by calling its handlers. */
  connection: SocketOptions | null = null;

  connect(options: SocketOptions): () => void {
    this.connection = options;
    return () => {
      if (this.connection === options) this.connection = null;
    };
  }
}
