# Fictional, model-written demo content. day_offset counts from today; hour is Asia/Qatar's.
- illustration: arcade
  published_at: { day_offset: -1, hour: 10 }
  title_ar: انطلاق الموسم المسرحي باثني عشر عرضًا جديدًا
  title_en: Theatre season opens with twelve new plays
  body_ar: |-
    افتتحت الوزارة الموسم المسرحي الجديد ببرنامج يضم اثني عشر عرضًا تقدمها فرق محلية، من بينها أربعة أعمال لمؤلفين يكتبون للمسرح للمرة الأولى.

    وتتنوع العروض بين الكوميديا الاجتماعية والدراما التاريخية ومسرح الطفل، وتعقب كل ليلة افتتاح ندوة يلتقي فيها الجمهور بفريق العمل.

    وتُقدَّم عروض نهاية الأسبوع مصحوبة بترجمة إلى لغة الإشارة، والدخول مجاني لطلبة المدارس والجامعات.
  body_en: |-
    The ministry has opened the new theatre season with twelve productions by local companies. Four are by playwrights writing for the stage for the first time.

    The programme ranges from social comedy and historical drama to children’s theatre. Each opening night ends with a conversation between the audience and the cast.

    Weekend performances have sign language interpretation, and students attend free of charge.

- illustration: track
  published_at: { day_offset: -3, hour: 12 }
  title_ar: فتح التسجيل في فعاليات اليوم الرياضي
  title_en: Sports Day registration is open
  body_ar: |-
    دعت الوزارة الأندية والمدارس وجهات العمل إلى تسجيل أنشطتها ضمن برنامج اليوم الرياضي للدولة، الذي تستضيفه هذا العام أكثر من أربعين حديقة ومنشأة.

    ويركز البرنامج على الرياضات التي تمارسها الأسرة معًا، مع مسارات مخصصة لكبار السن وذوي الإعاقة.

    ويُرجى من المنظمين التقدم مبكرًا عبر خدمات الشؤون الرياضية في ميدان، مع إرفاق مخطط الموقع وخطة السلامة.
  body_en: |-
    Clubs, schools and employers are invited to register their activities for National Sports Day, which takes place in more than forty parks and venues.

    The programme focuses on sports that families can enjoy together, with routes for older people and people with disabilities.

    Organisers should apply early through the sports affairs services in Maydan, and attach a site plan and a safety plan.

- illustration: licence
  published_at: { day_offset: -5, hour: 9 }
  title_ar: اطبع ترخيصك دون زيارة الوزارة
  title_en: Print your licence without visiting the ministry
  body_ar: |-
    أصبح بإمكان الأفراد والشركات استلام تراخيصهم في تطبيق ميدان فور الموافقة على الطلب وسداد الرسوم.

    ويصدر كل ترخيص باللغتين العربية والإنجليزية، ويحمل رمز تحقق يتيح لأي جهة التأكد من سريانه خلال ثوانٍ.

    ويستقبل التطبيق الطلبات على مدار الساعة، وتصل النتيجة برسالة نصية وبالبريد الإلكتروني.
  body_en: |-
    Individuals and companies now receive their licences in Maydan as soon as the request is approved and the fee is paid.

    Every licence is in Arabic and English, and carries a verification code that lets anyone confirm it in seconds.

    The app accepts requests at any hour, and the outcome arrives by SMS and e-mail.

- illustration: bookshelf
  published_at: { day_offset: -8, hour: 12 }
  title_ar: منح لترجمة ثلاثين كتابًا قطريًا
  title_en: Grants to translate thirty Qatari books
  body_ar: |-
    أعلنت الوزارة عن منح لترجمة ثلاثين كتابًا لمؤلفين قطريين إلى ست لغات، بالتعاون مع دور نشر محلية ودولية.

    وتشمل القائمة روايات ومجموعات قصصية ودواوين شعر وكتبًا للأطفال، اختارتها لجنة من النقاد والمترجمين.

    وتغطي المنحة أتعاب الترجمة والمراجعة، على أن تُودَع نسخ من كل كتاب في المكتبات العامة.
  body_en: |-
    The ministry will fund the translation of thirty books by Qatari authors into six languages, with local and international publishers.

    A panel of critics and translators chose the list, which includes novels, short stories, poetry and children’s books.

    Each grant covers translation and editing. Copies of every title will go to the public libraries.

