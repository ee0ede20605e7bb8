import { pgTable, text, unique } from 'drizzle-orm/pg-core';
import { idColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';

export const zones = pgTable(
  'zones',
  { id: idColumn(), schoolId: schoolIdColumn(), name: text().notNull(), building: text().notNull() },
  table => [unique('zones_name_unique').on(table.schoolId, table.name)],
);
