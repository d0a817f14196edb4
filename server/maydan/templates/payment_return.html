<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>ميدان · Maydan</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 90vh;
        background: #0b0a0c;
        color: #f7f4f2;
        font: 18px/1.6 system-ui;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <p>عد إلى تطبيق ميدان لمعرفة نتيجة الدفع.</p>
    <p lang="en" dir="ltr">Return to the Maydan app to see the result of your payment.</p>
  </body>
</html>
