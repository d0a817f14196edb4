# Model-written. Names, fees, fields and documents await the ministry's confirmation.
code: ART
order: 3
icon: color-palette-outline
nameEn: Culture, arts and theatre
nameAr: الثقافة والفنون والمسرح
shortNameEn: Culture, arts and theatre
shortNameAr: الثقافة والفنون والمسرح
services:
  - code: ART-01
    nameEn: Arts and cultural consulting office licence
    nameAr: ترخيص مكتب استشارات فنية وثقافية
    descriptionEn: For an office that advises on art collections and cultural projects.
    descriptionAr: لمكتب يقدّم المشورة في المقتنيات الفنية والمشاريع الثقافية.
    keywordsEn: consultant, consultancy
    keywordsAr: استشاري
    feeQar: "1000.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: office_name
        labelEn: Office name
        labelAr: اسم المكتب
      - key: speciality
        labelEn: Speciality
        labelAr: التخصص
        type: select
        options:
          - { key: visual_arts, labelEn: Visual arts, labelAr: الفنون البصرية }
          - { key: heritage, labelEn: Heritage, labelAr: التراث }
          - { key: performing_arts, labelEn: Performing arts, labelAr: الفنون الأدائية }
          - { key: cultural_management, labelEn: Cultural management, labelAr: الإدارة الثقافية }
      - key: lead_consultant
        labelEn: Lead consultant
        labelAr: المستشار المسؤول
        prefill: fullName
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: consultant_qualifications
        labelEn: Consultant’s qualifications
        labelAr: مؤهلات المستشار
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار

  - code: ART-02
    nameEn: Musical instrument teaching licence
    nameAr: ترخيص تعليم العزف على الآلات الموسيقية
    descriptionEn: For a centre that teaches children or adults to play musical instruments.
    descriptionAr: لمركز يعلّم الصغار أو الكبار العزف على الآلات الموسيقية.
    keywordsEn: music school, lessons, piano, oud
    keywordsAr: موسيقى، معهد، دروس
    feeQar: "1000.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: centre_name
        labelEn: Centre name
        labelAr: اسم المركز
      - key: instruments_taught
        labelEn: Instruments taught
        labelAr: الآلات التي تُدرَّس
        maxLength: 300
      - key: teacher_count
        labelEn: Number of teachers
        labelAr: عدد المعلمين
        type: number
        minimum: 1
        maximum: 99999
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: teachers_qualifications
        labelEn: Teachers’ qualifications
        labelAr: مؤهلات المعلمين
      - key: syllabus
        labelEn: Syllabus
        labelAr: المنهج الدراسي
      - key: lease
        labelEn: Lease
        labelAr: عقد الإيجار

  - code: ART-03
    nameEn: Concert and arts event organiser licence
    nameAr: ترخيص إعداد الحفلات والفعاليات الفنية العامة وتنظيمها
    descriptionEn: For a business that plans and stages public concerts and arts events.
    descriptionAr: لمنشأة تعدّ الحفلات والفعاليات الفنية العامة وتنظّمها.
    keywordsEn: party, organizer, festival
    keywordsAr: حفلة، مهرجان، متعهد
    feeQar: "2000.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: organiser_name
        labelEn: Organiser name
        labelAr: اسم الجهة المنظِّمة
      - key: event_type
        labelEn: Event type
        labelAr: نوع الفعالية
        type: select
        options:
          - { key: concert, labelEn: Concert, labelAr: حفل موسيقي }
          - { key: exhibition, labelEn: Exhibition, labelAr: معرض }
          - { key: festival, labelEn: Festival, labelAr: مهرجان }
          - { key: poetry_evening, labelEn: Poetry evening, labelAr: أمسية شعرية }
          - { key: lecture, labelEn: Lecture, labelAr: محاضرة }
      - key: events_per_year
        labelEn: Events per year
        labelAr: عدد الفعاليات سنويًا
        type: number
        minimum: 1
        maximum: 99999
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: annual_programme
        labelEn: Annual programme
        labelAr: البرنامج السنوي
      - key: manager_cv
        labelEn: Manager’s CV
        labelAr: السيرة الذاتية للمدير
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: ART-04
    nameEn: Movement arts performance licence
    nameAr: ترخيص مزاولة فنون الأداء الحركي
    descriptionEn: For teaching or presenting dance and other movement arts.
    descriptionAr: لتعليم الرقص وفنون الأداء الحركي أو تقديم عروضها.
    keywordsEn: dance, ballet
    keywordsAr: رقص، باليه، استعراض
    feeQar: "750.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: trade_name
        labelEn: Trade name
        labelAr: الاسم التجاري
      - key: discipline
        labelEn: Discipline
        labelAr: التخصص
        type: select
        options:
          - { key: folk_dance, labelEn: Folk dance, labelAr: رقص شعبي }
          - { key: ballet, labelEn: Ballet, labelAr: باليه }
          - { key: contemporary_dance, labelEn: Contemporary dance, labelAr: رقص معاصر }
          - { key: acrobatics, labelEn: Acrobatics, labelAr: ألعاب بهلوانية }
      - key: performer_count
        labelEn: Number of performers
        labelAr: عدد المؤدين
        type: number
        minimum: 1
        maximum: 99999
      - key: rehearsal_venue
        labelEn: Rehearsal address
        labelAr: عنوان مقر التدريب
        type: address
    requiredDocs:
      - key: trainers_qualifications
        labelEn: Trainers’ qualifications
        labelAr: مؤهلات المدربين
      - key: activity_description
        labelEn: Activity description
        labelAr: وصف النشاط

  - code: ART-05
    nameEn: Cultural or artistic event permit
    nameAr: تصريح إقامة فعالية ثقافية أو فنية
    descriptionEn: For holding one concert, exhibition or other cultural event that is open to the public.
    descriptionAr: لإقامة حفل أو معرض أو فعالية ثقافية واحدة مفتوحة للجمهور.
    keywordsEn: concert, party, exhibition, festival
    keywordsAr: حفلة، مهرجان، معرض، أمسية
    feeQar: "150.00"
    processingDays: 5
    validityMonths: 1
    fields:
      - key: event_name
        labelEn: Event name
        labelAr: اسم الفعالية
      - key: event_type
        labelEn: Event type
        labelAr: نوع الفعالية
        type: select
        options:
          - { key: concert, labelEn: Concert, labelAr: حفل موسيقي }
          - { key: exhibition, labelEn: Exhibition, labelAr: معرض }
          - { key: festival, labelEn: Festival, labelAr: مهرجان }
          - { key: poetry_evening, labelEn: Poetry evening, labelAr: أمسية شعرية }
          - { key: lecture, labelEn: Lecture, labelAr: محاضرة }
      - key: event_date
        labelEn: Event date
        labelAr: تاريخ الفعالية
        type: date
        notInPast: true
        startsTerm: true
      - key: expected_attendance
        labelEn: Expected attendance
        labelAr: عدد الحضور المتوقع
        type: number
        minimum: 1
        maximum: 999999
      - key: venue
        labelEn: Venue address
        labelAr: عنوان مكان الفعالية
        type: address
    requiredDocs:
      - key: civil_defence_certificate
        labelEn: Civil Defence certificate
        labelAr: شهادة الدفاع المدني
      - key: security_systems_licence
        labelEn: Security systems licence
        labelAr: ترخيص الأنظمة الأمنية
      - key: event_programme
        labelEn: Event programme
        labelAr: برنامج الفعالية

  - code: ART-06
    nameEn: Theatre performance permit
    nameAr: تصريح عرض مسرحي
    descriptionEn: For staging a play before the public, in a theatre or at an open-air venue.
    descriptionAr: لتقديم مسرحية أمام الجمهور، في مسرح أو في موقع مفتوح.
    keywordsEn: theater, play, show
    keywordsAr: مسرحية
    feeQar: "150.00"
    processingDays: 10
    validityMonths: 3
    fields:
      - key: play_title
        labelEn: Play title
        labelAr: اسم المسرحية
      - key: playwright
        labelEn: Playwright
        labelAr: مؤلف المسرحية
      - key: director
        labelEn: Director
        labelAr: المخرج
      - key: opening_date
        labelEn: Opening date
        labelAr: تاريخ الافتتاح
        type: date
        notInPast: true
        startsTerm: true
      - key: performance_count
        labelEn: Number of performances
        labelAr: عدد العروض
        type: number
        minimum: 1
        maximum: 99999
      - key: theatre
        labelEn: Theatre address
        labelAr: عنوان المسرح
        type: address
    requiredDocs:
      - key: script
        labelEn: Script
        labelAr: نص المسرحية
        mimeTypes: [application/pdf]
      - key: playwright_consent
        labelEn: Playwright’s consent
        labelAr: موافقة المؤلف
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية
      - key: cast_list
        labelEn: Cast list
        labelAr: قائمة الممثلين
        required: false

  - code: ART-07
    nameEn: Artistic or folk troupe licence
    nameAr: ترخيص تأسيس فرقة فنية أو شعبية
    descriptionEn: For founding a troupe that performs music, theatre or folk arts.
    descriptionAr: لتأسيس فرقة تقدّم الموسيقى أو المسرح أو الفنون الشعبية.
    keywordsEn: band, group, folklore
    keywordsAr: عرضة، تراث
    feeQar: "0.00"
    processingDays: 20
    validityMonths: 24
    fields:
      - key: troupe_name
        labelEn: Troupe name
        labelAr: اسم الفرقة
      - key: art_form
        labelEn: Art form
        labelAr: نوع الفن
        type: select
        options:
          - { key: ardha, labelEn: Ardha, labelAr: العرضة }
          - { key: sea_songs, labelEn: Sea songs, labelAr: الفنون البحرية }
          - { key: music, labelEn: Music, labelAr: الموسيقى }
          - { key: theatre, labelEn: Theatre, labelAr: المسرح }
      - key: leader_name
        labelEn: Leader’s name
        labelAr: اسم رئيس الفرقة
        prefill: fullName
      - key: member_count
        labelEn: Number of members
        labelAr: عدد الأعضاء
        type: number
        minimum: 1
        maximum: 99999
    requiredDocs:
      - key: troupe_statute
        labelEn: Troupe statute
        labelAr: النظام الأساسي للفرقة
        mimeTypes: [application/pdf]
      - key: member_list
        labelEn: Member list
        labelAr: قائمة الأعضاء
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية
