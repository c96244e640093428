import { isClosed, isWorkable, SITE_STAGES, type Stage, type Task, type Unit } from '@ovens/domain';
import { Button, Callout, Card, dotted, Fact, Muted, Section, Tag } from '@/components/common';
import { CustomerCopy } from '@/components/copy';
import { PhotoStrip, photosOf } from '@/components/photos';
import { RecipeCard } from '@/components/recipe/RecipeCard';
import { useRecipesOf } from '@/components/recipe/useRecipes';
import { OpenItems } from '@/components/unit';
import { useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

const isOpen = (task: Task) => isWorkable(task, true) && !isClosed(task);

/** What a site visit leaves beside its checklist. */
export function JobRecords({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t, term, time } = useWords();
  const task = useTaskPart(unit.id, stage, (all) => ({
    current: all.handover,
    frozen: all.attempts.findLast((attempt) => attempt.handover)?.handover,
    unsigned: all.unsigned,
    open: isOpen(all)
  }));
  const { current, frozen, unsigned = [], open } = task ?? {};
  // A send-back freezes the handover. The unit's certificate is that one, marked superseded, until there is another.
  const signedSince = SITE_STAGES.some((site) => unit.stages[site]?.status === 'approved');
  const handover = current ?? (signedSince ? null : frozen);
  const openItems = <OpenItems unit={unit} addTo={open ? stage : undefined} />;
  return (
    <>
      {!current && openItems}
      {unsigned.map(({ category, reason, by, doneAt }, index) => (
        <Callout
          key={index}
          tone="warn"
          icon="pen-off"
          title={dotted(...new Set([category && term('category', category), reason]))}
          body={dotted(by.name, time(doneAt))}
        />
      ))}
      {handover && (
        <Section title={t('signing.title')}>
          <Card>
            {!current && (
              <Tag tone="bad" icon="keyboard-return">
                {t('handover.superseded')}
              </Tag>
            )}
            <Fact label={t('handover.signedBy')}>
              {dotted(handover.customerName, handover.customerRole, time(handover.signedAt))}
            </Fact>
            <PhotoStrip photos={photosOf([handover.signatureId])} />
            <Button
              icon="file-pdf-box"
              label={t('documents.certificate')}
              onPress={() => documentService.certificate(unit)}
            />
            {current && <CustomerCopy unitIds={[unit.id]} />}
          </Card>
        </Section>
      )}
      {current && openItems}
    </>
  );
}

const useIsSigned = (unit: Unit, stage: Stage) => useTaskPart(unit.id, stage, ({ handover }) => Boolean(handover));

/** Once a job is signed for, who signed and what is left open come before its checks. */
export const SignedJobRecords = ({ unit, stage }: { unit: Unit; stage: Stage }) =>
  useIsSigned(unit, stage) && <JobRecords unit={unit} stage={stage} />;

export const UnsignedJobRecords = ({ unit, stage }: { unit: Unit; stage: Stage }) =>
  !useIsSigned(unit, stage) && <JobRecords unit={unit} stage={stage} />;

export function TestBake({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t } = useWords();
  const open = useTaskPart(unit.id, stage, isOpen);
  const recipes = useRecipesOf(unit);
  if (!open) return null;
  return (
    <Section title={t('job.testBake')}>
      {recipes.map((recipe) => (
        <RecipeCard key={recipe.id} recipe={recipe} />
      ))}
      {!recipes.length && <Muted>{t('recipes.none')}</Muted>}
    </Section>
  );
}
