# Model-written. Names, fees, fields and documents await the ministry's confirmation.
code: RES
order: 4
icon: library-outline
nameEn: Cultural research and studies
nameAr: البحوث والدراسات الثقافية
shortNameEn: Research and studies
shortNameAr: البحوث والدراسات
services:
  - code: RES-01
    nameEn: Cultural research and studies centre licence
    nameAr: ترخيص مركز للبحوث والدراسات الثقافية
    descriptionEn: For a centre that carries out and publishes research on culture and heritage.
    descriptionAr: لمركز يُجري البحوث في الثقافة والتراث وينشرها.
    keywordsEn: think tank
    keywordsAr: أبحاث
    feeQar: "2000.00"
    processingDays: 20
    validityMonths: 12
    fields:
      - key: centre_name
        labelEn: Centre name
        labelAr: اسم المركز
      - key: research_area
        labelEn: Research area
        labelAr: مجال البحث
        type: select
        options:
          - { key: heritage, labelEn: Heritage, labelAr: التراث }
          - { key: language_and_literature, labelEn: Language and literature, labelAr: اللغة والأدب }
          - { key: history, labelEn: History, labelAr: التاريخ }
          - { key: society, labelEn: Society, labelAr: المجتمع }
      - key: director_name
        labelEn: Director’s name
        labelAr: اسم المدير
      - key: researcher_count
        labelEn: Number of researchers
        labelAr: عدد الباحثين
        type: number
        minimum: 1
        maximum: 99999
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: research_plan
        labelEn: Research plan
        labelAr: خطة البحث
      - key: director_qualifications
        labelEn: Director’s qualifications
        labelAr: مؤهلات المدير
      - key: funding_statement
        labelEn: Funding statement
        labelAr: بيان مصادر التمويل

  - code: RES-02
    nameEn: Cultural field study permit
    nameAr: تصريح إجراء دراسة ثقافية ميدانية
    descriptionEn: For researchers who collect interviews or survey answers on a cultural subject.
    descriptionAr: للباحثين الذين يُجرون مقابلات أو استبيانات في موضوع ثقافي.
    keywordsEn: research, survey
    keywordsAr: بحث، استبيان
    feeQar: "0.00"
    processingDays: 10
    validityMonths: 6
    fields:
      - key: study_title
        labelEn: Study title
        labelAr: عنوان الدراسة
      - key: institution
        labelEn: Institution
        labelAr: المؤسسة
      - key: method
        labelEn: Method
        labelAr: منهج البحث
        type: select
        options:
          - { key: interviews, labelEn: Interviews, labelAr: مقابلات }
          - { key: questionnaire, labelEn: Questionnaire, labelAr: استبيان }
          - { key: observation, labelEn: Observation, labelAr: ملاحظة ميدانية }
          - { key: mixed_methods, labelEn: Mixed methods, labelAr: مناهج متعددة }
      - key: sample_size
        labelEn: Sample size
        labelAr: حجم العينة
        type: number
        minimum: 1
        maximum: 99999
      - key: start_date
        labelEn: Start date
        labelAr: تاريخ البدء
        type: date
        notInPast: true
        startsTerm: true
    requiredDocs:
      - key: research_proposal
        labelEn: Research proposal
        labelAr: مقترح البحث
        mimeTypes: [application/pdf]
      - key: institution_letter
        labelEn: Institution’s letter
        labelAr: خطاب المؤسسة
      - key: participant_consent_form
        labelEn: Participant consent form
        labelAr: نموذج موافقة المشاركين
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية
