@import '@fontsource-variable/inter/wght.css';
@import '@fontsource-variable/playfair-display/wght.css';
@import '../../setup/page/tokens.css';
@import './guestBar.css';
@import './guestbook/guestbook.css';
@import './guestbook/stage.css';
@import './lock.css';
@import './message.css';
@import './pinPad.css';

* {
  box-sizing: border-box;
  margin: 0;
  touch-action: none;
}
[hidden] {
  display: none !important;
}
:root {
  color-scheme: dark;
  /* Every size scales with the screen's shorter side. */
  font-size: 3.6vmin;
  overflow: hidden;
}
body {
  background: var(--surface);
  color: var(--text);
  font-family: 'Inter Variable', system-ui, sans-serif;
  line-height: 1.35;
  overflow-wrap: anywhere;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
img {
  pointer-events: none;
}
svg {
  width: 1em;
  height: 1em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
:where(button) {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button:active {
  opacity: 0.6;
}
.screen {
  position: fixed;
  inset: 0;
}
