import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { captures } from './captures.ts';
import type { Checkout } from './Checkout.ts';

const PROJECT_FILE = 'ios/OutfitFinder.xcodeproj/project.pbxproj';

type Settings = Record<string, string | number | undefined>;

/** The fields that the checks read, of any kind of object in the project file. */
type Entry = {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  target?: string;
  files?: string[];
  buildPhases?: string[];
  dependencies?: string[];
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Settings;
};

export type XcodeTarget = {
  name: string;
  /** Paths from the checkout's root. */
  sources: string[];
  resources: string[];
  /** Names of other targets' products. */
  embedded: string[];
  dependencies: string[];
  /** A build setting, which Debug and Release must share. */
  setting: (key: string) => string;
};

export function readXcodeTargets(checkout: Checkout): { app: XcodeTarget; extension: XcodeTarget } {
  const source = checkout.read(PROJECT_FILE);
  const project = parse(source);
  const entries = project.objects as unknown as Record<string, Entry | undefined>;

  function entry(id: string | undefined): Entry {
    const found = entries[id ?? ''];
    assert.ok(found, `${PROJECT_FILE} refers to ${id}, which it does not define`);
    return found;
  }
  const all = (ids: string[] = []): Entry[] => ids.map(entry);
  // The parser accepts a dangling reference; Xcode calls the project damaged.
  all(captures(source, /\b([0-9A-F]{24})\b/g));

  const settingsOf = (owner: Entry, configuration: string): Settings | undefined =>
    all(entry(owner.buildConfigurationList).buildConfigurations).find(({ name }) => name === configuration)
      ?.buildSettings;

  function readTarget(name: string): XcodeTarget {
    const target = Object.values(entries).find(
      (each) => each?.isa === 'PBXNativeTarget' && each.name === name,
    );
    assert.ok(target, `${PROJECT_FILE} has no target ${name}`);
    const pathsIn = (phase: string): string[] =>
      all(target.buildPhases)
        .filter(({ isa }) => isa === phase)
        .flatMap(({ files }) => all(files))
        .map(({ fileRef }) => entry(fileRef).path ?? '');
    const fromRoot = (path: string): string => posix.join('ios', path);

    return {
      name,
      sources: pathsIn('PBXSourcesBuildPhase').map(fromRoot),
      resources: pathsIn('PBXResourcesBuildPhase').map(fromRoot),
      embedded: pathsIn('PBXCopyFilesBuildPhase'),
      dependencies: all(target.dependencies).map((dependency) => entry(dependency.target).name ?? ''),
      setting(key) {
        const [debug, release] = ['Debug', 'Release'].map(
          (build) => settingsOf(target, build)?.[key] ?? settingsOf(entry(project.rootObject), build)?.[key],
        );
        assert.ok(release !== undefined, `${name} does not set ${key}`);
        assert.ok(debug === release, `${name}'s ${key} is ${debug} in Debug and ${release} in Release`);
        return String(release);
      },
    };
  }

  return { app: readTarget('OutfitFinder'), extension: readTarget('ShareExtension') };
}
