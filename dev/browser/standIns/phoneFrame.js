import './standIns.css';

/** With `?notch` in the URL, gives the page an iPhone's safe-area insets. */
export function emulatePhoneFrame() {
  document.documentElement.classList.toggle(
    'notch',
    new URLSearchParams(window.location.search).has('notch'),
  );
}
