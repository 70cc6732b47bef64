import type { TermList } from '@safi/core/language';

import type { TermsByCategory } from '../termsByCategory';

/** Brands as they are displayed. A name that banks abbreviate is listed in that form too. */
export const BRANDS: TermsByCategory = {
  food: `
    Talabat, elmenus, HungerStation, Jahez, Mrsool, ToYou, Keeta, The Chefz, Snoonu, Toters, Talabatey, Glovo, Careem Food
    Noon Food, Deliveroo, Just Eat, Uber Eats, DoorDash, Grubhub, Postmates, Zomato, Delivereasy, Menulog, Calo, Wolt
    McDonald's, McDonald, McD, KFC, Burger King, Hardee's, Pizza Hut, Domino's, Papa Johns, Subway, Wendy's, Taco Bell, Popeyes
    Chick-fil-A, Chipotle, Five Guys, Shake Shack, In-N-Out, Panera, Nando's, Greggs, Pret A Manger, Wagamama, PizzaExpress
    Supermac's, BurgerFuel, Chili's, TGI Fridays, IHOP, Wetherspoon, Starbucks, Costa, Dunkin, Tim Hortons, Caffè Nero
    Krispy Kreme, Cinnabon, Baskin-Robbins, Caribou, Peet's, Cilantro, Beano's, TBS, Paul, Espresso Lab, Barn's, Half Million
    AlBaik, Kudu, Herfy, Al Tazaj, Shawarmer, Maestro Pizza, Al Romansiah, Americana, Zaatar w Zeit, Buffalo Burger
    Cook Door, Mo'men, Gad, Zooba, Abou Tarek, Bazooka, El Abd, B.Laban, Etoile
    طلبات, هنقرستيشن, هنجرستيشن, جاهز, مرسول, كيتا, ماكدونالدز, ماك, كنتاكي, هارديز, ستاربكس, كوستا, دانكن, البيك, كودو
    هرفي, الطازج, شاورمر, شركة جاهز, بارنز, بلبن, دومينوز`,
  groceries: `
    Carrefour, CRF, Spinneys, Seoudi, Metro Market, Kheir Zaman, Kazyon, Hyper One, Gourmet Egypt, Fathalla, Oscar
    Awlad Ragab, BIM, Breadfast, Rabbit, InstaShop, Talabat Mart, Careem Quik, Noon Minutes, Nana, Ninja, LuLu, Panda
    HyperPanda, Panda Retail, Othaim, Al Othaim, Tamimi, Danube, BinDawood, Nesto, Choithrams, Union Coop, Viva
    West Zone, Al Maya, Al Meera, Sultan Center, Ramez, Cozmo, Sameh Mall, Marjane, Aswak Assalam, Label'Vie, Monoprix, Geant
    Aziza, Ardis, Auchan, Leclerc, Tesco, Sainsbury's, Asda, Morrisons, Aldi, Lidl, Waitrose, Co-op, Iceland, Ocado, SPAR
    M&S Simply Food, Dunnes, SuperValu, Centra, Londis, Walmart, WM Supercenter, Costco, Kroger, Safeway, Publix, Albertsons
    Whole Foods, WholeFds, Trader Joe's, Wegmans, H-E-B, Meijer, Sam's Club, Instacart, 7-Eleven, Amazon Fresh, HelloFresh
    Fred Meyer, Hy-Vee, King Soopers, Harris Teeter, Stop & Shop, Giant Eagle, Woolworths, Countdown, New World, PAK'nSAVE
    Four Square, FreshChoice, Carrefour Market, Intermarche, Food 4 Less, Tom Thumb, Abu Auf
    كارفور, سبينيس, خير زمان, كازيون, هايبر وان, اولاد رجب, مترو ماركت, بنده, العثيم, الدانوب, بن داود, لولو, مرجان`,
  transport: `
    Uber, UBR, Careem, inDrive, DiDi, Swvl, Bolt, Lyft, Jeeny, Yassir, Heetch, Yango, Baly, Karwa, FREENOW, Go Bus, SAPTCO, RTA
    Salik, Darb, nol, Mawaqif, Parkin, ONCF, SNCF, SNTF, TfL, Transport for London, Trainline, National Rail, LNER, GWR
    Stagecoach, RingGo, NCP, Leap Card, Irish Rail, Luas, eFlow, MTA, Amtrak, E-ZPass, ParkMobile, AT HOP, Lime
    اوبر, كريم, ان درايف, اندرايف, ديدي, سويفل, سابتكو, سالك`,
  fuel: `
    Shell, BP, Esso, Exxon, ExxonMobil, Mobil, Chevron, Texaco, Caltex, Total, TotalEnergies, ADNOC, ENOC, EPPCO, Emarat
    CAFU, Aldrees, SASCO, Naft, Petromin, WOQOD, KNPC, Bapco, Oman Oil, Manaseer, JoPetrol, Chillout, Wataniya
    Misr Petroleum, Afriquia, Naftal, Circle K, Applegreen, Maxol, Sunoco, Valero, ARCO, Z Energy, Gull
    BP Connect, Costco Gas, Kroger Fuel, Safeway Fuel, Tesco PFS, Tesco Petrol, Asda Petrol, Sainsbury's Petrol, Morrisons Petrol
    ادنوك, اينوك, الدريس, ساسكو, نفطال, شل, توتال`,
  shopping: `
    Amazon, AMZN, AMZN Mktp, Noon, Jumia, Souq, Namshi, SHEIN, Temu, AliExpress, Alibaba, eBay, Etsy, ASOS, Trendyol, Vinted
    Trade Me, TikTok Shop, IKEA, Zara, H&M, Uniqlo, Bershka, Pull&Bear, Mango, LC Waikiki, DeFacto, Max, Centrepoint
    Home Centre, Primark, Penneys, Next, Gap, Old Navy, Nike, Adidas, Puma, Decathlon, JD Sports, Sports Direct, B.TECH, 2B
    Raya, Tradeline, Jarir, eXtra, Sharaf DG, X-cite, Virgin Megastore, SACO, Apple Store, Samsung, Best Buy, Target, Macy's
    Nordstrom, Kohl's, TJ Maxx, TK Maxx, Home Depot, Lowe's, Wayfair, Dollar Tree, Argos, Currys, John Lewis, M&S
    Marks & Spencer, B&Q, B&M, Kmart, The Warehouse, Bunnings, Mitre 10, Noel Leeming, JB Hi-Fi, Briscoes
    امازون, نون, جوميا, نمشي, شي ان, تيمو, علي اكسبرس, ايكيا, زارا, جرير, مكتبة جرير, اكسترا, بي تك, ساكو`,
  bills: `
    Vodafone, Orange, Etisalat, e&, WE, WE-FBB, Telecom Egypt, TE Data, du, stc, Mobily, Zain, Ooredoo, Omantel, Batelco, Umniah
    Asiacell, Korek, Ogero, Syriatel, MTN, Sudani, Libyana, Almadar, Djezzy, Mobilis, inwi, Jawwal, Paltel, Yemen Mobile
    Sabafon, Virgin Mobile, Lebara, DEWA, SEWA, ADDC, Kahramaa, Sonelgaz, STEG, Lydec, Redal, Fawry, myFawry, SADAD, eFAWATEERcom
    Tawuniya, BT, EE, O2, giffgaff, Sky, Virgin Media, British Gas, Octopus Energy, EDF, OVO, Thames Water, eir, Bord Gais
    Electric Ireland, AT&T, Verizon, T-Mobile, Comcast, Xfinity, Spectrum, PG&E, Con Edison, GEICO, State Farm, Spark
    One NZ, 2degrees, Watercare, iCloud, Google One, Google Storage, Google Workspace, Microsoft, Dropbox, Adobe, Canva
    OpenAI, OpenAI ChatGPT, ChatGPT, GitHub, AWS
    فودافون, اورنج, اورانج, موبايلي, زين, وي, اوريدو, عمانتل, بتلكو, اسياسيل, سيريتل, ليبيانا, جيزي, موبيليس, يمن موبايل
    سبافون, فوري, ديوا`,
  housing: `Ejar, Ejari, Emaar, Foxtons, OpenRent`,
  health: `
    El Ezaby, Ezaby, Seif, Roshdy, Vezeeta, Chefaa, Al Borg, Al Mokhtabar, Nahdi, Al Nahdi, Al-Dawaa, Aster, Mediclinic, NMC
    BinSina, Sulaiman Al Habib, Magrabi, Bupa, Boots, Superdrug, Specsavers, NHS, Holland & Barrett, Vhi, CVS, Walgreens
    Rite Aid, Chemist Warehouse, Unichem, iHerb, PureGym, GymNation, Life Phy
    العزبي, النهدي, فيزيتا, بوبا`,
  education: `Udemy, Coursera, edX, Duolingo, Skillshare, Almentor, Noon Academy, British Council, Berlitz, Kumon, IELTS, TOEFL`,
  entertainment: `
    Netflix, Spotify, Anghami, Shahid, Shahid VIP, OSN, WATCH IT, STARZPLAY, beIN, TOD, Yango Play, YouTube, YouTube Premium
    Disney, Disney Plus, Hulu, HBO, Paramount, Prime Video, Amazon Prime, Audible, Kindle, Deezer, Crunchyroll, Twitch
    Patreon, Apple, Apple Music, Apple TV, iTunes, Google Play, TikTok, PlayStation, PlayStation Network, PSN, Xbox, Nintendo
    Steam, Steam Games, Epic Games, Roblox, PUBG, VOX, muvi, AMC, Odeon, Cineworld, Vue, Hoyts, Ticketmaster, Tazkarti
    webook, Eventbrite, Magic Planet, KidZania, Microsoft Xbox
    نتفليكس, نتفلكس, نيتفليكس, سبوتيفاي, انغامي, شاهد, يوتيوب, بلايستيشن, ببجي, تذكرتي`,
  travel: `
    EgyptAir, Air Cairo, Nile Air, Emirates, Etihad, flydubai, Air Arabia, Saudia, flynas, flyadeal, Gulf Air, Oman Air
    SalamAir, Royal Jordanian, Royal Air Maroc, Air Algerie, Tunisair, Air France, Lufthansa, KLM, Ryanair, easyJet, Wizz Air
    Jet2, Aer Lingus, Delta Air, JetBlue, Air New Zealand, Air NZ, Jetstar, Qantas, Eurostar, Airbnb, Booking.com, Hotels.com
    Trip.com, Expedia, Agoda, Almosafer, Wego, Hilton, Marriott, Sheraton, Hyatt, Novotel, ibis, Rotana, Premier Inn
    Holiday Inn, Travelodge, VFS, TLScontact
    مصر للطيران, فلاي دبي, بوكينج, المسافر`,
  personal: `Sephora, Ulta, Lush, The Body Shop, Bath & Body Works, Nice One, Arabian Oud, Fresha, Justlife, سيفورا, العربية للعود`,
  gifts: `Floward, Moonpig, Interflora, GoFundMe, JustGiving, UNICEF, UNHCR, Islamic Relief, Misr El Kheir, Resala, فلاورد, مصر الخير`,
};

