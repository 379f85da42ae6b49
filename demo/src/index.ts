export { type Demo, type DemoOptions, startDemo } from './startDemo'
