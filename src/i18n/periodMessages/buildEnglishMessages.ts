import type * as englishMessages from '../en';
import type { MessageOverrides } from '../messageTypes';

const WORDS = {
  week: { noun: 'week', target: 'weekly target', targetTitle: 'Weekly target', limitTitle: 'Weekly limit' },
  period: {
    noun: 'period',
    target: 'pay-period target',
    targetTitle: 'Pay-period target',
    limitTitle: 'Limit per pay period',
  },
};

/** Returns the messages that call a pay period a month, reworded for a shorter one. */
export function buildEnglishMessages(unit: keyof typeof WORDS): MessageOverrides<typeof englishMessages> {
  const { noun, target, targetTitle, limitTitle } = WORDS[unit];
  const titles = { thisMonth: `This ${noun}`, lastMonth: `Last ${noun}` };
  const setTarget = `Set a ${target}`;
  return {
    ask: {
      reading: {
        measures: { affordability: `Room in this ${noun}’s budget` },
        untilMonthEnd: `to the end of this ${noun}`,
      },
      verdicts: { unaffordable: `Not this ${noun}` },
      outcomes: {
        noLimit: `That category has no limit for that ${noun}.`,
        noTarget: `I need a ${target} to answer that.`,
        affordableThisMonth: `It’s more than today’s allowance, but it fits this ${noun}. You’d have {{amount}} a day after it.`,
        exceedsLimit: `It fits your ${target}, but puts this category {{amount}} over its limit.`,
        unaffordable: `After your bills, it would put you {{amount}} over your ${target}.`,
      },
    },
    budgets: {
      target: targetTitle,
      setTarget,
      period: { choose: `Choose a ${noun}`, label: 'Pay period: {{range}}', current: titles.thisMonth },
      breakdown: { spent: `Spent this ${noun}` },
      empty: { message: `Say what you want to spend in a ${noun}, and Safi works out each day’s share.` },
      editor: {
        effectivePeriod: `Applies from this ${noun} on.`,
        carryOverHint: `What’s left, or overspent, moves to next ${noun}.`,
        target: { field: `Most you want to spend in a ${noun}` },
        limit: { field: limitTitle, hint: `Spent so far this ${noun}: {{amount}}.` },
      },
    },
    categories: { usage: { one: `1 transaction this ${noun}`, other: `{{count}} transactions this ${noun}` } },
    home: {
      hero: {
        nothingLeft: `Spending and bills have used up this ${noun}’s target.`,
        overTarget: `You’re {{amount}} over this ${noun}’s target.`,
      },
      breakdown: { editTarget: `Change ${target}` },
      bills: {
        paidOfTotal: `{{paid}} of {{total}} paid this ${noun}`,
        currentPeriod: titles.thisMonth,
        nextPeriod: 'After payday',
      },
    },
    insights: {
      periods: titles,
      headline: {
        periods: { thisMonth: `so far this ${noun}`, lastMonth: `last ${noun}` },
        earlier: { thisMonth: `by this day last ${noun}`, lastMonth: `the ${noun} before` },
        previousMonth: `The ${noun} before`,
      },
      coach: {
        steps: {
          missingTarget: { title: setTarget },
          overTarget: { title: `Stick to essentials this ${noun}`, message: `You’re {{amount}} over your ${target}.` },
          overLimit: { message: `You’re {{amount}} over its limit this ${noun}.` },
          missingLimit: { message: `It takes about {{amount}} a ${noun} and has no limit yet.` },
          surplus: {
            title: `Put last ${noun}’s extra aside`,
            message: `You kept {{amount}} last ${noun}. Move some to savings before it gets spent.`,
          },
        },
      },
    },
    moneySetup: { target: { title: targetTitle } },
    onboarding: {
      monthStart: {
        priorSpending: `Spent so far this ${noun}?`,
        priorSpendingHint: `A rough total keeps this ${noun}’s safe-to-spend true.`,
      },
    },
    reminders: {
      brief: { noTarget: `${setTarget} to see what’s safe to spend.` },
      budget: {
        warningBody: `You’ve spent {{spent}} of {{limit}}. {{difference}} is left this ${noun}.`,
        hiddenBody: `Open Safi to see where this ${noun} stands.`,
      },
    },
    household: { spent: `Spent together this ${noun}` },
    sharedLedger: { detail: titles },
    transactions: { filters: { presets: titles } },
    trips: { excluded: 'Kept out of your budget', form: { exclude: 'Keep out of my budget' } },
    widgets: {
      messages: { noTarget: setTarget },
      spentInPeriod: `This ${noun} {{amount}}`,
      monthlyTarget: targetTitle,
      answers: { noTarget: `${setTarget} in Safi to find out what’s safe to spend.` },
    },
  };
}
