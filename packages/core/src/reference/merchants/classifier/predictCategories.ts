import { createLazyGetter } from '@safi/core/primitives';

import type { BuiltInCategoryId } from '../../categories';
import type { NameTerm } from '../listNameTerms';
import { extractFeatures } from './extractFeatures';
import { loadModel } from './model.generated';
import { applySoftmax, calculateScore, DEFAULT_REGION } from './modelFormat';

export interface Prediction {
  categoryId: BuiltInCategoryId;
  probability: number;
}

const getModel = createLazyGetter(loadModel);

export function isTrainedCountry(country: string): boolean {
  return getModel().countries.some((trainedCountry) => trainedCountry === country);
}

/** Runs the logistic regression. Returns the categories of shops that it knows, the most probable first. */
export function predictCategories(
  tokens: readonly string[],
  terms: readonly NameTerm[],
  country: string,
): Prediction[] {
  const { categories } = getModel();
  const features = extractFeatures(tokens, terms, isTrainedCountry(country) ? country : DEFAULT_REGION);
  const probabilities = applySoftmax(categories.map(({ weights }) => calculateScore(weights, features)));
  return categories
    .map(({ categoryId }, index) => ({ categoryId, probability: probabilities[index] ?? 0 }))
    .sort((first, second) => second.probability - first.probability);
}
