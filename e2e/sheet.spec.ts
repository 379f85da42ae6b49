import { expect, test } from './support'

test('the sheet follows a finger, keeps its main action in view, and is a side panel on a wide window', async ({
  market,
  phoneOf,
}) => {
  const { client, order } = await market.job()
  const phone = await phoneOf(client, { path: `orders/${order.id}`, hasTouch: true })
  const handle = phone.button(/^Show (more|less)$/)
  const screen = await phone.context.newCDPSession(phone.page)
  async function dragTo(y) {
    await handle.hover()
    const box = await handle.boundingBox()
    const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints })
    await touch('touchStart', { x: 180, y: box.y + 10 })
    for (const share of [0.25, 0.5, 0.75, 1]) await touch('touchMove', { x: 180, y: box.y + (y - box.y) * share })
    await touch('touchEnd')
  }

  await expect(phone.text(order.description)).not.toBeInViewport()
  await dragTo(20)
  await expect(phone.text(order.description)).toBeInViewport()
  await dragTo(720)
  await expect(phone.text(order.provider.plate)).not.toBeInViewport()
  await expect(phone.button('Call')).toBeInViewport()
  await handle.click()
  await expect(phone.text(order.description)).toBeInViewport()

  await phone.page.setViewportSize({ width: 1200, height: 800 })
  await expect(handle).toBeHidden()
  await expect(phone.text(order.description)).toBeInViewport()
})
