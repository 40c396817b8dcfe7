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
