import { noteSchema } from '@ovens/domain';
import type { ComponentProps, ReactNode } from 'react';
import type { AnySchema } from 'yup';
import { Muted, SheetBody, SheetFrame } from '@/components/common';
import type { Tone } from '@/constants/theme';
import { Field } from './Fields';
import { Form, FormProblem, SubmitButton } from './Form';

interface Frame {
  title: string;
  intro?: string;
  action: string;
  tone?: Tone;
  caption?: string;
  onClose(): void;
}

type FormSheetProps<V extends Record<string, unknown>, S extends AnySchema> = Frame &
  ComponentProps<typeof Form<V, S>> & { after?: ReactNode };

/** A short form in a bottom sheet, which closes once it has been submitted. */
export function FormSheet<V extends Record<string, unknown>, S extends AnySchema>(props: FormSheetProps<V, S>) {
  const { title, intro, action, tone, caption, onClose, onSubmit, children, after, ...form } = props;
  const footer = (scrolls: boolean) => (
    <>
      <FormProblem orField={scrolls} />
      <SubmitButton label={action} tone={tone} caption={caption} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={onClose}>
      <Form {...form} onSubmit={(...submitted) => onSubmit(...submitted).then(onClose)}>
        <SheetBody footer={footer}>
          {intro && <Muted>{intro}</Muted>}
          {children}
          {after}
        </SheetBody>
      </Form>
    </SheetFrame>
  );
}

/** Asks for the note that must go with a decision. */
export function NoteSheet({
  onSubmit,
  ...frame
}: Frame & { draftKey: string; onSubmit(note: string): Promise<unknown> }) {
  return (
    <FormSheet {...frame} schema={noteSchema} initial={{ note: '' }} onSubmit={({ note }) => onSubmit(note)}>
      <Field name="note" multiline />
    </FormSheet>
  );
}
