import { Observable } from './Observable';
import type { NetworkService } from '../../src/services/network';

export class FakeNetworkService implements NetworkService {
  readonly isOnline = new Observable(true);

  setOnline(isOnline: boolean): void {
    this.isOnline.set(isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline.get());
    return this.isOnline.subscribe(listener);
  }
}
