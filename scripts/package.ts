import { assemblePackage } from './lib/assemble'
import { main, run } from './lib/run'

const FOLDER = './dist/package'

main(async () => {
  await assemblePackage(FOLDER)
  await run('npm', [
    'pack',
    FOLDER,
    '--pack-destination=dist',
    '--loglevel=warn',
  ])
  console.log('The package is in dist/. Install it with: npm install FILE')
})
