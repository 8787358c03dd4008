import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListProps } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section';
import { SPACING } from '@/theme/metrics';

import { contentStyles } from './screen';

export type CardSection<Item> = Readonly<{ key: string; title?: string; data: readonly Item[] }>;

type CardSectionListProps<Item> = Pick<SectionListProps<Item>, 'refreshControl'> &
  Readonly<{
    sections: readonly CardSection<Item>[];
    header?: ReactElement;
    footer?: ReactElement;
    getKey: (item: Item) => string;
    renderRow: (item: Item) => ReactElement;
  }>;

/** A virtualized list that draws each section as a card. Empty sections are left out. */
export function CardSectionList<Item>(props: CardSectionListProps<Item>) {
  const { sections, header, footer, getKey, renderRow, refreshControl } = props;
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={getKey}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} count={section.data.length}>
          {renderRow(item)}
        </CardSegment>
      )}
      renderSectionHeader={({ section }) =>
        section.title === undefined ? null : <SectionHeading title={section.title} />
      }
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={contentStyles.list}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  sectionGap: { height: SPACING.md },
});
