import type { Recipe } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Card, Fill, Icon, Mono, Muted, Row, Stack } from '@/components/common';
import { useRecipeWords } from './useRecipeWords';

export const Steps = ({ recipe }: { recipe: Recipe }) => (
  <Stack gap="s">
    {recipe.steps.map((step, index) => (
      <Row key={index} style={styles.step}>
        <Text variant="bodyLarge" style={styles.strong}>{`${index + 1}.`}</Text>
        <Fill>
          <Text variant="bodyLarge">{step}</Text>
        </Fill>
      </Row>
    ))}
  </Stack>
);

export function RecipeCard({ recipe }: { recipe: Recipe }) {
  const { ovens, temperature, time } = useRecipeWords(recipe);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="titleLarge" style={styles.strong}>
          {recipe.title}
        </Text>
        <Muted>{ovens}</Muted>
      </Stack>
      <Row wrap gap="l">
        <Row gap="xs">
          <Icon name="thermometer" />
          <Mono size={22}>{temperature}</Mono>
        </Row>
        <Row gap="xs">
          <Icon name="timer-outline" />
          <Mono size={22}>{time}</Mono>
        </Row>
      </Row>
      <Steps recipe={recipe} />
    </Card>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' }, strong: { fontWeight: '600' } });
