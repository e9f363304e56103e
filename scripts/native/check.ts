// `npm run check:native`: all that can be checked of the phone app without Xcode or the Android SDK.
import { join } from 'node:path';
import { checkAndroidProject } from './checkAndroidProject.ts';
import { checkAutolinking } from './checkAutolinking.ts';
import { checkBundle, noHermes } from './checkBundle.ts';
import { checkIdentifiers } from './checkIdentifiers.ts';
import { checkIosProject } from './checkIosProject.ts';
import { checkNativeModule } from './checkNativeModule.ts';
import { Checkout } from './Checkout.ts';
import { checkResizer } from './checkResizer.ts';
import { checkSyntax } from './checkSyntax.ts';

const CHECKS: Record<string, (checkout: Checkout) => void | Promise<void>> = {
  'Swift, Kotlin, XML and plist syntax': checkSyntax,
  'Xcode project': checkIosProject,
  'Android project': checkAndroidProject,
  'Ids, names and the App Group': checkIdentifiers,
  Autolinking: checkAutolinking,
  'Transparent pictures on Android': checkResizer,
  'Codegen and the native module': checkNativeModule,
  'iOS release bundle': (checkout) => checkBundle(checkout, 'ios'),
  'Android release bundle': (checkout) => checkBundle(checkout, 'android'),
};

const project = new Checkout(join(import.meta.dirname, '../..'));

await Promise.all(
  Object.entries(CHECKS).map(async ([name, check]) => {
    try {
      await check(project);
      console.log(`ok      ${name}`);
    } catch (error) {
      console.log(`FAILED  ${name}\n${(error as Error).message}\n`);
      process.exitCode = 1;
    }
  }),
);
if (noHermes) console.log(`skipped Hermes: ${noHermes}`);
