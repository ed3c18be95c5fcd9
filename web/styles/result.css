.result-header {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding-block: 24px 62px;
  font-weight: 600;
  text-align: center;
}
.score-ring {
  position: relative;
  display: grid;
  place-content: center;
  width: 9.5rem;
  height: 9.5rem;
  font-size: 0.9375rem;
}
.score-ring strong {
  font-size: 2.125rem;
  line-height: 1.1;
  letter-spacing: -0.02em;
}
.score-ring svg {
  position: absolute;
  fill: none;
  stroke: var(--headerTile);
  stroke-width: 7;
  transform: rotate(-90deg);
}
.score-arc {
  stroke: var(--headerAccent);
  animation: draw-arc var(--motion);
}
@keyframes draw-arc {
  from {
    stroke-dasharray: 0 100;
  }
}
.response {
  display: flex;
  gap: 10px;
  padding: var(--size-cardPadding);
}
.response .tile {
  width: 28px;
  height: 28px;
  border-radius: var(--radius-chip);
}
.response-body {
  flex: 1;
  display: grid;
  gap: 4px;
  white-space: pre-wrap;
}
.response h2 {
  font-size: inherit;
  font-weight: 600;
  letter-spacing: 0;
}
.given-answer {
  color: var(--tone);
  font-weight: 500;
}
.explanation {
  padding: 8px;
  border-radius: var(--radius-chip);
  background: var(--surfaceMuted);
  color: var(--textSecondary);
  font-size: 0.8125rem;
}
.leaderboard {
  overflow: hidden;
  font-size: 0.9375rem;
  font-weight: 600;
}
.leaderboard li {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px var(--size-cardPadding);
}
.leaderboard li + li {
  border-top: 1px solid var(--border);
}
.leaderboard [aria-current='true'] {
  background: var(--surfaceMuted);
}
.leaderboard .tile {
  border-radius: 50%;
}
.rank {
  flex: none;
  min-width: 1.5em;
  color: var(--textSecondary);
  text-align: center;
}
.participant-name {
  flex: 1;
}
