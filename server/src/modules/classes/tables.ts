import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const classes = pgTable(
  'classes',
  { id: idColumn(), schoolId: schoolIdColumn(), name: text().notNull(), grade: integer().notNull() },
  table => [unique('classes_name_unique').on(table.schoolId, table.name)],
);

/** Students and teachers. The user's role tells them apart. */
export const classMembers = pgTable(
  'class_members',
  {
    schoolId: schoolIdColumn(),
    classId: uuid()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    userId: userIdColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.classId, table.userId] }), index().on(table.userId, table.classId)],
);
