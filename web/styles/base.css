* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.875rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
/* Keeps a focused control clear of the sticky bars. */
html {
  scroll-padding: 140px 0 96px;
}
#root {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
}
main {
  flex: 1;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
  white-space: pre-line;
}
h2 {
  font-size: 1.25rem;
  letter-spacing: -0.01em;
}
ol,
ul {
  list-style: none;
}
fieldset {
  min-width: 0;
  border: 0;
}
svg {
  display: block;
  width: 100%;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
h1:focus-visible {
  outline: 0;
}
.column {
  width: 100%;
  max-width: var(--size-column);
  margin-inline: auto;
  padding-inline: max(var(--size-screenMargin), env(safe-area-inset-left));
}
.content,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.content {
  padding-block: 20px;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.fixed {
  flex: none;
}
.secondary {
  color: var(--textSecondary);
}
.caption {
  color: var(--textMuted);
  font-size: 0.75rem;
  font-weight: 500;
}
.centered {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
}
.icon {
  flex: none;
  display: block;
  width: 1.25em;
  fill: currentColor;
}
.ionicon {
  stroke: currentColor;
}
.ionicon-fill-none {
  fill: none;
}
.ionicon-stroke-width {
  stroke-width: 36px;
}
.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}
.tone-primary {
  --tone: var(--primary);
  --toneContainer: var(--primaryContainer);
}
.tone-warning {
  --tone: var(--warning);
  --toneContainer: var(--warningContainer);
}
.tone-error {
  --tone: var(--error);
  --toneContainer: var(--errorContainer);
}
.tone-ai {
  --tone: var(--ai);
  --toneContainer: var(--aiContainer);
}
.tone-info {
  --tone: var(--info);
  --toneContainer: var(--infoContainer);
}
.tile,
.badge,
.notice {
  background: var(--toneContainer, var(--surfaceMuted));
  color: var(--tone, var(--textSecondary));
  font-weight: 600;
}
.tile {
  flex: none;
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-control);
}
.badge {
  padding: 3px 8px;
  border-radius: var(--radius-badge);
  font-size: 0.6875rem;
}
.notice {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 12px;
  border-radius: var(--radius-control);
  font-size: 0.8125rem;
}
.skeleton {
  height: 168px;
  border-radius: var(--radius-card);
  background: var(--surfaceMuted);
  animation: fade-in 700ms infinite alternate;
}
@keyframes fade-in {
  from {
    opacity: 0.3;
  }
}
@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
