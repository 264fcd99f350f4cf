import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit';
import { useForm } from 'react-hook-form';

/**
 * A form that validates with the same schema as the server. `findFieldErrors(values)` adds the messages, by field name,
 * of rules that need more than the form's own values.
 */
export function useSchemaForm(schema, defaultValues, findFieldErrors = () => ({})) {
  async function resolveValues(values, context, options) {
    const result = await zodResolver(schema)(values, context, options);
    const extraErrors = mapValues(findFieldErrors(values), (message) => ({ type: 'rule', message }));
    return { values: result.values, errors: { ...extraErrors, ...result.errors } };
  }
  return useForm({ defaultValues, resolver: resolveValues });
}
