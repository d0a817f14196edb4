# Fictional, model-written demo content. day_offset counts from today; hour is Asia/Qatar's.
- illustration: tiles
  starts_at: { day_offset: -6, hour: 10 }
  ends_at: { day_offset: 24, hour: 21 }
  title_ar: معرض الزخرفة والخط العربي
  title_en: Pattern and calligraphy exhibition
  venue_ar: قاعة الفنون، الحي الثقافي كتارا
  venue_en: Arts Hall, Katara Cultural Village
  description_ar: |-
    ثمانون عملًا لخطاطين ومزخرفين من قطر والمنطقة، تمتد من الخط الكوفي إلى التجارب المعاصرة.

    يفتح المعرض أبوابه يوميًا، وتنطلق جولة إرشادية في الخامسة مساءً. الدخول مجاني.
  description_en: |-
    Eighty works by calligraphers and designers from Qatar and the region, from Kufic script to contemporary experiments.

    The exhibition is open daily, with a guided tour at 5 pm. Entry is free.

- illustration: oud
  starts_at: { day_offset: 2, hour: 19 }
  ends_at: { day_offset: 2, hour: 21 }
  title_ar: أمسية العود والصوت الخليجي
  title_en: An evening of oud and Gulf song
  venue_ar: مسرح قطر الوطني
  venue_en: Qatar National Theatre
  description_ar: |-
    أمسية تجمع عازفين من ثلاثة أجيال، يقدمون مختارات من فن الصوت ومقطوعات جديدة للعود.

    تُفتح الأبواب قبل الحفل بنصف ساعة، والأمسية مناسبة لمن هم في الثامنة فما فوق.
  description_en: |-
    Musicians from three generations perform classic sawt songs and new pieces for the oud.

    Doors open half an hour before the concert. Suitable for ages eight and over.

- illustration: skyline
  starts_at: { day_offset: 5, hour: 6 }
  ends_at: { day_offset: 5, hour: 10 }
  title_ar: سباق الكورنيش للعائلات
  title_en: Corniche family run
  venue_ar: كورنيش الدوحة
  venue_en: Doha Corniche
  description_ar: |-
    اركض أو امشِ على امتداد الكورنيش، واختر ما يناسبك: ثلاثة كيلومترات أو خمسة أو عشرة.

    تُستلم أرقام المشاركة عند خط البداية، ويحصل كل من يكمل السباق على ميدالية. المسار مهيأ للكراسي المتحركة وعربات الأطفال.
  description_en: |-
    Run or walk along the Corniche, over three, five or ten kilometres.

    Collect your number at the start line. Every finisher gets a medal, and the route suits wheelchairs and pushchairs.

- illustration: stage
  starts_at: { day_offset: 9, hour: 17 }
  ends_at: { day_offset: 11, hour: 20 }
  title_ar: مهرجان مسرح الطفل
  title_en: Children’s theatre festival
  venue_ar: مسرح الدراما، كتارا
  venue_en: Drama Theatre, Katara
  description_ar: |-
    ثلاثة أيام من عروض الدمى وخيال الظل والحكايات الشعبية، للأطفال من الرابعة إلى الثانية عشرة.

    تعقب كل عرض ورشة يصنع فيها الأطفال دماهم بأنفسهم. يُشترط حضور مرافق.
  description_en: |-
    Three days of puppetry, shadow play and folk tales for children aged four to twelve.

    After each show, children make their own puppets in a workshop. An adult must attend with them.

- illustration: chess
  starts_at: { day_offset: 14, hour: 15 }
  ends_at: { day_offset: 15, hour: 20 }
  title_ar: بطولة الشطرنج المفتوحة للناشئين
  title_en: Junior open chess championship
  venue_ar: صالة لوسيل الرياضية
  venue_en: Lusail Sports Arena
  description_ar: |-
    بطولة من سبع جولات للاعبين دون الثامنة عشرة، موزعين على ثلاث فئات عمرية.

    لا تُشترط العضوية في نادٍ. يُرجى إحضار البطاقة الشخصية والحضور قبل الجولة الأولى بنصف ساعة.
  description_en: |-
    A seven-round tournament for players under eighteen, in three age groups.

    You do not need to belong to a club. Bring your ID card and arrive half an hour before the first round.

