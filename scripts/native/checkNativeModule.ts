import assert from 'node:assert/strict';
import { captures } from './captures.ts';
import { Checkout, withScratchFolder } from './Checkout.ts';

const SPEC = 'NativeOutfitFilesSpec';

/** `- (void)copyFile:(NSString *)uri name:(NSString *)name` has the selector `copyFile:name:`. */
const selectors = (objectiveC: string): string[] =>
  captures(objectiveC, /^- \([^)]+\)([^;{]+)/gm).map(
    (declaration) => captures(declaration, /(\w+:)\s*\(/g).join('') || declaration.trim(),
  );

/** `copyFile(String uri, Promise promise)` and Kotlin's way to write it are both `copyFile(String, Promise)`. */
const signatures = (source: string, method: RegExp, type: RegExp): string[] =>
  captures(source, method).map((declaration) => {
    const [name, parameters = ''] = declaration.split('(');
    return `${name}(${captures(parameters, type).join(', ')})`;
  });

function implementsAll(file: string, wanted: string[], found: string[]): void {
  assert.ok(wanted.length > 0, `Codegen's output has no methods to compare with ${file}`);
  const missing = wanted.filter((method) => !found.includes(method));
  assert.ok(missing.length === 0, `${file} does not implement ${missing.join(', ')}`);
}

function only(checkout: Checkout, pattern: string): string {
  const [file] = checkout.find(pattern);
  assert.ok(file, `No file matches ${pattern}`);
  return file;
}

function checkAndroid(checkout: Checkout, javaSpec: string, javaPackage: string): void {
  const file = only(checkout, 'android/app/src/**/OutfitFilesModule.kt');
  const kotlin = checkout.read(file);
  implementsAll(
    file,
    signatures(javaSpec, /public abstract \w+ (\w+\([^)]*)/g, /(\w+) \w+/g),
    signatures(kotlin, /override fun (\w+\([^)]*)/g, /: (\w+)/g),
  );
  // Gradle puts the class in the configured package; the codegen command does not.
  assert.ok(kotlin.includes(`import ${javaPackage}.${SPEC}\n`), `${file} must import ${javaPackage}.${SPEC}`);
  const application = checkout.read(only(checkout, 'android/app/src/**/MainApplication.kt'));
  assert.ok(application.includes('add(OutfitFilesPackage())'), 'MainApplication does not add the module');
}

function checkIos(checkout: Checkout, protocol: string, providerClass: string | undefined): void {
  const [glue, swift] = ['ios/OutfitFinder/OutfitFilesModule.mm', 'ios/OutfitFinder/OutfitFileStore.swift'];
  const wanted = selectors(protocol);
  implementsAll(glue, wanted, selectors(checkout.read(glue)));
  // The glue declares the Swift class by hand, so a wrong selector would compile and then crash.
  implementsAll(swift, wanted, captures(checkout.read(swift), /@objc\((.+)\)/g));
  assert.ok(
    checkout.capture(glue, /@implementation (\w+)/) === providerClass,
    `codegenConfig must give the module's name the class in ${glue}`,
  );
}

/** Runs codegen for the app and its libraries, and holds the app's own module against the result. */
export function checkNativeModule(checkout: Checkout): Promise<void> {
  const { name, android, ios } = JSON.parse(checkout.read('package.json')).codegenConfig;
  return withScratchFolder(async (folder) => {
    await checkout.reactNative('codegen', '--platform', 'all', '--outputPath', folder);
    const output = new Checkout(folder);
    const java = `android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/${SPEC}.java`;
    const header = `build/generated/ios/ReactCodegen/${name}/${name}.h`;

    checkAndroid(checkout, output.read(java), android.javaPackageName);
    checkIos(
      checkout,
      output.capture(header, new RegExp(`@protocol ${SPEC}(.+?)@end`, 's')),
      ios.modulesProvider[output.capture(java, /NAME = "(\w+)"/)],
    );
  });
}
