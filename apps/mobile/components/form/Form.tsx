import { check, Refusal, type Issue } from '@ovens/domain';
import { FormikProvider, useFormik, useFormikContext, type FormikErrors } from 'formik';
import { useCallback, useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import type { AnySchema, InferType } from 'yup';
import { Button, Callout } from '@/components/common';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import { useSession } from '@/store/session';
import { changedFields, draftOf, isSame, pick, resume, withChanges, type FormState, type Values } from './changes';
import { FormDraftContext, FormDraftNotice } from './Draft';

/** What an edit sends, so that it never writes over a field that its person left alone. */
export interface Submitted<Clean, V> extends FormState<V> {
  /** The fields that the person changed, as the schema reads them. */
  changes: Partial<Clean>;
  /** The same fields as the form showed them before that change, also as the schema reads them. */
  was: Partial<Clean>;
}

interface FormProps<V extends Values, S extends AnySchema> {
  /** The domain's schema, so that the form and the server refuse the same things in the same words. */
  schema: S;
  /** The saved values, or a new record's defaults. When they change, the fields that are untouched follow. */
  initial: V;
  /** Turns what is typed into what the schema takes, where they differ. */
  toInput?(values: V): unknown;
  /** With a key, changed fields are kept as a draft, through leaving the screen and restarting the app. */
  draftKey?: string;
  /** @param clean every field, for a new record. An edit sends `form.changes` and `form.was` instead. */
  onSubmit(clean: InferType<S>, form: Submitted<InferType<S>, V>): Promise<unknown>;
  /** Frees whatever a discarded draft held outside the form, such as photo files. */
  onDiscard?(discarded: Partial<V>): unknown;
  children: ReactNode;
}

/** A list's or a group's issue is shown on the field that holds it. */
const fieldOf = (path: string, values: Values) => path.split(/[.[]/).find((part) => part in values);

export function Form<V extends Values, S extends AnySchema>({
  schema,
  initial,
  toInput = (values) => values,
  draftKey,
  onSubmit,
  onDiscard,
  children
}: FormProps<V, S>) {
  const { reason, failure } = useWords();
  const toastOnFailure = useToastOnFailure();
  const drafts = useSession((session) => session.link?.engine.drafts);
  const [start] = useState(() => resume(initial, draftKey ? drafts?.get<FormState<Partial<V>>>(draftKey) : undefined));
  const [opened, setOpened] = useState(start.opened);
  const [resumed, setResumed] = useState(() => changedFields(start));
  const [labels, setLabels] = useState<Record<string, string>>({});
  const setLabel = useCallback((name: string, label: string) => setLabels((all) => ({ ...all, [name]: label })), []);

  const errorsOf = (issues: readonly Issue[], values: V) =>
    Object.fromEntries(
      issues.map((issue) => [fieldOf(issue.field, values) ?? 'form', reason(issue)])
    ) as FormikErrors<V>;

  const submit = (values: V) => {
    const clean: InferType<S> = check(schema, toInput(values)).value;
    // The earlier values need not be valid: a required field may have been empty.
    const before: InferType<S> = schema.cast(toInput(opened), { assert: false, stripUnknown: true });
    const fields = changedFields({ values: clean, opened: before });
    return onSubmit(clean, { values, opened, changes: pick(clean, fields), was: pick(before, fields) });
  };

  const formik = useFormik<V>({
    initialValues: start.values,
    validateOnBlur: false,
    validate: (values) => errorsOf(check(schema, toInput(values)).issues, values),
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await submit(values);
        setOpened(values);
        setResumed([]);
        if (draftKey) await drafts?.set(draftKey, undefined);
      } catch (error) {
        const issues = error instanceof Refusal ? error.body.issues : undefined;
        if (issues) setErrors(errorsOf(issues, values));
        else setStatus(failure(error));
      }
    }
  });
  const { values, setValues, resetForm } = formik;

  useEffect(() => {
    const next = withChanges(initial, { values, opened });
    if (isSame(next.opened, opened)) return;
    // Formik's values can only be set from an effect, and `opened` has to move in the same draw.

    setOpened(next.opened);
    void setValues(next.values, false);
  }, [initial, opened, setValues, values]);

  useEffect(() => {
    if (!draftKey || !drafts) return;
    void toastOnFailure(() => drafts.set(draftKey, draftOf({ values, opened })));
  }, [draftKey, drafts, opened, toastOnFailure, values]);

  const draftFields = changedFields({ values, opened }).filter((field) => resumed.includes(field));
  const discard = () => {
    // What was typed in other fields during this visit is not part of the draft, so it stays.
    const saved = pick(initial, draftFields);
    resetForm({ values: { ...values, ...saved } });
    setOpened({ ...opened, ...saved });
    setResumed([]);
    return onDiscard?.(pick(values, draftFields));
  };

  return (
    <FormikProvider value={formik}>
      <FormDraftContext value={{ fields: draftFields, labels, setLabel, discard }}>{children}</FormDraftContext>
    </FormikProvider>
  );
}

/**
 * A failure that belongs to no one field.
 * @param orField also says a field's error, where the field may be out of view and the button would seem to do nothing.
 */
export function FormProblem({ orField = false }: { orField?: boolean }) {
  const { status, errors, submitCount } = useFormikContext<{ form: string }>();
  const error = errors.form ?? (orField ? Object.values(errors)[0] : undefined);
  const problem = (status as string | undefined) ?? (submitCount > 0 ? error : undefined);
  return problem ? <Callout tone="bad" title={problem} /> : null;
}

/** A draft's notice stands right above the button, so that nobody submits a draft without seeing that it is one. */
export function SubmitButton(props: Omit<ComponentProps<typeof Button>, 'onPress'>) {
  const { submitForm } = useFormikContext();
  return (
    <>
      <FormDraftNotice />
      <Button mode="filled" {...props} onPress={submitForm} />
    </>
  );
}
