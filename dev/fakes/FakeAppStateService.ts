import { Observable } from './Observable';
import type { AppStateService } from '../../src/services/appState';

export class FakeAppStateService implements AppStateService {
  private readonly isForeground = new Observable(true);

  setForeground = this.isForeground.set;
  subscribe = this.isForeground.subscribe;
}
