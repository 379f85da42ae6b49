import { withNewFields } from '../src/data/newFields'

test('an offer that an earlier release kept does not say that no road fits', () => {
  expect(withNewFields({ items: [{ etaSource: null }, { etaSource: null, noRoadFits: true }] })).toMatchObject({
    items: [{ noRoadFits: false }, { noRoadFits: true }],
  })
})
