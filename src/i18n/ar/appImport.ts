import type { appImport as english } from '../en/appImport';
import type { ArabicMessages } from '../messageTypes';

export const appImport: ArabicMessages<typeof english> = {
  title: 'انقل سجلّك من تطبيق آخر',
  hint: 'اختر ملفًا صدّرته من Wallet أو Cashew أو Ivy أو Monefy أو Money Manager أو YNAB أو صافي',
  wholeHistory: { title: 'هذا سجلّي كاملًا', hint: 'من جدول بيانات أو تطبيق آخر، بحساباته وفئاته' },
  fromApp: 'من {{appName}}',
  skipsReview: 'تُضاف بلا مراجعة، ويمكنك التراجع عنها كلها بخطوة',
  undoHint: 'يمكنك التراجع عنها كلها بخطوة',
  doubtful: {
    title: 'بعض الصفوف لا يطابق الرصيد',
    message: 'أرصدة الملف لا تؤكّد الصفوف المعلَّمة. قارنها بملفك قبل إضافتها.',
    confirm: 'أضفها على أي حال',
  },
  overview: 'نظرة عامة',
  currency: 'عملة المبالغ في هذا الملف',
  wallets: 'المحافظ',
  walletsHint: 'هل أحدها موجود في صافي باسم آخر؟ اضغط عليه واختر محفظته كي لا يُحسب شيء مرتين.',
  noBalances: 'ليس في الملف أرصدة افتتاحية، فستسألك كل محفظة جديدة عن رصيدها اليوم. اضغط على حساب لضمّه إلى محفظة لديك.',
  chooseWallet: 'إلى أي محفظة تُضاف معاملاته؟',
  categories: 'الفئات',
  newCategory: 'فئة جديدة',
  chooseCategory: 'في أي فئة توضع معاملاتها؟',
  goesTo: 'إلى {{name}}',
  route: 'من {{from}} إلى {{to}}',
  noRows: 'لا يمكن إضافة أي صف من هذا الملف.',
  add: {
    zero: 'لا معاملات للإضافة',
    one: 'إضافة معاملة واحدة',
    two: 'إضافة معاملتين',
    few: 'إضافة {{count}} معاملات',
    many: 'إضافة {{count}} معاملة',
    other: 'إضافة {{count}} معاملة',
  },
  added: {
    zero: 'لم تُضف معاملات',
    one: 'أُضيفت معاملة واحدة',
    two: 'أُضيفت معاملتان',
    few: 'أُضيفت {{count}} معاملات',
    many: 'أُضيفت {{count}} معاملة',
    other: 'أُضيفت {{count}} معاملة',
  },
  undoMessage:
    'ستُحذف المعاملات والمحافظ والفئات التي أضافها مع تعديلاتك عليها. ويبقى ما أكّده بنكك أو تستخدمه سجلات أخرى.',
};
