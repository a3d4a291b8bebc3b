import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { string } from 'yup';
import { errorText } from '../../api/errors';
import useCanEmailCodes from '../../hooks/useCanEmailCodes';
import useForm from '../../hooks/useForm';
import { space } from '../../theme';
import { emailRule, requiredText, serverRule } from '../../utils/formRules';
import Button from '../Button';
import FormField from '../FormField';
import FormError from '../forms/FormError';
import PasswordField from '../forms/PasswordField';
import Notice from '../Notice';

const INVALID = 'Invalid credentials';
const NOT_OUR_SERVER = 'No monitoring server answers at that address';
const REFUSALS = { 400: INVALID, 401: INVALID, 404: NOT_OUR_SERVER, 405: NOT_OUR_SERVER };
const CODE_SENT =
  'If that address has an account, a code is on its way. If none comes, ask your administrator for one.';
const NO_EMAIL = 'This server sends no e-mail, so ask your administrator for a code.';

/** `method` is `password`, `code`, or `forgot`: a code, and then a new password. */
export default function SignInForm({ server, canEditServer, onRequestCode, onSubmit }) {
  const [method, setMethod] = useState('password');
  const [codeRequest, setCodeRequest] = useState(null);
  const [showsServer, setShowsServer] = useState(canEditServer && server === '');
  const secretInput = useRef(null);
  const usesCode = method !== 'password';

  const form = useForm({
    initialValues: { server, email: '', password: '', code: '' },
    rules: {
      ...(showsServer && { server: serverRule }),
      email: emailRule,
      ...(usesCode
        ? { code: requiredText('Enter the code') }
        : { password: string().required('Enter your password') }),
    },
    refusals: REFUSALS,
    onSubmit: (values) => onSubmit({ ...values, method }),
  });

  const canEmail = useCanEmailCodes(form.values.server, usesCode);

  async function requestCode() {
    form.setStatus(undefined);
    const errors = await form.setTouched({ server: true, email: true });
    if (errors.server || errors.email) return;
    setCodeRequest('sending');
    try {
      await onRequestCode(form.values);
      setCodeRequest('sent');
      secretInput.current?.focus();
    } catch (error) {
      setCodeRequest(null);
      form.setStatus(errorText(error, REFUSALS));
    }
  }

  function switchTo(next) {
    setMethod(next);
    setCodeRequest(null);
    form.setStatus(undefined);
    form.setTouched({}, false);
  }

  return (
    <View style={styles.form}>
      {method === 'forgot' && <Notice text="Sign in with a code, then choose a new password." />}
      {showsServer && (
        <FormField
          label="Server address"
          placeholder="monitor.example.com"
          hint="Your administrator can tell you this."
          inputMode="url"
          {...form.field('server')}
        />
      )}
      <FormField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        {...form.field('email')}
        onSubmitEditing={() => secretInput.current.focus()}
      />
      {usesCode ? (
        <>
          {canEmail === false && <Notice text={NO_EMAIL} />}
          {canEmail && (
            <Button
              label={codeRequest === 'sent' ? 'Send another code' : 'E-mail me a code'}
              variant="secondary"
              icon="mail"
              busy={codeRequest === 'sending'}
              onPress={requestCode}
            />
          )}
          {codeRequest === 'sent' && (
            <Notice role="status" tone="ok" icon="mail" text={CODE_SENT} />
          )}
          <FormField
            ref={secretInput}
            label="One-time code"
            hint="It works once, for 10 minutes."
            autoComplete="one-time-code"
            enterKeyHint="go"
            {...form.field('code')}
            autoCapitalize="characters"
          />
        </>
      ) : (
        <PasswordField
          ref={secretInput}
          label="Password"
          autoComplete="current-password"
          {...form.field('password')}
        />
      )}
      <FormError text={form.status} />
      <Button label="Sign in" busy={form.isSubmitting} onPress={form.submit} />
      <View style={styles.links}>
        <Button
          label={usesCode ? 'Use my password' : 'Use a one-time code'}
          variant="plain"
          onPress={() => switchTo(usesCode ? 'password' : 'code')}
        />
        {!usesCode && (
          <Button label="Forgot password?" variant="plain" onPress={() => switchTo('forgot')} />
        )}
        {canEditServer && !showsServer && (
          <Button
            label={`Server: ${server.replace('https://', '')}`}
            variant="plain"
            icon="edit-2"
            onPress={() => setShowsServer(true)}
          />
        )}
      </View>
    </View>
  );
}

SignInForm.propTypes = {
  server: PropTypes.string.isRequired,
  canEditServer: PropTypes.bool.isRequired,
  onRequestCode: PropTypes.func.isRequired,
  onSubmit: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  form: { gap: space.lg },
  links: { marginVertical: -space.sm },
});
