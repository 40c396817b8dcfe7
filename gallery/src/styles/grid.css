.grid {
  --column-count: 2;
  display: grid;
  grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
  align-content: start;
  gap: 6px;
}
@media (min-width: 560px) {
  .grid {
    --column-count: 3;
  }
}
@media (min-width: 860px) {
  .grid {
    --column-count: 4;
    gap: 10px;
  }
}
@media (min-width: 1200px) {
  .grid {
    --column-count: 5;
  }
}

.tile {
  position: relative;
  display: block;
  overflow: hidden;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 10px;
  background: var(--muted);
}
.tile:active {
  opacity: 0.8;
}
.tile img,
.tile video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: 50% 30%;
}
.tile img {
  opacity: 0;
  transition:
    opacity 0.2s,
    scale 0.4s;
}
.tile img.loaded {
  opacity: 1;
}
.failed > .tile::after {
  content: 'Tap to open';
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
@media (hover: hover) {
  .tile:hover img {
    scale: 1.04;
  }
}

.new-photos {
  position: fixed;
  z-index: 1;
  top: calc(16px + env(safe-area-inset-top));
  left: 50%;
  translate: -50%;
  min-height: 44px;
  padding: 0 20px 0 16px;
  border-radius: 99px;
  white-space: nowrap;
  box-shadow: 0 6px 24px rgb(2 6 23 / 35%);
}

.clip-tile {
  background: linear-gradient(150deg, #475569, #0f172a);
  color: #ffffff;
  text-align: left;
}
.clip-caption {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 32px 8px 10px 10px;
  background: linear-gradient(transparent, rgb(2 6 23 / 62%) 45%, rgb(2 6 23 / 80%));
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1.3;
}
.clip-play {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: #ffffff;
  color: var(--night);
}
.clip-play .icon {
  width: 15px;
  height: 15px;
}

.audio-artwork {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 2.6%;
  padding-bottom: 40px;
  background: var(--dusk);
}
.audio-artwork i {
  width: 2.8%;
  height: 16%;
  border-radius: 99px;
  background: var(--brand);
}
.audio-artwork i:nth-child(2n) {
  height: 28%;
}
.audio-artwork i:nth-child(3n) {
  height: 40%;
}
.audio-artwork i:nth-child(6) {
  height: 54%;
}
li:nth-child(3n + 1) .audio-artwork {
  background: linear-gradient(150deg, #0c4a6e, #0f766e);
}
li:nth-child(3n + 2) .audio-artwork {
  background: linear-gradient(150deg, #881337, #9a3412);
}
