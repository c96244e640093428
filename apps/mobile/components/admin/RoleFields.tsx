import { ROLES, type Role } from '@ovens/domain';
import { useField } from 'formik';
import { ChoiceField, KnownValueField } from '@/components/form';
import { useChoices } from '@/components/unit/useChoices';
import { useWords } from '@/hooks/useWords';

export function RoleFields() {
  const { t, term } = useWords();
  const { dealerIds } = useChoices();
  const [{ value: role }] = useField<Role | null>('role');
  const options = [
    { value: null, label: t('users.noRole') },
    ...ROLES.map((value) => ({ value, label: term('role', value) }))
  ];
  return (
    <>
      <ChoiceField<Role | null> name="role" options={options} />
      {role === 'dealer' && <KnownValueField name="dealerId" known={dealerIds} />}
    </>
  );
}