- illustration: pitch
  published_at: { day_offset: -11, hour: 10 }
  title_ar: ثمانية ملاعب جديدة في الأحياء السكنية
  title_en: Eight new neighbourhood pitches open
  body_ar: |-
    افتُتحت ثمانية ملاعب لكرة القدم في الوكرة والخور وأم صلال والريان، لتكون الرياضة على بُعد خطوات من المنزل.

    وزُوِّدت الملاعب بإنارة تعمل بالطاقة الشمسية ومدرجات مظللة، ويحيط بكل منها ممشى مفتوح للجميع.

    وتستقبل الملاعب روادها يوميًا حتى العاشرة مساءً، مع فترات مخصصة للناشئين والسيدات.
  body_en: |-
    Eight football pitches have opened in Al Wakrah, Al Khor, Umm Salal and Al Rayyan, bringing sport within a short walk of home.

    Each has solar floodlights, shaded seating and a walking track that is open to everyone.

    The pitches are open daily until 10 pm, with sessions for juniors and for women.

- illustration: microphone
  published_at: { day_offset: -15, hour: 9 }
  title_ar: برنامج لتدريب الأصوات الإذاعية الشابة
  title_en: Training for young radio voices
  body_ar: |-
    يبدأ أربعون متدربًا ومتدربة برنامجًا مدته ثمانية أسابيع في الإعداد والتقديم الإذاعي وإنتاج البودكاست.

    ويشرف على التدريب مذيعون ومهندسو صوت من المحطات المرخصة، ويشمل الإلقاء وإدارة الحوار وأخلاقيات المهنة.

    ويختتم كل مشارك البرنامج بحلقة من إعداده، وتُبث أفضل عشر حلقات على الهواء.
  body_en: |-
    Forty trainees are starting an eight-week programme in radio presenting and podcast production.

    Presenters and sound engineers from licensed stations will teach delivery, interviewing and professional ethics.

    Each trainee finishes by producing an episode, and the best ten will be broadcast.

- illustration: fort
  published_at: { day_offset: -19, hour: 13 }
  title_ar: توثيق الذاكرة الشفوية لقرى الشمال
  title_en: Recording the memories of the northern villages
  body_ar: |-
    أنجز باحثو الوزارة تسجيل مئتي ساعة من المقابلات مع كبار السن عن الحياة في قرى الشمال وقلاعها.

    وتتناول الروايات مواسم الغوص والرعي، وأساليب البناء التقليدي، والأهازيج التي رافقت العمل والمناسبات.

    وستُتاح التسجيلات للباحثين بعد فهرستها، وتدعو الوزارة الأسر إلى المشاركة بما لديها من صور ووثائق.
  body_en: |-
    Ministry researchers have recorded two hundred hours of interviews with elders about life in the villages and forts of the north.

    They describe the pearling and grazing seasons, traditional building, and the songs that accompanied work and celebration.

    The recordings will open to researchers once catalogued. Families are invited to contribute photographs and documents.

- illustration: trophy
  published_at: { day_offset: -24, hour: 13 }
  title_ar: تكريم الأندية الأكثر خدمة للمجتمع
  title_en: Clubs honoured for community work
  body_ar: |-
    كرّمت الوزارة خمسة أندية رياضية تقديرًا لبرامجها المجتمعية خلال الموسم الماضي.

    واستند التقييم إلى نمو العضوية، ورعاية الناشئين، وتهيئة المرافق لذوي الإعاقة، وعدد ساعات التطوع.

    ويحصل كل نادٍ فائز على دعم يُخصَّص لتوسيع برامجه المجانية للأطفال.
  body_en: |-
    The ministry has honoured five sports clubs for their community programmes last season.

    The judges considered membership growth, youth coaching, accessible facilities and volunteer hours.

    Each club receives funding to expand its free programmes for children.

