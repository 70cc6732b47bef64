import type { TermsByCategory } from '@safi/core/reference';

/** These decide only when no other term matches: "birthday cake" is food, and "birthday" alone is a gift. */
export const GENERIC_ITEMS: TermsByCategory = {
  food: `
    chinese, thai, indian, mexican, italian, korean, japanese, lebanese, delivery
    مية, موية, مي, ماي, توصيل, اوردر`,
  groceries: `
    fish, oil, cream, turkey
    زيت, زعتر, حاجات`,
  bills: `
    top up, data
    خط`,
  housing: `
    house, cleaning, maintenance
    بيت, منزل, صيانة, تنظيف, تنضيف`,
  entertainment: `
    show, match, beach, pool, park`,
  gifts: `
    birthday, anniversary
    عيد ميلاد`,
  fees: `
    fine`,
  transport: `
    عربية, موتر, سواق`,
  shopping: `
    ساعة, مكيف, تكييف, محفظة`,
  health: `
    حبوب, جلسة`,
  personal: `
    غسيل`,
};
