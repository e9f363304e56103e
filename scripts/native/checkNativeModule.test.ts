import { checkNativeModule } from './checkNativeModule.ts';
import { KOTLIN, replace, testCheck } from './testing/testCheck.ts';

const SPEC = 'src/utils/device/NativeOutfitFiles.ts';

testCheck(checkNativeModule, [
  [
    'a spec that codegen rejects',
    replace(SPEC, 'folderUri(): string', 'folderUri(): Date'),
    /Command failed.*codegen/,
  ],
  [
    'a Kotlin parameter of another type',
    replace(`${KOTLIN}/OutfitFilesModule.kt`, 'id: String', 'id: Double'),
    /does not implement removeShare\(String, Promise\)/,
  ],
  [
    'a method missing from the glue',
    replace('ios/OutfitFinder/OutfitFilesModule.mm', ')folderUri', ')folder'),
    /\.mm does not implement folderUri/,
  ],
  [
    'a wrong selector in Swift',
    replace('ios/OutfitFinder/OutfitFileStore.swift', 'copyFile:name:', 'copyFile:to:'),
    /\.swift does not implement copyFile:name:resolve:reject:/,
  ],
  [
    'a module that iOS cannot find',
    replace('package.json', '"OutfitFilesModule"', '"Other"'),
    /codegenConfig/,
  ],
]);
