:root {
  color-scheme: light dark;
  --background: light-dark(#f8fafc, #020617);
  --surface: light-dark(#ffffff, #0f172a);
  --muted: light-dark(#f1f5f9, #1e293b);
  --border: light-dark(#e2e8f0, #1e293b);
  --text: light-dark(#0f172a, #f8fafc);
  --secondary: light-dark(#475569, #94a3b8);
  --primary: light-dark(#2563eb, #60a5fa);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1240px;
  margin: auto;
  padding: 24px 20px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
}
h1 {
  font-size: 26px;
  font-weight: 800;
  line-height: 1.1;
}
h2,
h3 {
  font-size: 17px;
}
h2 {
  margin: 24px 0 12px;
}
main {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}
section {
  flex: 3 1 480px;
}
aside {
  flex: 1 1 240px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.secondary,
[data-empty]:empty::before {
  color: var(--secondary);
  font-size: 13px;
}
[data-empty]:empty::before {
  content: attr(data-empty);
}

.field {
  display: grid;
  flex: 1 1 140px;
  gap: 4px;
  color: var(--secondary);
  font-size: 11px;
  font-weight: 600;
  text-transform: uppercase;
}
.field :is(input, select),
button {
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  font-family: inherit;
  font-size: 15px;
}
.field :is(input, select) {
  width: 100%;
  background: var(--muted);
  color: var(--text);
}
button {
  padding: 0 20px;
  background: var(--primary);
  color: var(--surface);
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}

#pairing {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  margin-bottom: 12px;
}
#booths {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
  gap: 12px;
}
.booth-title {
  display: flex;
  justify-content: space-between;
  align-items: start;
  gap: 12px;
}
.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin: 12px 0;
  accent-color: var(--primary);
}
.printer {
  display: grid;
  grid-template-columns: 72px 72px 1fr;
  gap: 12px;
}

li {
  list-style: none;
}
li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.message-body {
  margin-top: 4px;
  font-size: 13px;
  white-space: pre-line;
}

.badge {
  text-transform: capitalize;
  flex: none;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--muted);
  color: var(--secondary);
  font-size: 13px;
  font-weight: 600;
}
.notice {
  width: 100%;
  margin-top: 12px;
  padding: 8px 12px;
  border-radius: 12px;
  font-size: 13px;
}
.primary {
  background: light-dark(#eff6ff, #172554);
  color: var(--primary);
}
.success {
  background: light-dark(#dcfce7, #052e16);
  color: light-dark(#15803d, #4ade80);
}
.warning {
  background: light-dark(#fef3c7, #451a03);
  color: light-dark(#92400e, #fcd34d);
}
.danger {
  background: light-dark(#fee2e2, #450a0a);
  color: light-dark(#b91c1c, #fca5a5);
}

.display-link {
  color: var(--primary);
}
