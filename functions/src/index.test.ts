import { CALLABLE_NAMES } from '@safi/core/api';
import { declaredParams } from 'firebase-functions/params';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import productionFunctions from '.';

test('the production entry defines the callables and the intake while no secret has a value', () => {
  expect(Object.keys(productionFunctions)).toEqual(expect.arrayContaining([...CALLABLE_NAMES, 'receiveAlert']));
});

test.each(declaredParams.map(({ name }) => name))('the deployment guide lists the secret %s', (name) => {
  expect(readFileSync(join(__dirname, '../../docs/deployment.md'), 'utf8')).toContain(`| \`${name}\``);
});

test.each(Object.keys(productionFunctions))('%s has an instance limit', (name) => {
  expect(productionFunctions[name]).toHaveProperty('__endpoint.maxInstances', 10);
});
