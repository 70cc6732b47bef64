/** The words of an ATM's name that do not identify its bank. */
export const GENERIC_ATM_WORDS = 'atm machine cashpoint the bank banque plc بنك مصرف ماكينة جهاز صراف آلي الآلي';
