import { Observable } from './Observable';
import type { HomeWidgetName, HomeWidgetService, Timeline } from '../../src/services/homeWidgets';

/** Like iOS, it cannot pin a widget. */
export class FakeHomeWidgetService implements HomeWidgetService {
  readonly timelines = new Observable<Partial<Record<HomeWidgetName, Timeline>>>({});

  async updateTimeline(name: HomeWidgetName, timeline: Timeline): Promise<void> {
    this.timelines.set({ ...this.timelines.get(), [name]: timeline });
  }

  async requestPin(): Promise<boolean> {
    return false;
  }
}
