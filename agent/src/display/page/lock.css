#lock {
  background:
    radial-gradient(90vmax at 85% 0%, #6d28d9, transparent 70%),
    radial-gradient(60vmax at 0% 100%, #172554, transparent), var(--background);
  color: #ffffff;
}
#lock-image {
  position: absolute;
  width: 100%;
  height: 100%;
  background: var(--background);
  object-fit: cover;
}
#lock-caption {
  position: absolute;
  inset: auto 0 0;
  padding: 8rem 5rem 1.8rem 2rem;
  background: linear-gradient(transparent, rgb(2 6 23 / 0.62) 8rem, rgb(2 6 23 / 0.85));
}
#lock-title {
  font:
    2.8rem/1.12 'Playfair Display Variable',
    serif;
  font-variant-numeric: lining-nums;
  text-wrap: balance;
}
#lock-title.long {
  font-size: 1.9rem;
}
#lock-detail {
  margin-top: 0.4rem;
  font-size: 1.3rem;
}
#lock .pad-button {
  position: absolute;
  right: 1rem;
  bottom: 1.2rem;
  width: 3rem;
  height: 3rem;
  border-radius: 50%;
  background: rgb(2 6 23 / 0.45);
  color: rgb(255 255 255 / 0.85);
  font-size: 1.6rem;
}
#lock [data-pin='staff'] {
  color: rgb(255 255 255 / 0.6);
  font-size: 1.1rem;
}

.photo-strips {
  position: absolute;
  top: 2.5rem;
  right: 14%;
  display: flex;
  font-size: 1rem;
}
.photo-strips div {
  display: grid;
  gap: 0.45em;
  padding: 0.55em 0.55em 2em;
  border-radius: 0.5em;
  background: #ffffff;
  box-shadow: 0 1em 3em rgb(2 6 23 / 0.5);
  rotate: -10deg;
}
.photo-strips div + div {
  rotate: 8deg;
  translate: 0 1em;
}
/* A head and shoulders on a tinted backdrop. */
.photo-strips i {
  --tint: #f59e0b;
  width: 5.6em;
  height: 4.2em;
  border-radius: 0.25em;
  background:
    radial-gradient(0.8em 0.8em at 50% 38%, var(--tint) 97%, transparent),
    radial-gradient(1.6em 1.6em at 50% 100%, var(--tint) 98%, transparent),
    color-mix(in srgb, var(--tint) 28%, #ffffff);
}
.photo-strips div:first-child i:nth-child(2),
.photo-strips div:last-child i:nth-child(3) {
  --tint: #3b82f6;
}
.photo-strips div:first-child i:nth-child(3),
.photo-strips div:last-child i:nth-child(1) {
  --tint: #db2777;
}
@media (orientation: portrait) {
  .photo-strips {
    top: 14%;
    right: 50%;
    font-size: 1.35rem;
    translate: 50%;
  }
}
