import { ANDROID_RESIZER, checkResizer } from './checkResizer.ts';
import { project } from './testing/copyCheckout.ts';
import { testCheck } from './testing/testCheck.ts';

// The installed packages are shared, so the copy gets a node_modules of its own.
function undoPatch(copy) {
  copy.remove('node_modules');
  copy.write(ANDROID_RESIZER, project.read(ANDROID_RESIZER).replace('opaque.eraseColor(Color.WHITE);', ''));
}

testCheck(checkResizer, [['a resizer without its patch', undoPatch, /transparent picture black/]]);
