import { splitIntoTokens } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';

import type { BuiltInCategoryId } from '../categories';
import { isTrainedCountry, predictCategories, type Prediction } from './classifier/predictCategories';
import { listNameTerms, type NameTerm, type NameTermKind } from './listNameTerms';
import { stripDescriptor } from './stripDescriptor';

const MIN_PROBABILITY = 0.55;
/** For a country that the model has no names of, unless a word of the name supports the category. */
const MIN_UNTRAINED_PROBABILITY = 0.85;
/** The model learned from shop signs, so it has no evidence against a word of these categories. */
const SERVICE_CATEGORY_IDS: readonly (BuiltInCategoryId | undefined)[] = [
  'bills',
  'housing',
  'fees',
  'salary',
  'otherIncome',
];
/** The model has many names of these categories, so a keyword that does not convince it is not followed. */
const COMMON_CATEGORY_IDS: readonly (BuiltInCategoryId | undefined)[] = ['food', 'groceries', 'shopping'];
const LETTER = /\p{L}/u;

interface MerchantCategories {
  /** Undefined when the name does not show what the merchant sells. It may be an income category. */
  categoryId: BuiltInCategoryId | undefined;
  /** No word of the name stands for `categoryId`, so it is no evidence for matching payments. */
  isGuess: boolean;
  /** The most likely first. */
  rankedCategoryIds: BuiltInCategoryId[];
}

/** Returns the term of `kind` whose category is the most probable. */
function findBestTerm(
  terms: readonly NameTerm[],
  kind: NameTermKind,
  predictions: readonly Prediction[],
): NameTerm | undefined {
  const getProbability = ({ categoryId }: NameTerm): number =>
    predictions.find((prediction) => prediction.categoryId === categoryId)?.probability ?? 0;
  return terms
    .filter((term) => term.kind === kind)
    .sort((first, second) => getProbability(second) - getProbability(first))[0];
}

/** Returns the term that outranks the model. */
function findDecisiveTerm(terms: readonly NameTerm[], predictions: readonly Prediction[]): NameTerm | undefined {
  const findTerm = (kind: NameTermKind): NameTerm | undefined => findBestTerm(terms, kind, predictions);
  const weakTerm = findTerm('keyword') ?? findTerm('product') ?? findTerm('generic');
  return (
    terms.find(({ kind, startIndex }) => kind === 'brand' && startIndex === 0) ??
    findTerm('trade') ??
    findTerm('brand') ??
    findTerm('ambiguousBrand') ??
    (SERVICE_CATEGORY_IDS.includes(weakTerm?.categoryId) ? weakTerm : undefined)
  );
}

function findProbableCategoryId(
  terms: readonly NameTerm[],
  [best]: readonly Prediction[],
  country: string,
): BuiltInCategoryId | undefined {
  const isPerson = terms[0]?.startIndex === 0 && terms.every(({ kind }) => kind === 'givenName');
  if (!best || isPerson || terms.some(({ kind }) => kind === 'organization')) return undefined;
  const isCalibrated = isTrainedCountry(country) || terms.some(({ categoryId }) => categoryId === best.categoryId);
  return best.probability >= (isCalibrated ? MIN_PROBABILITY : MIN_UNTRAINED_PROBABILITY) ? best.categoryId : undefined;
}

function readCategories(name: string, country: string): MerchantCategories {
  const tokens = splitIntoTokens(stripDescriptor(name).join(' '));
  const terms = listNameTerms(tokens);
  const predictions = LETTER.test(name) ? predictCategories(tokens, terms, country) : [];
  const decisiveTerm = findDecisiveTerm(terms, predictions);
  const keyword = terms.find((term) => term.kind === 'keyword' && !COMMON_CATEGORY_IDS.includes(term.categoryId));
  const categoryId = decisiveTerm
    ? decisiveTerm.categoryId
    : (findProbableCategoryId(terms, predictions, country) ?? keyword?.categoryId);
  const predictedIds = predictions.map((prediction) => prediction.categoryId);
  return {
    categoryId,
    isGuess: categoryId !== undefined && !terms.some((term) => term.categoryId === categoryId && term.kind !== 'hint'),
    rankedCategoryIds: [...new Set(categoryId ? [categoryId, ...predictedIds] : predictedIds)],
  };
}

const getCategorizer = memoizeByText((country) => memoizeByText((name) => readCategories(name, country)));

/** Returns what the business `name` sells, for a user in `country`. Pass no person's name: many are also shops' names. */
export function categorizeMerchant(name: string, country: string): MerchantCategories {
  return getCategorizer(country)(name);
}
