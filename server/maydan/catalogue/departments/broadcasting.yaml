# Model-written. Names, fees, fields and documents await the ministry's confirmation.
code: BRD
order: 2
icon: radio-outline
nameEn: Radio and television
nameAr: البث الإذاعي والتلفزيوني
shortNameEn: Radio and television
shortNameAr: الإذاعة والتلفزيون
services:
  - code: BRD-01
    nameEn: Radio station licence
    nameAr: ترخيص محطة إذاعية
    descriptionEn: For setting up and running a radio station on an assigned frequency.
    descriptionAr: لإنشاء محطة إذاعية وتشغيلها على تردد مخصص.
    keywordsEn: FM, broadcast
    keywordsAr: راديو، إذاعة
    feeQar: "20000.00"
    processingDays: 45
    validityMonths: 60
    fields:
      - key: station_name
        labelEn: Station name
        labelAr: اسم المحطة
      - key: language
        labelEn: Language
        labelAr: اللغة
        type: select
        options:
          - { key: arabic, labelEn: Arabic, labelAr: العربية }
          - { key: english, labelEn: English, labelAr: الإنجليزية }
          - { key: arabic_and_english, labelEn: Arabic and English, labelAr: العربية والإنجليزية }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: programme_format
        labelEn: Programme format
        labelAr: نمط البرامج
        type: select
        options:
          - { key: general, labelEn: General, labelAr: منوّعة }
          - { key: news_and_talk, labelEn: News and talk, labelAr: أخبار وحوار }
          - { key: music, labelEn: Music, labelAr: موسيقى }
          - { key: religious, labelEn: Religious, labelAr: دينية }
          - { key: sport, labelEn: Sport, labelAr: رياضية }
      - key: frequency_in_mhz
        labelEn: Frequency in MHz
        labelAr: التردد بالميغاهرتز
      - key: studio
        labelEn: Studio address
        labelAr: عنوان الاستوديو
        type: address
    requiredDocs:
      - key: feasibility_study
        labelEn: Feasibility study
        labelAr: دراسة الجدوى
        mimeTypes: [application/pdf]
      - key: programme_schedule
        labelEn: Programme schedule
        labelAr: جدول البرامج
      - key: spectrum_approval
        labelEn: Spectrum approval
        labelAr: موافقة الطيف الترددي
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: BRD-02
    nameEn: Television channel licence
    nameAr: ترخيص قناة تلفزيونية
    descriptionEn: For setting up a television channel that broadcasts from Qatar.
    descriptionAr: لإنشاء قناة تلفزيونية تبث من قطر.
    keywordsEn: TV, satellite
    keywordsAr: تلفاز، فضائية
    feeQar: "50000.00"
    processingDays: 60
    validityMonths: 60
    fields:
      - key: channel_name
        labelEn: Channel name
        labelAr: اسم القناة
      - key: genre
        labelEn: Genre
        labelAr: التصنيف
        type: select
        options:
          - { key: general, labelEn: General, labelAr: عامة }
          - { key: news, labelEn: News, labelAr: إخبارية }
          - { key: sport, labelEn: Sport, labelAr: رياضية }
          - { key: children, labelEn: Children, labelAr: أطفال }
          - { key: documentary, labelEn: Documentary, labelAr: وثائقية }
      - key: transmission_method
        labelEn: Transmission method
        labelAr: طريقة البث
        type: select
        options:
          - { key: satellite, labelEn: Satellite, labelAr: فضائي }
          - { key: terrestrial, labelEn: Terrestrial, labelAr: أرضي }
          - { key: cable, labelEn: Cable, labelAr: عبر الكابل }
          - { key: internet, labelEn: Internet, labelAr: عبر الإنترنت }
      - key: daily_hours
        labelEn: Hours on air each day
        labelAr: ساعات البث اليومية
        type: number
        minimum: 1
        maximum: 24
      - key: studio
        labelEn: Studio address
        labelAr: عنوان الاستوديو
        type: address
    requiredDocs:
      - key: feasibility_study
        labelEn: Feasibility study
        labelAr: دراسة الجدوى
        mimeTypes: [application/pdf]
      - key: programme_schedule
        labelEn: Programme schedule
        labelAr: جدول البرامج
      - key: carriage_agreement
        labelEn: Carriage agreement
        labelAr: اتفاقية نقل البث
      - key: bank_guarantee
        labelEn: Bank guarantee
        labelAr: الضمان البنكي
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: BRD-03
    nameEn: Internet streaming service licence
    nameAr: ترخيص خدمة بث عبر الإنترنت
    descriptionEn: For offering live or on-demand audio and video over the internet.
    descriptionAr: لتقديم محتوى مسموع أو مرئي عبر الإنترنت، مباشرةً أو عند الطلب.
    keywordsEn: podcast, online
    keywordsAr: بودكاست، منصة
    feeQar: "5000.00"
    processingDays: 20
    validityMonths: 24
    fields:
      - key: service_name
        labelEn: Service name
        labelAr: اسم الخدمة
      - key: web_address
        labelEn: Web address
        labelAr: عنوان الموقع الإلكتروني
      - key: live_or_on_demand
        labelEn: Live or on demand
        labelAr: مباشر أو عند الطلب
        type: select
        options:
          - { key: live, labelEn: Live, labelAr: مباشر }
          - { key: on_demand, labelEn: On demand, labelAr: عند الطلب }
          - { key: both, labelEn: Both, labelAr: كلاهما }
      - key: revenue_model
        labelEn: Revenue model
        labelAr: مصدر الإيرادات
        type: select
        options:
          - { key: subscription, labelEn: Subscription, labelAr: اشتراكات }
          - { key: advertising, labelEn: Advertising, labelAr: إعلانات }
          - { key: pay_per_view, labelEn: Pay per view, labelAr: دفع لكل مشاهدة }
          - { key: free, labelEn: Free, labelAr: مجاني }
    requiredDocs:
      - key: content_policy
        labelEn: Content policy
        labelAr: سياسة المحتوى
      - key: proof_of_content_rights
        labelEn: Proof of content rights
        labelAr: إثبات حقوق المحتوى
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: BRD-04
    nameEn: Temporary outside broadcast permit
    nameAr: تصريح مؤقت للنقل الخارجي المباشر
    descriptionEn: For broadcasting an event live from its venue for a limited time.
    descriptionAr: لنقل فعالية على الهواء مباشرةً من موقعها لمدة محدودة.
    keywordsEn: live, TV
    keywordsAr: بث، تغطية
    feeQar: "500.00"
    processingDays: 5
    validityMonths: 1
    fields:
      - key: event_name
        labelEn: Event name
        labelAr: اسم الفعالية
      - key: broadcaster
        labelEn: Broadcaster
        labelAr: جهة البث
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
      - key: site
        labelEn: Site address
        labelAr: عنوان الموقع
        type: address
    requiredDocs:
      - key: organiser_consent
        labelEn: Organiser’s consent
        labelAr: موافقة الجهة المنظِّمة
      - key: equipment_list
        labelEn: Equipment list
        labelAr: قائمة المعدات
      - key: crew_list
        labelEn: Crew list
        labelAr: قائمة طاقم العمل
