import type { TermsByCategory } from '../../termsByCategory';

/** Goods and services, in Latin letters, that one trade sells. Like a keyword, each counts where the model agrees. */
export const PRODUCT_WORDS: TermsByCategory = {
  food: `
    dining, dine, eats, gastro, gastropub, cuisine, chef, cookhouse, carvery, buffet, barbecue, barbeque, rotisseria, churrasco, parrilla
    grilled, griller, fried, crispy, crunchy, tasty, yummy, yum, delicious, delice, hungry, bite, feast, appetit, appetito, foodie, munchies
    wings, ribs, brisket, slider, hotdog, nugget, meatball, sausage, schnitzel, hamburger, cheeseburger, smash, sub, panini, toast
    baguette, omelette, tikka, tandoori, tandoor, curry, masala, biryani, biriyani, dosa, chapati, paratha, naan, samosa, karahi, dhaba
    darbar, maharaja, punjabi, lahori, bombay, mughlai, wok, dumpling, dim sum, bao, pho, poke, teriyaki, teppanyaki, bento, maki, sashimi
    wasabi, izakaya, peking, szechuan, chopsticks, doner, durum, pide, lahmacun, kofte, borek, simit, gyros, souvlaki, ouzeri
    psistaria, meze, mezze, tapas, paella, nachos, fajita, quesadilla, tortilla, empanada, risotto, spaghetti, lasagna, calzone, focaccia
    mozzarella, pomodoro, napoli, cucina, forno, enoteca, locanda, waffle, gaufre, pancake, pie, cupcake, cheesecake, brownie, churros
    pretzel, macaron, eclair, tiramisu, fudge, bun, bake, baker, boulanger, patissier, viennoiserie, pasticceria, confiserie, chocolatier
    chocolat, choco, cocoa, cacao, caramel, milkshake, shake, frozen yogurt, froyo, sorbet, glace, boba, bubble tea, brew, barista, mocca
    frappe, cortado, macchiato, cafeina, caffeine, cofe, kaffee, kahve, cocktail, mojito, lemonade, jus, tajine, tagine, couscous, harira
    pastilla, mlawi, lablabi, makloub, kunafa, konafa, knafeh, baklava, basbousa, zalabya, luqaimat, kofta, kebda, feteer, fateer, fool
    ful, taameya, saj, hummus, fatteh, mansaf, maqluba, shawaya, tawook, taouk, tannour, sofra, lokma, madfoon, madghoot, haneeth
    bukhari, mutabbaq, hookah, lounge, taproom, alehouse, arms, brewhouse, beach bar, sports bar, bufe, restoran, ocakbasi
    cocina, platter, wrap, gateau, tart, pudding, sundae, nutella, ale, whisky, tequila, chophouse, frites, crisp, popcorn, corn
    udon, hibachi, kimchi, satay, momo, chaat, thali, haleem, nihari, pulao, mandy, mathbi, masoub, tamees, tamis, mashwi, mashawy
    haty, hati, samak, gambary, sogo2, sogok, mombar, mahshi, akla, wagba, aseer, asir, halawa, gelaty, kiosko, pastizzi, ftira
    kafenio, mezedopolio, psarotaverna, zaxaroplastio, salumeria, cantine, guinguette`,
  groceries: `
    kiosk, kiosque, cold store, general store, corner shop, corner store, mini store, village store, newsagent, superstore, cash and carry
    provisions, pantry, produce, veg, poultry, meats, fisheries, spices, nuts, dates, frozen food, liquor, wines, cava, delicatessen
    organic, dukan, dokan, volaille, viande, boucher, charcuterie, epicier, epices, laiterie, mahlaba, cremerie, primeur, alimentaire
    alimentari, mercato, mercado, frutaria, froutaria, gida, attar, khodary, gomla
    grocers, supermarkt, supermaket, markt, minimarkt, superet, self service, dairies, roasters, roastery nuts, herbs, herbalist
    beverages, bottle shop, bakaliko, kreopolio, gazar, lohoum, lahma, fararghy`,
  transport: `
    motor, moto, motorcycle, cars, vehicle, automobile, truck, wheel, rim, brake, clutch, gearbox, exhaust, radiator, battery, batteries
    lube, lubricant, towing, detailing, tuning, panel beater, body shop, windscreen, 4x4, coach, shuttle, voiture, pare brise, oto, lastik
    toyota, nissan, hyundai, kia, honda, ford, chevrolet, mazda, mitsubishi, suzuki, renault, peugeot, citroen, dacia, fiat, skoda
    volkswagen, audi, bmw, mercedes, volvo, lexus, jeep, isuzu, opel, subaru, porsche, land rover, jaguar, daewoo, geely, chery, iveco
    bridgestone, michelin, goodyear, pirelli, dunlop, hankook, yokohama, castrol, motul, helix, acdelco, valvoline, liqui moly
    parts, meca, roue, parallelisme, echappement, corolla, camry, hilux, land cruiser, pajero, elantra, wrangler, range rover, vespa
    autos, motorworks, spares, sprayer, bodywork, tyres, vulcanizer, alignment, suspension, ignition, motorbike, yamaha, kawasaki
    bajaj, harley, changan, proton, lada, gmc, dodge, chrysler, cadillac, chauffeur, transporter, vrt`,
  fuel: `oil, petro, benzina, cng, lpg, forecourt, truck stop`,
  shopping: `
    wear, men, women, ladies, couture, denim, leather, silk, cotton, linen, wool, suit, bridal, uniform, hijab, scarf, luggage, watches
    gold, silver, diamond, gem, bijoux, bazaar, bazar, showroom, plaza, shopping center, shopping centre, emporium, household, decor, deco
    decoration, interior, lighting, lamp, curtain, blinds, mattress, bedding, bed, sofa, rug, kilim, ceramic, ceramica, tile, marble
    sanitary, bathroom, paint, tool, diy, timber, building materials, aluminium, steel, plastic, chemicals, air conditioning, solar
    electrical, electro, electronic, digital, tech, technology, systems, pc, gsm, audio, hifi, camera, photo, printing, copy center, ink
    office supplies, paper, pen, art supplies, sport, bike, bicycle, cycle, outdoor, camping, fishing, scuba, surf, pet, vape, tobacco
    garden centre, garden center, artisanat, tapis, tissu, caftan, accessoires, materiel, materiaux, equipment, supplies, bricolage
    peinture, sanitaire, menuiserie, matelas, jouets, horlogerie, electronique, electrique, tabac, butik, elektronik, kirtasiye
    outfitters, skirt, underwear, swimwear, sandal, jewel, jewels, pearl, crystal, optronics, mobiles, comp, computers, gadget, video
    television, satellite, appliances, kitchenware, furnitures, home center, upholstery, wallpaper, parquet, flooring, doors, locks
    ironmonger, paints, books, bookseller, stationary, toner, guitar, piano, records, hobby, nursery plants, tackle, sportwear, bikes
    thobe`,
  health: `
    dr, docteur, cabinet, hosp, medic, medica, medicare, lab, labo, analyses, scan, xray, mri, imaging, diagnostic, eye, eyewear, vision
    hearing, dent, derma, ortho, orthopedic, cardio, cardiology, neuro, oncology, cancer, tumor, kidney, dialysis, diabetes, urology
    surgery, surgeon, surgical, chirurgien, maternity, fertility, ivf, gynecologist, gynaecologist, ophthalmology, ophtalmologue
    psychiatry, psychologist, chiropractic, osteopath, podiatry, rehab, rehabilitation, nutrition, blood bank, emergency, urgent care
    infirmary, pharmaceutical, pharmacist, drug, vet, kine, kinesitherapie, crossfit, bodybuilding, workout, boxing, karate, taekwondo
    martial arts, kung fu, judo, jiu jitsu, mma, zumba, health club, sporting club, youth center, urgence, maternite, infirmerie
    vaccination, consultation, clinical, lunettes, optika, optica, pharmacia, neurologist, cardiologist, urologist, pediatrician
    polyclinics, hospitals, specialized, speciality, specialist, obstetrics, oncologist, orthodontist, implant, laser, lasik, retina
    optometry, lens, therapist, ambulance, first aid, dawaa, apothecary, spizerija, farmakeio, soins`,
  education: `
    primary, secondary, elementary, intermediate, preparatory, prep, grammar, language, learning, training, educational, academic, campus
    lecture, deanship, science, studies, library, childcare, playgroup, kg, primaire, scolaire, formation, enseignement, etablissement
    superieur, superieure, academie, gymnasium, lyceum, okulu, koleji, universitaire, langues, english, teacher, basic, math
    institut, instituto, lessons, courses, polytechnic, technical, vocational, seminary, conservatory, conservatoire, scuola, skola
    kullegg, dimotiko, gymnasio, lykeio, frontistirio, maahad, mahad, rawda, madraset, madrasat, experimental`,
  entertainment: `
    playground, arena, stadium, opera, cine, funfair, laser tag, snooker, karaoke, amphitheatre, teatru, salle de fetes
    movies, multiplex, playhouse, planetarium, circus, casino, bingo, 5d, 7d, kids area, teatro, masrah`,
  travel: `
    safari, excursion, suites, chalet, riad, umrah, holidays
    tourist, touristic, aviation, booking, ticketing, hajj, aparthotel, apartments, viaggi`,
  personal: `
    lash, brow, waxing, cuts, stylist, grooming, glam, aesthetic, beautician, coiffeurs, parfum, oud, musk, fragrance, scent, clean
    cleaners, wash, laverie, laundrette, styling, scissor, razor, comb, curl, mane, fade, blowdry, henna, coif, tailleur, terzi, berber
    guzellik
    barbers, barbier, barbiere, hairstyle, hairstylist, hairstudio, unisex, gents, shave, beard, tresses, snip, snips, clippers
    pedicure, nail, facial, sauna, solarium, tanning, belle, bellezza, parfums, perfumes, incense, tailoring, alterations, ironing`,
  gifts: `
    bouquet, bloom, floral, fleur, handmade, handicraft, craft, papyrus, balloon, cicek
    flowers, flora, fiori, florista, petals, blossom, tulip, orchid, gifts, crafts, artisan, alabaster, hadaya, zohour, ward`,
};
