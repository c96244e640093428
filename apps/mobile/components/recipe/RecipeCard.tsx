import type { Recipe } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Card, Icon, Mono, Muted, Row, Stack } from '@/components/common';
import { useRecipeWords } from './useRecipeWords';

export const Steps = ({ recipe }: { recipe: Recipe }) => (
  <Stack gap="xs">
    {recipe.steps.map((step, index) => (
      <Text key={index} variant="bodyLarge">{`${index + 1}. ${step}`}</Text>
    ))}
  </Stack>
);

export function RecipeCard({ recipe }: { recipe: Recipe }) {
  const { ovens, temperature, time } = useRecipeWords(recipe);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="titleMedium">{recipe.title}</Text>
        <Muted>{ovens}</Muted>
      </Stack>
      <Row wrap gap="l">
        <Row gap="xs">
          <Icon name="thermometer" />
          <Mono>{temperature}</Mono>
        </Row>
        <Row gap="xs">
          <Icon name="timer-outline" />
          <Mono>{time}</Mono>
        </Row>
      </Row>
      <Steps recipe={recipe} />
    </Card>
  );
}
