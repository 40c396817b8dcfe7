form {
  display: grid;
  gap: 16px;
}
.field {
  display: grid;
  gap: 6px;
}
label,
h3 {
  font-size: inherit;
  font-weight: 600;
}
input,
select,
textarea,
button {
  min-height: 48px;
  border: 1px solid transparent;
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
input,
select,
textarea {
  width: 100%;
  padding: 0 16px;
  border-radius: 12px;
  background: var(--muted);
  color: var(--text);
}
textarea {
  padding-block: 12px;
  field-sizing: content;
  resize: vertical;
}
select {
  /* Moves the native arrow in from the edge. */
  border-right-width: 12px;
}
::placeholder {
  color: var(--muted-text);
}
:is(input, textarea)[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
#code {
  color: var(--primary);
  font-size: 24px;
  font-weight: 800;
  letter-spacing: 0.3em;
  text-transform: uppercase;
}
.hint,
.error {
  color: var(--secondary-text);
  font-size: 13px;
}
.error {
  color: var(--danger);
  font-weight: 600;
}
.error:empty {
  display: none;
}
.switch-row,
.actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.actions {
  flex-wrap: wrap;
  justify-content: start;
}
[role='switch'] {
  flex: none;
  width: 52px;
  min-height: 32px;
  padding: 3px;
  border-radius: 16px;
  appearance: none;
  background: var(--secondary-text);
  cursor: pointer;
}
[role='switch']::before {
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--surface);
  content: '';
  transition: translate 0.15s;
}
[role='switch']:checked {
  background: var(--primary);
}
[role='switch']:checked::before {
  translate: 20px;
}
button {
  padding: 0 32px;
  border-radius: 24px;
  background: var(--text);
  color: var(--background);
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  opacity: 0.88;
}
button:active,
button:disabled {
  opacity: 0.6;
}
button:disabled {
  cursor: progress;
}
button.secondary {
  margin-left: auto;
  padding: 0 20px;
  border-color: var(--border);
  background: none;
  color: var(--text);
}
.saved {
  color: var(--success);
  font-weight: 600;
}
