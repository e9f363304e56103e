import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { dataPath } from '../server/testing/sharedData.ts';
import { testModelStore } from '../server/vision/testing/testModelStore.ts';
import { fitPrompts } from './fitPrompts.ts';
import { siglipText } from './siglipText.ts';
import { Workbench } from './Workbench.ts';

const { values } = parseArgs({ options: { 'keep-head': { type: 'boolean' } } });

if (!values['keep-head']) {
  const features = join(testModelStore.modelsDir, '..', 'head-features');
  execFileSync('python3', [join(import.meta.dirname, 'train.py'), dataPath(), features], {
    stdio: 'inherit',
  });
}

await using bench = await Workbench.open();
await fitPrompts(await siglipText(bench.run, testModelStore));

// These read the prompt vectors as they load.
const { productExamples, streetExamples } = await import('./examples.ts');
const { fitLikeness } = await import('./fitLikeness.ts');
const { fitCalibration } = await import('./fitCalibration.ts');

const [products, items] = await Promise.all([productExamples(bench), streetExamples(bench)]);
await fitLikeness([...products, ...items]);
await fitCalibration(products, items);
console.log(`Fitted on ${products.length} products and ${items.length} street items`);
