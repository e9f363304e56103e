import { symlinkSync } from 'node:fs';
import { checkAutolinking } from './checkAutolinking.ts';
import { project } from './testing/copyCheckout.ts';
import { testCheck } from './testing/testCheck.ts';

function unlinkKeychain(copy) {
  const config = { dependencies: { 'react-native-keychain': { platforms: { android: null } } } };
  copy.write('react-native.config.cjs', `module.exports = ${JSON.stringify(config)};`);
}

// The installed packages are shared, so the copy gets a node_modules of its own before one is changed.
function undoResizerPatch(copy) {
  const podspec = 'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec';
  copy.remove('node_modules');
  copy.write(podspec, project.read(podspec).replace('ImageIO', 'AssetsLibrary'));
  const siblings = project.find('node_modules/@bam.tech/*/*').filter((file) => file !== podspec);
  const packages = project.find('node_modules/*').filter((folder) => !folder.endsWith('@bam.tech'));
  for (const path of [...siblings, ...packages]) symlinkSync(project.path(path), copy.path(path));
}

testCheck(checkAutolinking, [
  ['a library that is not linked', unlinkKeychain, /react-native-keychain is not linked on android/],
  ['the resizer without its patch', undoResizerPatch, /links AssetsLibrary/],
]);
