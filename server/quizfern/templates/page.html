<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <title>{{ title }} · Quizfern</title>
    <style>{% include "placeholder.css" %}</style>
    <script type="module" src="/{{ assets.script }}"></script>
    {% for path in assets.imported_scripts %}
    <link rel="modulepreload" href="/{{ path }}">
    {% endfor %}
    <link rel="icon" href="/static/favicon.svg" type="image/svg+xml">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <meta name="description" content="{{ description }}">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Quizfern">
    <meta property="og:title" content="{{ title }}">
    <meta property="og:description" content="{{ description }}">
    <meta property="og:url" content="{{ url }}">
    <meta property="og:image" content="{{ public_origin }}/static/link-preview.png">
    <meta property="og:image:width" content="1200">
    <meta property="og:image:height" content="630">
    <meta name="twitter:card" content="summary_large_image">
  </head>
  <body>
    <div id="root">
      {# Shown while the script downloads. It also makes the browser load its fonts in that time. #}
      <div class="placeholder gradient">
        <b>Quizfern</b>
        <h1 dir="auto">{{ title }}</h1>
        <p dir="auto">{{ description }}</p>
        <small>Loading… If nothing happens, reload the page.</small>
      </div>
    </div>
    {# In the head, a stylesheet would hold back the placeholder. The script still waits for it. #}
    {% for path in assets.stylesheets %}
    <link rel="stylesheet" href="/{{ path }}">
    {% endfor %}
    <noscript>Turn on JavaScript to use Quizfern.</noscript>
    <script id="page-data" type="application/json">{{ page_data | tojson }}</script>
  </body>
</html>
