import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  activate(): () => void;
}

const KEEP_AWAKE_TAG = 'chalkline';

export const keepAwake: KeepAwake = {
  activate() {
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
  },
};
