html {
  background: #000;
  color-scheme: dark;
}

* {
  scrollbar-width: none;
}

/* As on a phone, the closed drawer cannot be scrolled into view, and a double tap selects no text. */
#root > div {
  overflow: clip;
  user-select: none;
}

/* react-native-safe-area-context reads the insets from this probe element's padding. */
.notch [style*='safe-area-inset'] {
  padding: 44px 0 20px !important;
}

.system-dialog {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: #2c2c2e;
  color: #fff;
  font:
    16px/1.3 system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog p {
  margin: 20px 16px;
}

.system-dialog button {
  width: 100%;
  min-height: 44px;
  border: 0;
  border-top: 1px solid #48484a;
  background: none;
  color: #6cb4ff;
  font: inherit;
  cursor: pointer;
}

.system-notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #3a3a3c;
  color: #fff;
  font:
    14px/1.3 system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-line;
}

.street-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  touch-action: none;
}

.street-map .marker-anchor {
  display: flex;
  width: 0;
  height: 0;
  align-items: center;
  justify-content: center;
}

.map-credit {
  position: absolute;
  left: 16px;
  margin-bottom: 4px;
  padding: 1px 4px;
  border-radius: 4px;
  font:
    10px Barlow_500Medium,
    sans-serif;
}
