import { execFile } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'

import { afterAll, beforeAll, describe, expect, test } from 'vitest'

const GROUP = 'group.app.formulaonewidget'
const WIDGETS = [
  'DriverStandings',
  'TeamStandings',
  'NextRace',
  'SessionCountdown',
]

// Prebuild writes beside the config and edits package.json, so it gets a copy.
const project = mkdtempSync(join(tmpdir(), 'prebuild-'))
const read = (path) => readFileSync(join(project, path), 'utf8')

async function run(script, ...args) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [resolve('node_modules', script), ...args],
    {
      cwd: project,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  )
  return stdout
}

beforeAll(async () => {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'src'])
    cpSync(path, join(project, path), { recursive: true })
  symlinkSync(
    resolve('node_modules'),
    join(project, 'node_modules'),
    'junction',
  )
  await run('expo/bin/cli', 'prebuild', '--no-install', '--platform', 'all')
}, 300_000)

afterAll(() => rmSync(project, { recursive: true, force: true }))

describe('the iOS project', () => {
  test('embeds a widget extension', () => {
    const xcode = read('ios/FormulaOneWidget.xcodeproj/project.pbxproj')
    expect(xcode).toContain('com.apple.product-type.app-extension')
    expect(xcode).toContain('ExpoWidgetsTarget.appex')
    expect(xcode).toContain('app.formulaonewidget.widgets')
    expect(read('ios/ExpoWidgetsTarget/Info.plist')).toContain(
      'com.apple.widgetkit-extension',
    )
  })

  test.each([
    'FormulaOneWidget/FormulaOneWidget.entitlements',
    'FormulaOneWidget/Info.plist',
    'ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements',
    'ExpoWidgetsTarget/Info.plist',
  ])('names the app group in %s', (path) => {
    expect(read(`ios/${path}`)).toContain(`<string>${GROUP}</string>`)
  })

  test.each(WIDGETS)(
    'has %s in three sizes, with a style and a first-run message',
    (name) => {
      const swift = read(`ios/ExpoWidgetsTarget/${name}.swift`)
      expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`)
      expect(swift).toContain('[.systemSmall, .systemMedium, .systemLarge]')
      expect(swift).toContain('"style": entry.configuration.style')
      expect(swift).toContain('Text("Open the app once to load data")')
      expect(swift).toContain('entries.isEmpty ? [placeholder(in: context)]')
    },
  )
})

describe('the Android project', () => {
  const main = 'android/app/src/main'

  test.each(WIDGETS)(
    'has a resizable, configurable receiver for %s',
    (name) => {
      expect(read(`${main}/AndroidManifest.xml`)).toContain(
        `<receiver android:name=".widget.${name}"`,
      )
      expect(
        read(`${main}/java/app/formulaonewidget/widget/${name}.java`),
      ).toContain('extends RNWidgetProvider')
      const provider = read(
        `${main}/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
      )
      expect(provider).toContain('android:resizeMode="horizontal|vertical"')
      expect(provider).toContain('android:updatePeriodMillis="1800000"')
      expect(provider).toContain(
        'app.formulaonewidget.WidgetConfigurationActivity',
      )
    },
  )

  test("opens the widgets' links", () => {
    expect(read(`${main}/AndroidManifest.xml`)).toContain(
      'android:scheme="formulaonewidget"',
    )
  })
})

test('expo-widgets is linked on iOS alone', async () => {
  const linked = (platform) =>
    run('expo/bin/autolinking', 'resolve', '--json', '--platform', platform)
  expect(await linked('apple')).toContain('"packageName":"expo-widgets"')
  expect(await linked('android')).not.toContain('"packageName":"expo-widgets"')
})
