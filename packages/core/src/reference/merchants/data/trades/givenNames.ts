import type { TermList } from '@safi/core/language';

/** Common given names. The model guesses nothing for a name that starts with one and has no other known word. */
export const GIVEN_NAMES: TermList = `
  Mohamed, Mohammed, Mohammad, Muhammad, Mohd, Ahmed, Ahmad, Mahmoud, Mostafa, Mustafa, Ali, Omar, Amr, Hassan, Hasan, Hussein, Khaled
  Khalid, Ibrahim, Youssef, Yousef, Abdullah, Abdallah, Abdel, Abdul, Abd, Abdelrahman, Abdulrahman, Abdulaziz, Karim, Kareem, Tarek, Tariq
  Sherif, Hany, Hesham, Hisham, Ashraf, Ayman, Adel, Emad, Essam, Magdy, Medhat, Nabil, Osama, Samir, Sameh, Tamer, Wael, Walid, Yasser
  Hossam, Ehab, Hamza, Hamad, Fahad, Faisal, Saad, Saud, Saleh, Salem, Nasser, Turki, Bandar, Majed, Rashid, Rachid, Said, Saeed, Mina
  Fatma, Fatima, Aisha, Mariam, Maryam, Sara, Sarah, Mona, Heba, Dina, Rania, Reem, Noura, Nadia, Laila, Layla, Salma, Yasmin, Amira, Eman
  Hanan, Hoda, Maha, Aya, Asmaa, John, James, David, Michael, Robert, William, Daniel, Thomas, Peter, George, Andrew, Matthew, Chris
  Mary, Maria, Jane, Emma, Emily, Olivia, Sophie, Anna, Laura, Jennifer, Jessica, Elizabeth
  محمد, أحمد, محمود, مصطفى, علي, عمر, عمرو, حسن, حسين, خالد, إبراهيم, يوسف, عبد, عبدالله, عبدالرحمن, عبدالعزيز, كريم, طارق, شريف, هاني
  هشام, أشرف, أيمن, عادل, عماد, عصام, مجدي, مدحت, نبيل, أسامة, سمير, سامح, تامر, وائل, وليد, ياسر, حسام, إيهاب, ممدوح, ماهر, عثمان
  فهد, فيصل, سعد, سعود, صالح, سالم, ناصر, بندر, ماجد, سعيد, مينا, فاطمة, عائشة, مريم, سارة, منى, هبة, دينا, رانيا, ريم, نورة, نادية
  ليلى, سلمى, إيمان, حنان, مها, أسماء`;
