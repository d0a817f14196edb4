# Model-written. Names, fees, fields and documents await the ministry's confirmation.
code: SPT
order: 6
icon: football-outline
nameEn: Sports affairs
nameAr: الشؤون الرياضية
shortNameEn: Sports affairs
shortNameAr: الشؤون الرياضية
services:
  - code: SPT-01
    nameEn: Business sports club licence
    nameAr: ترخيص نادي أعمال رياضي
    descriptionEn: For a privately owned club that offers sport as a business.
    descriptionAr: لنادٍ خاص يقدّم الأنشطة الرياضية على أساس تجاري.
    keywordsEn: private club, commercial
    keywordsAr: خاص، تجاري
    feeQar: "15000.00"
    processingDays: 30
    validityMonths: 12
    fields:
      - key: club_name
        labelEn: Club name
        labelAr: اسم النادي
      - key: main_sport
        labelEn: Main sport
        labelAr: الرياضة الرئيسية
        type: select
        options:
          - { key: football, labelEn: Football, labelAr: كرة القدم }
          - { key: basketball, labelEn: Basketball, labelAr: كرة السلة }
          - { key: handball, labelEn: Handball, labelAr: كرة اليد }
          - { key: volleyball, labelEn: Volleyball, labelAr: الكرة الطائرة }
          - { key: athletics, labelEn: Athletics, labelAr: ألعاب القوى }
          - { key: swimming, labelEn: Swimming, labelAr: السباحة }
          - { key: tennis, labelEn: Tennis, labelAr: التنس }
          - { key: padel, labelEn: Padel, labelAr: البادل }
          - { key: cycling, labelEn: Cycling, labelAr: الدراجات }
          - { key: fitness, labelEn: Fitness, labelAr: اللياقة البدنية }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: manager_name
        labelEn: Manager’s name
        labelAr: اسم المدير
        prefill: fullName
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: owner_and_manager_cvs
        labelEn: Owner’s and manager’s CVs
        labelAr: السيرة الذاتية للمالك والمدير
      - key: manager_qualifications
        labelEn: Manager’s qualifications
        labelAr: مؤهلات المدير
      - key: business_plan_with_feasibility_study
        labelEn: Business plan with feasibility study
        labelAr: خطة العمل مع دراسة الجدوى
        mimeTypes: [application/pdf]
      - key: signed_undertaking
        labelEn: Signed undertaking
        labelAr: تعهد موقّع
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: SPT-02
    nameEn: Founding of a community sports club
    nameAr: تأسيس نادٍ رياضي أهلي وإشهاره
    descriptionEn: For a group of founders who want to register a non-profit sports club.
    descriptionAr: لمجموعة من المؤسسين ترغب في إشهار نادٍ رياضي غير ربحي.
    keywordsEn: new club, establish
    keywordsAr: نادي، إنشاء
    feeQar: "0.00"
    processingDays: 60
    validityMonths: null
    fields:
      - key: club_name
        labelEn: Club name
        labelAr: اسم النادي
      - key: sports_offered
        labelEn: Sports offered
        labelAr: الرياضات المتاحة
        maxLength: 300
      - key: founder_count
        labelEn: Number of founders
        labelAr: عدد المؤسسين
        type: number
        minimum: 1
        maximum: 99999
      - key: founders_representative
        labelEn: Founders’ representative
        labelAr: ممثل المؤسسين
        prefill: fullName
      - key: headquarters
        labelEn: Headquarters address
        labelAr: عنوان المقر الرئيسي
        type: address
    requiredDocs:
      - key: club_statute
        labelEn: Club statute
        labelAr: النظام الأساسي للنادي
        mimeTypes: [application/pdf]
      - key: list_of_founders
        labelEn: List of founders
        labelAr: قائمة المؤسسين
      - key: founding_meeting_minutes
        labelEn: Founding meeting minutes
        labelAr: محضر الاجتماع التأسيسي
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية

  - code: SPT-03
    nameEn: Sports academy licence
    nameAr: ترخيص أكاديمية رياضية
    descriptionEn: For an academy that trains players under a structured programme.
    descriptionAr: لأكاديمية تدرّب اللاعبين وفق برنامج منظّم.
    keywordsEn: football school, training
    keywordsAr: كرة القدم، تدريب
    feeQar: "5000.00"
    processingDays: 20
    validityMonths: 12
    fields:
      - key: academy_name
        labelEn: Academy name
        labelAr: اسم الأكاديمية
      - key: sport
        labelEn: Sport
        labelAr: الرياضة
        type: select
        options:
          - { key: football, labelEn: Football, labelAr: كرة القدم }
          - { key: basketball, labelEn: Basketball, labelAr: كرة السلة }
          - { key: handball, labelEn: Handball, labelAr: كرة اليد }
          - { key: volleyball, labelEn: Volleyball, labelAr: الكرة الطائرة }
          - { key: athletics, labelEn: Athletics, labelAr: ألعاب القوى }
          - { key: swimming, labelEn: Swimming, labelAr: السباحة }
          - { key: tennis, labelEn: Tennis, labelAr: التنس }
          - { key: padel, labelEn: Padel, labelAr: البادل }
          - { key: cycling, labelEn: Cycling, labelAr: الدراجات }
          - { key: fitness, labelEn: Fitness, labelAr: اللياقة البدنية }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: age_group
        labelEn: Age group
        labelAr: الفئة العمرية
        type: select
        options:
          - { key: under_12, labelEn: Under 12, labelAr: أقل من 12 سنة }
          - { key: age_12_to_17, labelEn: "12 to 17", labelAr: من 12 إلى 17 سنة }
          - { key: adults, labelEn: Adults, labelAr: البالغون }
          - { key: all_ages, labelEn: All ages, labelAr: جميع الأعمار }
      - key: coach_count
        labelEn: Number of coaches
        labelAr: عدد المدربين
        type: number
        minimum: 1
        maximum: 99999
      - key: training_site
        labelEn: Training address
        labelAr: عنوان موقع التدريب
        type: address
    requiredDocs:
      - key: training_syllabus
        labelEn: Training syllabus
        labelAr: المنهج التدريبي
      - key: coaches_certificates
        labelEn: Coaches’ certificates
        labelAr: شهادات المدربين
      - key: child_protection_policy
        labelEn: Child protection policy
        labelAr: سياسة حماية الطفل
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: SPT-04
    nameEn: Fitness centre licence
    nameAr: ترخيص مركز للياقة البدنية
    descriptionEn: For a gym that offers equipment, classes or personal training.
    descriptionAr: لصالة رياضية توفّر الأجهزة أو الحصص أو التدريب الشخصي.
    keywordsEn: gym, bodybuilding, yoga
    keywordsAr: جيم، صالة رياضية، نادي صحي
    feeQar: "3000.00"
    processingDays: 15
    validityMonths: 12
    fields:
      - key: centre_name
        labelEn: Centre name
        labelAr: اسم المركز
      - key: customer_group
        labelEn: Customer group
        labelAr: فئة المشتركين
        type: select
        options:
          - { key: men, labelEn: Men, labelAr: رجال }
          - { key: women, labelEn: Women, labelAr: سيدات }
          - { key: men_and_women, labelEn: Men and women, labelAr: رجال وسيدات }
      - key: floor_area_in_m2
        labelEn: Floor area in m²
        labelAr: المساحة بالمتر المربع
        type: number
        minimum: 1
        maximum: 99999
      - key: trainer_count
        labelEn: Number of trainers
        labelAr: عدد المدربين
        type: number
        minimum: 1
        maximum: 99999
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: equipment_list
        labelEn: Equipment list
        labelAr: قائمة المعدات
      - key: trainers_certificates
        labelEn: Trainers’ certificates
        labelAr: شهادات المدربين
      - key: civil_defence_certificate
        labelEn: Civil Defence certificate
        labelAr: شهادة الدفاع المدني
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: SPT-05
    nameEn: Swimming school licence
    nameAr: ترخيص مركز لتعليم السباحة
    descriptionEn: For teaching swimming in pools that are supervised by lifeguards.
    descriptionAr: لتعليم السباحة في مسابح يشرف عليها منقذون.
    keywordsEn: pool
    keywordsAr: مسبح، حمام سباحة
    feeQar: "3000.00"
    processingDays: 15
    validityMonths: 12
    fields:
      - key: school_name
        labelEn: School name
        labelAr: اسم المركز
      - key: pool_count
        labelEn: Number of pools
        labelAr: عدد المسابح
        type: number
        minimum: 1
        maximum: 99999
      - key: maximum_depth_in_cm
        labelEn: Maximum depth in cm
        labelAr: أقصى عمق بالسنتيمتر
        type: number
        minimum: 1
        maximum: 1000
      - key: lifeguard_count
        labelEn: Number of lifeguards
        labelAr: عدد المنقذين
        type: number
        minimum: 1
        maximum: 99999
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: lifeguards_certificates
        labelEn: Lifeguards’ certificates
        labelAr: شهادات المنقذين
      - key: water_quality_report
        labelEn: Water quality report
        labelAr: تقرير جودة المياه
      - key: emergency_plan
        labelEn: Emergency plan
        labelAr: خطة الطوارئ

  - code: SPT-06
    nameEn: Martial arts centre licence
    nameAr: ترخيص مركز للفنون القتالية والدفاع عن النفس
    descriptionEn: For a centre that teaches combat sports or self-defence.
    descriptionAr: لمركز يدرّب على الرياضات القتالية أو الدفاع عن النفس.
    keywordsEn: karate, boxing, judo, taekwondo
    keywordsAr: كاراتيه، ملاكمة، جودو، تايكوندو
    feeQar: "2000.00"
    processingDays: 15
    validityMonths: 12
    fields:
      - key: centre_name
        labelEn: Centre name
        labelAr: اسم المركز
      - key: discipline
        labelEn: Discipline
        labelAr: التخصص
        type: select
        options:
          - { key: karate, labelEn: Karate, labelAr: الكاراتيه }
          - { key: judo, labelEn: Judo, labelAr: الجودو }
          - { key: taekwondo, labelEn: Taekwondo, labelAr: التايكوندو }
          - { key: jiu_jitsu, labelEn: Jiu-jitsu, labelAr: الجوجيتسو }
          - { key: boxing, labelEn: Boxing, labelAr: الملاكمة }
      - key: head_instructor
        labelEn: Head instructor
        labelAr: كبير المدربين
      - key: mat_area_in_m2
        labelEn: Mat area in m²
        labelAr: مساحة البساط بالمتر المربع
        type: number
        minimum: 1
        maximum: 99999
      - key: premises
        labelEn: Premises address
        labelAr: عنوان المقر
        type: address
    requiredDocs:
      - key: instructor_grade_certificate
        labelEn: Instructor’s grade certificate
        labelAr: شهادة درجة المدرب
      - key: federation_approval
        labelEn: Federation approval
        labelAr: موافقة الاتحاد

  - code: SPT-07
    nameEn: Equestrian centre licence
    nameAr: ترخيص مركز للفروسية
    descriptionEn: For a centre that stables horses and teaches riding.
    descriptionAr: لمركز يؤوي الخيول ويعلّم ركوبها.
    keywordsEn: horse riding, stable
    keywordsAr: خيل، خيول، إسطبل
    feeQar: "5000.00"
    processingDays: 20
    validityMonths: 12
    fields:
      - key: centre_name
        labelEn: Centre name
        labelAr: اسم المركز
      - key: horse_count
        labelEn: Number of horses
        labelAr: عدد الخيول
        type: number
        minimum: 1
        maximum: 99999
      - key: arena_count
        labelEn: Number of arenas
        labelAr: عدد الميادين
        type: number
        minimum: 1
        maximum: 99999
      - key: veterinarian_name
        labelEn: Veterinarian’s name
        labelAr: اسم الطبيب البيطري
      - key: site
        labelEn: Site address
        labelAr: عنوان الموقع
        type: address
    requiredDocs:
      - key: site_plan
        labelEn: Site plan
        labelAr: مخطط الموقع
      - key: veterinary_contract
        labelEn: Veterinary contract
        labelAr: عقد الرعاية البيطرية
      - key: insurance_policy
        labelEn: Insurance policy
        labelAr: وثيقة التأمين

  - code: SPT-08
    nameEn: Marine sports and diving centre licence
    nameAr: ترخيص مركز للرياضات البحرية والغوص
    descriptionEn: For offering diving, sailing or other sports at sea.
    descriptionAr: لتقديم أنشطة الغوص أو الإبحار أو غيرها من الرياضات البحرية.
    keywordsEn: scuba, sailing, jet ski
    keywordsAr: بحر، قوارب
    feeQar: "4000.00"
    processingDays: 20
    validityMonths: 12
    fields:
      - key: centre_name
        labelEn: Centre name
        labelAr: اسم المركز
      - key: activity
        labelEn: Activity
        labelAr: النشاط
        type: select
        options:
          - { key: diving, labelEn: Diving, labelAr: الغوص }
          - { key: sailing, labelEn: Sailing, labelAr: الإبحار الشراعي }
          - { key: kayaking, labelEn: Kayaking, labelAr: التجديف }
          - { key: kitesurfing, labelEn: Kitesurfing, labelAr: التزلج الشراعي }
      - key: vessel_count
        labelEn: Number of vessels
        labelAr: عدد القوارب
        type: number
        minimum: 0
        maximum: 99999
      - key: launch_site
        labelEn: Launch site
        labelAr: موقع الانطلاق
    requiredDocs:
      - key: vessel_registrations
        labelEn: Vessel registrations
        labelAr: تسجيل القوارب
      - key: instructors_certificates
        labelEn: Instructors’ certificates
        labelAr: شهادات المدربين
      - key: rescue_plan
        labelEn: Rescue plan
        labelAr: خطة الإنقاذ
      - key: insurance_policy
        labelEn: Insurance policy
        labelAr: وثيقة التأمين

  - code: SPT-09
    nameEn: Pitch and court rental licence
    nameAr: ترخيص تأجير الملاعب الرياضية
    descriptionEn: For renting pitches or courts to the public by the hour.
    descriptionAr: لتأجير الملاعب للجمهور بالساعة.
    keywordsEn: padel, football, tennis
    keywordsAr: ملعب، بادل
    feeQar: "1500.00"
    processingDays: 10
    validityMonths: 12
    fields:
      - key: facility_name
        labelEn: Facility name
        labelAr: اسم المنشأة
      - key: pitch_type
        labelEn: Pitch type
        labelAr: نوع الملاعب
        type: select
        options:
          - { key: football, labelEn: Football, labelAr: كرة القدم }
          - { key: padel, labelEn: Padel, labelAr: البادل }
          - { key: tennis, labelEn: Tennis, labelAr: التنس }
          - { key: multi_purpose, labelEn: Multi-purpose, labelAr: متعددة الأغراض }
      - key: pitch_count
        labelEn: Number of pitches
        labelAr: عدد الملاعب
        type: number
        minimum: 1
        maximum: 99999
      - key: site
        labelEn: Site address
        labelAr: عنوان الموقع
        type: address
    requiredDocs:
      - key: site_plan
        labelEn: Site plan
        labelAr: مخطط الموقع
      - key: lease_or_title_deed
        labelEn: Lease or title deed
        labelAr: عقد الإيجار أو سند الملكية

  - code: SPT-10
    nameEn: Sports marketing company licence
    nameAr: ترخيص شركة تسويق رياضي
    descriptionEn: For a company that arranges sponsorship and promotion in sport.
    descriptionAr: لشركة تعمل في الرعاية والترويج في المجال الرياضي.
    keywordsEn: sponsorship, agent
    keywordsAr: رعاية
    feeQar: "3000.00"
    processingDays: 15
    validityMonths: 12
    fields:
      - key: company_name
        labelEn: Company name
        labelAr: اسم الشركة
      - key: service_type
        labelEn: Service type
        labelAr: نوع الخدمة
        type: select
        options:
          - { key: sponsorship, labelEn: Sponsorship, labelAr: الرعاية }
          - { key: event_promotion, labelEn: Event promotion, labelAr: ترويج الفعاليات }
          - { key: athlete_representation, labelEn: Athlete representation, labelAr: تمثيل الرياضيين }
          - { key: media_rights, labelEn: Media rights, labelAr: الحقوق الإعلامية }
      - key: manager_name
        labelEn: Manager’s name
        labelAr: اسم المدير
        prefill: fullName
      - key: office
        labelEn: Office address
        labelAr: عنوان المكتب
        type: address
    requiredDocs:
      - key: business_plan
        labelEn: Business plan
        labelAr: خطة العمل
        mimeTypes: [application/pdf]
      - key: manager_cv
        labelEn: Manager’s CV
        labelAr: السيرة الذاتية للمدير
      - key: commercial_registration
        labelEn: Commercial registration
        labelAr: السجل التجاري

  - code: SPT-11
    nameEn: Tournament or race permit
    nameAr: تصريح إقامة بطولة أو سباق رياضي
    descriptionEn: For holding a tournament or a race that the public can enter or watch.
    descriptionAr: لإقامة بطولة أو سباق يشارك فيه الجمهور أو يحضره.
    keywordsEn: marathon, championship, competition
    keywordsAr: ماراثون، مسابقة، دوري
    feeQar: "150.00"
    processingDays: 10
    validityMonths: 1
    fields:
      - key: event_name
        labelEn: Event name
        labelAr: اسم الفعالية
      - key: sport
        labelEn: Sport
        labelAr: الرياضة
        type: select
        options:
          - { key: football, labelEn: Football, labelAr: كرة القدم }
          - { key: basketball, labelEn: Basketball, labelAr: كرة السلة }
          - { key: handball, labelEn: Handball, labelAr: كرة اليد }
          - { key: volleyball, labelEn: Volleyball, labelAr: الكرة الطائرة }
          - { key: athletics, labelEn: Athletics, labelAr: ألعاب القوى }
          - { key: swimming, labelEn: Swimming, labelAr: السباحة }
          - { key: tennis, labelEn: Tennis, labelAr: التنس }
          - { key: padel, labelEn: Padel, labelAr: البادل }
          - { key: cycling, labelEn: Cycling, labelAr: الدراجات }
          - { key: fitness, labelEn: Fitness, labelAr: اللياقة البدنية }
          - { key: other, labelEn: Other, labelAr: أخرى }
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
      - key: participant_count
        labelEn: Number of participants
        labelAr: عدد المشاركين
        type: number
        minimum: 1
        maximum: 99999
      - key: venue
        labelEn: Venue address
        labelAr: عنوان مكان الفعالية
        type: address
    requiredDocs:
      - key: competition_rules
        labelEn: Competition rules
        labelAr: لائحة المنافسة
      - key: venue_approval
        labelEn: Venue approval
        labelAr: موافقة مكان الفعالية
      - key: first_aid_plan
        labelEn: First aid plan
        labelAr: خطة الإسعافات الأولية

  - code: SPT-12
    nameEn: Sports coach licence
    nameAr: ترخيص مزاولة مهنة التدريب الرياضي
    descriptionEn: For working as a coach at a club, an academy or a fitness centre.
    descriptionAr: للعمل مدربًا في نادٍ أو أكاديمية أو مركز للياقة البدنية.
    keywordsEn: personal trainer
    keywordsAr: مدرب، مدربة، كابتن
    feeQar: "150.00"
    processingDays: 7
    validityMonths: 24
    fields:
      - key: sport
        labelEn: Sport
        labelAr: الرياضة
        type: select
        options:
          - { key: football, labelEn: Football, labelAr: كرة القدم }
          - { key: basketball, labelEn: Basketball, labelAr: كرة السلة }
          - { key: handball, labelEn: Handball, labelAr: كرة اليد }
          - { key: volleyball, labelEn: Volleyball, labelAr: الكرة الطائرة }
          - { key: athletics, labelEn: Athletics, labelAr: ألعاب القوى }
          - { key: swimming, labelEn: Swimming, labelAr: السباحة }
          - { key: tennis, labelEn: Tennis, labelAr: التنس }
          - { key: padel, labelEn: Padel, labelAr: البادل }
          - { key: cycling, labelEn: Cycling, labelAr: الدراجات }
          - { key: fitness, labelEn: Fitness, labelAr: اللياقة البدنية }
          - { key: other, labelEn: Other, labelAr: أخرى }
      - key: coaching_level
        labelEn: Coaching level
        labelAr: مستوى التدريب
        type: select
        options:
          - { key: assistant_coach, labelEn: Assistant coach, labelAr: مدرب مساعد }
          - { key: coach, labelEn: Coach, labelAr: مدرب }
          - { key: head_coach, labelEn: Head coach, labelAr: مدرب أول }
      - key: years_of_experience
        labelEn: Years of experience
        labelAr: سنوات الخبرة
        type: number
        minimum: 0
        maximum: 70
      - key: employer
        labelEn: Employer
        labelAr: جهة العمل
        required: false
    requiredDocs:
      - key: coaching_certificate
        labelEn: Coaching certificate
        labelAr: شهادة التدريب
      - key: first_aid_certificate
        labelEn: First aid certificate
        labelAr: شهادة الإسعافات الأولية
      - key: portrait_photo
        labelEn: Portrait photo
        labelAr: صورة شخصية
        mimeTypes: [image/jpeg, image/png]
      - key: qatar_id
        labelEn: Qatar ID
        labelAr: البطاقة الشخصية
