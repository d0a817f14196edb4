# The default texts. MINISTRY__TEXTS_FILE names a replacement in the same format.
nameAr: وزارة الثقافة والرياضة
nameEn: Ministry of Culture and Sports
aboutAr: |-
  ترعى الوزارة الثقافة والفنون والرياضة في دولة قطر، وتتولى ترخيص المطبوعات والمصنفات الفنية والبث والأنشطة الثقافية والرياضية.

  يتيح لك ميدان تقديم طلبك في أي وقت، ومتابعته، ودفع رسومه، وطباعة ترخيصك دون زيارة الوزارة.
aboutEn: |-
  The ministry supports culture, the arts and sport in Qatar. It licenses publications, artistic works, broadcasting, and cultural and sports activities.

  With Maydan you can apply at any hour, follow your request, pay its fee and print your licence without visiting the ministry.
privacyNotice:
  - titleAr: البيانات التي نجمعها
    titleEn: What we collect
    bodyAr: اسمك، ورقمك الشخصي أو رقم السجل التجاري، ورقم جوالك، وبريدك الإلكتروني، وما تقدمه في طلباتك من بيانات ومستندات. تُدخَل بيانات بطاقتك في صفحة الدفع ولا تصل إلينا.
    bodyEn: Your name, ID or company registration number, mobile number and e-mail address, and the details and documents in your requests. You enter card details on the payment page, and they never reach us.
  - titleAr: كيف نستخدمها
    titleEn: How we use it
    bodyAr: لدراسة طلباتك، وإبلاغك بنتيجتها، وتحصيل الرسوم، وإصدار التراخيص. لا يحتوي التطبيق على إعلانات أو أدوات تتبع.
    bodyEn: To review your requests, tell you the outcome, collect fees and issue licences. The app has no advertising and no tracking.
  - titleAr: من يطّلع عليها
    titleEn: Who sees it
    bodyAr: يطّلع مراجعو الإدارة المختصة على طلبك بعد تقديمه، ولا يرون مسوداتك. ويمكن لمن لديه رمز التحقق من ترخيصك أن يرى الخدمة ورقم الترخيص وتواريخه واسم صاحبه.
    bodyEn: Reviewers of the responsible department see a request once you submit it. They never see your drafts. Anyone with your licence’s verification code can see its service, number, dates and holder’s name.
  - titleAr: خياراتك
    titleEn: Your choices
    bodyAr: يمكنك تعديل ملفك الشخصي، وإيقاف الإشعارات الفورية وتذكيرات انتهاء التراخيص من الإعدادات. أما نتائج الطلبات فتصلك دائمًا برسالة نصية وبالبريد الإلكتروني.
    bodyEn: In Settings you can correct your profile and turn off push notifications and expiry reminders. The outcome of a request is always sent by SMS and e-mail.
  - titleAr: حذف حسابك
    titleEn: Deleting your account
    bodyAr: عند حذف حسابك من الإعدادات نمحو ملفك الشخصي ومسوداتك وإشعاراتك، ونسحب الطلبات التي يمكن سحبها. وتبقى الطلبات المقدَّمة والمدفوعات والتراخيص ضمن سجلات الوزارة.
    bodyEn: Deleting your account in Settings erases your profile, drafts and notifications, and withdraws the requests that can be withdrawn. Submitted requests, payments and licences are kept as ministry records.
