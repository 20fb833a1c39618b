import { Observable } from './Observable';
import type { LiveActivityService, LiveActivityState } from '../../src/services/liveActivity';

export class FakeLiveActivityService implements LiveActivityService {
  readonly state = new Observable<LiveActivityState | null>(null);

  async show(state: LiveActivityState): Promise<void> {
    this.state.set(state);
  }

  async end(): Promise<void> {
    this.state.set(null);
  }
}
