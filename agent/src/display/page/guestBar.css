#guestBar {
  display: flex;
}
#counter {
  display: grid;
  flex: 1;
  align-content: center;
  padding: 0 20vh;
  line-height: 1.15;
  text-align: center;
}
#counter > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
#counter-value {
  color: var(--brand);
  font-size: 44vh;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
}
#counter-label {
  font-size: 23vh;
}
#open-guestbook {
  display: flex;
  flex: none;
  justify-content: center;
  gap: 14vh;
  width: 300vh;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 33vh;
  font-weight: 700;
  white-space: nowrap;
}
#open-guestbook svg {
  font-size: 46vh;
  stroke-width: 2;
}
#guestBar .pad-button {
  flex: none;
  width: 100vh;
  background: var(--muted);
  font-size: 44vh;
}
#guestBar [data-pin='staff'] {
  background: none;
  color: var(--secondary-text);
  font-size: 34vh;
}
