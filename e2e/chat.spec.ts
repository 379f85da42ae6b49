import { expect, test } from './support'

const bubbles = (phone) => phone.page.getByRole('log').getByRole('article')

async function write(phone, text) {
  await phone.field('Message').fill(text)
  await phone.button('Send').click()
}

async function stored(person, { id }) {
  const { items } = await person.api.listMessages({ params: { id } })
  return items.map(({ text }) => text)
}

test('messages written offline survive a reload, and go once and in order', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job()
  const phone = await phoneOf(client, { path: `orders/${order.id}/chat` })
  await expect(phone.text('No messages yet')).toBeVisible()

  await phone.goOffline()
  await write(phone, 'Use the north gate')
  await write(phone, 'The code is 4412')
  await phone.field('Message').fill('Half a thou')
  await provider.say(order, 'Leaving the depot')
  await phone.page.reload()
  await expect(phone.text('Waiting for signal')).toHaveCount(2)
  await expect(phone.field('Message')).toHaveValue('Half a thou')

  await phone.loseNextReply('POST', /\/messages$/)
  await phone.goOnline()
  await expect(phone.text(/Waiting for signal|Sending/)).toHaveCount(0)
  // The list is drawn from the bottom up.
  await expect(bubbles(phone)).toHaveText([/The code is 4412/, /Use the north gate/, /Leaving the depot/])
  expect(await stored(provider, order)).toEqual(['Leaving the depot', 'Use the north gate', 'The code is 4412'])
})

test('a message arrives live, and counts as unread until the chat is opened', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job()
  const customer = await phoneOf(client, { path: `orders/${order.id}` })
  const driver = await phoneOf(provider, { path: `orders/${order.id}/chat` })
  await driver.button('I have arrived').click()

  await customer.button('Chat, 1 new message').click()
  await expect(bubbles(customer)).toHaveText([/I have arrived/])
  await write(customer, '<i>Coming</i>')
  await expect(bubbles(driver)).toHaveText([/<i>Coming<\/i>/, /I have arrived/])

  await customer.page.goBack()
  await expect(customer.button('Chat')).toBeVisible()
})

test('a long chat loads its earlier messages on scrolling, sending scrolls back, and an overlong message stays in its field', async ({
  market,
  phoneOf,
}) => {
  const { client, provider, order } = await market.job()
  for (let number = 1; number <= 60; number++) await (number % 2 ? client : provider).say(order, `Note ${number}.`)
  const phone = await phoneOf(client, { path: `orders/${order.id}/chat` })
  await phone.text('Note 60.').last().hover()
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1500)
    await expect(phone.text('Note 1.')).toBeInViewport({ timeout: 500 })
  }).toPass()
  await write(phone, 'Written from the top')
  await expect(phone.text('Written from the top')).toBeInViewport()

  await write(phone, 'x'.repeat(2001))
  await expect(phone.text('Keep it to 2000 characters')).toBeVisible()
  await expect(phone.field('Message')).toHaveValue('x'.repeat(2001))
})
