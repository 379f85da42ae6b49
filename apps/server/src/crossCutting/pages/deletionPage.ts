import { codeEntrySchema, codeRequestSchema, type Language, PROBLEM_STATUS } from '@cargo/domain'
import { describeIssue, translate } from '@cargo/domain/translate'
import type { FastifyInstance } from 'fastify'
import type { z } from 'zod'
import { networkOf } from '../../infra/http/network'
import { inputRefusal, Refusal } from '../../infra/refusal'
import { requestCode, type SignInRequest } from '../../market/accounts/signIn'
import type { Context } from '../../services/context'
import { deleteByCode } from '../privacy/deletion'
import { type Html, html, sendPage } from './html'
import { pageLanguage } from './pageLanguage'

interface Form {
  phone?: string
  /** The form has this field from its second step on. */
  code?: string
}

function formPage(language: Language, { phone, code }: Form, problem?: string): Html {
  const alert = problem && html`<p role="alert">${problem}</p>`
  const fields =
    code === undefined
      ? html`<label>${translate(language, 'page.phone')}<input name="phone" type="tel" autocomplete="tel" value="${phone}" required></label>
${alert}<button>${translate(language, 'page.sendCode')}</button>`
      : html`<input name="phone" type="hidden" value="${phone}">
<label>${translate(language, 'page.code', { phone: phone ?? '' })}<input name="code" inputmode="numeric" autocomplete="one-time-code" value="${code}" required></label>
${alert}<button>${translate(language, 'page.delete')}</button><a href="">${translate(language, 'page.startAgain')}</a>`
  return html`<p>${translate(language, 'page.deleteIntro')}</p><form method="post">${fields}</form>`
}

function parse<Schema extends z.ZodType>(schema: Schema, form: Form): z.output<Schema> {
  const parsed = schema.safeParse(form)
  if (!parsed.success) throw inputRefusal(parsed.error)
  return parsed.data
}

/** Answers with the number that was texted. After a reload, the code that has just gone out serves. */
async function sendCode(context: Context, request: SignInRequest): Promise<string> {
  try {
    return (await requestCode(context, request)).phone
  } catch (error) {
    if (error instanceof Refusal && error.code === 'resend_too_soon') return request.phone
    throw error
  }
}

/** The stores require a way to delete an account without the app. */
export function deletionPage(app: FastifyInstance, context: Context): void {
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body))),
  )
  app.route<{ Body: Form | undefined; Querystring: { done?: string } }>({
    method: ['GET', 'POST'],
    url: '/delete-account',
    schema: { hide: true },
    async handler(request, reply) {
      const language = pageLanguage(request)
      const show = (content: Html) => sendPage(reply, language, translate(language, 'page.deleteTitle'), content)
      const form = request.body
      if (request.query.done !== undefined)
        return show(html`<p role="status">${translate(language, 'page.deleted')}</p>`)
      // Otherwise any site could have its visitors' browsers order texts.
      if (!form || request.headers['sec-fetch-site'] === 'cross-site') return show(formPage(language, {}))
      const origin = { language, network: networkOf(request.ip) }
      try {
        if (form.code === undefined) {
          const phone = await sendCode(context, { ...parse(codeRequestSchema, form), ...origin })
          return show(formPage(language, { phone, code: '' }))
        }
        await deleteByCode(context, { ...parse(codeEntrySchema, form), ...origin })
        // A reload must not send the spent code again.
        return reply.redirect(`?done&lang=${language}`, 303)
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
        const [issue] = error.details.issues ?? []
        reply.status(PROBLEM_STATUS[error.code])
        return show(
          formPage(
            language,
            form,
            issue ? describeIssue(language, issue.message) : translate(language, `problem.${error.code}`),
          ),
        )
      }
    },
  })
}
