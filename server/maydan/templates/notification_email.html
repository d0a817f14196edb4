{#- Mail clients drop style sheets and the attributes of html and body: hence tables and inline styles. -#}
{%- set direction = "rtl" if language == "ar" else "ltr" -%}
{%- set start = "right" if language == "ar" else "left" -%}
{%- set serif = "Amiri, 'Geeza Pro', Tahoma, serif" if language == "ar" else "'Playfair Display', Georgia, serif" -%}
<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #faf7f5">
    <table role="presentation" lang="{{ language }}" dir="{{ direction }}" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 560px; color: #1d1719; font: 16px/1.65 Roboto, 'IBM Plex Sans Arabic', 'Segoe UI', Tahoma, Arial, sans-serif; text-align: {{ start }}">
      <tr>
        <td style="padding: 24px; border-radius: 8px 8px 0 0; background: #8a1538; background-image: linear-gradient(135deg, #a01a40, #5a0d24); color: #ffffff">
          <div style="font: bold 28px/1.4 {{ serif }}">{{ labels.app_name }}</div>
          <div style="color: #f7e6ea; font-size: 14px">{{ labels.tagline }}</div>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; border: 1px solid #e6dfdb; border-top: 0; border-radius: 0 0 8px 8px; background: #ffffff">
          <h1 style="margin: 0 0 12px; font: bold 24px/1.4 {{ serif }}">{{ title }}</h1>
          <p style="margin: 0 0 24px">
            {#- A line must not break at the hyphen of a reference. -#}
            {% for word in body.split() %}{% if "-" in word %}<span style="white-space: nowrap">{{ word }}</span>{% else %}{{ word }}{% endif %} {% endfor -%}
          </p>
          <div style="padding: 16px; border-radius: 8px; background: #f7e6ea">
            <div style="color: #8a1538; font-size: 14px; font-weight: bold">{{ labels.next_step }}</div>
            <div>{{ next_step }}</div>
          </div>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #655d62; font-size: 13px">{{ labels.footer }}</td>
      </tr>
    </table>
  </body>
</html>
