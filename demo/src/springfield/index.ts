/** Springfield is a fictional sample town, for the demo and the tests alone. */
export { SPRINGFIELD_CENTRE } from './geometry'
export { installSpringfield } from './install'
export { springfieldPbf } from './toOsm'
export { springfieldAddresses } from './town'
