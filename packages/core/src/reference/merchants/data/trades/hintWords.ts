import type { TermsByCategory } from '../../termsByCategory';

/** Words that are common in the names of a trade without stating it. They are features of the model and decide nothing. */
export const HINT_WORDS: TermsByCategory = {
  food: `
    terrace, terrasse, terrazza, rooftop, patio, veranda, courtyard, garden, jardin, beach, bay, harbour, marina, pier, sunset, view, vista
    panorama, oasis, hut, shack, cabin, cottage, barrel, anchor, captain, fisherman, fish, table, cook, taste, flavor, flavour, saveur
    gourmet, gourmand, eat, fork, spoon, plate, dish, bowl, pot, oven, fire, flame, smoke, charcoal, roast, spicy, salt, butter, cream
    vanilla, cinnamon, ginger, garlic, onion, tomato, potato, avocado, coconut, berry, cherry, olive, basil, thyme, rosemary, oregano
    zaatar, sumac, saffron, sesame, pepper, chili, lemon, mint, shrimp, lobster, crab, oyster, beef, lamb, duck, chick, rooster, vegan
    healthy, diet, sweet, bean, cup, mug, aroma, casa, dolce, gusto, bella, amore, piccolo, chez, mama, mamma, papa, nonna, uncle, bodega
    italian, italiano, chinese, china, shanghai, tokyo, indian, thai, mexican, japanese, korean, asian, lebanese, syrian, turkish, yemeni
    greek, persian, sham, dragon, bamboo, taj, sultan, mazaq, mazag, layali, pita
    شامي, شام, دمشقي, حلبي, لبناني, تركي, هندي, صيني, إيطالي, يمني, حجازي, نجدية, بحريات, جمبري, مزاج, كيف, فنجان, ليالي, ديوانية, استراحة
    قرية, ضيافة, حطب, فحم, جمر, زعتر, ريحان, نعناع, زيتون, زعفران, فلفل, شطة, رغيف, طازج, دايت, هاوس
    house, spot, stop, hub, station house, factory, republic, district, street, avenue, square, bridge, tower, castle, cave, den
    loft, deck, dock, wharf, lighthouse, windmill, mill, barn, ranch, village, tree, palm, pine, oak, vine, grape, banana, peach
    melon, kiwi, fig, almond, walnut, pistachio, cheesy, juicy, saucy, hot, sizzle, blaze, ember, wood fire, monkey, fox, bear, lion
    tiger, bull, cow, goat, pig, horse, dolphin, shark, octopus, sailor, pirate, king, prince, crown, pasha, basha, omda, maalem, hag
    moon, night, sunrise, cloud, mood, vibe, chill, cozy, friends, amigos, buddy, happy, crazy, lucky, little, big, old, roma, milano
    venezia, toscana, sicilia, capri, paris, london, texas, manhattan, brooklyn, havana, beirut, istanbul, damascus, halab, kabul
    kerala, manila, bangkok, sakura
    معلم, برنس, ملك, زعيم, كرم, جود, ركن, بيت, دار, ريف, واحة, شرفة, سهرة, سمر, قمر, روقان, لمة, صحبة, أصحاب, زمان, تراث, شعبي, بلدي
    اسكندراني, دمياطي, سوري, بيروت, اسطنبول, أفغاني, باكستاني`,
  groceries: `
    fresh, farm, bio, natural, harvest, herb, spice, honey, frozen, wine, cellar, basket, trolley, daily, family, coop, wholesale, discount
    saver, awlad, souk, poulet, khair, kheir, baraka
    أولاد, تسوق, خيرات, خير, بركة, سلة, توفير, أسرة, بن, أسماك, تنظيف, مزرعة, مزارع, بساتين
    mini, local, value, price, bargain, economy, green, orchard, valley, ikhwan, abnaa, tawfik, tawfeer, amana, rizq, ghanem
    إخوان, أبناء, أمانة, رزق, نعمة, توحيد, رحمة, هدى, تقوى, إخلاص, فتح, سنابل, ريان, غذاء, مؤونة, زاد, حي`,
  transport: `
    rental, drive, speed, racing, turbo, diesel, workshop, repair, صيانة, تصليح
    road, highway, track, motion, engine, gear, torque, piston, service, garag
    طريق, سريع, سرعة, قطع, خدمة سريعة`,
  fuel: `station, طاقة`,
  shopping: `
    style, collection, design, mode, moda, chic, trend, vogue, elegance, exclusive, classic, brand, kids, baby, bebe, watch, gallery
    galerie, art, home, living, light, wood, glass, metal, smart, micro, data, soft, print, trading, concept, depot, comptoir
    سنتر, أناقة, أطفال, بيبي, كيدز, هوم, رياضية, عروس, ماركات, عالم
    stores, world, planet, zone, point, line, link, net, tec, tronic, com, plus, pro, mega, modern, fancy, elite, luxury, urban
    casual, kid, man, woman, girl, boy, miss, mr, co, ltd, group, import, export, enterprises
    للتجارة, تجارية, استيراد, حديثة, عصرية, راقي, فخامة, لمسة, موديل, أنيق`,
  health: `
    doc, care, med, cure, smile, heart, wellness, fit, slim, shifa, seha, صحية, رعاية, قلب, كير
    life, hope, mercy, vital, vita, saint, st, amal, hayat, rahma, salama, shefa, hekma, razi, ibn sina
    أمل, عافية, حكمة, رازي, ابن سينا, ابن النفيس, بلسم, ترياق, نبض, ابتسامة`,
  education: `
    engineering, arts, cultural, junior, ibn, ابن, أجيال, براعم, معرفة, ثقافي
    international, national, british, american, future, generation, pioneers, leaders, scholars, genius, bright, minds, steps, tots
    learn, knowledge, talent, skills, martyr
    رواد, نخبة, مستقبل, إبداع, تميز, نجاح, تفوق, منهل, مناهل, منارة, علم, رسالة, شهيد, نهضة, طلائع, أشبال, عباقرة, مهارات`,
  entertainment: `
    park, fun, play, land, adventure, بارك, لاند
    magic, wonder, dream, fantasy, galaxy, kingdom, jungle, escape, jump, bounce
    مرح, مغامرة, عجائب`,
  travel: `
    residence, camp, air, palace
    fly, globe, horizon, journey, explorer, orient, nile, suite, towers
    ماسة, درة, درر, قصر, قصور, أبراج, منازل, مساكن, ضيوف, سفير`,
  personal: `
    cut, studio, lady, look, skin, ليدي, جمال
    glamour, glow, shine, gloss, sleek, diva, pretty, lovely, gorgeous, charm, elegant, image, looks, touch, mirror, reflections
    waves, curls, blonde, head, heads, face, body, pamper, serenity, bliss, zen, venus, aphrodite, butterfly, jasmine, lilac
    lavender, gentleman
    لمسات, أنوثة, جميلة, حسناء, ملكة, سيدتي, وسيم, مقص, شنب, بريق, نقاء, نظافة, رغوة`,
  gifts: `
    rose, party
    lily, daisy, violet, treasure, memories
    بستان, جوري, توليب, أوركيد, ياسمين`,
};
