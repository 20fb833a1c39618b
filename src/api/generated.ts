import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "auth",
  "customMetrics",
  "entries",
  "records",
  "plans",
  "profile",
  "usage",
  "workoutPlans",
  "starterPlans",
  "workoutSessions",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestLoginCode: build.mutation<
        RequestLoginCodeApiResponse,
        RequestLoginCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.loginEmailRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      verifyLoginCode: build.mutation<
        VerifyLoginCodeApiResponse,
        VerifyLoginCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.loginCodeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      listCustomMetrics: build.query<
        ListCustomMetricsApiResponse,
        ListCustomMetricsApiArg
      >({
        query: () => ({ url: `/custom-metrics` }),
        providesTags: ["customMetrics"],
      }),
      saveCustomMetric: build.mutation<
        SaveCustomMetricApiResponse,
        SaveCustomMetricApiArg
      >({
        query: (queryArg) => ({
          url: `/custom-metrics`,
          method: "POST",
          body: queryArg.customMetricRequest,
        }),
        invalidatesTags: ["customMetrics"],
      }),
      pullEntries: build.query<PullEntriesApiResponse, PullEntriesApiArg>({
        query: (queryArg) => ({
          url: `/entries`,
          params: {
            limit: queryArg.limit,
            since: queryArg.since,
          },
        }),
        providesTags: ["entries"],
      }),
      syncEntries: build.mutation<SyncEntriesApiResponse, SyncEntriesApiArg>({
        query: (queryArg) => ({
          url: `/entries/sync`,
          method: "POST",
          body: queryArg.entryBatchRequest,
        }),
        invalidatesTags: ["entries"],
      }),
      renameExercise: build.mutation<
        RenameExerciseApiResponse,
        RenameExerciseApiArg
      >({
        query: (queryArg) => ({
          url: `/exercises/rename`,
          method: "POST",
          body: queryArg.exerciseRenameRequest,
        }),
        invalidatesTags: ["records"],
      }),
      listSubscriptionPlans: build.query<
        ListSubscriptionPlansApiResponse,
        ListSubscriptionPlansApiArg
      >({
        query: () => ({ url: `/plans` }),
        providesTags: ["plans"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ["profile"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/profile`,
          method: "PUT",
          body: queryArg.profileChangesRequest,
        }),
        invalidatesTags: ["profile"],
      }),
      listPersonalRecords: build.query<
        ListPersonalRecordsApiResponse,
        ListPersonalRecordsApiArg
      >({
        query: () => ({ url: `/records` }),
        providesTags: ["records"],
      }),
      getUsage: build.query<GetUsageApiResponse, GetUsageApiArg>({
        query: () => ({ url: `/usage` }),
        providesTags: ["usage"],
      }),
      listWorkoutPlans: build.query<
        ListWorkoutPlansApiResponse,
        ListWorkoutPlansApiArg
      >({
        query: () => ({ url: `/workout-plans` }),
        providesTags: ["workoutPlans"],
      }),
      createWorkoutPlan: build.mutation<
        CreateWorkoutPlanApiResponse,
        CreateWorkoutPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/workout-plans`,
          method: "POST",
          body: queryArg.workoutPlanRequest,
        }),
        invalidatesTags: ["workoutPlans"],
      }),
      getWorkoutPlan: build.query<
        GetWorkoutPlanApiResponse,
        GetWorkoutPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/workout-plans/${encodeURIComponent(String(queryArg.planId))}`,
        }),
        providesTags: ["workoutPlans"],
      }),
      updateWorkoutPlan: build.mutation<
        UpdateWorkoutPlanApiResponse,
        UpdateWorkoutPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/workout-plans/${encodeURIComponent(String(queryArg.planId))}`,
          method: "PUT",
          body: queryArg.workoutPlanRequest,
        }),
        invalidatesTags: ["workoutPlans"],
      }),
      deleteWorkoutPlan: build.mutation<
        DeleteWorkoutPlanApiResponse,
        DeleteWorkoutPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/workout-plans/${encodeURIComponent(String(queryArg.planId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["workoutPlans"],
      }),
      listStarterPlans: build.query<
        ListStarterPlansApiResponse,
        ListStarterPlansApiArg
      >({
        query: () => ({ url: `/workout-plans/starters` }),
        providesTags: ["starterPlans"],
      }),
      listWorkoutSessions: build.query<
        ListWorkoutSessionsApiResponse,
        ListWorkoutSessionsApiArg
      >({
        query: (queryArg) => ({
          url: `/workout-sessions`,
          params: {
            state: queryArg.state,
          },
        }),
        providesTags: ["workoutSessions"],
      }),
      saveWorkoutSession: build.mutation<
        SaveWorkoutSessionApiResponse,
        SaveWorkoutSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/workout-sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: "PUT",
          body: queryArg.workoutSessionRequest,
        }),
        invalidatesTags: ["workoutSessions"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type RequestLoginCodeApiResponse = unknown;
export type RequestLoginCodeApiArg = {
  loginEmailRequest: LoginEmailRequest;
};
export type RefreshTokensApiResponse = /** status 200  */ TokenPair;
export type RefreshTokensApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifyLoginCodeApiResponse = /** status 200  */ TokenPair;
export type VerifyLoginCodeApiArg = {
  loginCodeRequest: LoginCodeRequest;
};
export type ListCustomMetricsApiResponse = /** status 200  */ CustomMetricPage;
export type ListCustomMetricsApiArg = void;
export type SaveCustomMetricApiResponse = /** status 200  */ CustomMetric;
export type SaveCustomMetricApiArg = {
  customMetricRequest: CustomMetricRequest;
};
export type PullEntriesApiResponse = /** status 200  */ EntryChangesRead;
export type PullEntriesApiArg = {
  limit?: number;
  since?: string;
};
export type SyncEntriesApiResponse = /** status 200  */ SyncResultRead;
export type SyncEntriesApiArg = {
  entryBatchRequest: EntryBatchRequestWrite;
};
export type RenameExerciseApiResponse = /** status 200  */ RenamedExercise;
export type RenameExerciseApiArg = {
  exerciseRenameRequest: ExerciseRenameRequest;
};
export type ListSubscriptionPlansApiResponse =
  /** status 200  */ SubscriptionPlanPage;
export type ListSubscriptionPlansApiArg = void;
export type GetProfileApiResponse = /** status 200  */ ProfileRead;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200  */ ProfileRead;
export type UpdateProfileApiArg = {
  profileChangesRequest: ProfileChangesRequest;
};
export type ListPersonalRecordsApiResponse =
  /** status 200  */ PersonalRecordPage;
export type ListPersonalRecordsApiArg = void;
export type GetUsageApiResponse = /** status 200  */ Usage;
export type GetUsageApiArg = void;
export type ListWorkoutPlansApiResponse =
  /** status 200  */ WorkoutPlanPageRead;
export type ListWorkoutPlansApiArg = void;
export type CreateWorkoutPlanApiResponse = /** status 201  */ WorkoutPlanRead;
export type CreateWorkoutPlanApiArg = {
  workoutPlanRequest: WorkoutPlanRequest;
};
export type GetWorkoutPlanApiResponse = /** status 200  */ WorkoutPlanRead;
export type GetWorkoutPlanApiArg = {
  planId: string;
};
export type UpdateWorkoutPlanApiResponse = /** status 200  */ WorkoutPlanRead;
export type UpdateWorkoutPlanApiArg = {
  planId: string;
  workoutPlanRequest: WorkoutPlanRequest;
};
export type DeleteWorkoutPlanApiResponse = unknown;
export type DeleteWorkoutPlanApiArg = {
  planId: string;
};
export type ListStarterPlansApiResponse = /** status 200  */ StarterPlanPage;
export type ListStarterPlansApiArg = void;
export type ListWorkoutSessionsApiResponse =
  /** status 200  */ WorkoutSessionPageRead;
export type ListWorkoutSessionsApiArg = {
  state?: "idle" | "active" | "resting" | "completed" | "abandoned";
};
export type SaveWorkoutSessionApiResponse =
  /** status 200  */ WorkoutSessionRead;
export type SaveWorkoutSessionApiArg = {
  sessionId: string;
  workoutSessionRequest: WorkoutSessionRequest;
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  };
};
export type LoginEmailRequest = {
  email: string;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type LoginCodeRequest = {
  email: string;
  code: string;
};
export type CustomMetric = {
  key: string;
  label: string;
  unit: string;
  aggregation: "sum" | "avg" | "last";
};
export type CustomMetricPage = {
  results: CustomMetric[];
  next: string | null;
};
export type CustomMetricRequest = {
  key: string;
  label: string;
  unit?: string;
  aggregation?: "sum" | "avg" | "last";
};
export type WorkoutSet = {
  exercise: string;
  setIndex: number;
  setType: "working" | "warmup" | "drop" | "failure";
  reps: number | null;
  load: number;
  loadUnit: "kg" | "lb";
  rpe: number | null;
  durationSec: number | null;
  distanceM: number | null;
};
export type WorkoutEntry = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  deleted: boolean;
  kind: "workout";
  sets: WorkoutSet[];
};
export type WorkoutEntryRead = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  changedAt: string | null;
  deleted: boolean;
  kind: "workout";
  sets: WorkoutSet[];
};
export type MealItem = {
  name: string;
  grams: number | null;
  proteinG: number | null;
  carbsG: number | null;
  fatG: number | null;
  barcode: string | null;
  estimated: boolean;
  kcal: number | null;
  foodId: string | null;
  quantity: number | null;
  unit: string;
  phrase: string;
  corrected: boolean;
};
export type Meal = {
  name: string;
  grams: number | null;
  proteinG: number | null;
  carbsG: number | null;
  fatG: number | null;
  barcode: string | null;
  estimated: boolean;
  kcal: number;
  items: MealItem[];
};
export type MealEntry = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  deleted: boolean;
  kind: "meal";
  meal: Meal;
};
export type MealEntryRead = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  changedAt: string | null;
  deleted: boolean;
  kind: "meal";
  meal: Meal;
};
export type Measurement = {
  metricKey: string;
  value: number;
  unit: string;
  startedAt: string | null;
  endedAt: string | null;
};
export type WeightEntry = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  deleted: boolean;
  kind: "weight";
  measurement: Measurement;
};
export type WeightEntryRead = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  changedAt: string | null;
  deleted: boolean;
  kind: "weight";
  measurement: Measurement;
};
export type SleepEntry = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  deleted: boolean;
  kind: "sleep";
  measurement: Measurement;
};
export type SleepEntryRead = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  changedAt: string | null;
  deleted: boolean;
  kind: "sleep";
  measurement: Measurement;
};
export type Habit = {
  habitKey: string;
  done: boolean;
};
export type HabitEntry = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  deleted: boolean;
  kind: "habit";
  habit: Habit;
};
export type HabitEntryRead = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  changedAt: string | null;
  deleted: boolean;
  kind: "habit";
  habit: Habit;
};
export type CustomEntry = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  deleted: boolean;
  kind: "custom";
  measurement: Measurement;
};
export type CustomEntryRead = {
  id: string;
  occurredAt: string;
  localDate: string;
  source:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note: string;
  updatedAt: string;
  changedAt: string | null;
  deleted: boolean;
  kind: "custom";
  measurement: Measurement;
};
export type Entry =
  | WorkoutEntry
  | MealEntry
  | WeightEntry
  | SleepEntry
  | HabitEntry
  | CustomEntry;
