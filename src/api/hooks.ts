import { selectIsOnline } from './connectivitySlice';
import { api, type Profile, type ProfileChangesRequest } from './generated';
import { selectProfile, selectUnits } from './profileSlice';
import type { WeightUnit } from '../lib';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Returns the stored profile. It is null only while signed out or before onboarding. */
export function useProfile(): Profile | null {
  return useAppSelector(selectProfile);
}

export function useUnits(): WeightUnit {
  return useAppSelector(selectUnits);
}

/** Returns a function that shows `changes` at once. On failure it reverts them and rejects. */
export function useUpdateProfile(): (changes: ProfileChangesRequest) => Promise<Profile> {
  const dispatch = useAppDispatch();
  return (profileChangesRequest) =>
    dispatch(
      api.endpoints.updateProfile.initiate({ profileChangesRequest }, { track: false }),
    ).unwrap();
}

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
