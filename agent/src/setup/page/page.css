@import './tokens.css';
@import './controls.css';
@import './cards.css';

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 20px;
  background: var(--brand);
  color: var(--on-brand);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 20px;
  font-weight: 700;
}
.tagline {
  display: none;
  font-size: clamp(40px, 4.4vw, 64px);
  font-weight: 800;
  letter-spacing: -0.035em;
  line-height: 1.05;
}
#version {
  font-size: 13px;
  font-weight: 500;
}
main,
section {
  display: grid;
  gap: 12px;
}
main {
  align-content: center;
  width: min(100%, 580px);
  margin: 0 auto;
  padding: 24px 20px;
}
h1 {
  font-size: 26px;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
.title-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.lead {
  margin: -8px 0 4px;
  color: var(--secondary-text);
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: baseline;
  gap: 12px 24px;
}
dt {
  color: var(--secondary-text);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.badge {
  flex: none;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--muted);
  color: var(--muted-text);
  font-size: 13px;
  font-weight: 600;
}
.badge:empty {
  display: none;
}
[data-tone='primary'] {
  background: var(--primary-tint);
  color: var(--primary);
}
[data-tone='success'] {
  background: var(--success-tint);
  color: var(--success);
}
[data-tone='warning'],
.notice {
  background: var(--warning-tint);
  color: var(--warning);
}
.notice {
  display: grid;
  gap: 4px;
  padding: 16px 20px;
  border-radius: 16px;
}
.notice p {
  font-size: 13px;
}

@media (min-width: 900px) {
  body {
    grid-template: 1fr / minmax(320px, 34%) 1fr;
  }
  header {
    position: sticky;
    top: 0;
    flex-direction: column;
    height: 100vh;
    align-items: start;
    padding: 40px;
  }
  .tagline {
    display: block;
  }
}
