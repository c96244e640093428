import { isAdmin, type Recipe } from '@ovens/domain';
import { router } from 'expo-router';
import { Text } from 'react-native-paper';
import { Card, Fill, Icon, IconButton, Mono, Muted, Row, Stack } from '@/components/common';
import { useProfile, useUnit } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

export function RecipeCard({ recipe }: { recipe: Recipe }) {
  const { t, decimal } = useWords();
  const admin = isAdmin(useProfile());
  const { id, title, model, unitId, tempC, minutes, steps } = recipe;
  const unit = useUnit(unitId ?? '');
  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="titleMedium">{title}</Text>
          <Muted>{unitId ? (unit?.serial ?? t('recipes.oneUnit')) : (model ?? t('recipes.everyModel'))}</Muted>
        </Fill>
        {admin && (
          <IconButton
            icon="pencil-outline"
            label={t('recipes.editNamed', { title })}
            onPress={() => router.push(`/recipe/${id}`)}
          />
        )}
      </Row>
      <Row wrap gap="l">
        <Row gap="xs">
          <Icon name="thermometer" />
          <Mono>{`${decimal(tempC)} °C`}</Mono>
        </Row>
        <Row gap="xs">
          <Icon name="timer-outline" />
          <Mono>{`${decimal(minutes)} min`}</Mono>
        </Row>
      </Row>
      <Stack gap="xs">
        {steps.map((step, index) => (
          <Text key={index} variant="bodyLarge">{`${index + 1}. ${step}`}</Text>
        ))}
      </Stack>
    </Card>
  );
}
