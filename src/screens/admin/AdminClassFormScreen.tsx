import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  QueryFallback,
  ScreenContent,
  ScreenLayout,
  showToast,
  Text,
} from '../../components/common';
import { useClassDetail, useDeleteClass, useSaveClass } from '../../services/adminClasses';
import type { Schema } from '../../types/api';

type ClassDetail = Schema<'ClassDetail'>;

function DeleteClassButton({
  schoolClass,
  onDeleted,
}: {
  schoolClass: ClassDetail;
  onDeleted(): void;
}): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteClass(schoolClass.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        label={t('admin.classes.delete')}
        disabled={!schoolClass.canDelete}
        onPress={() => setIsConfirming(true)}
      />
      {!schoolClass.canDelete && (
        <Text variant="caption" color="muted" centered>
          {t('admin.errors.CLASS_NOT_EMPTY')}
        </Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('admin.classes.deleteTitle', { name: schoolClass.name })}
          message={t('admin.classes.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          mutation={deletion}
          onConfirm={() => deletion.submit(undefined, { onSuccess: onDeleted })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ClassForm({ schoolClass }: { schoolClass?: ClassDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saving = useSaveClass(schoolClass?.id);
  const isSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: schoolClass?.name ?? '', grade: String(schoolClass?.grade ?? '') },
  });

  const leaveAfterSave = ({ id }: ClassDetail): void => {
    isSaved.current = true;
    showToast(t('common.saved'));
    navigation.dispatch(
      schoolClass ? StackActions.pop() : StackActions.replace('AdminClassDetail', { classId: id }),
    );
  };
  const leaveAfterDeletion = (): void => {
    isSaved.current = true;
    navigation.dispatch(StackActions.popTo('AdminClasses'));
  };
  const submitForm = handleSubmit(({ name, grade }) =>
    saving.submit({ name, grade: Number(grade) }, { onSuccess: leaveAfterSave }),
  );

  return (
    <ScreenLayout
      title={schoolClass ? t('admin.classes.edit') : t('admin.classes.add')}
      footer={<Button label={t('common.save')} isPending={saving.isPending} onPress={submitForm} />}
    >
      <ScreenContent>
        <FormTextField
          control={control}
          name="name"
          required
          label={t('admin.name')}
          placeholder={t('admin.classes.namePlaceholder')}
          maxLength={60}
        />
        <FormTextField
          control={control}
          name="grade"
          required
          rules={{ pattern: { value: /^\d+$/, message: t('admin.classes.invalidGrade') } }}
          label={t('admin.classes.grade')}
          hint={t('admin.classes.gradeHint')}
          keyboardType="number-pad"
          maxLength={4}
        />
        <ErrorBanner error={saving.error} />
        {schoolClass && <DeleteClassButton schoolClass={schoolClass} onDeleted={leaveAfterDeletion} />}
      </ScreenContent>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={() => isSaved.current} />
    </ScreenLayout>
  );
}

function ClassEditor({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useClassDetail(classId);
  if (query.data) return <ClassForm schoolClass={query.data} />;
  return (
    <ScreenLayout title={t('admin.classes.edit')}>
      <ScreenContent>
        <QueryFallback query={query} skeleton="rows" />
      </ScreenContent>
    </ScreenLayout>
  );
}

export function AdminClassFormScreen({
  route,
}: StaticScreenProps<{ classId?: string } | undefined>): ReactElement {
  return route.params?.classId ? <ClassEditor classId={route.params.classId} /> : <ClassForm />;
}
