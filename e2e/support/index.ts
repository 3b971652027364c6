export { cutApi, restoreApi, screenshot } from './browser'
export { continueAs } from './signIn'
export { button, see, seeNo, text } from './text'
export { startDemoWorld, startWorld, type World } from './world'
