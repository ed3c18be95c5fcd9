.top-bar,
.bottom-bar {
  position: sticky;
  z-index: 1;
  padding-block: 12px;
  border: solid var(--border);
  background: var(--surface);
}
.top-bar {
  top: 0;
  border-width: 0 0 1px;
}
.top-bar .column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.bottom-bar {
  bottom: 0;
  padding-bottom: max(12px, env(safe-area-inset-bottom));
  border-width: 1px 0 0;
}
/* With the keyboard open or in landscape, sticky bars would leave no room for the question. */
@media (max-height: 440px) {
  .top-bar,
  .bottom-bar {
    position: static;
  }
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.5em;
  font-size: 1rem;
  font-weight: 700;
}
.brand-logo {
  width: 1.7em;
}
.gradient {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  background: var(--headerMiddle)
    linear-gradient(135deg, var(--headerStart), var(--headerMiddle) 55%, var(--headerEnd));
  color: var(--onHeader);
}
.gradient-fern {
  position: absolute;
  z-index: -1;
  right: -24px;
  bottom: -24px;
  width: clamp(150px, 18vw, 420px);
  opacity: 0.2;
  transform: scaleX(-1);
}
.intro-header {
  display: grid;
  gap: 6px;
  padding-block: 20px 68px;
}
.intro-header .brand {
  margin-bottom: 44px;
}
.intro-header h1 {
  font-size: 1.625rem;
}
.description {
  font-size: 1rem;
  white-space: pre-line;
}
.figures {
  position: relative;
  display: flex;
  gap: 4px;
  margin: -62px 0 4px;
  padding: 16px 8px;
  border: 1px solid var(--border);
  border-radius: var(--radius-raisedCard);
  background: var(--surface);
  box-shadow: var(--shadow-raised);
}
.figures li {
  flex: 1;
  display: flex;
  flex-direction: column;
  align-items: center;
  text-align: center;
}
.figures .tile {
  margin-bottom: 6px;
}
.figures strong {
  font-size: 1.0625rem;
}
