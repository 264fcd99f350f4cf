import { useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_OPTION_COUNT = 5.5;
const OPTION_COUNT_ABOVE_SELECTION = 2;

/** A scrolling list of times that opens at the selected one. Its ScrollView is the one that works inside a sheet. */
export function TimeColumn({ label, options, value, onSelect }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);

  const selectedIndex = options.findIndex((option) => option.value === value);
  // The options that are out of view follow in a deferred render, so that the sheet opens sooner.
  const isComplete = useDeferredValue(true, false);

  function scrollToSelection() {
    scrollRef.current?.scrollTo({
      y: Math.max(0, selectedIndex - OPTION_COUNT_ABOVE_SELECTION) * MIN_TOUCH_SIZE,
      animated: false,
    });
  }

  const handleOptionsChange = useEffectEvent(scrollToSelection);
  const firstValue = options[0]?.value;
  useEffect(() => handleOptionsChange(), [firstValue]);

  return (
    <View style={styles.column}>
      <Text variant="detailStrong" color="onSurfaceVariant">
        {label}
      </Text>
      <Card style={styles.card}>
        <ScrollView
          ref={scrollRef}
          role="radiogroup"
          aria-label={label}
          nestedScrollEnabled
          onContentSizeChange={scrollToSelection}
          style={styles.list}
          contentContainerStyle={{ height: options.length * MIN_TOUCH_SIZE }}
        >
          {options.map((option, index) => {
            if (!isComplete && Math.abs(index - selectedIndex) > VISIBLE_OPTION_COUNT) {
              return null;
            }
            const isSelected = index === selectedIndex;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(option.value)}
                style={[
                  styles.option,
                  { top: index * MIN_TOUCH_SIZE },
                  isSelected && { backgroundColor: colors.primary },
                ]}
              >
                <Text
                  variant="figures"
                  color={isSelected ? 'onPrimary' : 'onSurface'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  card: { paddingHorizontal: 4, paddingVertical: 4 },
  list: { height: VISIBLE_OPTION_COUNT * MIN_TOUCH_SIZE },
  option: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
