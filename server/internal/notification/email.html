{{- /* Tables and inline styles, because many email clients support nothing else. */ -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{.Subject}}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0f1115 !important; }
      .card { background: #1a1d24 !important; border-color: #2a2e38 !important; }
      .sunken { background: #15171d !important; }
      .tinted { background: #1c0547 !important; }
      .primary { color: #f1f3f7 !important; }
      .secondary { color: #a0a8b8 !important; }
      .brand { color: #b794ff !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #fafafb;">
  {{- with .Paragraphs}}
  <div style="display: none; max-height: 0; overflow: hidden;">{{index . 0}}</div>
  {{- end}}
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 544px; padding: 28px 16px; font-family: 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; word-break: break-word;">
    <tr>
      <td class="brand" align="center" style="padding-bottom: 20px; color: #5f09fe; font-size: 22px; font-weight: 800; letter-spacing: -0.4px;">Keyhour</td>
    </tr>
    <tr>
      <td class="card" style="padding: 28px 24px; background: #ffffff; border: 1px solid #e7e7ec; border-radius: 20px;">
        <div style="width: 48px; height: 5px; margin-bottom: 18px; border-radius: 3px; background-color: #5f09fe; background-image: linear-gradient(90deg, #3a0699, #5f09fe, #ee8b60);"></div>
        <h1 class="primary" style="margin: 0; color: #0f0f14; font-size: 24px; font-weight: 800; line-height: 30px;">{{.Heading}}</h1>
        {{- range .Paragraphs}}
        <p class="secondary" style="margin: 12px 0 0; color: #4a4a55; font-size: 16px; line-height: 24px;">
          {{- range $index, $line := splitLines .}}{{if $index}}<br>{{end}}{{$line}}{{end -}}
        </p>
        {{- end}}
        {{- with .Code}}
        <p class="tinted brand" style="margin: 20px 0 0; padding: 18px 0 18px 8px; background: #f3edff; border-radius: 12px; color: #5f09fe; font-size: 34px; font-weight: 800; letter-spacing: 8px; text-align: center;">{{.}}</p>
        {{- end}}
        {{- with .Details}}
        <div class="sunken" style="margin-top: 20px; padding: 4px 16px 16px; background: #f5f5f7; border-radius: 12px;">
          {{- range .}}
          <p class="secondary" style="margin: 12px 0 0; color: #6b6b76; font-size: 13px; line-height: 18px;">{{.Label}}</p>
          <p class="primary" style="margin: 0; color: #0f0f14; font-size: 16px; font-weight: 600; line-height: 24px;">{{.Value}}</p>
          {{- end}}
        </div>
        {{- end}}
        {{- if .ButtonURL}}
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 20px;">
          <tr>
            <td align="center" style="background: #5f09fe; border-radius: 12px;">
              <a href="{{.ButtonURL}}" style="display: block; padding: 14px 16px; color: #ffffff; font-size: 16px; font-weight: 600; line-height: 24px; text-decoration: none;">{{.ButtonLabel}}</a>
            </td>
          </tr>
        </table>
        {{- end}}
      </td>
    </tr>
    {{- with .Footnote}}
    <tr>
      <td class="secondary" align="center" style="padding: 20px 16px 0; color: #6b6b76; font-size: 13px; line-height: 20px;">{{.}}</td>
    </tr>
    {{- end}}
  </table>
</body>
</html>
