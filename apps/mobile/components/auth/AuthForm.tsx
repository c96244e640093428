import { fields, Refusal, type Session } from '@ovens/domain';
import { useFormikContext } from 'formik';
import { useMemo, useState, type ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';
import { Button, Fill, IconButton, Row, useSheet } from '@/components/common';
import { Field, Form, FormProblem, SubmitButton, VERBATIM } from '@/components/form';
import { ScanSheet } from '@/components/scan';
import { useWords } from '@/hooks/useWords';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { setUpdateNeeded } from '@/store/update';
import { parseServer } from './server-address';

/** The address is asked for only until it is known. */
function ServerField() {
  const { t, term } = useWords();
  const { values, setFieldValue } = useFormikContext<{ server: string }>();
  const [open, setOpen] = useState(!values.server);
  const scanner = useSheet();
  if (!open)
    return (
      <Button
        mode="text"
        icon="server-network"
        label={t('auth.server', { server: values.server.replace(/^\w+:\/\//, '') })}
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Row gap="xs" style={{ alignItems: 'flex-start' }}>
      <Fill>
        <Field
          name="server"
          {...VERBATIM}
          inputMode="url"
          placeholder="ovens.example.com"
          hint={t('auth.serverHint')}
        />
      </Fill>
      <IconButton icon="qrcode-scan" label={t('auth.scanServer')} onPress={() => scanner.show(true)} />
      {scanner.shown && (
        <ScanSheet
          title={t('auth.scanServer')}
          label={term('field', 'server')}
          onScan={(text) => setFieldValue('server', parseServer(text).value ?? text)}
          onClose={scanner.close}
        />
      )}
    </Row>
  );
}

interface AuthFormProps {
  schema: AnyObjectSchema;
  initial: Record<string, string>;
  action: string;
  send(server: string, body: object): Promise<Session>;
  /** Called once the server has answered, just before the user changes. */
  onAccepted?(): void;
  children: ReactNode;
}

/** A form that signs its person in when it succeeds. */
export function AuthForm({ schema, initial, action, send, onAccepted, children }: AuthFormProps) {
  const known = usePreferences((preferences) => preferences.server);
  const withServer = useMemo(
    () => schema.shape({ server: fields.parsedText(parseServer).required(fields.REQUIRED) }),
    [schema]
  );
  const submit = async ({ server, ...body }: { server: string }) => {
    const session = await send(server, body).catch((error: unknown) => {
      if (error instanceof Refusal && error.status === 426) setUpdateNeeded(true);
      throw error;
    });
    usePreferences.setState({ server });
    onAccepted?.();
    await useSession.getState().begin(server, session);
  };
  return (
    <Form schema={withServer} initial={{ ...initial, server: known }} onSubmit={submit}>
      {!known && <ServerField />}
      {children}
      <FormProblem />
      <SubmitButton label={action} />
      {known !== '' && <ServerField />}
    </Form>
  );
}
