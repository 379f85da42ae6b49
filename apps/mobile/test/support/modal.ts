/**
 * UIKit refuses to present a Modal while another is open or still closing. React Native does not notice,
 * and the phone freezes. So a test in which that would happen fails.
 */
const mockModals = { presented: 0, refused: 0 }

jest.mock('react-native/Libraries/Modal/Modal', () => {
  const react = require('react')
  function Modal({ visible = true, ...props }) {
    react.useLayoutEffect(() => {
      if (!visible) return
      if (mockModals.presented++ > 0) mockModals.refused++
      return () => queueMicrotask(() => mockModals.presented--)
    }, [visible])
    return visible ? react.createElement('Modal', props) : null
  }
  return { __esModule: true, default: Modal }
})

/** Throws if a Modal was refused since the last call. */
export function checkModals() {
  const { refused } = mockModals
  mockModals.refused = 0
  if (refused > 0) throw new Error('Two Modals were mounted, which freezes an iPhone')
}

afterEach(checkModals)
