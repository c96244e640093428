import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading, Muted } from '@/components/common';
import { SPACE } from '@/constants/theme';

/** A line of a `dense` list that has headings and several kinds of row. */
export interface Line {
  key: string;
  draw(): ReactNode;
}

/** A heading with its count and its rows, or nothing if there are none. */
export function section<T extends { id: string }>(
  title: string,
  records: readonly T[],
  draw: (record: T) => ReactNode
): Line[] {
  if (!records.length) return [];
  return [
    {
      key: title,
      draw: () => (
        <View style={styles.heading}>
          <Heading aside={<Muted>{records.length}</Muted>}>{title}</Heading>
        </View>
      )
    },
    ...records.map((record) => ({ key: `${title}/${record.id}`, draw: () => draw(record) }))
  ];
}

/** `ListScreen`'s props for such a list. */
export const linesOf = (lines: Line[]) => ({
  items: lines,
  keyOf: ({ key }: Line) => key,
  renderItem: ({ item }: { item: Line }) => <>{item.draw()}</>
});

/** Oldest first, by an ISO time. */
export const byTime =
  <T,>(timeOf: (record: T) => string | null | undefined) =>
  (a: T, b: T) => {
    const [first, second] = [timeOf(a) ?? '', timeOf(b) ?? ''];
    return first < second ? -1 : Number(first > second);
  };

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.s }
});