export type EntryRead =
  | WorkoutEntryRead
  | MealEntryRead
  | WeightEntryRead
  | SleepEntryRead
  | HabitEntryRead
  | CustomEntryRead;
export type EntryChanges = {
  entries: Entry[];
  nextSince: string;
  hasMore: boolean;
};
export type EntryChangesRead = {
  entries: EntryRead[];
  nextSince: string;
  hasMore: boolean;
};
export type RejectedEntry = {
  id: string;
  code: string;
  message: string;
};
export type SyncResult = {
  entries: Entry[];
  rejected: RejectedEntry[];
};
export type SyncResultRead = {
  entries: EntryRead[];
  rejected: RejectedEntry[];
};
export type WorkoutSetRequest = {
  exercise: string;
  setIndex?: number;
  setType?: "working" | "warmup" | "drop" | "failure";
  reps?: number | null;
  load?: number;
  loadUnit: "kg" | "lb";
  rpe?: number | null;
  durationSec?: number | null;
  distanceM?: number | null;
};
export type WorkoutEntryRequest = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "workout";
  sets: WorkoutSetRequest[];
};
export type MealItemRequest = {
  name: string;
  grams?: number | null;
  proteinG?: number | null;
  carbsG?: number | null;
  fatG?: number | null;
  barcode?: string | null;
  estimated?: boolean;
  kcal?: number | null;
  foodId?: string | null;
  quantity?: number | null;
  unit?: string;
  phrase?: string;
  corrected?: boolean;
};
export type MealRequest = {
  name: string;
  grams?: number | null;
  proteinG?: number | null;
  carbsG?: number | null;
  fatG?: number | null;
  barcode?: string | null;
  estimated?: boolean;
  kcal: number;
  items?: MealItemRequest[];
};
export type MealEntryRequest = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "meal";
  meal: MealRequest;
};
export type MeasurementRequest = {
  metricKey: string;
  value: number;
  unit?: string;
  startedAt?: string | null;
  endedAt?: string | null;
};
export type MeasurementRequestWrite = {
  metricKey: string;
  value: number;
  unit?: string;
  startedAt?: string | null;
  endedAt?: string | null;
  label?: string;
  aggregation?: "sum" | "avg" | "last";
};
export type WeightEntryRequest = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "weight";
  measurement: MeasurementRequest;
};
export type WeightEntryRequestWrite = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "weight";
  measurement: MeasurementRequestWrite;
};
export type SleepEntryRequest = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "sleep";
  measurement: MeasurementRequest;
};
export type SleepEntryRequestWrite = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "sleep";
  measurement: MeasurementRequestWrite;
};
export type HabitRequest = {
  habitKey: string;
  done: boolean;
};
export type HabitEntryRequest = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "habit";
  habit: HabitRequest;
};
export type CustomEntryRequest = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "custom";
  measurement: MeasurementRequest;
};
export type CustomEntryRequestWrite = {
  id: string;
  occurredAt: string;
  localDate?: string;
  source?:
    | "chat"
    | "voice"
    | "photo"
    | "barcode"
    | "assistant"
    | "manual"
    | "guided"
    | "import";
  note?: string;
  updatedAt: string;
  deleted?: boolean;
  kind: "custom";
  measurement: MeasurementRequestWrite;
};
export type EntryRequest =
  | WorkoutEntryRequest
  | MealEntryRequest
  | WeightEntryRequest
  | SleepEntryRequest
  | HabitEntryRequest
  | CustomEntryRequest;
