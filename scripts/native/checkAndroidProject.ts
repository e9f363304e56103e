import assert from 'node:assert/strict';
import { XMLParser } from 'fast-xml-parser';
import { captures } from './captures.ts';
import type { Checkout } from './Checkout.ts';

const MAIN = 'android/app/src/main';
const CONFIG = 'src/utils/api/config.ts';
const GRADLE = 'android/app/build.gradle';

type Named = { name: string };
type IntentFilter = { action: Named[]; data?: { mimeType: string }[] };
type Activity = Named & { launchMode?: string; exported?: string; 'intent-filter'?: IntentFilter[] };
type Manifest = {
  'uses-permission': Named[];
  application: Named & { allowBackup?: string; usesCleartextTraffic?: string; activity: Activity[] };
};

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => ['uses-permission', 'activity', 'intent-filter', 'action', 'data'].includes(tag),
});

const filterFor = (activity: Activity, action: string): IntentFilter | undefined =>
  activity['intent-filter']?.find((filter) =>
    filter.action.some(({ name }) => name === `android.intent.action.${action}`),
  );

function checkManifest(checkout: Checkout): void {
  const manifest: Manifest = manifestParser.parse(checkout.read(`${MAIN}/AndroidManifest.xml`)).manifest;
  const { application } = manifest;

  for (const { name } of [application, ...application.activity]) {
    const [file] = checkout.find(`${MAIN}/java/**/${name.slice(1)}.kt`);
    assert.ok(file, `The manifest names the class ${name}, which does not exist`);
  }

  const launcher = application.activity.find((activity) => filterFor(activity, 'MAIN'));
  assert.ok(
    launcher?.launchMode === 'singleTop',
    'The launcher must be singleTop: singleTask cancels purchases',
  );

  const shareTypes = application.activity
    .filter(({ exported }) => exported === 'true')
    .flatMap((activity) => filterFor(activity, 'SEND')?.data ?? [])
    .map(({ mimeType }) => mimeType);
  for (const type of ['text/plain', 'image/*']) {
    assert.ok(shareTypes.includes(type), `No exported activity takes shares of ${type}`);
  }

  assert.deepEqual(
    manifest['uses-permission'].map(({ name }) => name).sort(),
    ['android.permission.CAMERA', 'android.permission.INTERNET'],
    'The app must ask for the camera and the internet, and nothing else',
  );
  assert.ok(application.allowBackup === 'false', 'Backups would copy private photos and history');

  assert.ok(application.usesCleartextTraffic === 'true', 'The web view would refuse http:// product links');
  assert.ok(
    checkout.capture(CONFIG, /serverUrl: '(.+?)'/).startsWith('https://'),
    `serverUrl in ${CONFIG} must be https: Android would send the session token in the clear`,
  );
}

function checkResources(checkout: Checkout): void {
  const values = checkout
    .find(`${MAIN}/res/values/*.xml`)
    .map((file) => checkout.read(file))
    .join('\n');
  for (const file of checkout.find(`${MAIN}/**/*.{xml,kt}`)) {
    for (const reference of captures(checkout.read(file), /(?:["> ]@|\bR\.)([a-z]+[/.]\w+)/g)) {
      const [type, name] = reference.split(/[/.]/);
      // AppCompat's own resources start with abc_.
      const exists =
        name?.startsWith('abc_') ||
        values.includes(`<${type} name="${name}"`) ||
        checkout.find(`${MAIN}/res/${type}*/${name}.*`).length > 0;
      assert.ok(exists, `${file} uses the resource ${type}/${name}, which does not exist`);
    }
  }
}

export function checkAndroidProject(checkout: Checkout): void {
  checkManifest(checkout);
  checkResources(checkout);

  const assets = checkout.capture(GRADLE, /assets\.srcDir "(.+)"/);
  assert.ok(checkout.find(`android/app/${assets}/fonts/*.ttf`).length > 0, `${assets} holds no fonts`);

  const signing = checkout.capture(GRADLE, /buildTypes \{.*?release \{[^}]*?signingConfigs\.(\w+)/s);
  assert.ok(signing === 'release', `A release would be signed with the ${signing} key`);
}
