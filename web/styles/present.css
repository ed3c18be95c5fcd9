/* Everything scales with the viewport, so that the view fills any projector. */
.projector {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4vmin;
  min-height: 100vh;
  padding: 4vmin;
  font-size: min(2vw, 4vh);
}
.projector-qr {
  flex: none;
  overflow: hidden;
  width: min(92vh, 52vw);
  border-radius: 2vmin;
}
.projector-modules {
  shape-rendering: crispEdges;
}
.projector-details {
  min-width: 0;
}
.projector .brand {
  margin-bottom: 1.5em;
  font-size: 1em;
}
.projector h1 {
  margin-bottom: 0.6em;
  font-size: 1.35em;
  white-space: normal;
}
.projector-host {
  font-size: 1.7em;
  font-weight: 700;
  line-height: 1.2;
}
.projector-code {
  font-size: 2.5em;
  font-weight: 700;
  letter-spacing: 0.06em;
  overflow-wrap: normal;
}
@media (orientation: portrait) {
  .projector {
    flex-direction: column;
    font-size: min(4.2vw, 2.2vh);
    text-align: center;
  }
  .projector-qr {
    width: min(92vw, 52vh);
  }
  .projector .brand {
    justify-content: center;
    margin-block: 1em;
  }
}
