#pin-entry {
  display: flex;
  align-items: center;
  justify-content: space-evenly;
  height: 100%;
}
.prompt {
  display: grid;
  justify-items: start;
  gap: 0.7rem;
  width: 16rem;
}
.prompt h1,
.notice h1 {
  font-size: 2.2rem;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1.15;
}
#pin-status,
.notice p,
.text-button {
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
}
#pin-status {
  min-height: 2lh;
  white-space: pre-line;
}
#pin-status.error {
  color: var(--danger);
}
#pin-dots {
  display: flex;
  gap: 0.85rem;
}
#pin-dots i {
  width: 1.1rem;
  height: 1.1rem;
  border: 0.1rem solid var(--secondary-text);
  border-radius: 50%;
}
#pin-dots .filled {
  border-color: var(--brand);
  background: var(--brand);
}
.text-button {
  margin: 0.4rem -1rem 0;
  padding: 1rem;
}
#keypad {
  display: grid;
  grid-template-columns: repeat(3, 4.7rem);
  gap: 0.9rem;
  padding: 0;
  border: 0;
}
#keypad button {
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--muted);
  font-size: 1.7rem;
  font-weight: 600;
}
#keypad #submit-pin:enabled {
  background: var(--brand);
  color: var(--on-brand);
}
#keypad:disabled {
  opacity: 0.35;
}

.notice {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.8rem;
  height: 100%;
  padding: 2rem;
  text-align: center;
  text-wrap: balance;
}
.notice > svg {
  padding: 1.2rem;
  border-radius: 50%;
  background: var(--muted);
  color: var(--brand);
  font-size: 5rem;
}
.actions {
  display: flex;
  gap: 0.8rem;
  margin-top: 1rem;
}
.actions button {
  width: 9rem;
  height: 3rem;
  border-radius: 1.5rem;
  background: var(--muted);
  font-weight: 600;
}
.actions .primary {
  background: var(--brand);
  color: var(--on-brand);
}

@media (orientation: portrait) {
  #pin-entry {
    flex-direction: column;
    justify-content: center;
    gap: 0.7rem;
    text-align: center;
  }
  .prompt {
    display: contents;
  }
  #keypad {
    margin-top: 1.4rem;
  }
  #cancel-pin {
    order: 1;
  }
}
