.stack {
  display: grid;
  gap: 16px;
}
h2 {
  font-size: 18px;
  font-weight: 700;
  letter-spacing: -0.01em;
}
.level {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
}
.level strong {
  font-size: 22px;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
}
.level progress,
.level p {
  grid-column: 1 / -1;
}
progress {
  --fill: var(--primary);
  width: 100%;
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 5px;
  appearance: none;
  background: var(--border);
}
progress.estimated {
  --fill: repeating-linear-gradient(135deg, var(--primary) 0 5px, transparent 5px 8px);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--fill);
}
progress::-moz-progress-bar {
  background: var(--fill);
}
fieldset {
  display: grid;
  gap: 8px;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 6px;
  padding: 0;
  font-weight: 600;
}
.option {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 2px 12px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}
.option:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
}
.option input {
  width: 18px;
  min-height: 18px;
  accent-color: var(--primary);
}
.option small {
  grid-column: 2;
  color: var(--muted-text);
  font-size: 13px;
  font-weight: 400;
}
.option .finding {
  color: var(--text);
  font-weight: 500;
  white-space: pre-line;
}
.finding:empty {
  display: none;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  align-items: start;
  gap: 16px;
}
.address {
  display: flex;
  align-items: center;
  gap: 12px;
}
.address code {
  flex: 1;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--muted);
  font-size: 13px;
  user-select: all;
  word-break: break-all;
}
.address button {
  flex: none;
  width: 96px;
}
.file-list {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.file-list:empty {
  display: none;
}
.file-list li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.file-list li > :first-child {
  overflow-wrap: anywhere;
}
.file-list li > :last-child {
  flex: none;
}
#directory-list li {
  padding: 10px 12px 10px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
}
#refused-files {
  margin-top: 8px;
}
