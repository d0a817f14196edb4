# Model-written. Names, fees, fields and documents await the ministry's confirmation.
code: CLB
order: 5
icon: people-outline
nameEn: Sports club membership
nameAr: عضوية الأندية الرياضية
shortNameEn: Club membership
shortNameAr: عضوية الأندية
services:
  - code: CLB-01
    kind: membership
    nameEn: Sports club membership
    nameAr: عضوية نادٍ رياضي
    descriptionEn: Join a sports club, register a member of your family, or renew a membership for a year.
    descriptionAr: انضم إلى نادٍ رياضي، أو سجّل أحد أفراد أسرتك، أو جدّد العضوية لمدة سنة.
    keywordsEn: join, subscription, child, football
    keywordsAr: نادي، اشتراك، تسجيل، أطفال، كرة القدم
    feeQar: "100.00"
    processingDays: 3
    validityMonths: 12
    fields:
      - key: club
        labelEn: Club
        labelAr: النادي
        type: select
        options:
          - { key: al_ahli, labelEn: Al Ahli, labelAr: الأهلي }
          - { key: al_arabi, labelEn: Al Arabi, labelAr: العربي }
          - { key: al_bidda, labelEn: Al Bidda, labelAr: البدع }
          - { key: al_duhail, labelEn: Al Duhail, labelAr: الدحيل }
          - { key: al_gharafa, labelEn: Al Gharafa, labelAr: الغرافة }
          - { key: al_kharaitiyat, labelEn: Al Kharaitiyat, labelAr: الخريطيات }
          - { key: al_khor, labelEn: Al Khor, labelAr: الخور }
          - { key: al_markhiya, labelEn: Al Markhiya, labelAr: المرخية }
          - { key: al_rayyan, labelEn: Al Rayyan, labelAr: الريان }
          - { key: al_sadd, labelEn: Al Sadd, labelAr: السد }
          - { key: al_sailiya, labelEn: Al Sailiya, labelAr: السيلية }
          - { key: al_shahania, labelEn: Al Shahania, labelAr: الشحانية }
          - { key: al_shamal, labelEn: Al Shamal, labelAr: الشمال }
          - { key: al_waab, labelEn: Al Waab, labelAr: الوعب }
          - { key: al_wakrah, labelEn: Al Wakrah, labelAr: الوكرة }
          - { key: lusail, labelEn: Lusail, labelAr: لوسيل }
          - { key: mesaimeer, labelEn: Mesaimeer, labelAr: مسيمير }
          - { key: muaither, labelEn: Muaither, labelAr: معيذر }
          - { key: qatar_sc, labelEn: Qatar SC, labelAr: قطر }
          - { key: umm_salal, labelEn: Umm Salal, labelAr: أم صلال }
      - key: membership_type
        labelEn: Membership type
        labelAr: نوع العضوية
        type: select
        options:
          - { key: new, labelEn: New, labelAr: جديدة }
          - { key: renewal, labelEn: Renewal, labelAr: تجديد }
      - key: member_name
        labelEn: Member’s name
        labelAr: اسم العضو
      - key: member_id_number
        labelEn: Member’s Qatar ID
        labelAr: الرقم الشخصي للعضو
        pattern: "^[23][0-9]{10}$"
      - key: birth_date
        labelEn: Date of birth
        labelAr: تاريخ الميلاد
        type: date
        notInFuture: true
      - key: address
        labelEn: Club’s address
        labelAr: عنوان النادي
        type: address
    requiredDocs:
      - key: member_photo
        labelEn: Member’s photo
        labelAr: صورة شخصية للعضو
        mimeTypes: [image/jpeg, image/png]
