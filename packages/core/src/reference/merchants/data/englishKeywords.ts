import type { TermsByCategory } from '../termsByCategory';

/** English, then Arabic in Latin letters. A plural in "s" needs no entry. */
export const ENGLISH_KEYWORDS: TermsByCategory = {
  food: `
    food, meal, breakfast, brunch, lunch, dinner, supper, snack, takeaway, takeout, restaurant, restauran, restaura, diner
    bistro, eatery, kitchen, grill, bbq, steakhouse, canteen, cafeteria, catering, deli, cafe, caffe, coffee, espresso, latte
    cappuccino, roaster, roastery, tea, juice, smoothie, soda, drink, pub, tavern, brewery, beer, pizza, pizzeria, burger
    sandwich, sushi, noodle, pasta, taco, burrito, salad, fries, fried chicken, fish and chips, kebab, bakery, pastry
    croissant, bagel, donut, cake, dessert, sweets, chocolate, ice cream, gelato
    shawarma, shawerma, falafel, koshary, koshari, mandi, kabsa, broast, karak, chai, shai, shay, ahwa, 2ahwa, qahwa, gahwa
    kahwa, akl, fetar, ftar, ftour, ghada, 8ada, 3asha, mat3am, ta3meya, 3aseer
    muffin, pint, chips, crisps, ramen, candy, cookie, americano, flat white, mocha, matcha, soup, steak, water bottle
    bottled water, kaskrout, sandwitch, foul, 3asir, hawawshi, 7awawshy, kushari, crepe, man2oushe`,
  groceries: `
    grocery, groceries, grocer, supermarket, supermkt, hypermarket, hyper, minimarket, minimart, superette, convenience
    food market, food store, foodstuff, greengrocer, butcher, butchery, dairy, vegetable, veggies, fruit, milk, bread, eggs
    cheese, meat, rice, sugar, yogurt, detergent, diaper, nappies
    baqala, bakala, ba2ala, tamwinat, khodar, 5odar, fakha, laban, 3eish, la7ma
    bananas, apples, tomatoes, potatoes, onions, flour, toilet paper, weekly shop, 3esh, fera5, ferakh, gebna, khobz
    7anout`,
  transport: `
    transport, transportation, transit, taxi, cab, ride, limo, limousine, bus, school bus, microbus, minibus, metro, tram
    train, rail, railway, ferry, commute, toll, parking, car park, valet, car wash, car service, car repair
    car rental, rent a car, auto repair, auto parts, mechanic, oil change, tyre, tire, scooter, tuktuk
    toktok, taksi, mowaslat, mwaslat, mosalat, otobis
    mikrobas, taks, mowasalat, rakna, sayes`,
  fuel: `
    fuel, petrol, petroleum, gasoline, gas, diesel, filling station, service station, ev charging, banzeen, banzin, benzin, benzine
    benzeen`,
  shopping: `
    shopping, clothes, clothing, apparel, fashion, shoe, sneaker, shirt, tshirt, dress, jeans, trousers, jacket, handbag, abaya
    jewelry, jewellery, accessories, electronics, laptop, computer, headphones, charger, appliance, furniture, hardware, toy
    department store, hedoom, hodoom
    trainers, socks, iphone, ipad, hdoom, lebs, gazma, kotshi`,
  bills: `
    utility, utilities, electricity, electric, water bill, gas bill, natural gas, power bill, internet, wifi, broadband, dsl
    adsl, fibre, telecom, telecommunication, phone bill, mobile bill, landline, airtime, recharge, data bundle, postpaid
    insurance, council tax, tv licence, kahraba, fatoora, fatora, raseed, rasid
    ba2a`,
  housing: `
    rent, housing, landlord, mortgage, apartment, lettings, real estate, property, properties, plumber, plumbing, electrician
    carpenter, home repair, housekeeper, maid, doorman, egar, eegar, ijar, bawab
    igar, sabak`,
  health: `
    health, healthcare, pharmacy, pharmacies, pharma, pharm, chemist, drugstore, medicine, medication, meds, medical, vitamin
    prescription, doctor, dentist, dental, clinic, polyclinic, hospital, laboratory, blood test, radiology, optical, optician
    optics, physio, physiotherapy, therapy, gym, fitness, yoga, pilates, saydaleya, saydalia, dawa, doktor, mostashfa
    glasses, painkiller, daktor, 3elag, ta7alil`,
  education: `
    education, school, preschool, tuition, university, college, academy, institute, nursery, kindergarten, daycare, course
    lesson, tutor, tutoring, exam, book, textbook, bookshop, bookstore, stationery, madrasa, dars, doroos, gam3a
    kotob`,
  entertainment: `
    entertainment, cinema, movie, film, theatre, theater, concert, festival, museum, zoo, aquarium, theme park, bowling
    arcade, game, gaming, streaming, music, football, padel, golf, sinema
    khoroga, shisha`,
  travel: `
    travel, flight, plane, airline, airways, airfare, hotel, motel, hostel, resort, vacation, holiday, tourism, cruise, duty free, passport
    fondo2, tayara`,
  personal: `
    haircut, hair, hairdresser, barber, barbershop, salon, saloon, spa, massage, beauty, cosmetics, makeup, skincare, manicure
    nails, perfume, shampoo, laundry, laundromat, dry cleaning, dry cleaner, tailor, 7ala2, 7alla2, 7ela2a, kwafer
    7alaq`,
  gifts: `
    gift, present, donation, charity, food bank, red crescent, red cross, flower, florist, zakat, sadaqa, sadaqah, eidiya, hedeya
    hadeya, hdiya, sada2a, 3edeya`,
  fees: `bank fee, bank charge, annual fee, monthly fee, late fee, atm fee, transfer fee, service charge, overdraft, stamp duty, traffic fine`,
  salary: `salary, salaries, payroll, paycheck, paycheque, wage, pension, ratib, rateb, moratab, morattab, mortab`,
  otherIncome: `bonus, freelance, dividend, cashback, income`,
};
