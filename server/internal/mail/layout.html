<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #F2F3F7; color: #111827; font-family: 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word;">
      <tr>
        <td style="padding: 18px 24px; background: #101F4F; border-radius: 16px 16px 0 0; color: #FFFFFF; font-size: 20px; font-weight: 800;">
          <span style="color: #E3BE6B;">&#9679;</span> Korak
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; background: #FFFFFF; border-radius: 0 0 16px 16px;">
          {{- with .Badge}}
          <p style="margin: 0 0 12px;"><span style="display: inline-block; padding: 4px 10px; background: {{.Tone.FillColor}}; border-radius: 8px; color: {{.Tone.TextColor}}; font-size: 13px; line-height: 18px; font-weight: 700;">{{.Label}}</span></p>
          {{- end}}
          <h1 style="margin: 0; font-size: 22px; line-height: 28px; font-weight: 800;">{{.Heading}}</h1>
          {{- range .Paragraphs}}
          <p style="margin: 12px 0 0; font-size: 15px; line-height: 22px; white-space: pre-line;">{{.}}</p>
          {{- end}}
          {{- with .Facts}}
          <div style="margin: 20px 0 0; padding: 4px 16px 16px; background: #F2F3F7; border-radius: 14px;">
            {{- range .}}
            <p style="margin: 12px 0 0; color: #565E6E; font-size: 13px; line-height: 18px;">{{.Label}}</p>
            <p style="margin: 0; font-size: 15px; line-height: 22px; font-weight: 700;">{{.Value}}</p>
            {{- end}}
          </div>
          {{- end}}
          {{- with .Code}}
          <p style="margin: 20px 0 0; padding: 16px; background: #F2F3F7; border-radius: 14px; font-size: 32px; font-weight: 800; letter-spacing: 8px; text-align: center;">{{.}}</p>
          {{- end}}
          {{- with .Button}}
          <a href="{{.URL}}" style="display: block; margin: 20px 0 0; padding: 15px; background: #2F5FCC; border-radius: 16px; color: #FFFFFF; font-size: 16px; font-weight: 700; text-align: center; text-decoration: none;">{{.Label}}</a>
          {{- end}}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #565E6E; font-size: 13px; line-height: 19px; text-align: center;">
          {{.Footer}}
          {{- with .FooterLink}}
          <a href="{{.URL}}" style="color: #2853BD;">{{.Label}}</a>
          {{- end}}
        </td>
      </tr>
    </table>
  </body>
</html>
