import type { ColumnDefinitionBuilder } from 'kysely';

type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Constraint = (column) => column.notNull();
export const key: Constraint = (column) => column.notNull().primaryKey();

export function ownedBy(owner: string): Constraint {
  return (column) => column.notNull().references(owner).onDelete('cascade');
}
