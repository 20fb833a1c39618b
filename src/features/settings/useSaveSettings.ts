import { type ProfileChangesRequest, useUpdateProfile } from '../../api';
import { useErrorToast } from '../../components';

/** Returns a function that applies `changes` at once, and reverts them with a toast on failure. */
export function useSaveSettings(): (changes: ProfileChangesRequest) => void {
  const updateProfile = useUpdateProfile();
  const showError = useErrorToast();
  return (changes) => void updateProfile(changes).catch(showError);
}
