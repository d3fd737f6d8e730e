@font-face {
  font-family: Barlow;
  font-weight: 500;
  src: url('vendor/barlow/500Medium/Barlow_500Medium.ttf');
}
@font-face {
  font-family: Barlow;
  font-weight: 700;
  src: url('vendor/barlow/700Bold/Barlow_700Bold.ttf');
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  justify-content: center;
  gap: 40px;
  padding: 20px;
  background: #16181c;
  color: #fff;
  color-scheme: dark;
  font:
    500 15px/1.35 Barlow,
    sans-serif;
}
.phone {
  position: sticky;
  top: 20px;
  flex: none;
  width: 410px;
  height: min(864px, 100vh - 40px);
  border: 10px solid #2c2f36;
  border-radius: 48px;
  background: #000;
  box-shadow:
    0 0 0 1px #4a4f59,
    0 24px 60px #000;
}
main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 14px;
  min-width: 0;
  max-width: 640px;
}
h1 {
  font-size: 26px;
}
h2 {
  color: #a9b0b8;
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
section {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 14px;
  background: #202329;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 130px;
  overflow-wrap: anywhere;
}
.muted {
  color: #a9b0b8;
}
.pin {
  color: #ffc107;
  font-size: 38px;
  font-weight: 700;
  letter-spacing: 6px;
  line-height: 1;
}
.error {
  padding: 10px 14px;
  border-radius: 10px;
  background: #331614;
  color: #ff8d83;
}
button,
input,
select {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid #444a55;
  border-radius: 9px;
  background: #2b2f37;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
button:hover:enabled {
  border-color: #ffc107;
}
button:disabled {
  cursor: default;
  opacity: 0.45;
}
button[aria-pressed='true'] {
  border-color: #ffc107;
  background: #ffc107;
  color: #000;
}
code {
  color: #ffc107;
  user-select: all;
}
a {
  color: #ffc107;
}
img {
  display: block;
  width: 56px;
  height: 56px;
  border-radius: 8px;
}
