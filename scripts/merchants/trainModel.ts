import { sumBy } from '@safi/core/primitives';
import { applySoftmax, FEATURE_COUNT, type Features } from '@safi/core/reference';
import { createHash } from 'node:crypto';

const RANDOM_SEED = 'merchant model';
const EPOCH_COUNT = 7;
const INITIAL_LEARNING_RATE = 0.025;
/** Each step ignores this part of the features, so that no category rests on one of them. */
const DROPOUT_RATIO = 0.2;
const BYTE_VALUE_COUNT = 256;

export interface Example {
  features: Features;
  /** The label, then the other categories that are also right. */
  categoryIds: readonly string[];
  sampleWeight: number;
}

interface CategoryWeights {
  categoryId: string;
  weights: Float64Array;
}

function generateRandomBytes(byteCount: number, streamName: string): Buffer {
  return createHash('shake128', { outputLength: byteCount }).update(`${RANDOM_SEED} ${streamName}`).digest();
}

function applyDropout(features: Features, streamName: string): (readonly [index: number, value: number])[] {
  const randomBytes = generateRandomBytes(features.size, streamName);
  return [...features]
    .filter((_, offset) => randomBytes.readUInt8(offset) >= DROPOUT_RATIO * BYTE_VALUE_COUNT)
    .map(([index, value]) => [index, value / (1 - DROPOUT_RATIO)]);
}

/** One step of gradient descent. Half of the target goes to the label, and half to every right category. */
function updateWeights(
  model: readonly CategoryWeights[],
  features: readonly (readonly [index: number, value: number])[],
  categoryIds: readonly string[],
  learningRate: number,
): void {
  const probabilities = applySoftmax(
    model.map(({ weights }) => sumBy(features, ([index, value]) => (weights[index] ?? 0) * value)),
  );
  const rows = model.map((row, index) => ({ ...row, probability: probabilities[index] ?? 0 }));
  const correctRows = rows.filter(({ categoryId }) => categoryIds.includes(categoryId));
  const correctProbability = sumBy(correctRows, ({ probability }) => probability);
  for (const { categoryId, weights, probability } of rows) {
    const correctShare = categoryIds.includes(categoryId) ? probability / correctProbability : 0;
    const error = (Number(categoryId === categoryIds[0]) + correctShare) / 2 - probability;
    for (const [index, value] of features) weights[index] = (weights[index] ?? 0) + learningRate * error * value;
  }
}

/** Fits a multinomial logistic regression over `categoryIds`. Equal arguments give equal weights. */
export function trainModel(examples: readonly Example[], categoryIds: readonly string[]): CategoryWeights[] {
  const model = categoryIds.map((categoryId) => ({ categoryId, weights: new Float64Array(FEATURE_COUNT) }));
  const shuffledExamples = examples
    .filter((example) => categoryIds.includes(example.categoryIds[0] ?? ''))
    .map((example, index) => ({ ...example, sortKey: generateRandomBytes(4, `order ${index}`).readUInt32BE() }))
    .sort((first, second) => first.sortKey - second.sortKey);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const example of shuffledExamples) {
      const features = applyDropout(example.features, `dropout ${epoch} ${example.sortKey}`);
      updateWeights(model, features, example.categoryIds, learningRate * example.sampleWeight);
    }
  }
  return model;
}
