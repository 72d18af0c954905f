/** Invented reports for grouping tests. The translations are model-translated. */
export const FERRY_REPORTS = {
  en: `A passenger ferry ran aground near the island of Marvella on Tuesday, and the coast guard rescued all 214 people on board.
The ship, the Santa Oriana, struck rocks in thick fog shortly after leaving the port of Belcastro.
Captain Dario Venturi said that the radar had failed minutes before the accident.
Three helicopters and several fishing boats carried the passengers to the shore, where 37 were treated in hospital for minor injuries.
The transport ministry has opened an investigation, and divers are inspecting the hull for fuel leaks.
Crossings to the island are suspended until the wreck has been towed away.`,
  fr: `Un ferry s'est échoué mardi près de l'île de Marvella, et les garde-côtes ont secouru les 214 personnes à bord.
Le navire, le Santa Oriana, a heurté des rochers dans un épais brouillard peu après avoir quitté le port de Belcastro.
Le capitaine Dario Venturi a déclaré que le radar était tombé en panne quelques minutes avant l'accident.
Trois hélicoptères et plusieurs bateaux de pêche ont transporté les passagers sur la côte, où 37 ont été soignés à l'hôpital pour des blessures légères.
Le ministère des transports a ouvert une enquête, et des plongeurs inspectent la coque à la recherche de fuites de carburant.
Les traversées vers l'île sont suspendues jusqu'au remorquage de l'épave.`,
  sw: `Kivuko cha abiria kilikwama karibu na kisiwa cha Marvella siku ya Jumanne, na walinzi wa pwani waliwaokoa watu wote 214 waliokuwemo.
Meli hiyo, Santa Oriana, iligonga miamba katika ukungu mzito muda mfupi baada ya kuondoka bandari ya Belcastro.
Nahodha Dario Venturi alisema kuwa rada iliharibika dakika chache kabla ya ajali.
Helikopta tatu na boti kadhaa za uvuvi ziliwapeleka abiria ufukweni, ambapo 37 walitibiwa hospitalini kwa majeraha madogo.
Wizara ya uchukuzi imeanzisha uchunguzi.`,
  ar: `جنحت عبارة ركاب قرب جزيرة مارفيلا يوم الثلاثاء، وأنقذ خفر السواحل جميع الركاب وعددهم ٢١٤ شخصا.
واصطدمت السفينة سانتا أوريانا بالصخور وسط ضباب كثيف بعد وقت قصير من مغادرة ميناء بلكاسترو.
وقال القبطان داريو فنتوري إن الرادار تعطل قبل دقائق من الحادث.
ونقلت ثلاث مروحيات وعدة قوارب صيد الركاب إلى الشاطئ، حيث عولج ٣٧ منهم في المستشفى من إصابات طفيفة.
وفتحت وزارة النقل تحقيقا، ويفحص الغواصون هيكل السفينة بحثا عن تسرب الوقود.`,
  zh: `周二，一艘渡轮在Marvella岛附近搁浅，海岸警卫队救出了船上全部214人。
这艘名为Santa Oriana的船离开Belcastro港口后不久，在浓雾中撞上岩石。
船长表示，雷达在事故发生前几分钟出现故障。
三架直升机和多艘渔船将乘客送到岸边，其中37人因轻伤在医院接受治疗。
交通部已展开调查，潜水员正在检查船体是否有燃料泄漏。`,
};

/** The event of `FERRY_REPORTS`, written independently. */
export const INDEPENDENT_FERRY_REPORT = `Investigators boarded the stranded ferry Santa Oriana off Marvella a day after 214 passengers and crew were rescued from it.
They want to know why the vessel left Belcastro in fog with a radar that had been reported faulty twice this winter.
Its captain, Dario Venturi, has been questioned but not charged.
The owner promised refunds, while islanders complained that shops would run short of food without the daily sailing.
A salvage company expects to pull the ship off the rocks at the next high tide.`;

/** Another event of the same kind. */
export const OTHER_FERRY_REPORT = `A ferry collided with a cargo barge on Lake Tonderai on Tuesday, and rescue teams brought 86 passengers to safety.
The boat, the Queen Nyasha, was approaching the harbour of Kasambe in heavy rain when the barge crossed its path.
Police commander Grace Mutendi said that 12 people were taken to hospital and that nobody was missing.
The lake authority has suspended the licence of the barge operator, Zembe Freight, during its investigation.
Traders in Kasambe have long asked for lights on the channel.`;

export const UNRELATED_REPORTS = [
  `The city library of Ostrava Nova will lend musical instruments from next spring, starting with violins and trumpets.
A retired teacher donated the collection, which volunteers repaired over two years.
Borrowers can keep an instrument for a month, and lessons for beginners will be held in the reading room.`,
  `Cocoa farmers in the Abenko valley expect their best harvest in a decade after steady rain and a mild dry season.
The growers' cooperative has rented two more warehouses and hired extra drivers.
Exporters warned that prices could fall once the beans reach the market.`,
  `Astronomers at the Pellham observatory have photographed a comet that last passed the sun in the Bronze Age.
It should be visible without a telescope before dawn, low in the eastern sky.
Its green colour comes from carbon molecules that glow in sunlight.`,
] as const;
