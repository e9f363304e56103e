import { checkIosProject } from './checkIosProject.ts';
import { INFO_PLIST, PBXPROJ, remove, replace, testCheck } from './testing/testCheck.ts';

testCheck(checkIosProject, [
  ['a project file that does not parse', replace(PBXPROJ, 'objects = {', 'objects = ('), /Expect/i],
  [
    'a dangling reference',
    replace(PBXPROJ, /^.*isa = PBXFileReference.*SharedContent.*\n/m, ''),
    /does not define/,
  ],
  ['no http:// in the web view', replace(INFO_PLIST, 'InWebContent', 'ForMedia'), /refuse http/],
  ['a missing source file', remove('ios/Shared/ShareInbox.swift'), /ShareInbox.swift, which does not exist/],
  [
    'a source file in no target',
    (copy) => copy.write('ios/Shared/New.swift', ''),
    /leaves out ios\/Shared\/New.swift/,
  ],
  [
    'an extension that is not embedded',
    replace(PBXPROJ, /^.*Embed Foundation Extensions \*\/,\n/gm, ''),
    /does not embed/,
  ],
  [
    'an extension that is not built',
    replace(PBXPROJ, /^.*PBXTargetDependency \*\/,\n/m, ''),
    /does not build/,
  ],
  [
    'a misnamed principal class',
    replace('ios/ShareExtension/Info.plist', '.ShareViewController', '.Share'),
    /class Share,/,
  ],
  ['a missing launch colour', remove('ios/Shared/Brand.xcassets/Ground.colorset'), /asset Ground/],
  [
    'a missing icon',
    remove('ios/OutfitFinder/Images.xcassets/AppIcon.appiconset/icon.png'),
    /lacks icon.png/,
  ],
  ['an unlisted font', replace(INFO_PLIST, '<string>MaterialDesignIcons.ttf</string>', ''), /UIAppFonts/],
  [
    'a permission without its usage string',
    replace(INFO_PLIST, 'NSCameraUsage', 'Other'),
    /NSCameraUsageDescription/,
  ],
  [
    'no Sign in with Apple',
    replace('ios/OutfitFinder/OutfitFinder.entitlements', 'applesignin', 'other'),
    /Sign in with Apple/,
  ],
]);
