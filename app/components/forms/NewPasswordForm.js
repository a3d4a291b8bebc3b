import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { string } from 'yup';
import { PASSWORD_LENGTH } from '../../../rules/access/credentials';
import useForm from '../../hooks/useForm';
import { space } from '../../theme';
import { newPasswordRule } from '../../utils/formRules';
import Button from '../Button';
import FormError from './FormError';
import PasswordField from './PasswordField';

const TOO_LATE = 'Your code was used too long ago. Enter your current password too.';

/** `onSave` gets the body of `PUT /password`. */
export default function NewPasswordForm({ needsCurrent, onSave }) {
  const form = useForm({
    initialValues: { currentPassword: '', password: '' },
    rules: {
      password: newPasswordRule,
      ...(needsCurrent && { currentPassword: string().required('Enter your current password') }),
    },
    refusals: { wrong_password: needsCurrent ? 'That is not your current password' : TOO_LATE },
    async onSubmit(values, { resetForm }) {
      await onSave(needsCurrent ? values : { password: values.password });
      resetForm();
    },
  });
  return (
    <View style={styles.form}>
      {needsCurrent && (
        <PasswordField
          label="Current password"
          autoComplete="current-password"
          {...form.field('currentPassword')}
        />
      )}
      <PasswordField
        label="New password"
        hint={`At least ${PASSWORD_LENGTH.min} characters. Your other devices will be signed out.`}
        autoComplete="new-password"
        {...form.field('password')}
      />
      <FormError text={form.status} />
      <Button label="Save password" busy={form.isSubmitting} onPress={form.submit} />
    </View>
  );
}

NewPasswordForm.propTypes = { needsCurrent: PropTypes.bool, onSave: PropTypes.func.isRequired };

const styles = StyleSheet.create({ form: { gap: space.lg } });
