// A statement is prepared once, so its text has to hold whatever its plan depends on, and nothing else that varies.
import {
  type BinaryOperationNode,
  type LimitNode,
  OperatorNode,
  PostgresDialect,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  type QueryCompiler,
  ValueNode,
} from 'kysely'

class PostgresCompiler extends PostgresQueryCompiler {
  /** A list becomes one array, so that every length shares a statement. A single value has a better plan. */
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const { leftOperand, operator, rightOperand } = node
    const isIn = OperatorNode.is(operator) && operator.operator === 'in'
    if (isIn && PrimitiveValueListNode.is(rightOperand) && rightOperand.values.length > 1) {
      this.visitNode(leftOperand)
      this.append(' = any(')
      this.appendValue(rightOperand.values)
      this.append(')')
    } else super.visitBinaryOperation(node)
  }

  /** For an unknown limit, PostgreSQL plans to read a tenth of the rows. */
  protected override visitLimit(node: LimitNode): void {
    const { limit } = node
    super.visitLimit(ValueNode.is(limit) ? { ...node, limit: ValueNode.createImmediate(limit.value) } : node)
  }
}

export class ReusingPostgresDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new PostgresCompiler()
  }
}
