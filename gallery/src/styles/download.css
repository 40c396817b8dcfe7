.download-body {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
}
.download-total {
  color: var(--text-secondary);
}
.download-total:empty {
  display: none;
}
.download-message {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.download-message.failed {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
}

.parts {
  overflow-y: auto;
  min-height: 68px;
  border: 1px solid var(--border);
  border-radius: 16px;
  overscroll-behavior: contain;
}
.parts li + li {
  border-top: 1px solid var(--border);
}
.part {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 12px 16px;
  text-align: left;
}
.part:focus-visible {
  outline-offset: -3px;
  border-radius: 15px;
}
.part:active:enabled {
  background: var(--muted);
}
.part:disabled:not(.active) {
  opacity: 0.55;
}
.part-text {
  flex: 1;
  min-width: 0;
  font-weight: 600;
  overflow-wrap: anywhere;
}
.part small {
  color: var(--text-secondary);
  font-variant-numeric: tabular-nums;
}
.part-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--muted);
}
.part-icon .icon {
  width: 19px;
  height: 19px;
}
.part.saved .part-icon {
  background: var(--success-tint);
  color: var(--success);
}
.part.active .part-icon,
.part.saved .icon:first-child,
.part:not(.saved) .icon:last-child {
  display: none;
}

progress {
  display: block;
  overflow: hidden;
  width: 100%;
  height: 6px;
  margin-top: 8px;
  border: 0;
  border-radius: 3px;
  background: var(--muted);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--muted);
}
progress::-webkit-progress-value {
  background: var(--focus);
  transition: width 0.2s;
}
progress::-moz-progress-bar {
  background: var(--focus);
}
