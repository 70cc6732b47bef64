import type { TermsByCategory } from '../../termsByCategory';

/** Words in Latin letters that state the kind of a business. A plural in "s" needs no entry. */
export const TRADE_WORDS: TermsByCategory = {
  food: `
    restaurant, resturant, restaurent, restraunt, restorant, restoran, restaurante, ristorante, resto, restau, diner, bistro, bistrot
    eatery, grill, grillhouse, steakhouse, steak house, smokehouse, canteen, cantina, cafeteria, cafetaria, cafe, caffe, caffee
    coffee, coffe, cofee, coffee shop, coffeehouse, roastery, tea room, tea house, juice bar, snack, snack bar, wine bar, pub, tavern
    taverna, taverne, trattoria, osteria, pizzeria, pizza, burger, sushi, kebab, kebap, kabab, fast food, food court, food truck
    takeaway, fried chicken, fish and chips, fish bar, chippy, taqueria, gelateria, ice cream, creamery, bakery, bakeries, bakehouse
    patisserie, pastry, pastries, confectionery, sweets, donut, doughnut, brasserie, boulangerie, creperie, rotisserie
    salon de the, glacier, sandwicherie, buvette, grillade, lokanta, lokantasi, meyhane, pastanesi, kafe, kafeneio, pastizzeria`,
  groceries: `
    supermarket, super market, supermkt, supermarche, supermercado, hypermarket, hyper, hypermarche, minimarket, minimart, superette
    grocery, groceries, grocer, greengrocer, convenience, food market, food store, food centre, foodstuff, fish market, fruit market
    vegetable market, farmers market, farm shop, butcher, butchery, fishmonger, epicerie, alimentation, boucherie, poissonnerie
    fromagerie, legumier, fruits et legumes, off licence, kasap, bakkal, manav, periptero`,
  transport: `
    taxi, taxicab, limousine, parking, car park, car wash, car care, car service, car repair, car rental, car hire, rent a car
    rent car, auto repair, auto parts, auto service, auto care, auto center, auto centre, auto body, automotive, spare parts, tyre
    tire, mechanic, railway, bus station, toll road, lavage, vidange, mecanique, mecanicien, pneu, pneumatique, tolier, carrosserie
    pieces auto, electricite auto, auto electric, auto electrician, pieces detachees, location de voiture, location voiture, visite technique, garaj`,
  fuel: `
    petrol, petroleum, fuel, gas station, filling station, service station, fuel station, petrol station, station service, gasoline
    carburant, ev charging`,
  shopping: `
    clothing, clothes, apparel, fashion, menswear, womenswear, kidswear, sportswear, lingerie, footwear, shoe, jewelry, jewellery
    jeweler, jeweller, electronics, computer, furniture, furnishing, hardware, ironmongery, appliance, houseware, homeware, toy
    department store, pet shop, pet store, mobile shop, phone shop, carpet, textile, fabric, garment, antique, bijouterie, vetement
    chaussure, pret a porter, electromenager, meuble, ameublement, quincaillerie, droguerie, maroquinerie, mercerie, informatique
    bookshop, bookstore, stationery, stationer, librairie, papeterie, mobilya, giyim, kuyumcu`,
  health: `
    pharmacy, pharmacies, pharmacie, parapharmacie, farmacia, pharma, chemist, drugstore, apotheke, eczane, eczanesi, hospital
    hopital, hastanesi, clinic, polyclinic, clinique, polyclinique, klinik, dispensary, dispensaire, medical, medicale, health centre
    health center, health unit, centre de sante, dental, dentist, dentistry, dentiste, dentaire, orthodontic, optician, opticien
    optical, optic, optique, optik, optometrist, physiotherapy, radiology, radiologie, laboratory, laboratories, laboratoire
    dermatology, dermatologist, pediatric, paediatric, pediatre, gynecologue, cardiologue, veterinary, veterinaire, gym, fitness`,
  education: `
    school, highschool, preschool, university, college, faculty, kindergarten, montessori, daycare
    training center, training centre, language center, learning center, ecole, lycee, universite, faculte, groupe scolaire, creche
    maternelle, jardin denfants, schule, ilkokulu, lisesi, universitesi`,
  entertainment: `
    cinema, cineplex, theatre, theater, museum, theme park, amusement, aqua park, water park, luna park, bowling, billiard
    escape room, karting, paintball, trampoline`,
  travel: `
    travel, travel agency, tourism, tours, airline, airways, hotel, motel, hostel, guest house, furnished apartments, voyage
    agence de voyage, turizm`,
  personal: `
    barber, barbershop, barber shop, hairdresser, hairdressing, hair, salon, beauty, cosmetic, cosmetique, nail bar, nails
    perfume, perfumery, parfumerie, laundry, laundromat, launderette, dry clean, dry cleaner, dry cleaning, tattoo, coiffeur
    coiffure, coiffeuse, institut de beaute, esthetique, pressing, blanchisserie, kuafor`,
  gifts: `florist, flower shop, gift shop, gift, souvenir, fleuriste, cadeaux, charity`,
};

/** Arabic trade words in Latin letters. Each also matches the spellings that `foldSpelling` makes equal. */
export const TRANSLITERATED_TRADE_WORDS: TermsByCategory = {
  food: `
    matam, mataam, mataem, matem, qahwa, gahwa, ahwa, maqha, halawani, halwani, halawiyat, halwiyat, shawarma, shawurma, shawrma
    koshary, mashwiyat, mashawi, fatatri, fatayer, kababgi, boufiya, broast, broasted, falafel, hawawshi, manaqish, manousha`,
  groceries: `
    tamwinat, tamwenat, tamouinat, tamwin, baqala, biqala, bqala, aswaq, gizara, gazara, gzara, malhama, makhbaz, makhabez, makhabiz
    attara, itara, khodar, khodrawat, fakahani, fawakeh, dawagen, dawajin, alban, hanout, koshk, maqla`,
  transport: `banshar, bansher, kawetsh`,
  fuel: `mahatat wuqud, mahrouqat, banzina`,
  shopping: `malabes, malabis, mafroushat, mojawharat, maktaba, ahziya, aqmisha, azyaa`,
  health: `saydaliya, saydaleya, sidaliya, agzakhana, mustashfa, mustawsaf, iyada, eyada, mukhtabar, mukhtabarat, nazarat`,
  education: `madrasa, madaris, hadana, kulliya`,
  travel: `fondok, safariyat`,
  personal: `hallaq, hilaqa, kwafer, kwafir, maghsala, maghasel, otour`,
};
