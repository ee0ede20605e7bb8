import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Avatar, ListRow, type ListRowProps } from '../common';

interface UserRowProps extends Partial<ListRowProps> {
  user: Schema<'UserSummary'>;
}

/** A name above the account number and either a student's classes or a staff member's role. */
export function UserRow({ user, ...rowProps }: UserRowProps): ReactElement {
  const { t } = useTranslation();
  const isStudentInClass = user.role === 'student' && user.classNames.length > 0;
  const affiliation = isStudentInClass ? user.classNames.join(', ') : t(`common.roles.${user.role}`);
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={joinDetails(user.accountNo, affiliation)}
      {...rowProps}
    />
  );
}
