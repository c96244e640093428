import { holdSchema, isAdmin } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Bar, Button, Muted, Stack, useSheet } from '@/components/common';
import { Field, FormSheet, NoteSheet } from '@/components/form';
import { Footer } from '@/components/navigation';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { isOffline, useQueue } from '@/store/queue';
import type { Recall } from './useRecall';

/** It counts only the holds that the server has confirmed. */
export function RecallProgress({ recall: { ovens, held, waiting } }: { recall: Recall }) {
  const { t, count } = useWords();
  const offline = useQueue(isOffline);
  const label = t('recall.progress', { held: count(held), total: count(ovens.length) });
  return (
    <Stack
      gap="xs"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={ovens.length}
      aria-valuenow={held}
    >
      <Text variant="titleMedium">{label}</Text>
      <Bar share={held / ovens.length} />
      {waiting > 0 && <Muted>{t(offline ? 'recall.offline' : 'recall.sending')}</Muted>}
    </Stack>
  );
}

export function RecallActions({ recall }: { recall: Recall }) {
  const { t } = useWords();
  const profile = useProfile();
  const sheet = useSheet<'hold' | 'release'>();
  const { free, held, waiting, groupId, reason = '' } = recall;
  const mayRelease = isAdmin(profile) && held > 0 && waiting === 0;
  const [holdLabel, releaseLabel] = [t('recall.holdAll', { count: free }), t('recall.release', { count: held })];
  return (
    <>
      {(free > 0 || mayRelease) && (
        <Footer>
          {mayRelease && <Button grow label={releaseLabel} onPress={() => sheet.show('release')} />}
          {free > 0 && (
            <Button
              grow
              mode="filled"
              tone="bad"
              icon="hand-back-right"
              label={holdLabel}
              onPress={() => sheet.show('hold')}
            />
          )}
        </Footer>
      )}
      {sheet.shown === 'hold' && (
        <FormSheet
          title={holdLabel}
          intro={t('recall.holdIntro')}
          action={t('recall.confirm')}
          tone="bad"
          schema={holdSchema}
          initial={{ reason }}
          draftKey={`recall/${groupId}/hold`}
          onSubmit={(body) => recall.holdRest(body.reason)}
          onClose={sheet.close}
        >
          <Field name="reason" multiline />
        </FormSheet>
      )}
      {sheet.shown === 'release' && (
        <NoteSheet
          title={releaseLabel}
          intro={t('recall.releaseIntro')}
          action={t('recall.confirmRelease')}
          draftKey={`recall/${groupId}/release`}
          onSubmit={recall.releaseAll}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
