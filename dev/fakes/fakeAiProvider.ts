import type { AiProvider } from '../../functions/src/ai/aiProvider';

const DECIMAL_NUMBER = /\d[\d,]*\.\d+/;
const UPPERCASE_NAME = /[A-Z]{4,}(?: [A-Z]{2,})*/;

/** Reads every text as an expense of its first decimal number, at its first upper-case name. */
export function createFakeAiProvider(): AiProvider {
  return {
    getName: () => 'Sample AI',
    completePrompt({ text }) {
      const amount = DECIMAL_NUMBER.exec(text)?.[0];
      const merchant = UPPERCASE_NAME.exec(text)?.[0];
      const reply = { isTransaction: amount !== undefined, type: 'expense', direction: 'debit', amount, merchant };
      return Promise.resolve(JSON.stringify(reply));
    },
  };
}
