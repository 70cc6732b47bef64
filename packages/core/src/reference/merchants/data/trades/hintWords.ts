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
    قرية, ضيافة, حطب, فحم, جمر, زعتر, ريحان, نعناع, زيتون, زعفران, فلفل, شطة, رغيف, طازج, دايت, هاوس`,
  groceries: `
    fresh, farm, bio, natural, harvest, herb, spice, honey, frozen, wine, cellar, basket, trolley, daily, family, coop, wholesale, discount
    saver, awlad, souk, poulet, khair, kheir, baraka
    أولاد, تسوق, خيرات, خير, بركة, سلة, توفير, أسرة, بن, أسماك, تنظيف, مزرعة, مزارع, بساتين`,
  transport: `rental, drive, speed, racing, turbo, diesel, workshop, repair, صيانة, تصليح`,
  fuel: `station, طاقة`,
  shopping: `
    style, collection, design, mode, moda, chic, trend, vogue, elegance, exclusive, classic, brand, kids, baby, bebe, watch, gallery
    galerie, art, home, living, light, wood, glass, metal, smart, micro, data, soft, print, trading, concept, depot, comptoir
    سنتر, أناقة, أطفال, بيبي, كيدز, هوم, رياضية, عروس, ماركات, عالم`,
  health: `doc, care, med, cure, smile, heart, wellness, fit, slim, shifa, seha, صحية, رعاية, قلب, كير`,
  education: `engineering, arts, cultural, junior, ibn, ابن, أجيال, براعم, معرفة, ثقافي`,
  entertainment: `park, fun, play, land, adventure, بارك, لاند`,
  travel: `residence, camp, air, palace`,
  personal: `cut, studio, lady, look, skin, ليدي, جمال`,
  gifts: `rose, party`,
};
