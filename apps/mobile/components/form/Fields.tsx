import { matches, meaningsOf, sameName } from '@ovens/domain';
import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { dotted, IconButton, ignoringSecondTap, Row, Stack } from '@/components/common';
import { SPACE, TARGET } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { Choices, Toggle, type ChoicesProps } from './Choices';
import { DayInput } from './DayInput';
import { useIsDraft } from './Draft';
import { Input, VERBATIM, type InputProps } from './Input';
import { WhichNumber, type NumberParser } from './WhichNumber';

const MOST_SUGGESTIONS = 8;

/** A field is labelled with the word that refusals use for it, unless it is given another. */
function useFormField<T>(name: string, givenLabel?: string, hint?: string | null) {
  const { t, fieldName } = useWords();
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<T>(name);
  const label = givenLabel ?? fieldName(name);
  const isDraft = useIsDraft(name, label);
  return {
    value,
    label,
    hint: dotted(isDraft && t('common.draftField'), hint) || undefined,
    error: submitCount > 0 ? error : undefined,
    onChange: (next: T) => void setValue(next)
  };
}

type FieldProps = Omit<InputProps, 'label'> & {
  name: string;
  label?: string;
  /** Enter submits the form. */
  last?: boolean;
};

export function Field({ name, label, last, ...props }: FieldProps) {
  const { onChange, ...field } = useFormField<string>(name, label, props.hint);
  const { submitForm } = useFormikContext();
  return (
    <Input {...props} {...field} onChangeText={onChange} onSubmitEditing={last ? () => void submitForm() : undefined} />
  );
}

/** A number with two meanings gets the question in place of an error. */
export function NumberField({ name, label, parse, ...props }: Omit<FieldProps, 'last'> & { parse?: NumberParser }) {
  const { onChange, error, ...field } = useFormField<string>(name, label, props.hint);
  return (
    <Stack gap="s">
      <Input
        inputMode={props.keyboardType ? undefined : 'decimal'}
        {...props}
        {...field}
        error={meaningsOf(field.value) ? undefined : error}
        onChangeText={onChange}
      />
      <WhichNumber typed={field.value} parse={parse} onChoose={onChange} />
    </Stack>
  );
}

export function PasswordField(props: FieldProps) {
  const { t } = useWords();
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={t(shown ? 'auth.hide' : 'auth.show')}
      onPress={() => setShown(!shown)}
    />
  );
  return <Field {...VERBATIM} {...props} secureTextEntry={!shown} contentStyle={styles.password} button={eye} />;
}

/** Picks one of the values already in use, or adds one by typing it. */
export function KnownValueField({ name, known, ...props }: FieldProps & { known: readonly string[] }) {
  const { t } = useWords();
  const { value, label, onChange } = useFormField<string>(name, props.label);
  const chosen = known.find((candidate) => sameName(candidate, value));
  const fitting =
    chosen && known.length <= MOST_SUGGESTIONS ? known : known.filter((candidate) => matches(candidate, value));
  const offered = fitting.slice(0, MOST_SUGGESTIONS);
  const isNew = value.trim() !== '' && chosen === undefined && known.length > 0;
  return (
    <Stack gap="s">
      <Field {...VERBATIM} name={name} hint={isNew ? t('common.newValue') : undefined} {...props} />
      {offered.length > 0 && (
        <Row wrap role="group" aria-label={t('common.known', { label })}>
          {offered.map((suggestion) => (
            <Chip
              key={suggestion}
              mode={suggestion === chosen ? 'flat' : 'outlined'}
              icon={suggestion === chosen ? 'check' : undefined}
              onPress={ignoringSecondTap(() => onChange(suggestion))}
              style={styles.chip}
              textStyle={styles.chipLabel}
            >
              {suggestion}
            </Chip>
          ))}
        </Row>
      )}
    </Stack>
  );
}

export function ChoiceField<T extends string | null>({
  name,
  label,
  options
}: { name: string; label?: string } & Pick<ChoicesProps<T>, 'options'>) {
  return <Choices {...useFormField<T>(name, label)} options={options} />;
}

export function ToggleField({ name, label, hint }: { name: string; label: string; hint?: string }) {
  return <Toggle {...useFormField<boolean>(name, label, hint)} />;
}

export function DayField({ name }: { name: string }) {
  return <DayInput {...useFormField<string>(name)} />;
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  chipLabel: { flexShrink: 1, fontSize: 15, minWidth: SPACE.l, marginVertical: 14 },
  password: { paddingRight: TARGET.main }
});
