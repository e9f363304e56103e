import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { dataPath } from '../server/testing/sharedData.ts';
import { testModelStore } from '../server/vision/testing/testModelStore.ts';
import {
  fitColourPrompts,
  fitCutPrompts,
  fitDepartmentPrompts,
  fitPrompts,
  fitSceneryPrompts,
} from './fitPrompts.ts';
import { arcadeProducts, sampleProducts } from './sampleProducts.ts';
import { siglipText } from './siglipText.ts';
import { Workbench } from './Workbench.ts';

const { values } = parseArgs({ options: { 'keep-head': { type: 'boolean' } } });

if (!values['keep-head']) {
  const features = join(testModelStore.modelsDir, '..', 'head-features');
  execFileSync('python3', [join(import.meta.dirname, 'train.py'), dataPath(), features], {
    stdio: 'inherit',
  });
  execFileSync('python3', [join(import.meta.dirname, 'head_outputs.py')], { stdio: 'inherit' });
}

await using bench = await Workbench.open();
const embedText = await siglipText(bench.run, testModelStore);
await fitPrompts(embedText);
await fitColourPrompts(embedText);
await fitCutPrompts(embedText);
await fitDepartmentPrompts(embedText);
await fitSceneryPrompts(embedText);

// These read the prompt vectors as they load.
const { productExamples, streetExamples } = await import('./examples.ts');
const { fitLikeness } = await import('./fitLikeness.ts');
const { fitCalibration } = await import('./fitCalibration.ts');

const products = await productExamples(bench, await sampleProducts());
const arcade = await productExamples(bench, await arcadeProducts());
const items = await streetExamples(bench);
await fitLikeness([...products, ...items], arcade);
await fitCalibration([...products, ...arcade], items);
console.log(`Fitted on ${products.length} products and ${items.length} street items`);
