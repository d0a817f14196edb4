{%- set results = {
  "valid": ("success", "M15 25l6 6 12-13", "الترخيص ساري المفعول", "This licence is valid"),
  "notYetValid": ("info", "M24 14v11l7 4", "الترخيص لم يبدأ سريانه بعد", "This licence is not yet valid"),
  "expired": ("warning", "M24 14v11l7 4", "انتهت صلاحية الترخيص", "This licence has expired"),
  "revoked": ("error", "M17 17l14 14M31 17L17 31", "الترخيص ملغى", "This licence was revoked"),
  "unknown": ("error", "M24 14v13M24 33v.5", "لا يوجد ترخيص بهذا الرمز. راجعه وحاول مرة أخرى.", "No licence has this code. Check it and try again."),
  "rateLimited": ("warning", "M24 14v13M24 33v.5", "محاولات كثيرة. حاول مرة أخرى بعد دقيقة.", "Too many checks. Try again in a minute."),
} -%}
<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>التحقق من ترخيص · Verify a licence</title>
    <style>
      {% include "verification.css" %}
    </style>
  </head>
  <body>
    <header>
      <span>وزارة الثقافة والرياضة</span>
      <svg viewBox="0 0 48 48" aria-hidden="true">
        <path d="M9 9h30v30H9z" />
        <path d="M9 9h30v30H9z" transform="rotate(45 24 24)" />
        <circle cx="24" cy="24" r="4.4" fill="currentColor" />
      </svg>
      <span lang="en" dir="ltr">Ministry of Culture and Sports</span>
    </header>
    <main>
      <h1>التحقق من ترخيص <span lang="en" dir="ltr">Verify a licence</span></h1>
      {% if result %} {% set tone, icon_path, text_ar, text_en = results[result] %}
      <section class="result {{ tone }}" role="status" data-result="{{ result }}">
        <svg viewBox="0 0 48 48" aria-hidden="true">
          <circle cx="24" cy="24" r="21" />
          <path d="{{ icon_path }}" />
        </svg>
        <p>{{ text_ar }}</p>
        <p lang="en" dir="ltr">{{ text_en }}</p>
      </section>
      {% endif %} {% if verification %}
      <section class="card">
        <h2>{{ verification.service_name_ar }} <span lang="en" dir="ltr">{{ verification.service_name_en }}</span></h2>
        <dl>
          {% for row in verification.rows %}
          <dt>{{ row.label_ar }} <span lang="en">{{ row.label_en }}</span></dt>
          <dd>
            <bdi>{{ row.value_ar }}</bdi>
            {% if row.value_en != row.value_ar %}<bdi lang="en">{{ row.value_en }}</bdi>{% endif %}
          </dd>
          {% endfor %}
        </dl>
      </section>
      {% endif %}
      <form action="/verify">
        <label for="code">رمز التحقق المطبوع على الترخيص <span lang="en" dir="ltr">Verify code on the licence</span></label>
        <input id="code" name="code" value="{{ code }}" dir="ltr" placeholder="XXXX-XXXX-XXXX-XXXX" required
          autocomplete="off" autocapitalize="characters" spellcheck="false" />
        <button>تحقّق · <span lang="en">Verify</span></button>
      </form>
    </main>
  </body>
</html>
