dialog {
  padding: 0;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
}
dialog[open] {
  animation: enter 0.22s ease-out;
}
dialog::backdrop {
  background: rgb(2 6 23 / 72%);
}
@keyframes enter {
  from {
    opacity: 0;
    translate: 0 24px;
  }
}
.dialog-content {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-height: 88dvh;
  padding: 16px 20px 20px;
}
.dialog-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.dialog-header h2 {
  font-size: 1.0625rem;
  font-weight: 700;
}

.sheet {
  width: 460px;
}
.player {
  width: 820px;
}
.player:has(audio) {
  width: 460px;
}
@media (max-width: 559px) {
  dialog:is(.sheet, .player, .player:has(audio)) {
    width: 100%;
    max-width: none;
    margin-bottom: 0;
    border-radius: 24px 24px 0 0;
  }
  .dialog-content {
    padding-bottom: calc(20px + env(safe-area-inset-bottom));
  }
}

.player-stage {
  position: relative;
  display: flex;
  overflow: hidden;
  min-height: 200px;
  border-radius: 16px;
  background: #000000;
}
.player-stage video {
  width: 100%;
  max-height: 62dvh;
}
.player-stage.audio {
  align-items: flex-end;
  height: 280px;
  padding: 12px;
}
.player-stage .audio-artwork {
  padding-bottom: 66px;
}
.player-stage audio {
  position: relative;
  width: 100%;
}
.player-failure {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  padding: 24px;
  background: var(--night);
  color: #ffffff;
  text-align: center;
}

.pswp {
  --pswp-bg: var(--night);
  --pswp-placeholder-bg: #0f172a;
  color: #ffffff;
}
.pswp__top-bar {
  box-sizing: content-box;
  height: 60px;
  left: 0;
  right: 0;
  width: auto;
  padding: env(safe-area-inset-top) max(4px, env(safe-area-inset-right)) 24px
    max(16px, env(safe-area-inset-left));
  background: linear-gradient(rgb(2 6 23 / 78%), rgb(2 6 23 / 50%) 60%, transparent);
}
.pswp__button {
  display: grid;
  place-items: center;
  color: #ffffff;
  opacity: 1;
}
.pswp__button--zoom,
.pswp--touch .pswp__button--arrow {
  display: none;
}
.pswp--zoom-allowed .pswp__button--zoom,
.pswp--has_mouse .pswp__button--arrow {
  display: grid;
}
.pswp__button .icon {
  width: 26px;
  height: 26px;
}
.pswp__button--close .icon {
  width: 32px;
  height: 32px;
}
.pswp__button--arrow .icon {
  width: 48px;
  height: 48px;
  padding: 12px;
  border-radius: 50%;
  background: rgb(30 41 59 / 75%);
}
.pswp__button:focus-visible {
  outline-offset: -4px;
}
.pswp__error-msg {
  display: grid;
  justify-items: center;
  gap: 16px;
  color: #ffffff;
}
.lightbox-caption {
  align-self: center;
  font-weight: 600;
  line-height: 1.25;
  font-variant-numeric: tabular-nums;
}
