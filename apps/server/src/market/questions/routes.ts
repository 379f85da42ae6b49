import { contract } from '@cargo/domain'
import type { Router } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { answerQuestion, askQuestion, listQuestions } from './questions'

export function questionRoutes(route: Router, context: Context): void {
  route(contract.listQuestions, ({ caller, params, query }) => listQuestions(context, caller, params.id, query))
  route(contract.askQuestion, ({ caller, params, body }) => askQuestion(context, caller, params.id, body.text))
  route(contract.answerQuestion, ({ caller, params, body }) => answerQuestion(context, caller, params.id, body))
}
