import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { Card } from './Card';

/** For each shape, the heights of the plain blocks above its rows, its row count, and whether they are tracks. */
const SHAPES = {
  list: { blockHeights: [], rowCount: 5 },
  rows: { blockHeights: [], rowCount: 2 },
  hero: { blockHeights: [144, 52], rowCount: 3 },
  timeline: { blockHeights: [44, 44], rowCount: 6, hasTracks: true },
  grid: { blockHeights: [], rowCount: 6, hasTracks: true },
  form: { blockHeights: [62, 62, 62, 62], rowCount: 0 },
};

const TRACK_BLOCK_OFFSETS = ['0%', '40%', '15%', '55%'];

/** A placeholder in the shape of the content that is loading. */
export function Skeleton({ shape = 'list' }) {
  const { colors } = useTheme();
  const { blockHeights, rowCount, hasTracks } = SHAPES[shape];
  const fill = { backgroundColor: colors.surfaceVariant };

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, fill, { height }]} />
      ))}
      {rowCount > 0 && (
        <Card isList>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.tile, fill]} />
              <View style={styles.lines}>
                {hasTracks ? (
                  <View
                    style={[
                      styles.trackBlock,
                      fill,
                      { marginLeft: TRACK_BLOCK_OFFSETS[index % TRACK_BLOCK_OFFSETS.length] },
                    ]}
                  />
                ) : (
                  <>
                    <View style={[styles.line, fill]} />
                    <View style={[styles.line, styles.shortLine, fill]} />
                  </>
                )}
              </View>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  block: { borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  tile: { width: 44, height: 44, borderRadius: RADIUS.field },
  lines: { flex: 1, gap: 8 },
  line: { width: '70%', height: 12, borderRadius: RADIUS.full },
  shortLine: { width: '45%' },
  trackBlock: { width: '45%', height: 44, borderRadius: RADIUS.field },
});
