import type { ItemComment } from '@ovens/domain';
import { Text } from 'react-native-paper';

export const sayComment = ({ by, text }: Pick<ItemComment, 'by' | 'text'>) =>
  by ? `${by.name}: “${text}”` : `“${text}”`;

/** Comments on an item, each with its author. */
export const Comments = ({ comments }: { comments: readonly Pick<ItemComment, 'by' | 'text'>[] }) =>
  comments.map((comment, index) => (
    <Text key={index} variant="bodyLarge" selectable>
      {sayComment(comment)}
    </Text>
  ));
