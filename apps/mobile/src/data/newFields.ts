const NO_DIRECTIONS = { note: '', contactName: '', contactPhone: '' }

/** What replies have gained since format 2, under a field that marks each kind of object. */
const NEW_FIELDS: Record<string, object> = {
  viewer: { completedByModerator: false, helpCalls: [], offShift: false, hasLink: false, unseen: false },
  deleted: { suspended: false },
  address: NO_DIRECTIONS,
  total: { toConfirm: 0, disputed: 0, lapsed: 0 },
  answer: { earlierAnswer: null },
  at: { late: false, addedAt: null },
  rejectReason: { earlierRejectReason: null },
  etaSource: { noRoadFits: false },
  uploadedAt: { sentFor: null },
}

/** Gives a reply that an earlier release kept the shape that today's screens expect. */
export function withNewFields(data: unknown): unknown {
  if (Array.isArray(data)) return data.map(withNewFields)
  if (typeof data !== 'object' || data === null) return data
  const own = Object.entries(data).map(([name, value]) => [name, withNewFields(value)] as const)
  return Object.assign({}, ...own.map(([name]) => NEW_FIELDS[name]), Object.fromEntries(own))
}
