# Model-written. Names, fees, fields and documents await the ministry's confirmation.
code: PUB
order: 1
icon: newspaper-outline
nameEn: Publications and artistic works
nameAr: المطبوعات والمصنفات الفنية
shortNameEn: Publications and works
shortNameAr: المطبوعات والمصنفات
services:
  - code: PUB-01
    nameEn: Printing press licence
    nameAr: ترخيص مطبعة
    descriptionEn: For running a press that prints books, periodicals or commercial material.
    descriptionAr: لتشغيل مطبعة تطبع الكتب أو الدوريات أو المواد التجارية.
    keywordsEn: printer, print shop
    keywordsAr: طباعة
    feeQar: "3000.00"
    processingDays: 15
    validityMonths: 12
    fields:
      - key: press_name
        labelEn: Press name
        labelAr: اسم المطبعة
      - key: printing_method
        labelEn: Printing method
        labelAr: طريقة الطباعة
        type: select
        options:
          - { key: offset, labelEn: Offset, labelAr: أوفست }
          - { key: digital, labelEn: Digital, labelAr: رقمية }
          - { key: screen_printing, labelEn: Screen printing, labelAr: طباعة حريرية }
          - { key: large_format, labelEn: Large format, labelAr: طباعة كبيرة الحجم }
      - key: machine_count
        labelEn: Number of machines
        labelAr: عدد الآلات
        type: number
        minimum: 1
        maximum: 99999
      - key: manager_name
        labelEn: Manager’s name
        labelAr: اسم المدير
        prefill: fullName
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار
      - key: equipment_list
        labelEn: Equipment list
        labelAr: قائمة المعدات
      - key: civil_defence_certificate
        labelEn: Civil Defence certificate
        labelAr: شهادة الدفاع المدني
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-02
    nameEn: Publishing house licence
    nameAr: ترخيص دار نشر
    descriptionEn: For publishing and selling books under your own imprint.
    descriptionAr: لنشر الكتب وبيعها باسم دار النشر الخاصة بك.
    keywordsEn: publisher, books
    keywordsAr: ناشر، كتب
    feeQar: "1500.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: imprint_name
        labelEn: Imprint name
        labelAr: اسم دار النشر
      - key: subject_area
        labelEn: Subject area
        labelAr: مجال النشر
        type: select
        options:
          - { key: literature, labelEn: Literature, labelAr: الأدب }
          - { key: children_books, labelEn: Children’s books, labelAr: كتب الأطفال }
          - { key: education, labelEn: Education, labelAr: التعليم }
          - { key: heritage, labelEn: Heritage, labelAr: التراث }
          - { key: science, labelEn: Science, labelAr: العلوم }
          - { key: general, labelEn: General, labelAr: عام }
      - key: titles_per_year
        labelEn: Titles per year
        labelAr: عدد الإصدارات سنويًا
        type: number
        minimum: 1
        maximum: 99999
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: publishing_plan
        labelEn: Publishing plan
        labelAr: خطة النشر
      - key: manager_cv
        labelEn: Manager’s CV
        labelAr: السيرة الذاتية للمدير
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-03
    nameEn: Bookshop licence
    nameAr: ترخيص مكتبة لبيع الكتب
    descriptionEn: For selling books and other publications to the public from a shop.
    descriptionAr: لبيع الكتب والمطبوعات للجمهور في محل تجاري.
    keywordsEn: bookstore, library, stationery
    keywordsAr: كتاب، قرطاسية
    feeQar: "500.00"
    processingDays: 5
    validityMonths: 12
    fields:
      - key: shop_name
        labelEn: Shop name
        labelAr: اسم المحل
      - key: stock_category
        labelEn: Main stock
        labelAr: فئة المعروضات
        type: select
        options:
          - { key: general_books, labelEn: General books, labelAr: كتب عامة }
          - { key: children_books, labelEn: Children’s books, labelAr: كتب الأطفال }
          - { key: academic_books, labelEn: Academic books, labelAr: كتب أكاديمية }
          - { key: used_and_rare_books, labelEn: Used and rare books, labelAr: كتب مستعملة ونادرة }
      - key: floor_area_in_m2
        labelEn: Floor area in m²
        labelAr: المساحة بالمتر المربع
        type: number
        minimum: 1
        maximum: 99999
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار
      - key: shopfront_photo
        labelEn: Shopfront photo
        labelAr: صورة واجهة المحل
        mimeTypes: [image/jpeg, image/png]

  - code: PUB-04
    nameEn: Publications import and distribution licence
    nameAr: ترخيص استيراد المطبوعات وتوزيعها
    descriptionEn: For bringing publications from abroad and supplying them to outlets in Qatar.
    descriptionAr: لاستيراد المطبوعات من الخارج وتوزيعها على منافذ البيع في قطر.
    keywordsEn: books, magazines
    keywordsAr: كتب، مجلات
    feeQar: "1500.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: trade_name
        labelEn: Trade name
        labelAr: الاسم التجاري
      - key: publication_type
        labelEn: Publication type
        labelAr: نوع المطبوعات
        type: select
        options:
          - { key: books, labelEn: Books, labelAr: كتب }
          - { key: newspapers, labelEn: Newspapers, labelAr: صحف }
          - { key: magazines, labelEn: Magazines, labelAr: مجلات }
          - { key: educational_material, labelEn: Educational material, labelAr: مواد تعليمية }
      - key: countries_of_origin
        labelEn: Countries of origin
        labelAr: بلدان المنشأ
        maxLength: 300
      - key: warehouse
        labelEn: Warehouse address
        labelAr: عنوان المستودع
        type: address
    requiredDocs:
      - key: supplier_agreement
        labelEn: Supplier agreement
        labelAr: اتفاقية المورّد
      - key: list_of_outlets
        labelEn: List of outlets
        labelAr: قائمة منافذ البيع
      - key: warehouse_lease
        labelEn: Warehouse lease
        labelAr: عقد إيجار المستودع
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-05
    nameEn: Newspaper licence
    nameAr: ترخيص إصدار صحيفة
    descriptionEn: For issuing a printed newspaper under a named editor-in-chief.
    descriptionAr: لإصدار صحيفة مطبوعة يتولاها رئيس تحرير مسؤول.
    keywordsEn: press, daily
    keywordsAr: جريدة، صحافة
    feeQar: "10000.00"
    processingDays: 30
    validityMonths: 12
    fields:
      - key: title
        labelEn: Title
        labelAr: العنوان
      - key: editor_in_chief
        labelEn: Editor-in-chief
        labelAr: رئيس التحرير
      - key: language
        labelEn: Language
        labelAr: اللغة
        type: select
        options:
          - { key: arabic, labelEn: Arabic, labelAr: العربية }
          - { key: english, labelEn: English, labelAr: الإنجليزية }
          - { key: arabic_and_english, labelEn: Arabic and English, labelAr: العربية والإنجليزية }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: frequency
        labelEn: Frequency
        labelAr: دورية الصدور
        type: select
        options:
          - { key: daily, labelEn: Daily, labelAr: يومية }
          - { key: weekly, labelEn: Weekly, labelAr: أسبوعية }
          - { key: monthly, labelEn: Monthly, labelAr: شهرية }
      - key: printer_name
        labelEn: Printing press
        labelAr: اسم المطبعة
    requiredDocs:
      - key: editorial_policy
        labelEn: Editorial policy
        labelAr: السياسة التحريرية
      - key: editor_qualifications
        labelEn: Editor’s qualifications
        labelAr: مؤهلات رئيس التحرير
      - key: funding_statement
        labelEn: Funding statement
        labelAr: بيان مصادر التمويل
      - key: sample_issue
        labelEn: Sample issue
        labelAr: عدد تجريبي
        mimeTypes: [application/pdf]
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-06
    nameEn: Magazine licence
    nameAr: ترخيص إصدار مجلة
    descriptionEn: For issuing a general or specialist magazine at regular intervals.
    descriptionAr: لإصدار مجلة عامة أو متخصصة بصفة دورية.
    keywordsEn: journal, periodical
    keywordsAr: دورية
    feeQar: "2500.00"
    processingDays: 20
    validityMonths: 12
    fields:
      - key: title
        labelEn: Title
        labelAr: العنوان
      - key: subject
        labelEn: Subject
        labelAr: الموضوع
        type: select
        options:
          - { key: culture, labelEn: Culture, labelAr: الثقافة }
          - { key: business, labelEn: Business, labelAr: الأعمال }
          - { key: sport, labelEn: Sport, labelAr: الرياضة }
          - { key: family, labelEn: Family, labelAr: الأسرة }
          - { key: science, labelEn: Science, labelAr: العلوم }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: target_readers
        labelEn: Target readers
        labelAr: الفئة المستهدفة
        type: select
        options:
          - { key: general_public, labelEn: General public, labelAr: الجمهور العام }
          - { key: children, labelEn: Children, labelAr: الأطفال }
          - { key: young_people, labelEn: Young people, labelAr: الشباب }
          - { key: specialists, labelEn: Specialists, labelAr: المتخصصون }
      - key: issues_per_year
        labelEn: Issues per year
        labelAr: عدد الأعداد سنويًا
        type: number
        minimum: 1
        maximum: 365
      - key: editor_name
        labelEn: Editor’s name
        labelAr: اسم المحرر المسؤول
    requiredDocs:
      - key: sample_issue
        labelEn: Sample issue
        labelAr: عدد تجريبي
        mimeTypes: [application/pdf]
      - key: editor_cv
        labelEn: Editor’s CV
        labelAr: السيرة الذاتية للمحرر

  - code: PUB-07
    nameEn: News website licence
    nameAr: ترخيص موقع إخباري إلكتروني
    descriptionEn: For running a website that publishes news and reports from Qatar.
    descriptionAr: لتشغيل موقع إلكتروني ينشر الأخبار والتقارير من قطر.
    keywordsEn: online newspaper
    keywordsAr: جريدة، صحيفة، أخبار
    feeQar: "1000.00"
    processingDays: 15
    validityMonths: 12
    fields:
      - key: site_name
        labelEn: Site name
        labelAr: اسم الموقع
      - key: domain_name
        labelEn: Domain name
        labelAr: اسم النطاق
      - key: editor_name
        labelEn: Editor’s name
        labelAr: اسم المحرر المسؤول
      - key: language
        labelEn: Language
        labelAr: اللغة
        type: select
        options:
          - { key: arabic, labelEn: Arabic, labelAr: العربية }
          - { key: english, labelEn: English, labelAr: الإنجليزية }
          - { key: arabic_and_english, labelEn: Arabic and English, labelAr: العربية والإنجليزية }
          - { key: other, labelEn: Other, labelAr: أخرى }
    requiredDocs:
      - key: proof_of_domain_ownership
        labelEn: Proof of domain ownership
        labelAr: إثبات ملكية النطاق
      - key: editorial_policy
        labelEn: Editorial policy
        labelAr: السياسة التحريرية

  - code: PUB-08
    nameEn: Book printing approval
    nameAr: إجازة طباعة كتاب
    descriptionEn: For having a manuscript approved before it goes to a press in Qatar.
    descriptionAr: لإجازة مخطوطة كتاب قبل طباعتها داخل قطر.
    keywordsEn: publish, author, novel
    keywordsAr: نشر، تأليف، رواية، فسح
    feeQar: "0.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: title
        labelEn: Title
        labelAr: العنوان
      - key: author
        labelEn: Author
        labelAr: المؤلف
        prefill: fullName
      - key: genre
        labelEn: Genre
        labelAr: التصنيف
        type: select
        options:
          - { key: novel, labelEn: Novel, labelAr: رواية }
          - { key: poetry, labelEn: Poetry, labelAr: شعر }
          - { key: short_stories, labelEn: Short stories, labelAr: قصص قصيرة }
          - { key: children_book, labelEn: Children’s book, labelAr: كتاب أطفال }
          - { key: non_fiction, labelEn: Non-fiction, labelAr: كتاب غير روائي }
      - key: page_count
        labelEn: Number of pages
        labelAr: عدد الصفحات
        type: number
        minimum: 1
        maximum: 99999
      - key: print_run
        labelEn: Copies to print
        labelAr: عدد النسخ المزمع طباعتها
        type: number
        minimum: 1
        maximum: 9999999
    requiredDocs:
      - key: manuscript
        labelEn: Manuscript
        labelAr: مخطوطة الكتاب
        mimeTypes: [application/pdf]
      - key: author_declaration
        labelEn: Author’s declaration
        labelAr: إقرار المؤلف
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية

  - code: PUB-09
    nameEn: International Standard Book Number (ISBN)
    nameAr: إصدار الرقم الدولي المعياري للكتاب (ردمك)
    descriptionEn: For getting the number that identifies your book to shops and libraries worldwide.
    descriptionAr: للحصول على الرقم الذي يعرّف كتابك لدى المكتبات ومنافذ البيع حول العالم.
    keywordsEn: publish, barcode
    keywordsAr: نشر، ترقيم، باركود
    feeQar: "50.00"
    processingDays: 2
    validityMonths: null
    fields:
      - key: title
        labelEn: Title
        labelAr: العنوان
      - key: author
        labelEn: Author
        labelAr: المؤلف
        prefill: fullName
      - key: publisher
        labelEn: Publisher
        labelAr: الناشر
      - key: format
        labelEn: Format
        labelAr: الصيغة
        type: select
        options:
          - { key: paperback, labelEn: Paperback, labelAr: غلاف ورقي }
          - { key: hardback, labelEn: Hardback, labelAr: غلاف مقوّى }
          - { key: e_book, labelEn: E-book, labelAr: كتاب إلكتروني }
          - { key: audiobook, labelEn: Audiobook, labelAr: كتاب صوتي }
      - key: publication_date
        labelEn: Publication date
        labelAr: تاريخ النشر
        type: date
    requiredDocs:
      - key: title_page
        labelEn: Title page
        labelAr: صفحة العنوان
      - key: table_of_contents
        labelEn: Table of contents
        labelAr: فهرس المحتويات
        required: false

  - code: PUB-10
    nameEn: Legal deposit number
    nameAr: إصدار رقم الإيداع القانوني
    descriptionEn: For recording a new work in the national collection before it is distributed.
    descriptionAr: لتسجيل مصنف جديد في المجموعة الوطنية قبل توزيعه.
    keywordsEn: publish, book
    keywordsAr: نشر، كتاب
    feeQar: "0.00"
    processingDays: 2
    validityMonths: null
    fields:
      - key: title
        labelEn: Title
        labelAr: العنوان
      - key: work_type
        labelEn: Type of work
        labelAr: نوع المصنف
        type: select
        options:
          - { key: book, labelEn: Book, labelAr: كتاب }
          - { key: periodical, labelEn: Periodical, labelAr: دورية }
          - { key: map, labelEn: Map, labelAr: خريطة }
          - { key: recording, labelEn: Recording, labelAr: تسجيل }
      - key: edition
        labelEn: Edition number
        labelAr: رقم الطبعة
        type: number
        minimum: 1
        maximum: 999
      - key: copies_printed
        labelEn: Copies printed
        labelAr: عدد النسخ المطبوعة
        type: number
        minimum: 1
        maximum: 9999999
      - key: printer_name
        labelEn: Printing press
        labelAr: اسم المطبعة
    requiredDocs:
      - key: title_page
        labelEn: Title page
        labelAr: صفحة العنوان
      - key: deposit_undertaking
        labelEn: Deposit undertaking
        labelAr: تعهد بالإيداع

  - code: PUB-11
    nameEn: Release of an imported publications shipment
    nameAr: الإفراج عن شحنة مطبوعات مستوردة
    descriptionEn: For clearing a shipment of books or periodicals that is held at a port of entry.
    descriptionAr: للإفراج عن شحنة كتب أو دوريات وصلت إلى أحد منافذ الدولة.
    keywordsEn: customs, books
    keywordsAr: جمارك، تخليص، كتب
    feeQar: "100.00"
    processingDays: 3
    validityMonths: 1
    fields:
      - key: waybill_number
        labelEn: Waybill number
        labelAr: رقم بوليصة الشحن
      - key: port_of_entry
        labelEn: Port of entry
        labelAr: منفذ الدخول
        type: select
        options:
          - { key: hamad_international_airport, labelEn: Hamad International Airport, labelAr: مطار حمد الدولي }
          - { key: hamad_port, labelEn: Hamad Port, labelAr: ميناء حمد }
          - { key: ruwais_port, labelEn: Ruwais Port, labelAr: ميناء الرويس }
          - { key: abu_samra_crossing, labelEn: Abu Samra crossing, labelAr: منفذ أبو سمرة }
      - key: arrival_date
        labelEn: Arrival date
        labelAr: تاريخ الوصول
        type: date
        startsTerm: true
      - key: copy_count
        labelEn: Number of copies
        labelAr: عدد النسخ
        type: number
        minimum: 1
        maximum: 9999999
    requiredDocs:
      - key: waybill
        labelEn: Waybill
        labelAr: بوليصة الشحن
      - key: invoice
        labelEn: Invoice
        labelAr: الفاتورة
      - key: list_of_titles
        labelEn: List of titles
        labelAr: قائمة العناوين

  - code: PUB-12
    nameEn: Diplomatic mission bulletin approval
    nameAr: الموافقة على إصدار نشرة لبعثة دبلوماسية
    descriptionEn: For an embassy or consulate that plans to circulate a bulletin in Qatar.
    descriptionAr: للسفارات والقنصليات الراغبة في إصدار نشرة وتوزيعها في قطر.
    keywordsEn: embassy, newsletter
    keywordsAr: سفارة
    feeQar: "0.00"
    processingDays: 10
    validityMonths: null
    fields:
      - key: mission_name
        labelEn: Mission name
        labelAr: اسم البعثة
      - key: bulletin_title
        labelEn: Bulletin title
        labelAr: عنوان النشرة
      - key: language
        labelEn: Language
        labelAr: اللغة
        type: select
        options:
          - { key: arabic, labelEn: Arabic, labelAr: العربية }
          - { key: english, labelEn: English, labelAr: الإنجليزية }
          - { key: arabic_and_english, labelEn: Arabic and English, labelAr: العربية والإنجليزية }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: copy_count
        labelEn: Number of copies
        labelAr: عدد النسخ
        type: number
        minimum: 1
        maximum: 9999999
    requiredDocs:
      - key: bulletin_copy
        labelEn: Bulletin copy
        labelAr: نسخة من النشرة
      - key: foreign_ministry_recommendation
        labelEn: Foreign Ministry recommendation
        labelAr: توصية وزارة الخارجية

  - code: PUB-13
    nameEn: Book fair permit
    nameAr: تصريح إقامة معرض للكتاب
    descriptionEn: For holding a temporary fair where books are shown and sold.
    descriptionAr: لإقامة معرض مؤقت تُعرض فيه الكتب وتُباع.
    keywordsEn: exhibition
    keywordsAr: كتب
    feeQar: "500.00"
    processingDays: 10
    validityMonths: 1
    fields:
      - key: fair_name
        labelEn: Fair name
        labelAr: اسم المعرض
      - key: start_date
        labelEn: Start date
        labelAr: تاريخ البدء
        type: date
        notInPast: true
        startsTerm: true
      - key: end_date
        labelEn: End date
        labelAr: تاريخ الانتهاء
        type: date
        notBefore: start_date
      - key: exhibitor_count
        labelEn: Number of exhibitors
        labelAr: عدد العارضين
        type: number
        minimum: 1
        maximum: 99999
      - key: venue
        labelEn: Venue address
        labelAr: عنوان مكان الفعالية
        type: address
    requiredDocs:
      - key: venue_approval
        labelEn: Venue approval
        labelAr: موافقة مكان الفعالية
      - key: exhibitor_list
        labelEn: Exhibitor list
        labelAr: قائمة العارضين
      - key: list_of_titles
        labelEn: List of titles
        labelAr: قائمة العناوين

  - code: PUB-14
    nameEn: Translation office licence
    nameAr: ترخيص مكتب ترجمة
    descriptionEn: For offering written translation and interpreting to the public.
    descriptionAr: لتقديم خدمات الترجمة التحريرية والشفهية للجمهور.
    keywordsEn: translator
    keywordsAr: مترجم
    feeQar: "1000.00"
    processingDays: 7
    validityMonths: 12
    fields:
      - key: office_name
        labelEn: Office name
        labelAr: اسم المكتب
      - key: language_pairs
        labelEn: Language pairs
        labelAr: لغات الترجمة
        maxLength: 300
      - key: translator_count
        labelEn: Number of translators
        labelAr: عدد المترجمين
        type: number
        minimum: 1
        maximum: 99999
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: translators_qualifications
        labelEn: Translators’ qualifications
        labelAr: مؤهلات المترجمين
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار

  - code: PUB-15
    nameEn: Copying and binding centre licence
    nameAr: ترخيص مركز لتصوير المستندات والتجليد
    descriptionEn: For a shop that copies, scans and binds documents.
    descriptionAr: لمحل يقدّم خدمات تصوير المستندات ومسحها وتجليدها.
    keywordsEn: photocopy
    keywordsAr: نسخ، طباعة
    feeQar: "150.00"
    processingDays: 3
    validityMonths: 12
    fields:
      - key: centre_name
        labelEn: Centre name
        labelAr: اسم المركز
      - key: machine_count
        labelEn: Number of machines
        labelAr: عدد الآلات
        type: number
        minimum: 1
        maximum: 99999
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار

  - code: PUB-16
    nameEn: Press card
    nameAr: إصدار بطاقة صحفية
    descriptionEn: For journalists who need to show their profession when covering events.
    descriptionAr: للصحفيين لإثبات صفتهم المهنية عند تغطية الفعاليات.
    keywordsEn: journalist, reporter
    keywordsAr: صحافة، إعلامي، مراسل
    feeQar: "150.00"
    processingDays: 5
    validityMonths: 12
    fields:
      - key: employer
        labelEn: Employer
        labelAr: جهة العمل
      - key: job_title
        labelEn: Job title
        labelAr: المسمى الوظيفي
        type: select
        options:
          - { key: reporter, labelEn: Reporter, labelAr: مراسل }
          - { key: editor, labelEn: Editor, labelAr: محرر }
          - { key: photographer, labelEn: Photographer, labelAr: مصور }
          - { key: presenter, labelEn: Presenter, labelAr: مذيع }
      - key: medium
        labelEn: Medium
        labelAr: الوسيلة الإعلامية
        type: select
        options:
          - { key: print, labelEn: Print, labelAr: صحافة مطبوعة }
          - { key: radio, labelEn: Radio, labelAr: إذاعة }
          - { key: television, labelEn: Television, labelAr: تلفزيون }
          - { key: online, labelEn: Online, labelAr: إعلام رقمي }
      - key: years_of_experience
        labelEn: Years of experience
        labelAr: سنوات الخبرة
        type: number
        minimum: 0
        maximum: 70
    requiredDocs:
      - key: employer_letter
        labelEn: Employer’s letter
        labelAr: خطاب جهة العمل
      - key: portrait_photo
        labelEn: Portrait photo
        labelAr: صورة شخصية
        mimeTypes: [image/jpeg, image/png]
      - key: work_samples
        labelEn: Work samples
        labelAr: نماذج من الأعمال
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية

  - code: PUB-17
    nameEn: Foreign news agency office licence
    nameAr: ترخيص مكتب لوكالة أنباء أجنبية
    descriptionEn: For a news agency based abroad that is opening a bureau in Qatar.
    descriptionAr: لوكالة أنباء أجنبية ترغب في افتتاح مكتب لها في قطر.
    keywordsEn: correspondent
    keywordsAr: مراسل، أخبار
    feeQar: "5000.00"
    processingDays: 30
    validityMonths: 12
    fields:
      - key: agency_name
        labelEn: Agency name
        labelAr: اسم الوكالة
      - key: home_country
        labelEn: Home country
        labelAr: بلد المقر الرئيسي
      - key: bureau_chief
        labelEn: Bureau chief
        labelAr: مدير المكتب
      - key: staff_count
        labelEn: Number of staff
        labelAr: عدد الموظفين
        type: number
        minimum: 1
        maximum: 99999
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: head_office_letter
        labelEn: Head office letter
        labelAr: خطاب المقر الرئيسي
      - key: home_registration_certificate
        labelEn: Home registration certificate
        labelAr: شهادة التسجيل في بلد المقر
      - key: staff_list
        labelEn: Staff list
        labelAr: قائمة الموظفين
        required: false

  - code: PUB-18
    nameEn: Advertising agency licence
    nameAr: ترخيص وكالة دعاية وإعلان
    descriptionEn: For a company that designs and places advertising for clients.
    descriptionAr: لشركة تصمم الإعلانات وتنشرها لحساب عملائها.
    keywordsEn: ads, marketing
    keywordsAr: إعلانات، تسويق
    feeQar: "5000.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: agency_name
        labelEn: Agency name
        labelAr: اسم الوكالة
      - key: main_medium
        labelEn: Main medium
        labelAr: الوسيلة الرئيسية
        type: select
        options:
          - { key: outdoor, labelEn: Outdoor, labelAr: إعلانات خارجية }
          - { key: print, labelEn: Print, labelAr: مطبوعات }
          - { key: radio_and_television, labelEn: Radio and television, labelAr: إذاعة وتلفزيون }
          - { key: online, labelEn: Online, labelAr: إعلانات رقمية }
      - key: manager_name
        labelEn: Manager’s name
        labelAr: اسم المدير
        prefill: fullName
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: manager_qualifications
        labelEn: Manager’s qualifications
        labelAr: مؤهلات المدير
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-19
    nameEn: Public relations office licence
    nameAr: ترخيص مكتب علاقات عامة
    descriptionEn: For an office that manages media relations and campaigns for clients.
    descriptionAr: لمكتب يدير العلاقات الإعلامية والحملات لحساب عملائه.
    keywordsEn: PR, media
    keywordsAr: إعلام
    feeQar: "5000.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: office_name
        labelEn: Office name
        labelAr: اسم المكتب
      - key: client_sector
        labelEn: Client sector
        labelAr: قطاع العملاء
        type: select
        options:
          - { key: government, labelEn: Government, labelAr: حكومي }
          - { key: private, labelEn: Private, labelAr: خاص }
          - { key: non_profit, labelEn: Non-profit, labelAr: غير ربحي }
          - { key: several_sectors, labelEn: Several sectors, labelAr: قطاعات متعددة }
      - key: consultant_count
        labelEn: Number of consultants
        labelAr: عدد المستشارين
        type: number
        minimum: 1
        maximum: 99999
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: description_of_services
        labelEn: Description of services
        labelAr: وصف الخدمات
      - key: manager_cv
        labelEn: Manager’s CV
        labelAr: السيرة الذاتية للمدير
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-20
    nameEn: Advertising licence for individual content creators
    nameAr: ترخيص الدعاية والإعلان لصنّاع المحتوى الأفراد
    descriptionEn: For individuals who publish paid promotions on their social media accounts.
    descriptionAr: للأفراد الذين ينشرون إعلانات مدفوعة على حساباتهم في منصات التواصل.
    keywordsEn: influencer, blogger, social media
    keywordsAr: مؤثر، مشاهير، إعلانات، سوشيال ميديا
    feeQar: "1500.00"
    processingDays: 7
    validityMonths: 12
    fields:
      - key: account_name
        labelEn: Account name
        labelAr: اسم الحساب
      - key: main_platform
        labelEn: Main platform
        labelAr: المنصة الرئيسية
        type: select
        options:
          - { key: instagram, labelEn: Instagram, labelAr: إنستغرام }
          - { key: snapchat, labelEn: Snapchat, labelAr: سناب شات }
          - { key: tiktok, labelEn: TikTok, labelAr: تيك توك }
          - { key: youtube, labelEn: YouTube, labelAr: يوتيوب }
          - { key: x, labelEn: X, labelAr: إكس }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: content_category
        labelEn: Content category
        labelAr: فئة المحتوى
        type: select
        options:
          - { key: lifestyle, labelEn: Lifestyle, labelAr: أسلوب الحياة }
          - { key: food, labelEn: Food, labelAr: الطعام }
          - { key: travel, labelEn: Travel, labelAr: السفر }
          - { key: technology, labelEn: Technology, labelAr: التقنية }
          - { key: sport, labelEn: Sport, labelAr: الرياضة }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: follower_count
        labelEn: Number of followers
        labelAr: عدد المتابعين
        type: number
        minimum: 0
        maximum: 999999999
    requiredDocs:
      - key: proof_of_account_ownership
        labelEn: Proof of account ownership
        labelAr: إثبات ملكية الحساب
      - key: content_undertaking
        labelEn: Content undertaking
        labelAr: تعهد بضوابط المحتوى
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية

  - code: PUB-21
    nameEn: Artistic production company licence
    nameAr: ترخيص شركة إنتاج فني
    descriptionEn: For a company that produces films, programmes or music.
    descriptionAr: لشركة تنتج الأفلام أو البرامج أو الأعمال الموسيقية.
    keywordsEn: film, movie, video
    keywordsAr: أفلام، فيديو
    feeQar: "5000.00"
    processingDays: 15
    validityMonths: 12
    fields:
      - key: company_name
        labelEn: Company name
        labelAr: اسم الشركة
      - key: production_type
        labelEn: Production type
        labelAr: نوع الإنتاج
        type: select
        options:
          - { key: film, labelEn: Film, labelAr: سينمائي }
          - { key: television, labelEn: Television, labelAr: تلفزيوني }
          - { key: music, labelEn: Music, labelAr: موسيقي }
          - { key: animation, labelEn: Animation, labelAr: رسوم متحركة }
      - key: production_manager
        labelEn: Production manager
        labelAr: مدير الإنتاج
      - key: studio
        labelEn: Studio address
        labelAr: عنوان الاستوديو
        type: address
    requiredDocs:
      - key: production_plan
        labelEn: Production plan
        labelAr: خطة الإنتاج
      - key: manager_cv
        labelEn: Manager’s CV
        labelAr: السيرة الذاتية للمدير
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-22
    nameEn: Ground filming permit
    nameAr: تصريح تصوير أرضي
    descriptionEn: For filming or photographing at public locations from the ground.
    descriptionAr: للتصوير السينمائي أو الفوتوغرافي في الأماكن العامة من الأرض.
    keywordsEn: shoot, movie, video, photography
    keywordsAr: فيلم، فيديو
    feeQar: "150.00"
    processingDays: 10
    validityMonths: 6
    fields:
      - key: project_title
        labelEn: Project title
        labelAr: عنوان المشروع
      - key: purpose
        labelEn: Purpose
        labelAr: الغرض من التصوير
        type: select
        options:
          - { key: advertisement, labelEn: Advertisement, labelAr: إعلان }
          - { key: documentary, labelEn: Documentary, labelAr: وثائقي }
          - { key: drama, labelEn: Drama, labelAr: عمل درامي }
          - { key: news, labelEn: News, labelAr: تغطية إخبارية }
          - { key: student_project, labelEn: Student project, labelAr: مشروع طلابي }
      - key: locations
        labelEn: Locations
        labelAr: مواقع التصوير
        maxLength: 300
      - key: start_date
        labelEn: Start date
        labelAr: تاريخ البدء
        type: date
        notInPast: true
        startsTerm: true
      - key: end_date
        labelEn: End date
        labelAr: تاريخ الانتهاء
        type: date
        notBefore: start_date
    requiredDocs:
      - key: media_production_licence
        labelEn: Media production licence
        labelAr: ترخيص الإنتاج الإعلامي
      - key: request_letter
        labelEn: Request letter
        labelAr: خطاب الطلب
      - key: assignment_letter
        labelEn: Assignment letter
        labelAr: خطاب التكليف
      - key: establishment_card
        labelEn: Establishment card
        labelAr: قيد المنشأة
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-23
    nameEn: Aerial filming permit
    nameAr: تصريح تصوير جوي
    descriptionEn: For filming from a drone or another aircraft, after civil aviation approval.
    descriptionAr: للتصوير بطائرة مسيّرة أو غيرها، بعد موافقة الطيران المدني.
    keywordsEn: drone, photography
    keywordsAr: درون، طائرة مسيّرة
    feeQar: "750.00"
    processingDays: 15
    validityMonths: 1
    fields:
      - key: aircraft_type
        labelEn: Aircraft type
        labelAr: نوع الطائرة
        type: select
        options:
          - { key: drone, labelEn: Drone, labelAr: طائرة مسيّرة }
          - { key: helicopter, labelEn: Helicopter, labelAr: مروحية }
          - { key: aeroplane, labelEn: Aeroplane, labelAr: طائرة }
          - { key: balloon, labelEn: Balloon, labelAr: منطاد }
      - key: pilot_name
        labelEn: Pilot’s name
        labelAr: اسم الطيار أو المشغّل
        prefill: fullName
      - key: flight_area
        labelEn: Flight area
        labelAr: منطقة التحليق
        maxLength: 300
      - key: maximum_altitude_in_m
        labelEn: Maximum altitude in metres
        labelAr: أقصى ارتفاع بالمتر
        type: number
        minimum: 1
        maximum: 5000
      - key: flight_date
        labelEn: Flight date
        labelAr: تاريخ التحليق
        type: date
        notInPast: true
        startsTerm: true
    requiredDocs:
      - key: civil_aviation_approval
        labelEn: Civil aviation approval
        labelAr: موافقة الطيران المدني
      - key: flight_map
        labelEn: Flight map
        labelAr: خريطة التحليق
      - key: insurance_policy
        labelEn: Insurance policy
        labelAr: وثيقة التأمين

  - code: PUB-24
    nameEn: Screenplay approval
    nameAr: إجازة نص سينمائي أو تلفزيوني
    descriptionEn: For having a film or television script approved before shooting begins.
    descriptionAr: لإجازة نص سينمائي أو تلفزيوني قبل بدء التصوير.
    keywordsEn: script, movie, series
    keywordsAr: سيناريو، مسلسل، فيلم
    feeQar: "150.00"
    processingDays: 15
    validityMonths: 24
    fields:
      - key: title
        labelEn: Title
        labelAr: العنوان
      - key: writer
        labelEn: Writer
        labelAr: الكاتب
        prefill: fullName
      - key: format
        labelEn: Format
        labelAr: الصيغة
        type: select
        options:
          - { key: feature_film, labelEn: Feature film, labelAr: فيلم طويل }
          - { key: short_film, labelEn: Short film, labelAr: فيلم قصير }
          - { key: series, labelEn: Series, labelAr: مسلسل }
          - { key: documentary, labelEn: Documentary, labelAr: وثائقي }
      - key: episode_count
        labelEn: Number of episodes
        labelAr: عدد الحلقات
        type: number
        minimum: 1
        maximum: 99999
    requiredDocs:
      - key: screenplay
        labelEn: Screenplay
        labelAr: النص السينمائي
        mimeTypes: [application/pdf]
      - key: synopsis
        labelEn: Synopsis
        labelAr: ملخص العمل
      - key: writer_consent
        labelEn: Writer’s consent
        labelAr: موافقة الكاتب
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية

  - code: PUB-25
    nameEn: Cinema licence
    nameAr: ترخيص دار عرض سينمائي
    descriptionEn: For running a cinema that shows films to a paying audience.
    descriptionAr: لتشغيل دار تعرض الأفلام للجمهور مقابل تذاكر.
    keywordsEn: movie theater
    keywordsAr: صالة
    feeQar: "25000.00"
    processingDays: 30
    validityMonths: 12
    fields:
      - key: cinema_name
        labelEn: Cinema name
        labelAr: اسم دار العرض
      - key: screen_count
        labelEn: Number of screens
        labelAr: عدد الشاشات
        type: number
        minimum: 1
        maximum: 99999
      - key: seat_count
        labelEn: Number of seats
        labelAr: عدد المقاعد
        type: number
        minimum: 1
        maximum: 99999
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: floor_plan
        labelEn: Floor plan
        labelAr: مخطط المبنى
      - key: civil_defence_certificate
        labelEn: Civil Defence certificate
        labelAr: شهادة الدفاع المدني
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-26
    nameEn: Film screening approval
    nameAr: إجازة عرض فيلم سينمائي
    descriptionEn: For having a film approved and age-rated before it is shown in public.
    descriptionAr: لإجازة فيلم وتصنيفه عمريًا قبل عرضه على الجمهور.
    keywordsEn: movie, rating
    keywordsAr: أفلام، رقابة
    feeQar: "300.00"
    processingDays: 5
    validityMonths: 12
    fields:
      - key: film_title
        labelEn: Film title
        labelAr: عنوان الفيلم
      - key: country_of_origin
        labelEn: Country of origin
        labelAr: بلد الإنتاج
      - key: running_time_in_minutes
        labelEn: Running time in minutes
        labelAr: مدة العرض بالدقائق
        type: number
        minimum: 1
        maximum: 600
      - key: proposed_age_rating
        labelEn: Proposed age rating
        labelAr: التصنيف العمري المقترح
        type: select
        options:
          - { key: general_audience, labelEn: General audience, labelAr: للجميع }
          - { key: parental_guidance, labelEn: Parental guidance, labelAr: بإشراف الأهل }
          - { key: age_13_and_over, labelEn: "13 and over", labelAr: "13 سنة فأكثر" }
          - { key: age_15_and_over, labelEn: "15 and over", labelAr: "15 سنة فأكثر" }
          - { key: age_18_and_over, labelEn: "18 and over", labelAr: "18 سنة فأكثر" }
      - key: preview_link
        labelEn: Preview link
        labelAr: رابط المعاينة
        maxLength: 300
      - key: release_date
        labelEn: Release date
        labelAr: تاريخ الإطلاق
        type: date
    requiredDocs:
      - key: proof_of_screening_rights
        labelEn: Proof of screening rights
        labelAr: إثبات حقوق العرض
      - key: synopsis
        labelEn: Synopsis
        labelAr: ملخص العمل
      - key: poster
        labelEn: Poster
        labelAr: الملصق الدعائي
        mimeTypes: [image/jpeg, image/png]
        required: false

  - code: PUB-27
    nameEn: Film distribution licence
    nameAr: ترخيص توزيع الأفلام السينمائية
    descriptionEn: For supplying films to cinemas, channels or streaming services in Qatar.
    descriptionAr: لتوزيع الأفلام على دور العرض أو القنوات أو منصات البث في قطر.
    keywordsEn: movie, distributor
    keywordsAr: فيلم، موزع
    feeQar: "2500.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: distributor_name
        labelEn: Distributor name
        labelAr: اسم الموزّع
      - key: studios_represented
        labelEn: Studios represented
        labelAr: شركات الإنتاج الممثَّلة
        maxLength: 300
      - key: distribution_channel
        labelEn: Distribution channel
        labelAr: قناة التوزيع
        type: select
        options:
          - { key: cinemas, labelEn: Cinemas, labelAr: دور العرض }
          - { key: television, labelEn: Television, labelAr: التلفزيون }
          - { key: streaming, labelEn: Streaming, labelAr: البث الرقمي }
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: distribution_agreement
        labelEn: Distribution agreement
        labelAr: اتفاقية التوزيع
      - key: film_list
        labelEn: Film list
        labelAr: قائمة الأفلام
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: PUB-28
    nameEn: Cinema advertisement approval
    nameAr: إجازة إعلان سينمائي
    descriptionEn: For having an advertisement approved before it runs on cinema screens.
    descriptionAr: لإجازة إعلان قبل عرضه على شاشات السينما.
    keywordsEn: ad, commercial
    keywordsAr: دعاية
    feeQar: "150.00"
    processingDays: 3
    validityMonths: 6
    fields:
      - key: advertiser
        labelEn: Advertiser
        labelAr: المعلن
      - key: product
        labelEn: Product
        labelAr: المنتج
      - key: duration_in_seconds
        labelEn: Duration in seconds
        labelAr: المدة بالثواني
        type: number
        minimum: 1
        maximum: 600
      - key: preview_link
        labelEn: Preview link
        labelAr: رابط المعاينة
        maxLength: 300
      - key: first_screening_date
        labelEn: First screening date
        labelAr: تاريخ أول عرض
        type: date
        notInPast: true
        startsTerm: true
    requiredDocs:
      - key: storyboard
        labelEn: Storyboard
        labelAr: اللوحة القصصية
      - key: advertiser_authorisation
        labelEn: Advertiser’s authorisation
        labelAr: تفويض المعلن

  - code: PUB-29
    nameEn: Sound recording studio licence
    nameAr: ترخيص استوديو للتسجيل الصوتي
    descriptionEn: For a studio that records and mixes music or speech for clients.
    descriptionAr: لاستوديو يسجّل الموسيقى والأصوات ويعالجها لحساب عملائه.
    keywordsEn: music, audio
    keywordsAr: ستوديو، أغاني
    feeQar: "2500.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: studio_name
        labelEn: Studio name
        labelAr: اسم الاستوديو
      - key: recording_room_count
        labelEn: Number of recording rooms
        labelAr: عدد غرف التسجيل
        type: number
        minimum: 1
        maximum: 99999
      - key: sound_engineer
        labelEn: Sound engineer
        labelAr: مهندس الصوت
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: soundproofing_report
        labelEn: Soundproofing report
        labelAr: تقرير العزل الصوتي
      - key: equipment_list
        labelEn: Equipment list
        labelAr: قائمة المعدات
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار

  - code: PUB-30
    nameEn: Photography studio licence
    nameAr: ترخيص استوديو للتصوير الفوتوغرافي
    descriptionEn: For a studio that offers professional photography to the public.
    descriptionAr: لاستوديو يقدّم خدمات التصوير الاحترافي للجمهور.
    keywordsEn: photographer
    keywordsAr: مصور، صور
    feeQar: "750.00"
    processingDays: 5
    validityMonths: 12
    fields:
      - key: studio_name
        labelEn: Studio name
        labelAr: اسم الاستوديو
      - key: speciality
        labelEn: Speciality
        labelAr: التخصص
        type: select
        options:
          - { key: portraits, labelEn: Portraits, labelAr: صور شخصية }
          - { key: weddings_and_events, labelEn: Weddings and events, labelAr: أعراس ومناسبات }
          - { key: products, labelEn: Products, labelAr: منتجات }
          - { key: architecture, labelEn: Architecture, labelAr: عمارة }
      - key: photographer_count
        labelEn: Number of photographers
        labelAr: عدد المصورين
        type: number
        minimum: 1
        maximum: 99999
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: portfolio
        labelEn: Portfolio
        labelAr: ملف الأعمال
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار

  - code: PUB-31
    nameEn: Audio and video retail licence
    nameAr: ترخيص بيع المصنفات السمعية والبصرية
    descriptionEn: For a shop that sells or rents recorded music, films or games.
    descriptionAr: لمحل يبيع أو يؤجر التسجيلات الموسيقية أو الأفلام أو الألعاب.
    keywordsEn: DVD, CD, shop
    keywordsAr: أقراص، فيديو، محل
    feeQar: "2500.00"
    processingDays: 7
    validityMonths: 12
    fields:
      - key: shop_name
        labelEn: Shop name
        labelAr: اسم المحل
      - key: media_type
        labelEn: Media type
        labelAr: نوع الوسائط
        type: select
        options:
          - { key: music, labelEn: Music, labelAr: موسيقى }
          - { key: films, labelEn: Films, labelAr: أفلام }
          - { key: video_games, labelEn: Video games, labelAr: ألعاب إلكترونية }
          - { key: several_types, labelEn: Several types, labelAr: أنواع متعددة }
      - key: main_supplier
        labelEn: Main supplier
        labelAr: المورّد الرئيسي
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: rights_holder_authorisation
        labelEn: Rights holder’s authorisation
        labelAr: تفويض صاحب الحقوق
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار

  - code: PUB-32
    nameEn: Video game age classification
    nameAr: التصنيف العمري للعبة إلكترونية
    descriptionEn: For getting a game’s age rating before it goes on sale.
    descriptionAr: للحصول على التصنيف العمري للعبة قبل طرحها للبيع.
    keywordsEn: rating, gaming
    keywordsAr: ألعاب
    feeQar: "200.00"
    processingDays: 7
    validityMonths: null
    fields:
      - key: game_title
        labelEn: Game title
        labelAr: اسم اللعبة
      - key: publisher
        labelEn: Publisher
        labelAr: الناشر
      - key: platform
        labelEn: Platform
        labelAr: المنصة
        type: select
        options:
          - { key: console, labelEn: Console, labelAr: جهاز ألعاب }
          - { key: computer, labelEn: Computer, labelAr: حاسوب }
          - { key: mobile, labelEn: Mobile, labelAr: هاتف }
          - { key: several_platforms, labelEn: Several platforms, labelAr: منصات متعددة }
      - key: existing_rating
        labelEn: Existing rating
        labelAr: التصنيف الحالي
        type: select
        options:
          - { key: not_rated, labelEn: Not rated, labelAr: غير مصنّفة }
          - { key: age_3_and_over, labelEn: "3 and over", labelAr: "3 سنوات فأكثر" }
          - { key: age_7_and_over, labelEn: "7 and over", labelAr: "7 سنوات فأكثر" }
          - { key: age_12_and_over, labelEn: "12 and over", labelAr: "12 سنة فأكثر" }
          - { key: age_16_and_over, labelEn: "16 and over", labelAr: "16 سنة فأكثر" }
          - { key: age_18_and_over, labelEn: "18 and over", labelAr: "18 سنة فأكثر" }
      - key: release_date
        labelEn: Release date
        labelAr: تاريخ الإطلاق
        type: date
    requiredDocs:
      - key: content_description
        labelEn: Content description
        labelAr: وصف المحتوى
      - key: proof_of_distribution_rights
        labelEn: Proof of distribution rights
        labelAr: إثبات حقوق التوزيع
      - key: rating_certificate
        labelEn: Rating certificate
        labelAr: شهادة التصنيف
        required: false

  - code: PUB-33
    nameEn: Calligraphy and signwriting workshop licence
    nameAr: ترخيص ورشة للخط وكتابة اللافتات
    descriptionEn: For a workshop that makes calligraphy, signs and shopfront lettering.
    descriptionAr: لورشة تنفّذ أعمال الخط واللافتات وواجهات المحال.
    keywordsEn: signs, calligrapher
    keywordsAr: خطاط، لوحات
    feeQar: "300.00"
    processingDays: 5
    validityMonths: 12
    fields:
      - key: workshop_name
        labelEn: Workshop name
        labelAr: اسم الورشة
      - key: technique
        labelEn: Technique
        labelAr: الأسلوب
        type: select
        options:
          - { key: hand_lettering, labelEn: Hand lettering, labelAr: خط يدوي }
          - { key: engraving, labelEn: Engraving, labelAr: حفر }
          - { key: digital_cutting, labelEn: Digital cutting, labelAr: قص رقمي }
          - { key: illuminated_signs, labelEn: Illuminated signs, labelAr: لافتات مضيئة }
      - key: lead_calligrapher
        labelEn: Lead calligrapher
        labelAr: الخطاط المسؤول
        prefill: fullName
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: work_samples
        labelEn: Work samples
        labelAr: نماذج من الأعمال
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار

  - code: PUB-34
    nameEn: Transfer of licence ownership
    nameAr: نقل ملكية ترخيص
    descriptionEn: For passing a current licence to another person or company.
    descriptionAr: لنقل ترخيص ساري المفعول إلى شخص آخر أو شركة أخرى.
    keywordsEn: sell, owner
    keywordsAr: تنازل، بيع
    feeQar: "0.00"
    processingDays: 7
    validityMonths: null
    fields:
      - key: licence_number
        labelEn: Licence number
        labelAr: رقم الترخيص
      - key: new_owner_name
        labelEn: New owner’s name
        labelAr: اسم المالك الجديد
      - key: new_owner_qid_or_cr_number
        labelEn: New owner’s Qatar ID or commercial registration
        labelAr: الرقم الشخصي أو السجل التجاري للمالك الجديد
      - key: transfer_date
        labelEn: Transfer date
        labelAr: تاريخ نقل الملكية
        type: date
    requiredDocs:
      - key: current_licence
        labelEn: Current licence
        labelAr: الترخيص الحالي
      - key: transfer_agreement
        labelEn: Transfer agreement
        labelAr: اتفاقية نقل الملكية
      - key: new_owner_id
        labelEn: New owner’s ID
        labelAr: إثبات هوية المالك الجديد
