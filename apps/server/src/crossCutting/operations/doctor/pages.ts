import type { Settings } from '../../../infra/settings'
import { hasContact, legalTextPath } from '../../pages/legalPages'
import { type Finding, note, ok } from './finding'

/** The app links to these pages, and only the operator can fill them. */
export async function checkPages(settings: Settings): Promise<Finding | Finding[]> {
  const notes: Finding[] = []
  if (!hasContact(settings)) {
    notes.push(note('there is no contact, so nobody can appeal a suspension', 'Set CONTACT_EMAIL or CONTACT_PHONE.'))
  }
  for (const name of ['terms', 'privacy']) {
    if (!legalTextPath(settings, name, 'en')) notes.push(note(`/${name} is empty`, `Write DATA_DIR/legal/${name}.txt.`))
  }
  return notes.length > 0 ? notes : ok('contact, terms and privacy are published')
}
