:root {
  --primary: #4cc9e6;
  --muted: #93a3b4;
  --outline: #344352;

  background: #1f2833;
  color: #e8eef4;
  color-scheme: dark;
  font:
    13px/1.4 Roboto-Regular,
    sans-serif;
}

body {
  margin: 0;
}

#frame {
  display: grid;
  grid-template: 100vh / minmax(0, 1fr) 420px;
}

main {
  position: relative;
  overflow: clip;
}

.device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: clip;
  border-radius: 32px;
  background: #0b1016;
  box-shadow:
    0 0 0 9px #04070a,
    0 0 0 11px #465768,
    0 24px 64px #000a;
}

.device iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.device::after {
  position: absolute;
  background: #000;
  content: '';
  pointer-events: none;
}

.device.tabletop::after {
  inset: calc(50% - 1px) 0;
}

.device.book::after {
  inset: 0 calc(50% - 1px);
}

.background-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  margin: 0;
  background: #0b1016e6;
  font-size: 16px;
}

aside {
  overflow-y: auto;
  padding: 0 24px;
  background: #121922;
}

h1,
h2,
.field {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0;
}

h1 {
  height: 68px;
  font:
    20px RobotoSlab-Medium,
    serif;
}

h1 img {
  width: 36px;
}

h2 {
  grid-column: 1 / -1;
  min-height: 32px;
  font:
    14px Roboto-Medium,
    sans-serif;
}

h2 button {
  margin-left: auto;
}

small {
  color: var(--muted);
  font:
    12px Roboto-Regular,
    sans-serif;
}

.transient {
  color: #ffc857;
  animation: fade-out 1s 5s forwards;
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}

code {
  color: var(--primary);
  font:
    12px RobotoMono-Regular,
    monospace;
  user-select: all;
}

section {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 2px 20px;
  border-top: 1px solid #26323f;
  padding: 8px 0 10px;
}

[role='alert'] {
  color: #ff5d6c;
}

.field {
  justify-content: space-between;
  min-height: 30px;
  color: #c5d0db;
}

button,
select {
  min-width: 0;
  border: 1px solid var(--outline);
  border-radius: 8px;
  padding: 4px 8px;
  background: #1a232e;
  color: inherit;
  font:
    12px Roboto-Regular,
    sans-serif;
  cursor: pointer;
}

:is(button, select):hover {
  border-color: var(--primary);
}

[role='switch'] {
  width: 32px;
  height: 18px;
  margin: 0;
  border-radius: 9px;
  background: radial-gradient(circle, #e8eef4 6px, transparent 7px) 0 0 / 18px no-repeat
    var(--outline);
  appearance: none;
  cursor: pointer;
  transition: 0.15s;
}

[role='switch']:checked {
  background-color: #2a9db8;
  background-position: 100% 0;
}

.tray div {
  display: grid;
  grid-column: 1 / -1;
  gap: 6px;
  max-height: 150px;
  overflow-y: auto;
}

.tray button {
  display: grid;
  padding: 8px 12px;
  text-align: left;
}
