import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkBundle, noHermes } from './checkBundle.ts';
import { copyCheckout, project } from './testing/copyCheckout.ts';

/** A tiny app bundles in a moment; `npm run check:native` bundles the real one. */
function app(t, files) {
  const copy = copyCheckout(t);
  // Metro does not follow the copy's link to node_modules unless it watches where that leads.
  const watchFolders = JSON.stringify([project.path('node_modules')]);
  copy.write(
    'metro.config.cjs',
    `${copy.read('metro.config.cjs')}\nmodule.exports.watchFolders = ${watchFolders};`,
  );
  for (const [file, source] of Object.entries(files)) copy.write(file, source);
  return copy;
}

test('passes an app whose demo code is only in a web twin', async (t) => {
  const copy = app(t, {
    'index.ts': `import './store'; // The browser's twin calls '/demo/session'.`,
    'store.ts': `console.log('phone');`,
    'store.web.ts': `fetch('/demo/session');`,
  });
  await assert.doesNotReject(checkBundle(copy, 'ios'));
});

test('fails on an import that one platform lacks', async (t) => {
  const copy = app(t, { 'index.ts': `import './store';`, 'store.ios.ts': `console.log('iOS');` });
  await assert.rejects(checkBundle(copy, 'android'), /Unable to resolve module \.\/store/);
});

test('fails on the demo schemas and on a web twin', async (t) => {
  const copy = app(t, {
    'index.ts': `import './core/api/demo.ts'; import './store.web';`,
    'core/api/demo.ts': `console.log('demo');`,
    'store.web.ts': `console.log('web');`,
  });
  await assert.rejects(checkBundle(copy, 'ios'), /holds demo code: .*core\/api\/demo\.ts, .*store\.web\.ts/);
});

test('fails on a demo route', async (t) => {
  const copy = app(t, { 'index.ts': 'fetch(`${globalThis.server}/demo/session`);' });
  await assert.rejects(checkBundle(copy, 'android'), /demo route: \/demo\/session/);
});

test('fails on code that Metro accepts and Hermes does not', { skip: noHermes }, async (t) => {
  const copy = app(t, { 'index.ts': 'console.log(/(/);' });
  await assert.rejects(checkBundle(copy, 'ios'), /hermesc.*Invalid regular expression/s);
});
