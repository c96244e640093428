import { templateIdOf, type RevisionRow, type Variant } from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import {
  Button,
  Card,
  Columns,
  dotted,
  Empty,
  Entry,
  Fact,
  Muted,
  RemoteState,
  Section,
  Stack,
  Tag
} from '@/components/common';
import { ListScreen, MissingScreen, Screen } from '@/components/navigation';
import { usePaged } from '@/hooks/usePaged';
import { useRemote } from '@/hooks/useRemote';
import { useWords } from '@/hooks/useWords';
import { documentService, templateService } from '@/service/resources';
import { Changes, ListedItems } from './Changes';
import { pageAbout, useNamedVariant, useVariantName } from './variants';

function Revisions({ variant, inForce }: { variant: Variant; inForce: number | undefined }) {
  const { t, term, time } = useWords();
  const nameOf = useVariantName();
  const { items, more, query } = usePaged(['revisions', templateIdOf(variant)], (cursor) =>
    templateService.revisions(variant, cursor)
  );
  const row = ({ revision, by, updatedAt, itemCount, reason }: RevisionRow) => (
    <Entry
      title={t('templates.revision', { revision })}
      detail={[
        dotted(by?.name ?? t('templates.starter'), time(updatedAt), t('templates.items', { count: itemCount })),
        reason
      ]
        .filter(Boolean)
        .join('\n')}
      trailing={
        revision === inForce && (
          <Tag tone="good" icon="check">
            {t('revisions.inForce')}
          </Tag>
        )
      }
      onPress={() => router.push(pageAbout(variant, 'revision', { number: revision }))}
    />
  );
  return (
    <ListScreen
      narrow
      title={t('revisions.title')}
      subtitle={dotted(term('stage', variant.stage), nameOf(variant))}
      items={items}
      keyOf={({ revision }) => String(revision)}
      renderItem={({ item }) => row(item)}
      empty={query.isSuccess && <Empty icon="history" message={t('revisions.none')} />}
      end={<RemoteState query={query} />}
      onEndReached={more}
    />
  );
}

export function RevisionsScreen() {
  const { t } = useWords();
  const named = useNamedVariant();
  if (!named) return <MissingScreen title={t('revisions.title')} />;
  const { variant, basis } = named;
  return <Revisions variant={variant} inForce={basis.id === templateIdOf(variant) ? basis.revision : undefined} />;
}

function OneRevision({ variant, number }: { variant: Variant; number: number }) {
  const { t, term, time } = useWords();
  const nameOf = useVariantName();
  const query = useRemote(['revision', templateIdOf(variant), number], () => templateService.revision(variant, number));
  const { data } = query;
  return (
    <Screen
      title={t('templates.revision', { revision: number })}
      subtitle={dotted(term('stage', variant.stage), nameOf(variant))}
    >
      <RemoteState query={query} />
      {data && (
        <Columns>
          <Stack>
            <Card>
              <Fact label={term('field', 'name')}>{data.template.name}</Fact>
              <Fact label={t('revisions.savedBy')}>
                {dotted(data.by?.name ?? t('templates.starter'), time(data.template.updatedAt))}
              </Fact>
              {data.reason && <Fact label={term('field', 'reason')}>{data.reason}</Fact>}
              <Button
                icon="tray-arrow-down"
                label={t('templates.export')}
                onPress={() => documentService.checklist(data.template)}
              />
            </Card>
            <Section title={t('revisions.changes')}>
              {number === 1 ? <Muted>{t('revisions.first')}</Muted> : <Changes changes={data.changes} />}
            </Section>
          </Stack>
          <Section title={t('templates.items', { count: data.template.items.length })}>
            <ListedItems items={data.template.items} />
          </Section>
        </Columns>
      )}
    </Screen>
  );
}

export function RevisionScreen() {
  const { t } = useWords();
  const named = useNamedVariant();
  const number = Number(useLocalSearchParams<{ number: string }>().number);
  return named ? (
    <OneRevision variant={named.variant} number={number} />
  ) : (
    <MissingScreen title={t('revisions.title')} />
  );
}
