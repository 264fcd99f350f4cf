import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { RADIUS, SCREEN_PADDING } from '../../theme/tokens';
import { Inset } from './Inset';
import { Text } from './Text';

// By default FlashList holds the visible rows in place, which hides rows that a search or a listener adds above them.
const CONTENT_POSITION = { disabled: true };

function flattenSections(sections, getKey) {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }) => [
      ...(title ? [{ type: 'title', key: title, title }] : []),
      ...items.map((item, index) => ({
        type: 'row',
        key: String(getKey(item)),
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

function getId(item) {
  return item.id;
}

/** A virtualized list that draws each of its `sections`, { title, items }, as one card. */
export function CardList({ sections, renderRow, getKey = getId, header, footer, emptyState, onEndReached }) {
  const { colors } = useTheme();
  const entries = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);

  function renderEntry({ item: { type, title, item, isFirst, isLast } }) {
    if (type === 'title') {
      return (
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      );
    }
    return (
      <View
        style={[
          styles.row,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {!isFirst && <Divider bold />}
        {renderRow(item)}
      </View>
    );
  }

  // FlashList's empty component does not fill the list's height, so it cannot be centred.
  if (entries.length === 0) {
    return (
      <Inset>
        {header}
        {emptyState}
        {footer}
      </Inset>
    );
  }
  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.header}>{footer}</View> : null}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 40 },
  header: { gap: 12, paddingBottom: 12 },
  title: { paddingTop: 4, paddingBottom: 12 },
  row: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
