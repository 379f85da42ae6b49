import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { addLegalTexts, readLegalTexts } from '../../src/crossCutting/operations/legalTexts'
import { legalFolder, legalText, legalTextFaults } from '../../src/crossCutting/pages/legalFiles'
import { newFolder } from './places'

test.each([
  ['Windows-1251', Buffer.from('d3f1ebeee2e8ff', 'hex')],
  ['unmarked UTF-16', Buffer.from('Наши условия', 'utf16le')],
])('terms in %s stay unpublished after a restore', async (_, bytes) => {
  const [original, restored] = [await newFolder(), await newFolder()]
  await mkdir(legalFolder(original), { recursive: true })
  await writeFile(join(legalFolder(original), 'terms.txt'), bytes)
  await addLegalTexts(restored, JSON.parse(JSON.stringify(await readLegalTexts(original))))
  expect(await legalText(restored, 'terms', 'ru')).toBeUndefined()
  expect(await legalTextFaults(restored)).toEqual([expect.stringContaining('terms.txt is not published')])
})
