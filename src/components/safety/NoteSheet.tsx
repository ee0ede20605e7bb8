import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ApiMutation } from '../../services/query/useApiMutation';
import { Button, ErrorBanner, FormTextField, Sheet } from '../common';

interface NoteSheetProps {
  title: string;
  label: string;
  hint?: string;
  submitLabel: string;
  maxLength: number;
  /** Held by the caller, so that the text survives closing the sheet. */
  note: string;
  onChangeNote(note: string): void;
  mutation: ApiMutation<{ note: string }, unknown>;
  onClose(): void;
}

/** Submits one required note, then closes. */
export function NoteSheet(props: NoteSheetProps): ReactElement {
  const { title, label, hint, submitLabel, maxLength, note, onChangeNote, mutation, onClose } = props;
  const { control, handleSubmit } = useForm({ defaultValues: { note } });
  return (
    <Sheet title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="note"
        rules={{ onChange: event => onChangeNote(event.target.value) }}
        label={label}
        hint={hint}
        maxLength={maxLength}
        multiline
        required
      />
      <ErrorBanner error={mutation.error} />
      <Button
        label={submitLabel}
        isPending={mutation.isPending}
        onPress={handleSubmit(values => mutation.submit(values, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}
