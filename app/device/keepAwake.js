import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'shift';

export function setScreenAwake(isAwake) {
  // Android rejects both calls while the app has no activity, when there is no screen to keep on.
  (isAwake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => {});
}
