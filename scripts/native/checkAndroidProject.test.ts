import { checkAndroidProject } from './checkAndroidProject.ts';
import { GRADLE, KOTLIN, MANIFEST, remove, replace, testCheck } from './testing/testCheck.ts';

testCheck(checkAndroidProject, [
  ['a missing activity', remove(`${KOTLIN}/ShareActivity.kt`), /class .ShareActivity/],
  ['a launch mode that cancels purchases', replace(MANIFEST, 'singleTop', 'singleTask'), /must be singleTop/],
  ['no filter for shared pictures', replace(MANIFEST, 'image/*', 'video/*'), /shares of image/],
  ['a permission that Google Play forbids', replace(MANIFEST, 'CAMERA', 'READ_MEDIA_IMAGES'), /nothing else/],
  ['backups', replace(MANIFEST, 'allowBackup="false"', 'allowBackup="true"'), /Backups/],
  [
    'no http:// in the web view',
    replace(MANIFEST, 'CleartextTraffic="true"', 'CleartextTraffic="false"'),
    /refuse http/,
  ],
  ['a server without TLS', replace('src/utils/api/config.ts', 'https:', 'http:'), /must be https/],
  ['a missing drawable', remove('android/app/src/main/res/drawable/icon_mark.xml'), /drawable\/icon_mark/],
  ['a missing string', replace(`${KOTLIN}/ShareActivity.kt`, 'share_failed', 'other'), /string\/other/],
  ['no fonts', remove('assets/fonts'), /holds no fonts/],
  [
    'a release signed with the debug key',
    replace(GRADLE, 'signingConfigs.release', 'signingConfigs.debug'),
    /debug key/,
  ],
]);
