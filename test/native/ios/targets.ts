import assert from 'node:assert/strict';
import {accessSync, constants, existsSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {captures, filesUnder, read, ROOT, type Check} from '../harness';
import {TARGETS} from './project';

const ASSETS = 'ios/Kithbell/Images.xcassets';
const PNG_WITHOUT_ALPHA = 2;

const [app, ...extensions] = TARGETS;
assert(app);

const plistOf = (target: typeof app) => read(`ios/${target.setting('INFOPLIST_FILE')}`);
const stringsAt = (plist: string, key: string) =>
  captures(plist, new RegExp(`<key>(?:${key})</key>\\s*(?:<array>\\s*)?<string>([^<]*)`, 'g'));
const missing = (paths: string[]) => paths.filter(path => !existsSync(join(ROOT, path)));

export const targetChecks: Check[] = [
  {
    name: 'every native source file is in its target, and every file of a target exists',
    run() {
      const sourcesIn = (folder: string) => filesUnder(`ios/${folder}`).filter(path => /\.(swift|mm?)$/.test(path));
      const shared = sourcesIn('Shared');
      for (const {name, sources, resources, scripts} of TARGETS) {
        assert.deepEqual(sources.filter(path => !shared.includes(path)).sort(), sourcesIn(name));
        assert.deepEqual(missing(resources), []);
        assert(resources.some(path => path.endsWith('PrivacyInfo.xcprivacy')), `${name} has no privacy manifest`);
        for (const script of captures(scripts, /\$SRCROOT\/(scripts\/[^"]+)/g)) {
          accessSync(join(ROOT, 'ios', script), constants.X_OK);
        }
      }
      assert.deepEqual(shared.filter(path => !app.sources.includes(path)), []);
      return `${TARGETS.length} targets`;
    },
  },
  {
    name: 'every class that a plist names is in its target',
    run() {
      for (const target of TARGETS) {
        const [named] = stringsAt(plistOf(target), 'NSExtensionPrincipalClass|UISceneDelegateClassName');
        const classes = target.sources.flatMap(path => captures(read(path), /^(?:final )?class (\w+)/gm));
        assert(classes.some(name => named === `$(PRODUCT_MODULE_NAME).${name}`), `${target.name} has no ${named}`);
      }
    },
  },
  {
    name: 'the app builds and embeds the three extensions, in one App Group',
    run() {
      assert.deepEqual(app.dependencies, extensions.map(({name}) => name));
      assert.deepEqual(app.plugIns, extensions.map(({product}) => product));
      assert.deepEqual(
        extensions.map(target => [
          ...stringsAt(plistOf(target), 'NSExtensionPointIdentifier'),
          ...captures(target.scripts, /bundle-extension\.sh" (\w+)/g),
        ]),
        [
          ['com.apple.callkit.call-directory'],
          ['com.apple.identitylookup.message-filter', 'messageFilter'],
          ['com.apple.Safari.web-extension', 'safari'],
        ],
      );

      const [entitlements] = captures(read('ios/Kithbell.xcconfig'), /CODE_SIGN_ENTITLEMENTS = (\S+)/g);
      const groups = stringsAt(read(`ios/${entitlements}`), 'com.apple.security.application-groups');
      assert.equal(groups.length, 1);
      TARGETS.forEach(target => assert.deepEqual(stringsAt(plistOf(target), 'KithbellAppGroup'), groups));

      const declared = [
        ...extensions.map(target => target.setting('PRODUCT_BUNDLE_IDENTIFIER')),
        ...stringsAt(plistOf(app), 'BGTaskSchedulerPermittedIdentifiers'),
      ];
      for (const suffix of captures(read('ios/Kithbell/Identifiers.swift'), /\(app\)(\.\w+)/g)) {
        assert(declared.includes(app.setting('PRODUCT_BUNDLE_IDENTIFIER') + suffix), `Nothing is identified by ${suffix}`);
      }
    },
  },
  {
    name: 'the icon is 1024 pixels square and opaque, and the launch screen has its assets',
    run() {
      const icon = readFileSync(join(ROOT, ASSETS, 'AppIcon.appiconset/icon.png'));
      assert.deepEqual([icon.readUInt32BE(16), icon.readUInt32BE(20), icon[25]], [1024, 1024, PNG_WITHOUT_ALPHA]);
      const images = filesUnder(ASSETS, '.json').flatMap(path =>
        captures(read(path), /"filename" ?: "([^"]+)"/g).map(name => join(dirname(path), name)),
      );
      assert.deepEqual(
        missing([
          ...images,
          `${ASSETS}/${stringsAt(plistOf(app), 'UIColorName')}.colorset`,
          `${ASSETS}/${stringsAt(plistOf(app), 'UIImageName')}.imageset`,
        ]),
        [],
      );
    },
  },
];
