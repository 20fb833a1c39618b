/** What the lock screen shows of a guided workout. Text is translated and in the user's units. */
export interface LiveActivityState {
  /** "Upper A" */
  workoutTitle: string;
  /** "Bench press" */
  exerciseName: string;
  /** "Set 3 of 3 · 102.5 kg × 5" */
  detail: string;
  startedAtMs: number;
  /** Completed sets as a fraction of all sets, from 0 to 1. */
  progress: number;
  /** The interval that the system counts down, or `null` during a set. */
  rest: { startedAtMs: number; endsAtMs: number } | null;
  /** The deep link that a tap opens. */
  url: string;
}

export interface LiveActivityService {
  /** Starts the activity, or updates the running one, even one started before an app restart. */
  show(state: LiveActivityState): Promise<void>;
  /** Ends the running activity, if any. */
  end(): Promise<void>;
}
