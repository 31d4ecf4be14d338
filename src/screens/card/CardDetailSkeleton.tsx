import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { CARD_ASPECT_RATIO, SPACING } from '../../theme/tokens';
import { useHeroCardWidth } from './CardHero';

export function CardDetailSkeleton(): ReactElement {
  const { top } = useSafeAreaInsets();
  const cardWidth = useHeroCardWidth();
  return (
    <SkeletonGroup style={[styles.skeleton, { paddingTop: top + SPACING.xl }]}>
      <View style={styles.centered}>
        <Skeleton width={cardWidth} height={cardWidth / CARD_ASPECT_RATIO} />
      </View>
      <Skeleton width="55%" height={24} />
      <Skeleton width="75%" height={14} />
      <Skeleton width="100%" height={160} />
      <Skeleton width="100%" height={160} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, overflow: 'hidden' },
  centered: { alignItems: 'center', paddingBottom: SPACING.xs },
});
