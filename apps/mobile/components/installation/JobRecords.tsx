import { isClosed, isWorkable, recipeFits, type Stage, type Unit } from '@ovens/domain';
import { Button, Callout, Card, dotted, Fact, Mono, Muted, Section } from '@/components/common';
import { PhotoStrip, photosOf } from '@/components/photos';
import { RecipeCard } from '@/components/recipe/RecipeCard';
import { OpenItems } from '@/components/unit';
import { useRecords, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

/** What a site visit leaves beside its checklist, and the recipes for the test bake. */
export function JobRecords({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t, term, time } = useWords();
  const task = useTaskPart(unit.id, stage, (all) => ({
    handover: all.handover,
    unsigned: all.unsigned,
    open: isWorkable(all, true) && !isClosed(all)
  }));
  const recipes = useRecords((view) => view.list('recipe').filter((recipe) => recipeFits(recipe, unit)));
  const { handover, unsigned = [], open } = task ?? {};
  return (
    <>
      <OpenItems unit={unit} addTo={open ? stage : undefined} />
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
        <Section title={t('actions.handover')}>
          <Card>
            <Fact label={t('handover.signedBy')}>
              {dotted(handover.customerName, handover.customerRole, time(handover.signedAt))}
            </Fact>
            <PhotoStrip photos={photosOf([handover.signatureId])} />
            <Muted>{t('handover.digest')}</Muted>
            <Mono size={12}>{handover.digest.replace(/.{16}(?!$)/g, '$& ')}</Mono>
            <Button
              icon="file-pdf-box"
              label={t('documents.certificate')}
              onPress={() => documentService.certificate(unit)}
            />
          </Card>
        </Section>
      )}
      {stage === 'commissioning' && open && (
        <Section title={t('job.testBake')}>
          {recipes.map((recipe) => (
            <RecipeCard key={recipe.id} recipe={recipe} />
          ))}
          {!recipes.length && <Muted>{t('recipes.none')}</Muted>}
        </Section>
      )}
    </>
  );
}
