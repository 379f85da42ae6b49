import { DateTime } from 'luxon'
import { expect, test } from './support'
import { acceptOfferFrom, choice, ordersOf } from './support/ordering'

const group = (phone, name) => phone.page.getByRole('group', { name, exact: true })

test('a three-day excavator hire with overtime and one refused price change', async ({ market, phoneOf }) => {
  test.slow()
  const firstDay = DateTime.now().setZone('Asia/Almaty').plus({ days: 1 }).startOf('day')
  const setClock = (day, hour) =>
    market.pass(firstDay.plus({ days: day - 1, hours: hour, seconds: 5 }).toMillis() - market.now())
  await setClock(1, 7)
  const client = await market.client()
  const provider = await market.provider({ name: 'Deep Digs', vehicleKind: 'excavator' })
  const phone = await phoneOf(client, { path: 'new-order' })
  const driver = await phoneOf(provider)

  /** The app reads the server's clock when it starts. */
  async function at(day, hour, path) {
    await setClock(day, hour)
    const clockRead = driver.page.waitForResponse(/\/config$/)
    await driver.open(path)
    await (await clockRead).finished()
  }
  async function confirmShift(day, total) {
    await group(phone, `Shift ${day}`).getByRole('button', { name: 'Confirm' }).click()
    await expect(phone.text(`total will be ${total}`)).toBeVisible()
    await phone.button('Yes, confirm').click()
    await expect(group(phone, `Shift ${day}`)).toContainText('Confirmed')
  }

  await test.step('they agree on three shifts and an hourly rate', async () => {
    await choice(phone, 'Excavator').click()
    await expect(phone.button(/^Pickup: 12 Industrial Street/)).toBeVisible()
    await phone.field('Cargo or job').fill('Dig the footings of a house')
    await choice(phone, 'Per shift').click()
    await phone.button(/^Shifts.*more$/).click({ clickCount: 2 })
    await phone.button('Post order').click()
    await driver.button(/Industrial Street/).click()
    await driver.button('Offer your price').click()
    await driver.field(/^Your price/).fill('60 000')
    await driver.button(/^What the price includes/).click()
    await driver.page.getByRole('checkbox', { name: 'Fuel' }).click()
    await driver.field(/^Hourly rate/).fill('9000')
    await driver.button('Send offer').click()
    await acceptOfferFrom(phone, 'Deep Digs')
    await expect(phone.text('₸60,000 × 3 = ₸180,000').first()).toBeVisible()
    await driver.button('Set off').click()
    await driver.button('I have arrived').click()
    await expect(phone.text('Your provider has arrived')).toBeVisible()
    await driver.button('Start working').click()
    await expect(driver.button('Start shift 1')).toBeVisible()
  })
  const [order] = await ordersOf(client)
  const [job, sheet] = [`orders/${order.id}`, `orders/${order.id}/shifts`]

  await test.step('day 1 runs on the clock, two hours over', async () => {
    await at(1, 8, sheet)
    await driver.button('Start shift 1').click()
    await expect(driver.button('Break')).toBeVisible()
    await at(1, 12, sheet)
    await driver.button('Break').click()
    await expect(phone.text('On a break')).toBeVisible()
    await at(1, 13, sheet)
    await driver.button('Resume').click()
    await expect(driver.button('Break')).toBeVisible()
    await at(1, 19, sheet)
    await driver.button('End shift').click()
    await driver.button('Send hours').click()
    await phone.button(/^Shift sheet.*To be confirmed/).click()
    await expect(group(phone, 'Shift 1')).toContainText(/Worked10\shOvertime2\shOnce confirmed\+₸18,000/)
    await confirmShift(1, '₸198,000')
    await expect(driver.text('₸198,000')).toBeVisible()
  })

  await test.step('a higher price is refused, and the total stays', async () => {
    await at(2, 19, job)
    await driver.button('Propose a change').click()
    await driver.field('New price per shift').fill('75 000')
    await driver.field('Reason').fill('The ground is rockier than I thought')
    await driver.button('Send proposal').click()
    await phone.open()
    await phone.button(/Change to answer/).click()
    await expect(group(phone, 'Total: from ₸198,000 to ₸243,000')).toBeInViewport()
    await phone.button('Refuse').click()
    await expect(driver.text(/^Refused$/)).toBeVisible()
    expect((await provider.read(order)).bill.total).toBe(198_000)
  })

  await test.step('day 2 is typed in, disputed and corrected', async () => {
    await driver.button(/^Shift sheet/).click()
    await driver.button('Type in shift 2').click()
    await driver.field('Start').fill('8')
    await driver.field('End').fill('1800')
    await driver.button('Save').click()
    await phone.button(/^Shift sheet.*To be confirmed/).click()
    await phone.button('Dispute').click()
    await phone.field('What is wrong?').fill('Lunch took an hour and a half')
    await phone.button('Send back').click()
    await expect(driver.text('Lunch took an hour and a half')).toBeVisible()
    expect(await provider.read(order)).toMatchObject({ shiftsToConfirm: 0, shiftsToCorrect: 1 })
    await driver.button('Correct times').click()
    await driver.button('Add a break').click()
    await driver.field('From').fill('12.00')
    await driver.field('To').fill('1130')
    await driver.button('Save').click()
    await expect(driver.text('Start, breaks and end must follow one another')).toBeVisible()
    await driver.field('To').fill('1:30 pm')
    await driver.button('Save').click()
    await expect(group(phone, 'Shift 2')).toContainText('Worked8 h 30 min')
    await confirmShift(2, '₸202,500')
  })

  await test.step('day 3 is confirmed after the job is completed', async () => {
    await at(3, 8, job)
    await driver.button('Start shift 3').click()
    await expect(driver.button('End shift')).toBeVisible()
    await at(3, 17, job)
    await driver.button('End shift').click()
    await driver.button('Send hours').click()
    await expect(driver.button('End shift')).toHaveCount(0)
    await driver.button('Complete job').click()
    await driver.button('Yes, it is done').click()
    const due = driver.text('Collect from the client').locator('..')
    await expect(due).toContainText(/₸202,500.*₸9,000 to be confirmed/)
    await phone.open()
    await phone.button(/Hours to confirm/).click()
    await confirmShift(3, '₸211,500')
    await expect(due).toContainText('₸211,500')
  })

  await phone.open(job)
  const moderator = await phoneOf(await market.moderator(), { path: job })
  for (const side of [phone, driver, moderator]) {
    await expect(side.text('Overtime, 3 h 30 min').locator('../..')).toContainText(
      /₸211,500.*₸60,000 × 3 = ₸180,000.*₸31,500.*fuel.*₸9,000/,
    )
    await expect(side.text('rockier than I thought').locator('..')).toContainText('Refused')
  }
  await moderator.button(/^Shift sheet/).click()
  await expect(group(moderator, 'Shift 2')).toContainText(/Confirmed.*8\sh 30\smin/)
  await phone.open(`${job}/review`)
  await expect(phone.text('₸211,500').first()).toBeVisible()
})