/** Brands that are also ordinary words. They count only at the start of a text. */
export const LEADING_ONLY_BRANDS: TermList = `
  Shell, BP, Mobil, Noon, Target, Boots, Bolt, Spark, Iceland, Countdown, New World, Four Square, Caribou, Cilantro, TBS
  Panda, Danube, Chili's, Barn's, Lush, Vue, VOX, AMC, BT, EE, O2, OVO, eir, MTN, MTA, NCP, nol, BIM, CRF, SPAR, Centra, Gull
  Aster, Puma, 2B, M&S, B&Q, B&M, H&M, H-E-B, AT&T, PG&E, AT HOP, Naft, Emarat, Paramount, Spectrum, Lowe's, ibis
  One NZ, WATCH IT, Nice One, Wego, beIN, inDrive, Parkin, T-Mobile, McDonald, Half Million, طلبات, نون, شل, نمشي, شي ان`;

/** Brands that are also people's names or very common words. They count only as the whole text. */
export const STANDALONE_ONLY_BRANDS: TermList = `
  Total, Orange, Apple, Mango, Lime, Next, Gap, Max, eXtra, Sky, Steam, WE, du, e&, Zain, Paul, Gad, Mo'men, Costa, Oscar
  Rabbit, Nana, Ninja, Viva, Aziza, Raya, Seif, Roshdy, Shahid, Tamimi, Sudani, El Abd, Etoile, Souq, TOD, ToYou, Darb, Baly
  Emirates, Etihad, Wataniya, Fawry, SADAD, كريم, زين, وي, فوري, شاهد, جاهز, ماك, لولو, مرجان, اكسترا, سالك, المسافر, توتال`;
