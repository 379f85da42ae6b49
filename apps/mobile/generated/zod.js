var __defProp = Object.defineProperty
var __export = (target, all) => {
  for (var name in all) __defProp(target, name, { get: all[name], enumerable: true })
}

// ../../node_modules/zod/v4/core/util.js
function getEnumValues(entries) {
  const all = Object.values(entries)
  const numericValues = all.filter((v) => typeof v === 'number')
  if (!numericValues.length) return all
  const values = Object.entries(entries)
    .filter(([k, _]) => numericValues.indexOf(+k) === -1)
    .map(([_, v]) => v)
  return values
}
function joinValues(array2, separator = '|') {
  return array2.map((val) => stringifyPrimitive(val)).join(separator)
}
function jsonStringifyReplacer(_, value) {
  if (typeof value === 'bigint') return value.toString()
  return value
}
function stringifyIssues(issues) {
  try {
    return JSON.stringify(issues, null, 2)
  } catch {
    const path = []
    return JSON.stringify(
      issues,
      function (key, value) {
        path.length = path.indexOf(this) + 1
        if (path.includes(value)) return '[Circular]'
        path.push(value)
        return jsonStringifyReplacer(key, value)
      },
      2,
    )
  }
}
var Cached = class {
  constructor(getter) {
    this._getter = getter
    this._value = void 0
  }
  get value() {
    const getter = this._getter
    if (getter !== void 0) {
      this._value = getter()
      this._getter = void 0
    }
    return this._value
  }
}
function cached(getter) {
  return new Cached(getter)
}
function nullish(input) {
  return input === null || input === void 0
}
function cleanRegex(source) {
  const start = source.startsWith('^') ? 1 : 0
  const end = source.endsWith('$') ? source.length - 1 : source.length
  return source.slice(start, end)
}
function floatSafeRemainder(val, step) {
  if (Math.abs(val) > 2 ** 49 && Number.isInteger(val) && Number.isInteger(step)) return val % step
  const ratio = val / step
  const roundedRatio = Math.round(ratio)
  const tolerance = 4 * Number.EPSILON * Math.max(Math.abs(ratio), 1)
  if (Math.abs(ratio - roundedRatio) < tolerance) return 0
  return ratio - roundedRatio
}
function assignProp(target, prop, value) {
  Object.defineProperty(target, prop, {
    value,
    writable: true,
    enumerable: true,
    configurable: true,
  })
}
function rawShape(def) {
  const desc = Object.getOwnPropertyDescriptor(def, 'shape')
  return desc?.get ? desc.get.raw : desc?.value
}
function sourceShape(schema) {
  return rawShape(schema._zod.def) ?? schema._zod.def.shape
}
function deferProp(target, key, getter) {
  Object.defineProperty(target, key, {
    get() {
      const value = getter()
      assignProp(this, key, value)
      return value
    },
    enumerable: true,
    configurable: true,
  })
}
function putProp(target, key, value) {
  if (key in target) assignProp(target, key, value)
  else target[key] = value
}
function mirrorShape(target, source, keys, wrap) {
  const raw = sourceShape(source)
  for (const key of keys) {
    const desc = Object.getOwnPropertyDescriptor(raw, key)
    if (!desc?.enumerable) continue
    if (desc.get) {
      deferProp(target, key, () => {
        const value = source._zod.def.shape[key]
        return wrap ? wrap(value, key) : value
      })
    } else putProp(target, key, wrap ? wrap(desc.value, key) : desc.value)
  }
}
function mirrorProps(target, source) {
  for (const key of Reflect.ownKeys(source)) {
    const desc = Object.getOwnPropertyDescriptor(source, key)
    if (!desc?.enumerable) continue
    if (desc.get) deferProp(target, key, () => source[key])
    else putProp(target, key, desc.value)
  }
}
function spreadable(obj) {
  for (const key of Reflect.ownKeys(obj)) {
    const desc = Object.getOwnPropertyDescriptor(obj, key)
    if (!desc.writable || !desc.enumerable || !desc.configurable) return false
  }
  return true
}
function mergeDefs(...defs) {
  if (defs.every(spreadable)) {
    let merged = {}
    for (const def of defs) merged = { ...merged, ...def }
    return merged
  }
  const mergedDescriptors = /* @__PURE__ */ Object.create(null)
  for (const def of defs) {
    const descriptors = Object.getOwnPropertyDescriptors(def)
    Object.assign(mergedDescriptors, descriptors)
  }
  return Object.defineProperties({}, mergedDescriptors)
}
function esc(str) {
  return JSON.stringify(str)
}
function slugify(input) {
  return input
    .toLowerCase()
    .trim()
    .replace(/[^\w\s-]/g, '')
    .replace(/[\s_-]+/g, '-')
    .replace(/^-+|-+$/g, '')
}
var captureStackTrace = 'captureStackTrace' in Error ? Error.captureStackTrace : (..._args) => {}
function isObject(data) {
  return typeof data === 'object' && data !== null && !Array.isArray(data)
}
function shadowsMember(key, optin) {
  return optin !== void 0 && key in Object.prototype
}
function keySource(input, key) {
  if (Object.hasOwn(input, key)) return input
  const value = input[key]
  const root = typeof value === 'function' && Object.getPrototypeOf(Object.getPrototypeOf(value) ?? {})
  return root && root[key] === value ? /* @__PURE__ */ Object.create(null) : input
}
var allowsEval = /* @__PURE__ */ cached(() => {
  if (globalConfig.jitless) {
    return false
  }
  if (typeof navigator !== 'undefined' && navigator?.userAgent?.includes('Cloudflare')) {
    return false
  }
  try {
    const F = Function
    new F('')
    return true
  } catch (_) {
    return false
  }
})
function isPlainObject(o) {
  if (isObject(o) === false) return false
  const ctor = o.constructor
  if (ctor === void 0) return true
  if (typeof ctor !== 'function') return true
  const prot = ctor.prototype
  if (isObject(prot) === false) return false
  if (Object.hasOwn(prot, 'isPrototypeOf') === false) {
    return false
  }
  return true
}
function shallowClone(o) {
  if (isPlainObject(o)) return { ...o }
  if (Array.isArray(o)) return [...o]
  if (o instanceof Map) return new Map(o)
  if (o instanceof Set) return new Set(o)
  return o
}
var propertyKeyTypes = /* @__PURE__ */ new Set(['string', 'number', 'symbol'])
function escapeRegex(str) {
  return str.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
}
function clone(inst, def, params) {
  const cl = new inst._zod.constr(def ?? inst._zod.def)
  if (!def || params?.parent) cl._zod.parent = inst
  return cl
}
function normalizeParams(_params) {
  const params = _params
  if (!params) return {}
  if (typeof params === 'string') return { error: (_a3, _b, _c) => params }
  if (params?.message !== void 0) {
    if (params?.error !== void 0) throw new Error('Cannot specify both `message` and `error` params')
    params.error = params.message
  }
  delete params.message
  if (typeof params.error === 'string') {
    return { ...params, error: (_a3, _b, _c) => params.error }
  }
  return params
}
function stringifyPrimitive(value) {
  if (typeof value === 'bigint') return value.toString() + 'n'
  if (typeof value === 'string') return `"${value}"`
  return `${value}`
}
function optionalKeys(shape) {
  return Object.keys(shape).filter((k) => {
    return shape[k]._zod.optin !== void 0 && shape[k]._zod.optout === 'optional'
  })
}
var NUMBER_FORMAT_RANGES = /* @__PURE__ */ (() => ({
  safeint: [Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER],
  int32: [-2147483648, 2147483647],
  uint32: [0, 4294967295],
  float32: [-34028234663852886e22, 34028234663852886e22],
  float64: [-Number.MAX_VALUE, Number.MAX_VALUE],
}))()
var BIGINT_FORMAT_RANGES = {
  int64: [/* @__PURE__ */ BigInt('-9223372036854775808'), /* @__PURE__ */ BigInt('9223372036854775807')],
  uint64: [/* @__PURE__ */ BigInt(0), /* @__PURE__ */ BigInt('18446744073709551615')],
}
function pick(schema, mask) {
  const currDef = schema._zod.def
  const checks = currDef.checks
  const hasChecks = checks && checks.length > 0
  if (hasChecks) {
    throw new Error('.pick() cannot be used on object schemas containing refinements')
  }
  const newShape = {}
  mirrorShape(newShape, schema, maskedKeys(schema, mask))
  return clone(schema, mergeDefs(currDef, { shape: newShape, checks: [] }))
}
function maskedKeys(schema, mask) {
  const raw = sourceShape(schema)
  const keys = []
  for (const key of Reflect.ownKeys(mask)) {
    if (!Object.getOwnPropertyDescriptor(raw, key)?.enumerable) {
      throw new Error(`Unrecognized key: "${String(key)}"`)
    }
    if (mask[key]) keys.push(key)
  }
  return keys
}
function omit(schema, mask) {
  const currDef = schema._zod.def
  const checks = currDef.checks
  const hasChecks = checks && checks.length > 0
  if (hasChecks) {
    throw new Error('.omit() cannot be used on object schemas containing refinements')
  }
  const omitted = new Set(maskedKeys(schema, mask))
  const newShape = {}
  mirrorShape(
    newShape,
    schema,
    Reflect.ownKeys(sourceShape(schema)).filter((key) => !omitted.has(key)),
  )
  return clone(schema, mergeDefs(currDef, { shape: newShape, checks: [] }))
}
function extend(schema, shape) {
  if (!isPlainObject(shape)) {
    throw new Error('Invalid input to extend: expected a plain object')
  }
  const checks = schema._zod.def.checks
  const hasChecks = checks && checks.length > 0
  if (hasChecks) {
    const existingShape = sourceShape(schema)
    for (const key of Reflect.ownKeys(shape)) {
      if (Object.getOwnPropertyDescriptor(existingShape, key) !== void 0) {
        throw new Error('Cannot overwrite keys on object schemas containing refinements. Use `.safeExtend()` instead.')
      }
    }
  }
  return clone(schema, mergeDefs(schema._zod.def, { shape: extended(schema, shape) }))
}
function extended(schema, shape) {
  const newShape = {}
  mirrorShape(newShape, schema, Reflect.ownKeys(sourceShape(schema)))
  mirrorProps(newShape, shape)
  return newShape
}
function safeExtend(schema, shape) {
  if (!isPlainObject(shape)) {
    throw new Error('Invalid input to safeExtend: expected a plain object')
  }
  return clone(schema, mergeDefs(schema._zod.def, { shape: extended(schema, shape) }))
}
function merge(a, b) {
  if (!b?._zod?.def) {
    throw new Error('Invalid input to merge: expected an object schema. To merge a plain shape, use `.extend()`.')
  }
  if (a._zod.def.checks?.length) {
    throw new Error('.merge() cannot be used on object schemas containing refinements. Use .safeExtend() instead.')
  }
  const newShape = {}
  mirrorShape(newShape, a, Reflect.ownKeys(sourceShape(a)))
  mirrorShape(newShape, b, Reflect.ownKeys(sourceShape(b)))
  const def = mergeDefs(a._zod.def, {
    shape: newShape,
    get catchall() {
      return b._zod.def.catchall
    },
    checks: b._zod.def.checks ?? [],
  })
  return clone(a, def)
}
function partial(Class, schema, mask, name = 'partial') {
  const currDef = schema._zod.def
  const checks = currDef.checks
  const hasChecks = checks && checks.length > 0
  if (hasChecks) {
    throw new Error(`.${name}() cannot be used on object schemas containing refinements`)
  }
  const selected = mask ? new Set(maskedKeys(schema, mask)) : void 0
  const newShape = {}
  mirrorShape(
    newShape,
    schema,
    Reflect.ownKeys(sourceShape(schema)),
    Class &&
      ((value, key) => (selected && !selected.has(key) ? value : new Class({ type: 'optional', innerType: value }))),
  )
  return clone(schema, mergeDefs(schema._zod.def, { shape: newShape, checks: [] }))
}
function required(Class, schema, mask) {
  const selected = mask ? new Set(maskedKeys(schema, mask)) : void 0
  const newShape = {}
  mirrorShape(newShape, schema, Reflect.ownKeys(sourceShape(schema)), (value, key) =>
    // overwrite with non-optional
    selected && !selected.has(key) ? value : new Class({ type: 'nonoptional', innerType: value }),
  )
  return clone(schema, mergeDefs(schema._zod.def, { shape: newShape }))
}
function aborted(x, startIndex = 0) {
  if (x.aborted === true) return true
  for (let i = startIndex; i < x.issues.length; i++) {
    if (x.issues[i]?.continue !== true) {
      return true
    }
  }
  return false
}
function explicitlyAborted(x, startIndex = 0) {
  if (x.aborted === true) return true
  for (let i = startIndex; i < x.issues.length; i++) {
    if (x.issues[i]?.continue === false) {
      return true
    }
  }
  return false
}
function pushPrefixed(target, path, issues) {
  var _d
  for (const iss of issues) {
    ;(_d = iss).path ?? (_d.path = [])
    iss.path.unshift(path)
    target.push(iss)
  }
}
function unwrapMessage(message) {
  return typeof message === 'string' ? message : message?.message
}
function sizeCaps(defChecks) {
  const caps = []
  for (const ch of defChecks ?? []) {
    const d = ch._zod.def
    if (d.check === 'overwrite' || (d.check === 'custom' && !d.fn)) break
    if (!/_(length|size)$|_equals$/.test(d.check)) continue
    const max = d.maximum ?? d.length ?? d.size
    if (max >= 0) caps.push([max, ch])
  }
  return caps
}
function attachSchema(issues, start, inst) {
  for (let i = start; i < issues.length; i++) {
    const iss = issues[i]
    iss.schema ?? (iss.schema = inst)
    if (iss.path) iss.path = iss.path.slice()
  }
}
function ownPaths(issues, start) {
  for (let i = start; i < issues.length; i++) {
    const iss = issues[i]
    if (iss.path) iss.path = iss.path.slice()
  }
}
function finalizeIssue(iss, ctx, config2) {
  var _d
  const traits = iss.inst?._zod?.traits
  if (traits?.has('$ZodType')) {
    if (traits.has('$ZodCheck')) (_d = iss).schema ?? (_d.schema = iss.inst)
    else iss.schema = iss.inst
  }
  const schemaError = iss.schema !== iss.inst ? iss.schema?._zod.def?.error : void 0
  const message = iss.message
    ? iss.message
    : (unwrapMessage(iss.inst?._zod.def?.error?.(iss)) ??
      unwrapMessage(schemaError?.(iss)) ??
      unwrapMessage(ctx?.error?.(iss)) ??
      unwrapMessage(config2.customError?.(iss)) ??
      unwrapMessage(config2.localeError?.(iss)) ??
      'Invalid input')
  const full = {}
  for (const k of Object.keys(iss)) {
    if (k === 'inst' || k === 'schema' || k === 'continue' || k === 'input' || k === '__proto__') continue
    full[k] = iss[k]
  }
  full.path ?? (full.path = [])
  full.message = message
  if (ctx?.reportInput) {
    full.input = iss.input
  }
  return full
}
var highSurrogate = /[\uD800-\uDBFF]/
function codePointLength(str) {
  const units = str.length
  if (!highSurrogate.test(str)) return units
  let count = units
  for (let i = 0; i < units - 1; i++) {
    if ((str.charCodeAt(i) & 64512) === 55296 && (str.charCodeAt(i + 1) & 64512) === 56320) {
      count--
      i++
    }
  }
  return count
}
function getLengthableOrigin(input) {
  if (Array.isArray(input)) return 'array'
  if (typeof input === 'string') return 'string'
  return 'unknown'
}
function parsedType(data) {
  const t = typeof data
  switch (t) {
    case 'number': {
      return Number.isNaN(data) ? 'nan' : 'number'
    }
    case 'object': {
      if (data === null) {
        return 'null'
      }
      if (Array.isArray(data)) {
        return 'array'
      }
      const obj = data
      if (obj && Object.getPrototypeOf(obj) !== Object.prototype && 'constructor' in obj && obj.constructor) {
        return obj.constructor.name
      }
    }
  }
  return t
}
function issue(...args) {
  const [iss, input, inst] = args
  if (typeof iss === 'string') {
    return {
      message: iss,
      code: 'custom',
      input,
      inst,
    }
  }
  return iss.path ? { ...iss, path: [...iss.path] } : { ...iss }
}
function members(proto, table) {
  for (const key in table) {
    const desc = Object.getOwnPropertyDescriptor(table, key)
    if (desc.get) Object.defineProperty(proto, key, { ...desc, enumerable: false })
    else defineBound(proto, key, desc.value)
  }
}
function own(inst, key, value, enumerable = true) {
  Object.defineProperty(inst, key, { configurable: true, writable: true, enumerable, value })
  return value
}
function hide(inst, key, value) {
  return own(inst, key, value, false)
}
// @__NO_SIDE_EFFECTS__
function derived(computes, table) {
  for (const key in computes) {
    const compute = computes[key]
    Object.defineProperty(table, key, {
      configurable: true,
      enumerable: true,
      get() {
        return own(this, key, compute(this))
      },
      set(value) {
        own(this, key, value)
      },
    })
  }
  return table
}
function defineBound(proto, key, fn) {
  Object.defineProperty(proto, key, {
    configurable: true,
    get() {
      return this == null ? fn : own(this, key, fn.bind(this))
    },
    set(value) {
      own(this, key, value)
    },
  })
}
function claim(inst, sentinel) {
  const proto = Object.getPrototypeOf(inst)
  return sentinel in proto ? void 0 : proto
}
var installing
var broke = false
var breaker = {
  configurable: true,
  get() {
    broke = true
    return void 0
  },
}
function defineLazyInternal(inst, key, compute) {
  const proto = Object.getPrototypeOf(inst._zod)
  if (key in proto && installing !== inst._zod) {
    installing = void 0
    return
  }
  installing = inst._zod
  Object.defineProperty(proto, key, {
    configurable: true,
    get() {
      Object.defineProperty(this, key, breaker)
      const outer = broke
      broke = false
      try {
        const value = compute(this)
        if (broke) delete this[key]
        else Object.defineProperty(this, key, { configurable: true, writable: true, value })
        broke = broke || outer
        return value
      } catch (err) {
        delete this[key]
        broke = broke || outer
        throw err
      }
    },
    set(value) {
      Object.defineProperty(this, key, { configurable: true, writable: true, value })
    },
  })
}
function installLazyProp(inst, key, make, enumerable) {
  const proto = claim(inst, key)
  if (!proto) return
  Object.defineProperty(proto, key, {
    configurable: true,
    get() {
      const desc = { configurable: true, writable: true, enumerable, value: void 0 }
      Object.defineProperty(this, key, desc)
      desc.value = make(this)
      Object.defineProperty(this, key, desc)
      return desc.value
    },
    set(value) {
      Object.defineProperty(this, key, { configurable: true, writable: true, enumerable, value })
    },
  })
}
var CONSTANT_CATCH = '~constantCatch'
function constantCatch(value) {
  const fn = () => shallowClone(value)
  fn[CONSTANT_CATCH] = true
  return fn
}
var CONSTANT_DEFAULT = '~constantDefault'
var DEFAULT_FN = '~defaultFn'
function defaultDef(type, innerType, value) {
  const get = typeof value === 'function' ? () => value() : () => shallowClone(value)
  if (Object(value) !== value) get[CONSTANT_DEFAULT] = true
  else if (typeof value === 'function') get[DEFAULT_FN] = value
  return Object.defineProperty({ type, innerType }, 'defaultValue', { get, enumerable: true, configurable: true })
}

// ../../node_modules/zod/v4/core/core.js
var _a
var NEVER = /* @__PURE__ */ Object.freeze({
  status: 'aborted',
})
var _zodDesc = { value: void 0, enumerable: false }
var _E = 'captureStackTrace' in Error ? Error : null
function newError(Definition) {
  const E = _E
  if (E) {
    const saved = E.stackTraceLimit
    if (typeof saved === 'number') {
      try {
        E.stackTraceLimit = 0
      } catch {
        _E = null
        return new Definition()
      }
      try {
        return new Definition()
      } finally {
        E.stackTraceLimit = saved
      }
    }
  }
  return new Definition()
}
// @__NO_SIDE_EFFECTS__
function $constructor(name, initializer3, proto, params) {
  const zodProto = {}
  function Internals(def) {
    this.def = def
    this.constr = _
    this.traits = /* @__PURE__ */ new Set()
  }
  Internals.prototype = zodProto
  const protoMembers = proto
  const initialized = protoMembers && /* @__PURE__ */ new WeakSet()
  function init(inst, def) {
    if (!inst._zod) {
      _zodDesc.value = new Internals(def)
      try {
        Object.defineProperty(inst, '_zod', _zodDesc)
      } finally {
        _zodDesc.value = void 0
      }
    } else if (inst._zod.traits.has(name)) {
      return
    }
    inst._zod.traits.add(name)
    initializer3(inst, def)
    if (initialized) {
      const own2 = Object.getPrototypeOf(inst)
      const ctorProto = inst._zod.constr.prototype
      let up = own2
      while (up && up !== ctorProto) up = Object.getPrototypeOf(up)
      const target = up ?? own2
      if (!initialized.has(target)) {
        initialized.add(target)
        members(target, protoMembers)
      }
    }
    const proto2 = _.prototype
    for (const k in proto2) {
      if (!Object.hasOwn(proto2, k)) continue
      if (!(k in inst)) {
        inst[k] = proto2[k].bind(inst)
      }
    }
  }
  let Definition
  if (params?.Parent) {
    Definition = class extends params.Parent {}
    Object.defineProperty(Definition, 'name', { value: name })
  }
  function _(def) {
    const inst = params?.Parent ? newError(Definition) : this
    init(inst, def)
    const zod = inst._zod
    if (zod.run === void 0 && zod.parse !== void 0) zod.run = zod.parse
    const deferred = zod.deferred
    if (deferred) {
      for (const fn of deferred) {
        fn()
      }
      zod.deferred = void 0
    }
    const pp = globalThis.__zod_globalConfig?.postProcessor
    if (pp) pp(inst)
    return inst
  }
  Object.defineProperty(_, 'init', { value: init })
  Object.defineProperty(_, Symbol.hasInstance, {
    value: (inst) => {
      if (params?.Parent && inst instanceof params.Parent) return true
      return inst?._zod?.traits?.has(name)
    },
  })
  Object.defineProperty(_, 'name', { value: name })
  return _
}
var $ZodAsyncError = class extends Error {
  // `dropped` is the promise nobody will await, so its rejection can't go unhandled
  constructor(dropped) {
    super(`Encountered Promise during synchronous parse. Use .parseAsync() instead.`)
    dropped?.catch(() => {})
  }
}
var $ZodEncodeError = class extends Error {
  constructor(name) {
    super(`Encountered unidirectional transform during encode: ${name}`)
    this.name = 'ZodEncodeError'
  }
}
;(_a = globalThis).__zod_globalConfig ?? (_a.__zod_globalConfig = {})
var globalConfig = globalThis.__zod_globalConfig
function config(newConfig) {
  if (newConfig) Object.assign(globalConfig, newConfig)
  return globalConfig
}

