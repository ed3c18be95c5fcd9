{# The sizes and weights are those of the intro, so that it reuses the fonts loaded here. #}
.placeholder {
  max-width: 640px;
  margin: 96px auto;
  padding: 0 16px;
  font: 16px/1.45 Inter, system-ui, sans-serif;
  opacity: 0.6;
  overflow-wrap: anywhere;
}
.placeholder h1 { font-size: 26px; letter-spacing: -0.02em; }
.placeholder b { font-size: 15px; font-weight: 600; }
.placeholder small { font-size: 12px; font-weight: 500; }
