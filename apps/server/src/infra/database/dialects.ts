// A statement is prepared once, so its text has to hold whatever its plan depends on, and nothing else that varies.
import {
  BinaryOperationNode,
  ColumnNode,
  type LimitNode,
  OperatorNode,
  PostgresDialect,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  type QueryCompiler,
  ReferenceNode,
  SqliteDialect,
  SqliteQueryCompiler,
  ValueListNode,
  ValueNode,
} from 'kysely'

/**
 * Writes a status into the SQL. Nearly every order has ended, so the best plan depends on which one is asked for,
 * and a partial index can serve only a literal. With a parameter, both databases would plan each call anew.
 */
function withLiteralStatus(node: BinaryOperationNode): BinaryOperationNode {
  const { leftOperand: left, operator, rightOperand: right } = node
  if (!ReferenceNode.is(left) || !ColumnNode.is(left.column) || left.column.column.name !== 'status') return node
  if (ValueNode.is(right)) return BinaryOperationNode.create(left, operator, ValueNode.createImmediate(right.value))
  if (!PrimitiveValueListNode.is(right)) return node
  return BinaryOperationNode.create(left, operator, ValueListNode.create(right.values.map(ValueNode.createImmediate)))
}

class SqliteCompiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    super.visitBinaryOperation(withLiteralStatus(node))
  }
}

class PostgresCompiler extends PostgresQueryCompiler {
  /** A list becomes one array, so that every length shares a statement. A single value has a better plan. */
  protected override visitBinaryOperation(given: BinaryOperationNode): void {
    const node = withLiteralStatus(given)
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

export class ReusingSqliteDialect extends SqliteDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SqliteCompiler()
  }
}

export class ReusingPostgresDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new PostgresCompiler()
  }
}
