import type { TermsByCategory } from '../../termsByCategory';

/** Chains that the generated table lacks. They count only at the start of a name, and a trade word outranks them. */
export const REGIONAL_CHAINS: TermsByCategory = {
  food: `
    Abou El Sid, Abou Shakra, El Shabrawy, Shabrawy, El Tabei, Felfela, Sobhy Kaber, Kazaz, Arabiata, Hadramout, Tseppas
    Mandarine Koueider, Koueider, La Poire, Sale Sucre, Monginis, Nola, Groppi, Mori Sushi, Crave, Tabali, Willy's
    Heart Attack, Zack's, Kansas, Wahmy, Smiley's, Roma Pizza, Primo's, Maison Thomas, Ovio, Casper & Gambini's, Spectra, Tikka
    Al Malky, City Drink, Abu Haidar, Anas El Demeshky, Karam El Sham, Balbaa, Kadoura, Dr Cafe, Dose, Java Time, Overdose, Arabica
    Camel Step, Hamburgerini, Shawaya House, Najd Village, Al Nadeg, Al Saddah, Saadeddin, Sanabel Al Salam
    Aani & Dani, Munch, Patchi, Bateel, Anoosh, Piatto, Canton, Kabab-ji, Operation Falafel, Filli, Al Mallah, Gazebo, Chowking
    Jollibee, Jasmi's, Tea Time, Slider Station, Pick, Barbar, Roadster, Crepaway, Malak Al Tawouk, Habibah, Firefly, Venezia Ice
    Applebee's, Johnny Rockets, Texas Roadhouse, Texas Chicken, Cheesecake Factory, PF Chang's, Carluccio's, Vapiano
    Tony Roma's, Little Caesars, Sbarro, Quiznos, Second Cup, Gloria Jean's, Coffeeshop Company, Segafredo, Lavazza, Illy
    Cold Stone, Pinkberry, Marble Slab, Dip n Dip, Laduree, Le Pain Quotidien, Brioche Doree, Hard Rock
    برجر كنج, برغر كنج, بيتزا هت, بابا جونز, باسكن روبنز, كرسبي كريم, سينابون, تيم هورتنز, تشيليز, ابل بيز, فرايديز, بوبايز
    ليتل سيزرز, مايسترو, الرومانسية, ماما نورة, همبرغيني, الناضج, السدة, سعد الدين, د كيف, دكتور كيف, جافا تايم, كاريبو, كوك دور
    الشبراوي, التابعي, أبو شقرة, أبو طارق, بازوكا, بافلو, سيلانترو, تسيباس, لابوار, ايتوال, قويدر, باتشي, بتيل
    Abu Tarek, Sayed Hanafy, Tom & Basal, Kebdet El Prince, El Dahan, Semsema, Prego, Chicken Fil A, Majesty, Arous El Bahr, Taboula
    Sequoia, Sangria, Kazoku, Sachi, Lucille's, Tamara Lebanese, Trianon, Delices, Brazilian Coffee, 30 North, Stavolta, Dara's
    Outback, Nozomi, Lusin, Myazu, Karam Beirut, Tazaj, Romansiah, Hashi Basha, Elixir Bunn, Brew92, Kyan, Coffee Day, Mr Mandi
    Qasr Al Mandi, Kabsa House, Diet Center, Kabab Erbil, Cone Zone, Movenpick Ice, London Dairy, Zorbas, Coffee Island, Gregory's
    Goody's, Maxims
    سيد حنفي, توم اند بصل, الدهان, صبحي كابر, قدورة, بلبع, أبو حيدر, عرابياتا, مونجيني, اكسبشن, ساليه سوكريه, هارت اتاك, حاشي باشا
    برجرايزر, فدركرز, بياتو, ناندوز, كون زون, سنابل السلام, أنوش, الدبلومات, بيت الشواية, القرية النجدية, ريدان`,
  groceries: `
    Ragab Sons, Awlad Ragab, Alfa Market, El Mahmal, El Hawary, Zahran, Fresh Food, Saudi Market, Sunny, Royal House, Abu Zekry
    El Far, Fergany, El Fergany, Bin Dawood, Al Raya, Sadhan, Farm Superstores, Manuel, Al Jazera, Al Azizia Panda, Meed
    Dukan, Al Madina Hyper, Safeer, Km Trading, Grandiose, Kibsons, Al Osra, Al Jazira, Oncost, Miles, Acima, Atacadao, Magasin General
    Almarai, Juhayna, Dina Farms, Al Rifai, On The Run, Nisa, Costcutter, Budgens, Farmfoods, Shoprite
    فتح الله, سعودي ماركت, أوسكار, المحمل, الفرجاني, بيم, التميمي, باندا, نستو, المراعي, جهينة, مزارع دينا, أبو عوف, سبينس
    Khair Zaman, Gomla Market, Abu Ashara, Oscar Grand, Ouf, Aswak, Al Wafa Hyper, Euromarche, Alphamega, Papantoniou, Athienitis
    Sklavenitis, Lemar, Welbee's, Pavi, Pama
    جمعيتي, أبو ذكري, اليورمارشيه, باجة, نادك, الوطنية للدواجن`,
  transport: `
    Hertz, Avis, Europcar, Sixt, Thrifty, Budget Rent, Enterprise Rent, Theeb, Yelo, Lumi, Udrive, ekar, Zipcar, Kwik Fit, Halfords
    AutoZone, Jiffy Lube, Fit & Fix, Ghabbour, Abdul Latif Jameel, Super Jet, Blue Bus, Mwasalat, CTM, Supratours
    جو باص, سوبر جيت, غبور, عبد اللطيف جميل, بترومين
    Mansour Chevrolet, Ezz Elarab, Abaza Auto, Al Jomaih, Al Wallan, Almajdouie, Hanco, Key Rent, Al Wefaq, Bosch Service, Midas Auto
    Point S, East Delta, West Delta, Upper Egypt Bus
    الجميح, الوعلان, المجدوعي, هانكو, الوفاق لتأجير, شرق الدلتا, غرب الدلتا`,
  fuel: `
    Wataneya, Watanya, OiLibya, Ola Energy, Petrom, Ziz, Winxo, Agil, Petrolina, Eko, Lukoil, Eni, Al Drees, Liter
    Sahel Station, Al Maha, Alfa Fuel, Oula, Nile Petroleum, موبيل, اسو, كالتكس, شيل اوت, تشيل اوت, امارات مصر, اويل ليبيا, ارامكو
    Gastec, Cargas, El Taawon, Star Oil, Galp, Gapco, Bashaer, Nepta, التعاون للبترول, طوطال, نبتة
    Misr Petrol, Master Gas, Petroly, Tasheelat, Fill n Go, Kpet, Alpet, Altinbas, Sahara Petrol, Petromin Station
    ماستر جاس, الراحلة, الشرارة, البريقة`,
  shopping: `
    Town Team, Concrete, Mobaco, Dalydress, Tie House, Cottonil, Carina, Activ, El Araby, Elaraby, Omar Effendi, Raneen
    El Tawheed, Oriental Weavers, In & Out, Kabbani, Istikbal, Compu Me, Dream 2000, Diwan, Samir & Aly, Alef, Obeikan
    Splash, Babyshop, Shoe Mart, Lifestyle, Home Box, Homes R Us, Pan Emirates, Danube Home, Abyat, Midas, Redtag, Red Tag, Twenty4
    Brands For Less, Matalan, Debenhams, Massimo Dutti, Stradivarius, Oysho, American Eagle, Lacoste, Levi's, Aldo
    Skechers, Reebok, Timberland, Tommy Hilfiger, Calvin Klein, Benetton, Giordano, Koton, Kiabi, Celio, Marwa, Swatch, Swarovski
    Pandora, Damas, L'azurde, Malabar Gold, Joyalukkas, Miniso, Daiso, Mumuso, Axiom, Emax, Jumbo, Eureka, Electroplanet, Kitea
    Bricoma, Huawei, Xiaomi, Oppo, Nokia, LG, Toshiba, Panasonic, Lenovo, Dell, Jotun, Ace Hardware
    التوحيد والنور, عمر أفندي, رنين, النساجون الشرقيون, قطونيل, العبيكان, سنتربوينت, رد تاغ, هوم سنتر, ماكس, أديداس, نايكي, باتا, داماس
    لازوردي, سامسونج, هواوي, شاومي, نوكيا, توشيبا, ال جي, جوتن, اكسيوم
    Zanussi, Kiriazi, Unionaire, Olympic Electric, Braun, Moulinex, Ariston, Beko, Canon, Nikon, Kodak, Fujifilm, HP, Acer, Asus
    Realme, Infinix, Tecno, Premoda, Dandy, Daniel Hechter, Armani, Dior, Burberry, Esprit, Etam, Okaidi, Calliope, Accessorize
    Clarks, Geox, Ecco, Crocs, Converse, Vans, Diadora, Umbro, Kappa, Samsonite, Casio, Rado, Cartier, Azza Fahmy, Yansen, Mffco
    Ideal Standard, Duravit, Lecico, Sipes, Pachin, Kapci, Dulux, Madbouli, Shorouk Book, Bakier, Al Mutlaq, Al Rugaib, Al Jedaie
    Al Saif Gallery, Al Manea, Al Sheta, Al Homaidhi, Al Shiaka, Lomar, Nayomi, Stephanis
    زانوسي, كريازي, يونيون اير, تورنيدو, شارب, كاريير, سوني, فيليبس, أوبو, تاون تيم, كونكريت, أكتيف, تاكي, يانسن, سمير وعلي, الرقيب
    الجديعي, السيف غاليري, قصر الأواني, المنيع, الشتاء والصيف, الشياكة, نعومي, أبيات, ميداس`,
  health: `
    El Tarshouby, Tarshouby, Delmar & Attalla, Misr Pharmacies, Alfa Lab, Cairo Scan, Andalusia, Cleopatra Hosp, Dar Al Fouad
    Saudi German, Dallah Hosp, Mouwasat, Al Hammadi, Medcare, Thumbay, Burjeel, Al Moosa, Gold's Gym, Fitness Time, Body Masters
    الطرشوبي, الدواء, وايتس, سليمان الحبيب, المواساة, وقت اللياقة, مغربي للبصريات
    Seif Pharm, Al Borg Lab, Techno Scan, Alfa Scan, Maghrabi, Baraka Optic, Kasr Al Ainy, Qasr El Eyni, Demerdash, Kunooz, Innova
    Al Habib Med, Dallah, Obagi, Samia Allouba
    القصر العيني, الدمرداش, التأمين الصحي, كنوز الصحة, دله`,
  entertainment: `
    Dream Park, Ski Egypt, Ski Dubai, Sparky's, Billy Beez, Fun City, IMAX, دريم بارك, سباركيز
    Renaissance Cinema, Cineco, Magic Land, Al Hokair
    كيدزانيا, الحكير`,
  travel: `
    InterContinental, Crowne Plaza, Radisson, Movenpick, Steigenberger, Kempinski, Fairmont, Four Seasons, Ritz Carlton, Sofitel, Mercure
    Le Meridien, Ramada, Best Western, Rixos, Boudl, Travco, Thomas Cook, Al Tayyar, dnata, انتركونتيننتال, هيلتون, ماريوت, شيراتون, بودل
    Swiss Inn, Staybridge, Citadines, Al Eairy, Al Muhaidb, Kanoo, Misr Travel
    العييري, المهيدب للوحدات, هوليداي, نوفوتيل, موفنبيك, راديسون`,
  personal: `
    Abdul Samad Al Qurashi, Ajmal, Rasasi, Al Majed Oud, Deraah, Golden Scent, Mazaya, Yves Rocher, L'Occitane, Oriflame, Flormar
    Kiko, Toni & Guy, 5asec, عبد الصمد القرشي, الماجد للعود, درعة
    Al Sagheer, El Sagheer, Mohamed Al Sagheer, Nefertari, Ibrahim Al Qurashi, Mahmoud Saeed, Oud Elite, Nakhbat Al Oud
    Al Rehab Perfume, Wojooh, Mikyajy, Avon, Wella, Dessange, Franck Provost, Jean Louis David, Camille Albane
    إبراهيم القرشي, محمود سعيد, مكياجي, وجوه, الرهدن, الجبر للغسيل`,
  education: `
    Amideast, Goethe, New Horizons, UCMAS, Manarat, Sprachcaffe, Cervantes, Alliance Francaise
    بيرلتز, نيوهورايزن, منارات`,
};
