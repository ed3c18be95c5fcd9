.question {
  justify-content: space-between;
}
.question form {
  animation: fade-in var(--motion);
}
.question-position {
  flex: 1;
  display: grid;
}
.question-position .caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.timer {
  flex: none;
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: var(--size-touchTarget);
  padding-inline: 10px;
  border: 1px solid var(--inputBorder);
  border-radius: var(--radius-control);
  color: var(--textSecondary);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.timer.urgent {
  border-color: var(--error);
  background: var(--errorContainer);
  color: var(--error);
}
.progress {
  overflow: hidden;
  border-radius: 3px;
  background: var(--border);
}
.progress div {
  height: 6px;
  border-radius: 3px;
  background: var(--accent);
  transition: width var(--motion);
}
.stem {
  margin-bottom: 8px;
  font-size: 1.375rem;
  white-space: pre-wrap;
}
.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 68px;
  padding: 12px 14px 12px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  font-size: 1rem;
  cursor: pointer;
  transition: box-shadow var(--motion);
}
.option:hover {
  border-color: var(--inputBorder);
}
.option.selected {
  border-color: var(--text);
  box-shadow: inset 0 0 0 1px var(--text);
}
.option .tile {
  width: 40px;
  height: 40px;
}
.option-text {
  flex: 1;
  font-weight: 500;
  white-space: pre-wrap;
}
.option input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--text);
}
.sheet[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 20px 16px max(20px, env(safe-area-inset-bottom));
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--surface);
  color: inherit;
  animation: fade-in var(--motion);
}
.sheet::backdrop {
  background: var(--backdrop);
}
@media (min-width: 640px) {
  .sheet[open] {
    margin: auto;
    padding: 24px;
    border-radius: var(--radius-sheet);
  }
}
.question-grid {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 8px;
  overflow-y: auto;
  margin: -4px;
  padding: 4px;
}
.question-grid button {
  min-height: var(--size-button);
  border-radius: var(--radius-control);
}
.answered {
  background: var(--primaryContainer);
  color: var(--primary);
}
.unanswered {
  border: 1px dashed;
  background: var(--warningContainer);
  color: var(--warning);
}
