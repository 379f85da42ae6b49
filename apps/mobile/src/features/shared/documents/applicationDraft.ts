import { formDrafts, hasChanges } from '../../../data/formDrafts'

export const APPLICATION_DRAFT = 'verification'

export const hasApplicationDraft = (): boolean => hasChanges(formDrafts.read(APPLICATION_DRAFT, {}))
