import type { TermsByCategory } from '@safi/core/reference';

/** English, and Arabic in Latin letters. Each topic starts a line. A plural needs no entry. */
export const ENGLISH_ITEMS: TermsByCategory = {
  food: `
    wrap, sub, panini, toastie, toast, omelette, pancake, waffle, hot dog, nuggets, wings, fajita, quesadilla, nachos
    curry, biryani, tikka, dosa, samosa, paratha, dumplings, dim sum, pho, pad thai, poke, bento, gyro, doner, hummus
    manakish, lasagna, risotto, paella, pie, sausage roll, meal deal, happy meal, big mac, cheeseburger, hamburger
    quarter pounder, roast, buffet, food court, food truck, drive thru, eating out, ate, ate out, iftar, suhoor
    chippy
    macchiato, cortado, frappuccino, frappe, cold brew, hot chocolate, boba, milkshake, shake, lemonade, coke, cola
    pepsi, sprite, fanta, 7up, red bull, gatorade, kombucha, slushie, wine, cocktail, whisky, whiskey, vodka, cider
    happy hour, nescafe
    brownie, cupcake, cheesecake, doughnut, scone, pretzel, popcorn, gum, mints, biscuit, churros, froyo
    frozen yogurt, kunafa, baklava, protein bar, vending, snickers, kitkat, oreo, doritos, pringles, maccas, mcdo
    costa, pret, sweetgreen, wingstop, olive garden
    fool, ful, tameya, taameya, kebda, kofta, feteer, fiteer, ma7shy, molokheya, asha, fotoor, futoor, so7oor, ghda
    aseer, asab, konafa, basbousa, shibsy, chipsy, manoushe, tawook, machboos`,
  groceries: `
    chicken breast, chicken thigh, whole chicken, beef, mince, lamb, pork, bacon, ham, sausage, salmon, tuna, shrimp
    prawn, tofu, butter, margarine, yoghurt, labneh, sour cream, cream cheese, creamer, half and half, mozzarella
    cheddar, feta
    banana, tomato, potato, onion, garlic, carrot, cucumber, lettuce, spinach, broccoli, cabbage, pepper, mushroom
    zucchini, eggplant, corn, peas, beans, lentils, chickpeas, avocado, lemon, oranges, grape, strawberry, blueberry
    raspberry, berry, cherry, peach, pear, melon, watermelon, pineapple, mangoes, dates, herbs, veg, produce
    farmers market
    cereal, oats, oatmeal, granola, spaghetti, macaroni, tortilla, baguette, sourdough, loaf, pita, olive oil
    cooking oil, olives, vinegar, salt, spice, sauce, ketchup, mayo, mustard, jam, honey, nutella, peanut butter, nuts
    almond, crackers, coffee beans, coffee pods, tea bags, frozen food, baby food, formula, food shop, food shopping
    big shop
    laundry detergent, laundry pods, washing powder, washing up liquid, softener, dish soap, dishwasher tablets
    bleach, disinfectant, sponge, cleaning supplies, cleaning products, paper towel, kitchen roll, toilet roll
    loo roll, tissue, napkin, wipes, trash bag, bin bag, garbage bag, foil, cling film, air freshener, pampers
    dog food, cat food, pet food, litter
    beid, roz, zabady, zabadi, samak, lahma, khodra, khubz, 7aleeb, haleeb, tamatem, batates, sokar, zeit, manadeel
    maqadi`,
  transport: `
    subway ticket, subway fare, subway pass, subway card, subway ride, metrocard, travelcard, railcard, oyster, tube
    underground, shuttle, rickshaw, rideshare, carpool, minicab, bike rental, bike repair, bike share, citi bike
    congestion charge, parking meter, nol card, nol top up, zipcar, greyhound, flixbus
    brake, wiper, car battery, engine oil, coolant, alignment, puncture, towing, tow truck, mot, smog check
    car registration, car inspection, car hire, car payment, driving licence, drivers license, dmv, windshield
    windscreen, detailing
    2atr, mekaniky, mikaniki, kawetsh, garaj, servees, meshwar`,
  fuel: `
    unleaded, fill up, filled up, full tank, tank, refuel, octane, supercharger, ev charge, car charging`,
  shopping: `
    pants, shorts, skirt, blouse, sweater, jumper, hoodie, sweatshirt, cardigan, coat, blazer, suit, tie, leggings
    pajamas, pyjamas, underwear, bra, swimsuit, scarf, hijab, thobe, kandura, gloves, hat, cap, belt, sandals
    slippers, heels, flip flops, winter boots, outfit, jersey, purse, backpack, suitcase, wallet, sunglasses, watch
    smartwatch, necklace, bracelet, earrings, ring
    new phone, phone case, screen protector, power bank, airpods, earbuds, earphones, headset, speaker, keyboard
    mouse, monitor, printer, ink, webcam, camera, tablet, macbook, tv, television, router, cable, adapter, usb, hdmi
    ssd, hard drive, memory card, battery, controller
    sofa, couch, chair, desk, table, coffee table, bed, mattress, pillow, duvet, blanket, bedding, towel, curtain, rug
    carpet, lamp, bulb, mirror, shelf, shelves, bookshelf, wardrobe, candle, vase, decor, plant, fridge, refrigerator
    freezer, microwave, oven, kettle, toaster, blender, air fryer, coffee machine, coffee maker, washing machine
    dishwasher, vacuum, vacuum cleaner, heater, fan, pan, mug, cutlery, drill, tools, umbrella, stroller, car seat
    lego, doll, bike, bicycle, helmet, tent, thrift`,
  bills: `
    sewer, sewage, trash, garbage, heating, hydro, power company, gas cylinder, cooking gas, propane, district cooling
    chiller, cable bill, cable tv, phone plan, cell phone, mobile data, data plan, phone credit, mobile credit, sim
    esim, roaming, starlink, vpn, cloud storage, hosting, domain, antivirus`,
  housing: `
    hoa, strata, ground rent, security deposit, handyman, locksmith, painter, paint, roofer, roof, gutter, boiler
    furnace, water heater, ac repair, ac service, ac maintenance, hvac, pest control, exterminator, gardener
    gardening, lawn, landscaping, cleaner, house cleaning, cleaning lady, pool cleaning, movers, storage unit
    renovation, home maintenance, building maintenance, dorm`,
  health: `
    antibiotic, antihistamine, aspirin, ibuprofen, paracetamol, panadol, tylenol, advil, insulin, inhaler, pill
    cough syrup, eye drops, ointment, bandage, band aid, plasters, first aid, thermometer, supplement, multivitamin
    omega 3, magnesium, probiotic, creatine, protein powder, whey, contact lens, contacts, lenses
    copay, checkup, gp, dr, urgent care, ambulance, surgery, vaccine, vaccination, flu shot, x ray, mri, ultrasound
    lab, bloodwork, covid, eye test, eye exam, optometrist, dermatologist, pediatrician, cardiologist, gynecologist
    orthodontist, braces, root canal, teeth, tooth, chiropractor, therapist, psychiatrist, psychologist, counselling
    counseling, acupuncture, vet, personal trainer, crossfit, swimming, spin class
    nyquil, dayquil, mucinex, benadryl, claritin, zyrtec, aleve, nurofen, calpol, lemsip, strepsils, gaviscon, tums
    vicks, voltaren, melatonin, lozenge, antacid, allergy`,
  education: `
    class, workshop, seminar, bootcamp, training, certification, diploma, semester, uni, enrollment, graduation
    student loan, childcare, montessori, summer camp, uniform, notebook, pen, pencil, crayon, calculator, printing
    photocopy, novel, ebook, workbook, masterclass`,
  entertainment: `
    karaoke, comedy, gig, opera, ballet, musical, circus, gallery, exhibition, nightclub, night out, party
    escape room, laser tag, paintball, karting, go kart, billiards, snooker, darts, trampoline, water park
    amusement park, play area, soft play, skating, skiing, ski pass, surfing, diving, kayak, fishing, camping, tennis
    soccer, basketball, baseball, cricket, hockey, stadium, imax, lottery, puzzle, magazine, vinyl, ps plus, fortnite
    minecraft, fifa, gta, peacock, hookah, disneyland
    steam sale, steam wallet, game pass, robux, v bucks, hbo max, espn, dazn, now tv, sky sports`,
  travel: `
    checked bag, baggage, luggage, carry on, seat upgrade, seat selection, lounge, visa fee, visa application
    tourist visa, evisa, schengen, esta, travel insurance, air ticket, accommodation, guesthouse, bed and breakfast
    bnb, vrbo, staycation, honeymoon, sightseeing, excursion, safari, souvenir, umrah, hajj`,
  personal: `
    mani, pedi, pedicure, nail, facial, wax, waxing, threading, eyebrow, brows, lashes, blowout, blow dry, highlights
    beard, shave, shaving, trim, laser, botox, tanning, tattoo, piercing, sauna, grooming, ironing, dry clean
    alterations, shoe repair
    toiletries, toothpaste, toothbrush, floss, mouthwash, deodorant, soap, body wash, face wash, shower gel
    conditioner, lotion, moisturizer, moisturiser, face cream, hand cream, sunscreen, serum, cleanser, razor, lipstick
    lip balm, mascara, eyeliner, concealer, cologne, fragrance, oud, tampon, sanitary pads, cigarette, cigs, smokes
    tobacco, vape
    sagayer, sagayir, dokhan, halla2, makwagy, makwa`,
  gifts: `
    donated, donate, tithe, church, mosque, fundraiser, orphan, orphanage, bouquet, roses, birthday card
    greeting card, wrapping paper, baby shower, wedding, eidi, eid money`,
  fees: `
    parking ticket, parking fine, speeding, interest charge, card interest, card fee, wire fee, fx fee
    foreign transaction, customs, notary, income tax, lawyer, accountant`,
  salary: `
    payday, payslip`,
  otherIncome: `
    freelancing, side hustle, side gig, upwork, adsense`,
};