export type EntryRequestWrite =
  | WorkoutEntryRequest
  | MealEntryRequest
  | WeightEntryRequestWrite
  | SleepEntryRequestWrite
  | HabitEntryRequest
  | CustomEntryRequestWrite;
export type EntryBatchRequest = {
  entries: EntryRequest[];
};
export type EntryBatchRequestWrite = {
  entries: EntryRequestWrite[];
};
export type RenamedExercise = {
  exercise: string;
  entryCount: number;
};
export type ExerciseRenameRequest = {
  exercise: string;
  newName: string;
};
export type DailyLimits = {
  messages: number;
  uploadBytes: number;
};
export type Entitlements = {
  analysisDays: number;
  earlyAccess: boolean;
  video: boolean;
  voiceReplies: boolean;
  proModel: boolean;
};
export type SubscriptionPlan = {
  key: "free" | "basic" | "premium";
  name: string;
  limits: DailyLimits;
  entitlements: Entitlements;
};
export type SubscriptionPlanPage = {
  results: SubscriptionPlan[];
  next: string | null;
};
export type Profile = {
  displayName: string;
  units: "kg" | "lb";
  goalType: "build_muscle" | "lose_fat" | "strength" | "health";
  theme: "system" | "light" | "dark" | "ocean" | "forest";
  proactiveEnabled: boolean;
  timezone: string;
  llmConsent: boolean;
};
export type ProfileRead = {
  userId: string;
  email: string;
  displayName: string;
  units: "kg" | "lb";
  goalType: "build_muscle" | "lose_fat" | "strength" | "health";
  theme: "system" | "light" | "dark" | "ocean" | "forest";
  plan: "free" | "basic" | "premium";
  proactiveEnabled: boolean;
  timezone: string;
  llmConsent: boolean;
  llmConsentAt: string | null;
  createdAt: string;
};
export type ProfileChangesRequest = {
  displayName?: string;
  units?: "kg" | "lb";
  goalType?: "build_muscle" | "lose_fat" | "strength" | "health";
  theme?: "system" | "light" | "dark" | "ocean" | "forest";
  proactiveEnabled?: boolean;
  timezone?: string;
  llmConsent?: boolean;
};
export type PersonalRecord = {
  userId: string;
  exercise: string;
  type: "1rm_est" | "max_load" | "max_reps";
  /** In kg, or a count for `max_reps`. */
  value: number;
  entryId: string;
  achievedAt: string;
  localDate: string;
  reps: number | null;
  load: number;
  loadUnit: "kg" | "lb";
};
export type PersonalRecordPage = {
  results: PersonalRecord[];
  next: string | null;
};
export type Usage = {
  userId: string;
  day: string;
  flashMessages: number;
  uploadBytes: number;
  resetsAt: string;
  plan: "free" | "basic" | "premium";
  limits: DailyLimits;
  entitlements: Entitlements;
};
export type WorkoutPlanStep = {
  exercise: string;
  sets: number;
  reps: number | null;
  durationSec: number | null;
  load: number | null;
  loadUnit: ("kg" | "lb" | null) | null;
  restSec: number;
  isSupersetWithNext: boolean;
};
export type WorkoutPlanStepRead = {
  exercise: string;
  sets: number;
  reps: number | null;
  durationSec: number | null;
  load: number | null;
  loadUnit: ("kg" | "lb" | null) | null;
  restSec: number;
  isSupersetWithNext: boolean;
  prescribedAt: string;
};
export type WorkoutPlan = {
  title: string;
  steps: WorkoutPlanStep[];
};
export type WorkoutPlanRead = {
  id: string;
  title: string;
  steps: WorkoutPlanStepRead[];
  lastCompletedAt: string | null;
};
export type WorkoutPlanPage = {
  results: WorkoutPlan[];
  next: string | null;
};
export type WorkoutPlanPageRead = {
  results: WorkoutPlanRead[];
  next: string | null;
};
export type WorkoutPlanStepRequest = {
  exercise: string;
  sets: number;
  reps?: number | null;
  durationSec?: number | null;
  load?: number | null;
  loadUnit?: ("kg" | "lb" | null) | null;
  restSec?: number;
  isSupersetWithNext?: boolean;
};
export type WorkoutPlanRequest = {
  title: string;
  steps: WorkoutPlanStepRequest[];
};
export type PlanStepValues = {
  exercise: string;
  sets: number;
  reps: number | null;
  durationSec: number | null;
  load: number | null;
  loadUnit: ("kg" | "lb" | null) | null;
  restSec: number;
  isSupersetWithNext: boolean;
};
export type StarterPlan = {
  title: string;
  steps: PlanStepValues[];
};
export type StarterPlanPage = {
  results: StarterPlan[];
  next: string | null;
};
export type WorkoutSession = {
  planId: string | null;
  title: string;
  state: "idle" | "active" | "resting" | "completed" | "abandoned";
  currentStep: number;
  currentSet: number;
  startedAt: string;
  endedAt: string | null;
  updatedAt: string;
};
export type WorkoutSessionRead = {
  id: string;
  planId: string | null;
  title: string;
  state: "idle" | "active" | "resting" | "completed" | "abandoned";
  currentStep: number;
  currentSet: number;
  startedAt: string;
  endedAt: string | null;
  updatedAt: string;
};
export type WorkoutSessionPage = {
  results: WorkoutSession[];
  next: string | null;
};
export type WorkoutSessionPageRead = {
  results: WorkoutSessionRead[];
  next: string | null;
};
export type WorkoutSessionRequest = {
  planId: string | null;
  title: string;
  state: "idle" | "active" | "resting" | "completed" | "abandoned";
  currentStep: number;
  currentSet: number;
  startedAt: string;
  endedAt: string | null;
  updatedAt: string;
};
export const {
  useRequestLoginCodeMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useVerifyLoginCodeMutation,
  useListCustomMetricsQuery,
  useLazyListCustomMetricsQuery,
  useSaveCustomMetricMutation,
  usePullEntriesQuery,
  useLazyPullEntriesQuery,
  useSyncEntriesMutation,
  useRenameExerciseMutation,
  useListSubscriptionPlansQuery,
  useLazyListSubscriptionPlansQuery,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useListPersonalRecordsQuery,
  useLazyListPersonalRecordsQuery,
  useGetUsageQuery,
  useLazyGetUsageQuery,
  useListWorkoutPlansQuery,
  useLazyListWorkoutPlansQuery,
  useCreateWorkoutPlanMutation,
  useGetWorkoutPlanQuery,
  useLazyGetWorkoutPlanQuery,
  useUpdateWorkoutPlanMutation,
  useDeleteWorkoutPlanMutation,
  useListStarterPlansQuery,
  useLazyListStarterPlansQuery,
  useListWorkoutSessionsQuery,
  useLazyListWorkoutSessionsQuery,
  useSaveWorkoutSessionMutation,
} = injectedRtkApi;