- illustration: palette
  published_at: { day_offset: -30, hour: 9 }
  title_ar: مراسم مجانية للفنانين الناشئين
  title_en: Free studios for emerging artists
  body_ar: |-
    خصصت الوزارة خمسة عشر مرسمًا للفنانين الناشئين ضمن برنامج إقامة فنية يمتد تسعة أشهر.

    ويحصل المشاركون على الخامات والإرشاد من فنانين ذوي خبرة، إلى جانب ورش في الطباعة والخزف والفنون الرقمية.

    وتفتح المراسم أبوابها للجمهور مرة كل شهر، وتُختتم الإقامة بمعرض جماعي.
  body_en: |-
    Fifteen studios have been set aside for emerging artists in a nine-month residency.

    Residents receive materials and mentoring, with workshops in printmaking, ceramics and digital art.

    The studios open to the public once a month, and the residency ends with a group exhibition.

- illustration: pool
  published_at: { day_offset: -37, hour: 11 }
  title_ar: ألفا طفل يتعلمون السباحة
  title_en: Two thousand children learn to swim
  body_ar: |-
    أتمّ ألفا طفل المستوى الأول من برنامج تعليم السباحة، الذي تنفذه الوزارة بالتعاون مع الأندية والمدارس.

    ويتكون البرنامج من اثنتي عشرة حصة تشمل الطفو والتنفس وقواعد السلامة في المسابح وعلى الشواطئ.

    وتتسع المرحلة المقبلة لتشمل الشمال ودخان، ويكون التسجيل عن طريق المدرسة.
  body_en: |-
    Two thousand children have completed the first level of the swimming programme that the ministry runs with clubs and schools.

    Its twelve lessons cover floating, breathing and safety in pools and at the beach.

    The next stage extends to Al Shamal and Dukhan. Children register through their school.

- illustration: film_reel
  published_at: { day_offset: -45, hour: 9 }
  title_ar: دعم عشرة أفلام قصيرة لمخرجين شباب
  title_en: Ten short films win production support
  body_ar: |-
    اختارت لجنة دعم الإنتاج عشرة مشروعات لأفلام قصيرة من بين أكثر من مئة مشروع تقدم بها مخرجون شباب.

    وتضم القائمة ستة أفلام روائية وثلاثة وثائقية وفيلمًا للرسوم المتحركة، وتُصوَّر جميعها في قطر.

    ويشمل الدعم المعدات وخدمات المونتاج، وتُعرض الأفلام للجمهور في أمسيات مجانية.
  body_en: |-
    The production fund has selected ten short films from more than a hundred proposals by young directors.

    The list has six dramas, three documentaries and one animation, all to be made in Qatar.

    Support covers equipment and editing, and the finished films will be shown at free public screenings.

- illustration: target
  published_at: { day_offset: -54, hour: 13 }
  title_ar: دورات معتمدة لمدربي الرماية بالقوس
  title_en: Accredited courses for archery coaches
  body_ar: |-
    أطلقت الوزارة مسارًا لتأهيل مدربي الرماية بالقوس والسهم، استجابةً لتزايد الإقبال على اللعبة في الأندية.

    ويجمع المسار بين الدراسة النظرية والتدريب الميداني، ويشمل الإسعافات الأولية وحماية الناشئين.

    ويحصل من يجتاز التقييم النهائي على شهادة تؤهله للتدريب في الأندية والمراكز المرخصة.
  body_en: |-
    The ministry has launched a qualification for archery coaches, as more people take up the sport at their clubs.

    It combines classroom study with practice on the range, and includes first aid and safeguarding.

    Those who pass receive a certificate to coach at licensed clubs and centres.
