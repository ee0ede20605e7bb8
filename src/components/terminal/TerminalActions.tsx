import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetireTerminal, useRotateKey } from '../../services/terminals';
import type { Schema } from '../../types/api';
import { Button, ConfirmSheet, ListGroup, ListRow, SectionHeader, Sheet } from '../common';
import { PairingCodeSheet } from './PairingCodeSheet';
import { TerminalKeyCard } from './TerminalKeyCard';

interface ActionSheetProps {
  terminal: Schema<'TerminalDetail'>;
  onClose(): void;
}

function RotateKeySheet({ terminal, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const rotation = useRotateKey(terminal.id);
  if (rotation.data) {
    return (
      <Sheet title={t('terminals.key.replaced')} onClose={onClose}>
        <TerminalKeyCard credentials={rotation.data} />
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('terminals.admin.rotateTitle', { name: terminal.name })}
      message={t(`terminals.admin.rotateMessage.${terminal.deviceKind}`)}
      confirmLabel={t('terminals.admin.rotate')}
      isDestructive
      mutation={rotation}
      onConfirm={() => rotation.submit()}
      onClose={onClose}
    />
  );
}

function RetireSheet({ terminal, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const retirement = useRetireTerminal(terminal.id);
  return (
    <ConfirmSheet
      title={t('terminals.admin.retireTitle', { name: terminal.name })}
      message={t('terminals.admin.retireMessage')}
      confirmLabel={t('terminals.admin.retire')}
      isDestructive
      mutation={retirement}
      onConfirm={() => retirement.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function TerminalActions({ terminal }: Pick<ActionSheetProps, 'terminal'>): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'pair' | 'rotate' | 'retire' | null>(null);
  const sheetProps = { terminal, onClose: () => setOpenSheet(null) };
  return (
    <>
      <SectionHeader title={t('terminals.admin.access')} />
      <ListGroup>
        {terminal.canPair && (
          <ListRow
            icon="qr-code"
            tone="teal"
            title={t('terminals.admin.pair')}
            onPress={() => setOpenSheet('pair')}
          />
        )}
        <ListRow
          icon="key"
          tone="amber"
          title={t('terminals.admin.rotate')}
          onPress={() => setOpenSheet('rotate')}
        />
        <ListRow
          icon="power"
          tone="red"
          title={t('terminals.admin.retire')}
          onPress={() => setOpenSheet('retire')}
        />
      </ListGroup>
      {openSheet === 'pair' && <PairingCodeSheet {...sheetProps} />}
      {openSheet === 'rotate' && <RotateKeySheet {...sheetProps} />}
      {openSheet === 'retire' && <RetireSheet {...sheetProps} />}
    </>
  );
}
