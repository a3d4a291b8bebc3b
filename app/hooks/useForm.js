import { useFormik } from 'formik';
import { object } from 'yup';
import { errorText } from '../api/errors';

/**
 * Formik, for a form that is sent to the server. `rules` are yup's, by field, and `refusals` are the
 * form's own words for some statuses. What went wrong is in `status`, and the typed text stays.
 */
export default function useForm({ initialValues, rules, refusals, onSubmit }) {
  const form = useFormik({
    initialValues,
    validationSchema: object(rules),
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        helpers.setStatus(errorText(error, refusals));
      }
    },
  });
  const submit = () => form.isSubmitting || form.submitForm();

  /** A FormField's props. Errors wait for a submit, so that leaving a field moves no button. */
  const field = (name) => ({
    value: form.values[name],
    onChangeText: form.handleChange(name),
    onSubmitEditing: submit,
    error: form.touched[name] && form.errors[name],
    autoCapitalize: 'none',
    autoCorrect: false,
  });

  /** As `field`, for sentences. */
  const prose = (name) => ({
    ...field(name),
    autoCapitalize: 'sentences',
    autoCorrect: true,
    multiline: true,
    onSubmitEditing: undefined,
  });

  return { ...form, field, prose, submit };
}
