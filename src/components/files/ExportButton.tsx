import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileAction, type QueryParams } from '../../services/files';
import type { paths } from '../../types/api.generated';
import { Button, IconButton } from '../common';

interface ExportButtonProps {
  /** A route that responds with an .xlsx file. The app's language is added to `query`. */
  path: keyof paths | (string & {});
  query?: QueryParams;
  /** Without the extension. */
  baseName: string;
  /** `icon` is for a screen's header. */
  variant?: 'icon' | 'button';
  label?: string;
  disabled?: boolean;
}

/** Downloads a spreadsheet and opens the phone's share sheet. */
export function ExportButton(props: ExportButtonProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { path, query, baseName, variant = 'icon', label = t('files.export'), disabled } = props;
  const { start, isPending } = useFileAction('share');
  const buttonProps = {
    label,
    isPending,
    disabled,
    onPress: () =>
      start({ path, query: { ...query, language: i18n.language }, fileName: `${baseName}.xlsx` }),
  };
  return variant === 'icon' ? (
    <IconButton {...buttonProps} icon="share-outline" />
  ) : (
    <Button {...buttonProps} icon="share-outline" variant="secondary" />
  );
}
