import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { useIssueActivationCode } from '../../services/adminUsers';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, Button, Column, ErrorBanner, GradientCard, Row, Sheet, Text } from '../common';

type User = Schema<'UserSummary'>;

function CodeCard({ user, issuedCode }: { user: User; issuedCode: Schema<'ActivationCode'> }): ReactElement {
  const { t } = useTranslation();
  const { school } = useAccount();
  const { formatDate } = useFormatters();
  const details = [
    [t('auth.schoolCode'), school.code],
    [t('auth.accountNo'), user.accountNo],
    [t('admin.code.expires'), formatDate(issuedCode.expiresAt)],
  ];
  return (
    <GradientCard gradient="booking">
      <Text variant="captionStrong" color="inverse">
        {t('auth.activation.code')}
      </Text>
      <Text variant="title" color="inverse" selectable>
        {issuedCode.code}
      </Text>
      <Row gap="lg" wrap>
        {details.map(([label, value]) => (
          <Column key={label} gap="none">
            <Text variant="small" color="inverse">
              {label}
            </Text>
            <Text variant="bodyStrong" color="inverse" selectable>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </GradientCard>
  );
}

interface ActivationCodeSheetProps {
  user: User;
  onClose(): void;
  /** Further buttons, shown until the code is issued. */
  children?: ReactNode;
}

/** Asks first, then issues a code and shows it once. */
export function ActivationCodeSheet({ user, onClose, children }: ActivationCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const issuance = useIssueActivationCode(user.id);
  return (
    <Sheet title={t('admin.code.title', { name: user.name })} onClose={onClose}>
      {issuance.data ? (
        <>
          <CodeCard user={user} issuedCode={issuance.data} />
          <Banner
            tone="amber"
            icon="eye-off-outline"
            message={t('admin.code.shownOnce', { name: user.name })}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <Text color="muted">{t('admin.code.message')}</Text>
          <ErrorBanner error={issuance.error} />
          <Button label={t('admin.code.issue')} isPending={issuance.isPending} onPress={issuance.submit} />
          {children}
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