// ../../node_modules/zod/v4/core/errors.js
function _getMessage() {
  const internals = this._zod
  internals.message ?? (internals.message = stringifyIssues(internals.def))
  return internals.message
}
function _setMessage(value) {
  this._zod.message = value
}
var _messageDesc = {
  get: _getMessage,
  set: _setMessage,
  enumerable: true,
  configurable: true,
}
var _issuesDesc = { value: void 0, enumerable: false }
var _installedToString = /* @__PURE__ */ new WeakSet([Object.prototype, Error.prototype])
var initializer = (inst, def) => {
  inst.name = '$ZodError'
  _issuesDesc.value = def
  Object.defineProperty(inst, 'issues', _issuesDesc)
  _issuesDesc.value = void 0
  Object.defineProperty(inst, 'message', _messageDesc)
  const proto = Object.getPrototypeOf(inst)
  if (!_installedToString.has(proto)) {
    _installedToString.add(proto)
    Object.defineProperty(proto, 'toString', {
      configurable: true,
      enumerable: false,
      get() {
        const value = () => this.message
        Object.defineProperty(this, 'toString', { value, configurable: true, writable: true })
        return value
      },
      set(value) {
        Object.defineProperty(this, 'toString', { value, configurable: true, writable: true })
      },
    })
  }
}
var $ZodError = $constructor('$ZodError', initializer)
var $ZodRealError = $constructor('$ZodError', initializer, void 0, {
  Parent: Error,
})
function node(obj, key, make) {
  if (!Object.hasOwn(obj, key)) {
    if (key === '__proto__') {
      Object.defineProperty(obj, key, { value: make(), writable: true, enumerable: true, configurable: true })
    } else {
      obj[key] = make()
    }
  }
  return obj[key]
}
function flattenError(error2, mapper = (issue2) => issue2.message) {
  const fieldErrors = {}
  const formErrors = []
  for (const sub of error2.issues) {
    if (sub.path.length > 0) {
      node(fieldErrors, sub.path[0], () => []).push(mapper(sub))
    } else {
      formErrors.push(mapper(sub))
    }
  }
  return { formErrors, fieldErrors }
}
function formatError(error2, mapper = (issue2) => issue2.message) {
  const fieldErrors = { _errors: [] }
  const processError = (error3, path = []) => {
    for (const issue2 of error3.issues) {
      if (issue2.code === 'invalid_union' && issue2.errors.length) {
        issue2.errors.map((issues) => processError({ issues }, [...path, ...issue2.path]))
      } else if (issue2.code === 'invalid_key') {
        processError({ issues: issue2.issues }, [...path, ...issue2.path])
      } else if (issue2.code === 'invalid_element') {
        processError({ issues: issue2.issues }, [...path, ...issue2.path])
      } else {
        const fullpath = [...path, ...issue2.path]
        if (fullpath.length === 0) {
          fieldErrors._errors.push(mapper(issue2))
        } else {
          let curr = fieldErrors
          let i = 0
          while (i < fullpath.length) {
            const el = fullpath[i]
            const terminal = i === fullpath.length - 1
            if (el === '_errors') {
              if (terminal) curr._errors.push(mapper(issue2))
              i++
              continue
            }
            if (!Object.hasOwn(curr, el)) {
              Object.defineProperty(curr, el, {
                value: { _errors: [] },
                enumerable: true,
                writable: true,
                configurable: true,
              })
            }
            const node2 = curr[el]
            if (terminal) {
              node2._errors.push(mapper(issue2))
            }
            curr = node2
            i++
          }
        }
      }
    }
  }
  processError(error2)
  return fieldErrors
}

// ../../node_modules/zod/v4/core/parse.js
function finalizeParams(callee, params) {
  return { callee: params?.callee ?? callee, Err: params?.Err }
}
var _parse = (_Err) => {
  const fn = (schema, value, _ctx, _params) => {
    const ctx = _ctx ? { ..._ctx, async: false } : { async: false }
    const result = schema._zod.run({ value, issues: [] }, ctx)
    if (result instanceof Promise) {
      throw new $ZodAsyncError(result)
    }
    if (result.issues.length) {
      const e = new (_params?.Err ?? _Err)(result.issues.map((iss) => finalizeIssue(iss, ctx, config())))
      captureStackTrace(e, _params?.callee ?? fn)
      throw e
    }
    return result.value
  }
  return fn
}
var parse = /* @__PURE__ */ _parse($ZodRealError)
var _parseAsync = (_Err) => {
  const fn = async (schema, value, _ctx, params) => {
    const ctx = _ctx ? { ..._ctx, async: true } : { async: true }
    let result = schema._zod.run({ value, issues: [] }, ctx)
    if (result instanceof Promise) result = await result
    if (result.issues.length) {
      const e = new (params?.Err ?? _Err)(result.issues.map((iss) => finalizeIssue(iss, ctx, config())))
      captureStackTrace(e, params?.callee ?? fn)
      throw e
    }
    return result.value
  }
  return fn
}
var parseAsync = /* @__PURE__ */ _parseAsync($ZodRealError)
var _safeParse = (_Err) => (schema, value, _ctx) => {
  const ctx = _ctx ? { ..._ctx, async: false } : { async: false }
  const result = schema._zod.run({ value, issues: [] }, ctx)
  if (result instanceof Promise) {
    throw new $ZodAsyncError(result)
  }
  return result.issues.length ? failure(_Err, result.issues, ctx) : { success: true, data: result.value }
}
function failure(Err, issues, ctx) {
  let error2
  return {
    success: false,
    get error() {
      if (!error2) {
        error2 = new Err(issues.map((iss) => finalizeIssue(iss, ctx, config())))
        issues = void 0
        ctx = void 0
      }
      return error2
    },
    set error(e) {
      error2 = e
      issues = void 0
      ctx = void 0
    },
  }
}
var _safeParseAsync = (_Err) => async (schema, value, _ctx) => {
  const ctx = _ctx ? { ..._ctx, async: true } : { async: true }
  let result = schema._zod.run({ value, issues: [] }, ctx)
  if (result instanceof Promise) result = await result
  return result.issues.length ? failure(_Err, result.issues, ctx) : { success: true, data: result.value }
}
var COMPILE_INVALID = /* @__PURE__ */ Symbol.for('zod.compile.invalid')
var COMPILE_FALLBACK = /* @__PURE__ */ Symbol.for('zod.compile.fallback')
var validate = (schema, value, _ctx) => {
  const validator = schema._zod.bag.validator
  if (validator !== void 0) {
    if (validator(value) !== COMPILE_INVALID) return true
    if (validator.definite === true && _ctx === void 0) return false
  }
  return validateFallback(schema, value, _ctx)
}
function validateFallback(schema, value, _ctx) {
  const ctx = _ctx ? { ..._ctx, async: false, abortEarly: true } : { async: false, abortEarly: true }
  const fallbackRun = schema._zod.bag.fallbackRun
  let result
  if (fallbackRun) {
    ctx[COMPILE_FALLBACK] = true
    result = fallbackRun({ value, issues: [] }, ctx)
  } else {
    result = schema._zod.run({ value, issues: [] }, ctx)
  }
  if (result instanceof Promise) {
    throw new $ZodAsyncError(result)
  }
  return result.issues.length === 0
}
var validateAsync = async (schema, value, _ctx) => {
  const ctx = _ctx ? { ..._ctx, async: true, abortEarly: true } : { async: true, abortEarly: true }
  let result = schema._zod.run({ value, issues: [] }, ctx)
  if (result instanceof Promise) result = await result
  return result.issues.length === 0
}
var _encode = (_Err) => {
  const parse3 = _parse(_Err)
  const fn = (schema, value, _ctx, _params) => {
    const ctx = _ctx ? { ..._ctx, direction: 'backward' } : { direction: 'backward' }
    return parse3(schema, value, ctx, finalizeParams(fn, _params))
  }
  return fn
}
var _decode = (_Err) => {
  const parse3 = _parse(_Err)
  const fn = (schema, value, _ctx, _params) => {
    return parse3(schema, value, _ctx, finalizeParams(fn, _params))
  }
  return fn
}
var _encodeAsync = (_Err) => {
  const parseAsync3 = _parseAsync(_Err)
  const fn = async (schema, value, _ctx, _params) => {
    const ctx = _ctx ? { ..._ctx, direction: 'backward' } : { direction: 'backward' }
    return await parseAsync3(schema, value, ctx, finalizeParams(fn, _params))
  }
  return fn
}
var _decodeAsync = (_Err) => {
  const parseAsync3 = _parseAsync(_Err)
  const fn = async (schema, value, _ctx, _params) => {
    return await parseAsync3(schema, value, _ctx, finalizeParams(fn, _params))
  }
  return fn
}
var _safeEncode = (_Err) => (schema, value, _ctx) => {
  const ctx = _ctx ? { ..._ctx, direction: 'backward' } : { direction: 'backward' }
  return _safeParse(_Err)(schema, value, ctx)
}
var _safeDecode = (_Err) => (schema, value, _ctx) => {
  return _safeParse(_Err)(schema, value, _ctx)
}
var _safeEncodeAsync = (_Err) => async (schema, value, _ctx) => {
  const ctx = _ctx ? { ..._ctx, direction: 'backward' } : { direction: 'backward' }
  return _safeParseAsync(_Err)(schema, value, ctx)
}
var _safeDecodeAsync = (_Err) => async (schema, value, _ctx) => {
  return _safeParseAsync(_Err)(schema, value, _ctx)
}

// ../../node_modules/zod/v4/core/regexes.js
var cuid = /^[cC][0-9a-z]{6,}$/
var cuid2 = /^[0-9a-z]+$/
var ulid = /^[0-7][0-9A-HJKMNP-TV-Za-hjkmnp-tv-z]{25}$/
var xid = /^[0-9a-vA-V]{20}$/
var ksuid = /^[A-Za-z0-9]{27}$/
var nanoid = /^[a-zA-Z0-9_-]{21}$/
function nanoidOfLength(length) {
  return new RegExp(`^[a-zA-Z0-9_-]{${length}}$`)
}
var duration = /^P(?:(\d+W)|(?!.*W)(?=\d|T\d)(\d+Y)?(\d+M)?(\d+D)?(T(?=\d)(\d+H)?(\d+M)?(\d+([.,]\d+)?S)?)?)$/
var guid = /^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$/
var uuid = (version2) => {
  if (!version2)
    return /^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/
  return new RegExp(
    `^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-${version2}[0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12})$`,
  )
}
var email = /^(?:[A-Za-z0-9_'+-]+\.)*[A-Za-z0-9_'+-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9-]*\.)+[A-Za-z]{2,}$/
var _emoji = `^(?=[\\s\\S]*[\\p{Extended_Pictographic}\\p{Regional_Indicator}\\u20E3])[\\p{Extended_Pictographic}\\p{Emoji_Component}]+$`
function emoji() {
  return new RegExp(_emoji, 'u')
}
var ipv4 =
  /^(?:(?:25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9][0-9]|[0-9])\.){3}(?:25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9][0-9]|[0-9])$/
var ipv6 =
  /^((([0-9a-fA-F]{1,4}:){6}|:(:[0-9a-fA-F]{1,4}){0,5}:|([0-9a-fA-F]{1,4}:){1,5}:|([0-9a-fA-F]{1,4}:){1,4}:[0-9a-fA-F]{1,4}:|([0-9a-fA-F]{1,4}:){1,3}(:[0-9a-fA-F]{1,4}){1,2}:|([0-9a-fA-F]{1,4}:){1,2}(:[0-9a-fA-F]{1,4}){1,3}:|[0-9a-fA-F]{1,4}:(:[0-9a-fA-F]{1,4}){1,4}:)([0-9a-fA-F]{1,4}:[0-9a-fA-F]{1,4}|((25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9]?[0-9])\.){3}(25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9]?[0-9]))|([0-9a-fA-F]{1,4}:){1,7}:|([0-9a-fA-F]{1,4}:){1,6}:[0-9a-fA-F]{1,4}|::([0-9a-fA-F]{1,4})?)$/
var cidrv4 =
  /^((25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9][0-9]|[0-9])\.){3}(25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9][0-9]|[0-9])\/([0-9]|[1-2][0-9]|3[0-2])$/
var cidrv6 =
  /^((([0-9a-fA-F]{1,4}:){6}|:(:[0-9a-fA-F]{1,4}){0,5}:|([0-9a-fA-F]{1,4}:){1,5}:|([0-9a-fA-F]{1,4}:){1,4}:[0-9a-fA-F]{1,4}:|([0-9a-fA-F]{1,4}:){1,3}(:[0-9a-fA-F]{1,4}){1,2}:|([0-9a-fA-F]{1,4}:){1,2}(:[0-9a-fA-F]{1,4}){1,3}:|[0-9a-fA-F]{1,4}:(:[0-9a-fA-F]{1,4}){1,4}:)([0-9a-fA-F]{1,4}:[0-9a-fA-F]{1,4}|((25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9]?[0-9])\.){3}(25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9]?[0-9]))|([0-9a-fA-F]{1,4}:){1,7}:|([0-9a-fA-F]{1,4}:){1,6}:[0-9a-fA-F]{1,4}|::([0-9a-fA-F]{1,4})?)\/(12[0-8]|1[01][0-9]|[1-9]?[0-9])$/
var base64 = /^$|^(?:[0-9a-zA-Z+/]{4})*(?:(?:[0-9a-zA-Z+/]{2}==)|(?:[0-9a-zA-Z+/]{3}=))?$/
var base64url = /^(?:[A-Za-z0-9_-]{4})*(?:[A-Za-z0-9_-]{2,3})?$/
var httpProtocol = /^https?$/
var e164 = /^\+[1-9]\d{6,14}$/
var dateSource = `(?:(?:\\d\\d[2468][048]|\\d\\d[13579][26]|\\d\\d0[48]|[02468][048]00|[13579][26]00)-02-29|\\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\\d|30)|(?:02)-(?:0[1-9]|1\\d|2[0-8])))`
function anchor(source) {
  return new RegExp(`^${source}$`)
}
var date = /* @__PURE__ */ anchor(dateSource)
function timeSource(args) {
  const hhmm = `(?:[01]\\d|2[0-3]):[0-5]\\d`
  const regex =
    typeof args.precision === 'number'
      ? args.precision === -1
        ? `${hhmm}`
        : args.precision === 0
          ? `${hhmm}:[0-5]\\d`
          : `${hhmm}:[0-5]\\d\\.\\d{${args.precision}}`
      : args.seconds
        ? `${hhmm}:[0-5]\\d(?:\\.\\d+)?`
        : `${hhmm}(?::[0-5]\\d(?:\\.\\d+)?)?`
  return regex
}
function time(args) {
  return new RegExp(`^${timeSource(args)}$`)
}
function datetime(args) {
  const opts = ['Z']
  if (args.offset) opts.push(`([+-](?:[01]\\d|2[0-3]):[0-5]\\d)`)
  const qualified = `${timeSource({ precision: args.precision, seconds: true })}(?:${opts.join('|')})`
  const timeRegex = args.local ? `${qualified}|${timeSource({ precision: args.precision })}` : qualified
  return new RegExp(`^${dateSource}T(?:${timeRegex})$`)
}
var anyString = /^[\s\S]{0,}$/
var bigint = /^-?\d+n?$/
var number = /^-?\d+(?:\.\d+)?$/
var boolean = /^(?:true|false)$/i
var lowercase = /^[^A-Z]*$/
var uppercase = /^[^a-z]*$/

