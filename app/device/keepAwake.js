import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'shift';

export async function setScreenAwake(isAwake) {
  try {
    // On Android the tag outlives a destroyed activity, and activating it again has no effect.
    await deactivateKeepAwake(TAG);
    if (isAwake) await activateKeepAwakeAsync(TAG);
  } catch {
    // Android rejects both calls while the app has no activity, when there is no screen to keep on.
  }
}
