import { assertResettable, canAdminister, editUserSchema, ROLES, type Invitation, type User } from '@ovens/domain';
import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { Button, Callout, ConfirmSheet, Row, SheetBody, SheetFrame, useSheet } from '@/components/common';
import { Field, Form, FormDraftNotice, FormProblem, ToggleField, VERBATIM } from '@/components/form';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { userService } from '@/service/resources';
import { RoleFields } from './RoleFields';
import { useMergedSave } from './useMergedSave';
import { useRequestKey } from './useRequestKey';

/** Only the person's own device knows what it has not sent, so the admin is warned every time. */
function UnsentWarning({ user, until }: { user: User; until: 'untilCode' | 'untilActive' }) {
  const { t } = useWords();
  return <Callout tone="warn" title={t('users.mayHaveUnsent', { name: user.name })} body={t(`users.${until}`)} />;
}

interface ActionsProps {
  user: User;
  otherAdmins: number;
  /** Says whether the submit that follows is to make a code as well. */
  onIntent(makesCode: boolean): void;
}

/** Both buttons submit the form, so a reset saves the sheet's other changes. */
function Actions({ user, otherAdmins, onIntent }: ActionsProps) {
  const { t } = useWords();
  const { values, submitForm } = useFormikContext<Pick<User, 'active' | 'role'>>();
  const isOwn = useProfile().id === user.id;
  const asking = useSheet<'reset' | 'deactivate'>();
  const submit = (makesCode: boolean) => {
    onIntent(makesCode);
    return submitForm();
  };
  const askToReset = () => {
    assertResettable({ ...user, active: values.active }, otherAdmins);
    asking.show('reset');
  };
  const resetLabel = t(user.invited ? 'users.newCode' : 'users.reset');
  const resetBody = t(user.invited ? 'users.newCodeBody' : isOwn ? 'users.resetOwnBody' : 'users.resetBody');
  return (
    <>
      <FormDraftNotice />
      <Row wrap>
        <Button grow tone="bad" label={resetLabel} onPress={askToReset} />
        <Button
          grow
          mode="filled"
          label={t('common.save')}
          onPress={() => (user.active && !values.active ? asking.show('deactivate') : submit(false))}
        />
      </Row>
      {asking.shown === 'deactivate' && (
        <ConfirmSheet
          title={t('users.deactivateTitle', { name: user.name })}
          body={t('users.activeHint')}
          action={t('users.deactivate')}
          onConfirm={() => submit(false)}
          onClose={asking.close}
        >
          <UnsentWarning user={user} until="untilActive" />
        </ConfirmSheet>
      )}
      {asking.shown === 'reset' && (
        <ConfirmSheet
          title={t('users.resetTitle', { name: user.name })}
          body={`${resetBody} ${t('users.alsoSaves')}`}
          action={resetLabel}
          onConfirm={() => submit(true)}
          onClose={asking.close}
        >
          {!user.invited && <UnsentWarning user={user} until="untilCode" />}
        </ConfirmSheet>
      )}
    </>
  );
}

function useFieldWords() {
  const { t, term, fieldName } = useWords();
  const sayRole = (value: unknown) => {
    const role = ROLES.find((known) => known === value);
    return role ? term('role', role) : t('users.noRole');
  };
  const sayActive = (value: unknown) => t(value ? 'users.active' : 'users.inactive');
  return (field: string) =>
    field === 'active'
      ? { label: t('users.active'), say: sayActive }
      : { label: fieldName(field), say: field === 'role' ? sayRole : undefined };
}

interface UserSheetProps {
  user: User;
  users: readonly User[];
  onCode(invitation: Invitation): void;
  onClose(): void;
}

export function UserSheet({ user, users, onCode, onClose }: UserSheetProps) {
  const { t } = useWords();
  const { id, email, name, role, dealerId, active } = user;
  const keyOf = useRequestKey();
  const makesCode = useRef(false);
  const { save, sheet } = useMergedSave((body) => userService.update(id, body), useFieldWords());

  const submit = async (form: Parameters<typeof save>[0]) => {
    const saved = Object.keys(form.changes).length ? await save(form) : user;
    // Correcting the address ends the old code, so the person needs another.
    const readdressed = form.changes.email === saved.email && saved.invited && saved.active;
    if (makesCode.current || readdressed) onCode(await userService.reset(id, keyOf(saved.email)));
    onClose();
  };
  const footer = (scrolls: boolean) => (
    <>
      <FormProblem orField={scrolls} />
      <Actions
        user={user}
        otherAdmins={users.filter((other) => other.id !== id && canAdminister(other)).length}
        onIntent={(intent) => void (makesCode.current = intent)}
      />
    </>
  );
  return (
    <SheetFrame title={email} onClose={onClose}>
      <Form
        schema={editUserSchema}
        initial={{ email, name, role, dealerId: dealerId ?? '', active }}
        draftKey={`user/${id}`}
        onSubmit={(_all, form) => submit(form)}
      >
        <SheetBody footer={footer}>
          {user.invited && <Field name="email" {...VERBATIM} inputMode="email" hint={t('users.emailHint')} />}
          <Field name="name" />
          <RoleFields />
          <ToggleField name="active" label={t('users.active')} hint={t('users.activeHint')} />
        </SheetBody>
      </Form>
      {sheet}
    </SheetFrame>
  );
}
