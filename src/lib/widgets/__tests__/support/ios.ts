import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { createContext, runInContext } from 'node:vm'

import { layout } from '../../ios/layout'
import { timelineOf } from '../../ios/timeline'
import { sizeNames } from '../../kinds'

const LIBRARY = 'node_modules/expo-widgets'

// The extension draws nothing for a view that its switch does not list.
const drawable = readFileSync(
  `${LIBRARY}/ios/Widgets/DynamicView.swift`,
  'utf8',
)

let runtime

/** Builds the JavaScript that the widget extension runs, as Xcode's build phase does. */
export function startIosRuntime() {
  execFileSync(process.execPath, [`${LIBRARY}/scripts/build-bundle.mjs`], {
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  })
  runtime = createContext()
  const bundle = `${LIBRARY}/bundle/build/ExpoWidgets.bundle`
  runInContext(readFileSync(bundle, 'utf8'), runtime)
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime)
}

function flatten(node) {
  if (!drawable.includes(`case "${node.type}":`))
    throw new Error(`A widget cannot draw ${node.type}`)
  return [node, ...[node.props.children ?? []].flat().flatMap(flatten)]
}

function modifier(node, type) {
  return node.props.modifiers?.find((each) => each.$type === type)
}

export function renderEntry({ props, date }, environment) {
  const root = runtime.__expoWidgetRender(props, {
    timestamp: date.getTime(),
    ...environment,
  })
  const nodes = flatten(root)
  const words = nodes.filter(({ type }) => type === 'TextView')
  return {
    texts: words.map((node) => node.props.text ?? '(timer)'),
    inks: words.map((node) => modifier(node, 'foregroundStyle')?.style.color),
    timer: words.find((node) => node.props.text === undefined)?.props,
    ground: modifier(root, 'containerBackground').style.color,
    band: nodes[1] && modifier(nodes[1], 'background').style.color,
    url: modifier(root, 'widgetURL')?.url,
    spoken: modifier(root, 'accessibilityLabel')?.label,
  }
}

export function renderIos(state, widget) {
  const { kind, size, now, scheme = 'light', styleName = '' } = widget
  const [entry] = timelineOf(state, kind, now, widget.clockOffset ?? 0)
  return renderEntry(entry, {
    widgetFamily: `system${sizeNames[size]}`,
    colorScheme: scheme,
    configuration: { style: styleName },
    ...widget.environment,
  })
}
