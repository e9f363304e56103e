import assert from 'node:assert/strict';
import type { Checkout } from './Checkout.ts';

type Linked = Record<string, { platforms: Record<string, object | null> } | undefined>;

/** Gradle and the Podfile both take their list of libraries from `react-native config`. */
export async function checkAutolinking(checkout: Checkout): Promise<void> {
  const linked: Linked = JSON.parse(await checkout.reactNative('config')).dependencies;
  const { dependencies, devDependencies } = JSON.parse(checkout.read('package.json'));

  const libraries = Object.keys({ ...dependencies, ...devDependencies }).filter(
    (name) => name !== 'react-native' && checkout.find(`node_modules/${name}/*.podspec`).length > 0,
  );
  for (const name of libraries) {
    for (const platform of ['ios', 'android']) {
      assert.ok(linked[name]?.platforms[platform], `${name} is not linked on ${platform}`);
    }
    assert.ok(
      checkout
        .find(`node_modules/${name}/*.podspec`)
        .every((file) => !checkout.read(file).includes('AssetsLibrary')),
      `${name} links AssetsLibrary, which Xcode 26 rejects. Run \`npm run setup\``,
    );
  }
}