// ../../node_modules/zod/v4/core/checks.js
var $ZodCheck = /* @__PURE__ */ $constructor('$ZodCheck', (inst, def) => {
  var _a3
  inst._zod ?? (inst._zod = {})
  inst._zod.def = def
  ;(_a3 = inst._zod).onattach ?? (_a3.onattach = [])
})
var _whenHasLength = (payload) => {
  const val = payload.value
  return !nullish(val) && typeof val.length === 'number'
}
var numericOriginMap = {
  number: 'number',
  bigint: 'bigint',
  object: 'date',
}
var $ZodCheckLessThan = /* @__PURE__ */ $constructor('$ZodCheckLessThan', (inst, def) => {
  $ZodCheck.init(inst, def)
  const origin = numericOriginMap[typeof def.value]
  inst._zod.check = (payload) => {
    if (def.inclusive ? payload.value <= def.value : payload.value < def.value) {
      return
    }
    payload.issues.push({
      origin: numericOriginMap[typeof payload.value] ?? origin,
      code: 'too_big',
      maximum: typeof def.value === 'object' ? def.value.getTime() : def.value,
      input: payload.value,
      inclusive: def.inclusive,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckGreaterThan = /* @__PURE__ */ $constructor('$ZodCheckGreaterThan', (inst, def) => {
  $ZodCheck.init(inst, def)
  const origin = numericOriginMap[typeof def.value]
  inst._zod.check = (payload) => {
    if (def.inclusive ? payload.value >= def.value : payload.value > def.value) {
      return
    }
    payload.issues.push({
      origin: numericOriginMap[typeof payload.value] ?? origin,
      code: 'too_small',
      minimum: typeof def.value === 'object' ? def.value.getTime() : def.value,
      input: payload.value,
      inclusive: def.inclusive,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckMultipleOf = /* @__PURE__ */ $constructor('$ZodCheckMultipleOf', (inst, def) => {
  $ZodCheck.init(inst, def)
  inst._zod.check = (payload) => {
    if (typeof payload.value !== typeof def.value) throw new Error('Cannot mix number and bigint in multiple_of check.')
    const isMultiple =
      typeof payload.value === 'bigint'
        ? // `value % 0n` throws, and nothing is a multiple of zero — the number branch already fails this way via NaN
          def.value !== BigInt(0) && payload.value % def.value === BigInt(0)
        : floatSafeRemainder(payload.value, def.value) === 0
    if (isMultiple) return
    payload.issues.push({
      origin: typeof payload.value,
      code: 'not_multiple_of',
      divisor: def.value,
      input: payload.value,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckNumberFormat = /* @__PURE__ */ $constructor('$ZodCheckNumberFormat', (inst, def) => {
  $ZodCheck.init(inst, def)
  def.format = def.format || 'float64'
  const isInt = def.format?.includes('int')
  const origin = isInt ? 'int' : 'number'
  const [minimum, maximum] = NUMBER_FORMAT_RANGES[def.format]
  inst._zod.check = (payload) => {
    const input = payload.value
    if (isInt) {
      if (!Number.isInteger(input)) {
        payload.issues.push({
          expected: origin,
          format: def.format,
          code: 'invalid_type',
          continue: false,
          input,
          inst,
        })
        return
      }
      if (!Number.isSafeInteger(input)) {
        if (input > 0) {
          payload.issues.push({
            input,
            code: 'too_big',
            maximum: Number.MAX_SAFE_INTEGER,
            note: 'Integers must be within the safe integer range.',
            inst,
            origin,
            inclusive: true,
            continue: !def.abort,
          })
        } else {
          payload.issues.push({
            input,
            code: 'too_small',
            minimum: Number.MIN_SAFE_INTEGER,
            note: 'Integers must be within the safe integer range.',
            inst,
            origin,
            inclusive: true,
            continue: !def.abort,
          })
        }
        return
      }
    }
    if (input < minimum) {
      payload.issues.push({
        origin: 'number',
        input,
        code: 'too_small',
        minimum,
        inclusive: true,
        inst,
        continue: !def.abort,
      })
    }
    if (input > maximum) {
      payload.issues.push({
        origin: 'number',
        input,
        code: 'too_big',
        maximum,
        inclusive: true,
        inst,
        continue: !def.abort,
      })
    }
  }
})
var $ZodCheckMaxLength = /* @__PURE__ */ $constructor('$ZodCheckMaxLength', (inst, def) => {
  var _a3
  $ZodCheck.init(inst, def)
  ;(_a3 = inst._zod.def).when ?? (_a3.when = _whenHasLength)
  inst._zod.check = (payload) => {
    const input = payload.value
    const units = input.length
    const length = typeof input === 'string' && units > def.maximum ? codePointLength(input) : units
    if (length <= def.maximum) return
    const origin = getLengthableOrigin(input)
    payload.issues.push({
      origin,
      code: 'too_big',
      maximum: def.maximum,
      inclusive: true,
      input,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckMinLength = /* @__PURE__ */ $constructor('$ZodCheckMinLength', (inst, def) => {
  var _a3
  $ZodCheck.init(inst, def)
  ;(_a3 = inst._zod.def).when ?? (_a3.when = _whenHasLength)
  inst._zod.check = (payload) => {
    const input = payload.value
    const units = input.length
    const length =
      typeof input === 'string' && units >= def.minimum && units < def.minimum * 2 ? codePointLength(input) : units
    if (length >= def.minimum) return
    const origin = getLengthableOrigin(input)
    payload.issues.push({
      origin,
      code: 'too_small',
      minimum: def.minimum,
      inclusive: true,
      input,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckLengthEquals = /* @__PURE__ */ $constructor('$ZodCheckLengthEquals', (inst, def) => {
  var _a3
  $ZodCheck.init(inst, def)
  ;(_a3 = inst._zod.def).when ?? (_a3.when = _whenHasLength)
  inst._zod.check = (payload) => {
    const input = payload.value
    const units = input.length
    const length =
      typeof input === 'string' && units >= def.length && units <= def.length * 2 ? codePointLength(input) : units
    if (length === def.length) return
    const origin = getLengthableOrigin(input)
    const tooBig = length > def.length
    payload.issues.push({
      origin,
      ...(tooBig ? { code: 'too_big', maximum: def.length } : { code: 'too_small', minimum: def.length }),
      inclusive: true,
      exact: true,
      input: payload.value,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckStringFormat = /* @__PURE__ */ $constructor('$ZodCheckStringFormat', (inst, def) => {
  var _a3, _b
  $ZodCheck.init(inst, def)
  if (def.pattern)
    (_a3 = inst._zod).check ??
      (_a3.check = (payload) => {
        def.pattern.lastIndex = 0
        if (def.pattern.test(payload.value)) return
        payload.issues.push({
          origin: 'string',
          code: 'invalid_format',
          format: def.format,
          input: payload.value,
          ...(def.pattern ? { pattern: def.pattern.toString() } : {}),
          inst,
          continue: !def.abort,
        })
      })
  else (_b = inst._zod).check ?? (_b.check = () => {})
})
var $ZodCheckRegex = /* @__PURE__ */ $constructor('$ZodCheckRegex', (inst, def) => {
  $ZodCheckStringFormat.init(inst, def)
  inst._zod.check = (payload) => {
    def.pattern.lastIndex = 0
    if (def.pattern.test(payload.value)) return
    payload.issues.push({
      origin: 'string',
      code: 'invalid_format',
      format: 'regex',
      input: payload.value,
      pattern: def.pattern.toString(),
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckLowerCase = /* @__PURE__ */ $constructor('$ZodCheckLowerCase', (inst, def) => {
  def.pattern ?? (def.pattern = lowercase)
  $ZodCheckStringFormat.init(inst, def)
})
var $ZodCheckUpperCase = /* @__PURE__ */ $constructor('$ZodCheckUpperCase', (inst, def) => {
  def.pattern ?? (def.pattern = uppercase)
  $ZodCheckStringFormat.init(inst, def)
})
var $ZodCheckIncludes = /* @__PURE__ */ $constructor('$ZodCheckIncludes', (inst, def) => {
  $ZodCheck.init(inst, def)
  const escapedRegex = escapeRegex(def.includes)
  const pattern = new RegExp(
    typeof def.position === 'number' ? `^[\\s\\S]{${def.position},}${escapedRegex}` : escapedRegex,
  )
  def.pattern = pattern
  inst._zod.check = (payload) => {
    if (payload.value.includes(def.includes, def.position)) return
    payload.issues.push({
      origin: 'string',
      code: 'invalid_format',
      format: 'includes',
      includes: def.includes,
      input: payload.value,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckStartsWith = /* @__PURE__ */ $constructor('$ZodCheckStartsWith', (inst, def) => {
  $ZodCheck.init(inst, def)
  const pattern = new RegExp(`^${escapeRegex(def.prefix)}.*`)
  def.pattern ?? (def.pattern = pattern)
  inst._zod.check = (payload) => {
    if (payload.value.startsWith(def.prefix)) return
    payload.issues.push({
      origin: 'string',
      code: 'invalid_format',
      format: 'starts_with',
      prefix: def.prefix,
      input: payload.value,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckEndsWith = /* @__PURE__ */ $constructor('$ZodCheckEndsWith', (inst, def) => {
  $ZodCheck.init(inst, def)
  const pattern = new RegExp(`.*${escapeRegex(def.suffix)}$`)
  def.pattern ?? (def.pattern = pattern)
  inst._zod.check = (payload) => {
    if (payload.value.endsWith(def.suffix)) return
    payload.issues.push({
      origin: 'string',
      code: 'invalid_format',
      format: 'ends_with',
      suffix: def.suffix,
      input: payload.value,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodCheckOverwrite = /* @__PURE__ */ $constructor('$ZodCheckOverwrite', (inst, def) => {
  $ZodCheck.init(inst, def)
  inst._zod.check = (payload) => {
    payload.value = def.tx(payload.value)
  }
})

// ../../node_modules/zod/v4/core/doc.js
var Doc = class {
  constructor(args = [], closed = {}) {
    this.content = []
    this.indent = 0
    this.args = args
    this.closed = closed
  }
  // the compiler catches a child's throw and keeps writing into this doc, so the indent has to unwind with it
  indented(fn) {
    this.indent += 1
    try {
      fn(this)
    } finally {
      this.indent -= 1
    }
  }
  write(arg) {
    if (typeof arg === 'function') {
      arg(this, { execution: 'sync' })
      arg(this, { execution: 'async' })
      return
    }
    const content = arg
    const lines = content.split('\n').filter((x) => x)
    const minIndent = Math.min(...lines.map((x) => x.length - x.trimStart().length))
    const dedented = lines.map((x) => x.slice(minIndent)).map((x) => ' '.repeat(this.indent * 2) + x)
    for (const line of dedented) {
      this.content.push(line)
    }
  }
  compile() {
    const F = Function
    const content = this?.content ?? [``]
    const factory = new F(
      ...Object.keys(this.closed),
      `return function (${this.args.join(', ')}) {
${content.join('\n')}
};`,
    )
    return factory(...Object.values(this.closed))
  }
}

// ../../node_modules/zod/v4/core/versions.js
var version = {
  major: 4,
  minor: 7,
  patch: 3,
}

// ../../node_modules/zod/v4/core/schemas.js
var $ZodType = /* @__PURE__ */ $constructor(
  '$ZodType',
  (inst, def) => {
    inst ?? (inst = {})
    inst._zod.def = def
    inst._zod.bag = inst._zod.bag || {}
    inst._zod.version = version
    const defChecks = inst._zod.def.checks
    const checks = inst._zod.traits.has('$ZodCheck')
      ? [inst, ...(defChecks ?? [])]
      : defChecks?.length
        ? [...defChecks]
        : []
    for (const ch of checks) {
      for (const fn of ch._zod.onattach) {
        fn(inst)
      }
    }
    if (checks.length) {
      const runChecks = (payload, checks2, ctx) => {
        if (payload.memo) return payload
        let isAborted = aborted(payload)
        let asyncResult
        for (const ch of checks2) {
          if (ch._zod.def.when) {
            if (explicitlyAborted(payload) || (payload.stopped && ctx?.abortEarly)) continue
            const shouldRun = ch._zod.def.when(payload)
            if (!shouldRun) continue
          } else if (isAborted) {
            payload.stopped = true
            continue
          }
          const currLen = payload.issues.length
          const _ = ch._zod.check(payload)
          if (_ instanceof Promise) {
            if (ctx?.async === false) throw new $ZodAsyncError(_)
            _.catch(() => {})
          }
          if (asyncResult || _ instanceof Promise) {
            asyncResult = (asyncResult ?? Promise.resolve()).then(async () => {
              await _
              const nextLen = payload.issues.length
              if (nextLen === currLen) return
              attachSchema(payload.issues, currLen, inst)
              if (!isAborted) isAborted = aborted(payload, currLen)
            })
            asyncResult.catch(() => {})
          } else {
            const nextLen = payload.issues.length
            if (nextLen === currLen) continue
            attachSchema(payload.issues, currLen, inst)
            if (!isAborted) isAborted = aborted(payload, currLen)
          }
        }
        if (asyncResult) {
          return asyncResult.then(() => {
            return payload
          })
        }
        return payload
      }
      const handleCanaryResult = (canary, payload, ctx) => {
        if (aborted(canary)) return canary
        const checkResult = runChecks(payload, checks, ctx)
        if (checkResult instanceof Promise) {
          if (ctx.async === false) throw new $ZodAsyncError(checkResult)
          return checkResult.then((checkResult2) => inst._zod.parse(checkResult2, ctx))
        }
        return inst._zod.parse(checkResult, ctx)
      }
      inst._zod.run = (payload, ctx) => {
        if (ctx.skipChecks) {
          return inst._zod.parse(payload, ctx)
        }
        if (ctx.direction === 'backward') {
          const canary = inst._zod.parse({ value: payload.value, issues: [] }, { ...ctx, skipChecks: true })
          if (canary instanceof Promise) {
            return canary.then((canary2) => {
              return handleCanaryResult(canary2, payload, ctx)
            })
          }
          return handleCanaryResult(canary, payload, ctx)
        }
        const result = inst._zod.parse(payload, ctx)
        if (result instanceof Promise) {
          if (ctx.async === false) throw new $ZodAsyncError(result)
          return result.then((result2) => runChecks(result2, checks, ctx))
        }
        return runChecks(result, checks, ctx)
      }
    }
  },
  {
    // Wrappers extend this by installing a richer factory over it; reading it eagerly would defeat the laziness.
    get '~standard'() {
      return hide(this, '~standard', standardProps(this))
    },
    set '~standard'(value) {
      own(this, '~standard', value)
    },
  },
)
var toStandardResult = (r, ctx) =>
  r.issues.length ? { issues: r.issues.map((iss) => finalizeIssue(iss, ctx, config())) } : { value: r.value }
async function validateAsync2(inst, value) {
  const ctx = { async: true }
  return toStandardResult(await inst._zod.run({ value, issues: [] }, ctx), ctx)
}
function standardProps(inst) {
  return {
    validate: (value) => {
      const ctx = { async: false }
      try {
        const r = inst._zod.run({ value, issues: [] }, ctx)
        if (!(r instanceof Promise)) return toStandardResult(r, ctx)
        r.catch(() => {})
      } catch (_) {}
      return validateAsync2(inst, value)
    },
    vendor: 'zod',
    version: 1,
  }
}
var $ZodString = /* @__PURE__ */ $constructor('$ZodString', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.pattern = def.pattern ?? anyString
  inst._zod.parse = (payload, _) => {
    if (def.coerce)
      try {
        payload.value = String(payload.value)
      } catch (_2) {}
    if (typeof payload.value === 'string') return payload
    payload.issues.push({
      expected: 'string',
      code: 'invalid_type',
      input: payload.value,
      inst,
    })
    return payload
  }
})
var $ZodStringFormat = /* @__PURE__ */ $constructor('$ZodStringFormat', (inst, def) => {
  $ZodCheckStringFormat.init(inst, def)
  $ZodString.init(inst, def)
})
var $ZodGUID = /* @__PURE__ */ $constructor('$ZodGUID', (inst, def) => {
  def.pattern ?? (def.pattern = guid)
  $ZodStringFormat.init(inst, def)
})
var $ZodUUID = /* @__PURE__ */ $constructor('$ZodUUID', (inst, def) => {
  if (def.version) {
    const versionMap = {
      v1: 1,
      v2: 2,
      v3: 3,
      v4: 4,
      v5: 5,
      v6: 6,
      v7: 7,
      v8: 8,
    }
    const v = versionMap[def.version]
    if (v === void 0) throw new Error(`Invalid UUID version: "${def.version}"`)
    def.pattern ?? (def.pattern = uuid(v))
  } else def.pattern ?? (def.pattern = uuid())
  $ZodStringFormat.init(inst, def)
})
var $ZodEmail = /* @__PURE__ */ $constructor('$ZodEmail', (inst, def) => {
  def.pattern ?? (def.pattern = email)
  $ZodStringFormat.init(inst, def)
})
var URL_BAD_FORMAT = 1
var URL_UNPARSEABLE = 2
function canParseURL(input) {
  try {
    if (typeof URL !== 'undefined' && typeof URL.canParse === 'function') return URL.canParse(input)
    new URL(input)
    return true
  } catch {
    return false
  }
}
function validateURL(trimmed, def) {
  if (!('normalize' in def) && !('hostname' in def) && !('protocol' in def)) {
    return canParseURL(trimmed) || URL_UNPARSEABLE
  }
  return parseURLObject(trimmed, def)
}
var backslashInAuthority = /^[^:]*:[/\\\t\n\r]*[^/\\?#]*\\/
function parseURLObject(trimmed, def) {
  const bare = !def.normalize && def.protocol && !/^https?:\/\//i.test(trimmed)
  if (bare && def.protocol.source === httpProtocol.source) return URL_BAD_FORMAT
  if (!def.normalize && trimmed.includes('\\') && backslashInAuthority.test(trimmed)) return URL_BAD_FORMAT
  try {
    const URLStatic = URL
    const url2 = typeof URLStatic.parse === 'function' ? URLStatic.parse(trimmed) : new URL(trimmed)
    if (!url2) return URL_UNPARSEABLE
    return bare && /^https?:$/.test(url2.protocol) ? URL_BAD_FORMAT : url2
  } catch {
    return URL_UNPARSEABLE
  }
}
var asciiTabOrNewline = /[\t\n\r]/g
var hasAsciiTabOrNewline = /[\t\n\r]/
function stripTabAndNewline(value) {
  return hasAsciiTabOrNewline.test(value) ? value.replace(asciiTabOrNewline, '') : value
}
function urlHostnameOk(url2, hostname) {
  hostname.lastIndex = 0
  return hostname.test(url2.hostname)
}
function urlProtocolOk(url2, protocol) {
  protocol.lastIndex = 0
  return protocol.test(url2.protocol.endsWith(':') ? url2.protocol.slice(0, -1) : url2.protocol)
}
var $ZodURL = /* @__PURE__ */ $constructor('$ZodURL', (inst, def) => {
  $ZodStringFormat.init(inst, def)
  inst._zod.check = (payload) => {
    try {
      const trimmed = payload.value.trim()
      const url2 = validateURL(trimmed, def)
      if (url2 === URL_BAD_FORMAT) {
        payload.issues.push({
          code: 'invalid_format',
          format: 'url',
          note: 'Invalid URL format',
          input: payload.value,
          inst,
          continue: !def.abort,
        })
        return
      }
      if (url2 === URL_UNPARSEABLE) {
        payload.issues.push({
          code: 'invalid_format',
          format: 'url',
          input: payload.value,
          inst,
          continue: !def.abort,
        })
        return
      }
      if (url2 === true) {
        payload.value = stripTabAndNewline(trimmed)
        return
      }
      if (def.hostname && !urlHostnameOk(url2, def.hostname)) {
        payload.issues.push({
          code: 'invalid_format',
          format: 'url',
          note: 'Invalid hostname',
          pattern: def.hostname.source,
          input: payload.value,
          inst,
          continue: !def.abort,
        })
      }
      if (def.protocol && !urlProtocolOk(url2, def.protocol)) {
        payload.issues.push({
          code: 'invalid_format',
          format: 'url',
          note: 'Invalid protocol',
          pattern: def.protocol.source,
          input: payload.value,
          inst,
          continue: !def.abort,
        })
      }
      payload.value = def.normalize ? url2.href : stripTabAndNewline(trimmed)
      return
    } catch (_) {
      payload.issues.push({
        code: 'invalid_format',
        format: 'url',
        input: payload.value,
        inst,
        continue: !def.abort,
      })
    }
  }
})
var $ZodEmoji = /* @__PURE__ */ $constructor('$ZodEmoji', (inst, def) => {
  def.pattern ?? (def.pattern = emoji())
  $ZodStringFormat.init(inst, def)
})
var $ZodNanoID = /* @__PURE__ */ $constructor('$ZodNanoID', (inst, def) => {
  if (def.length !== void 0 && (!Number.isInteger(def.length) || def.length < 1))
    throw new Error(`Invalid nanoid length: ${def.length}`)
  def.pattern ?? (def.pattern = def.length === void 0 ? nanoid : nanoidOfLength(def.length))
  $ZodStringFormat.init(inst, def)
})
var $ZodCUID = /* @__PURE__ */ $constructor('$ZodCUID', (inst, def) => {
  def.pattern ?? (def.pattern = cuid)
  $ZodStringFormat.init(inst, def)
})
var $ZodCUID2 = /* @__PURE__ */ $constructor('$ZodCUID2', (inst, def) => {
  def.pattern ?? (def.pattern = cuid2)
  $ZodStringFormat.init(inst, def)
})
var $ZodULID = /* @__PURE__ */ $constructor('$ZodULID', (inst, def) => {
  def.pattern ?? (def.pattern = ulid)
  $ZodStringFormat.init(inst, def)
})
var $ZodXID = /* @__PURE__ */ $constructor('$ZodXID', (inst, def) => {
  def.pattern ?? (def.pattern = xid)
  $ZodStringFormat.init(inst, def)
})
var $ZodKSUID = /* @__PURE__ */ $constructor('$ZodKSUID', (inst, def) => {
  def.pattern ?? (def.pattern = ksuid)
  $ZodStringFormat.init(inst, def)
})
var $ZodISODateTime = /* @__PURE__ */ $constructor('$ZodISODateTime', (inst, def) => {
  def.pattern ?? (def.pattern = datetime(def))
  $ZodStringFormat.init(inst, def)
})
var $ZodISODate = /* @__PURE__ */ $constructor('$ZodISODate', (inst, def) => {
  def.pattern ?? (def.pattern = date)
  $ZodStringFormat.init(inst, def)
})
var $ZodISOTime = /* @__PURE__ */ $constructor('$ZodISOTime', (inst, def) => {
  def.pattern ?? (def.pattern = time(def))
  $ZodStringFormat.init(inst, def)
})
var $ZodISODuration = /* @__PURE__ */ $constructor('$ZodISODuration', (inst, def) => {
  def.pattern ?? (def.pattern = duration)
  $ZodStringFormat.init(inst, def)
})
var $ZodIPv4 = /* @__PURE__ */ $constructor('$ZodIPv4', (inst, def) => {
  def.pattern ?? (def.pattern = ipv4)
  $ZodStringFormat.init(inst, def)
})
var ipv6Alphabet = /^[0-9a-fA-F:.]+$/
function isValidIPv6(value) {
  if (!ipv6Alphabet.test(value)) return false
  return canParseURL(`http://[${value}]`)
}
var $ZodIPv6 = /* @__PURE__ */ $constructor('$ZodIPv6', (inst, def) => {
  def.pattern ?? (def.pattern = ipv6)
  $ZodStringFormat.init(inst, def)
  inst._zod.check = (payload) => {
    if (!isValidIPv6(payload.value)) {
      payload.issues.push({
        code: 'invalid_format',
        format: 'ipv6',
        input: payload.value,
        inst,
        continue: !def.abort,
      })
    }
  }
})
var $ZodCIDRv4 = /* @__PURE__ */ $constructor('$ZodCIDRv4', (inst, def) => {
  def.pattern ?? (def.pattern = cidrv4)
  $ZodStringFormat.init(inst, def)
})
function isValidCIDRv6(value) {
  const parts = value.split('/')
  if (parts.length !== 2) return false
  const [address, prefix] = parts
  if (!prefix) return false
  const prefixNum = Number(prefix)
  if (`${prefixNum}` !== prefix) return false
  if (!Number.isInteger(prefixNum) || prefixNum < 0 || prefixNum > 128) return false
  return isValidIPv6(address)
}
var $ZodCIDRv6 = /* @__PURE__ */ $constructor('$ZodCIDRv6', (inst, def) => {
  def.pattern ?? (def.pattern = cidrv6)
  $ZodStringFormat.init(inst, def)
  inst._zod.check = (payload) => {
    if (!isValidCIDRv6(payload.value)) {
      payload.issues.push({
        code: 'invalid_format',
        format: 'cidrv6',
        input: payload.value,
        inst,
        continue: !def.abort,
      })
    }
  }
})
function isValidBase64(data) {
  if (data === '') return true
  if (/\s/.test(data)) return false
  if (data.length % 4 !== 0) return false
  try {
    atob(data)
    return true
  } catch {
    return false
  }
}
var base64Charset = /^[0-9a-zA-Z+/]*={0,2}$/
var $ZodBase64 = /* @__PURE__ */ $constructor('$ZodBase64', (inst, def) => {
  def.pattern ?? (def.pattern = base64Charset)
  $ZodStringFormat.init(inst, def)
  inst._zod.check = (payload) => {
    if (isValidBase64(payload.value)) return
    payload.issues.push({
      code: 'invalid_format',
      format: 'base64',
      input: payload.value,
      inst,
      continue: !def.abort,
    })
  }
})
var base64urlCharset = /^[A-Za-z0-9_-]*$/
function isValidBase64URL(data) {
  if (!base64urlCharset.test(data)) return false
  const base642 = data.replace(/[-_]/g, (c) => (c === '-' ? '+' : '/'))
  const padded = base642.padEnd(Math.ceil(base642.length / 4) * 4, '=')
  return isValidBase64(padded)
}
var $ZodBase64URL = /* @__PURE__ */ $constructor('$ZodBase64URL', (inst, def) => {
  def.pattern ?? (def.pattern = base64urlCharset)
  $ZodStringFormat.init(inst, def)
  inst._zod.check = (payload) => {
    if (isValidBase64URL(payload.value)) return
    payload.issues.push({
      code: 'invalid_format',
      format: 'base64url',
      input: payload.value,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodE164 = /* @__PURE__ */ $constructor('$ZodE164', (inst, def) => {
  def.pattern ?? (def.pattern = e164)
  $ZodStringFormat.init(inst, def)
})
function isValidJWT(token, algorithm = null) {
  try {
    const tokensParts = token.split('.')
    if (tokensParts.length !== 3) return false
    const [header] = tokensParts
    if (!header) return false
    const parsedHeader = JSON.parse(atob(header.replace(/-/g, '+').replace(/_/g, '/')))
    if ('typ' in parsedHeader && parsedHeader?.typ !== 'JWT') return false
    if (!parsedHeader.alg) return false
    if (algorithm && (!('alg' in parsedHeader) || parsedHeader.alg !== algorithm)) return false
    return true
  } catch {
    return false
  }
}
var $ZodJWT = /* @__PURE__ */ $constructor('$ZodJWT', (inst, def) => {
  $ZodStringFormat.init(inst, def)
  inst._zod.check = (payload) => {
    if (isValidJWT(payload.value, def.alg)) return
    payload.issues.push({
      code: 'invalid_format',
      format: 'jwt',
      input: payload.value,
      inst,
      continue: !def.abort,
    })
  }
})
var $ZodNumber = /* @__PURE__ */ $constructor('$ZodNumber', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.pattern = number
  inst._zod.parse = (payload, _ctx) => {
    if (def.coerce)
      try {
        payload.value = Number(payload.value)
      } catch (_) {}
    const input = payload.value
    if (typeof input === 'number' && !Number.isNaN(input) && Number.isFinite(input)) {
      return payload
    }
    const received =
      typeof input === 'number'
        ? Number.isNaN(input)
          ? 'NaN'
          : !Number.isFinite(input)
            ? String(input)
            : void 0
        : void 0
    payload.issues.push({
      expected: 'number',
      code: 'invalid_type',
      input,
      inst,
      ...(received ? { received } : {}),
    })
    return payload
  }
})
var $ZodNumberFormat = /* @__PURE__ */ $constructor('$ZodNumberFormat', (inst, def) => {
  $ZodCheckNumberFormat.init(inst, def)
  $ZodNumber.init(inst, def)
})
var $ZodBoolean = /* @__PURE__ */ $constructor('$ZodBoolean', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.pattern = boolean
  inst._zod.parse = (payload, _ctx) => {
    if (def.coerce)
      try {
        payload.value = Boolean(payload.value)
      } catch (_) {}
    const input = payload.value
    if (typeof input === 'boolean') return payload
    payload.issues.push({
      expected: 'boolean',
      code: 'invalid_type',
      input,
      inst,
    })
    return payload
  }
})
var $ZodBigInt = /* @__PURE__ */ $constructor('$ZodBigInt', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.pattern = bigint
  inst._zod.parse = (payload, _ctx) => {
    if (def.coerce)
      try {
        payload.value = BigInt(payload.value)
      } catch (_) {}
    if (typeof payload.value === 'bigint') return payload
    payload.issues.push({
      expected: 'bigint',
      code: 'invalid_type',
      input: payload.value,
      inst,
    })
    return payload
  }
})
var $ZodUnknown = /* @__PURE__ */ $constructor('$ZodUnknown', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.parse = (payload) => payload
})
var $ZodNever = /* @__PURE__ */ $constructor('$ZodNever', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.parse = (payload, _ctx) => {
    payload.issues.push({
      expected: 'never',
      code: 'invalid_type',
      input: payload.value,
      inst,
    })
    return payload
  }
})
var $ZodDate = /* @__PURE__ */ $constructor('$ZodDate', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.parse = (payload, _ctx) => {
    if (def.coerce) {
      try {
        payload.value = new Date(payload.value)
      } catch (_err) {}
    }
    const input = payload.value
    const isDate = input instanceof Date
    const isValidDate = isDate && !Number.isNaN(input.getTime())
    if (isValidDate) return payload
    payload.issues.push({
      expected: 'date',
      code: 'invalid_type',
      input,
      ...(isDate ? { received: 'Invalid Date' } : {}),
      inst,
    })
    return payload
  }
})
function capSize(inst, size) {
  const caps = sizeCaps(inst._zod.def.checks)
  if (!caps.length) return
  const cap = Math.min(...caps.map((c) => c[0]))
  const parse3 = inst._zod.parse
  inst._zod.parse = (payload, ctx) => {
    const n = size(payload.value)
    if (n > cap && (ctx?.direction === 'backward') === !!ctx?.skipChecks) {
      for (const [max, ch] of sizeCaps(inst._zod.def.checks)) {
        if (n > max && ch._zod.def.when(payload)) {
          const start = payload.issues.length
          ch._zod.check(payload)
          payload.issues[start].continue = false
          attachSchema(payload.issues, start, inst)
          return payload
        }
      }
    }
    return parse3(payload, ctx)
  }
}
var arraySize = (input) => (Array.isArray(input) ? input.length : -1)
function handleArrayResult(result, final, index) {
  if (result.issues.length) {
    pushPrefixed(final.issues, index, result.issues)
  }
  final.value[index] = result.value
}
var $ZodArray = /* @__PURE__ */ $constructor('$ZodArray', (inst, def) => {
  $ZodType.init(inst, def)
  const memo2 = globalConfig.memoizer
  memo2?.attach(inst)
  inst._zod.parse = (payload, ctx) => {
    const input = payload.value
    if (!Array.isArray(input)) {
      payload.issues.push({
        expected: 'array',
        code: 'invalid_type',
        input,
        inst,
      })
      return payload
    }
    payload.value = memo2 ? memo2.alloc(inst, payload, Array(input.length), ctx) : Array(input.length)
    const proms = []
    const abortEarly = ctx?.abortEarly
    for (let i = 0; i < input.length; i++) {
      const item = input[i]
      const result = def.element._zod.run(
        {
          value: item,
          issues: [],
        },
        ctx,
      )
      if (result instanceof Promise) {
        proms.push(result.then((result2) => handleArrayResult(result2, payload, i)))
      } else {
        handleArrayResult(result, payload, i)
        if (abortEarly && result.issues.length !== 0 && aborted(result)) {
          payload.stopped = true
          break
        }
      }
    }
    if (proms.length) {
      return Promise.all(proms).then(() => payload)
    }
    return payload
  }
  capSize(inst, arraySize)
})
function handlePropertyResult(result, final, key, input, optin, optout) {
  const isPresent = key in input
  const isOptionalOut = optout === 'optional'
  if (!isPresent && isOptionalOut && optin === 'optional') {
    return
  }
  if (result.issues.length) {
    if (optin !== void 0 && isOptionalOut && !isPresent) {
      return
    }
    pushPrefixed(final.issues, key, result.issues)
  }
  if (!isPresent && optin === void 0) {
    if (!result.issues.length) {
      final.issues.push({
        code: 'invalid_type',
        expected: 'nonoptional',
        input: void 0,
        path: [key],
      })
    }
    return
  }
  if (result.value === void 0) {
    if (isPresent || (optin === 'defaulted' && !isOptionalOut)) {
      final.value[key] = void 0
    }
  } else {
    final.value[key] = result.value
  }
}
var NO_SYMBOL_KEYS = []
function normalizeDef(def) {
  const keys = Object.keys(def.shape)
  const ownSymbols = Object.getOwnPropertySymbols(def.shape)
  const symbolKeys = ownSymbols.length ? ownSymbols : NO_SYMBOL_KEYS
  const allKeys = symbolKeys.length ? [...keys, ...symbolKeys] : keys
  for (const k of allKeys) {
    if (!def.shape?.[k]?._zod?.traits?.has('$ZodType')) {
      throw new Error(`Invalid element at key "${String(k)}": expected a Zod schema`)
    }
  }
  const okeys = optionalKeys(def.shape)
  return {
    ...def,
    allKeys,
    symbolKeys,
    // string-only: handleCatchall matches it against `for...in`, which never yields a symbol
    keySet: new Set(keys),
    numKeys: keys.length,
    optionalKeys: new Set(okeys),
    inherited: allKeys.some((k) => k in Object.prototype),
  }
}
var normalizedDefs = /* @__PURE__ */ new WeakMap()
function normalized(def) {
  let value = normalizedDefs.get(def)
  if (!value) {
    value = normalizeDef(def)
    normalizedDefs.set(def, value)
  }
  return value
}
function handleCatchall(proms, input, payload, ctx, def, inst, abortEarly) {
  const unrecognized = []
  const keySet = def.keySet
  const _catchall = def.catchall._zod
  const t = _catchall.def.type
  const optin = _catchall.optin
  const optout = _catchall.optout
  let seen = 0
  for (const key in input) {
    if (abortEarly && payload.issues.length !== seen) {
      if (aborted(payload, seen)) {
        payload.stopped = true
        break
      }
      seen = payload.issues.length
    }
    if (keySet.has(key)) continue
    if (key === '__proto__') {
      if (t === 'never') unrecognized.push(key)
      continue
    }
    if (t === 'never') {
      unrecognized.push(key)
      continue
    }
    const r = _catchall.run({ value: input[key], issues: [] }, ctx)
    if (r instanceof Promise) {
      proms.push(r.then((r2) => handlePropertyResult(r2, payload, key, input, optin, optout)))
    } else {
      handlePropertyResult(r, payload, key, input, optin, optout)
    }
  }
  if (unrecognized.length) {
    payload.issues.push({
      code: 'unrecognized_keys',
      keys: unrecognized,
      input,
      inst,
      // Describes the shape of the input, not the validity of the parsed value, so it never aborts. The parse still fails; the schema's own checks just get to run first, and an enclosing intersection can reconcile the key against a sibling operand.
      continue: true,
    })
  }
  if (!proms.length) return payload
  return Promise.all(proms).then(() => {
    return payload
  })
}
var $ZodObject = /* @__PURE__ */ $constructor('$ZodObject', (inst, def) => {
  $ZodType.init(inst, def)
  const desc = Object.getOwnPropertyDescriptor(def, 'shape')
  const sh = desc?.get ? desc.get.raw : (def.shape ?? {})
  if (sh) {
    const get = () => {
      const newSh = { ...sh }
      Object.defineProperty(def, 'shape', { value: newSh })
      get.raw = newSh
      return newSh
    }
    get.raw = sh
    Object.defineProperty(def, 'shape', { get })
  }
  defineLazyInternal(inst, 'propValues', (zod) => {
    const shape = zod.def.shape
    const propValues = /* @__PURE__ */ Object.create(null)
    for (const key in shape) {
      const field = shape[key]._zod
      if (field.values) {
        propValues[key] = new Set(field.values)
        if (field.optin !== void 0) propValues[key].add(void 0)
      }
    }
    return propValues
  })
  const isObject2 = isObject
  const catchall = def.catchall
  let value
  const memo2 = globalConfig.memoizer
  memo2?.attach(inst)
  inst._zod.parse = (payload, ctx) => {
    value ?? (value = normalized(def))
    const input = payload.value
    if (!isObject2(input)) {
      payload.issues.push({
        expected: 'object',
        code: 'invalid_type',
        input,
        inst,
      })
      return payload
    }
    payload.value = memo2 ? memo2.alloc(inst, payload, {}, ctx) : {}
    const proms = []
    const { shape, inherited } = value
    const abortEarly = ctx?.abortEarly
    let seen = payload.issues.length
    for (const key of value.allKeys) {
      if (abortEarly && payload.issues.length !== seen) {
        if (aborted(payload, seen)) {
          payload.stopped = true
          break
        }
        seen = payload.issues.length
      }
      if (key === '__proto__') continue
      const el = shape[key]
      const optin = el._zod.optin
      const optout = el._zod.optout
      const source = inherited && shadowsMember(key, optin) ? keySource(input, key) : input
      const r = el._zod.run({ value: source[key], issues: [] }, ctx)
      if (r instanceof Promise) {
        proms.push(r.then((r2) => handlePropertyResult(r2, payload, key, source, optin, optout)))
      } else {
        handlePropertyResult(r, payload, key, source, optin, optout)
      }
    }
    if (!catchall) {
      return proms.length ? Promise.all(proms).then(() => payload) : payload
    }
    return handleCatchall(proms, input, payload, ctx, value, inst, abortEarly === true)
  }
})
function keyIssues(payload, result, key, ctx, out) {
  let stop = false
  for (const iss of result.issues) {
    if (iss.path) iss.path.unshift(key)
    else iss.path = [key]
    payload.issues.push(iss)
    if (iss.continue !== true) stop = true
  }
  if (!stop || !ctx?.abortEarly) return false
  payload.value = out
  payload.stopped = true
  return true
}
function keyMissing(payload, key, ctx, out) {
  payload.issues.push({ code: 'invalid_type', expected: 'nonoptional', input: void 0, path: [key] })
  if (ctx?.abortEarly) {
    payload.value = out
    payload.stopped = true
    return true
  }
  return false
}
var $ZodObjectJIT = /* @__PURE__ */ $constructor('$ZodObjectJIT', (inst, def) => {
  $ZodObject.init(inst, def)
  const superParse = inst._zod.parse
  const memo2 = globalConfig.memoizer
  const generateFastpass = (shape) => {
    const { allKeys, symbolKeys: syms } = normalized(def)
    const doc = new Doc(['payload', 'ctx'], {
      shape,
      inst,
      memo: memo2,
      syms,
      fail: keyIssues,
      missing: keyMissing,
      keySource,
    })
    doc.write(`const input = payload.value;`)
    doc.write(memo2 ? `const newResult = memo.alloc(inst, payload, {}, ctx);` : `const newResult = {};`)
    for (let i = 0; i < allKeys.length; i++) {
      const key = allKeys[i]
      if (key === '__proto__') continue
      const id = `key_${i}`
      const k = typeof key === 'symbol' ? `syms[${syms.indexOf(key)}]` : esc(key)
      const optin = shape[key]._zod.optin
      const fail = `${id}.issues.length && fail(payload, ${id}, ${k}, ctx, newResult)`
      const source = shadowsMember(key, optin) ? `keySource(input, ${k})` : 'input'
      doc.write(`const ${id} = shape[${k}]._zod.run({ value: ${source}[${k}], issues: [] }, ctx);`)
      if (optin === void 0) {
        doc.write(`const ${id}_present = ${k} in ${source};
if (${id}.issues.length ? fail(payload, ${id}, ${k}, ctx, newResult) : !${id}_present && missing(payload, ${k}, ctx, newResult)) return payload;
if (${id}_present) newResult[${k}] = ${id}.value;`)
      } else if (shape[key]._zod.optout === 'optional') {
        const assign = optin === 'optional' ? `${id}_present` : `${id}.value !== undefined || ${id}_present`
        doc.write(`const ${id}_present = ${k} in ${source};
if (!${id}.issues.length || ${id}_present) {
  if (${fail}) return payload;
  if (${assign}) newResult[${k}] = ${id}.value;
}`)
      } else {
        doc.write(`if (${fail}) return payload;`)
        doc.write(
          optin === 'defaulted'
            ? `newResult[${k}] = ${id}.value;`
            : `if (${id}.value !== undefined || ${k} in ${source}) newResult[${k}] = ${id}.value;`,
        )
      }
    }
    doc.write(`payload.value = newResult;`)
    doc.write(`return payload;`)
    return doc.compile()
  }
  let fastpass
  let warm = globalConfig.jitWarmup ?? 2
  const isObject2 = isObject
  const jit = !globalConfig.jitless
  const catchall = def.catchall
  let value
  inst._zod.parse = (payload, ctx) => {
    if (jit && ctx?.async === false && ctx.jitless !== true && (fastpass || (warm-- <= 0 && allowsEval.value))) {
      const input = payload.value
      if (!isObject2(input)) {
        payload.issues.push({
          expected: 'object',
          code: 'invalid_type',
          input,
          inst,
        })
        return payload
      }
      fastpass ?? (fastpass = generateFastpass(def.shape))
      payload = fastpass(payload, ctx)
      if (!catchall) return payload
      value ?? (value = normalized(def))
      return handleCatchall([], input, payload, ctx, value, inst, ctx.abortEarly === true)
    }
    return superParse(payload, ctx)
  }
})
function handleUnionResults(results, final, inst, ctx) {
  for (const result of results) {
    if (result.issues.length === 0) {
      final.value = result.value
      return final
    }
  }
  let matched = results.filter((r) => !aborted(r))
  if (!matched.length) {
    matched = results.filter((r) => !r.aborted && r.issues.every((iss) => iss.continue !== void 0))
  }
  if (matched.length === 1) {
    final.value = matched[0].value
    if (final.issues.length) matched[0].issues = [...final.issues, ...matched[0].issues]
    return matched[0]
  }
  final.issues.push({
    code: 'invalid_union',
    input: final.value,
    inst,
    errors: results.map((result) => result.issues.map((iss) => finalizeIssue(iss, ctx, config()))),
  })
  return final
}
var $ZodUnion = /* @__PURE__ */ $constructor('$ZodUnion', (inst, def) => {
  $ZodType.init(inst, def)
  defineLazyInternal(inst, 'optin', (zod) =>
    zod.def.options.some((o) => o._zod.optin === 'defaulted')
      ? 'defaulted'
      : zod.def.options.some((o) => o._zod.optin !== void 0)
        ? 'optional'
        : void 0,
  )
  defineLazyInternal(inst, 'optout', (zod) =>
    zod.def.options.some((o) => o._zod.optout === 'optional') ? 'optional' : void 0,
  )
  defineLazyInternal(inst, 'values', (zod) => {
    if (zod.def.options.every((o) => o._zod.values)) {
      return new Set(zod.def.options.flatMap((option) => Array.from(option._zod.values)))
    }
    return void 0
  })
  defineLazyInternal(inst, 'pattern', (zod) => {
    if (zod.def.options.every((o) => o._zod.pattern)) {
      const patterns = zod.def.options.map((o) => o._zod.pattern)
      return new RegExp(`^(${patterns.map((p) => cleanRegex(p.source)).join('|')})$`)
    }
    return void 0
  })
  const first = def.options.length === 1 ? def.options[0]._zod.run : null
  inst._zod.parse = (payload, ctx) => {
    if (first) {
      return first(payload, ctx)
    }
    let async = false
    const results = []
    for (const option of def.options) {
      const result = option._zod.run(
        {
          value: payload.value,
          issues: [],
        },
        ctx,
      )
      if (result instanceof Promise) async = true
      else if (result.issues.length === 0) {
        if (!async || !ctx.async) {
          if (async) void Promise.allSettled(results)
          if (payload.issues.length) result.issues = payload.issues
          return result
        }
        results.push(result)
        break
      }
      results.push(result)
    }
    if (!async) return handleUnionResults(results, payload, inst, ctx)
    return Promise.all(results).then((results2) => {
      return handleUnionResults(results2, payload, inst, ctx)
    })
  }
})
function discriminatorMap(def) {
  const map = /* @__PURE__ */ new Map()
  for (const option of def.options) {
    const values = option._zod.propValues?.[def.discriminator]
    if (!values || values.size === 0)
      throw new Error(`Invalid discriminated union option at index "${def.options.indexOf(option)}"`)
    for (const value of values) {
      if (map.has(value)) {
        if (value !== void 0) throw new Error(`Duplicate discriminator value "${String(value)}"`)
        map.set(value, null)
      } else {
        map.set(value, option)
      }
    }
  }
  return map
}
var $ZodDiscriminatedUnion = /* @__PURE__ */ $constructor('$ZodDiscriminatedUnion', (inst, def) => {
  def.inclusive = false
  $ZodUnion.init(inst, def)
  const _super = inst._zod.parse
  defineLazyInternal(inst, 'propValues', (zod) => {
    const propValues = /* @__PURE__ */ Object.create(null)
    let undefinedCount = 0
    for (const option of zod.def.options) {
      const pv = option._zod.propValues
      if (!pv || Object.keys(pv).length === 0)
        throw new Error(`Invalid discriminated union option at index "${zod.def.options.indexOf(option)}"`)
      if (pv[zod.def.discriminator]?.has(void 0)) undefinedCount++
      for (const [k, v] of Object.entries(pv)) {
        propValues[k] ?? (propValues[k] = /* @__PURE__ */ new Set())
        for (const val of v) {
          propValues[k].add(val)
        }
      }
    }
    if (!zod.def.unionFallback && undefinedCount > 1) propValues[zod.def.discriminator]?.delete(void 0)
    return propValues
  })
  def.options.forEach((option, i) => {
    const propShape = rawShape(option._zod.def)
    if (propShape && !Object.hasOwn(propShape, def.discriminator)) {
      throw new Error(`Invalid discriminated union option at index "${i}"`)
    }
  })
  const disc = cached(() => discriminatorMap(def))
  const inherited = def.discriminator in Object.prototype
  inst._zod.parse = (payload, ctx) => {
    const input = payload.value
    if (!isObject(input)) {
      payload.issues.push({
        code: 'invalid_type',
        expected: 'object',
        input,
        inst,
      })
      return payload
    }
    const value = (inherited ? keySource(input, def.discriminator) : input)[def.discriminator]
    const opt = disc.value.get(value)
    if (opt && (value !== void 0 || ctx.direction !== 'backward')) {
      return opt._zod.run(payload, ctx)
    }
    if (def.unionFallback || ctx.direction === 'backward') {
      return _super(payload, ctx)
    }
    payload.issues.push({
      code: 'invalid_union',
      errors: [],
      note: 'No matching discriminator',
      discriminator: def.discriminator,
      options: Array.from(disc.value.keys()).filter((value2) => disc.value.get(value2) !== null),
      input,
      path: [def.discriminator],
      inst,
    })
    return payload
  }
})
var $ZodIntersection = /* @__PURE__ */ $constructor('$ZodIntersection', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.parse = (payload, ctx) => {
    const input = payload.value
    const left = def.left._zod.run({ value: input, issues: [] }, ctx)
    const right = def.right._zod.run({ value: input, issues: [] }, ctx)
    const async = left instanceof Promise || right instanceof Promise
    if (async) {
      return Promise.all([left, right]).then(([left2, right2]) => {
        return handleIntersectionResults(payload, left2, right2, def.independent)
      })
    }
    return handleIntersectionResults(payload, left, right, def.independent)
  }
})
function mergeValues(a, b, seen, independent) {
  if (a === b || Object.is(a, b) || (a instanceof Date && b instanceof Date && Object.is(+a, +b))) {
    return { valid: true, data: a }
  }
  const isObj = isPlainObject(a) && isPlainObject(b)
  if (!isObj && (!Array.isArray(a) || !Array.isArray(b) || a.length !== b.length)) {
    return independent ? { valid: true, data: b === void 0 ? a : b } : { valid: false, mergeErrorPath: [] }
  }
  const row = seen?.get(a)
  const prev = row instanceof Map ? row.get(b) : row?.[0] === b ? row[1] : void 0
  if (prev) return { valid: true, data: prev }
  const merged = isObj ? { ...a, ...b } : []
  if (seen) {
    if (!row) seen.set(a, [b, merged])
    else if (row instanceof Map) row.set(b, merged)
    else seen.set(a, new Map([row, [b, merged]]))
  }
  if (isObj && Object.hasOwn(merged, '__proto__')) delete merged.__proto__
  const keys = isObj ? Object.keys(a) : void 0
  const length = keys ? keys.length : a.length
  for (let i = 0; i < length; i++) {
    const key = keys ? keys[i] : i
    if (keys && (key === '__proto__' || !Object.prototype.propertyIsEnumerable.call(b, key))) continue
    const x = a[key]
    const y = b[key]
    if (!seen && x !== y && x !== null && typeof x === 'object') seen = /* @__PURE__ */ new Map([[a, [b, merged]]])
    const sharedValue = mergeValues(x, y, seen, independent)
    if (!sharedValue.valid) {
      return {
        valid: false,
        mergeErrorPath: [key, ...sharedValue.mergeErrorPath],
      }
    }
    merged[key] = sharedValue.data
  }
  return { valid: true, data: merged }
}
function handleIntersectionResults(result, left, right, independent) {
  const unrecKeys = /* @__PURE__ */ new Map()
  let unrecIssue
  const keyIssues2 = /* @__PURE__ */ new Map()
  const collect = (iss, side) => {
    let keys
    if (independent) return false
    if (iss.code === 'unrecognized_keys' && !iss.path?.length) {
      unrecIssue ?? (unrecIssue = iss)
      keys = iss.keys
    } else if (iss.code === 'invalid_key' && iss.origin === 'record' && iss.path?.length === 1) {
      const k = String(iss.path[0])
      if (!keyIssues2.has(k)) keyIssues2.set(k, iss)
      keys = [k]
    } else {
      return false
    }
    for (const k of keys) {
      let flags = unrecKeys.get(k)
      if (!flags) {
        flags = {}
        unrecKeys.set(k, flags)
      }
      flags[side] = true
      if (iss === unrecIssue) flags.u = true
    }
    return true
  }
  const n = result.issues.length
  for (const iss of left.issues) {
    if (!collect(iss, 'l')) result.issues.push(iss)
  }
  for (const iss of right.issues) {
    if (!collect(iss, 'r')) result.issues.push(iss)
  }
  const stopped = left.aborted || left.stopped || right.aborted || right.stopped
  const keep = stopped && result.issues.length === n
  const aggregated = []
  const rejected = []
  for (const [k, f] of unrecKeys) {
    if (!keep && (!f.l || !f.r)) continue
    if (f.u) aggregated.push(k)
    else if (keyIssues2.has(k)) rejected.push(keyIssues2.get(k))
  }
  if (aggregated.length) result.issues.push({ ...unrecIssue, keys: aggregated })
  for (const iss of rejected) result.issues.push(iss)
  if (stopped) result.stopped = true
  const merged = mergeValues(left.value, right.value, void 0, independent)
  if (!merged.valid) {
    if (stopped || aborted(result)) return result
    throw new Error(`Unmergable intersection. Error path: ${JSON.stringify(merged.mergeErrorPath)}`)
  }
  result.value = merged.data
  return result
}
var $ZodEnum = /* @__PURE__ */ $constructor('$ZodEnum', (inst, def) => {
  $ZodType.init(inst, def)
  const values = getEnumValues(def.entries)
  const valuesSet = new Set(values)
  inst._zod.values = valuesSet
  defineLazyInternal(inst, 'pattern', (zod) => {
    const patternValues = getEnumValues(zod.def.entries).filter((k) => propertyKeyTypes.has(typeof k))
    return new RegExp(
      patternValues.length ? `^(${patternValues.map((o) => escapeRegex(o.toString())).join('|')})$` : '^[^\\s\\S]$',
    )
  })
  inst._zod.parse = (payload, _ctx) => {
    const input = payload.value
    if (valuesSet.has(input)) {
      return payload
    }
    payload.issues.push({
      code: 'invalid_value',
      values,
      input,
      inst,
    })
    return payload
  }
})
var $ZodLiteral = /* @__PURE__ */ $constructor('$ZodLiteral', (inst, def) => {
  $ZodType.init(inst, def)
  const values = new Set(def.values)
  inst._zod.values = values
  defineLazyInternal(inst, 'pattern', (zod) => {
    const vals = zod.def.values
    return new RegExp(
      vals.length
        ? `^(${vals.map((o) => (typeof o === 'string' ? escapeRegex(o) : o ? escapeRegex(o.toString()) : String(o))).join('|')})$`
        : '^[^\\s\\S]$',
    )
  })
  inst._zod.parse = (payload, _ctx) => {
    const input = payload.value
    if (values.has(input)) {
      return payload
    }
    payload.issues.push({
      code: 'invalid_value',
      values: def.values,
      input,
      inst,
    })
    return payload
  }
})
var $ZodTransform = /* @__PURE__ */ $constructor('$ZodTransform', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.optin = 'optional'
  globalConfig.memoizer?.guard(inst)
  inst._zod.parse = (payload, ctx) => {
    if (ctx.direction === 'backward') {
      throw new $ZodEncodeError(inst.constructor.name)
    }
    const start = payload.issues.length
    const _out = def.transform(payload.value, payload)
    if (ctx.async) {
      const output = _out instanceof Promise ? _out : Promise.resolve(_out)
      return output.then((output2) => {
        payload.value = output2
        if (payload.issues.length !== start) ownPaths(payload.issues, start)
        return payload
      })
    }
    if (_out instanceof Promise) {
      throw new $ZodAsyncError(_out)
    }
    payload.value = _out
    if (payload.issues.length !== start) ownPaths(payload.issues, start)
    return payload
  }
})
function handleOptionalResult(payload, result) {
  payload.value = result.issues.length ? void 0 : result.value
  return payload
}
var $ZodOptional = /* @__PURE__ */ $constructor('$ZodOptional', (inst, def) => {
  $ZodType.init(inst, def)
  defineLazyInternal(inst, 'optin', (zod) => (zod.def.innerType._zod.optin === 'defaulted' ? 'defaulted' : 'optional'))
  inst._zod.optout = 'optional'
  defineLazyInternal(inst, 'values', (zod) => {
    const values = zod.def.innerType._zod.values
    return values ? /* @__PURE__ */ new Set([...values, void 0]) : void 0
  })
  defineLazyInternal(inst, 'pattern', (zod) => {
    const pattern = zod.def.innerType._zod.pattern
    return pattern ? new RegExp(`^(${cleanRegex(pattern.source)})?$`) : void 0
  })
  inst._zod.parse = (payload, ctx) => {
    if (payload.value === void 0) {
      if (def.innerType._zod.optin !== 'defaulted') return payload
      const result = def.innerType._zod.run({ value: payload.value, issues: [] }, ctx)
      if (result instanceof Promise) return result.then((result2) => handleOptionalResult(payload, result2))
      return handleOptionalResult(payload, result)
    }
    return def.innerType._zod.run(payload, ctx)
  }
})
var $ZodExactOptional = /* @__PURE__ */ $constructor('$ZodExactOptional', (inst, def) => {
  $ZodOptional.init(inst, def)
  defineLazyInternal(inst, 'values', (zod) => zod.def.innerType._zod.values)
  defineLazyInternal(inst, 'pattern', (zod) => zod.def.innerType._zod.pattern)
  inst._zod.parse = (payload, ctx) => {
    return def.innerType._zod.run(payload, ctx)
  }
})
var $ZodNullable = /* @__PURE__ */ $constructor('$ZodNullable', (inst, def) => {
  $ZodType.init(inst, def)
  defineLazyInternal(inst, 'optin', (zod) => zod.def.innerType._zod.optin)
  defineLazyInternal(inst, 'optout', (zod) => zod.def.innerType._zod.optout)
  defineLazyInternal(inst, 'pattern', (zod) => {
    const pattern = zod.def.innerType._zod.pattern
    return pattern ? new RegExp(`^(${cleanRegex(pattern.source)}|null)$`) : void 0
  })
  defineLazyInternal(inst, 'values', (zod) => {
    return zod.def.innerType._zod.values ? /* @__PURE__ */ new Set([...zod.def.innerType._zod.values, null]) : void 0
  })
  inst._zod.parse = (payload, ctx) => {
    if (payload.value === null) return payload
    return def.innerType._zod.run(payload, ctx)
  }
})
var $ZodDefault = /* @__PURE__ */ $constructor('$ZodDefault', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.optin = 'defaulted'
  defineLazyInternal(inst, 'values', (zod) => zod.def.innerType._zod.values)
  inst._zod.parse = (payload, ctx) => {
    if (ctx.direction === 'backward') {
      return def.innerType._zod.run(payload, ctx)
    }
    if (payload.value === void 0) {
      payload.value = def.defaultValue
      return payload
    }
    const result = def.innerType._zod.run(payload, ctx)
    if (result instanceof Promise) {
      return result.then((result2) => handleDefaultResult(result2, def))
    }
    return handleDefaultResult(result, def)
  }
})
function handleDefaultResult(payload, def) {
  if (payload.value === void 0) {
    payload.value = def.defaultValue
  }
  return payload
}
var $ZodPrefault = /* @__PURE__ */ $constructor('$ZodPrefault', (inst, def) => {
  $ZodType.init(inst, def)
  inst._zod.optin = 'defaulted'
  defineLazyInternal(inst, 'values', (zod) => zod.def.innerType._zod.values)
  inst._zod.parse = (payload, ctx) => {
    if (ctx.direction === 'backward') {
      return def.innerType._zod.run(payload, ctx)
    }
    if (payload.value === void 0) {
      payload.value = def.defaultValue
    }
    return def.innerType._zod.run(payload, ctx)
  }
})
var $ZodNonOptional = /* @__PURE__ */ $constructor('$ZodNonOptional', (inst, def) => {
  $ZodType.init(inst, def)
  defineLazyInternal(inst, 'values', (zod) => {
    const v = zod.def.innerType._zod.values
    return v ? new Set([...v].filter((x) => x !== void 0)) : void 0
  })
  inst._zod.parse = (payload, ctx) => {
    const result = def.innerType._zod.run(payload, ctx)
    if (result instanceof Promise) {
      return result.then((result2) => handleNonOptionalResult(result2, inst))
    }
    return handleNonOptionalResult(result, inst)
  }
})
function handleNonOptionalResult(payload, inst) {
  if (!payload.issues.length && payload.value === void 0) {
    payload.issues.push({
      code: 'invalid_type',
      expected: 'nonoptional',
      input: payload.value,
      inst,
    })
  }
  return payload
}
function handleCatchResult(payload, result, def, ctx) {
  if (!result.issues.length) {
    payload.value = result.value
    if (result.memo) payload.memo = true
    return payload
  }
  payload.value = def.catchValue({
    ...result,
    value: payload.value,
    error: {
      issues: result.issues.map((iss) => finalizeIssue(iss, ctx, config())),
    },
    input: payload.value,
  })
  return payload
}
var $ZodCatch = /* @__PURE__ */ $constructor('$ZodCatch', (inst, def) => {
  $ZodType.init(inst, def)
  defineLazyInternal(inst, 'optin', (zod) => (zod.def.innerType._zod.optin === 'defaulted' ? 'defaulted' : 'optional'))
  defineLazyInternal(inst, 'optout', (zod) => zod.def.innerType._zod.optout)
  defineLazyInternal(inst, 'values', (zod) => zod.def.innerType._zod.values)
  inst._zod.parse = (payload, ctx) => {
    if (ctx.direction === 'backward') {
      return def.innerType._zod.run(payload, ctx)
    }
    const result = def.innerType._zod.run({ value: payload.value, issues: [] }, ctx)
    if (result instanceof Promise) {
      return result.then((result2) => handleCatchResult(payload, result2, def, ctx))
    }
    return handleCatchResult(payload, result, def, ctx)
  }
})
var $ZodPipe = /* @__PURE__ */ $constructor('$ZodPipe', (inst, def) => {
  $ZodType.init(inst, def)
  defineLazyInternal(inst, 'values', (zod) => zod.def.in._zod.values)
  defineLazyInternal(inst, 'optin', (zod) => zod.def.in._zod.optin)
  defineLazyInternal(inst, 'optout', (zod) => zod.def.out._zod.optout)
  defineLazyInternal(inst, 'propValues', (zod) => zod.def.in._zod.propValues)
  inst._zod.parse = (payload, ctx) => {
    if (ctx.direction === 'backward') {
      const right = def.out._zod.run(payload, ctx)
      if (right instanceof Promise) {
        return right.then((right2) => handlePipeResult(right2, def.in, ctx))
      }
      return handlePipeResult(right, def.in, ctx)
    }
    const left = def.in._zod.run(payload, ctx)
    if (left instanceof Promise) {
      return left.then((left2) => handlePipeResult(left2, def.out, ctx))
    }
    return handlePipeResult(left, def.out, ctx)
  }
})
function handlePipeResult(left, next, ctx) {
  if (left.stopped || left.issues.some((iss) => iss.code !== 'unrecognized_keys')) {
    left.aborted = true
    return left
  }
  return next._zod.run({ value: left.value, issues: left.issues }, ctx)
}
var $ZodReadonly = /* @__PURE__ */ $constructor('$ZodReadonly', (inst, def) => {
  $ZodType.init(inst, def)
  defineLazyInternal(inst, 'propValues', (zod) => zod.def.innerType._zod.propValues)
  defineLazyInternal(inst, 'values', (zod) => zod.def.innerType._zod.values)
  defineLazyInternal(inst, 'optin', (zod) => zod.def.innerType?._zod?.optin)
  defineLazyInternal(inst, 'optout', (zod) => zod.def.innerType?._zod?.optout)
  inst._zod.parse = (payload, ctx) => {
    if (ctx.direction === 'backward') {
      return def.innerType._zod.run(payload, ctx)
    }
    const result = def.innerType._zod.run(payload, ctx)
    if (result instanceof Promise) {
      return result.then(handleReadonlyResult)
    }
    return handleReadonlyResult(result)
  }
})
function handleReadonlyResult(payload) {
  if (!payload.memo && !payload.issues.length) payload.value = Object.freeze(payload.value)
  return payload
}
var $ZodCustom = /* @__PURE__ */ $constructor('$ZodCustom', (inst, def) => {
  $ZodCheck.init(inst, def)
  $ZodType.init(inst, def)
  inst._zod.parse = (payload, _) => {
    return payload
  }
  inst._zod.check = (payload) => {
    const input = payload.value
    const r = def.fn(input)
    if (r instanceof Promise) {
      return r.then((r2) => handleRefineResult(r2, payload, input, inst))
    }
    handleRefineResult(r, payload, input, inst)
    return
  }
})
function handleRefineResult(result, payload, input, inst) {
  if (!result) {
    const _iss = {
      code: 'custom',
      input,
      inst,
      // incorporates params.error into issue reporting
      path: [...(inst._zod.def.path ?? [])],
      // incorporates params.error into issue reporting
      continue: !inst._zod.def.abort,
      // params: inst._zod.def.params,
    }
    if (inst._zod.def.params) _iss.params = inst._zod.def.params
    payload.issues.push(issue(_iss))
  }
}

// ../../node_modules/zod/v4/core/memoizer.js
var $ZodCyclicError = class extends Error {
  constructor() {
    super(`Cannot parse a reference cycle that closes through a transform`)
    this.name = 'ZodCyclicError'
  }
}
var STATE = '~memo'
var NO_ISSUES = []
function isRef(value) {
  return value !== null && typeof value === 'object'
}
function record(issues, start, live) {
  if (issues.length <= start) return live ? issues : NO_ISSUES
  const out = []
  for (let i = start; i < issues.length; i++) {
    const iss = issues[i]
    out.push(iss.path ? iss : { ...iss }, iss.path ? iss.path.length : 0)
  }
  return out
}
function replay(rec, into, cyclic) {
  const kept = cyclic ? /* @__PURE__ */ new Set() : void 0
  for (let i = 0; i < rec.length && typeof rec[i + 1] === 'number'; i += 2) {
    const iss = rec[i]
    const len = rec[i + 1]
    if (kept && len > 1) {
      const kind = `${iss.continue}${iss.code === 'unrecognized_keys'}`
      if (kept.has(kind)) continue
      kept.add(kind)
    }
    into.push(iss.path ? { ...iss, path: iss.path.slice(iss.path.length - len) } : { ...iss })
  }
}
function blockedOn(from, target) {
  if (from && target.waiters?.has(from)) return false
  const seen = /* @__PURE__ */ new Set()
  const pending = [from]
  while (pending.length) {
    for (let link = pending.pop(); link && !seen.has(link); link = link.up) {
      if (link === target) return true
      seen.add(link)
      if (link.waiters) for (const waiter of link.waiters) pending.push(waiter)
    }
  }
  return false
}
function waitFor(hit, link, up, payload, state) {
  if (up) {
    link.waiters ?? (link.waiters = /* @__PURE__ */ new Set())
    link.waiters.add(up)
  }
  return link.done.then(() => {
    replay(hit.issues, payload.issues, state.backEdges)
    if (hit.stopped) payload.stopped = true
    return payload
  })
}
var deps = []
var lows = []
function skip(to) {
  for (let i = open.length - 1; i > to; ) {
    const d = deps[i]
    const lo = lows[i]
    if (d === to || lo === to) return
    if (lo > to) {
      lows[i] = to
      i = lo
    } else if (d > to) i = d
    else {
      deps[i] = to
      lows[i] ?? (lows[i] = to)
      i--
    }
  }
}
function failed(issues, inst) {
  return issues.length > 0 && (typeof issues[1] === 'number' || issues[0].schema === inst)
}
function rest(entry) {
  let d = entry.dep
  while (d && Array.isArray(d.issues)) {
    if (failed(d.issues, d.inst)) return null
    entry.dep = d.dep
    entry = d
    d = d.dep
  }
  return d
}
var recursive = /* @__PURE__ */ new WeakMap()
var NONE = 0
var ASSUMED = 1
var PROVEN = 2
function isRecursive(inst, stack, resolve) {
  const cached2 = recursive.get(inst)
  if (cached2 !== void 0) return cached2 ? PROVEN : NONE
  const walked = stack.get(inst)
  if (walked !== void 0) return walked
  stack.set(inst, PROVEN)
  let result = NONE
  const check = (child) => {
    if (result !== PROVEN && child?._zod) {
      const answer2 = isRecursive(child, stack, resolve)
      if (answer2 > result) result = answer2
    }
  }
  const shape = (sh, spread) => {
    let answer2 = NONE
    for (const key of Reflect.ownKeys(sh)) {
      const desc = Object.getOwnPropertyDescriptor(sh, key)
      if (!desc) continue
      if (spread && !desc.enumerable) continue
      const child = desc.get ? ASSUMED : desc.value?._zod ? isRecursive(desc.value, stack, resolve) : NONE
      if (child > answer2) answer2 = child
    }
    return answer2
  }
  const merge2 = (answer2) => {
    if (answer2 > result) result = answer2
  }
  const def = inst._zod.def
  const kind = def.type
  switch (kind) {
    case 'object': {
      const raw = rawShape(def)
      merge2(raw ? shape(raw, true) : ASSUMED)
      check(def.catchall)
      break
    }
    case 'array':
      check(def.element)
      break
    case 'tuple':
      for (const el of def.items) check(el)
      check(def.rest)
      break
    case 'record':
    case 'map':
      check(def.keyType)
      check(def.valueType)
      break
    case 'set':
      check(def.valueType)
      break
    case 'union':
      for (const el of def.options) check(el)
      break
    case 'intersection':
      check(def.left)
      check(def.right)
      break
    case 'optional':
    case 'nullable':
    case 'default':
    case 'prefault':
    case 'catch':
    case 'readonly':
    case 'nonoptional':
    case 'promise':
    case 'success':
      check(def.innerType)
      break
    case 'pipe':
      check(def.in)
      check(def.out)
      break
    case 'function':
      check(def.input)
      check(def.output)
      break
    // `$ZodLazy` caches its inner on the def, so a resolved edge is followed exactly
    case 'lazy': {
      const inner = def._cachedInner ?? (resolve ? inst._zod.innerType : void 0)
      merge2(inner ? isRecursive(inner, stack, false) : ASSUMED)
      break
    }
    // a leaf by choice: `parts` are regex fragments, not data positions
    case 'template_literal':
    // leaves
    case 'string':
    case 'number':
    case 'int':
    case 'boolean':
    case 'bigint':
    case 'symbol':
    case 'undefined':
    case 'null':
    case 'void':
    case 'never':
    case 'any':
    case 'unknown':
    case 'date':
    case 'nan':
    case 'enum':
    case 'literal':
    case 'file':
    case 'transform':
    case 'custom':
      break
    default: {
      kind
      for (const key in def) {
        const desc = Object.getOwnPropertyDescriptor(def, key)
        if (!desc || desc.get) continue
        const value = desc.value
        if (!value || typeof value !== 'object') continue
        if (value._zod) check(value)
        else if (Array.isArray(value)) for (const el of value) check(el)
      }
    }
  }
  const answer = settle(inst, result)
  if (answer === ASSUMED) stack.set(inst, answer)
  else stack.delete(inst)
  return answer
}
function walk(inst) {
  try {
    return isRecursive(inst, /* @__PURE__ */ new Map(), false)
  } catch {
    return ASSUMED
  }
}
function settle(inst, answer) {
  if (answer !== ASSUMED) recursive.set(inst, answer === PROVEN)
  return answer
}
function bucketFor(buckets, inst) {
  let bucket = buckets.get(inst)
  if (!bucket) {
    bucket = /* @__PURE__ */ new WeakMap()
    buckets.set(inst, bucket)
  }
  return bucket
}
var handoff
var open = []
var memo = {
  alloc(_inst, payload, empty) {
    const bucket = handoff
    if (!bucket) return empty
    handoff = void 0
    const entry = { value: empty, issues: open.length }
    bucket.set(payload.value, entry)
    open.push(entry)
    return empty
  },
  guard(inst) {
    var _a3
    ;(_a3 = inst._zod).deferred ?? (_a3.deferred = [])
    inst._zod.deferred.push(() => {
      const base = inst._zod.parse
      const wrapped = (payload, ctx) => {
        if (ctx.direction !== 'backward' && isBackEdge(ctx, payload.value)) throw new $ZodCyclicError()
        return base(payload, ctx)
      }
      inst._zod.parse = wrapped
      if (inst._zod.run === base) inst._zod.run = wrapped
    })
  },
  attach(inst) {
    var _a3
    let isRecursiveInst
    let rechecked = false
    let lastBuckets
    let lastBucket
    ;(_a3 = inst._zod).deferred ?? (_a3.deferred = [])
    inst._zod.deferred.push(() => {
      const base = inst._zod.parse
      const wrapped = (payload, ctx) => {
        if (isRecursiveInst === void 0) {
          const walked = walk(inst)
          if (walked === NONE) {
            inst._zod.parse = base
            if (inst._zod.run === wrapped) inst._zod.run = base
            return base(payload, ctx)
          }
          if (walked === PROVEN || rechecked) isRecursiveInst = true
          else rechecked = true
        }
        const input = payload.value
        if (!isRef(input)) return base(payload, ctx)
        let state = ctx[STATE]
        if (!state) {
          state = { buckets: /* @__PURE__ */ new WeakMap(), unchecked: void 0, backEdges: void 0 }
          ctx[STATE] = state
        }
        if (ctx.skipChecks) state.unchecked ?? (state.unchecked = /* @__PURE__ */ new WeakMap())
        const buckets = ctx.skipChecks ? state.unchecked : state.buckets
        if (lastBuckets !== buckets) {
          lastBuckets = buckets
          lastBucket = bucketFor(buckets, inst)
        }
        const bucket = lastBucket
        const hit = bucket.get(input)
        if (hit) {
          const issues = hit.issues
          const on = !Array.isArray(issues) ? hit : failed(issues, inst) ? void 0 : rest(hit)
          if (on !== null) {
            payload.value = hit.value
            if (typeof on?.issues === 'number') skip(on.issues)
            if (on !== hit) {
              replay(issues, payload.issues, state.backEdges)
              if (hit.stopped) payload.stopped = true
            } else if (typeof issues !== 'number' && !blockedOn(ctx['~link'], issues)) {
              return waitFor(hit, issues, ctx['~link'], payload, state)
            } else {
              payload.memo = true
              state.backEdges ?? (state.backEdges = /* @__PURE__ */ new WeakSet())
              state.backEdges.add(hit.value)
              if (inst._zod.run !== wrapped) hit.inst = inst
            }
            return payload
          }
        }
        let link
        if (ctx.async) {
          link = { up: ctx['~link'], done: void 0, waiters: void 0 }
          ctx = { ...ctx, '~link': link }
        }
        handoff = bucket
        const depth = open.length
        const start = payload.issues.length
        let result
        try {
          result = base(payload, ctx)
        } catch (e) {
          open.length = deps.length = lows.length = depth
          throw e
        } finally {
          handoff = void 0
        }
        const entry = open.length > depth ? open.pop() : void 0
        const d = deps[depth]
        if (d !== void 0) {
          deps[depth] = lows[depth] = void 0
          if (entry) entry.dep = open[d]
        }
        if (result instanceof Promise) {
          const done = result.then((r) => {
            if (entry) {
              entry.issues = record(r.issues, start, (entry.dep || entry.inst) && inst._zod.run !== wrapped)
              if (r.stopped) entry.stopped = true
            }
            return r
          })
          if (entry && link) {
            link.done = done
            entry.issues = link
          }
          return done
        }
        if (entry) {
          entry.issues = record(result.issues, start, (entry.dep || entry.inst) && inst._zod.run !== wrapped)
          if (result.stopped) entry.stopped = true
        }
        return result
      }
      inst._zod.parse = wrapped
      if (inst._zod.run === base) inst._zod.run = wrapped
    })
  },
}
function memoizer() {
  return memo
}
function isBackEdge(ctx, value) {
  const backEdges = ctx[STATE]?.backEdges
  return backEdges !== void 0 && isRef(value) && backEdges.has(value)
}

// ../../node_modules/zod/v4/locales/en.js
var error = () => {
  const Sizable = {
    string: { unit: 'characters', verb: 'to have' },
    file: { unit: 'bytes', verb: 'to have' },
    array: { unit: 'items', verb: 'to have' },
    set: { unit: 'items', verb: 'to have' },
    map: { unit: 'entries', verb: 'to have' },
  }
  function getSizing(origin) {
    return Sizable[origin] ?? null
  }
  const FormatDictionary = {
    regex: 'input',
    email: 'email address',
    url: 'URL',
    emoji: 'emoji',
    uuid: 'UUID',
    uuidv4: 'UUIDv4',
    uuidv6: 'UUIDv6',
    nanoid: 'nanoid',
    guid: 'GUID',
    cuid: 'cuid',
    cuid2: 'cuid2',
    ulid: 'ULID',
    xid: 'XID',
    ksuid: 'KSUID',
    datetime: 'ISO datetime',
    date: 'ISO date',
    time: 'ISO time',
    duration: 'ISO duration',
    ipv4: 'IPv4 address',
    ipv6: 'IPv6 address',
    mac: 'MAC address',
    cidrv4: 'IPv4 range',
    cidrv6: 'IPv6 range',
    base64: 'base64-encoded string',
    base64url: 'base64url-encoded string',
    json_string: 'JSON string',
    e164: 'E.164 number',
    currency_code: 'currency code',
    credit_card: 'credit card number',
    iban: 'IBAN',
    jwt: 'JWT',
    template_literal: 'input',
  }
  const TypeDictionary = {
    // Compatibility: "nan" -> "NaN" for display
    nan: 'NaN',
    // All other type names omitted - they fall back to raw values via ?? operator
  }
  function getTypeName(type, input) {
    if (type === 'number' && typeof input === 'number' && !Number.isFinite(input)) {
      return String(input)
    }
    return TypeDictionary[type] ?? type
  }
  return (issue2) => {
    switch (issue2.code) {
      case 'invalid_type': {
        const expected = getTypeName(issue2.expected)
        const receivedType = parsedType(issue2.input)
        const received = getTypeName(receivedType, issue2.input)
        return `Invalid input: expected ${expected}, received ${received}`
      }
      case 'invalid_value':
        if (issue2.values.length === 1) return `Invalid input: expected ${stringifyPrimitive(issue2.values[0])}`
        return `Invalid option: expected one of ${joinValues(issue2.values, '|')}`
      case 'too_big': {
        const adj = issue2.exact ? 'exactly ' : issue2.inclusive ? '<=' : '<'
        const sizing = getSizing(issue2.origin)
        if (sizing)
          return `Too big: expected ${issue2.origin ?? 'value'} to have ${adj}${issue2.maximum.toString()} ${sizing.unit ?? 'elements'}`
        return `Too big: expected ${issue2.origin ?? 'value'} to be ${adj}${issue2.maximum.toString()}`
      }
      case 'too_small': {
        const adj = issue2.exact ? 'exactly ' : issue2.inclusive ? '>=' : '>'
        const sizing = getSizing(issue2.origin)
        if (sizing) {
          return `Too small: expected ${issue2.origin} to have ${adj}${issue2.minimum.toString()} ${sizing.unit}`
        }
        return `Too small: expected ${issue2.origin} to be ${adj}${issue2.minimum.toString()}`
      }
      case 'invalid_format': {
        const _issue = issue2
        if (_issue.format === 'starts_with') {
          return `Invalid string: must start with "${_issue.prefix}"`
        }
        if (_issue.format === 'ends_with') return `Invalid string: must end with "${_issue.suffix}"`
        if (_issue.format === 'includes') return `Invalid string: must include "${_issue.includes}"`
        if (_issue.format === 'regex') return `Invalid string: must match pattern ${_issue.pattern}`
        return `Invalid ${FormatDictionary[_issue.format] ?? issue2.format}`
      }
      case 'not_multiple_of':
        return `Invalid number: must be a multiple of ${issue2.divisor}`
      case 'unrecognized_keys':
        return `Unrecognized key${issue2.keys.length > 1 ? 's' : ''}: ${joinValues(issue2.keys, ', ')}`
      case 'invalid_key':
        return `Invalid key in ${issue2.origin}`
      case 'invalid_union':
        if (issue2.options && Array.isArray(issue2.options) && issue2.options.length > 0) {
          const opts = issue2.options.map((o) => `'${o}'`).join(' | ')
          return `Invalid discriminator value. Expected ${opts}`
        }
        if (issue2.inclusive === false) {
          return 'Invalid input: more than one option matched'
        }
        return 'Invalid input'
      case 'invalid_element':
        return `Invalid value in ${issue2.origin}`
      default:
        return `Invalid input`
    }
  }
}
function en_default() {
  return {
    localeError: error(),
  }
}

// ../../node_modules/zod/v4/core/registries.js
var _a2
var $ZodRegistry = class {
  constructor() {
    this._map = /* @__PURE__ */ new WeakMap()
    this._idmap = /* @__PURE__ */ new Map()
  }
  add(schema, ..._meta) {
    const meta2 = _meta[0]
    const id = meta2?.id
    if (typeof id === 'string') this._idmap.set(id, schema)
    else if (this._map.has(schema)) this.remove(schema)
    this._map.set(schema, meta2)
    return this
  }
  clear() {
    this._map = /* @__PURE__ */ new WeakMap()
    this._idmap = /* @__PURE__ */ new Map()
    return this
  }
  remove(schema) {
    for (const [id, owner] of this._idmap) if (owner === schema) this._idmap.delete(id)
    this._map.delete(schema)
    return this
  }
  get(schema) {
    const p = schema._zod.parent
    if (p) {
      const pm = { ...(this.get(p) ?? {}) }
      delete pm.id
      const f = { ...pm, ...this._map.get(schema) }
      return Object.keys(f).length ? f : void 0
    }
    return this._map.get(schema)
  }
  has(schema) {
    return this._map.has(schema)
  }
}
function registry() {
  return new $ZodRegistry()
}
;(_a2 = globalThis).__zod_globalRegistry ?? (_a2.__zod_globalRegistry = registry())
var globalRegistry = globalThis.__zod_globalRegistry

// ../../node_modules/zod/v4/core/api.js
function snapshotChecks(def) {
  if (def.checks) def.checks = [...def.checks]
  return def
}
// @__NO_SIDE_EFFECTS__
function _string(Class, params) {
  return new Class(snapshotChecks({ type: 'string', ...normalizeParams(params) }))
}
// @__NO_SIDE_EFFECTS__
function _coercedString(Class, params) {
  return new Class(snapshotChecks({ type: 'string', coerce: true, ...normalizeParams(params) }))
}
// @__NO_SIDE_EFFECTS__
function _email(Class, params) {
  return new Class({
    type: 'string',
    format: 'email',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _guid(Class, params) {
  return new Class({
    type: 'string',
    format: 'guid',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _uuid(Class, params) {
  return new Class({
    type: 'string',
    format: 'uuid',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _uuidv4(Class, params) {
  return new Class({
    type: 'string',
    format: 'uuid',
    check: 'string_format',
    abort: false,
    version: 'v4',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _uuidv6(Class, params) {
  return new Class({
    type: 'string',
    format: 'uuid',
    check: 'string_format',
    abort: false,
    version: 'v6',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _uuidv7(Class, params) {
  return new Class({
    type: 'string',
    format: 'uuid',
    check: 'string_format',
    abort: false,
    version: 'v7',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _url(Class, params) {
  return new Class({
    type: 'string',
    format: 'url',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _emoji2(Class, params) {
  return new Class({
    type: 'string',
    format: 'emoji',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _nanoid(Class, params) {
  return new Class({
    type: 'string',
    format: 'nanoid',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _cuid(Class, params) {
  return new Class({
    type: 'string',
    format: 'cuid',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _cuid2(Class, params) {
  return new Class({
    type: 'string',
    format: 'cuid2',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _ulid(Class, params) {
  return new Class({
    type: 'string',
    format: 'ulid',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _xid(Class, params) {
  return new Class({
    type: 'string',
    format: 'xid',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _ksuid(Class, params) {
  return new Class({
    type: 'string',
    format: 'ksuid',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _ipv4(Class, params) {
  return new Class({
    type: 'string',
    format: 'ipv4',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _ipv6(Class, params) {
  return new Class({
    type: 'string',
    format: 'ipv6',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _cidrv4(Class, params) {
  return new Class({
    type: 'string',
    format: 'cidrv4',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _cidrv6(Class, params) {
  return new Class({
    type: 'string',
    format: 'cidrv6',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _base64(Class, params) {
  return new Class({
    type: 'string',
    format: 'base64',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _base64url(Class, params) {
  return new Class({
    type: 'string',
    format: 'base64url',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _e164(Class, params) {
  return new Class({
    type: 'string',
    format: 'e164',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _jwt(Class, params) {
  return new Class({
    type: 'string',
    format: 'jwt',
    check: 'string_format',
    abort: false,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _isoDateTime(Class, params) {
  return new Class({
    type: 'string',
    format: 'datetime',
    check: 'string_format',
    offset: false,
    local: false,
    precision: null,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _isoDate(Class, params) {
  return new Class({
    type: 'string',
    format: 'date',
    check: 'string_format',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _isoTime(Class, params) {
  return new Class({
    type: 'string',
    format: 'time',
    check: 'string_format',
    precision: null,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _isoDuration(Class, params) {
  return new Class({
    type: 'string',
    format: 'duration',
    check: 'string_format',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _number(Class, params) {
  return new Class(snapshotChecks({ type: 'number', checks: [], ...normalizeParams(params) }))
}
// @__NO_SIDE_EFFECTS__
function _coercedNumber(Class, params) {
  return new Class(snapshotChecks({ type: 'number', coerce: true, checks: [], ...normalizeParams(params) }))
}
// @__NO_SIDE_EFFECTS__
function _int(Class, params) {
  return new Class({
    type: 'number',
    check: 'number_format',
    abort: false,
    format: 'safeint',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _boolean(Class, params) {
  return new Class({
    type: 'boolean',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _coercedBoolean(Class, params) {
  return new Class({
    type: 'boolean',
    coerce: true,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _coercedBigint(Class, params) {
  return new Class({
    type: 'bigint',
    coerce: true,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _unknown(Class) {
  return new Class({
    type: 'unknown',
  })
}
// @__NO_SIDE_EFFECTS__
function _never(Class, params) {
  return new Class({
    type: 'never',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _coercedDate(Class, params) {
  return new Class({
    type: 'date',
    coerce: true,
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _lt(value, params) {
  return new $ZodCheckLessThan({
    check: 'less_than',
    ...normalizeParams(params),
    value,
    inclusive: false,
  })
}
// @__NO_SIDE_EFFECTS__
function _lte(value, params) {
  return new $ZodCheckLessThan({
    check: 'less_than',
    ...normalizeParams(params),
    value,
    inclusive: true,
  })
}
// @__NO_SIDE_EFFECTS__
function _gt(value, params) {
  return new $ZodCheckGreaterThan({
    check: 'greater_than',
    ...normalizeParams(params),
    value,
    inclusive: false,
  })
}
// @__NO_SIDE_EFFECTS__
function _gte(value, params) {
  return new $ZodCheckGreaterThan({
    check: 'greater_than',
    ...normalizeParams(params),
    value,
    inclusive: true,
  })
}
// @__NO_SIDE_EFFECTS__
function _multipleOf(value, params) {
  return new $ZodCheckMultipleOf({
    check: 'multiple_of',
    ...normalizeParams(params),
    value,
  })
}
// @__NO_SIDE_EFFECTS__
function _maxLength(maximum, params) {
  const ch = new $ZodCheckMaxLength({
    check: 'max_length',
    ...normalizeParams(params),
    maximum,
  })
  return ch
}
// @__NO_SIDE_EFFECTS__
function _minLength(minimum, params) {
  return new $ZodCheckMinLength({
    check: 'min_length',
    ...normalizeParams(params),
    minimum,
  })
}
// @__NO_SIDE_EFFECTS__
function _length(length, params) {
  return new $ZodCheckLengthEquals({
    check: 'length_equals',
    ...normalizeParams(params),
    length,
  })
}
// @__NO_SIDE_EFFECTS__
function _regex(pattern, params) {
  return new $ZodCheckRegex({
    check: 'string_format',
    format: 'regex',
    ...normalizeParams(params),
    pattern,
  })
}
// @__NO_SIDE_EFFECTS__
function _lowercase(params) {
  return new $ZodCheckLowerCase({
    check: 'string_format',
    format: 'lowercase',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _uppercase(params) {
  return new $ZodCheckUpperCase({
    check: 'string_format',
    format: 'uppercase',
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _includes(includes, params) {
  return new $ZodCheckIncludes({
    check: 'string_format',
    format: 'includes',
    ...normalizeParams(params),
    includes,
  })
}
// @__NO_SIDE_EFFECTS__
function _startsWith(prefix, params) {
  return new $ZodCheckStartsWith({
    check: 'string_format',
    format: 'starts_with',
    ...normalizeParams(params),
    prefix,
  })
}
// @__NO_SIDE_EFFECTS__
function _endsWith(suffix, params) {
  return new $ZodCheckEndsWith({
    check: 'string_format',
    format: 'ends_with',
    ...normalizeParams(params),
    suffix,
  })
}
// @__NO_SIDE_EFFECTS__
function _overwrite(tx) {
  return new $ZodCheckOverwrite({
    check: 'overwrite',
    tx,
  })
}
// @__NO_SIDE_EFFECTS__
function _normalize(form) {
  return /* @__PURE__ */ _overwrite((input) => input.normalize(form))
}
var trimTx = (input) => input.trim()
var toLowerCaseTx = (input) => input.toLowerCase()
var toUpperCaseTx = (input) => input.toUpperCase()
// @__NO_SIDE_EFFECTS__
function _trim() {
  return /* @__PURE__ */ _overwrite(trimTx)
}
// @__NO_SIDE_EFFECTS__
function _toLowerCase() {
  return /* @__PURE__ */ _overwrite(toLowerCaseTx)
}
// @__NO_SIDE_EFFECTS__
function _toUpperCase() {
  return /* @__PURE__ */ _overwrite(toUpperCaseTx)
}
// @__NO_SIDE_EFFECTS__
function _slugify() {
  return /* @__PURE__ */ _overwrite(slugify)
}
// @__NO_SIDE_EFFECTS__
function _array(Class, element, params) {
  return new Class({
    type: 'array',
    element,
    // get element() {
    //   return element;
    // },
    ...normalizeParams(params),
  })
}
// @__NO_SIDE_EFFECTS__
function _custom(Class, fn, _params) {
  const norm = normalizeParams(_params)
  norm.abort ?? (norm.abort = true)
  const schema = new Class({
    type: 'custom',
    check: 'custom',
    fn,
    ...norm,
  })
  return schema
}
// @__NO_SIDE_EFFECTS__
function _refine(Class, fn, _params) {
  const schema = new Class({
    type: 'custom',
    check: 'custom',
    fn,
    ...normalizeParams(_params),
  })
  return schema
}
// @__NO_SIDE_EFFECTS__
function _superRefine(fn, params) {
  const ch = /* @__PURE__ */ _check((payload) => {
    payload.addIssue = (issue2) => {
      if (typeof issue2 === 'string') {
        payload.issues.push(issue(issue2, payload.value, ch._zod.def))
      } else {
        const _issue = issue(issue2)
        if (_issue.fatal) _issue.continue = false
        _issue.code ?? (_issue.code = 'custom')
        if (!('input' in _issue)) _issue.input = payload.value
        _issue.inst ?? (_issue.inst = ch)
        _issue.continue ?? (_issue.continue = !ch._zod.def.abort)
        payload.issues.push(_issue)
      }
    }
    return fn(payload.value, payload)
  }, params)
  return ch
}
// @__NO_SIDE_EFFECTS__
function _check(fn, params) {
  const ch = new $ZodCheck({
    check: 'custom',
    ...normalizeParams(params),
  })
  ch._zod.check = fn
  return ch
}

// ../../node_modules/zod/v4/core/to-json-schema.js
function assignProps(target, ...sources) {
  for (const source of sources) {
    for (const key of Reflect.ownKeys(source)) {
      if (Object.prototype.propertyIsEnumerable.call(source, key)) {
        assignProp(target, key, source[key])
      }
    }
  }
  return target
}
function initializeContext(params) {
  let target = params?.target ?? 'draft-2020-12'
  if (target === 'draft-4') target = 'draft-04'
  if (target === 'draft-7') target = 'draft-07'
  return {
    processors: params.processors ?? {},
    metadataRegistry: params?.metadata ?? globalRegistry,
    target,
    unrepresentable: params?.unrepresentable ?? 'throw',
    override: params?.override ?? (() => {}),
    io: params?.io ?? 'output',
    counter: 0,
    seen: /* @__PURE__ */ new Map(),
    sharedDefsExtractedFor: void 0,
    sharedEmitDoneFor: void 0,
    cycles: params?.cycles ?? 'ref',
    reused: params?.reused ?? 'inline',
    intersections: [],
    independent: /* @__PURE__ */ new WeakSet(),
    deferred: [],
    external: params?.external ?? void 0,
  }
}
function handleUnrepresentable(schema, ctx, json, params, message) {
  const result =
    typeof ctx.unrepresentable === 'function'
      ? ctx.unrepresentable({ zodSchema: schema, path: params.path, message })
      : ctx.unrepresentable
  if (result === 'any') return false
  if (result === void 0 || result === 'throw') throw new Error(message)
  Object.assign(json, result)
  return true
}
function processSchema(schema, ctx, _params = { path: [], schemaPath: [] }) {
  var _a3
  const def = schema._zod.def
  const seen = ctx.seen.get(schema)
  if (seen) {
    seen.count++
    const isCycle = _params.schemaPath.includes(schema)
    if (isCycle) {
      seen.cycle = _params.path
    }
    return seen.schema
  }
  const result = { schema: {}, count: 1, cycle: void 0, path: _params.path }
  ctx.seen.set(schema, result)
  ctx.sharedDefsExtractedFor = void 0
  ctx.sharedEmitDoneFor = void 0
  const overrideSchema = schema._zod.toJSONSchema?.()
  if (overrideSchema) {
    result.schema = overrideSchema
  } else {
    const params = {
      ..._params,
      schemaPath: [..._params.schemaPath, schema],
      path: _params.path,
    }
    if (schema._zod.processJSONSchema) {
      schema._zod.processJSONSchema(ctx, result.schema, params)
    } else {
      const _json = result.schema
      const processor = ctx.processors[def.type]
      if (!processor) {
        throw new Error(`[toJSONSchema]: Non-representable type encountered: ${def.type}`)
      }
      processor(schema, ctx, _json, params)
    }
    const parent = schema._zod.parent
    if (parent) {
      if (!result.ref) result.ref = parent
      processSchema(parent, ctx, params)
      ctx.seen.get(parent).isParent = true
    }
  }
  const meta2 = ctx.metadataRegistry.get(schema)
  if (meta2) {
    assignProps(result.schema, meta2)
    if (!result.schema.id || typeof result.schema.id !== 'string') delete result.schema.id
  }
  if (ctx.io === 'input' && isTransforming(schema)) {
    delete result.schema.examples
    delete result.schema.default
  }
  if (ctx.io === 'input' && '_prefault' in result.schema)
    (_a3 = result.schema).default ?? (_a3.default = result.schema._prefault)
  delete result.schema._prefault
  const _result = ctx.seen.get(schema)
  return _result.schema
}
function encodeJSONPointerSegment(segment) {
  return segment.replace(/~/g, '~0').replace(/\//g, '~1')
}
function extractDefs(ctx, schema) {
  const root = ctx.seen.get(schema)
  if (!root) throw new Error('Unprocessed schema. This is a bug in Zod.')
  if (ctx.external && ctx.sharedDefsExtractedFor === ctx.external) return
  const idToSchema = /* @__PURE__ */ new Map()
  for (const entry of ctx.seen.entries()) {
    const id = entry[1].defId ?? entry[1].schema.id
    if (id) {
      const existing = idToSchema.get(id)
      if (existing && existing !== entry[0]) {
        throw new Error(
          `Duplicate schema id "${id}" detected during JSON Schema conversion. Two different schemas cannot share the same id when converted together.`,
        )
      }
      idToSchema.set(id, entry[0])
    }
  }
  const nextId = (prefix) => {
    let id
    do {
      id = prefix + ctx.counter++
    } while (idToSchema.has(id) || (ctx.external && Object.hasOwn(ctx.external.defs, id)))
    return id
  }
  const externalId = (schema2) => {
    const registry2 = ctx.external.registry
    const id = registry2.get(schema2)?.id
    return id !== void 0 && registry2._idmap.get(id) === schema2 ? id : void 0
  }
  const makeURI = (entry) => {
    const defsSegment = ctx.target === 'draft-2020-12' ? '$defs' : 'definitions'
    if (ctx.external) {
      const registered = externalId(entry[0])
      const uriGenerator = ctx.external.uri ?? ((id2) => id2)
      if (registered || (registered === '' && ctx.external.uri)) {
        return { ref: uriGenerator(registered) }
      }
      const id = entry[1].defId ?? entry[1].schema.id ?? nextId('schema')
      const shared = uriGenerator(ctx.external.sharedId ?? '__shared')
      return { defId: id, ref: `${shared}#/${defsSegment}/${encodeJSONPointerSegment(id)}` }
    }
    const uriPrefix = `#`
    const defUriPrefix = `${uriPrefix}/${defsSegment}/`
    if (entry[1] === root && !entry[1].schema.id) {
      return { ref: uriPrefix }
    }
    const defId = entry[1].schema.id ?? nextId('__schema')
    return { defId, ref: defUriPrefix + encodeJSONPointerSegment(defId) }
  }
  const extractToDef = (entry) => {
    if (entry[1].schema.$ref) {
      return
    }
    const seen = entry[1]
    const { ref, defId } = makeURI(entry)
    seen.def = { ...seen.schema }
    if (defId) seen.defId = defId
    const schema2 = seen.schema
    for (const key in schema2) {
      delete schema2[key]
    }
    schema2.$ref = ref
  }
  if (ctx.cycles === 'throw') {
    for (const entry of ctx.seen.entries()) {
      const seen = entry[1]
      if (seen.cycle) {
        throw new Error(`Cycle detected: #/${seen.cycle?.join('/')}/<root>

Set the \`cycles\` parameter to \`"ref"\` to resolve cyclical schemas with defs.`)
      }
    }
  }
  for (const entry of ctx.seen.entries()) {
    const seen = entry[1]
    if (schema === entry[0]) {
      extractToDef(entry)
      continue
    }
    if (ctx.external && externalId(entry[0]) !== void 0) {
      extractToDef(entry)
      continue
    }
    const id = seen.schema.id
    if (id) {
      extractToDef(entry)
      continue
    }
    if (seen.cycle) {
      extractToDef(entry)
      continue
    }
    if (seen.count > 1) {
      if (ctx.reused === 'ref') {
        extractToDef(entry)
      }
    }
  }
  if (ctx.external) ctx.sharedDefsExtractedFor = ctx.external
}
function compactTypeUnion(schema) {
  const options = schema.anyOf
  if (!Array.isArray(options) || options.length === 0 || schema.type !== void 0) return
  const types = []
  for (const option of options) {
    if (!option || typeof option !== 'object') return
    compactTypeUnion(option)
    const keys = Object.keys(option)
    if (keys.length !== 1 || keys[0] !== 'type') return
    const type = option.type
    for (const member of Array.isArray(type) ? type : [type]) {
      if (typeof member !== 'string') return
      if (!types.includes(member)) types.push(member)
    }
  }
  delete schema.anyOf
  schema.type = types.length === 1 ? types[0] : types
}
var FOLDABLE_KEYS = /* @__PURE__ */ new Set(['type', 'properties', 'required', 'additionalProperties'])
var UNION_KEYS = ['oneOf', 'anyOf']
function undeclaredConstraint(member) {
  const extra = member.additionalProperties
  if (extra === void 0 || extra === false || typeof extra !== 'object' || extra === null) return null
  return Object.keys(extra).length ? extra : null
}
function foldObjects(members2) {
  const objects = []
  for (const member of members2) {
    if (typeof member !== 'object' || member.type !== 'object') return null
    for (const key in member) {
      if (!FOLDABLE_KEYS.has(key)) return null
    }
    objects.push(member)
  }
  const properties = {}
  const required2 = /* @__PURE__ */ new Set()
  for (const object2 of objects) {
    for (const key in object2.properties) {
      if (Object.hasOwn(properties, key)) continue
      const parts = []
      for (const other of objects) {
        const part = other.properties?.[key] ?? undeclaredConstraint(other)
        if (part === null || part === void 0) continue
        if (!parts.some((seen) => JSON.stringify(seen) === JSON.stringify(part))) parts.push(part)
      }
      const merged = parts.length === 1 ? parts[0] : (foldObjects(parts) ?? { allOf: parts })
      assignProp(properties, key, merged)
    }
    for (const key of object2.required ?? []) required2.add(key)
  }
  const folded = { type: 'object', properties }
  if (required2.size) folded.required = [...required2]
  if (objects.every((object2) => object2.additionalProperties === false)) {
    folded.additionalProperties = false
  } else {
    const constraints = []
    for (const object2 of objects) {
      const constraint = undeclaredConstraint(object2)
      if (constraint && !constraints.some((seen) => JSON.stringify(seen) === JSON.stringify(constraint)))
        constraints.push(constraint)
    }
    if (constraints.length === 1) folded.additionalProperties = constraints[0]
    else if (constraints.length > 1) folded.additionalProperties = { allOf: constraints }
  }
  return folded
}
function foldIntersection(json) {
  const allOf = json.allOf
  if (!Array.isArray(allOf) || allOf.length < 2) return
  for (const key of FOLDABLE_KEYS) if (key in json) return
  const unions = allOf.filter((m) => UNION_KEYS.some((k) => Array.isArray(m[k])))
  let folded = null
  if (!unions.length) {
    folded = foldObjects(allOf)
  } else {
    const union2 = unions[0]
    const keyword = UNION_KEYS.find((k) => Array.isArray(union2[k]))
    if (Object.keys(union2).length !== 1) return
    const rest2 = allOf.filter((m) => m !== union2)
    const branches = union2[keyword].map((branch) => foldObjects([...rest2, branch]))
    if (branches.some((b) => !b)) return
    folded = { [keyword]: branches }
  }
  if (!folded) return
  delete json.allOf
  assignProps(json, folded)
}
function finalize(ctx, schema) {
  const root = ctx.seen.get(schema)
  if (!root) throw new Error('Unprocessed schema. This is a bug in Zod.')
  const flattenRef = (zodSchema) => {
    const seen = ctx.seen.get(zodSchema)
    if (seen.ref === null) return
    const schema2 = seen.def ?? seen.schema
    const _cached = { ...schema2 }
    const ref = seen.ref
    seen.ref = null
    if (ref) {
      flattenRef(ref)
      const refSeen = ctx.seen.get(ref)
      const refSchema = refSeen.schema
      const inherited = seen.inherit ? seen.inherit(refSchema) : refSchema
      if (inherited.$ref && (ctx.target === 'draft-07' || ctx.target === 'draft-04' || ctx.target === 'openapi-3.0')) {
        schema2.allOf = schema2.allOf ?? []
        schema2.allOf.push(inherited)
      } else {
        assignProps(schema2, inherited)
      }
      assignProps(schema2, _cached)
      const isParentRef = zodSchema._zod.parent === ref
      if (isParentRef) {
        for (const key in schema2) {
          if (key === '$ref' || key === 'allOf') continue
          if (!(key in _cached)) {
            delete schema2[key]
          }
        }
      }
      if (refSchema.$ref && refSeen.def) {
        for (const key in schema2) {
          if (key === '$ref' || key === 'allOf') continue
          if (key in refSeen.def && JSON.stringify(schema2[key]) === JSON.stringify(refSeen.def[key])) {
            delete schema2[key]
          }
        }
      }
    }
    const parent = zodSchema._zod.parent
    if (ref && parent && parent !== ref) {
      flattenRef(parent)
      const parentSeen = ctx.seen.get(parent)
      if (parentSeen?.schema.$ref) {
        schema2.$ref = parentSeen.schema.$ref
        if (parentSeen.def) {
          for (const key in schema2) {
            if (key === '$ref' || key === 'allOf') continue
            if (key in parentSeen.def && JSON.stringify(schema2[key]) === JSON.stringify(parentSeen.def[key])) {
              delete schema2[key]
            }
          }
        }
      }
    }
    ctx.override({
      zodSchema,
      jsonSchema: schema2,
      path: seen.path ?? [],
    })
  }
  if (!ctx.external || ctx.sharedEmitDoneFor !== ctx.external) {
    for (const entry of [...ctx.seen.entries()].reverse()) {
      flattenRef(entry[0])
    }
    if (ctx.target !== 'openapi-3.0') {
      for (const entry of ctx.seen.entries()) {
        compactTypeUnion(entry[1].def ?? entry[1].schema)
      }
    }
    for (const rewrite of ctx.deferred) rewrite()
    if (ctx.intersections.length) {
      const carriers = /* @__PURE__ */ new Map()
      for (const seen of ctx.seen.values()) {
        for (const json of [seen.schema, seen.def]) {
          const allOf = json?.allOf
          if (!Array.isArray(allOf)) continue
          const existing = carriers.get(allOf)
          if (existing) existing.push(json)
          else carriers.set(allOf, [json])
        }
      }
      for (const allOf of ctx.intersections) {
        for (const json of carriers.get(allOf) ?? []) foldIntersection(json)
      }
    }
  }
  const result = {}
  if (ctx.target === 'draft-2020-12') {
    result.$schema = 'https://json-schema.org/draft/2020-12/schema'
  } else if (ctx.target === 'draft-07') {
    result.$schema = 'http://json-schema.org/draft-07/schema#'
  } else if (ctx.target === 'draft-04') {
    result.$schema = 'http://json-schema.org/draft-04/schema#'
  } else if (ctx.target === 'openapi-3.0') {
  } else {
  }
  if (ctx.external?.uri) {
    const id = ctx.external.registry.get(schema)?.id
    if (id === void 0) throw new Error('Schema is missing an `id` property')
    result.$id = ctx.external.uri(id)
  }
  assignProps(result, root.defId ? root.schema : (root.def ?? root.schema))
  const rootMetaId = ctx.metadataRegistry.get(schema)?.id
  if (rootMetaId !== void 0 && result.id === rootMetaId) delete result.id
  const defs = ctx.external?.defs ?? {}
  if (!ctx.external || ctx.sharedEmitDoneFor !== ctx.external) {
    for (const entry of ctx.seen.entries()) {
      const seen = entry[1]
      if (seen.def && seen.defId) {
        if (seen.def.id === seen.defId) delete seen.def.id
        assignProp(defs, seen.defId, seen.def)
      }
    }
  }
  if (ctx.external) ctx.sharedEmitDoneFor = ctx.external
  if (ctx.external) {
  } else {
    if (Object.keys(defs).length > 0) {
      if (ctx.target === 'draft-2020-12') {
        result.$defs = defs
      } else {
        result.definitions = defs
      }
    }
  }
  try {
    const finalized = JSON.parse(JSON.stringify(result))
    Object.defineProperty(finalized, '~standard', {
      value: {
        ...schema['~standard'],
        jsonSchema: {
          input: createStandardJSONSchemaMethod(schema, 'input', ctx.processors),
          output: createStandardJSONSchemaMethod(schema, 'output', ctx.processors),
        },
      },
      enumerable: false,
      writable: false,
    })
    return finalized
  } catch (_err) {
    throw new Error('Error converting schema to JSON.')
  }
}
function isTransforming(_schema, _ctx) {
  const ctx = _ctx ?? { seen: /* @__PURE__ */ new Set() }
  if (ctx.seen.has(_schema)) return false
  ctx.seen.add(_schema)
  const def = _schema._zod.def
  if (def.type === 'transform') return true
  if (def.type === 'array') return isTransforming(def.element, ctx)
  if (def.type === 'set') return isTransforming(def.valueType, ctx)
  if (def.type === 'lazy') return isTransforming(_schema._zod.innerType, ctx)
  if (
    def.type === 'promise' ||
    def.type === 'optional' ||
    def.type === 'nonoptional' ||
    def.type === 'nullable' ||
    def.type === 'readonly' ||
    def.type === 'default' ||
    def.type === 'prefault' ||
    def.type === 'catch'
  ) {
    return isTransforming(def.innerType, ctx)
  }
  if (def.type === 'intersection') {
    return isTransforming(def.left, ctx) || isTransforming(def.right, ctx)
  }
  if (def.type === 'record' || def.type === 'map') {
    return isTransforming(def.keyType, ctx) || isTransforming(def.valueType, ctx)
  }
  if (def.type === 'pipe') {
    if (_schema._zod.traits.has('$ZodCodec')) return true
    return isTransforming(def.in, ctx) || isTransforming(def.out, ctx)
  }
  if (def.type === 'object') {
    for (const key in def.shape) {
      if (isTransforming(def.shape[key], ctx)) return true
    }
    return false
  }
  if (def.type === 'union') {
    for (const option of def.options) {
      if (isTransforming(option, ctx)) return true
    }
    return false
  }
  if (def.type === 'tuple') {
    for (const item of def.items) {
      if (isTransforming(item, ctx)) return true
    }
    if (def.rest && isTransforming(def.rest, ctx)) return true
    return false
  }
  return false
}
var createToJSONSchemaMethod =
  (schema, processors = {}) =>
  (params) => {
    const ctx = initializeContext({ ...params, processors })
    processSchema(schema, ctx)
    extractDefs(ctx, schema)
    return finalize(ctx, schema)
  }
var createStandardJSONSchemaMethod =
  (schema, io, processors = {}) =>
  (params) => {
    const { libraryOptions, target } = params ?? {}
    const ctx = initializeContext({ ...(libraryOptions ?? {}), target, io, processors })
    processSchema(schema, ctx)
    extractDefs(ctx, schema)
    return finalize(ctx, schema)
  }

// ../../node_modules/zod/v4/core/json-schema-processors.js
var narrowMin = (agg, key, value) => {
  if (agg[key] === void 0 || value > agg[key]) agg[key] = value
}
var narrowMax = (agg, key, value) => {
  if (agg[key] === void 0 || value < agg[key]) agg[key] = value
}
var narrowBoth = (agg, value) => {
  narrowMin(agg, 'minimum', value)
  narrowMax(agg, 'maximum', value)
}
var addDivisor = (agg, value) => {
  agg.multipleOf ?? (agg.multipleOf = [])
  if (!agg.multipleOf.includes(value)) agg.multipleOf.push(value)
}
var addPattern = (agg, pattern) => {
  agg.patterns ?? (agg.patterns = /* @__PURE__ */ new Set())
  agg.patterns.add(pattern)
}
var intersectMime = (agg, mime) => {
  agg.mime = agg.mime ? agg.mime.filter((m) => mime.includes(m)) : [...mime]
}
var setFormat = (agg, format) => {
  agg.format = format
  if (format.includes('int')) agg.isInt = true
}
var minContributor = (agg, def) => narrowMin(agg, 'minimum', def.minimum)
var maxContributor = (agg, def) => narrowMax(agg, 'maximum', def.maximum)
var formatContributor = (ranges) => (agg, def) => {
  setFormat(agg, def.format)
  const [minimum, maximum] = ranges[def.format]
  narrowMin(agg, 'minimum', minimum)
  narrowMax(agg, 'maximum', maximum)
}
var contributors = {
  greater_than: (agg, def) => narrowMin(agg, def.inclusive ? 'minimum' : 'exclusiveMinimum', def.value),
  less_than: (agg, def) => narrowMax(agg, def.inclusive ? 'maximum' : 'exclusiveMaximum', def.value),
  multiple_of: (agg, def) => addDivisor(agg, def.value),
  number_format: formatContributor(NUMBER_FORMAT_RANGES),
  bigint_format: formatContributor(BIGINT_FORMAT_RANGES),
  min_length: minContributor,
  max_length: maxContributor,
  length_equals: (agg, def) => narrowBoth(agg, def.length),
  min_size: minContributor,
  max_size: maxContributor,
  size_equals: (agg, def) => narrowBoth(agg, def.size),
  string_format: (agg, def, ch) => {
    if (def.format === 'lowercase' || def.format === 'uppercase') agg.format ?? (agg.format = def.format)
    else if (def.format !== 'regex' && ch._zod.traits.has('$ZodCheckStringFormat')) setFormat(agg, def.format)
    if (def.pattern) addPattern(agg, def.pattern)
    if (def.format === 'base64' || def.format === 'base64url') agg.contentEncoding = def.format
    if (def.local || def.precision === -1) agg.laxFormat = true
  },
  mime_type: (agg, def) => intersectMime(agg, def.mime),
}
function aggregateChecks(schema) {
  const agg = {}
  const def = schema._zod.def
  const list = schema._zod.traits.has('$ZodCheck') ? [schema, ...(def.checks ?? [])] : (def.checks ?? [])
  for (const ch of list) contributors[ch._zod.def.check]?.(agg, ch._zod.def, ch)
  const bag = schema._zod.bag
  if (bag.minimum !== void 0) narrowMin(agg, 'minimum', bag.minimum)
  if (bag.exclusiveMinimum !== void 0) narrowMin(agg, 'exclusiveMinimum', bag.exclusiveMinimum)
  if (bag.maximum !== void 0) narrowMax(agg, 'maximum', bag.maximum)
  if (bag.exclusiveMaximum !== void 0) narrowMax(agg, 'exclusiveMaximum', bag.exclusiveMaximum)
  if (bag.multipleOf !== void 0) addDivisor(agg, bag.multipleOf)
  if (bag.format !== void 0) {
    agg.format ?? (agg.format = bag.format)
    if (bag.format.includes('int')) agg.isInt = true
  }
  if (bag.mime) intersectMime(agg, bag.mime)
  for (const pattern of bag.patterns ?? []) addPattern(agg, pattern)
  return agg
}
var formatMap = {
  guid: 'uuid',
  url: 'uri',
  datetime: 'date-time',
  json_string: 'json-string',
  regex: '',
  // do not set
}
var exactPatterns = /* @__PURE__ */ new Map([
  [base64Charset, base64],
  [base64urlCharset, base64url],
])
var bothCases = (t) => (t[0] === '\\' ? t : t.toLowerCase() + t.toUpperCase())
var patternSource = (p) => {
  const { source, flags } = exactPatterns.get(p) ?? p
  const inexact = /\\[1-9ckpux]|\(\?<?[\w-]|[^ -~]|\[(\\.|[^\\\]])*([^a-z]-[a-z]|[^a-zA-Z]-[A-Z]|[a-z]-[{-~])/
  if (!flags.includes('i') || /[uv]/.test(flags) || inexact.test(source)) return source
  return source.replace(/\\.|\[(\\.|[^\\\]])*]|[a-z]/gi, (t) =>
    t[0] === '[' ? t.replace(/\\.|[a-z](-[a-z])?/gi, bothCases) : t[1] ? t : `[${bothCases(t)}]`,
  )
}
var stringProcessor = (schema, ctx, _json, _params) => {
  const json = _json
  json.type = 'string'
  const { minimum, maximum, format, patterns, contentEncoding, laxFormat } = aggregateChecks(schema)
  if (typeof minimum === 'number') json.minLength = minimum
  if (typeof maximum === 'number') json.maxLength = maximum
  if (format) {
    json.format = formatMap[format] ?? format
    if (json.format === '') delete json.format
    if (format === 'time' || laxFormat) {
      delete json.format
    }
  }
  if (contentEncoding) json.contentEncoding = contentEncoding
  if (patterns && patterns.size > 0) {
    const patternList = [...patterns].map(patternSource)
    if (patternList.length === 1) json.pattern = patternList[0]
    else if (patternList.length > 1) {
      json.allOf = [
        ...patternList.map((pattern) => ({
          ...(ctx.target === 'draft-07' || ctx.target === 'draft-04' || ctx.target === 'openapi-3.0'
            ? { type: 'string' }
            : {}),
          pattern,
        })),
      ]
    }
  }
}
var numberProcessor = (schema, ctx, _json, params) => {
  const json = _json
  const { minimum, maximum, multipleOf, exclusiveMaximum, exclusiveMinimum, isInt } = aggregateChecks(schema)
  json.type = isInt ? 'integer' : 'number'
  const exMin = typeof exclusiveMinimum === 'number' && exclusiveMinimum >= (minimum ?? Number.NEGATIVE_INFINITY)
  const exMax = typeof exclusiveMaximum === 'number' && exclusiveMaximum <= (maximum ?? Number.POSITIVE_INFINITY)
  const legacy = ctx.target === 'draft-04' || ctx.target === 'openapi-3.0'
  if (exMin) {
    if (legacy) {
      json.minimum = exclusiveMinimum
      json.exclusiveMinimum = true
    } else {
      json.exclusiveMinimum = exclusiveMinimum
    }
  } else if (typeof minimum === 'number') {
    json.minimum = minimum
  }
  if (exMax) {
    if (legacy) {
      json.maximum = exclusiveMaximum
      json.exclusiveMaximum = true
    } else {
      json.exclusiveMaximum = exclusiveMaximum
    }
  } else if (typeof maximum === 'number') {
    json.maximum = maximum
  }
  if (multipleOf) {
    const divisors = /* @__PURE__ */ new Set()
    for (const divisor of multipleOf) {
      if (Number.isFinite(divisor) && divisor !== 0) divisors.add(Math.abs(divisor))
      else
        handleUnrepresentable(
          schema,
          ctx,
          json,
          params,
          `A multipleOf divisor of ${divisor} cannot be represented in JSON Schema`,
        )
    }
    const [first, ...rest2] = divisors
    if (first !== void 0) json.multipleOf = first
    if (rest2.length) json.allOf = [...(json.allOf ?? []), ...rest2.map((m) => ({ multipleOf: m }))]
  }
}
var booleanProcessor = (_schema, _ctx, json, _params) => {
  json.type = 'boolean'
}
var bigintProcessor = (schema, ctx, json, params) => {
  handleUnrepresentable(schema, ctx, json, params, 'BigInt cannot be represented in JSON Schema')
}
var nullProcessor = (_schema, ctx, json, _params) => {
  if (ctx.target === 'openapi-3.0') {
    json.type = 'string'
    json.nullable = true
    json.enum = [null]
  } else {
    json.type = 'null'
  }
}
var neverProcessor = (_schema, _ctx, json, _params) => {
  json.not = {}
}
var unknownProcessor = (_schema, _ctx, _json, _params) => {}
var dateProcessor = (schema, ctx, json, params) => {
  handleUnrepresentable(schema, ctx, json, params, 'Date cannot be represented in JSON Schema')
}
var enumProcessor = (schema, _ctx, json, _params) => {
  const def = schema._zod.def
  const values = getEnumValues(def.entries)
  if (values.length === 0) {
    json.not = {}
    return
  }
  if (values.every((v) => typeof v === 'number')) json.type = 'number'
  if (values.every((v) => typeof v === 'string')) json.type = 'string'
  json.enum = values
}
var literalProcessor = (schema, ctx, json, params) => {
  const def = schema._zod.def
  if (def.values.length === 0) {
    json.not = {}
    return
  }
  const members2 = /* @__PURE__ */ new Set()
  for (const val of def.values) {
    if (typeof val === 'bigint') {
      if (handleUnrepresentable(schema, ctx, json, params, 'BigInt literals cannot be represented in JSON Schema'))
        return
      if (!Number.isSafeInteger(Number(val))) return
      members2.add(Number(val))
    } else if (val === void 0 || (typeof val === 'number' && !Number.isFinite(val))) {
      if (handleUnrepresentable(schema, ctx, json, params, `Literal \`${val}\` cannot be represented in JSON Schema`))
        return
    } else {
      members2.add(val)
    }
  }
  const vals = [...members2]
  if (vals.length === 0) {
  } else if (vals.length === 1) {
    const val = vals[0]
    if (val === null && ctx.target === 'openapi-3.0') return nullProcessor(schema, ctx, json, params)
    json.type = val === null ? 'null' : typeof val
    if (ctx.target === 'draft-04' || ctx.target === 'openapi-3.0') {
      json.enum = [val]
    } else {
      json.const = val
    }
  } else {
    if (vals.every((v) => typeof v === 'number')) json.type = 'number'
    if (vals.every((v) => typeof v === 'string')) json.type = 'string'
    if (vals.every((v) => typeof v === 'boolean')) json.type = 'boolean'
    if (vals.every((v) => v === null)) json.type = 'null'
    json.enum = vals
  }
}
var customProcessor = (schema, ctx, json, params) => {
  handleUnrepresentable(schema, ctx, json, params, 'Custom types cannot be represented in JSON Schema')
}
var transformProcessor = (schema, ctx, json, params) => {
  handleUnrepresentable(schema, ctx, json, params, 'Transforms cannot be represented in JSON Schema')
}
var arrayProcessor = (schema, ctx, _json, params) => {
  const json = _json
  const def = schema._zod.def
  const { minimum, maximum } = aggregateChecks(schema)
  if (typeof minimum === 'number') json.minItems = minimum
  if (typeof maximum === 'number') json.maxItems = maximum
  json.type = 'array'
  json.items = processSchema(def.element, ctx, {
    ...params,
    path: [...params.path, 'items'],
  })
}
function inputOptin(schema) {
  const def = schema._zod.def
  if (def.type === 'pipe' && def.in._zod.traits.has('$ZodTransform')) {
    return inputOptin(def.out)
  }
  if (def.type === 'catch') {
    return inputOptin(def.innerType)
  }
  return schema._zod.optin
}
var objectProcessor = (schema, ctx, _json, params) => {
  const json = _json
  const def = schema._zod.def
  const shape = def.shape
  const symbolKeys = Object.getOwnPropertySymbols(shape)
  if (
    symbolKeys.length &&
    handleUnrepresentable(schema, ctx, json, params, 'Symbol keys cannot be represented in JSON Schema')
  ) {
    return
  }
  json.type = 'object'
  json.properties = {}
  for (const key in shape) {
    assignProp(
      json.properties,
      key,
      processSchema(shape[key], ctx, {
        ...params,
        path: [...params.path, 'properties', key],
      }),
    )
  }
  const requiredKeys = []
  for (const key of Object.keys(shape)) {
    const field = def.shape[key]
    if (ctx.io === 'input' ? inputOptin(field) === void 0 : field._zod.optout === void 0) {
      requiredKeys.push(key)
    }
  }
  if (requiredKeys.length > 0) {
    json.required = requiredKeys
  }
  if (def.catchall?._zod.def.type === 'never') {
    json.additionalProperties = false
  } else if (!def.catchall) {
    if (ctx.io === 'output') json.additionalProperties = false
  } else if (def.catchall) {
    json.additionalProperties = processSchema(def.catchall, ctx, {
      ...params,
      path: [...params.path, 'additionalProperties'],
    })
  }
}
var unionProcessor = (schema, ctx, json, params) => {
  const def = schema._zod.def
  const isExclusive = def.inclusive === false
  const options = def.options.map((x, i) =>
    processSchema(x, ctx, {
      ...params,
      path: [...params.path, isExclusive ? 'oneOf' : 'anyOf', i],
    }),
  )
  if (isExclusive) {
    json.oneOf = options
  } else {
    json.anyOf = options
  }
}
var intersectionProcessor = (schema, ctx, json, params) => {
  const def = schema._zod.def
  const a = processSchema(def.left, ctx, {
    ...params,
    path: [...params.path, 'allOf', 0],
  })
  const b = processSchema(def.right, ctx, {
    ...params,
    path: [...params.path, 'allOf', 1],
  })
  const isSimpleIntersection = (val) =>
    'allOf' in val && Object.keys(val).length === 1 && ctx.independent.has(val.allOf) === !!def.independent
  const allOf = [...(isSimpleIntersection(a) ? a.allOf : [a]), ...(isSimpleIntersection(b) ? b.allOf : [b])]
  json.allOf = allOf
  if (def.independent) ctx.independent.add(allOf)
  else ctx.intersections.push(allOf)
}
var nullableProcessor = (schema, ctx, json, params) => {
  const def = schema._zod.def
  const inner = processSchema(def.innerType, ctx, params)
  const seen = ctx.seen.get(schema)
  if (ctx.target === 'openapi-3.0') {
    seen.ref = def.innerType
    seen.inherit = openapiNullable
    json.nullable = true
  } else {
    json.anyOf = [inner, { type: 'null' }]
  }
}
var openapiNullable = (inner) =>
  inner.enum && !inner.enum.includes(null) ? { ...inner, enum: [...inner.enum, null] } : inner
var nonoptionalProcessor = (schema, ctx, _json, params) => {
  const def = schema._zod.def
  processSchema(def.innerType, ctx, params)
  const seen = ctx.seen.get(schema)
  seen.ref = def.innerType
}
function writeDefault(key, value, schema, ctx, json, params) {
  let kind = 'Non-JSON'
  const serialized = JSON.stringify(value, (_, val) => {
    if (typeof val !== 'bigint') return val
    kind = 'BigInt'
    return null
  })
  if (serialized !== void 0 && kind !== 'BigInt') json[key] = JSON.parse(serialized)
  else if (value !== void 0)
    handleUnrepresentable(schema, ctx, json, params, `${kind} defaults cannot be represented in JSON Schema`)
}
var defaultProcessor = (schema, ctx, json, params) => {
  const def = schema._zod.def
  processSchema(def.innerType, ctx, params)
  const seen = ctx.seen.get(schema)
  seen.ref = def.innerType
  writeDefault('default', def.defaultValue, schema, ctx, json, params)
}
var prefaultProcessor = (schema, ctx, json, params) => {
  const def = schema._zod.def
  processSchema(def.innerType, ctx, params)
  const seen = ctx.seen.get(schema)
  seen.ref = def.innerType
  if (ctx.io === 'input') writeDefault('_prefault', def.defaultValue, schema, ctx, json, params)
}
var catchProcessor = (schema, ctx, json, params) => {
  const def = schema._zod.def
  processSchema(def.innerType, ctx, params)
  const seen = ctx.seen.get(schema)
  seen.ref = def.innerType
  let catchValue
  try {
    catchValue = def.catchValue(void 0)
  } catch {
    handleUnrepresentable(schema, ctx, json, params, 'Dynamic catch values are not supported in JSON Schema')
    return
  }
  writeDefault('default', catchValue, schema, ctx, json, params)
}
var pipeProcessor = (schema, ctx, _json, params) => {
  const def = schema._zod.def
  const inIsTransform = def.in._zod.traits.has('$ZodTransform')
  const innerType = ctx.io === 'input' ? (inIsTransform ? def.out : def.in) : def.out
  processSchema(innerType, ctx, params)
  const seen = ctx.seen.get(schema)
  seen.ref = innerType
}
var readonlyProcessor = (schema, ctx, json, params) => {
  const def = schema._zod.def
  processSchema(def.innerType, ctx, params)
  const seen = ctx.seen.get(schema)
  seen.ref = def.innerType
  json.readOnly = true
}
var optionalProcessor = (schema, ctx, _json, params) => {
  const def = schema._zod.def
  processSchema(def.innerType, ctx, params)
  const seen = ctx.seen.get(schema)
  seen.ref = def.innerType
}

// ../../node_modules/zod/v4/classic/errors.js
var _installedErrorProtos = /* @__PURE__ */ new WeakSet([Object.prototype, Error.prototype])
function _lazyMethod(proto, key, make) {
  Object.defineProperty(proto, key, {
    configurable: true,
    enumerable: false,
    get() {
      const value = make(this)
      Object.defineProperty(this, key, { value, configurable: true, writable: true })
      return value
    },
    set(value) {
      Object.defineProperty(this, key, { value, configurable: true, writable: true })
    },
  })
}
var initializer2 = (inst, issues) => {
  $ZodError.init(inst, issues)
  inst.name = 'ZodError'
  const proto = Object.getPrototypeOf(inst)
  if (_installedErrorProtos.has(proto)) return
  _installedErrorProtos.add(proto)
  _lazyMethod(proto, 'format', (self) => (mapper) => formatError(self, mapper))
  _lazyMethod(proto, 'flatten', (self) => (mapper) => flattenError(self, mapper))
  _lazyMethod(proto, 'addIssue', (self) => (issue2) => {
    self.issues.push(issue2)
    self.message = stringifyIssues(self.issues)
  })
  _lazyMethod(proto, 'addIssues', (self) => (issues2) => {
    self.issues.push(...issues2)
    self.message = stringifyIssues(self.issues)
  })
  Object.defineProperty(proto, 'isEmpty', {
    configurable: true,
    enumerable: false,
    get() {
      return this.issues.length === 0
    },
  })
}
var ZodRealError = /* @__PURE__ */ $constructor('ZodError', initializer2, void 0, {
  Parent: Error,
})

// ../../node_modules/zod/v4/classic/parse.js
var parse2 = /* @__PURE__ */ _parse(ZodRealError)
var parseAsync2 = /* @__PURE__ */ _parseAsync(ZodRealError)
var safeParse = /* @__PURE__ */ _safeParse(ZodRealError)
var safeParseAsync = /* @__PURE__ */ _safeParseAsync(ZodRealError)
var encode = /* @__PURE__ */ _encode(ZodRealError)
var decode = /* @__PURE__ */ _decode(ZodRealError)
var encodeAsync = /* @__PURE__ */ _encodeAsync(ZodRealError)
var decodeAsync = /* @__PURE__ */ _decodeAsync(ZodRealError)
var safeEncode = /* @__PURE__ */ _safeEncode(ZodRealError)
var safeDecode = /* @__PURE__ */ _safeDecode(ZodRealError)
var safeEncodeAsync = /* @__PURE__ */ _safeEncodeAsync(ZodRealError)
var safeDecodeAsync = /* @__PURE__ */ _safeDecodeAsync(ZodRealError)

// ../../node_modules/zod/v4/classic/schemas.js
function _ensureDefaultLocale() {
  if (!globalConfig.localeError) config(en_default())
}
function _ensureDefaultMemoizer() {
  if (!globalConfig.memoizer) config({ memoizer: memoizer() })
}
var ZodType = /* @__PURE__ */ $constructor(
  'ZodType',
  (inst, def) => {
    _ensureDefaultLocale()
    $ZodType.init(inst, def)
    inst.def = def
    inst.type = def.type
    return inst
  },
  {
    check(...chks) {
      const def = this.def
      return this.clone(
        mergeDefs(def, {
          checks: [
            ...(def.checks ?? []),
            ...chks.map((ch) =>
              typeof ch === 'function' ? { _zod: { check: ch, def: { check: 'custom' }, onattach: [] } } : ch,
            ),
          ],
        }),
        { parent: true },
      )
    },
    with(...chks) {
      return this.check(...chks)
    },
    clone(def, params) {
      return clone(this, def, params)
    },
    brand() {
      return this
    },
    register(reg, meta2) {
      reg.add(this, meta2)
      return this
    },
    refine(check, params) {
      return this.check(refine(check, params))
    },
    superRefine(refinement, params) {
      return this.check(superRefine(refinement, params))
    },
    overwrite(fn) {
      return this.check(_overwrite(fn))
    },
    optional() {
      return optional(this)
    },
    exactOptional() {
      return exactOptional(this)
    },
    nullable() {
      return nullable(this)
    },
    nullish() {
      return optional(nullable(this))
    },
    nonoptional(params) {
      return nonoptional(this, params)
    },
    array() {
      return array(this)
    },
    or(arg) {
      return union([this, arg])
    },
    and(arg) {
      return intersection(this, arg)
    },
    transform(tx) {
      return pipe(this, transform(tx))
    },
    default(d) {
      return _default(this, d)
    },
    prefault(d) {
      return prefault(this, d)
    },
    catch(params) {
      return _catch(this, params)
    },
    pipe(target) {
      return pipe(this, target)
    },
    readonly() {
      return readonly(this)
    },
    describe(description) {
      const cl = this.clone()
      globalRegistry.add(cl, { description })
      return cl
    },
    meta(...args) {
      if (args.length === 0) return globalRegistry.get(this)
      const cl = this.clone()
      globalRegistry.add(cl, args[0])
      return cl
    },
    isOptional() {
      return this.safeParse(void 0).success
    },
    isNullable() {
      return this.safeParse(null).success
    },
    apply(fn, ...args) {
      return args.length === 0 ? fn(this) : fn(this, ...args)
    },
    // Overrides core's `~standard` to add `jsonSchema`. Must stay a prototype entry: redefining it per instance demotes instances to dictionary mode.
    get '~standard'() {
      return hide(this, '~standard', {
        ...standardProps(this),
        jsonSchema: {
          input: createStandardJSONSchemaMethod(this, 'input'),
          output: createStandardJSONSchemaMethod(this, 'output'),
        },
      })
    },
    set '~standard'(value) {
      own(this, '~standard', value)
    },
    parse: function _parse2(data, params) {
      return parse2(this, data, params, { callee: _parse2 })
    },
    parseAsync: async function _parseAsync2(data, params) {
      return await parseAsync2(this, data, params, { callee: _parseAsync2 })
    },
    safeParse(data, params) {
      return safeParse(this, data, params)
    },
    async safeParseAsync(data, params) {
      return safeParseAsync(this, data, params)
    },
    // `spa` is an alias: same function object as `safeParseAsync`, as before.
    get spa() {
      return this?.safeParseAsync
    },
    set spa(value) {
      own(this, 'spa', value)
    },
    validate(data, params) {
      return validate(this, data, params)
    },
    validateAsync(data, params) {
      return validateAsync(this, data, params)
    },
    encode: function _encode2(data, params) {
      return encode(this, data, params, { callee: _encode2 })
    },
    decode: function _decode2(data, params) {
      return decode(this, data, params, { callee: _decode2 })
    },
    encodeAsync: async function _encodeAsync2(data, params) {
      return await encodeAsync(this, data, params, { callee: _encodeAsync2 })
    },
    decodeAsync: async function _decodeAsync2(data, params) {
      return await decodeAsync(this, data, params, { callee: _decodeAsync2 })
    },
    safeEncode(data, params) {
      return safeEncode(this, data, params)
    },
    safeDecode(data, params) {
      return safeDecode(this, data, params)
    },
    async safeEncodeAsync(data, params) {
      return safeEncodeAsync(this, data, params)
    },
    async safeDecodeAsync(data, params) {
      return safeDecodeAsync(this, data, params)
    },
    toJSONSchema(params) {
      return createToJSONSchemaMethod(this, {})(params)
    },
    // Reads through to the registry on every access, so it must not cache.
    get description() {
      return globalRegistry.get(this)?.description
    },
    // No setter: `schema._def = x` throws, as it did when `_def` was a non-writable own property.
    get _def() {
      return this._zod.def
    },
  },
)
var _ZodString = /* @__PURE__ */ $constructor(
  '_ZodString',
  (inst, def) => {
    $ZodString.init(inst, def)
    ZodType.init(inst, def)
    inst._zod.processJSONSchema = (ctx, json, params) => stringProcessor(inst, ctx, json, params)
  },
  /* @__PURE__ */ derived(
    {
      format: (inst) => aggregateChecks(inst).format ?? null,
      minLength: (inst) => aggregateChecks(inst).minimum ?? null,
      maxLength: (inst) => aggregateChecks(inst).maximum ?? null,
    },
    {
      regex(...args) {
        return this.check(_regex(...args))
      },
      includes(...args) {
        return this.check(_includes(...args))
      },
      startsWith(...args) {
        return this.check(_startsWith(...args))
      },
      endsWith(...args) {
        return this.check(_endsWith(...args))
      },
      min(...args) {
        return this.check(_minLength(...args))
      },
      max(...args) {
        return this.check(_maxLength(...args))
      },
      length(...args) {
        return this.check(_length(...args))
      },
      nonempty(...args) {
        return this.check(_minLength(1, ...args))
      },
      lowercase(params) {
        return this.check(_lowercase(params))
      },
      uppercase(params) {
        return this.check(_uppercase(params))
      },
      trim() {
        return this.check(_trim())
      },
      normalize(...args) {
        return this.check(_normalize(...args))
      },
      toLowerCase() {
        return this.check(_toLowerCase())
      },
      toUpperCase() {
        return this.check(_toUpperCase())
      },
      slugify() {
        return this.check(_slugify())
      },
    },
  ),
)
var ZodString = /* @__PURE__ */ $constructor(
  'ZodString',
  (inst, def) => {
    $ZodString.init(inst, def)
    _ZodString.init(inst, def)
  },
  {
    email(params) {
      return this.check(_email(ZodEmail, params))
    },
    url(params) {
      return this.check(_url(ZodURL, params))
    },
    jwt(params) {
      return this.check(_jwt(ZodJWT, params))
    },
    emoji(params) {
      return this.check(_emoji2(ZodEmoji, params))
    },
    guid(params) {
      return this.check(_guid(ZodGUID, params))
    },
    uuid(params) {
      return this.check(_uuid(ZodUUID, params))
    },
    uuidv4(params) {
      return this.check(_uuidv4(ZodUUID, params))
    },
    uuidv6(params) {
      return this.check(_uuidv6(ZodUUID, params))
    },
    uuidv7(params) {
      return this.check(_uuidv7(ZodUUID, params))
    },
    nanoid(params) {
      return this.check(_nanoid(ZodNanoID, params))
    },
    cuid(params) {
      return this.check(_cuid(ZodCUID, params))
    },
    cuid2(params) {
      return this.check(_cuid2(ZodCUID2, params))
    },
    ulid(params) {
      return this.check(_ulid(ZodULID, params))
    },
    base64(params) {
      return this.check(_base64(ZodBase64, params))
    },
    base64url(params) {
      return this.check(_base64url(ZodBase64URL, params))
    },
    xid(params) {
      return this.check(_xid(ZodXID, params))
    },
    ksuid(params) {
      return this.check(_ksuid(ZodKSUID, params))
    },
    ipv4(params) {
      return this.check(_ipv4(ZodIPv4, params))
    },
    ipv6(params) {
      return this.check(_ipv6(ZodIPv6, params))
    },
    cidrv4(params) {
      return this.check(_cidrv4(ZodCIDRv4, params))
    },
    cidrv6(params) {
      return this.check(_cidrv6(ZodCIDRv6, params))
    },
    e164(params) {
      return this.check(_e164(ZodE164, params))
    },
    datetime(params) {
      return this.check(_isoDateTime(ZodISODateTime, params))
    },
    date(params) {
      return this.check(_isoDate(ZodISODate, params))
    },
    time(params) {
      return this.check(_isoTime(ZodISOTime, params))
    },
    duration(params) {
      return this.check(_isoDuration(ZodISODuration, params))
    },
  },
)
function string2(params) {
  return _string(ZodString, params)
}
var ZodStringFormat = /* @__PURE__ */ $constructor('ZodStringFormat', (inst, def) => {
  $ZodStringFormat.init(inst, def)
  _ZodString.init(inst, def)
})
var ZodISODateTime = /* @__PURE__ */ $constructor('ZodISODateTime', (inst, def) => {
  $ZodISODateTime.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodISODate = /* @__PURE__ */ $constructor('ZodISODate', (inst, def) => {
  $ZodISODate.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodISOTime = /* @__PURE__ */ $constructor('ZodISOTime', (inst, def) => {
  $ZodISOTime.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodISODuration = /* @__PURE__ */ $constructor('ZodISODuration', (inst, def) => {
  $ZodISODuration.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodEmail = /* @__PURE__ */ $constructor('ZodEmail', (inst, def) => {
  $ZodEmail.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodGUID = /* @__PURE__ */ $constructor('ZodGUID', (inst, def) => {
  $ZodGUID.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodUUID = /* @__PURE__ */ $constructor('ZodUUID', (inst, def) => {
  $ZodUUID.init(inst, def)
  ZodStringFormat.init(inst, def)
})
function uuid2(params) {
  return _uuid(ZodUUID, params)
}
var ZodURL = /* @__PURE__ */ $constructor('ZodURL', (inst, def) => {
  $ZodURL.init(inst, def)
  ZodStringFormat.init(inst, def)
})
function url(params) {
  return _url(ZodURL, params)
}
var ZodEmoji = /* @__PURE__ */ $constructor('ZodEmoji', (inst, def) => {
  $ZodEmoji.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodNanoID = /* @__PURE__ */ $constructor('ZodNanoID', (inst, def) => {
  $ZodNanoID.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodCUID = /* @__PURE__ */ $constructor('ZodCUID', (inst, def) => {
  $ZodCUID.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodCUID2 = /* @__PURE__ */ $constructor('ZodCUID2', (inst, def) => {
  $ZodCUID2.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodULID = /* @__PURE__ */ $constructor('ZodULID', (inst, def) => {
  $ZodULID.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodXID = /* @__PURE__ */ $constructor('ZodXID', (inst, def) => {
  $ZodXID.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodKSUID = /* @__PURE__ */ $constructor('ZodKSUID', (inst, def) => {
  $ZodKSUID.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodIPv4 = /* @__PURE__ */ $constructor('ZodIPv4', (inst, def) => {
  $ZodIPv4.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodIPv6 = /* @__PURE__ */ $constructor('ZodIPv6', (inst, def) => {
  $ZodIPv6.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodCIDRv4 = /* @__PURE__ */ $constructor('ZodCIDRv4', (inst, def) => {
  $ZodCIDRv4.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodCIDRv6 = /* @__PURE__ */ $constructor('ZodCIDRv6', (inst, def) => {
  $ZodCIDRv6.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodBase64 = /* @__PURE__ */ $constructor('ZodBase64', (inst, def) => {
  $ZodBase64.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodBase64URL = /* @__PURE__ */ $constructor('ZodBase64URL', (inst, def) => {
  $ZodBase64URL.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodE164 = /* @__PURE__ */ $constructor('ZodE164', (inst, def) => {
  $ZodE164.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodJWT = /* @__PURE__ */ $constructor('ZodJWT', (inst, def) => {
  $ZodJWT.init(inst, def)
  ZodStringFormat.init(inst, def)
})
var ZodNumber = /* @__PURE__ */ $constructor(
  'ZodNumber',
  (inst, def) => {
    $ZodNumber.init(inst, def)
    ZodType.init(inst, def)
    inst._zod.processJSONSchema = (ctx, json, params) => numberProcessor(inst, ctx, json, params)
    inst.isFinite = true
  },
  /* @__PURE__ */ derived(
    {
      minValue: (inst) => {
        const { minimum, exclusiveMinimum } = aggregateChecks(inst)
        return Math.max(minimum ?? Number.NEGATIVE_INFINITY, exclusiveMinimum ?? Number.NEGATIVE_INFINITY)
      },
      maxValue: (inst) => {
        const { maximum, exclusiveMaximum } = aggregateChecks(inst)
        return Math.min(maximum ?? Number.POSITIVE_INFINITY, exclusiveMaximum ?? Number.POSITIVE_INFINITY)
      },
      isInt: (inst) => {
        const { isInt, multipleOf } = aggregateChecks(inst)
        return !!isInt || !!multipleOf?.some(Number.isSafeInteger)
      },
      format: (inst) => aggregateChecks(inst).format ?? null,
    },
    {
      gt(value, params) {
        return this.check(_gt(value, params))
      },
      gte(value, params) {
        return this.check(_gte(value, params))
      },
      min(value, params) {
        return this.check(_gte(value, params))
      },
      lt(value, params) {
        return this.check(_lt(value, params))
      },
      lte(value, params) {
        return this.check(_lte(value, params))
      },
      max(value, params) {
        return this.check(_lte(value, params))
      },
      int(params) {
        return this.check(int(params))
      },
      safe(params) {
        return this.check(int(params))
      },
      positive(params) {
        return this.check(_gt(0, params))
      },
      nonnegative(params) {
        return this.check(_gte(0, params))
      },
      negative(params) {
        return this.check(_lt(0, params))
      },
      nonpositive(params) {
        return this.check(_lte(0, params))
      },
      multipleOf(value, params) {
        return this.check(_multipleOf(value, params))
      },
      step(value, params) {
        return this.check(_multipleOf(value, params))
      },
      finite() {
        return this
      },
    },
  ),
)
function number2(params) {
  return _number(ZodNumber, params)
}
var ZodNumberFormat = /* @__PURE__ */ $constructor('ZodNumberFormat', (inst, def) => {
  $ZodNumberFormat.init(inst, def)
  ZodNumber.init(inst, def)
})
function int(params) {
  return _int(ZodNumberFormat, params)
}
var ZodBoolean = /* @__PURE__ */ $constructor('ZodBoolean', (inst, def) => {
  $ZodBoolean.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => booleanProcessor(inst, ctx, json, params)
})
function boolean2(params) {
  return _boolean(ZodBoolean, params)
}
var ZodBigInt = /* @__PURE__ */ $constructor(
  'ZodBigInt',
  (inst, def) => {
    $ZodBigInt.init(inst, def)
    ZodType.init(inst, def)
    inst._zod.processJSONSchema = (ctx, json, params) => bigintProcessor(inst, ctx, json, params)
  },
  /* @__PURE__ */ derived(
    {
      minValue: (inst) => aggregateChecks(inst).minimum ?? null,
      maxValue: (inst) => aggregateChecks(inst).maximum ?? null,
      format: (inst) => aggregateChecks(inst).format ?? null,
    },
    {
      gte(value, params) {
        return this.check(_gte(value, params))
      },
      min(value, params) {
        return this.check(_gte(value, params))
      },
      gt(value, params) {
        return this.check(_gt(value, params))
      },
      lt(value, params) {
        return this.check(_lt(value, params))
      },
      lte(value, params) {
        return this.check(_lte(value, params))
      },
      max(value, params) {
        return this.check(_lte(value, params))
      },
      positive(params) {
        return this.check(_gt(BigInt(0), params))
      },
      negative(params) {
        return this.check(_lt(BigInt(0), params))
      },
      nonpositive(params) {
        return this.check(_lte(BigInt(0), params))
      },
      nonnegative(params) {
        return this.check(_gte(BigInt(0), params))
      },
      multipleOf(value, params) {
        return this.check(_multipleOf(value, params))
      },
    },
  ),
)
var ZodUnknown = /* @__PURE__ */ $constructor('ZodUnknown', (inst, def) => {
  $ZodUnknown.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => unknownProcessor(inst, ctx, json, params)
})
function unknown() {
  return _unknown(ZodUnknown)
}
var ZodNever = /* @__PURE__ */ $constructor('ZodNever', (inst, def) => {
  $ZodNever.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => neverProcessor(inst, ctx, json, params)
})
function never(params) {
  return _never(ZodNever, params)
}
var ZodDate = /* @__PURE__ */ $constructor(
  'ZodDate',
  (inst, def) => {
    $ZodDate.init(inst, def)
    ZodType.init(inst, def)
    inst._zod.processJSONSchema = (ctx, json, params) => dateProcessor(inst, ctx, json, params)
    inst.min = (value, params) => inst.check(_gte(value, params))
    inst.max = (value, params) => inst.check(_lte(value, params))
  },
  /* @__PURE__ */ derived(
    {
      minDate: (inst) => {
        const { minimum } = aggregateChecks(inst)
        return minimum ? new Date(minimum) : null
      },
      maxDate: (inst) => {
        const { maximum } = aggregateChecks(inst)
        return maximum ? new Date(maximum) : null
      },
    },
    {},
  ),
)
var ZodArray = /* @__PURE__ */ $constructor(
  'ZodArray',
  (inst, def) => {
    _ensureDefaultMemoizer()
    $ZodArray.init(inst, def)
    ZodType.init(inst, def)
    inst._zod.processJSONSchema = (ctx, json, params) => arrayProcessor(inst, ctx, json, params)
    inst.element = def.element
  },
  {
    min(n, params) {
      return this.check(_minLength(n, params))
    },
    nonempty(params) {
      return this.check(_minLength(1, params))
    },
    max(n, params) {
      return this.check(_maxLength(n, params))
    },
    length(n, params) {
      return this.check(_length(n, params))
    },
    unwrap() {
      return this.element
    },
  },
)
function array(element, params) {
  return _array(ZodArray, element, params)
}
var ZodObject = /* @__PURE__ */ $constructor(
  'ZodObject',
  (inst, def) => {
    _ensureDefaultMemoizer()
    $ZodObjectJIT.init(inst, def)
    ZodType.init(inst, def)
    inst._zod.processJSONSchema = (ctx, json, params) => objectProcessor(inst, ctx, json, params)
    installLazyProp(inst, 'shape', (self) => self._zod.def.shape, false)
  },
  {
    keyof() {
      return _enum(Object.keys(this._zod.def.shape))
    },
    catchall(catchall) {
      return this.clone(mergeDefs(this._zod.def, { catchall }))
    },
    passthrough() {
      return this.clone(mergeDefs(this._zod.def, { catchall: unknown() }))
    },
    loose() {
      return this.clone(mergeDefs(this._zod.def, { catchall: unknown() }))
    },
    strict() {
      return this.clone(mergeDefs(this._zod.def, { catchall: never() }))
    },
    strip() {
      return this.clone(mergeDefs(this._zod.def, { catchall: void 0 }))
    },
    extend(incoming) {
      return extend(this, incoming)
    },
    safeExtend(incoming) {
      return safeExtend(this, incoming)
    },
    merge(other) {
      return merge(this, other)
    },
    pick(mask) {
      return pick(this, mask)
    },
    omit(mask) {
      return omit(this, mask)
    },
    partial(...args) {
      return partial(ZodOptional, this, args[0])
    },
    exactPartial(...args) {
      return partial(ZodExactOptional, this, args[0], 'exactPartial')
    },
    required(...args) {
      return required(ZodNonOptional, this, args[0])
    },
  },
)
function object(shape, params) {
  const def = {
    type: 'object',
    shape: shape ?? {},
    ...normalizeParams(params),
  }
  return new ZodObject(def)
}
var ZodUnion = /* @__PURE__ */ $constructor('ZodUnion', (inst, def) => {
  $ZodUnion.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => unionProcessor(inst, ctx, json, params)
  inst.options = def.options
})
function union(options, params) {
  return new ZodUnion({
    type: 'union',
    options,
    ...normalizeParams(params),
  })
}
var ZodDiscriminatedUnion = /* @__PURE__ */ $constructor('ZodDiscriminatedUnion', (inst, def) => {
  ZodUnion.init(inst, def)
  $ZodDiscriminatedUnion.init(inst, def)
})
function discriminatedUnion(discriminator, options, params) {
  return new ZodDiscriminatedUnion({
    type: 'union',
    options,
    discriminator,
    ...normalizeParams(params),
  })
}
var ZodIntersection = /* @__PURE__ */ $constructor('ZodIntersection', (inst, def) => {
  $ZodIntersection.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => intersectionProcessor(inst, ctx, json, params)
})
function intersection(left, right) {
  return new ZodIntersection({
    type: 'intersection',
    left,
    right,
  })
}
var ZodEnum = /* @__PURE__ */ $constructor('ZodEnum', (inst, def) => {
  $ZodEnum.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => enumProcessor(inst, ctx, json, params)
  inst.enum = def.entries
  inst.options = getEnumValues(def.entries)
  const keys = new Set(Object.keys(def.entries))
  inst.extract = (values, params) => {
    const newEntries = {}
    for (const value of values) {
      if (keys.has(value)) {
        newEntries[value] = def.entries[value]
      } else throw new Error(`Key ${value} not found in enum`)
    }
    return new ZodEnum({
      ...def,
      checks: [],
      ...normalizeParams(params),
      entries: newEntries,
    })
  }
  inst.exclude = (values, params) => {
    const newEntries = { ...def.entries }
    for (const value of values) {
      if (keys.has(value)) {
        delete newEntries[value]
      } else throw new Error(`Key ${value} not found in enum`)
    }
    return new ZodEnum({
      ...def,
      checks: [],
      ...normalizeParams(params),
      entries: newEntries,
    })
  }
})
function _enum(values, params) {
  const entries = Array.isArray(values) ? Object.fromEntries(values.map((v) => [v, v])) : values
  return new ZodEnum({
    type: 'enum',
    entries,
    ...normalizeParams(params),
  })
}
var ZodLiteral = /* @__PURE__ */ $constructor('ZodLiteral', (inst, def) => {
  $ZodLiteral.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => literalProcessor(inst, ctx, json, params)
  inst.values = new Set(def.values)
  Object.defineProperty(inst, 'value', {
    get() {
      if (def.values.length > 1) {
        throw new Error('This schema contains multiple valid literal values. Use `.values` instead.')
      }
      return def.values[0]
    },
  })
})
function literal(value, params) {
  return new ZodLiteral({
    type: 'literal',
    values: Array.isArray(value) ? value : [value],
    ...normalizeParams(params),
  })
}
var ZodTransform = /* @__PURE__ */ $constructor('ZodTransform', (inst, def) => {
  _ensureDefaultMemoizer()
  $ZodTransform.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => transformProcessor(inst, ctx, json, params)
  inst._zod.parse = (payload, _ctx) => {
    if (_ctx.direction === 'backward') {
      throw new $ZodEncodeError(inst.constructor.name)
    }
    payload.addIssue = (issue2) => {
      if (typeof issue2 === 'string') {
        payload.issues.push(issue(issue2, payload.value, def))
      } else {
        const _issue = issue(issue2)
        if (_issue.fatal) _issue.continue = false
        _issue.code ?? (_issue.code = 'custom')
        if (!('input' in _issue)) _issue.input = payload.value
        _issue.inst ?? (_issue.inst = inst)
        payload.issues.push(_issue)
      }
    }
    const start = payload.issues.length
    const output = def.transform(payload.value, payload)
    if (output instanceof Promise) {
      return output.then((output2) => {
        payload.value = output2
        if (payload.issues.length !== start) ownPaths(payload.issues, start)
        return payload
      })
    }
    payload.value = output
    if (payload.issues.length !== start) ownPaths(payload.issues, start)
    return payload
  }
})
function transform(fn) {
  return new ZodTransform({
    type: 'transform',
    transform: fn,
  })
}
var ZodOptional = /* @__PURE__ */ $constructor('ZodOptional', (inst, def) => {
  $ZodOptional.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => optionalProcessor(inst, ctx, json, params)
  inst.unwrap = () => inst._zod.def.innerType
})
function optional(innerType) {
  return new ZodOptional({
    type: 'optional',
    innerType,
  })
}
var ZodExactOptional = /* @__PURE__ */ $constructor('ZodExactOptional', (inst, def) => {
  $ZodExactOptional.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => optionalProcessor(inst, ctx, json, params)
  inst.unwrap = () => inst._zod.def.innerType
})
function exactOptional(innerType) {
  return new ZodExactOptional({
    type: 'optional',
    innerType,
  })
}
var ZodNullable = /* @__PURE__ */ $constructor('ZodNullable', (inst, def) => {
  $ZodNullable.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => nullableProcessor(inst, ctx, json, params)
  inst.unwrap = () => inst._zod.def.innerType
})
function nullable(innerType) {
  return new ZodNullable({
    type: 'nullable',
    innerType,
  })
}
var ZodDefault = /* @__PURE__ */ $constructor('ZodDefault', (inst, def) => {
  $ZodDefault.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => defaultProcessor(inst, ctx, json, params)
  inst.unwrap = () => inst._zod.def.innerType
  inst.removeDefault = inst.unwrap
})
function _default(innerType, defaultValue) {
  return new ZodDefault(defaultDef('default', innerType, defaultValue))
}
var ZodPrefault = /* @__PURE__ */ $constructor('ZodPrefault', (inst, def) => {
  $ZodPrefault.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => prefaultProcessor(inst, ctx, json, params)
  inst.unwrap = () => inst._zod.def.innerType
})
function prefault(innerType, defaultValue) {
  return new ZodPrefault(defaultDef('prefault', innerType, defaultValue))
}
var ZodNonOptional = /* @__PURE__ */ $constructor('ZodNonOptional', (inst, def) => {
  $ZodNonOptional.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => nonoptionalProcessor(inst, ctx, json, params)
  inst.unwrap = () => inst._zod.def.innerType
})
function nonoptional(innerType, params) {
  return new ZodNonOptional({
    type: 'nonoptional',
    innerType,
    ...normalizeParams(params),
  })
}
var ZodCatch = /* @__PURE__ */ $constructor('ZodCatch', (inst, def) => {
  $ZodCatch.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => catchProcessor(inst, ctx, json, params)
  inst.unwrap = () => inst._zod.def.innerType
  inst.removeCatch = inst.unwrap
})
function _catch(innerType, catchValue) {
  return new ZodCatch({
    type: 'catch',
    innerType,
    catchValue: typeof catchValue === 'function' ? catchValue : constantCatch(catchValue),
  })
}
var ZodPipe = /* @__PURE__ */ $constructor('ZodPipe', (inst, def) => {
  $ZodPipe.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => pipeProcessor(inst, ctx, json, params)
  inst.in = def.in
  inst.out = def.out
})
function pipe(in_, out) {
  return new ZodPipe({
    type: 'pipe',
    in: in_,
    out,
    // ...util.normalizeParams(params),
  })
}
var ZodReadonly = /* @__PURE__ */ $constructor('ZodReadonly', (inst, def) => {
  $ZodReadonly.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => readonlyProcessor(inst, ctx, json, params)
  inst.unwrap = () => inst._zod.def.innerType
})
function readonly(innerType) {
  return new ZodReadonly({
    type: 'readonly',
    innerType,
  })
}
var ZodCustom = /* @__PURE__ */ $constructor('ZodCustom', (inst, def) => {
  $ZodCustom.init(inst, def)
  ZodType.init(inst, def)
  inst._zod.processJSONSchema = (ctx, json, params) => customProcessor(inst, ctx, json, params)
})
function custom(fn, _params) {
  return _custom(ZodCustom, fn ?? (() => true), _params)
}
function refine(fn, _params = {}) {
  return _refine(ZodCustom, fn, _params)
}
function superRefine(fn, params) {
  return _superRefine(fn, params)
}

// ../../node_modules/zod/v4/classic/iso.js
var iso_exports = {}
__export(iso_exports, {
  ZodISODate: () => ZodISODate,
  ZodISODateTime: () => ZodISODateTime,
  ZodISODuration: () => ZodISODuration,
  ZodISOTime: () => ZodISOTime,
  date: () => date2,
  datetime: () => datetime2,
  duration: () => duration2,
  time: () => time2,
})
function datetime2(params) {
  return _isoDateTime(ZodISODateTime, params)
}
function date2(params) {
  return _isoDate(ZodISODate, params)
}
function time2(params) {
  return _isoTime(ZodISOTime, params)
}
function duration2(params) {
  return _isoDuration(ZodISODuration, params)
}

// ../../node_modules/zod/v4/classic/coerce.js
var coerce_exports = {}
__export(coerce_exports, {
  bigint: () => bigint2,
  boolean: () => boolean3,
  date: () => date3,
  number: () => number3,
  string: () => string3,
})
function string3(params) {
  return _coercedString(ZodString, params)
}
function number3(params) {
  return _coercedNumber(ZodNumber, params)
}
function boolean3(params) {
  return _coercedBoolean(ZodBoolean, params)
}
function bigint2(params) {
  return _coercedBigint(ZodBigInt, params)
}
function date3(params) {
  return _coercedDate(ZodDate, params)
}

// <stdin>
var z = {
  NEVER,
  ZodType,
  array,
  boolean: boolean2,
  coerce: coerce_exports,
  custom,
  discriminatedUnion,
  enum: _enum,
  int,
  iso: iso_exports,
  literal,
  number: number2,
  object,
  string: string2,
  union,
  url,
  uuid: uuid2,
}

export { $ZodError, parse, parseAsync, z }
