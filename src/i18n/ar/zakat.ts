import type { zakat as english } from '../en/zakat';
import type { ArabicMessages } from '../messageTypes';

export const zakat: ArabicMessages<typeof english> = {
  title: 'الزكاة',
  subtitle: 'احسبها من محافظك',
  overridden: 'أدخلته بنفسك',
  reset: 'إعادة ضبط',
  disclaimer:
    'تجب الزكاة في المال إذا بلغ النصاب وحال عليه الحول. وقد اختلف العلماء في حُليّ الزينة وفي الديون، فعدّل أي بند بما يوافق الرأي الذي تأخذ به.',
  sections: { assets: 'ما تملكه', metals: 'الذهب والفضة', debts: 'ما عليك', breakdown: 'طريقة الحساب' },
  summary: {
    due: 'الزكاة المستحقة',
    incomplete: 'الزكاة حتى الآن، وما زال ينقصنا سعر',
    reached: 'ربع العُشر من {{eligible}}، وقد بلغ النصاب وهو {{threshold}}.',
    below: 'مالُك البالغ {{eligible}} دون النصاب وهو {{threshold}}.',
    noPriceTitle: 'ابدأ بسعر الذهب اليوم',
    noPrice: 'تجب الزكاة إذا بلغ مالُك النصاب، وهو قيمة 85 جرامًا من الذهب.',
  },
  price: { title: 'جرام الذهب عيار 24', update: 'تحديث', stale: 'مضى عليه أكثر من أسبوع' },
  lines: {
    cash: {
      title: 'النقود',
      source: 'من محافظك',
      hint: 'النقد والحسابات البنكية ومحافظ الهاتف، بكل العملات.',
    },
    investments: { title: 'الأسهم والصناديق', source: 'من محافظك', hint: 'قيمتها لو بيعت اليوم.' },
    receivables: { title: 'ديون لك', source: 'القروض ومدخرات الجمعيات', hint: 'احسب ما ترجو استرداده فقط.' },
    tradeGoods: {
      title: 'عروض التجارة',
      source: 'أضف بضاعتك إن وُجدت',
      hint: 'بضاعة أو عقار تملكه للبيع، بقيمته اليوم.',
    },
    debtsDue: {
      title: 'الديون المستحقة',
      source: 'من بطاقاتك وخططك',
      hint: 'البطاقات والقروض والجمعيات وأقساط العام الهجري القادم.',
    },
  },
  metals: {
    add: 'إضافة ذهب أو فضة',
    gold: 'ذهب عيار {{karat}}',
    weight: 'الوزن بالجرام',
    weightHint: 'إجمالي ما تريد احتسابه. يُقوَّم الخالص منه فقط.',
  },
  breakdown: {
    assets: 'إجمالي ما تملكه',
    debts: 'تُخصم الديون المستحقة',
    eligible: 'وعاء الزكاة',
    threshold: 'النصاب: 85 جم ذهبًا',
    due: 'الزكاة: ربع العُشر',
    notDue: 'دون النصاب',
  },
  reminder: {
    title: 'ذكّرني كل عام هجري',
    startDate: 'بداية الحول',
    denied: 'الإشعارات متوقفة، فلن يصلك هذا التذكير.',
    notificationTitle: 'حان موعد حساب زكاتك',
    notificationBody: 'مضى عام هجري. حدّث سعر الذهب لتعرف المستحق.',
  },
};
