import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';

const ROOT = path.resolve(__dirname, '../..');
const MODULES = path.join(ROOT, 'node_modules');
let project;

const read = (file) => fs.readFileSync(path.resolve(project, file), 'utf8');
const allOf = (pattern, text) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'haulnote-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(MODULES, path.join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [path.join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'pipe',
  });
}, 240000);

afterAll(() => fs.rmSync(project, { recursive: true, force: true }));

describe('Android', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const resource = (name) => read(`android/app/src/main/res/${name}.xml`);
  const included = (xml) => allOf(/<include (.*?) \/>/g, xml);
  const RECORDS = 'domain="file" path="SQLite/"';
  const FILES = 'domain="file" path="files/"';

  test('with what its libraries add, it asks only for what it uses', () => {
    const libraries = Object.keys(dependencies)
      .map((name) => path.join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => fs.existsSync(file))
      .map(read);
    const named = allOf(/<uses-permission[^>]*permission\.(\w+)/g, manifest() + libraries.join(''));
    const removed = allOf(/permission\.(\w+)"[^>]*tools:node="remove"/g, manifest());

    expect([...new Set(named)].filter((name) => !removed.includes(name)).sort()).toEqual([
      'CAMERA',
      // expo-screen-capture fails at launch without it.
      'DETECT_SCREEN_CAPTURE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      // The camera needs it before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("backup is on, under the app's own rules", () => {
    expect(manifest()).toContain('android:allowBackup="true"');
    expect(manifest()).toContain('android:fullBackupContent="@xml/backup_rules"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test('the cloud gets the records, a transfer the files too, and neither SecureStore', () => {
    const [cloud, transfer] = resource('xml/data_extraction_rules').split('<device-transfer>');
    expect(included(cloud)).toEqual([RECORDS]);
    expect(included(transfer)).toEqual([RECORDS, FILES]);
    expect(included(resource('xml/backup_rules'))).toEqual([RECORDS]);
    expect(included(resource('xml-v28/backup_rules'))).toEqual([
      RECORDS,
      `${FILES} requireFlags="deviceToDeviceTransfer"`,
    ]);
  });

  test('it is upright and light', () => {
    expect(manifest()).toContain('android:screenOrientation="portrait"');
    expect(resource('values/styles')).toContain('"AppTheme" parent="Theme.AppCompat.Light');
  });
});

// On Windows, Expo generates no iOS project.
(process.platform === 'win32' ? describe.skip : describe)('iOS', () => {
  const plist = (name) => read(`ios/Haulnote/${name}`).replace(/>\s+</g, '><');

  test('it explains each permission in its own words, and asks for no other', () => {
    const info = plist('Info.plist');
    const wanted = ['Camera', 'FaceID', 'PhotoLibrary', 'PhotoLibraryAdd'];
    expect(allOf(/NS(\w+)UsageDescription/g, info).sort()).toEqual(wanted);
    expect(allOf(/NS(\w+)UsageDescription<\/key><string>Haulnote /g, info).sort()).toEqual(wanted);
  });

  test('it is light, and has the scene manifest that iOS 27 needs', () => {
    expect(plist('Info.plist')).toContain('<key>UIUserInterfaceStyle</key><string>Light</string>');
    expect(plist('Info.plist')).toContain('<key>UIApplicationSceneManifest</key>');
  });

  test('the privacy manifest gives its reasons, and declares no tracking and no data', () => {
    const privacy = plist('PrivacyInfo.xcprivacy');
    expect(
      allOf(/<string>(\w{4}\.1)</g, privacy)
        .sort()
        .join(' '),
    ).toBe('0A2A.1 35F9.1 3B52.1 85F4.1 C617.1 CA92.1 E174.1');
    expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });
});
