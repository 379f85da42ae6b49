import { i18n } from '../../../i18n'

/** A name is empty once a moderator has removed it, and for a client who was met only through an open order. */
export const nameOf = ({ name, deleted }: { name: string; deleted?: boolean }): string =>
  deleted ? i18n.t('common.deletedUser') : name || i18n.t('common.unnamedUser')
