#guestBar {
  display: flex;
  justify-content: flex-end;
  container-type: size;
}
/* The window was not resized to the bar, as in a browser tab that shows a simulated booth. */
@media (min-height: 300px) {
  #guestBar.screen {
    top: auto;
    height: 64px;
  }
}
#counter {
  display: grid;
  flex: 1;
  align-content: center;
  padding: 0 20cqh;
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
  font-size: 44cqh;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
}
#counter-label {
  font-size: 23cqh;
}
#open-guestbook {
  display: flex;
  flex: none;
  justify-content: center;
  gap: 14cqh;
  width: 300cqh;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 33cqh;
  font-weight: 700;
  white-space: nowrap;
}
#open-guestbook svg {
  font-size: 46cqh;
  stroke-width: 2;
}
#guestBar .pad-button {
  flex: none;
  width: 100cqh;
  background: var(--muted);
  font-size: 44cqh;
}
#guestBar [data-pin='staff'] {
  background: none;
  color: var(--secondary-text);
  font-size: 34cqh;
}
