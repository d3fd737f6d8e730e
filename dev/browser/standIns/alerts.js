import offerSoundUrl from '@flagfall/app/assets/offer.wav';
import { readDevice, updateDevice } from './simulatedDevice.js';
import { createElement, showSystemDialog } from './systemDialog.js';

const ringtone = createElement('audio', { src: offerSoundUrl, loop: true, volume: 0.4 });
const notificationElements = new Map();
let pressListener = null;

function cancelNotification(id) {
  notificationElements.get(id)?.remove();
  notificationElements.delete(id);
}

function setRinging(isRinging) {
  document.documentElement.toggleAttribute('data-ringing', isRinging);
  // Browsers refuse to play before the first tap on the page.
  if (isRinging) ringtone.play().catch(() => {});
  else ringtone.pause();
}

export const alerts = {
  cancelNotification,
  cancelAllNotifications: () => [...notificationElements.keys()].forEach(cancelNotification),
  getPermission: async () => (await readDevice()).alertPermission,
  startRinging: () => setRinging(true),
  stopRinging: () => setRinging(false),
  vibrate: () =>
    document.body.animate({ translate: ['0', '-2px', '0'] }, { duration: 60, iterations: 3 }),

  async requestPermission() {
    if ((await alerts.getPermission()) === 'undetermined') {
      const answers = { granted: 'Allow', denied: 'Don’t allow' };
      await updateDevice({
        alertPermission: await showSystemDialog('Allow “Flagfall” to send notifications?', answers),
      });
    }
    return alerts.getPermission();
  },

  async showNotification({ id, kind, refId, title, body }) {
    if ((await alerts.getPermission()) !== 'granted') return;
    cancelNotification(id);
    const element = createElement('button', {
      className: 'system-notification',
      textContent: `${title}\n${body}`,
    });
    element.onclick = () => {
      cancelNotification(id);
      pressListener?.({ kind, refId });
    };
    notificationElements.set(id, element);
    document.body.append(element);
  },

  subscribeToPresses(listener) {
    pressListener = listener;
    return () => (pressListener = null);
  },
};
