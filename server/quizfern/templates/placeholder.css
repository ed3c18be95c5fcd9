.placeholder {
  max-width: 640px;
  margin: 96px auto;
  padding: 0 16px;
  font: 14px/1.45 Inter, system-ui, sans-serif;
  opacity: 0.6;
  overflow-wrap: anywhere;
}
.placeholder p { font-weight: 500; }
.placeholder b { font-weight: 600; }
