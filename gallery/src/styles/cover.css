.cover {
  position: relative;
  display: flex;
  align-items: flex-end;
  overflow: hidden;
  min-height: clamp(260px, 46svh, 460px);
  padding: calc(72px + env(safe-area-inset-top)) var(--margin) 22px;
  background: var(--dusk);
  color: #ffffff;
}
.cover img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: 50% 30%;
  opacity: 0;
  transition: opacity 0.4s;
}
.cover img:first-of-type {
  filter: blur(12px);
  scale: 1.08;
}
.cover img.loaded {
  opacity: 1;
}

.cover-text {
  position: relative;
  width: 100%;
  overflow-wrap: anywhere;
}
.cover-text > * {
  position: relative;
}
/* Follows the text's height, so that the contrast holds for a long name on a white photo. */
.cover-text::before {
  content: '';
  position: absolute;
  inset: -130px -100vw -60px;
  background: linear-gradient(
    transparent,
    rgb(2 6 23 / 14%) 40px,
    rgb(2 6 23 / 58%) 130px,
    rgb(2 6 23 / 84%)
  );
}
.cover h1 {
  max-width: 22em;
  margin: 4px 0 8px;
  font: 500 clamp(2.125rem, 1.2rem + 4.4vw, 4.5rem) / 1.08 var(--serif);
  text-align: left;
  text-wrap: balance;
}
.cover h1.long {
  font-size: clamp(1.625rem, 1rem + 3vw, 3.25rem);
  line-height: 1.15;
}
.cover-operator {
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.cover-details {
  min-height: 1.45em;
}

.live-badge {
  position: absolute;
  top: calc(16px + env(safe-area-inset-top));
  left: var(--margin);
  display: flex;
  align-items: center;
  gap: 7px;
  padding: 5px 12px;
  border-radius: 99px;
  background: rgb(2 6 23 / 68%);
  font-size: 0.8125rem;
  font-weight: 600;
}
.live-badge::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: #4ade80;
}

.toolbar {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px 0 12px;
}
.tabs {
  display: flex;
  border-radius: 12px;
  background: var(--muted);
}
.tabs button {
  flex: 1;
  min-height: 46px;
  padding: 0 16px;
  border: 3px solid transparent;
  border-radius: 12px;
  background-clip: padding-box;
  color: var(--text-secondary);
  font-weight: 600;
}
.tabs [aria-selected='true'] {
  background-color: var(--selected);
  color: var(--text);
}

@media (min-width: 720px) {
  .cover {
    min-height: clamp(300px, 58svh, 620px);
    padding-bottom: 44px;
  }
  .cover-details {
    font-size: 1.125rem;
  }
  .toolbar {
    flex-direction: row-reverse;
    justify-content: space-between;
    padding: 24px 0;
  }
  .tabs {
    min-width: 320px;
  }
}
