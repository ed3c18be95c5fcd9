{# The sizes and weights are those of the intro, so that it reuses the fonts loaded here. #}
body, .placeholder * { margin: 0; }
.placeholder {
  display: grid;
  gap: 8px;
  padding: 24px max(16px, 50% - 304px) 32px;
  font: 16px/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
.placeholder h1 { font-size: 26px; letter-spacing: -0.02em; }
.placeholder b { margin-bottom: 44px; font-size: 15px; font-weight: 600; }
.placeholder small { margin-top: 16px; font-size: 12px; font-weight: 500; }
