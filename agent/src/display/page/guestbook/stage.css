#recorder-stage {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-width: 0;
  max-height: 100%;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: 1.4rem;
  background: rgb(2 6 23 / 0.55);
  box-shadow:
    0 0 0 0.06rem rgb(255 255 255 / 0.16),
    0 1rem 3rem rgb(2 6 23 / 0.5);
}
#recorder-stage > * {
  position: absolute;
}
[data-phase='recording'] #recorder-stage {
  box-shadow: 0 0 0 0.16rem #ef4444;
}
#recorder-player {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
/* The live picture is a mirror image. The recording is not. */
#guestbook:not([data-phase='review']) #recorder-player {
  scale: -1 1;
}
#recorder-countdown {
  display: grid;
  inset: 0;
  place-items: center;
  background: rgb(2 6 23 / 0.45);
  font-size: 8rem;
  font-weight: 800;
}
#recorder-icon {
  display: grid;
  padding: 1.7rem;
  border-radius: 50%;
  background: rgb(255 255 255 / 0.1);
  color: var(--brand);
  font-size: 3.6rem;
}
/* Strikes out the device that failed. */
#recorder-icon.crossed::after {
  position: absolute;
  inset: 1.2rem calc(50% - 0.13rem);
  border-radius: 0.13rem;
  background: currentcolor;
  content: '';
  rotate: -45deg;
}
[data-phase='thanks'] #recorder-icon {
  background: var(--brand);
  box-shadow:
    0 0 0 1.1rem rgb(245 197 99 / 0.18),
    0 0 0 2.4rem rgb(245 197 99 / 0.08);
  color: var(--on-brand);
}
#recorder-spinner {
  width: 3.4rem;
  height: 3.4rem;
  border: 0.25rem solid rgb(255 255 255 / 0.15);
  border-top-color: var(--brand);
  border-radius: 50%;
  animation: spin 0.9s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

#level-meter {
  display: flex;
  inset: 14% 9% 26%;
  align-items: center;
  justify-content: space-between;
}
[data-phase='preview'] #level-meter {
  inset-block: 20%;
}
#level-meter i {
  width: 0.36rem;
  min-height: 0.36rem;
  border-radius: 0.18rem;
  background: var(--brand);
  transition: height 0.08s linear;
}
#level-meter .unplayed {
  background: rgb(255 255 255 / 0.45);
}

#recorder-timeline {
  display: flex;
  inset: auto 0.7rem 0.7rem;
  align-items: center;
  gap: 0.7rem;
  height: 2.8rem;
  padding: 0 1.1rem 0 0.25rem;
  border-radius: 1.4rem;
  background: rgb(2 6 23 / 0.78);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}
[data-phase='recording'] #recorder-timeline::before {
  flex: none;
  width: 0.8rem;
  height: 0.8rem;
  margin-left: 0.85rem;
  border-radius: 50%;
  background: #ef4444;
  content: '';
}
#recorder-timeline button {
  flex: none;
  width: 2.3rem;
  height: 2.3rem;
  border-radius: 50%;
  background: #ffffff;
  color: var(--on-brand);
  font-size: 1.2rem;
}
#recorder-timeline svg,
[data-phase='thanks'] #recorder-icon svg {
  fill: currentcolor;
}
#recorder-progress {
  flex: 1;
  height: 0.35rem;
  overflow: hidden;
  border-radius: 0.2rem;
  appearance: none;
}
#recorder-progress::-webkit-progress-bar {
  background: rgb(255 255 255 / 0.25);
}
#recorder-progress::-webkit-progress-value {
  background: var(--brand);
}

@media (orientation: portrait) {
  #recorder-stage {
    flex: 0 1 auto;
    width: 100%;
    min-height: 0;
  }
  #guestbook:not([data-kind='video']) #recorder-stage {
    aspect-ratio: 4 / 3;
  }
}
