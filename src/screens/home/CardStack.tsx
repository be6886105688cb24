import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { CardTile } from '@/components/cards/CardTile';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PageDots } from '@/components/ui/PageDots';
import { HStack, VStack } from '@/components/ui/Stack';
import { getItemColor, SPACING, SPRINGS } from '@/constants/theme';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

const SWIPE_DISTANCE = 60;
const DRAG_START_DISTANCE = 12;
const DRAG_DEGREES_PER_POINT = 0.02;

/** From the back to the front. */
const REAR_LAYERS = [
  { depth: 2, transform: [{ translateY: 18 }, { scale: 0.93 }, { rotate: '-2.2deg' }] },
  { depth: 1, transform: [{ translateY: 9 }, { scale: 0.965 }, { rotate: '1.5deg' }] },
];

/** Shows one card in front of the next two. A swipe or an arrow turns the stack. */
export function CardStack({ summaries }: { summaries: readonly CardSummary[] }): ReactElement {
  const { t } = useTranslation('home');
  const { isRightToLeft } = useTheme();
  const [position, setPosition] = useState(0);
  const dragOffset = useSharedValue(0);
  const frontStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragOffset.get() },
      { rotate: `${dragOffset.get() * DRAG_DEGREES_PER_POINT}deg` },
    ],
  }));
  const cardCount = summaries.length;
  const frontIndex = position % cardCount;
  const frontCard = summaries[frontIndex];
  const forwardSign = isRightToLeft ? 1 : -1;

  function turnStack(step: number): void {
    playSelectionHaptic();
    setPosition(frontIndex + step + cardCount);
    dragOffset.set(-step * forwardSign * SWIPE_DISTANCE);
    dragOffset.set(withSpring(0, SPRINGS.cardStack));
  }

  const swipeGesture = Gesture.Pan()
    .enabled(cardCount > 1)
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onUpdate(({ translationX }) => dragOffset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) turnStack(Math.sign(translationX) * forwardSign);
      else dragOffset.set(withSpring(0, SPRINGS.cardStack));
    });

  return (
    <VStack gap="lg">
      <View>
        {REAR_LAYERS.filter(({ depth }) => depth < cardCount).map(({ depth, transform }) => (
          <Card
            key={depth}
            tint={getItemColor(summaries[(frontIndex + depth) % cardCount]?.card.colorIndex ?? 0)}
            style={[StyleSheet.absoluteFill, { transform }]}
          >
            {null}
          </Card>
        ))}
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <Animated.View style={frontStyle}>
            {frontCard && <CardTile summary={frontCard} />}
          </Animated.View>
        </GestureDetector>
      </View>
      {cardCount > 1 && (
        <HStack style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={t('cards.previous')}
            variant="plain"
            color="textSecondary"
            isDirectional
            onPress={() => turnStack(-1)}
          />
          <VStack isFlexible>
            <PageDots count={cardCount} activeIndex={frontIndex} />
          </VStack>
          <IconButton
            icon={ChevronRight}
            label={t('cards.next')}
            variant="plain"
            color="textSecondary"
            isDirectional
            onPress={() => turnStack(1)}
          />
        </HStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ pager: { paddingHorizontal: SPACING.xl } });
