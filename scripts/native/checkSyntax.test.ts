import { checkSyntax } from './checkSyntax.ts';
import { INFO_PLIST, KOTLIN, MANIFEST, replace, testCheck } from './testing/testCheck.ts';

testCheck(checkSyntax, [
  [
    'Swift without a closing brace',
    replace('ios/Shared/ShareInbox.swift', /}\n$/, ''),
    /ShareInbox.swift: syntax/,
  ],
  [
    'Kotlin without a closing bracket',
    replace(`${KOTLIN}/ShareActivity.kt`, 'finish()', 'finish('),
    /ShareActivity.kt: syntax/,
  ],
  ['an unclosed tag in the manifest', replace(MANIFEST, '</activity>', ''), /AndroidManifest.xml: line/],
  ['a plist value without a key', replace(INFO_PLIST, '<key>CFBundleName</key>', ''), /Info.plist: /],
  [
    'an asset catalogue that is not JSON',
    replace('ios/Shared/Brand.xcassets/Contents.json', '{', ''),
    /Contents.json: /,
  ],
]);
