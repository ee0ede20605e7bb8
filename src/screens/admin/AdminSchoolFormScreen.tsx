import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PHONE_PATTERN } from '../../components/admin/fieldRules';
import {
  Button,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  ScreenContent,
  ScreenLayout,
  showToast,
} from '../../components/common';
import { useAccount } from '../../services/account';
import { useUpdateSchool } from '../../services/adminSchool';

export function AdminSchoolFormScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school } = useAccount();
  const update = useUpdateSchool();
  const isSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: school.name, emergencyPhone: school.emergencyPhone ?? '' },
  });

  const leaveForm = (): void => {
    isSaved.current = true;
    showToast(t('common.saved'));
    navigation.goBack();
  };
  const submitForm = handleSubmit(({ name, emergencyPhone }) =>
    update.submit({ name, emergencyPhone: emergencyPhone || null }, { onSuccess: leaveForm }),
  );

  return (
    <ScreenLayout
      title={t('admin.school.edit')}
      footer={<Button label={t('common.save')} isPending={update.isPending} onPress={submitForm} />}
    >
      <ScreenContent>
        <FormTextField control={control} name="name" required label={t('admin.school.name')} maxLength={80} />
        <FormTextField
          control={control}
          name="emergencyPhone"
          rules={{ pattern: { value: PHONE_PATTERN, message: t('admin.invalidPhone') } }}
          label={t('admin.school.emergencyPhone')}
          hint={t('admin.school.emergencyPhoneHint')}
          keyboardType="phone-pad"
          maxLength={24}
        />
        <ErrorBanner error={update.error} />
      </ScreenContent>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={() => isSaved.current} />
    </ScreenLayout>
  );
}
