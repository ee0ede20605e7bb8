import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveUser } from '../../services/adminUsers';
import { getErrorCode } from '../../services/api/errors';
import type { Schema } from '../../types/api';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  DiscardGuard,
  ErrorBanner,
  Field,
  FormTextField,
  ScreenContent,
  ScreenLayout,
  showToast,
} from '../common';
import { ClassSelectField } from './ClassSelectField';
import { canJoinClass, PHONE_PATTERN, ROLES } from './fieldRules';

/** Edits `user`, or adds a user without one. The stored phone number is masked, so a blank field keeps it. */
export function UserForm({ user }: { user?: Schema<'AdminUserDetail'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saving = useSaveUser(user?.id);
  const isSaved = useRef(false);
  const { control, handleSubmit, watch, setValue, formState } = useForm({
    defaultValues: {
      name: user?.name ?? '',
      accountNo: user?.accountNo ?? '',
      role: user?.role ?? 'student',
      classIds: user?.classIds ?? [],
      phone: '',
      removesPhone: false,
    },
  });
  const [role, classIds, removesPhone] = watch(['role', 'classIds', 'removesPhone']);
  const isAccountNoInUse = getErrorCode(saving.error) === 'ACCOUNT_NO_IN_USE';

  const selectRole = (nextRole: Schema<'Role'>): void => {
    if (nextRole === role) return;
    setValue('role', nextRole, { shouldDirty: true });
    setValue('classIds', nextRole === user?.role ? user.classIds : []);
  };
  const leaveForm = ({ id }: { id: string }): void => {
    isSaved.current = true;
    showToast(t('common.saved'));
    navigation.dispatch(user ? StackActions.pop() : StackActions.replace('AdminUserDetail', { userId: id }));
  };
  const submitForm = handleSubmit(({ name, accountNo, phone }) =>
    saving.submit(
      { name, accountNo, role, classIds, phone: removesPhone ? null : phone || undefined },
      { onSuccess: leaveForm },
    ),
  );

  const footer = (
    <>
      {!isAccountNoInUse && <ErrorBanner error={saving.error} />}
      <Button label={t('common.save')} isPending={saving.isPending} onPress={submitForm} />
    </>
  );
  return (
    <ScreenLayout title={user ? t('admin.users.edit') : t('admin.users.add')} footer={footer}>
      <ScreenContent>
        <FormTextField
          control={control}
          name="name"
          required
          label={t('admin.users.name')}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={80}
        />
        <FormTextField
          control={control}
          name="accountNo"
          required
          label={t('auth.accountNo')}
          hint={t('admin.users.accountNoHint')}
          error={isAccountNoInUse ? t('admin.errors.ACCOUNT_NO_IN_USE') : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={32}
        />
        <Field
          label={t('admin.users.role')}
          hint={user?.isLastAdmin ? t('admin.errors.LAST_ADMIN') : undefined}
        >
          <ChipGroup>
            {ROLES.map(option => (
              <Chip
                key={option}
                label={t(`common.roles.${option}`)}
                isSelected={option === role}
                disabled={user?.isLastAdmin && option !== role}
                onPress={() => selectRole(option)}
              />
            ))}
          </ChipGroup>
        </Field>
        {user && role !== user.role && (
          <Banner tone="amber" icon="warning-outline" message={t('admin.users.roleChangeNotice')} />
        )}
        {canJoinClass(role) && (
          <ClassSelectField
            value={classIds}
            onChange={value => setValue('classIds', value, { shouldDirty: true })}
          />
        )}
        {!removesPhone && (
          <FormTextField
            control={control}
            name="phone"
            rules={{ pattern: { value: PHONE_PATTERN, message: t('admin.invalidPhone') } }}
            label={t('admin.users.phone')}
            hint={
              user?.phoneMasked
                ? t('admin.users.keepPhoneHint', { phone: user.phoneMasked })
                : t('admin.users.phoneHint')
            }
            keyboardType="phone-pad"
            maxLength={24}
          />
        )}
        {!!user?.phoneMasked && (
          <ChipGroup>
            <Chip
              role="checkbox"
              label={t('admin.users.removePhone')}
              isSelected={removesPhone}
              onPress={() => setValue('removesPhone', !removesPhone, { shouldDirty: true })}
            />
          </ChipGroup>
        )}
      </ScreenContent>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={() => isSaved.current} />
    </ScreenLayout>
  );
}
