import type { Settings } from '../../../infra/settings'
import { LEGAL_FILES, LEGAL_PAGES, legalText, legalTextFaults } from '../../pages/legalFiles'
import { hasContact } from '../../pages/legalPages'
import { listLegalFolder } from '../legalTexts'
import { type Finding, fault, note, ok } from './finding'

/** The app links to these pages, and only the operator can fill them. */
export async function checkPages(settings: Settings): Promise<Finding | Finding[]> {
  const { DATA_DIR } = settings
  const findings = (await legalTextFaults(DATA_DIR)).map((text) => fault(text))
  if (!hasContact(settings)) {
    findings.push(note('there is no contact, so nobody can appeal a suspension', 'Set CONTACT_EMAIL or CONTACT_PHONE.'))
  }
  for (const page of LEGAL_PAGES) {
    if (await legalText(DATA_DIR, page, 'en')) continue
    findings.push(note(`/${page} is empty`, `Write DATA_DIR/legal/${page}.txt.`))
  }
  const unused = (await listLegalFolder(DATA_DIR)).filter((file) => !LEGAL_FILES.includes(file))
  if (unused.length > 0) {
    findings.push(note(`no page shows ${unused.join(', ')}`, `The pages read only ${LEGAL_FILES.join(', ')}.`))
  }
  return findings.length > 0 ? findings : ok('contact, terms and privacy are published')
}
