button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
label {
  touch-action: manipulation;
}
button {
  cursor: pointer;
  font-weight: 600;
}
.button {
  flex: none;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--size-button);
  padding: 8px 16px;
  border: 1px solid var(--inputBorder);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  transition: opacity var(--motion);
}
.button:active,
button:active {
  opacity: 0.7;
}
.button:disabled {
  opacity: 0.45;
  cursor: default;
}
.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--onPrimary);
}
.button.tonal {
  min-height: var(--size-touchTarget);
  padding-inline: 12px;
  border-color: transparent;
  background: var(--primaryContainer);
  color: var(--primary);
  font-size: 0.8125rem;
}
.button.wide {
  flex: 1;
}
.button[aria-busy='true']::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
.field {
  display: grid;
  gap: 6px;
}
.field label {
  font-size: 0.8125rem;
  font-weight: 600;
}
.input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--inputBorder);
  border-radius: var(--radius-control);
  background: var(--surface);
  font-size: 1rem;
}
.input:focus-visible {
  outline-offset: -1px;
}
.input::placeholder {
  color: var(--textMuted);
}
.input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
.error-text {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: start;
}
.segments {
  display: flex;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--surfaceMuted);
}
.segments button {
  flex: 1;
  min-height: var(--size-touchTarget);
  border: 3px solid transparent;
  border-radius: var(--radius-control);
  color: var(--textSecondary);
  font-size: 0.8125rem;
}
.segments [aria-pressed='true'] {
  background: var(--surface) padding-box;
  color: var(--primary);
}
