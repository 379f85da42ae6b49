import { photo } from '@cargo/server/testing'
import { expect, test } from './support'

for (const hearsOfIt of [true, false]) {
  test(`photos replaced during an approval that the app ${hearsOfIt ? 'hears of' : 'misses'} are kept`, async ({
    market,
    phoneOf,
  }) => {
    const provider = await market.pendingProvider()
    const driver = await phoneOf(provider, { path: 'verification' })
    await driver.tab('Documents').click()
    await driver.button('Remove: Vehicle photos').click()
    const chooser = driver.page.waitForEvent('filechooser')
    await driver.button('Add: Vehicle photos').click()
    await (await chooser).setFiles({ name: 'van.png', mimeType: 'image/png', buffer: await photo() })
    await expect(driver.button('View: Vehicle photos')).toBeVisible()

    const pending = await provider.api.getProfile()
    if (!hearsOfIt) await driver.context.route(/\/provider$/, (route) => route.fulfill({ json: pending }))
    await (await market.moderator()).api.approveProvider({ params: { userId: provider.id } })
    if (hearsOfIt) await expect(driver.text('Your earlier documents are approved')).toBeVisible()
    await driver.button(hearsOfIt ? 'Send for review' : 'Send again').click()
    const question = driver.page.getByRole('dialog')
    await expect(question).toContainText(hearsOfIt ? 'This needs moderation again' : 'You have just been approved')
    expect(await provider.api.getProfile()).toMatchObject({ status: 'approved', documents: provider.documents })

    await question.getByRole('button', { name: 'Send for review' }).click()
    await expect(driver.text('Sent for review')).toBeVisible()
    const { status, documents } = await provider.api.getProfile()
    const added = documents.filter(({ id }) => !provider.documents.some((old) => old.id === id))
    expect({ status, added }).toMatchObject({ status: 'pending', added: [{ type: 'vehiclePhoto' }] })
  })
}
