#guestbook {
  display: flex;
  align-items: center;
  gap: 2.2rem;
  padding: 2rem;
  background:
    radial-gradient(80vmax at 10% 0%, #5b21b6, transparent 70%),
    radial-gradient(60vmax at 100% 100%, #172554, transparent), var(--background);
  color: #ffffff;
}
#recorder-panel {
  display: grid;
  flex: none;
  grid-template-rows: 1fr auto;
  gap: 1rem;
  width: 14.5rem;
  height: 20rem;
}
#recorder-prompt {
  align-self: end;
}
#recorder-prompt .eyebrow {
  color: var(--brand);
  font-size: 0.7rem;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}
#recorder-title {
  margin: 0.3rem 0 0.5rem;
  font:
    1.9rem/1.15 'Playfair Display Variable',
    serif;
  text-wrap: balance;
}
#recorder-detail {
  min-height: 2lh;
  color: rgb(255 255 255 / 0.8);
  font-size: 0.9rem;
  text-wrap: pretty;
}
#recorder-actions {
  display: grid;
  align-content: start;
  gap: 0.55rem;
  height: 9.5rem;
}
#recorder-actions button {
  height: 2.8rem;
  border-radius: 1.4rem;
  background: rgb(255 255 255 / 0.12);
  font-size: 0.95rem;
  font-weight: 600;
}
#recorder-actions #recorder-primary {
  background: var(--brand);
  color: var(--on-brand);
}
#recorder-actions #recorder-primary[value='stop'] {
  background: #dc2626;
  color: #ffffff;
}
#recorder-actions #recorder-tertiary {
  background: none;
  box-shadow: inset 0 0 0 0.06rem rgb(255 255 255 / 0.25);
  color: rgb(255 255 255 / 0.85);
}
/* Leaves the main button's row empty, so that a double tap on Start does not cancel. */
[data-phase='countdown'] #recorder-tertiary {
  margin-top: 3.35rem;
}
[data-phase='choice'] #recorder-panel {
  order: -1;
  height: auto;
}
[data-phase='choice'] #recorder-actions {
  height: auto;
}

#recorder-choice {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr 1fr;
  gap: 1rem;
}
#recorder-choice button {
  align-content: center;
  gap: 0.2rem;
  height: 16rem;
  padding: 0.6rem;
  border-radius: 1.4rem;
  background: rgb(255 255 255 / 0.1);
  box-shadow: inset 0 0 0 0.06rem rgb(255 255 255 / 0.16);
}
#recorder-choice svg {
  margin-bottom: 1rem;
  padding: 1.3rem;
  border-radius: 50%;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 5.4rem;
}
#recorder-choice strong {
  font-size: 1.5rem;
}
#recorder-choice span {
  color: rgb(255 255 255 / 0.8);
  font-size: 0.85rem;
}

@media (orientation: portrait) {
  #guestbook {
    flex-direction: column;
    justify-content: center;
    gap: 1.2rem;
    padding: 1.5rem;
    text-align: center;
  }
  #recorder-choice {
    flex: none;
    width: 100%;
    margin-block: 0.8rem;
  }
  #recorder-panel {
    width: 21rem;
    height: 18rem;
  }
  #recorder-actions {
    padding-inline: 2.5rem;
  }
  [data-phase='choice'] #recorder-panel {
    display: contents;
  }
  [data-phase='choice'] #recorder-prompt {
    order: -1;
    align-self: center;
    width: 21rem;
  }
  [data-phase='choice'] #recorder-actions {
    width: 21rem;
  }
}
