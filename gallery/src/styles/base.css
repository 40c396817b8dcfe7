:root {
  --background: #f8fafc;
  --surface: #ffffff;
  --muted: #eef2f7;
  --border: #e2e8f0;
  --selected: #ffffff;
  --text: #0f172a;
  --text-secondary: #475569;
  --focus: #2563eb;
  --success: #15803d;
  --success-tint: #dcfce7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
  --brand: #f5c563;
  --night: #020617;
  --dusk: linear-gradient(150deg, #312e81, #86198f 60%, #c2410c);
  --serif: 'Playfair Display Variable', Georgia, serif;
  --margin: max(16px, env(safe-area-inset-left), env(safe-area-inset-right), (100% - 1240px) / 2);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #020617;
    --surface: #0f172a;
    --muted: #1e293b;
    --border: #334155;
    --selected: #475569;
    --text: #f8fafc;
    --text-secondary: #a8b5c7;
    --focus: #60a5fa;
    --success: #4ade80;
    --success-tint: #052e16;
    --danger: #fca5a5;
    --danger-tint: #450a0a;
  }
}

@media (min-width: 720px) {
  :root {
    --margin: max(32px, env(safe-area-inset-left), (100% - 1240px) / 2);
  }
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
small {
  display: block;
  font-size: 0.8125rem;
  font-weight: 400;
}

html {
  background: var(--background);
}
/* With a mouse, hiding the scrollbar would resize the grid behind the dialog. */
@media (pointer: coarse) {
  html:has(dialog[open]) {
    overflow: hidden;
  }
}

body {
  margin: 0;
  color: var(--text);
  font:
    0.9375rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  /* The grid replaces its rows while scrolling, which the browser must not compensate for. */
  overflow-anchor: none;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}
button:disabled {
  cursor: default;
}

#page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}
#page > main {
  flex: 1;
  padding: 0 var(--margin);
}

footer {
  padding: 32px var(--margin) calc(32px + env(safe-area-inset-bottom));
  text-align: center;
  font-size: 0.8125rem;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}
footer p:first-child {
  margin-bottom: 4px;
  font: 1.125rem/1.3 var(--serif);
  color: var(--text);
}

.sprite {
  position: absolute;
  width: 0;
  height: 0;
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 36;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 24px;
  border-radius: 12px;
  background: var(--muted);
  color: var(--text);
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
  font-variant-numeric: tabular-nums;
  transition: opacity 0.15s;
}
.button.primary {
  background: var(--text);
  color: var(--background);
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--muted);
}
.button:active,
.icon-button:active {
  opacity: 0.7;
}

.notice,
.list-status {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 40px 24px;
  text-align: center;
}
.list-status:empty {
  padding: 0;
}
.notice {
  min-height: 92dvh;
}
.notice h1,
.list-status h2 {
  font: 500 1.875rem/1.2 var(--serif);
}
.notice p,
.list-status p {
  max-width: 21rem;
  color: var(--text-secondary);
  text-wrap: balance;
}
.notice .button {
  margin-top: 12px;
}

.prints {
  position: relative;
  width: 84px;
  height: 104px;
  margin: 16px 0 20px;
}
.prints i {
  position: absolute;
  inset: 0;
  border: solid #ffffff;
  border-width: 6px 6px 20px;
  border-radius: 6px;
  background: linear-gradient(150deg, #fde68a, #f9a8d4);
  box-shadow: 0 6px 20px rgb(15 23 42 / 18%);
}
.prints i:nth-child(1) {
  transform: translate(-44px, 8px) rotate(-14deg);
  background: linear-gradient(150deg, #bae6fd, #a5b4fc);
}
.prints i:nth-child(2) {
  transform: translate(44px, 8px) rotate(14deg);
  background: linear-gradient(150deg, #bbf7d0, #7dd3fc);
}

.spinner {
  width: 28px;
  height: 28px;
  border: 3px solid var(--border);
  border-top-color: var(--text);
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
