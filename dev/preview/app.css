html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  background: #0b1016;
  color-scheme: dark;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

#app {
  display: flex;
  flex-direction: column;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--safe-area) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 0 24px;
  font: 14px Roboto-Medium;
}

.status-time {
  flex: 1;
}

/* Generated content, so that text queries of tests do not match it. */
.status-time::before {
  content: '9:41';
}

.home-indicator {
  position: absolute;
  left: calc(50% - 56px);
  width: 112px;
  height: 4px;
  border-radius: 2px;
  background: currentcolor;
  opacity: 0.55;
}

.notice,
.date-picker {
  font: 16px/1.5 Roboto-Regular;
}

.notice {
  margin: auto 32px;
  text-align: center;
}

.date-picker {
  border: 0;
  border-radius: 28px;
  padding: 24px;
  background: #1a232e;
}

.date-picker label {
  display: grid;
  gap: 16px;
  margin-bottom: 16px;
  text-align: left;
}

.date-picker form {
  text-align: right;
}

.date-picker :is(input, button) {
  min-height: 48px;
  border: 0;
  border-radius: 8px;
  padding: 0 16px;
  font: inherit;
}

.date-picker button {
  background: none;
  color: #4cc9e6;
}

/* On a phone, a screen below the top of the stack keeps its layout. The web stack hides it with
   `display: none`, which makes FlashList measure rows of zero height and lose its scroll offset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