- illustration: open_book
  starts_at: { day_offset: 19, hour: 9 }
  ends_at: { day_offset: 28, hour: 22 }
  title_ar: معرض الكتاب والناشر المحلي
  title_en: Book and local publishers’ fair
  venue_ar: مركز الدوحة للمعارض والمؤتمرات
  venue_en: Doha Exhibition and Convention Center
  description_ar: |-
    عشرة أيام مع أحدث الإصدارات، وحفلات التوقيع، ولقاءات يومية مع الكتّاب والمترجمين.

    تُخصَّص الفترة الصباحية لزيارات المدارس، ويستقبل جناح الوزارة استفسارات الناشرين عن التراخيص.
  description_en: |-
    Ten days of new books, signings and daily conversations with writers and translators.

    Mornings are for school visits. Publishers can ask about licensing at the ministry’s stand.

- illustration: dhow
  starts_at: { day_offset: 33, hour: 15 }
  ends_at: { day_offset: 37, hour: 22 }
  title_ar: أيام التراث البحري
  title_en: Maritime heritage days
  venue_ar: ميناء الوكرة القديم
  venue_en: Old Al Wakrah Port
  description_ar: |-
    تعرّف على صناعة المحامل وفلق المحار وأهازيج النهّامين، مع بحارة وحرفيين توارثوا المهنة عن آبائهم.

    تنطلق رحلات قصيرة بالمحامل قبل الغروب إذا سمحت حالة البحر، ويُختتم البرنامج بسباق للتجديف.
  description_en: |-
    Discover dhow building, oyster opening and pearling songs with sailors and craftsmen who inherited their trade.

    Short dhow trips leave before sunset, weather permitting. A rowing race closes the programme.

- illustration: bicycle
  starts_at: { day_offset: 42, hour: 7 }
  ends_at: { day_offset: 42, hour: 11 }
  title_ar: جولة الدراجات المجتمعية
  title_en: Community cycling tour
  venue_ar: مسار الدراجات، الخور
  venue_en: Cycle track, Al Khor
  description_ar: |-
    جولة غير تنافسية لمسافة عشرين كيلومترًا، يرافقها مرشدون وفريق للصيانة، مع مسار قصير للأطفال.

    ارتداء الخوذة إلزامي، ويتوفر عدد محدود من الدراجات للإعارة عند نقطة الانطلاق.
  description_en: |-
    A relaxed twenty-kilometre ride with guides and mechanics, and a short loop for children.

    Helmets are required. A limited number of bicycles can be borrowed at the start.

- illustration: lanterns
  starts_at: { day_offset: 55, hour: 19 }
  ends_at: { day_offset: 57, hour: 23 }
  title_ar: ليالي الشعر والحكاية
  title_en: Nights of poetry and storytelling
  venue_ar: الساحة الغربية، سوق واقف
  venue_en: West Square, Souq Waqif
  description_ar: |-
    ثلاث ليالٍ على ضوء الفوانيس، يلتقي فيها شعراء الفصحى والنبط برواة الحكايات الشعبية.

    تُخصَّص الساعة الأخيرة من كل ليلة للمواهب الجديدة، والتسجيل في الموقع.
  description_en: |-
    Three lantern-lit nights bring classical and Nabati poets together with traditional storytellers.

    The last hour of each night belongs to new voices. Sign up at the venue.

- illustration: camera
  starts_at: { day_offset: 70, hour: 14 }
  ends_at: { day_offset: 70, hour: 18 }
  title_ar: ورشة تصوير الصحراء
  title_en: Desert photography workshop
  venue_ar: محمية الريم، زكريت
  venue_en: Al Reem Reserve, Zekreet
  description_ar: |-
    ورشة ميدانية في التكوين والتعامل مع الضوء الطبيعي بين صخور زكريت، تنتهي بجلسة تصوير عند الغروب.

    الورشة مناسبة للمبتدئين، وتكفي كاميرا الهاتف. أحضر الماء وحذاءً مريحًا.
  description_en: |-
    A field workshop on composition and natural light among the rocks of Zekreet, ending with a sunset shoot.

    Beginners are welcome, and a phone camera is enough. Bring water and comfortable shoes.
