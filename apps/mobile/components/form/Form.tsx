import { check, Refusal } from '@ovens/domain';
import { FormikProvider, useFormik, useFormikContext } from 'formik';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import type { AnySchema, InferType } from 'yup';
import { Button, Callout } from '@/components/common';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import { useSession } from '@/store/session';

type Values = Record<string, unknown>;

interface FormProps<V extends Values, S extends AnySchema> {
  /** The domain's schema, so that the form and the server refuse the same things in the same words. */
  schema: S;
  initial: V;
  /** Turns what is typed into what the schema takes, where they differ. */
  toInput?(values: V): unknown;
  /** With a key, typing is kept until it is submitted, through leaving the screen and restarting the app. */
  draftKey?: string;
  /** @param opened the values that the form began with, which a draft keeps. */
  onSubmit(clean: InferType<S>, form: { values: V; opened: V }): Promise<unknown>;
  children: ReactNode;
}

/** A list's or a group's issue is shown on the field that holds it. */
const fieldOf = (path: string, values: Values) => path.split(/[.[]/).find((part) => part in values);

export function Form<V extends Values, S extends AnySchema>({
  schema,
  initial,
  toInput,
  draftKey,
  onSubmit,
  children
}: FormProps<V, S>) {
  const { reason, failure } = useWords();
  const toastOnFailure = useToastOnFailure();
  const drafts = useSession((session) => session.link?.engine.drafts);
  const [start] = useState(
    () => (draftKey && drafts?.get<{ values: V; opened: V }>(draftKey)) || { values: initial, opened: initial }
  );
  const submitted = useRef<V | null>(null);
  const read = (values: V) => check(schema, toInput ? toInput(values) : values);

  const errorsOf = (issues: ReturnType<typeof read>['issues'], values: V) =>
    Object.fromEntries(issues.map((issue) => [fieldOf(issue.field, values) ?? 'form', reason(issue)]));

  const formik = useFormik<V>({
    initialValues: start.values,
    validateOnBlur: false,
    validate: (values) => errorsOf(read(values).issues, values) as object,
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(read(values).value, { values, opened: start.opened });
        submitted.current = values;
        if (draftKey) await drafts?.set(draftKey, undefined);
      } catch (error) {
        const issues = error instanceof Refusal ? error.body.issues : undefined;
        if (issues) setErrors(errorsOf(issues, values) as object);
        else setStatus(failure(error));
      }
    }
  });

  const { values } = formik;
  useEffect(() => {
    if (!draftKey || !drafts || values === submitted.current) return;
    const untouched = JSON.stringify(values) === JSON.stringify(start.opened);
    void toastOnFailure(() => drafts.set(draftKey, untouched ? undefined : { values, opened: start.opened }));
  }, [toastOnFailure, draftKey, drafts, start, values]);

  return <FormikProvider value={formik}>{children}</FormikProvider>;
}

/** Only the fields that the person changed, so that an edit does not write over what others changed meanwhile. */
export const changedOnly = <T extends object, V extends Values>(
  clean: T,
  { values, opened }: { values: V; opened: V }
) => Object.fromEntries(Object.entries(clean).filter(([field]) => values[field] !== opened[field])) as Partial<T>;

/** A failure that belongs to no one field. */
export function FormProblem() {
  const { status, errors, submitCount } = useFormikContext<{ form: string }>();
  const problem = (status as string | undefined) ?? (submitCount > 0 ? errors.form : undefined);
  return problem ? <Callout tone="bad" title={problem} /> : null;
}

export function SubmitButton(props: Omit<ComponentProps<typeof Button>, 'onPress'>) {
  const { submitForm } = useFormikContext();
  return <Button mode="filled" {...props} onPress={submitForm} />;
}
