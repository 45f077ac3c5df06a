<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no, date=no, address=no">
  <meta name="robots" content="noindex">
  <link rel="icon" href="data:,">
  <title>{{.Title}} · Keyhour</title>
  <style>{{getStylesheet}}</style>
</head>
<body>
  <header class="brand">
    <svg viewBox="-420 -240 660 730" aria-hidden="true">
      <circle r="186"/><path d="M0-92V0L72 44" stroke-width="48"/><path transform="rotate(45)" d="M0 190V520H98M0 398H74"/>
    </svg>
    Keyhour
  </header>
  <main{{if not .Details}} class="centered"{{end}}>
    {{- with .PhotoURL}}
    <div class="photo">{{template "icon" "house"}}<img src="{{.}}" alt=""></div>
    {{- end}}
    <div class="summary">
      {{- with .Icon}}
      <div class="badge {{$.Tone}}">{{template "icon" .}}</div>
      {{- end}}
      <h1>{{.Title}}</h1>
      {{- with .Message}}
      <p>{{.}}</p>
      {{- end}}
    </div>
    {{- with .Details}}
    <ul class="details">
      {{- range .}}
      <li>{{template "icon" .Icon}}<div><strong>{{.Title}}</strong> <span>{{.Subtitle}}</span></div></li>
      {{- end}}
    </ul>
    {{- end}}
    {{- if .HasDecisionForm}}
    <form method="post">
      <button class="button solid" name="decision" value="yes">Confirm</button>
      <button class="button" name="decision" value="no">Decline</button>
    </form>
    {{- end}}
    {{- with .Action}}
    <a class="button solid" href="{{.URL}}">{{.Label}}</a>
    {{- end}}
    {{- if .Footnote}}
    <p class="footnote">{{.Footnote}}{{with .FootnoteLink}} <a href="{{.URL}}">{{.Label}}</a>{{end}}</p>
    {{- end}}
  </main>
</body>
</html>
